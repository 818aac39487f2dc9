import type { EventEmitter } from 'node:events';
import { FairQueue, type Caller } from '@dustline/region/fairQueue';

const SLICE_MS = 2;

export type Pace = <Result>(
  work: () => Result | Promise<Result>,
  caller?: Caller,
) => Promise<Result>;

/**
 * Starts pieces of work in their callers' turns, and lets the event loop turn after each few
 * milliseconds of them. An SOS takes several turns, and so passes a backlog of any length.
 */
export function pacing(server?: EventEmitter): Pace {
  const mainThread = new FairQueue({ slots: 1, maxWaiting: 20_000, isBrief: true });
  let sliceEndsAt: number | undefined;
  // Node accepts one connection a turn, so while they arrive each turn starts only one piece.
  // Otherwise an SOS would wait a whole slice, and its aftermath, for each connection ahead of it.
  let sliceMs = SLICE_MS;
  server?.on('connection', () => (sliceMs = 0));

  function beginSlice(): number {
    setImmediate(() => (sliceEndsAt = undefined));
    const endsAt = performance.now() + sliceMs;
    sliceMs = SLICE_MS;
    return endsAt;
  }

  return async (work, caller) => {
    const release = await mainThread.enter(caller);
    const until = (sliceEndsAt ??= beginSlice());
    try {
      return work();
    } finally {
      if (performance.now() < until) release();
      else setImmediate(release);
    }
  };
}
