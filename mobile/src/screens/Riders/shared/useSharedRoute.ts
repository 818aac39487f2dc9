import type { Route } from '@dustline/core/schemas/route';
import { useOnline } from '../../../hooks/useApp';
import { useLoaded, type Loaded } from '../../../hooks/useLoaded';
import { useSession } from '../../../hooks/useSession';

/** A group's or an event's route. One that has been replaced is never shown in its place. */
export function useSharedRoute(scopeId: string, routeId: string | null): Loaded<Route | undefined> {
  const { loadSharedRoute } = useSession().sharedRoutes;
  const loaded = useLoaded(`${routeId} ${useOnline()}`, async () =>
    routeId ? loadSharedRoute(scopeId, routeId) : undefined,
  );
  return loaded.value?.id === routeId ? loaded : { ...loaded, value: undefined };
}
