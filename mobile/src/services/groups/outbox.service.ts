import type { StoreApi } from 'zustand';
import { isPassing } from '@dustline/core/api/errors';
import type { Basics } from '../basics';
import { createJob } from '../runtime/job.service';

/**
 * Sends a store's `unsent` in order, whenever there is signal, and gives the function that adds
 * one. What the server refuses is dropped, and the rider is told why.
 */
export function createOutbox<Item>(
  { runtime, notices }: Basics,
  store: Pick<StoreApi<{ unsent: Item[] }>, 'getState'> & {
    setState(state: { unsent: Item[] }): void;
  },
  send: (item: Item, signal: AbortSignal) => Promise<void>,
): (item: Item) => void {
  const unsent = (): Item[] => store.getState().unsent;
  const sending = createJob(
    runtime,
    async (signal) => {
      for (const item of unsent()) {
        await send(item, signal).catch((error: Error) => {
          if (isPassing(error)) throw error;
          notices.showNotice(`Not sent. ${error.message}`, { tone: 'error' });
        });
        store.setState({ unsent: unsent().filter((other) => other !== item) });
      }
    },
    { isWanted: () => unsent().length > 0 },
  );
  return (item) => {
    store.setState({ unsent: [...unsent(), item] });
    void sending.run();
  };
}
