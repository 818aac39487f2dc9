import { createStore, type StoreApi } from 'zustand';
import { memberOf } from '@dustline/core/live/scopes';
import type { Standstill } from '@dustline/core/live/standstill';
import type { Scope } from '@dustline/core/schemas/scope';

export interface SharingState {
  /** Switches that the server has not heard of yet, by scope. They already hold on this phone. */
  unsent: Record<string, { sharing: boolean }>;
  /** The live events in which the rider has said yes or no. */
  answered: string[];
  standstill?: Standstill;
  /** A rider who is visible to the community has moved off, and has had no long break since. */
  onCommunityRide?: boolean;
}

export const createSharingStore = (): StoreApi<SharingState> =>
  createStore(() => ({ unsent: {}, answered: [] }));

export const isShared = (scope: Scope, unsent: SharingState['unsent'], riderId: string): boolean =>
  (unsent[scope.id] ?? memberOf(scope, riderId))?.sharing ?? false;
