import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isActive, type Scopes } from '@dustline/core/live/scopes';
import type { ReplacedRoutes } from '@dustline/core/live/sharedRoutes';
import type { Scope } from '@dustline/core/schemas/scope';

interface RidersState {
  scopes: Scopes;
  /** False until the server has answered once on this phone. */
  loaded: boolean;
  replacedRoutes?: ReplacedRoutes;
}

export const useRidersStore = create<RidersState>(() => ({ scopes: {}, loaded: false }));

export const useScope = (id: string): Scope | undefined =>
  useRidersStore((state) => state.scopes[id]);

/** Live events first, then groups. */
export const activeScopes = ({ scopes } = useRidersStore.getState()): Scope[] =>
  Object.values(scopes)
    .filter(isActive)
    .sort((a, b) => a.type.localeCompare(b.type));

export const useActiveScopes = (): Scope[] => useRidersStore(useShallow(activeScopes));
