import { setTimeout as sleep } from 'node:timers/promises';
import { KeyedQueue } from '@dustline/core/queue';

/** Waits a moment for more items of the same key, and then works on them together. */
export function batching<Item>(
  work: (key: string, items: Item[]) => Promise<void>,
  waitMs: number,
): (key: string, item: Item) => Promise<void> {
  const queue = new KeyedQueue();
  const waiting = new Map<string, { items: Item[]; done: Promise<void> }>();
  return (key, item) => {
    let batch = waiting.get(key);
    if (!batch) {
      const items: Item[] = [];
      const done = queue.enqueue(key, async () => {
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
