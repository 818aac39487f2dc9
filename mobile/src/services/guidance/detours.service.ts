import { Refusal } from '@dustline/core/api/errors';
import type { Leg } from '@dustline/core/api/routing';
import { distanceM, toLatLon, type LatLon } from '@dustline/core/geo/point';
import { buildCourse } from '@dustline/core/navigation/course';
import {
  beginFollowing,
  needsWay,
  NEW_JOURNEY,
  REACHED_M,
  type Destination,
} from '@dustline/core/navigation/journey';
import { rejoinPoint } from '@dustline/core/navigation/outlook';
import { MAX_NEARBY_M } from '@dustline/core/schemas/place';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { currentRider } from '../../stores/sessionStore';
import { explainError } from '../../utils/errors';
import { poisNear } from '../places/place.service';
import { findLeg, findTarmac } from '../routing.service';
import { announceNews } from './announcer.service';
import { changeCourse, freshFix } from './steering.service';

const REROUTE_MS = 15 * SECOND_MS;
// The nearest station as the crow flies may be over a ridge, so a few are routed.
const STATIONS_ROUTED = 4;

let routedAt = 0;

const ridingProfile = (): RidingProfile => useGuidanceStore.getState().route?.profile ?? 'offroad';

const byDistanceFrom =
  (from: LatLon) =>
  (a: LatLon, b: LatLon): number =>
    distanceM(from, a) - distanceM(from, b);

function position(): LatLon {
  const fix = freshFix();
  if (!fix) throw new Refusal('unavailable', 'Waiting for GPS. Try again under open sky.');
  return { lat: fix.lat, lon: fix.lon };
}

function takeDetour(to: Destination, leg?: Leg): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  const detour = { to, way: leg && beginFollowing(buildCourse(leg, currentRider())) };
  return journey && !journey.arrived
    ? changeCourse({ ...journey, detour }, { leg })
    : changeCourse({ ...NEW_JOURNEY, detour }, { route: undefined, leg });
}

/** Routes a detour that has no way yet, or whose way the rider has left. */
export async function keepDetourRouted(now: number): Promise<void> {
  const pending = (): Destination | undefined => {
    const { detour, arrived } = useGuidanceStore.getState().journey ?? {};
    return detour && !arrived && needsWay(detour) ? detour.to : undefined;
  };
  const to = pending();
  if (!to || !freshFix() || Math.abs(now - routedAt) < REROUTE_MS) return;
  routedAt = now;
  try {
    const leg = await findLeg({
      from: position(),
      to: { lat: to.lat, lon: to.lon },
      profile: ridingProfile(),
    });
    if (pending() === to) await takeDetour(to, leg);
  } catch (error) {
    if (pending() === to) useGuidanceStore.setState({ wayProblem: explainError(error) });
  }
}

/** Points at a place at once. The way there follows when routing answers. */
export async function beginDetour(to: Destination): Promise<void> {
  routedAt = 0;
  await takeDetour(to);
  void keepDetourRouted(Date.now());
}

export async function cancelDetour(): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  if (journey?.route) await changeCourse({ ...journey, detour: undefined });
}

export async function detourToStart(): Promise<void> {
  const start = useGuidanceStore.getState().journey?.route?.course.finder.pointAt(0);
  if (start) await beginDetour({ ...start, name: 'the start', purpose: 'start' });
}

export async function detourToRoute(): Promise<void> {
  const route = useGuidanceStore.getState().journey?.route;
  if (!route) return;
  await beginDetour({ ...rejoinPoint(route, position()), name: 'the route', purpose: 'way-back' });
}

/** For a search that the rider may have given up on by ending navigation. */
async function takeFoundDetour(to: Destination, leg?: Leg): Promise<void> {
  if (useGuidanceStore.getState().journey) await (leg ? takeDetour(to, leg) : beginDetour(to));
}

export async function detourToFuel(): Promise<void> {
  const from = position();
  const onRoute = useGuidanceStore.getState().fuel?.pois ?? [];
  const around = await poisNear(from, 'fuel', MAX_NEARBY_M).catch((error: unknown) => {
    if (onRoute.length === 0) throw error;
    return { pois: onRoute };
  });
  const stations = [...around.pois].sort(byDistanceFrom(from));
  if (stations.length === 0) throw new Refusal('not_found', 'No fuel is known around here.');

  const options = await Promise.all(
    stations.slice(0, STATIONS_ROUTED).map(async ({ lat, lon, name = 'the fuel station' }) => {
      const leg = await findLeg({ from, to: { lat, lon }, profile: ridingProfile() }).catch(
        () => undefined,
      );
      return { to: { lat, lon, name }, leg, awayM: leg?.distanceM ?? Number.MAX_VALUE };
    }),
  );
  const [{ to, leg }] = options.sort((a, b) => a.awayM - b.awayM);
  await takeFoundDetour({ ...to, purpose: 'fuel' }, leg);
}

/** The nearest tarmac that the route itself is known to have, for when nothing can be routed. */
function tarmacOnRoute(from: LatLon): LatLon | undefined {
  const { route, journey } = useGuidanceStore.getState();
  if (!journey?.route) return undefined;
  const { course, state } = journey.route;
  return route?.guide?.surfaces
    .filter(({ surface }) => surface === 'paved')
    .map(({ fromM, toM }) => course.finder.pointAt(Math.min(toM, Math.max(fromM, state.progressM))))
    .sort(byDistanceFrom(from))[0];
}

export async function detourToTarmac(): Promise<void> {
  const from = position();
  const { end, leg } = await findTarmac(from, ridingProfile()).then(
    (found) => ({ leg: found, end: toLatLon(found.geometry[found.geometry.length - 1]) }),
    (error: unknown) => {
      const known = tarmacOnRoute(from);
      if (!known) throw error;
      return { leg: undefined, end: known };
    },
  );
  if (distanceM(from, end) <= REACHED_M) return announceNews('You are already on tarmac');
  await takeFoundDetour({ ...end, name: 'tarmac', purpose: 'tarmac' }, leg);
}
