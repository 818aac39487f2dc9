import type { StoreApi } from 'zustand';
import { createQueue } from '@dustline/core/queue';
import { MINUTE_MS } from '@dustline/core/time';
import type { PositionState } from '../../stores/positionStore';
import type { Basics } from '../basics';

const PUSH_BACK_MS = MINUTE_MS;
const AHEAD_MS = 3 * MINUTE_MS;
const NOTICE = {
  id: 'stopped',
  title: 'Dustline stopped',
  body: 'It is not recording, guiding or sharing your position. Open it to carry on.',
};

/** A killed app can say nothing, so while it tracks it keeps this notification a little ahead. */
export function runStoppedNotice(
  { phone: { reminders }, runtime }: Basics,
  store: StoreApi<PositionState>,
): void {
  const enqueue = createQueue();
  // An earlier run of the app may have left one.
  let pushedAt: number | undefined = -Infinity;

  async function tend(): Promise<void> {
    const now = runtime.now();
    const isWanted = store.getState().tracking && !runtime.signal.aborted;
    const sinceMs = Math.abs(now - (pushedAt ?? -Infinity));
    if (isWanted ? sinceMs < PUSH_BACK_MS : pushedAt === undefined) return;
    pushedAt = isWanted ? now : undefined;
    await enqueue(async () => {
      if (!isWanted || sinceMs >= AHEAD_MS) await reminders.cancel(NOTICE.id);
      if (isWanted) await reminders.schedule({ ...NOTICE, at: now + AHEAD_MS });
    });
  }

  // Once tracking ends there may be no further tick.
  store.subscribe(({ tracking }, before) => {
    if (tracking !== before.tracking) void runtime.attempt(tend);
  });
  runtime.add({ start: tend, tick: tend, stop: tend });
}
