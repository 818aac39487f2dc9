import type { Endpoint, ParsedRequest, ResponseData } from '@dustline/core/api/endpoint';
import type { GzippedBundle } from '../bulk/gzippedBundle';
import type { JsonParts, JsonText } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import type { Session } from '../models/session.model';

/** A large body stays unchecked JSON, for the controller to hand to a worker thread. */
type Input<E extends Endpoint> = E extends { largeBody: true }
  ? Omit<ParsedRequest<E>, 'body'> & { body: string }
  : ParsedRequest<E>;

/** A checked request, with the caller's session unless the endpoint is public. */
export type Call<E extends Endpoint> = Input<E> & (E extends { public: true } ? unknown : Session);

/** Turns a call into the envelope's `data`. */
export type Controller<E extends Endpoint> = (
  context: ServerContext,
  call: Call<E>,
) => ResponseData<E> | Promise<ResponseData<E> | JsonText | JsonParts | GzippedBundle>;

export type Controllers<Api extends Record<string, Endpoint>> = {
  [Name in keyof Api]: Controller<Api[Name]>;
};
