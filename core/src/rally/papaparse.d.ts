// The published types would bring Node's into the app.
declare module 'papaparse' {
  export function unparse(
    table: { fields: string[]; data: (string | number)[][] },
    options: { quotes: boolean[]; escapeFormulae: RegExp },
  ): string;
}
