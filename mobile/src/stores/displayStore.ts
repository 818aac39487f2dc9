import { create, createStore, useStore, type StoreApi, type UseBoundStore } from 'zustand';

export const useDisplayStore = create(() => ({ inFront: true }));

/**
 * A store that changes all through a ride. React goes on drawing with the screen off, and Android
 * saves every frame up for the rider's return, so components hear of changes only in front.
 */
export function createRideStore<State>(initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = createStore(initial);
  const subscribe: StoreApi<State>['subscribe'] = (redraw) => {
    const redrawInFront = (): void => {
      if (useDisplayStore.getState().inFront) redraw(store.getState(), store.getState());
    };
    const subscriptions = [
      store.subscribe(redrawInFront),
      useDisplayStore.subscribe(redrawInFront),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
  const onScreen = { ...store, subscribe };
  const useRideStore = (select: (state: State) => unknown): unknown => useStore(onScreen, select);
  return Object.assign(useRideStore, store) as UseBoundStore<StoreApi<State>>;
}
