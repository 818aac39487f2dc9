import { decodePositions, type LivePosition } from '@dustline/core/api/positionBatch';
import { POSITION_LIFETIME_MS } from '@dustline/core/live/heldPosition';
import type { Positions } from '@dustline/core/live/roster';
import type { Scopes } from '@dustline/core/live/scopes';
import { SECOND_MS } from '@dustline/core/time';
import { createLiveStore, type LiveState } from '../../stores/liveStore';
import { activeScopes } from '../../stores/scopeStore';
import type { Basics } from '../basics';
import type { Link } from '../net/link.service';
import { measureRollback } from '../runtime/clockRollback';
import { createEvent } from '../runtime/event.service';
import { persistStore } from '../storage/persistedStore.service';
import type { RiderScopes } from './scopes.service';

const everyMs = 30 * SECOND_MS;
const migrations = [(positions: Positions): LiveState => ({ positions })];

const sharers = (scopes: Scopes): Set<string> =>
  new Set(
    activeScopes(scopes).flatMap(({ id, members }) =>
      members.flatMap(({ userId, sharing }) => (sharing ? id + userId : [])),
    ),
  );

export type LivePositions = ReturnType<typeof createLivePositions>;

/** Where the riders of the rider's groups and events were last seen. */
export function createLivePositions({
  runtime,
  storage,
  link,
  scopes,
}: Basics & { link: Link; scopes: RiderScopes }) {
  const store = createLiveStore();
  const heard = createEvent<readonly LivePosition[]>(runtime);
  const rollbackMs = measureRollback(runtime.now);
  const held = (): LivePosition[] =>
    Object.values(store.getState().positions).flatMap((riders) => Object.values(riders));

  function hold(all: readonly LivePosition[]): void {
    const positions: Positions = {};
    for (const position of all) (positions[position.scopeId] ??= {})[position.userId] = position;
    store.setState({ positions });
  }

  function keepOnly(wanted: (position: LivePosition) => boolean): void {
    if (!held().every(wanted)) hold(held().filter(wanted));
  }

  function keepAges(): void {
    const backMs = rollbackMs();
    if (backMs === 0) return;
    hold(
      held().map((one) => ({ ...one, ts: one.ts - backMs, stillSince: one.stillSince - backMs })),
    );
  }

  link.on('position', (batch) => {
    keepAges();
    const arrived = decodePositions(batch, Math.min(runtime.now(), batch.now + link.clockLeadMs()));
    store.setState(({ positions }) => ({
      positions: {
        ...positions,
        [batch.scopeId]: {
          ...(!batch.complete && positions[batch.scopeId]),
          ...Object.fromEntries(arrived.map((position) => [position.userId, position])),
        },
      },
    }));
    void heard.emit(arrived);
  });
  // Only a change removes a position: one may arrive before the word that its rider has joined.
  scopes.onChanged(({ before, after }) => {
    const [were, are] = [sharers(before), sharers(after)];
    keepOnly(({ scopeId, userId }) => are.has(scopeId + userId) || !were.has(scopeId + userId));
  });
  runtime.add({ tick: keepAges });
  runtime.add({ everyMs, tick: (now) => keepOnly(({ ts }) => now - ts < POSITION_LIFETIME_MS) });
  // A sweeper whose phone restarts in a dead zone still needs to know where everyone was last seen.
  persistStore(runtime, store, storage.document<LiveState>('positions', { migrations }), {
    everyMs,
  });

  return { store, onPositions: heard.on };
}
