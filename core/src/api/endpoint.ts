import type { z } from 'zod';

/** One call of the API. The server validates with it, and the app is typed by it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** Needs no session token. */
  public?: true;
  /** Takes a body large enough for a whole route. */
  largeBody?: true;
  /** Answers with a bundle of files in place of an envelope. */
  bundled?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The `data` of the envelope. */
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

type RequestInput<E extends Endpoint> = { [K in RequestPart & keyof E]: z.input<E[K]> };
export type ParsedRequest<E extends Endpoint> = { [K in RequestPart & keyof E]: z.output<E[K]> };
export type ResponseData<E extends Endpoint> = z.output<E['response']>;

/** The input argument of a call, which an endpoint that takes nothing does without. */
export type CallArguments<E extends Endpoint, Options = never> = RequestPart & keyof E extends never
  ? [input?: undefined, options?: Options]
  : [input: RequestInput<E>, options?: Options];

export interface AnyRequestInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function requestPath(
  endpoint: Endpoint,
  { params = {}, query = {} }: AnyRequestInput,
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length ? `${path}?${pairs.join('&')}` : path;
}
