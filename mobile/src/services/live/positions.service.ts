import {
  decodePositions,
  type LivePosition,
  type PositionBatch,
} from '@dustline/core/api/positionBatch';
import { POSITION_LIFETIME_MS } from '@dustline/core/live/heldPosition';
import type { Positions } from '@dustline/core/live/roster';
import { SECOND_MS } from '@dustline/core/time';
import { useLiveStore } from '../../stores/liveStore';
import { activeScopes, useRidersStore } from '../../stores/ridersStore';
import { createSetbackMeter } from '../../utils/setbackMeter';
import type { Feature } from '../pulse.service';
import { riderPath, storedDocument, type Stored } from '../storage.service';
import { toPhoneTime } from './link.service';
import { watchForOncoming } from './oncoming.service';

const SAVE_EVERY_MS = 30 * SECOND_MS;

// A sweeper whose phone restarts in a dead zone still needs to know where everyone was last seen.
const stored = (): Stored<Positions> => storedDocument(riderPath('positions'));

const clockSetbackMs = createSetbackMeter();
let saved: { positions?: Positions; at: number } = { at: 0 };
let stopWatching: (() => void) | undefined;

const heldPositions = (): LivePosition[] =>
  Object.values(useLiveStore.getState().positions).flatMap((riders) => Object.values(riders));

function hold(held: readonly LivePosition[]): void {
  const positions: Positions = {};
  for (const position of held) (positions[position.scopeId] ??= {})[position.userId] = position;
  useLiveStore.setState({ positions });
}

function keepOnly(wanted: (position: LivePosition) => boolean): void {
  const held = heldPositions();
  if (!held.every(wanted)) hold(held.filter(wanted));
}

function keepAges(): void {
  const backMs = clockSetbackMs();
  if (backMs === 0) return;
  hold(
    heldPositions().map((position) => ({
      ...position,
      ts: position.ts - backMs,
      stillSince: position.stillSince - backMs,
    })),
  );
}

export function acceptPositions(batch: PositionBatch): void {
  keepAges();
  const arrived = decodePositions(batch, Math.min(Date.now(), toPhoneTime(batch.now)));
  useLiveStore.setState(({ positions }) => ({
    positions: {
      ...positions,
      [batch.scopeId]: {
        ...(!batch.complete && positions[batch.scopeId]),
        ...Object.fromEntries(arrived.map((position) => [position.userId, position])),
      },
    },
  }));
  watchForOncoming(arrived);
}

const sharers = (state: ReturnType<typeof useRidersStore.getState>): Set<string> =>
  new Set(
    activeScopes(state).flatMap(({ id, members }) =>
      members.flatMap(({ userId, sharing }) => (sharing ? id + userId : [])),
    ),
  );

export const positionsFeature: Feature = {
  async open() {
    // Only a change removes a position: one may arrive before the news that its rider has joined.
    stopWatching = useRidersStore.subscribe((state, before) => {
      const [were, are] = [sharers(before), sharers(state)];
      keepOnly(({ scopeId, userId }) => are.has(scopeId + userId) || !were.has(scopeId + userId));
    });
    const positions = (await stored().load()) ?? {};
    saved = { positions, at: 0 };
    useLiveStore.setState({ positions });
  },
  close() {
    stopWatching?.();
    useLiveStore.setState({ positions: {} });
  },
  async tick(now) {
    keepAges();
    if (Math.abs(now - saved.at) < SAVE_EVERY_MS) return;
    keepOnly(({ ts }) => now - ts < POSITION_LIFETIME_MS);
    const { positions } = useLiveStore.getState();
    const changed = positions !== saved.positions;
    saved = { positions, at: now };
    if (changed) await stored().save(positions);
  },
};
