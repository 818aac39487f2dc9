const SLICE_MS = 2;

type Pace = <Result>(work: () => Promise<Result>) => Promise<Result>;

/**
 * Starts pieces of work in the order given, and lets the event loop turn after each few
 * milliseconds of them. An SOS takes several turns, and so passes a backlog of any length.
 */
export function pacing(): Pace {
  const waiting: (() => void)[] = [];
  function workSlice(): void {
    const until = performance.now() + SLICE_MS;
    do waiting.shift()?.();
    while (waiting.length && performance.now() < until);
    if (waiting.length) setImmediate(workSlice);
  }
  return (work) =>
    new Promise((resolve) => {
      if (waiting.push(() => resolve(work())) === 1) setImmediate(workSlice);
    });
}
