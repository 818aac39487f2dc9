import type { ReactElement } from 'react';
import { create } from 'zustand';

interface OpenDialog {
  id: number;
  view: ReactElement;
  dismiss: () => void;
}

export const useDialogStore = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

let nextId = 0;

/** Shows a dialog, and resolves to what it is closed with: nothing, if it was dismissed. */
export function showDialog<Result>(
  render: (close: (result?: Result) => void) => ReactElement,
): Promise<Result | undefined> {
  const id = nextId++;
  return new Promise((resolve) => {
    const close = (result?: Result): void => {
      useDialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((open) => open.id !== id),
      }));
      resolve(result);
    };
    const dialog = { id, view: render(close), dismiss: () => close() };
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}
