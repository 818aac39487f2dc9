import { createStore, type StoreApi } from 'zustand';
import type { Route } from '@dustline/core/schemas/route';

interface RouteState {
  /** The routes that features are using, by id. */
  held: Record<string, Route | undefined>;
  /** How often each route has changed since the start. It grows in place. */
  revisions: Map<string, number>;
}

export const createRouteStore = (): StoreApi<RouteState> =>
  createStore(() => ({ held: {}, revisions: new Map() }));

export const createActiveRouteStore = (): StoreApi<{ id?: string }> => createStore(() => ({}));
