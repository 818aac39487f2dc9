import { distanceM, type LatLon } from '../geo/point';

/** Sections of one trail meet within this, as on two sides of a town or a river. */
const MEETING_M = 5000;

export interface Ends {
  start: LatLon;
  end: LatLon;
  distanceM: number;
}

export const meets = (before: Ends, after: Ends): boolean =>
  distanceM(before.end, after.start) <=
  Math.min(MEETING_M, before.distanceM / 4, after.distanceM / 4);

/**
 * The longest ride through routes that follow one another in the order given. That leaves out a
 * trail's links and alternatives.
 */
export function mainLine<Route extends Ends>(routes: readonly Route[]): Route[] {
  const rides: { routes: Route[]; worthM: number }[] = [];
  const longest = (some: typeof rides): (typeof rides)[number] =>
    some.reduce((a, b) => (b.worthM > a.worthM ? b : a), { routes: [], worthM: 0 });
  for (const route of routes) {
    const before = longest(
      rides.flatMap((ride, i) =>
        meets(routes[i], route)
          ? { ...ride, worthM: ride.worthM - distanceM(routes[i].end, route.start) }
          : [],
      ),
    );
    rides.push({ routes: [...before.routes, route], worthM: before.worthM + route.distanceM });
  }
  return longest(rides).routes;
}

type Directed<Route> = Route & { reversed: boolean };

export const turnedRound = <Route extends Ends>(route: Directed<Route>): Directed<Route> => ({
  ...route,
  start: route.end,
  end: route.start,
  reversed: !route.reversed,
});

/** Orders routes so that their gaps are short. One is reversed only if that halves its gap. */
export function endToEnd<Route extends Ends>(routes: readonly Route[]): Directed<Route>[] {
  const waiting = routes.map((route) => ({ ...route, reversed: false }));
  const chain = waiting.splice(0, 1);
  while (waiting.length > 0) {
    const ways = waiting.flatMap((forward, index) =>
      [forward, turnedRound(forward)].flatMap((route) =>
        [true, false].map((isLast) => {
          const gapM = isLast
            ? distanceM(chain[chain.length - 1].end, route.start)
            : distanceM(route.end, chain[0].start);
          return { index, route, isLast, cost: route.reversed ? 2 * gapM + 100 : gapM };
        }),
      ),
    );
    const { index, route, isLast } = ways.reduce((a, b) => (b.cost < a.cost ? b : a));
    waiting.splice(index, 1);
    chain.splice(isLast ? chain.length : 0, 0, route);
  }
  return chain;
}
