import { setTimeout as sleep } from 'node:timers/promises';
import { KeyedQueue } from '@dustline/core/queue';

/** Works on a key's first item at once. Those that come until `restMs` after that go together. */
export function batching<Item>(
  work: (key: string, items: Item[]) => Promise<void>,
  restMs: number,
): (key: string, item: Item) => Promise<void> {
  const queue = new KeyedQueue();
  const waiting = new Map<string, { items: Item[]; done: Promise<void> }>();
  return (key, item) => {
    let batch = waiting.get(key);
    if (!batch) {
      const items: Item[] = [];
      const done = queue.enqueue(key, () => {
        waiting.delete(key);
        return work(key, items);
      });
      void queue.enqueue(key, () => sleep(restMs));
      batch = { items, done };
      waiting.set(key, batch);
    }
    batch.items.push(item);
    return batch.done;
  };
}
