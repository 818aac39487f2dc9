import { systemClock, type Clock } from '../clock';

const deadlines = new Map<() => void, number>();

/** Android runs no timer while the screen is off, so the location task runs those that are due. */
export function runDueTimers(): void {
  for (const [fire, dueAt] of [...deadlines]) if (dueAt <= Date.now()) fire();
}

export const nativeClock: Clock = {
  ...systemClock,
  after(ms, run) {
    const clearTimer = systemClock.after(ms, fire);
    function cancel(): boolean {
      clearTimer();
      return deadlines.delete(fire);
    }
    function fire(): void {
      if (cancel()) run();
    }
    deadlines.set(fire, Date.now() + ms);
    // Sliced work would get one slice for each frame or fix. The idle queue waits for neither.
    if (ms === 0) requestIdleCallback(fire);
    return cancel;
  },
};
