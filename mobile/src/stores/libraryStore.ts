import { createStore, type StoreApi } from 'zustand';
import type { SummaryOf } from '@dustline/core/library/kinds';
import { ITEM_KINDS, type ItemKind } from '@dustline/core/schemas/library';

export interface SyncStatus {
  /** The server holds this version. */
  synced: boolean;
  /** Why the server would not take it. */
  refusal?: string;
}

export type Listed<Kind extends ItemKind> = SummaryOf<Kind> & SyncStatus;

/** `routes`, `trips` and so on, each with the latest first. */
type Lists = { [Kind in ItemKind as `${Kind}s`]: Listed<Kind>[] };

interface LibraryState extends Lists {
  /** The saves and deletions that the server does not have yet. */
  unsyncedCount: number;
  /** Why the last round of sync did not get through. */
  syncFailure?: string;
}

const NO_ITEMS: Partial<Lists> = Object.fromEntries(ITEM_KINDS.map((kind) => [`${kind}s`, []]));

export const createLibraryStore = (): StoreApi<LibraryState> =>
  createStore(() => ({ ...(NO_ITEMS as Lists), unsyncedCount: 0 }));
