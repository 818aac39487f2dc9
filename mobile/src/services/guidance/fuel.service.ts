import { Refusal } from '@dustline/core/api/errors';
import { MAX_ROUTED_PLACES, type Leg } from '@dustline/core/api/routing';
import { distanceM, toLatLon, type LatLon } from '@dustline/core/geo/point';
import { withFuel } from '@dustline/core/navigation/course';
import { apartFrom, markedPois } from '@dustline/core/route/markedPois';
import { MAX_NEARBY_M, type Poi } from '@dustline/core/schemas/place';
import { MINUTE_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import type { Landmarks } from '../library/landmarks.service';
import type { Places } from '../places/places.service';
import { createJob } from '../runtime/job.service';
import type { DetourRouting } from './detourRouting.service';
import type { Steering } from './steering.service';

export const nearestFirst = <Place extends LatLon>(places: readonly Place[], to: LatLon): Place[] =>
  [...places].sort((a, b) => distanceM(to, a) - distanceM(to, b));

export type Fuel = ReturnType<typeof createFuel>;

export function createFuel(
  needs: Basics & {
    places: Places;
    landmarks: Landmarks;
    detourRouting: DetourRouting;
    steering: Steering;
  },
) {
  const { runtime, net, rider, places, detourRouting } = needs;
  const { store, steer, followedRoute } = needs.steering;
  let isStale = true;

  /** Puts the known stations on the route's course. */
  function markFuel(): void {
    const { journey, fuel } = store.getState();
    if (!journey?.route || !fuel) return;
    const course = withFuel(journey.route.course, fuel, rider().tankRangeKm);
    steer({ ...journey, route: { ...journey.route, course } });
  }

  async function lookUp(): Promise<void> {
    // Thinning a long route takes a while, and a starting app has fixes to save first.
    await runtime.pause();
    const route = followedRoute();
    isStale = false;
    const fuel =
      route &&
      (await places
        .poisAlong(route.geometry, 'fuel', needs.landmarks.landmarksOf(route))
        .catch(() => undefined));
    if (!route || followedRoute() !== route) return;
    store.setState({ hasSoughtFuel: true, ...(fuel && { fuel }) });
    markFuel();
  }

  const canImprove = (): boolean => store.getState().fuel?.fromCache !== false && net.isOnline();
  createJob(runtime, lookUp, {
    isWanted: () => !!store.getState().journey?.route && (isStale || canImprove()),
    restMs: () => (isStale ? 0 : MINUTE_MS),
  });

  return {
    markFuel,
    /** Finds the stations along the route afresh, at the next tick. */
    refreshFuel: () => void (isStale = true),
    /**
     * The station that is soonest reached, with the way there. Where no way is found it is the
     * closest in a straight line. Those on the route stand in when no stations can be looked up.
     */
    async findNearestFuel(from: LatLon): Promise<{ station: Poi; leg?: Leg }> {
      const { pois } = await places.poisNear(from, 'fuel', MAX_NEARBY_M).catch((error) => {
        const { fuel } = store.getState();
        if (!fuel?.pois.length) throw error;
        return fuel;
      });
      const route = followedRoute();
      const marked = route ? markedPois(needs.landmarks.landmarksOf(route), 'fuel') : [];
      const stations = nearestFirst<Poi>([...pois, ...apartFrom(marked, pois)], from).slice(
        0,
        MAX_ROUTED_PLACES,
      );
      if (stations.length === 0) throw new Refusal('not_found', 'No fuel is known around here.');
      const sites = stations.map(({ lat, lon }) => ({ lat, lon }));
      const leg = await detourRouting.wayToNearest(from, sites).catch(() => undefined);
      const end = leg?.geometry.at(-1);
      return { station: nearestFirst(stations, end ? toLatLon(end) : from)[0], leg };
    },
  };
}
