import type { Steps } from '@dustline/core/steps';
import type { Pauses } from './runtime.service';

const SLICE_MS = 12;

/** Works through items with pauses for the screen, as the phone's file calls block JavaScript. */
export async function inSlices<Item>(
  { now, pause }: Pauses,
  items: Iterable<Item>,
  step: (item: Item) => Promise<unknown>,
): Promise<void> {
  let pausedAt = now();
  for (const item of items) {
    if (Math.abs(now() - pausedAt) >= SLICE_MS) {
      await pause();
      pausedAt = now();
    }
    await step(item);
  }
}

/** Runs long work to its end, with pauses for the screen. `beforePause` may throw to stop it. */
export async function finishInSlices<Result>(
  { now, pause }: Pauses,
  steps: Steps<Result>,
  beforePause?: () => void,
): Promise<Result> {
  for (let pausedAt = now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Math.abs(now() - pausedAt) < SLICE_MS) continue;
    beforePause?.();
    await pause();
    pausedAt = now();
  }
}
