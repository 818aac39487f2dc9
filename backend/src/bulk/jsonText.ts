/** A value that is JSON already. It goes into an answer as it is, with no pause to parse it. */
export class JsonText {
  constructor(readonly text: string) {}
}

export function jsonObject(fields: Record<string, unknown>): JsonText {
  const members = Object.entries(fields).map(
    ([name, value]) =>
      `${JSON.stringify(name)}:${value instanceof JsonText ? value.text : JSON.stringify(value)}`,
  );
  return new JsonText(`{${members.join()}}`);
}
