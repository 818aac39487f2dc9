import type { StoreApi } from 'zustand';
import { phone } from '../../platform/phone';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath, storedValue, type Stored } from '../storage.service';

interface KeptStore {
  /** Loads the signed-in rider's state, and saves each change from then on. */
  open(): Promise<void>;
  /** Writes whatever is unsaved. It never rejects: a full disk leaves that to the next call. */
  save(): Promise<void>;
  close(): Promise<void>;
}

/** Makes a store outlive a restart. */
export function keptStore<State>(
  store: StoreApi<State>,
  name: string,
  storage: (path: string) => Stored<State> = storedValue,
): KeptStore {
  const inTurn = createSerialQueue();
  let unsaved: { write(): Promise<void>; failed?: boolean } | undefined;
  let unsubscribe: (() => void) | undefined;
  const save = (): Promise<void> =>
    inTurn(async () => {
      const latest = unsaved;
      if (!latest) return;
      try {
        await latest.write();
        if (unsaved === latest) unsaved = undefined;
      } catch (error) {
        if (!latest.failed) phone().reportError(error);
        latest.failed = true;
      }
    });
  return {
    save,
    async open() {
      const stored = storage(riderPath(name));
      const loaded = await stored.load().catch((error) => void phone().reportError(error));
      store.setState(loaded ?? store.getInitialState(), true);
      unsubscribe = store.subscribe((state) => {
        unsaved = { write: () => stored.save(state) };
        void save();
      });
    },
    async close() {
      unsubscribe?.();
      store.setState(store.getInitialState(), true);
      await save();
      unsaved = undefined;
    },
  };
}
