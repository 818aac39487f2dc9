import { readBundle } from '@dustline/core/api/bundle';
import {
  requestPath,
  type AnyRequestInput,
  type CallArguments,
  type Endpoint,
  type ResponseData,
} from '@dustline/core/api/endpoint';
import { failureSchema, Refusal } from '@dustline/core/api/errors';

export type ApiClient = <E extends Endpoint>(
  endpoint: E,
  ...input: CallArguments<E>
) => Promise<ResponseData<E>>;

/** Calls the API from Node. It throws each refusal, and holds each answer to its schema. */
export const apiClient =
  (serverUrl: string, token?: string, headers?: Record<string, string>): ApiClient =>
  async <E extends Endpoint>(endpoint: E, ...[given]: CallArguments<E>) => {
    const input = (given ?? {}) as AnyRequestInput;
    const response = await fetch(serverUrl + requestPath(endpoint, input), {
      method: endpoint.method.toUpperCase(),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(input.body),
    });
    if (response.ok && endpoint.bundled)
      return readBundle(new Uint8Array(await response.arrayBuffer())) as ResponseData<E>;
    const envelope = (await response.json()) as { data?: unknown };
    if (response.ok) return endpoint.response.parse(envelope.data) as ResponseData<E>;
    const { code, error } = failureSchema.parse(envelope);
    throw new Refusal(code, error);
  };
