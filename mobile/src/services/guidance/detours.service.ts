import { Refusal } from '@dustline/core/api/errors';
import type { Leg } from '@dustline/core/api/routing';
import { distanceM, toLatLon, type LatLon } from '@dustline/core/geo/point';
import * as bypasses from '@dustline/core/navigation/bypasses';
import { buildCourse } from '@dustline/core/navigation/course';
import { servesSameEnd, type Destination } from '@dustline/core/navigation/destination';
import * as detours from '@dustline/core/navigation/detours';
import { REACHED_M, type Journey } from '@dustline/core/navigation/journey';
import { spokenDistance } from '@dustline/core/navigation/phrases';
import { formatDistance } from '@dustline/core/text/units';
import { SECOND_MS } from '@dustline/core/time';
import { explainError } from '../../utils/errors';
import type { Basics } from '../basics';
import type { Position } from '../position/position.service';
import { createJob } from '../runtime/job.service';
import type { Announcer } from './announcer.service';
import { legEnd, type DetourRouting } from './detourRouting.service';
import { nearestFirst, type Fuel } from './fuel.service';
import type { Steering } from './steering.service';

const REROUTE_MS = 15 * SECOND_MS;

interface DetourNeeds extends Basics {
  position: Position;
  detourRouting: DetourRouting;
  steering: Steering;
  announcer: Announcer;
  fuel: Fuel;
}

export type Detours = ReturnType<typeof createDetours>;

/** Each detour points the rider at once. The way follows when routing answers. */
export function createDetours(needs: DetourNeeds) {
  const { runtime, rider, position, detourRouting, announcer, fuel } = needs;
  const { store, changeCourse, followedRoute } = needs.steering;
  const current = (): Journey | undefined => store.getState().journey;
  let lastAsked: Destination | undefined;

  function here(): LatLon {
    const fix = position.freshFix();
    if (!fix) throw new Refusal('unavailable', 'Waiting for GPS. Try again under open sky.');
    return { lat: fix.lat, lon: fix.lon };
  }

  function takeWay(
    journey: Journey,
    to: Destination,
    found: Leg,
    askedFrom?: LatLon,
  ): Promise<void> {
    const leg = bypasses.withTurnAround(journey, found);
    return changeCourse(detours.withWay(journey, to, buildCourse(leg, rider()), askedFrom), {
      leg,
    });
  }

  /** It may come out much further on than was asked, which the rider should know before setting off. */
  function announceWayRound({ route, fix }: Journey, to: Destination, leg: Leg): void {
    if (!route || to.purpose !== 'way-round') return;
    const gapM = fix ? distanceM(fix, toLatLon(leg.geometry[0])) : 0;
    const wording = (distance: typeof formatDistance): string[] => [
      `Way round: ${distance(leg.distanceM, rider().units)}`,
      gapM > REACHED_M
        ? `It begins ${distance(gapM, rider().units)} from here`
        : to.atM < route.course.finder.lengthM
          ? `In place of ${distance(to.atM - route.state.progressM, rider().units)} of the route`
          : 'It leads to the finish',
    ];
    const [title, detail] = wording(formatDistance);
    announcer.announceChange({ title, detail, speech: wording(spokenDistance).join('. ') });
  }

  /** The end of a detour that has no way yet, whose way the rider has left, or that has moved. */
  function unrouted(journey = current()): Destination | undefined {
    return journey && detours.needsWay(journey) ? journey.detour?.to : undefined;
  }

  async function findWay(signal: AbortSignal): Promise<void> {
    const [journey, asked] = [current(), unrouted()];
    if (!journey || !asked || !position.freshFix()) return;
    lastAsked = asked;
    const isStillAsked = (to = unrouted()): boolean =>
      !signal.aborted && (to === asked || (!!to && 'id' in to && servesSameEnd(to, asked)));
    try {
      const { to, leg } = await detourRouting.wayTo(journey, asked, here(), signal);
      const latest = current();
      if (!latest || !isStillAsked()) return;
      const taken = takeWay(latest, to, leg, journey.fix);
      if (!latest.detour?.way) announceWayRound(latest, to, leg);
      await taken;
    } catch (error) {
      if (!isStillAsked()) return;
      const wayProblem = explainError(error, runtime);
      if (asked.purpose === 'way-round' && wayProblem !== store.getState().wayProblem)
        announcer.announceChange({
          title: 'No way round found',
          detail: 'Ride options says why',
          speech: `No way round found. ${wayProblem}`,
        });
      store.setState({ wayProblem });
    }
  }

  const rerouting = createJob(runtime, findWay, {
    isWanted: () => !!unrouted() && !!position.freshFix(),
    restMs: (to = unrouted()) => (to && lastAsked && servesSameEnd(lastAsked, to) ? REROUTE_MS : 0),
  });

  /** Takes up a journey whose detour has yet to be routed. */
  async function redirect(journey: Journey): Promise<void> {
    lastAsked = undefined;
    void rerouting.interrupt();
    announcer.withdraw(['guidance']);
    await changeCourse(journey);
    if (!lastAsked) void rerouting.run();
  }

  async function changeJourney(change: (journey: Journey) => Journey): Promise<void> {
    const journey = current();
    if (journey) await redirect(change(journey));
  }

  /** For a search that the rider may have given up on by ending navigation. */
  async function takeFoundDetour(
    to: Destination,
    leg: Leg | undefined,
    during: Journey | undefined,
  ): Promise<void> {
    await runtime.finishLoading();
    if (during && !current()) return;
    const begun = detours.beginDetour(current(), to);
    if (!leg) return redirect(begun);
    announcer.withdraw(['guidance']);
    await takeWay(begun, to, leg, during?.fix);
  }

  /** The nearest tarmac that the route itself is known to have, for when nothing can be routed. */
  function tarmacOnRoute(from: LatLon): LatLon | undefined {
    const { course, state } = current()?.route ?? {};
    if (!course || !state) return undefined;
    const paved = (followedRoute()?.guide?.surfaces ?? [])
      .filter(({ surface }) => surface === 'paved')
      .map(({ fromM, toM }) =>
        course.finder.pointAt(Math.min(toM, Math.max(fromM, state.progressM))),
      );
    return nearestFirst(paved, from)[0];
  }

  return {
    detourTo: (to: Destination) => redirect(detours.beginDetour(current(), to)),
    cancelDetour: () => changeJourney(detours.cancelDetour),
    detourToStart: () => changeJourney(detours.headForStart),
    detourToSkipped: () => changeJourney(detours.headForSkipped),
    detourToRoute: () => changeJourney((journey) => detours.headForRoute(journey, here())),
    redirect,
    /** The way just ahead cannot be passed. A route is met again at least `furtherM` beyond it. */
    markBlocked: (furtherM?: number) =>
      changeJourney((journey) => bypasses.markBlocked(journey, runtime.newId(), furtherM)),
    skipWaypoint: () => changeJourney(bypasses.skipWaypoint),
    async detourToFuel(): Promise<void> {
      const during = current();
      const { station, leg } = await fuel.findNearestFuel(here());
      // The way ends at the station's own road. The way nearest to its pumps may be a tunnel.
      const { lat, lon } = leg ? legEnd(leg) : station;
      const name = station.name ?? 'the fuel station';
      await takeFoundDetour({ lat, lon, name, purpose: 'fuel' }, leg, during);
    },
    async detourToTarmac(): Promise<void> {
      const during = current();
      const from = here();
      const { end, leg } = await detourRouting.wayToTarmac(from).then(
        (found) => ({ leg: found, end: legEnd(found) }),
        (error: unknown) => {
          const known = tarmacOnRoute(from);
          if (!known) throw error;
          return { leg: undefined, end: known };
        },
      );
      if (distanceM(from, end) <= REACHED_M)
        announcer.announceProgress('You are already on tarmac');
      else await takeFoundDetour({ ...end, name: 'tarmac', purpose: 'tarmac' }, leg, during);
    },
  };
}
