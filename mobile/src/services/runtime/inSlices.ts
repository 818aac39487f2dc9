import type { Runtime } from './runtime.service';

const SLICE_MS = 12;

/** Works through items with pauses for the screen, as the phone's file calls block JavaScript. */
export async function inSlices<Item>(
  { now, pause }: Runtime,
  items: Iterable<Item>,
  step: (item: Item) => Promise<unknown>,
): Promise<void> {
  let pausedAt = now();
  for (const item of items) {
    await step(item);
    if (Math.abs(now() - pausedAt) < SLICE_MS) continue;
    await pause();
    pausedAt = now();
  }
}
