import { z } from 'zod';
import { parseOrRefuse, Refusal } from './errors';

/** More than the longest trip holds. */
const MAX_JSON_VALUES = 2_000_000;

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Parsing takes memory by the value, not by the byte, so the values are counted first. */
export function parseJson(text: string): unknown {
  const valueStart = /[,[{]/g;
  for (let values = 1; valueStart.test(text); values++) {
    if (values > MAX_JSON_VALUES) throw new Refusal('too_large', 'This holds too many points.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid_input', 'This could not be read as JSON.');
  }
}

/** zod describes every fault that it finds, which takes seconds for a long line of junk. */
function refuseFirstBadPart(schema: z.core.$ZodType, value: unknown, path: PropertyKey[]): void {
  if (schema instanceof z.ZodOptional && value !== undefined) {
    refuseFirstBadPart(schema.unwrap(), value, path);
  } else if (schema instanceof z.ZodArray && Array.isArray(value)) {
    value.forEach((item, index) => refuseFirstBadPart(schema.element, item, [...path, index]));
  } else if (schema instanceof z.ZodObject && value && typeof value === 'object') {
    for (const [key, field] of Object.entries(schema.shape)) {
      refuseFirstBadPart(field, Reflect.get(value, key), [...path, key]);
    }
  } else {
    parseOrRefuse(schema, value, path);
  }
}

/** Parses and checks JSON that came from outside, at a cost that its length bounds. */
export function readJson<S extends z.ZodType>(schema: S, text: string): z.output<S> {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  const compiled = compiledSchemas.get(schema) as S;
  const json = parseJson(text);
  if (!z.validate(compiled, json)) refuseFirstBadPart(schema, json, []);
  return parseOrRefuse(compiled, json);
}
