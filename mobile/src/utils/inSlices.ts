const SLICE_MS = 12;

/** Works through items with pauses for the screen, as the phone's file calls block JavaScript. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  step: (item: Item) => Promise<unknown>,
): Promise<void> {
  let pausedAt = performance.now();
  for (const item of items) {
    await step(item);
    if (performance.now() - pausedAt < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    pausedAt = performance.now();
  }
}
