import { Refusal } from '@dustline/core/api/errors';
import type { Leg } from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import { buildCourse } from '@dustline/core/navigation/course';
import {
  beginFollowing,
  needsWay,
  NEW_JOURNEY,
  type Destination,
} from '@dustline/core/navigation/journey';
import { rejoinPoint } from '@dustline/core/navigation/outlook';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { currentRider } from '../../stores/sessionStore';
import { explainError } from '../../utils/errors';
import { findLeg } from '../routing.service';
import { changeCourse, freshFix } from './steering';

const REROUTE_MS = 15 * SECOND_MS;

let routedAt = 0;

const ridingProfile = (): RidingProfile => useGuidanceStore.getState().route?.profile ?? 'offroad';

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
