import { z } from 'zod';

export const MAX_LINE_POINTS = 100_000;
/** As many as a GPX file may bring in or take out. */
export const MAX_FILE_POINTS = 50_000;

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });
export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const eleSchema = z.number().min(-12_000).max(100_000);
export const metresSchema = z.number().nonnegative().max(1e13);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });
export const linePointSchema = z.tuple([latSchema, lonSchema, eleSchema.optional()]);
export const lineSchema = z.array(linePointSchema).min(2).max(MAX_LINE_POINTS);

/** A six-character code, which also arrives as a JSON number that has lost its leading zeros. */
export const codeField = (schema: z.ZodString): z.ZodType<string, string | number> =>
  z.preprocess(
    (code: string | number) => (typeof code === 'number' ? String(code).padStart(6, '0') : code),
    schema,
  );

/** Text on one line, without the control characters and lone surrogates that SQL and XML refuse. */
export const tidyText = (text: string): string =>
  text.replace(/[\s\u0000-\u001F\u007F-\u009F\uD800-\uDFFF\uFFFE\uFFFF]+/gu, ' ').trim();

export const textSchema = (min: number, max: number): z.ZodString =>
  z
    .string()
    .overwrite(tidyText)
    .min(min, min === 1 ? 'This cannot be empty' : `Use at least ${min} characters`)
    .max(max, `Use at most ${max} characters`);

const growingLists = z.registry();

/** A list from a server that may be newer. An entry that cannot be read is passed over. */
export const knownEntries = <Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[], unknown[]> =>
  z
    .array(z.unknown())
    .transform((all) => all.flatMap((one) => entry.safeParse(one).data ?? []))
    .register(growingLists);

/** Reads only an answer's `knownEntries`, since the rest may be a route that is slow to check. */
export function withKnownEntries(schema: z.core.$ZodType, answer: unknown): unknown {
  if (!answer) return answer;
  if (growingLists.has(schema)) return z.parse(schema, answer);
  if (schema instanceof z.ZodOptional) return withKnownEntries(schema.unwrap(), answer);
  if (!(schema instanceof z.ZodObject)) return answer;
  return Object.fromEntries(
    Object.entries(answer).map(([name, part]) => [
      name,
      withKnownEntries(schema.shape[name], part),
    ]),
  );
}
