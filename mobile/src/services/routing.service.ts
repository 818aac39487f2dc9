import { Refusal, type ErrorCode } from '@dustline/core/api/errors';
import {
  routingApi,
  type Leg,
  type LegRequest,
  type NearestRequest,
} from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import type { Router } from '@dustline/core/routing/router';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { api } from './api.service';
import { packsReaching, routeInPacks } from './offline/packRoads.service';
import { requireServer } from './offline/reach.service';

/** On one bar of signal there is little reason to wait for what the phone can work out itself. */
const TIMEOUT_MS = { withPack: 3 * SECOND_MS, without: 8 * SECOND_MS };
/** The server searched the whole region, so a pack has nothing to add. */
const VERDICTS: ErrorCode[] = ['outside_region', 'no_way_nearby', 'no_path'];

async function fromServerOrPack(
  points: LatLon[],
  askServer: (options: { timeoutMs: number }) => Promise<Leg>,
  askPack: (router: Router) => Leg,
): Promise<Leg> {
  const packs = packsReaching(points);
  try {
    await requireServer();
    return await askServer({ timeoutMs: TIMEOUT_MS[packs.length > 0 ? 'withPack' : 'without'] });
  } catch (error) {
    const isVerdict = error instanceof Refusal && VERDICTS.includes(error.code);
    if (isVerdict || packs.length === 0) throw error;
    return routeInPacks(packs, askPack);
  }
}

export const findLeg = (body: LegRequest): Promise<Leg> =>
  fromServerOrPack(
    [body.from, body.to],
    (options) => api(routingApi.leg, { body }, options),
    (router) => router.leg(body),
  );

/** The quickest way out to a paved road. It has no length for a rider who is on one. */
export const findTarmac = (from: LatLon, profile: RidingProfile): Promise<Leg> =>
  fromServerOrPack(
    [from],
    (options) => api(routingApi.tarmac, { body: { from, profile } }, options),
    (router) => router.tarmac({ from, profile }),
  );

/** The quickest way to whichever of some places is soonest reached. */
export const findNearest = (body: NearestRequest): Promise<Leg> =>
  fromServerOrPack(
    [body.from],
    (options) => api(routingApi.nearest, { body }, options),
    (router) => router.nearest(body),
  );
