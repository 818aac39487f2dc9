import { createStore, type StoreApi } from 'zustand';
import type { Avoidable } from '@dustline/core/schemas/routeOptions';

export interface RoutingState {
  /** What the rider avoids where no planned route says otherwise. */
  avoid: Avoidable[];
}

export const createRoutingStore = (): StoreApi<RoutingState> => createStore(() => ({ avoid: [] }));
