import { create } from 'zustand';
import type { RouteSummary, TripSummary } from '@dustline/core/library/summary';

export interface SyncStatus {
  /** The server holds this version. */
  synced: boolean;
  /** Why the server would not take it. */
  refusal?: string;
}

export type ListedRoute = RouteSummary & SyncStatus;
export type ListedTrip = TripSummary & SyncStatus;

interface LibraryState {
  /** Last edited first. */
  routes: ListedRoute[];
  /** Last ridden first. */
  trips: ListedTrip[];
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
