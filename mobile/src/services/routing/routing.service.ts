import { Refusal, type ErrorCode } from '@dustline/core/api/errors';
import {
  routingApi,
  type LegRequest,
  type LoopRequest,
  type NearestRequest,
  type TarmacRequest,
} from '@dustline/core/api/routing';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import type { Router } from '@dustline/core/routing/router';
import { withKnownGuide } from '@dustline/core/schemas/guide';
import type { Steps } from '@dustline/core/steps';
import { SECOND_MS } from '@dustline/core/time';
import { createRoutingStore } from '../../stores/routingStore';
import type { Basics } from '../basics';
import type { CallOptions } from '../net/server.service';
import { persistStore } from '../storage/persistedStore.service';

/** On one bar of signal there is little reason to wait for what the phone can work out itself. */
const TIMEOUT_MS = { withPack: 3 * SECOND_MS, without: 8 * SECOND_MS, heights: 5 * SECOND_MS };
/** Loops take the server longer, and a pack holds too few roads to be worth hurrying to. */
const LOOP_TIMEOUT_MS = 20 * SECOND_MS;
const BRISK_MPS = 15;
/** The server searched the whole region, so a pack has nothing to add. */
const VERDICTS: ErrorCode[] = ['outside_region', 'no_way_nearby', 'no_path'];

interface SearchOptions {
  signal?: AbortSignal;
  /** Packs are searched at least this far around. */
  reachM?: number;
}

export interface OfflineRoads {
  /** Gives nothing unless packs hold the whole line. */
  drape(line: LinePoint[]): Promise<LinePoint[] | undefined>;
  /** Whether packs hold the roads at all of these points. */
  reaches(points: LatLon[]): boolean;
  /** The answer that they give together. */
  route<Answer>(
    points: LatLon[],
    find: (router: Router) => Steps<Answer>,
    options: SearchOptions,
  ): Promise<Answer>;
}

export type Routing = ReturnType<typeof createRouting>;

export function createRouting({
  runtime,
  storage,
  net,
  offline,
}: Basics & { offline: OfflineRoads }) {
  const store = createRoutingStore();
  persistStore(runtime, store, storage.document('avoidances', { medium: 'key' }));

  async function fromServerOrPack<Answer>(
    points: LatLon[],
    askServer: (options: CallOptions) => Promise<Answer>,
    askPack: (router: Router) => Steps<Answer>,
    { signal, reachM }: SearchOptions = {},
  ): Promise<Answer> {
    const hasPack = offline.reaches(points);
    try {
      await net.requireServer();
      return await askServer({ signal, timeoutMs: TIMEOUT_MS[hasPack ? 'withPack' : 'without'] });
    } catch (error) {
      const isVerdict = error instanceof Refusal && VERDICTS.includes(error.code);
      if (isVerdict || !hasPack || signal?.aborted) throw error;
      return offline.route(points, askPack, { signal, reachM });
    }
  }

  return {
    store,
    findLeg: (body: LegRequest, signal?: AbortSignal) =>
      fromServerOrPack(
        [body.from, body.to],
        (options) => net.api(routingApi.leg, { body }, options).then(withKnownGuide),
        (router) => router.legInSteps(body),
        { signal },
      ),
    findLoops: (body: LoopRequest) =>
      fromServerOrPack(
        [body.from],
        async () => {
          const { loops } = await net.api(
            routingApi.loops,
            { body },
            { timeoutMs: LOOP_TIMEOUT_MS },
          );
          return { loops: loops.map(withKnownGuide), isFromPack: false };
        },
        function* (router) {
          return { loops: yield* router.loopsInSteps(body), isFromPack: true };
        },
        { reachM: (body.distanceM ?? (body.durationS ?? 0) * BRISK_MPS) / 2 },
      ),
    /** The quickest way out to a paved road. It has no length for a rider who is on one. */
    findTarmac: (body: TarmacRequest) =>
      fromServerOrPack(
        [body.from],
        (options) => net.api(routingApi.tarmac, { body }, options).then(withKnownGuide),
        (router) => router.tarmacInSteps(body),
      ),
    /** The quickest way to whichever of some places is soonest reached. */
    findNearest: (body: NearestRequest) =>
      fromServerOrPack(
        [body.from],
        (options) => net.api(routingApi.nearest, { body }, options).then(withKnownGuide),
        (router) => router.nearestInSteps(body),
      ),
    /** A drawn line with the heights of the ground that it crosses. */
    async findHeights(geometry: LinePoint[]): Promise<LinePoint[]> {
      const body = { geometry, densify: true };
      try {
        const options = { timeoutMs: TIMEOUT_MS.heights };
        return (await net.onlineApi(routingApi.elevation, { body }, options)).geometry;
      } catch (error) {
        const draped = await offline.drape(geometry);
        if (draped?.every((point) => point[2] !== undefined)) return draped;
        throw error;
      }
    },
  };
}
