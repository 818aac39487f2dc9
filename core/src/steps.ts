/** Long work that stops often, so that its caller can let the screen draw and fixes come in. */
export type Steps<Result> = Generator<undefined, Result>;

export function finish<Result>(steps: Generator<unknown, Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  work: (item: Item, index: number) => Result,
  itemsAtOnce = 1000,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let i = 0; i < items.length; i++) {
    if (i % itemsAtOnce === 0) yield;
    results.push(work(items[i], i));
  }
  return results;
}
