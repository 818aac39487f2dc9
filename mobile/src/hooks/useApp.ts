import { createContext, use, useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Phone } from '../platform/phone';
import type { App } from '../services/session/app.service';

export const AppContext = createContext<App | undefined>(undefined);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('This must be drawn inside an AppProvider.');
  return app;
}

export const usePhone = (): Phone => useApp().phone;
export const useOnline = (): boolean => useStore(useApp().server.store, (state) => state.online);

/**
 * React goes on drawing with the screen off, and Android saves every frame up for the rider's
 * return, so a component hears of a store's changes only while the app is in front.
 */
export function useStoreInFront<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
): Part {
  const app = useApp().store;
  const inFront = useMemo(() => {
    const subscribe = (redraw: (state: State, before: State) => void): (() => void) => {
      const stops = [store, app].map((source) =>
        source.subscribe(
          () => app.getState().inFront && redraw(store.getState(), store.getState()),
        ),
      );
      return () => stops.forEach((stop) => stop());
    };
    return { ...store, subscribe };
  }, [store, app]);
  return useStore(inFront, select);
}
