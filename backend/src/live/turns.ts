import { setTimeout as sleep } from 'node:timers/promises';

/** Runs the work of each key in the order given, one piece at a time. */
export class Turns {
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  isTaken(key: string): boolean {
    return this.lastInLine.has(key);
  }

  take<Result>(key: string, work: () => Result | Promise<Result>): Promise<Result> {
    const done = (this.lastInLine.get(key) ?? Promise.resolve()).then(work);
    const leave = (): void => {
      if (this.lastInLine.get(key) === over) this.lastInLine.delete(key);
    };
    const over = done.then(leave, leave);
    this.lastInLine.set(key, over);
    return done;
  }
}

/** Waits a moment for more items of the same key, and then works on them together. */
export function gathering<Item>(
  work: (key: string, items: Item[]) => Promise<void>,
  waitMs: number,
): (key: string, item: Item) => Promise<void> {
  const turns = new Turns();
  const waiting = new Map<string, { items: Item[]; done: Promise<void> }>();
  return (key, item) => {
    let batch = waiting.get(key);
    if (!batch) {
      const items: Item[] = [];
      const done = turns.take(key, async () => {
        await sleep(waitMs);
        waiting.delete(key);
        return work(key, items);
      });
      batch = { items, done };
      waiting.set(key, batch);
    }
    batch.items.push(item);
    return batch.done;
  };
}
