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
export function pacing(): Pace {
  const mainThread = new FairQueue({ slots: 1, maxWaiting: 20_000, isBrief: true });
  let sliceEndsAt: number | undefined;
  return async (work, caller) => {
    const release = await mainThread.enter(caller);
    if (sliceEndsAt === undefined) setImmediate(() => (sliceEndsAt = undefined));
    const until = (sliceEndsAt ??= performance.now() + SLICE_MS);
    try {
      return work();
    } finally {
      if (performance.now() < until) release();
      else setImmediate(release);
    }
  };
}
