import { crewBoard, type CrewBoard, type Whereabouts } from '@dustline/core/crew/board';
import {
  NOT_STARTED,
  trackProgress,
  withoutPosition,
  type RiderProgress,
} from '@dustline/core/crew/progress';
import { holdPosition, type HeldPosition } from '@dustline/core/live/heldPosition';
import { PassFinder } from '@dustline/core/navigation/passes';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import { useLiveStore } from '../../stores/liveStore';
import { useQuickMessageStore } from '../../stores/quickMessageStore';
import { activeScopes, useRidersStore } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { createErrand, type Errand } from '../errand.service';
import { ownSighting } from '../live/ownPosition.service';
import { loadSharedRoute } from '../live/sharedRoutes.service';
import type { Feature } from '../pulse.service';
import { riderPath, storedDocument, type Stored } from '../storage.service';

const FOLLOW_EVERY_MS = 20 * SECOND_MS;

/** By an event's route, then by rider. A changed route has a new id, and so starts afresh. */
type RouteProgress = Record<string, Whereabouts['progress']>;

const stored = (): Stored<RouteProgress> => storedDocument(riderPath('crew-progress'));

const finders = new Map<string, PassFinder>();
let progressByRoute: RouteProgress = {};
let own: HeldPosition | undefined;
let followedAt = 0;
let routeLoading: Errand | undefined;
let stopWatching: (() => void) | undefined;

const liveEvents = (): RideEvent[] => activeScopes().filter((scope) => scope.type === 'event');

async function loadRoutes(signal: AbortSignal): Promise<void> {
  const events = liveEvents();
  for (const id of finders.keys()) {
    if (!events.some(({ routeId }) => routeId === id)) finders.delete(id);
  }
  await Promise.all(
    events.map(async ({ id, routeId }) => {
      if (!routeId || finders.has(routeId)) return;
      const { geometry } = await loadSharedRoute(id, routeId, signal);
      if (!signal.aborted) finders.set(routeId, new PassFinder(geometry));
    }),
  );
}

/** The rider's own position comes from the GPS, as the server cannot echo it in a dead zone. */
function positionsIn({ id: scopeId }: RideEvent): Whereabouts['positions'] {
  const userId = currentRider().id;
  const here = ownSighting();
  own = here && holdPosition({ userId, scopeId }, here, own);
  return { ...useLiveStore.getState().positions[scopeId], ...(own && { [userId]: own }) };
}

function follow(event: RideEvent): Whereabouts {
  const positions = positionsIn(event);
  const routeId = event.routeId ?? '';
  const known = progressByRoute[routeId] ?? {};
  const finder = finders.get(routeId);
  if (!finder) return { positions, progress: known };
  const progress: Record<string, RiderProgress> = {};
  for (const { userId } of event.members) {
    const before = known[userId] ?? NOT_STARTED;
    const position = positions[userId];
    progress[userId] = position
      ? trackProgress(finder, before, { ...position, t: position.ts })
      : withoutPosition(before);
  }
  progressByRoute[routeId] = progress;
  return { positions, progress };
}

export function readCrewBoard(event: RideEvent, now: number): CrewBoard {
  const messages = useQuickMessageStore
    .getState()
    .messages.filter(({ scopeId }) => scopeId === event.id);
  return crewBoard(event, { ...follow(event), messages }, currentRider().id, now);
}

/**
 * Only a rider's past tells the start of a loop from its finish, so progress is followed while the
 * board is closed, and on every participant's phone: any of them may be made a sweeper mid-ride.
 */
export const crewFeature: Feature = {
  async open() {
    routeLoading = createErrand(loadRoutes);
    stopWatching = useRidersStore.subscribe(() => void routeLoading?.run());
    progressByRoute = (await stored().load()) ?? {};
  },
  close() {
    stopWatching?.();
    routeLoading?.stop();
    finders.clear();
    progressByRoute = {};
    own = undefined;
  },
  async tick(now) {
    routeLoading?.tick(now);
    if (Math.abs(now - followedAt) < FOLLOW_EVERY_MS) return;
    followedAt = now;
    const events = liveEvents();
    if (events.length === 0 && Object.keys(progressByRoute).length === 0) return;
    progressByRoute = Object.fromEntries(
      events.map((event) => [event.routeId, follow(event).progress]),
    );
    await stored().save(progressByRoute);
  },
};
