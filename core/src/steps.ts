/** Long work that stops often, so that its caller can let the screen draw and fixes come in. */
export type Steps<Result> = Generator<undefined, Result>;

export function finish<Result>(steps: Generator<unknown, Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export function* mapInSteps<Item, Result>(
  items: ArrayLike<Item>,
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

/** Repeats some work for as long as it says that there is more. */
export function* repeatInSteps(work: (round: number) => boolean, roundsAtOnce = 1000): Steps<void> {
  for (let round = 0; work(round);) if (++round % roundsAtOnce === 0) yield;
}

export function* countInSteps(
  count: number,
  work: (index: number) => unknown,
  itemsAtOnce = 1000,
): Steps<void> {
  for (let i = 0; i < count; yield) {
    for (const end = Math.min(count, i + itemsAtOnce); i < end; i++) work(i);
  }
}
