let now = Date.now();
const timers = new Set<{ dueAt: number; everyMs?: number; run(): void }>();

function start(ms: number, run: () => void, everyMs?: number) {
  const timer = { dueAt: now + ms, everyMs, run };
  timers.add(timer);
  if (ms === 0) setImmediate(() => advanceClock(0));
  return () => void timers.delete(timer);
}

/** The clock of a test file's phones and of their server. It stands still until a test moves it. */
export const clock = {
  now: () => now,
  after: (ms: number, run: () => void) => start(ms, run),
  every: (ms: number, run: () => void) => start(ms, run, ms),
};

export function advanceClock(ms: number) {
  now += ms;
  for (const timer of [...timers].filter(({ dueAt }) => dueAt <= now)) {
    if (timer.everyMs) timer.dueAt = now + timer.everyMs;
    else timers.delete(timer);
    timer.run();
  }
}
