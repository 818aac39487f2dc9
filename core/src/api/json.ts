import { z } from 'zod';
import { parseOrRefuse, Refusal } from './errors';

/** More than the longest trip holds. */
const MAX_JSON_VALUES = 2_000_000;

const compiledSchemas = new WeakMap<z.core.$ZodType, z.core.$ZodType>();

function compiled<S extends z.core.$ZodType>(schema: S): S {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as S;
}

/** Parsing takes memory by the value, not by the byte, so the values are counted first. */
export function parseJson(text: string): unknown {
  const valueStart = /[,[{]/g;
  for (let values = 1; text.length > MAX_JSON_VALUES && valueStart.test(text); values++) {
    if (values > MAX_JSON_VALUES) throw new Refusal('too_large', 'This holds too many points.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid_input', 'This could not be read as JSON.');
  }
}

/** zod describes every fault that it finds, which takes seconds for a long list of junk. */
function refuseFirstBadItem(schema: z.core.$ZodType, value: unknown, path: string[]): void {
  if (schema instanceof z.ZodOptional) {
    refuseFirstBadItem(schema.unwrap(), value, path);
  } else if (schema instanceof z.ZodObject) {
    for (const [key, field] of Object.entries(schema.shape)) {
      refuseFirstBadItem(field, Object(value)[key], [...path, key]);
    }
  } else if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const itemSchema = compiled(schema.element);
    const index = value.findIndex((item) => !z.validate(itemSchema, item));
    if (index < 0) return;
    refuseFirstBadItem(schema.element, value[index], [...path, String(index)]);
    parseOrRefuse(itemSchema, value[index], [...path, index]);
  }
}

/** Parses and checks JSON that came from outside, at a cost that its length bounds. */
export function readJson<S extends z.ZodType>(schema: S, text: string): z.output<S> {
  const json = parseJson(text);
  refuseFirstBadItem(schema, json, []);
  return parseOrRefuse(compiled(schema), json);
}
