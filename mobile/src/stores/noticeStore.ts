import { createStore, type StoreApi } from 'zustand';
import type { Phone } from '../platform/phone';
import { explainError } from '../utils/errors';

export interface Notice {
  text: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface UndoOffer {
  id: number;
  text: string;
  undo: () => unknown;
}

interface NoticeState {
  latest?: Notice;
  /** Unlike a toast, an offer is not replaced by the next: each has its own time on screen. */
  offers: UndoOffer[];
}

export interface Notices {
  store: StoreApi<NoticeState>;
  /** Shows a passing toast. */
  showNotice(text: string, options?: Omit<Notice, 'text'>): void;
  /** For work that has no place on the screen to show its failure. */
  showFailure(error: unknown): void;
  /** Takes the toast away, as when its action no longer applies. */
  hideNotice(): void;
  /** Gives the offer's id. */
  offerUndo(text: string, undo: UndoOffer['undo']): number;
  withdrawUndo(id: number): void;
  clear(): void;
}

export function createNotices(phone: Phone): Notices {
  const store = createStore<NoticeState>(() => ({ offers: [] }));
  let nextId = 0;
  return {
    store,
    showNotice: (text, options) => store.setState({ latest: { text, ...options } }),
    showFailure: (error) =>
      store.setState({ latest: { text: explainError(error, phone), tone: 'error' } }),
    hideNotice: () => store.setState({ latest: undefined }),
    offerUndo(text, undo) {
      const id = nextId++;
      store.setState(({ offers }) => ({ offers: [...offers, { id, text, undo }] }));
      return id;
    },
    withdrawUndo: (id) =>
      store.setState(({ offers }) => ({ offers: offers.filter((offer) => offer.id !== id) })),
    clear: () => store.setState({ latest: undefined, offers: [] }),
  };
}
