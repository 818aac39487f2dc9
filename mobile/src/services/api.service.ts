import axios from 'axios';
import {
  requestPath,
  type AnyRequestInput,
  type CallArguments,
  type Endpoint,
  type ResponseData,
} from '@dustline/core/api/endpoint';
import { failureSchema, Refusal } from '@dustline/core/api/errors';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../platform/phone';
import { useNetworkStore } from '../stores/networkStore';
import { useSessionStore } from '../stores/sessionStore';

export const http = axios.create({
  adapter: (request) => phone().network.httpAdapter(request),
  validateStatus: null,
});

/** No answer came, or one from something other than our server, such as a hotel's login page. */
export class Unreachable extends Refusal {
  constructor() {
    super('unavailable', 'Cannot reach the server. Check your connection and try again.');
  }
}

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sends the body compressed. */
  gzip?: boolean;
  /** In place of the signed-in rider's. */
  token?: string;
}

export async function api<E extends Endpoint>(
  endpoint: E,
  ...[given, options = {}]: CallArguments<E, CallOptions>
): Promise<ResponseData<E>> {
  const input = (given ?? {}) as AnyRequestInput;
  const { signal, timeoutMs, gzip, token = useSessionStore.getState().token } = options;
  const response = await http
    .request<{ success?: boolean; data: ResponseData<E> } | undefined>({
      method: endpoint.method,
      url: phone().network.serverUrl + requestPath(endpoint, input),
      data: input.body,
      headers: {
        ...(token && !endpoint.public && { Authorization: `Bearer ${token}` }),
        ...(gzip && { 'Content-Encoding': 'gzip' }),
      },
      timeout: timeoutMs ?? (endpoint.largeBody ? 120 : 15) * SECOND_MS,
      signal,
    })
    .catch(() => undefined);

  if (response?.data?.success) {
    useNetworkStore.setState({ online: true });
    return response.data.data;
  }
  const failure = failureSchema.safeParse(response?.data).data;
  if (!signal?.aborted) useNetworkStore.setState({ online: failure !== undefined });
  if (!failure) throw new Unreachable();
  if (failure.code === 'unauthorized' && token && token === useSessionStore.getState().token) {
    useSessionStore.setState({ expired: true });
  }
  throw new Refusal(failure.code, failure.error);
}
