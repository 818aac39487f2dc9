import { crewBoard, type CrewBoard, type Whereabouts } from '@dustline/core/crew/board';
import {
  NOT_STARTED,
  trackProgress,
  withoutPosition,
  type RiderProgress,
} from '@dustline/core/crew/progress';
import { holdPosition, type HeldPosition } from '@dustline/core/live/heldPosition';
import { memoize } from '@dustline/core/memoize';
import { PassFinder } from '@dustline/core/navigation/passes';
import type { Route } from '@dustline/core/schemas/route';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import type { LivePositions } from '../groups/livePositions.service';
import type { QuickMessages } from '../groups/quickMessages.service';
import type { LiveNeeds } from '../groups/scopes.service';
import type { Routes } from '../library/routes.service';

/** By an event's route, then by rider. A changed route has a new id, and so starts afresh. */
type RouteProgress = Record<string, Whereabouts['progress']>;

interface CrewNeeds extends LiveNeeds {
  live: LivePositions;
  quickMessages: QuickMessages;
  routes: Routes;
}

export interface Crew {
  readCrewBoard(event: RideEvent, now: number): CrewBoard;
}

const finderOf = memoize((route: Route) => new PassFinder(route.geometry));

/**
 * Only a rider's past tells the start of a loop from its finish, so progress is followed while the
 * board is closed, and on every participant's phone: any of them may be made a sweeper mid-ride.
 */
export function createCrew(needs: CrewNeeds): Crew {
  const { runtime, storage, rider, position, scopes, live, quickMessages, routes } = needs;
  const stored = storage.document<RouteProgress>('crew-progress');
  let progressByRoute: RouteProgress = {};
  let own: HeldPosition | undefined;

  /** The rider's own position comes from the GPS, as the server cannot echo it in a dead zone. */
  function positionsIn({ id: scopeId }: RideEvent): Whereabouts['positions'] {
    const userId = rider().id;
    const here = position.ownSighting();
    own = here && holdPosition({ userId, scopeId }, here, own);
    return { ...live.store.getState().positions[scopeId], ...(own && { [userId]: own }) };
  }

  function follow(event: RideEvent): Whereabouts {
    const positions = positionsIn(event);
    const known = progressByRoute[event.routeId ?? ''] ?? {};
    const route = routes.heldRoute(event.routeId);
    if (!route) return { positions, progress: known };
    const progress: Record<string, RiderProgress> = {};
    for (const { userId } of event.members) {
      const [before, seen] = [known[userId] ?? NOT_STARTED, positions[userId]];
      progress[userId] = seen
        ? trackProgress(finderOf(route), before, { ...seen, t: seen.ts })
        : withoutPosition(before);
    }
    progressByRoute[route.id] = progress;
    return { positions, progress };
  }

  runtime.add({
    open: async () => (progressByRoute = (await stored.load()) ?? {}),
    everyMs: 20 * SECOND_MS,
    async tick() {
      const events = scopes.active().filter((scope) => scope.type === 'event');
      if (events.length === 0 && Object.keys(progressByRoute).length === 0) return;
      progressByRoute = Object.fromEntries(
        events.map((event) => [event.routeId, follow(event).progress]),
      );
      await stored.save(progressByRoute);
    },
  });

  return {
    readCrewBoard(event, now) {
      const messages = quickMessages.store
        .getState()
        .messages.filter(({ scopeId }) => scopeId === event.id);
      return crewBoard(event, { ...follow(event), messages }, rider().id, now);
    },
  };
}
