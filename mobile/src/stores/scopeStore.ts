import { createStore, type StoreApi } from 'zustand';
import { isActive, type Scopes } from '@dustline/core/live/scopes';
import type { ReplacedRoutes } from '@dustline/core/live/sharedRoutes';
import { memoize } from '@dustline/core/memoize';

export interface ScopeState {
  scopes: Scopes;
  /** False until the server has answered once on this phone. */
  loaded: boolean;
  replacedRoutes?: ReplacedRoutes;
}

export const createScopeStore = (): StoreApi<ScopeState> =>
  createStore(() => ({ scopes: {}, loaded: false }));

/** Live events first, then groups. */
export const activeScopes = memoize((scopes: Scopes) =>
  Object.values(scopes)
    .filter(isActive)
    .sort((a, b) => a.type.localeCompare(b.type)),
);
