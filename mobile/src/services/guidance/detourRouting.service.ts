import { isPassing } from '@dustline/core/api/errors';
import type { Leg, TarmacRequest } from '@dustline/core/api/routing';
import { distanceM, toLatLon, type LatLon } from '@dustline/core/geo/point';
import { blockedSpots } from '@dustline/core/navigation/bypasses';
import type { Destination } from '@dustline/core/navigation/destination';
import { findWay } from '@dustline/core/navigation/detours';
import type { Journey } from '@dustline/core/navigation/journey';
import { ON_LINE_M } from '@dustline/core/navigation/placement';
import type { RidingProfile } from '@dustline/core/schemas/route';
import type { RouteOptions } from '@dustline/core/schemas/routeOptions';
import { localDate } from '@dustline/core/text/dates';
import type { Basics } from '../basics';
import type { ActiveRoute } from '../library/activeRoute.service';
import type { Routing } from '../routing/routing.service';
import type { Steering } from './steering.service';

export type DetourRouting = ReturnType<typeof createDetourRouting>;

export const legEnd = ({ geometry }: Leg): LatLon => toLatLon(geometry[geometry.length - 1]);

/** Finds ways for the journey in hand: for its bike, round its blocks, and on today's open roads. */
export function createDetourRouting(
  needs: Basics & { routing: Routing; activeRoute: ActiveRoute; steering: Steering },
) {
  const { runtime, routing, activeRoute } = needs;
  const { store, followedRoute } = needs.steering;

  const detourTerms = (route = followedRoute()): RouteOptions & { profile: RidingProfile } => ({
    ...(route ? route.options : routing.store.getState()),
    // What the bike can ride is told by the route in hand, or after its finish by the one on the map.
    profile: (route ?? activeRoute.getActiveRoute())?.profile ?? 'offroad',
  });

  /** Somebody who is already behind today's closure is still led out, or reached, with its caution. */
  async function today<Found extends { leg: Leg; to?: LatLon }>(
    from: LatLon,
    find: (request: TarmacRequest) => Promise<Found>,
  ): Promise<Found> {
    const { profile } = detourTerms();
    const anyDay = { from, profile, blocked: blockedSpots(store.getState().journey) };
    const shortfallM = ({ leg, to = legEnd(leg) }: Found): number =>
      distanceM(from, toLatLon(leg.geometry[0])) + distanceM(to, legEnd(leg));
    try {
      const open = await find({ ...anyDay, date: localDate(runtime.now()) });
      const other = shortfallM(open) > ON_LINE_M ? await find(anyDay).catch(() => open) : open;
      return shortfallM(other) < shortfallM(open) - ON_LINE_M ? other : open;
    } catch (error) {
      if (isPassing(error)) throw error;
      return find(anyDay);
    }
  }

  const legToday = async (
    from: LatLon,
    find: (request: TarmacRequest) => Promise<Leg>,
  ): Promise<Leg> => (await today(from, async (request) => ({ leg: await find(request) }))).leg;

  return {
    detourTerms,
    wayTo(journey: Journey, to: Destination, from: LatLon, signal?: AbortSignal) {
      const isUrgent = ['sos', 'fuel', 'tarmac'].includes(to.purpose);
      const { bends, avoid }: RouteOptions = isUrgent ? {} : detourTerms();
      // A rider who leaves a waypoint out is in no hurry.
      const manner = to.purpose === 'past-waypoint' ? { bends } : { quickest: true };
      return today(from, (request) =>
        findWay(journey, to, from, ({ lat, lon }) =>
          routing.findLeg({ ...request, ...manner, avoid, to: { lat, lon } }, signal),
        ),
      );
    },
    wayToTarmac: (from: LatLon) => legToday(from, routing.findTarmac),
    wayToNearest: (from: LatLon, places: LatLon[]) =>
      legToday(from, (request) => routing.findNearest({ ...request, places })),
  };
}
