import type { StoreApi } from 'zustand';
import { isPassing, Refusal } from '@dustline/core/api/errors';
import { routingApi } from '@dustline/core/api/routing';
import { withPackedGuide } from '@dustline/core/collection/reverse';
import type { LinePoint } from '@dustline/core/geo/point';
import { memoize } from '@dustline/core/memoize';
import { correctHeights, correctHeightsInSteps } from '@dustline/core/route/heights';
import { mayMatchBetter, offMapOf } from '@dustline/core/route/offMap';
import { heightsDue, withoutAddedPoints } from '@dustline/core/route/ownHeights';
import type { Match } from '@dustline/core/routing/lineHeights';
import type { RegionInfo } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import { HOUR_MS, SECOND_MS } from '@dustline/core/time';
import type { Listed } from '../../stores/libraryStore';
import type { MapState } from '../../stores/mapStore';
import type { Basics } from '../basics';
import type { CallOptions } from '../net/server.service';
import { finishInSlices } from '../runtime/inSlices';
import { createJob } from '../runtime/job.service';
import type { Library } from './library.service';
import type { Routes } from './routes.service';

const RETRY_MS = 30 * SECOND_MS;

export interface OfflineMatching {
  hasRoads(): boolean;
  /** Gives nothing if no pack reaches the line. */
  match(line: LinePoint[]): Promise<Match | undefined>;
}

/** A pack may hold only part of the line, and has no footpaths, so the server matches it again. */
async function matchedToPacks(
  runtime: Basics['runtime'],
  offline: OfflineMatching,
  route: Route,
): Promise<Route | undefined> {
  const match = await offline.match(withoutAddedPoints(route).geometry);
  const matched = match && (await finishInSlices(runtime, correctHeightsInSteps(route, match)));
  return (
    matched?.ownHeights && { ...matched, ownHeights: { ...matched.ownHeights, matched: false } }
  );
}

export async function matchedToMap(
  { runtime, net }: Basics,
  route: Route,
  options?: CallOptions,
): Promise<Route> {
  const body = { geometry: withoutAddedPoints(route).geometry };
  const match = await net.api(routingApi.match, { body }, options);
  return finishInSlices(runtime, correctHeightsInSteps(route, match));
}

/** Gives an unsaved route that is held its turns: from the server, and until then from packs. */
export function runUnsavedMatching(
  needs: Basics & { routes: Routes; offline: OfflineMatching },
  routeId: () => string | undefined,
): void {
  const { runtime, net, routes, offline } = needs;
  let triedInPacksId: string | undefined;

  const unmatched = (route = routes.heldRoute(routeId())): Route | undefined =>
    route?.guide && !route.guide.partial ? undefined : route;

  async function askServer(signal: AbortSignal): Promise<void> {
    const route = unmatched();
    if (route) await routes.putCopy(await matchedToMap(needs, route, { signal }));
  }

  async function askPacks(): Promise<void> {
    const route = unmatched();
    triedInPacksId = route?.id;
    const match = route && (await offline.match(route.geometry));
    if (!match) return;
    // One that has a guide has had its heights from the map already.
    const level = route.guide
      ? route
      : await finishInSlices(runtime, correctHeightsInSteps(route, match));
    // The server may have answered meanwhile.
    if (unmatched() === route)
      await routes.putCopy({ ...level, guide: withPackedGuide(route.guide, match.guide) });
  }

  const arePacksDue = (route = unmatched()): boolean =>
    !!route && route.id !== triedInPacksId && !net.hasServer() && offline.hasRoads();
  const restMs = (): number => 0;
  createJob(runtime, askServer, { isWanted: () => !!unmatched() && net.hasServer(), restMs });
  createJob(runtime, askPacks, { isWanted: () => arePacksDue(), restMs });
}

/** A route that was saved before heights were cleaned gets that first, as it needs no signal. */
export const withCleanHeights = (route: Route): Route =>
  heightsDue(route) === 'cleaning' ? correctHeights(route) : route;

const waiting = memoize((routes: Listed<'route'>[]) => ({
  uncleaned: routes.filter((route) => (route.heightsDue ?? 'cleaning') === 'cleaning'),
  unguided: routes.filter((route) => !route.hasGuide && route.heightsDue === 'map'),
  unmatched: routes.filter((route) => !route.hasGuide || route.heightsDue === 'map'),
  outgrown: memoize((region: RegionInfo) =>
    routes.filter(({ offMap }) => mayMatchBetter(offMap, region)),
  ),
}));

type Step = 'cleaning' | 'server' | 'packs' | 'again';

const versionOf = (route: Listed<'route'>): string => route.id + route.updatedAt + route.heightsDue;

interface MatchingNeeds extends Basics {
  library: Library;
  routes: Routes;
  offline: OfflineMatching;
  map: { store: StoreApi<MapState>; refreshRegion(signal: AbortSignal): Promise<RegionInfo> };
}

/** Gives imported and recorded lines their turns, surfaces and true heights, one at a time. */
export function runMapMatching(needs: MatchingNeeds): void {
  const { runtime, net, library, offline, map } = needs;
  /** A route that failed stands back, so that it holds up no other. */
  const notBefore = new Map<string, number>();
  const retryMs = new Map<string, number>();

  function nextDue(now: number): { id: string; step: Step; key: string } | undefined {
    const { uncleaned, unguided, unmatched, outgrown } = waiting(library.store.getState().routes);
    const { region } = map.store.getState();
    const steps: [Step, Listed<'route'>[]][] = [
      ['cleaning', uncleaned],
      net.hasServer()
        ? ['server', unmatched]
        : ['packs', unguided.length > 0 && offline.hasRoads() ? unguided : []],
      ['again', region && net.hasServer() ? outgrown(region) : []],
    ];
    for (const [step, routes] of steps) {
      const ready = routes.filter((route) => (notBefore.get(step + versionOf(route)) ?? 0) <= now);
      // Day 1 must not wait for its turns behind the rest of a trail.
      const due = ready.find(({ id }) => needs.routes.heldRoute(id)) ?? ready.at(0);
      if (due) return { id: due.id, step, key: step + versionOf(due) };
    }
    return undefined;
  }

  async function matchNext(signal: AbortSignal): Promise<void> {
    const now = runtime.now();
    const due = nextDue(now);
    if (!due) return;
    notBefore.set(due.key, now + HOUR_MS);
    try {
      const route = await library.loadItem('route', due.id);
      if (!route) return;
      const work = {
        cleaning: () => withCleanHeights(route),
        server: () => matchedToMap(needs, route, { signal }),
        packs: () => matchedToPacks(runtime, offline, route),
        // Another phone may have matched it to a newer region than this one has heard of.
        again: async () =>
          mayMatchBetter(offMapOf(route), await map.refreshRegion(signal)) &&
          matchedToMap(needs, route, { signal }),
      };
      const improved = await work[due.step]();
      if (improved) await library.saveMatched(improved);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (!isPassing(error)) return;
      const waitMs = retryMs.get(due.key) ?? RETRY_MS;
      notBefore.set(due.key, now + waitMs);
      // A server that fails on one long route must not be sent it all day.
      if (error.code === 'internal') retryMs.set(due.key, Math.min(HOUR_MS, 2 * waitMs));
    }
  }

  createJob(runtime, matchNext, { isWanted: (now) => !!nextDue(now), restMs: () => 0 });
}
