import type { Route } from '@dustline/core/schemas/route';
import { useLoaded, type Loaded } from '../../../hooks/useLoaded';
import { loadSharedRoute } from '../../../services/live/sharedRoutes.service';
import { useOnline } from '../../../stores/networkStore';

/** A group's or an event's route. One that has been replaced is never shown in its place. */
export function useSharedRoute(scopeId: string, routeId: string | null): Loaded<Route | undefined> {
  const loaded = useLoaded(`${routeId} ${useOnline()}`, async () =>
    routeId ? loadSharedRoute(scopeId, routeId) : undefined,
  );
  return loaded.value?.id === routeId ? loaded : { ...loaded, value: undefined };
}
