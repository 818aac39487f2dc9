import { create } from 'zustand';
import type { RouteOutline, TripOutline } from '@dustline/core/library/outline';

export interface SyncStatus {
  /** The server holds this version. */
  synced: boolean;
  /** Why the server would not take it. */
  refusal?: string;
}

export type RouteSummary = RouteOutline & SyncStatus;
export type TripSummary = TripOutline & SyncStatus;

interface LibraryState {
  /** Last edited first. */
  routes: RouteSummary[];
  /** Last ridden first. */
  trips: TripSummary[];
  /** The saves and deletions that the server does not have yet. */
  unsyncedCount: number;
  /** Why the last round of sync did not get through. */
  syncFailure?: string;
}

export const useLibraryStore = create<LibraryState>(() => ({
  routes: [],
  trips: [],
  unsyncedCount: 0,
}));
