import { z } from 'zod';

export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  limit_reached: 409,
  too_large: 413,
  outside_region: 422,
  no_way_nearby: 422,
  no_path: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** A refusal whose message is fit to show to a rider. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const PASSING_CODES: ErrorCode[] = ['unavailable', 'internal', 'rate_limited', 'unauthorized'];

/** Whether a failure says nothing about the request itself, so that the same one may work later. */
export const isPassing = (error: unknown): boolean =>
  !(error instanceof Refusal) || PASSING_CODES.includes(error.code);

export const failureSchema = z.object({
  success: z.literal(false),
  error: z.string(),
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]).catch('internal'),
});

/** Parses input, or refuses it by naming the first field at fault. */
export function parseOrRefuse<S extends z.core.$ZodType>(
  schema: S,
  input: unknown,
  pathOfInput: PropertyKey[] = [],
): z.output<S> {
  const result = z.safeParse(schema, input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = [...pathOfInput, ...path].join('.');
  throw new Refusal('invalid_input', field ? `${field}: ${message}` : message);
}
