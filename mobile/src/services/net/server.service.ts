import axios, { type AxiosResponseHeaders } from 'axios';
import { strFromU8 } from 'fflate';
import { BUNDLE_TYPE, readBundle } from '@dustline/core/api/bundle';
import {
  requestPath,
  type AnyRequestInput,
  type CallArguments,
  type Endpoint,
  type ResponseData,
} from '@dustline/core/api/endpoint';
import { failureSchema, Refusal } from '@dustline/core/api/errors';
import { statusApi } from '@dustline/core/api/status';
import { withKnownEntries } from '@dustline/core/schemas/common';
import { SECOND_MS } from '@dustline/core/time';
import type { Phone } from '../../platform/phone';
import { createReachStore } from '../../stores/netStore';

const PROBE_MS = 300;

/** No answer came, or one from something other than our server, such as a hotel's login page. */
export class Unreachable extends Refusal {
  constructor() {
    super('unavailable', 'Cannot reach the server. Check your connection and try again.');
  }
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sends the body compressed. */
  gzip?: boolean;
  token?: string;
}

export type Api = <E extends Endpoint>(
  endpoint: E,
  ...input: CallArguments<E, CallOptions>
) => Promise<ResponseData<E>>;

export type Server = ReturnType<typeof createServer>;

/** A call for a bundle is answered with one, or else with an envelope that holds the refusal. */
function envelopeOf(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const bytes = new Uint8Array(body);
  return headers['content-type'] === BUNDLE_TYPE
    ? { success: true, data: readBundle(bytes) }
    : JSON.parse(strFromU8(bytes));
}

/** The server as the phone reaches it, with or without a rider. */
export function createServer({ network, clock }: Phone, onReach: (online: boolean) => void) {
  const store = createReachStore();
  const http = axios.create({
    adapter: (request) => network.httpAdapter(request),
    validateStatus: null,
  });
  const isOnline = (): boolean => store.getState().online;
  let probe: Promise<void> | undefined;

  function setOnline(online: boolean): void {
    if (online === isOnline()) return;
    store.setState({ online });
    onReach(online);
  }

  const api: Api = async (endpoint, ...[given, options = {}]) => {
    const input = (given ?? {}) as AnyRequestInput;
    const { signal, timeoutMs, gzip, token } = options;
    const response = await http
      .request({
        method: endpoint.method,
        url: network.serverUrl + requestPath(endpoint, input),
        data: input.body,
        headers: {
          ...(token && !endpoint.public && { Authorization: `Bearer ${token}` }),
          ...(gzip && { 'Content-Encoding': 'gzip' }),
        },
        timeout: timeoutMs ?? (endpoint.largeBody ? 120 : 15) * SECOND_MS,
        signal,
        ...(endpoint.bundled && { responseType: 'arraybuffer', transformResponse: envelopeOf }),
      })
      .catch(() => undefined);
    if (response?.data?.success) {
      setOnline(true);
      return withKnownEntries(endpoint.response, response.data.data) as never;
    }

    const failure = failureSchema.safeParse(response?.data).data;
    if (!signal?.aborted) setOnline(failure !== undefined);
    throw failure ? new Refusal(failure.code, failure.error) : new Unreachable();
  };

  /** Callers share one probe, so a link that swallows requests costs a single moment in all. */
  const probeServer = (): Promise<void> =>
    (probe ??= new Promise((resolve) => {
      const cancel = clock.after(PROBE_MS, resolve);
      const finish = (): void => {
        cancel();
        probe = undefined;
        resolve();
      };
      api(statusApi.health).then(finish, finish);
    }));

  /** Fails at once while it is known to be out of reach, unless it has just come back. */
  async function requireServer(): Promise<void> {
    if (!isOnline()) await probeServer();
    if (!isOnline()) throw new Unreachable();
  }

  return { store, api, isOnline, setOnline, requireServer };
}
