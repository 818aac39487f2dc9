import { Refusal, type ErrorCode } from '@dustline/core/api/errors';
import {
  routingApi,
  type Leg,
  type LegRequest,
  type NearestRequest,
} from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import type { Router } from '@dustline/core/routing/router';
import { withKnownGuide } from '@dustline/core/schemas/guide';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import type { CallOptions } from '../net/server.service';

/** On one bar of signal there is little reason to wait for what the phone can work out itself. */
const TIMEOUT_MS = { withPack: 3 * SECOND_MS, without: 8 * SECOND_MS };
/** The server searched the whole region, so a pack has nothing to add. */
const VERDICTS: ErrorCode[] = ['outside_region', 'no_way_nearby', 'no_path'];

export interface OfflineRoads {
  /** Whether one pack holds the roads at all of these points. */
  reaches(points: LatLon[]): boolean;
  /** The first answer that such a pack can give. */
  route<Answer>(points: LatLon[], find: (router: Router) => Answer): Promise<Answer>;
}

export interface Routing {
  findLeg(request: LegRequest, signal?: AbortSignal): Promise<Leg>;
  /** The quickest way out to a paved road. It has no length for a rider who is on one. */
  findTarmac(from: LatLon, profile: RidingProfile): Promise<Leg>;
  /** The quickest way to whichever of some places is soonest reached. */
  findNearest(request: NearestRequest): Promise<Leg>;
}

export function createRouting({ net, offline }: Basics & { offline: OfflineRoads }): Routing {
  async function fromServerOrPack<Answer>(
    points: LatLon[],
    askServer: (options: CallOptions) => Promise<Answer>,
    askPack: (router: Router) => Answer,
    signal?: AbortSignal,
  ): Promise<Answer> {
    const hasPack = offline.reaches(points);
    try {
      await net.requireServer();
      return await askServer({ signal, timeoutMs: TIMEOUT_MS[hasPack ? 'withPack' : 'without'] });
    } catch (error) {
      const isVerdict = error instanceof Refusal && VERDICTS.includes(error.code);
      if (isVerdict || !hasPack || signal?.aborted) throw error;
      return offline.route(points, askPack);
    }
  }

  return {
    findLeg: (body, signal) =>
      fromServerOrPack(
        [body.from, body.to],
        (options) => net.api(routingApi.leg, { body }, options).then(withKnownGuide),
        (router) => router.leg(body),
        signal,
      ),
    findTarmac: (from, profile) =>
      fromServerOrPack(
        [from],
        (options) =>
          net.api(routingApi.tarmac, { body: { from, profile } }, options).then(withKnownGuide),
        (router) => router.tarmac({ from, profile }),
      ),
    findNearest: (body) =>
      fromServerOrPack(
        [body.from],
        (options) => net.api(routingApi.nearest, { body }, options).then(withKnownGuide),
        (router) => router.nearest(body),
      ),
  };
}
