import type { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { FairQueue, type Caller } from '@dustline/region/fairQueue';

const SLICE_MS = 0.5;
/** Time to accept a full backlog. A stream of connections that lasts longer must not stop all work. */
const LONGEST_BURST_MS = 500;

export type Pace = <Result>(
  work: () => Result | Promise<Result>,
  caller?: Caller,
) => Promise<Result>;

/** Tells since when each turn of the event loop has brought a connection, if the last one did. */
function watchBursts(server?: EventEmitter): () => number | undefined {
  let beganAt: number | undefined;
  let recent = 0;
  server?.on('connection', () => {
    if (recent++ === 0) beganAt = performance.now();
    setImmediate(() => setImmediate(() => recent--));
  });
  return () => (recent ? beganAt : undefined);
}

/**
 * Starts pieces of work in their callers' turns, and lets the event loop turn after each half
 * millisecond of them. An SOS takes several turns, and so passes a backlog of any length.
 */
export function pacing(server?: EventEmitter): Pace {
  const mainThread = new FairQueue({ slots: 1, maxWaiting: 20_000, isBrief: true });
  const burstBeganAt = watchBursts(server);
  let sliceEndsAt: number | undefined;

  // Node accepts one connection a turn, and the last in line may bring an SOS.
  async function letBurstIn(): Promise<void> {
    do await nextTurn();
    while (performance.now() < (burstBeganAt() ?? -Infinity) + LONGEST_BURST_MS);
  }

  function beginSlice(): number {
    setImmediate(() => (sliceEndsAt = undefined));
    return performance.now() + SLICE_MS;
  }

  return async (work, caller) => {
    const release = await mainThread.enter(caller);
    if (burstBeganAt() !== undefined) await letBurstIn();
    const until = (sliceEndsAt ??= beginSlice());
    try {
      return work();
    } finally {
      if (performance.now() < until) release();
      else setImmediate(release);
    }
  };
}
