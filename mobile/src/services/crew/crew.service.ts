import { raiseConcerns, type Concerns } from '@dustline/core/crew/attention';
import { crewBoard, type CrewBoard, type Whereabouts } from '@dustline/core/crew/board';
import { trackRiders, type ProgressByRider } from '@dustline/core/crew/progress';
import { formatConcerns } from '@dustline/core/crew/wording';
import { holdPosition, type HeldPosition } from '@dustline/core/live/heldPosition';
import { isOnDuty } from '@dustline/core/live/scopes';
import { finderOf } from '@dustline/core/navigation/passes';
import { optionOf, presentDay } from '@dustline/core/rally/days';
import type { RideEvent, Scope } from '@dustline/core/schemas/scope';
import type { Steps } from '@dustline/core/steps';
import { SECOND_MS } from '@dustline/core/time';
import type { DayEntries } from '../groups/dayEntries.service';
import type { LivePositions } from '../groups/livePositions.service';
import type { QuickMessages } from '../groups/quickMessages.service';
import type { LiveNeeds } from '../groups/scopes.service';
import type { Routes } from '../library/routes.service';
import { finishInSlices } from '../runtime/inSlices';

const SHOWN_MS = 12 * SECOND_MS;
const RIDERS_AT_ONCE = 20;

/** By an event's route, then by rider. A changed route has a new id, and so starts afresh. */
type RouteProgress = Record<string, ProgressByRider>;

interface CrewNeeds extends LiveNeeds {
  dayEntries: DayEntries;
  live: LivePositions;
  quickMessages: QuickMessages;
  routes: Routes;
}

function ridersByRoute(event: RideEvent): { routeId: string; userIds: string[] }[] {
  const day = presentDay(event);
  return day.options.map((option) => ({
    routeId: option.route?.id ?? '',
    userIds: event.members.flatMap((member) =>
      optionOf(day, member) === option ? member.userId : [],
    ),
  }));
}

export type Crew = ReturnType<typeof createCrew>;

/**
 * Only a rider's past tells the start of a loop from its finish, so progress is followed while the
 * board is closed, and on every participant's phone: any of them may be made a sweeper mid-ride.
 */
export function createCrew(needs: CrewNeeds) {
  const { runtime, storage, rider, position, scopes, live, quickMessages, routes } = needs;
  const { phone, link, alerts, dayEntries } = needs;
  const stored = storage.document<RouteProgress>('crew-progress');
  const storedConcerns = storage.document<Record<string, Concerns>>('crew-concerns');
  let progressByRoute: RouteProgress = {};
  let concernsByDay: Record<string, Concerns> = {};
  let own: HeldPosition | undefined;

  /** The rider's own comes from the GPS, as the server cannot echo it in a dead zone. */
  function positionsIn({ id: scopeId }: Scope): Whereabouts['positions'] {
    const userId = rider().id;
    const here = position.ownSighting();
    own = here && holdPosition({ userId, scopeId }, here, own);
    return { ...live.store.getState().positions[scopeId], ...(own && { [userId]: own }) };
  }

  function follow(event: RideEvent, positions = positionsIn(event)): RouteProgress {
    const followed: RouteProgress = {};
    for (const { routeId, userIds } of ridersByRoute(event)) {
      const [route, known = {}] = [routes.heldRoute(routeId), progressByRoute[routeId]];
      followed[routeId] = route
        ? trackRiders(finderOf(route.geometry), known, userIds, positions)
        : known;
    }
    Object.assign(progressByRoute, followed);
    return followed;
  }

  /** Each step starts from the progress and positions as they then are, so it can undo nothing. */
  function* followInSteps(event: RideEvent): Steps<void> {
    for (const { routeId, userIds } of ridersByRoute(dayEntries.withUnsent(event))) {
      for (let first = 0; first < userIds.length; first += RIDERS_AT_ONCE) {
        const [route, known = {}] = [routes.heldRoute(routeId), progressByRoute[routeId]];
        if (!route) break;
        const some = userIds.slice(first, first + RIDERS_AT_ONCE);
        const tracked = trackRiders(finderOf(route.geometry), known, some, positionsIn(event));
        progressByRoute[routeId] = { ...known, ...tracked };
        yield;
      }
    }
  }

  const catchUp = (event: RideEvent): Promise<void> =>
    finishInSlices(runtime.briefPauses(), followInSteps(event));
  const activeEvents = (): RideEvent[] => scopes.active().filter((scope) => scope.type === 'event');

  function readCrewBoard(heard: RideEvent, now: number): CrewBoard {
    const event = dayEntries.withUnsent(heard);
    const positions = positionsIn(event);
    const progress: ProgressByRider = Object.assign({}, ...Object.values(follow(event, positions)));
    const messages = quickMessages.store
      .getState()
      .messages.filter(({ scopeId }) => scopeId === event.id);
    return crewBoard(
      event,
      { positions, progress, messages, clockLeadMs: link.clockLeadMs() },
      rider().id,
      now,
    );
  }

  function speakUp(event: RideEvent, now: number): [dayId: string, Concerns] {
    const { id } = presentDay(event);
    const listener = { viewerId: rider().id, linkedSince: link.linkedSince(), now };
    const { concerns, raised } = raiseConcerns(
      concernsByDay[id] ?? {},
      readCrewBoard(event, now).entries,
      listener,
    );
    const body = formatConcerns(raised);
    if (body) {
      const title = 'Crew board';
      alerts.raise({ kind: 'message', title, detail: body, speech: `${title}. ${body}` }, SHOWN_MS);
      void phone.signals.notify({ id, title, body });
    }
    return [id, concerns];
  }

  runtime.add({
    async open() {
      progressByRoute = (await stored.load()) ?? {};
      concernsByDay = (await storedConcerns.load()) ?? {};
    },
    everyMs: 20 * SECOND_MS,
    async tick() {
      for (const event of activeEvents()) await catchUp(event);
      if (runtime.signal.aborted) return;
      const [events, now] = [activeEvents(), runtime.now()];
      if (events.length === 0 && Object.keys(progressByRoute).length === 0) return;
      progressByRoute = Object.assign(
        {},
        ...events.map((event) => follow(dayEntries.withUnsent(event))),
      );
      const before = concernsByDay;
      concernsByDay = Object.fromEntries(
        events.filter((event) => isOnDuty(event, rider().id)).map((event) => speakUp(event, now)),
      );
      if (Object.keys({ ...before, ...concernsByDay }).length > 0)
        await storedConcerns.save(concernsByDay);
      await stored.save(progressByRoute);
    },
  });

  return {
    readCrewBoard,
    /** Follows an event's riders in slices, which leaves the next reading of its board little to do. */
    catchUp,
    positionsIn,
    /** Of those who ride this route of an event, as of the board's last reading. */
    progressOn: (routeId: string) => progressByRoute[routeId] ?? {},
  };
}
