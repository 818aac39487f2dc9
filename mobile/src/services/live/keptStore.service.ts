import type { StoreApi } from 'zustand';
import { phone } from '../../platform/phone';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath, storedValue, type Stored } from '../storage.service';

interface KeptStore {
  /** Loads the signed-in rider's state, and saves each change from then on. */
  open(): Promise<void>;
  /** Resolves once every change so far is written, or has failed to be: a full disk stops nothing. */
  saved(): Promise<void>;
  close(): Promise<void>;
}

/** Makes a store outlive a restart. */
export function keptStore<State>(
  store: StoreApi<State>,
  name: string,
  storage: (path: string) => Stored<State> = storedValue,
): KeptStore {
  const inTurn = createSerialQueue();
  const saved = (): Promise<void> => inTurn(async () => {});
  let unsubscribe: (() => void) | undefined;
  return {
    saved,
    async open() {
      const stored = storage(riderPath(name));
      let unsaved: State | undefined;
      const loaded = await stored.load().catch((error) => void phone().reportError(error));
      store.setState(loaded ?? store.getInitialState(), true);
      unsubscribe = store.subscribe((state) => {
        unsaved = state;
        inTurn(async () => {
          const latest = unsaved;
          unsaved = undefined;
          if (latest) await stored.save(latest);
        }).catch(phone().reportError);
      });
    },
    close() {
      unsubscribe?.();
      store.setState(store.getInitialState(), true);
      return saved();
    },
  };
}
