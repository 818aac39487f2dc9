import type { Route } from '@dustline/core/schemas/route';
import type { Pack } from '../stores/packStore';
import { useLoaded, type Loaded } from './useLoaded';
import { useFeature, useSession } from './useSession';

/** Any route on the phone, kept current as it is edited, matched or synced. */
export function useStoredRoute(id: string): Loaded<Route | undefined> {
  const { loadRoute } = useSession().routes;
  const revision = useFeature('routes', ({ revisions }) => revisions.get(id));
  return useLoaded(`${id} ${revision}`, () => loadRoute(id));
}

/** A route that some feature holds, at once. */
const useHeldRoute = (id = ''): Route | undefined => useFeature('routes', ({ held }) => held[id]);

export const useActiveRoute = (): Route | undefined => useHeldRoute(useFeature('activeRoute').id);

export const useFollowedRoute = (): Route | undefined =>
  useHeldRoute(useFeature('guidance', (state) => state.routeId));

/** A route's own pack, or else that of its collection or event. */
export const useRoutePack = (routeId: string): Pack | undefined =>
  useFeature(
    'packs',
    ({ packs }) =>
      packs.find(({ subject }) => subject.id === routeId) ??
      packs.find(({ routes }) => routes.some(({ id }) => id === routeId)),
  );
