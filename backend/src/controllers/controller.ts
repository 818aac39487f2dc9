import type { Endpoint, ParsedRequest, ResponseData } from '@dustline/core/api/endpoint';
import type { ServerContext } from '../config/context';
import type { Session } from '../models/session.model';

/** A checked request, with the caller's session unless the endpoint is public. */
export type Call<E extends Endpoint> = ParsedRequest<E> &
  (E extends { public: true } ? unknown : Session);

/** Turns a call into the envelope's `data`. */
export type Controller<E extends Endpoint> = (
  context: ServerContext,
  call: Call<E>,
) => ResponseData<E> | Promise<ResponseData<E>>;

export type Controllers<Api extends Record<string, Endpoint>> = {
  [Name in keyof Api]: Controller<Api[Name]>;
};
