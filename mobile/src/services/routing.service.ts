import { routingApi, type Leg, type LegRequest } from '@dustline/core/api/routing';
import { SECOND_MS } from '@dustline/core/time';
import { api } from './api.service';

const LEG_TIMEOUT_MS = 8 * SECOND_MS;

export const findLeg = (body: LegRequest, signal?: AbortSignal): Promise<Leg> =>
  api(routingApi.leg, { body }, { signal, timeoutMs: LEG_TIMEOUT_MS });
