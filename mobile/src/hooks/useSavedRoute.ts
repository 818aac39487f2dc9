import type { Route } from '@dustline/core/schemas/route';
import { loadRoute } from '../services/library/library.service';
import { useLibraryStore } from '../stores/libraryStore';
import { useLoaded, type Loaded } from './useLoaded';

/** A whole route from the library, kept current as it is edited, matched or synced. */
export function useSavedRoute(id: string): Loaded<Route | undefined> {
  const summary = useLibraryStore(({ routes }) => routes.find((route) => route.id === id));
  return useLoaded(
    [
      id,
      summary?.updatedAt,
      summary?.hasGuide,
      summary?.hasElevation,
      summary?.heightsDue,
      summary?.ascentM,
    ].join(),
    () => loadRoute(id),
  );
}
