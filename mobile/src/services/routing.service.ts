import { routingApi, type Leg, type LegRequest } from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { api } from './api.service';

const LEG_TIMEOUT_MS = 8 * SECOND_MS;

export const findLeg = (body: LegRequest, signal?: AbortSignal): Promise<Leg> =>
  api(routingApi.leg, { body }, { signal, timeoutMs: LEG_TIMEOUT_MS });

/** The quickest way out to a paved road. It has no length for a rider who is on one. */
export const findTarmac = (from: LatLon, profile: RidingProfile): Promise<Leg> =>
  api(routingApi.tarmac, { body: { from, profile } }, { timeoutMs: LEG_TIMEOUT_MS });
