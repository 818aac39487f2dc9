import { createStore, type StoreApi } from 'zustand';

/** A collection of more routes starts folded. */
export const MOST_UNFOLDED = 8;

/** How this phone shows the rider's collections. The collections themselves are in the library. */
export interface CollectionState {
  /** The one on the home map. */
  shownId?: string;
  /** By id, where the rider has chosen. */
  folded: Record<string, boolean | undefined>;
}

export const createCollectionStore = (): StoreApi<CollectionState> =>
  createStore(() => ({ folded: {} }));

export interface OnwardState {
  /** The route that was last ridden to its end. */
  finishedId?: string;
  /** The unsaved route of the last ride in reverse, and the route that it was made from. */
  reversed?: { id: string; sourceId: string; sourceUpdatedAt: string };
}

export const createOnwardStore = (): StoreApi<OnwardState> => createStore(() => ({}));
