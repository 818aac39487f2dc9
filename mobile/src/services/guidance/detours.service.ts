import { Refusal } from '@dustline/core/api/errors';
import type { Leg } from '@dustline/core/api/routing';
import { distanceM, toLatLon, type LatLon } from '@dustline/core/geo/point';
import { buildCourse } from '@dustline/core/navigation/course';
import { servesSameEnd, type Destination } from '@dustline/core/navigation/destination';
import * as detours from '@dustline/core/navigation/detours';
import { REACHED_M, type Journey } from '@dustline/core/navigation/journey';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { useMapStore } from '../../stores/mapStore';
import { currentRider } from '../../stores/sessionStore';
import { explainError } from '../../utils/errors';
import { findNearestFuel } from '../places/nearestFuel.service';
import { findLeg, findTarmac } from '../routing.service';
import { announceProgress } from './announcer.service';
import { changeCourse, freshFix } from './steering.service';

const REROUTE_MS = 15 * SECOND_MS;

let lastAsked: { to: Destination; at: number } | undefined;

/** What the bike can ride is told by the route in hand, or after its finish by the one on the map. */
const ridingProfile = (): RidingProfile =>
  (useGuidanceStore.getState().route ?? useMapStore.getState().activeRoute)?.profile ?? 'offroad';

const byDistanceFrom =
  (from: LatLon) =>
  (a: LatLon, b: LatLon): number =>
    distanceM(from, a) - distanceM(from, b);

function position(): LatLon {
  const fix = freshFix();
  if (!fix) throw new Refusal('unavailable', 'Waiting for GPS. Try again under open sky.');
  return { lat: fix.lat, lon: fix.lon };
}

const withWay = (journey: Journey, to: Destination, leg: Leg): Journey =>
  detours.withWay(journey, to, buildCourse(leg, currentRider()));

/** Routes a detour that has no way yet, whose way the rider has left, or whose end has moved. */
export async function keepDetourRouted(now: number): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  if (!journey?.detour || !detours.needsWay(journey)) return;
  const asked = journey.detour.to;
  const isTooSoon =
    lastAsked && servesSameEnd(lastAsked.to, asked) && Math.abs(now - lastAsked.at) < REROUTE_MS;
  if (isTooSoon || !freshFix()) return;
  lastAsked = { to: asked, at: now };
  const stillAsking = (): Journey | undefined => {
    const latest = useGuidanceStore.getState().journey;
    const to = latest?.detour?.to;
    const isSame = to === asked || (!!to && 'id' in to && servesSameEnd(to, asked));
    return latest && isSame && detours.needsWay(latest) ? latest : undefined;
  };
  try {
    const from = position();
    const { to, leg } = await detours.findWay(journey, asked, from, ({ lat, lon }) =>
      findLeg({ from, to: { lat, lon }, profile: ridingProfile(), quickest: true }),
    );
    const latest = stillAsking();
    if (latest) await changeCourse(withWay(latest, to, leg), { leg });
  } catch (error) {
    if (stillAsking()) useGuidanceStore.setState({ wayProblem: explainError(error) });
  }
}

/** Points the rider at once. The way follows when routing answers. */
async function redirect(journey: Journey): Promise<void> {
  lastAsked = undefined;
  await changeCourse(journey);
  void keepDetourRouted(Date.now());
}

async function changeJourney(change: (journey: Journey) => Journey): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  if (journey) await redirect(change(journey));
}

export const detourTo = (to: Destination): Promise<void> =>
  redirect(detours.beginDetour(useGuidanceStore.getState().journey, to));

export const cancelDetour = (): Promise<void> => changeJourney(detours.cancelDetour);
export const detourToStart = (): Promise<void> => changeJourney(detours.headForStart);
export const detourToSkipped = (): Promise<void> => changeJourney(detours.headForSkipped);
export const detourToRoute = (): Promise<void> =>
  changeJourney((journey) => detours.headForRoute(journey, position()));

/** For a search that the rider may have given up on by ending navigation. */
async function takeFoundDetour(to: Destination, leg?: Leg): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  if (!journey) return;
  const begun = detours.beginDetour(journey, to);
  await (leg ? changeCourse(withWay(begun, to, leg), { leg }) : redirect(begun));
}

export async function detourToFuel(): Promise<void> {
  const onRoute = useGuidanceStore.getState().fuel?.pois;
  const { station, leg } = await findNearestFuel(position(), ridingProfile(), onRoute);
  // The way ends at the station's own road. The way nearest to its pumps may be a tunnel.
  const { lat, lon } = leg ? toLatLon(leg.geometry[leg.geometry.length - 1]) : station;
  await takeFoundDetour(
    { lat, lon, name: station.name ?? 'the fuel station', purpose: 'fuel' },
    leg,
  );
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
  if (distanceM(from, end) <= REACHED_M) return announceProgress('You are already on tarmac');
  await takeFoundDetour({ ...end, name: 'tarmac', purpose: 'tarmac' }, leg);
}
