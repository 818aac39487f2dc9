import type { StoreApi } from 'zustand';
import { createQueue } from '@dustline/core/queue';
import type { Runtime } from '../runtime/runtime.service';
import type { Document } from './storage.service';

/**
 * Makes a store outlive a restart. Each change is saved at once, or with `everyMs` only so often.
 * What it returns writes whatever is unsaved, and never rejects: a full disk waits for a later tick.
 */
export function persistStore<State>(
  runtime: Runtime,
  store: StoreApi<State>,
  stored: Pick<Document<Partial<State>>, 'load'> & Pick<Document<State>, 'save'>,
  options: { urgent?: boolean; everyMs?: number } = {},
): () => Promise<void> {
  const enqueue = createQueue();
  let saved = store.getState();
  let refused: State | undefined;

  const save = (): Promise<void> =>
    enqueue(async () => {
      const state = store.getState();
      try {
        if (state !== saved) await stored.save(state);
        saved = state;
      } catch (error) {
        if (state !== refused) runtime.reportError(error);
        refused = state;
      }
    });

  runtime.add({
    ...options,
    async open() {
      store.setState((await stored.load()) ?? {});
      saved = store.getState();
      if (!options.everyMs) store.subscribe(() => void save());
    },
    tick: () => store.getState() !== saved && save(),
    stop: save,
  });
  return save;
}
