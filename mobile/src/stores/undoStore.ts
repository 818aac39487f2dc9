import { create } from 'zustand';

export interface UndoOffer {
  id: number;
  text: string;
  undo: () => unknown;
}

/** Unlike a toast, an offer is not replaced by the next: each has its own time on screen. */
export const useUndoStore = create<{ offers: UndoOffer[] }>(() => ({ offers: [] }));

let nextId = 0;

export function offerUndo(text: string, undo: UndoOffer['undo']): void {
  useUndoStore.setState(({ offers }) => ({ offers: [...offers, { id: nextId++, text, undo }] }));
}

export function withdrawUndo(id: number): void {
  useUndoStore.setState(({ offers }) => ({ offers: offers.filter((offer) => offer.id !== id) }));
}

export const withdrawEveryUndo = (): void => useUndoStore.setState({ offers: [] });
