import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Dialogs {
  store: StoreApi<{ dialogs: { id: number; view: ReactElement; dismiss: () => void }[] }>;
  /** Shows a dialog, and resolves to what it is closed with: nothing, if it was dismissed. */
  showDialog<Result>(
    render: (close: (result?: Result) => void) => ReactElement,
  ): Promise<Result | undefined>;
  dismissAll(): void;
}

export function createDialogs(): Dialogs {
  const store = createStore<ReturnType<Dialogs['store']['getState']>>(() => ({ dialogs: [] }));
  let nextId = 0;
  return {
    store,
    showDialog: (render) =>
      new Promise((resolve) => {
        const id = nextId++;
        const close: Parameters<typeof render>[0] = (result) => {
          store.setState(({ dialogs }) => ({ dialogs: dialogs.filter((open) => open.id !== id) }));
          resolve(result);
        };
        const dialog = { id, view: render(close), dismiss: () => close() };
        store.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
      }),
    dismissAll: () => store.getState().dialogs.forEach(({ dismiss }) => dismiss()),
  };
}
