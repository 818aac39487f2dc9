import { Refusal } from '@dustline/core/api/errors';
import { routingApi } from '@dustline/core/api/routing';
import { memoize } from '@dustline/core/memoize';
import { correctHeights } from '@dustline/core/route/heights';
import { heightsDue, withoutAddedPoints } from '@dustline/core/route/ownHeights';
import type { Route } from '@dustline/core/schemas/route';
import { HOUR_MS, SECOND_MS } from '@dustline/core/time';
import type { Listed } from '../../stores/libraryStore';
import type { Basics } from '../basics';
import type { Api, CallOptions } from '../net/server.service';
import { createJob } from '../runtime/job.service';
import type { Library } from './library.service';

const RETRY_MS = 30 * SECOND_MS;

export async function matchedToMap(api: Api, route: Route, options?: CallOptions): Promise<Route> {
  const body = { geometry: withoutAddedPoints(route).geometry };
  return correctHeights(route, await api(routingApi.match, { body }, options));
}

/** A route that was saved before heights were cleaned gets that first, as it needs no signal. */
export const withCleanHeights = (route: Route): Route =>
  heightsDue(route) === 'cleaning' ? correctHeights(route) : route;

const waiting = memoize((routes: Listed<'route'>[]) => ({
  uncleaned: routes.filter((route) => (route.heightsDue ?? 'cleaning') === 'cleaning'),
  unmatched: routes.filter((route) => !route.hasGuide || route.heightsDue === 'map'),
}));

const versionOf = (route: Listed<'route'>): string => route.id + route.updatedAt + route.heightsDue;

/** Gives imported and recorded lines their turns, surfaces and true heights, one at a time. */
export function runMapMatching({ runtime, net, library }: Basics & { library: Library }): void {
  /** A route that failed stands back, so that it holds up no other. */
  const notBefore = new Map<string, number>();

  function nextDue(now: number): { due?: Listed<'route'>; cleansOnly: boolean } {
    const { uncleaned, unmatched } = waiting(library.store.getState().routes);
    const isDue = (route: Listed<'route'>): boolean =>
      (notBefore.get(versionOf(route)) ?? 0) <= now;
    const toClean = uncleaned.find(isDue);
    return {
      due: toClean ?? (net.hasServer() ? unmatched.find(isDue) : undefined),
      cleansOnly: !!toClean,
    };
  }

  async function matchNext(signal: AbortSignal): Promise<void> {
    const now = runtime.now();
    const { due, cleansOnly } = nextDue(now);
    if (!due) return;
    notBefore.set(versionOf(due), now + HOUR_MS);
    try {
      const route = await library.loadItem('route', due.id);
      if (!route) return;
      await library.saveMatched(
        cleansOnly ? withCleanHeights(route) : await matchedToMap(net.api, route, { signal }),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'unavailable' || error.code === 'rate_limited')
        notBefore.set(versionOf(due), now + RETRY_MS);
    }
  }

  createJob(runtime, matchNext, { isWanted: (now) => !!nextDue(now).due, restMs: () => 0 });
}
