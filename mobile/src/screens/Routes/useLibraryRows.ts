import { useMemo } from 'react';
import { listLibrary, type SortOrder } from '@dustline/core/collection/listing';
import type { LatLon } from '@dustline/core/geo/point';
import { useFeature } from '../../hooks/useSession';
import { MOST_UNFOLDED } from '../../stores/collectionStore';
import type { Listed } from '../../stores/libraryStore';

export type LibraryRow =
  | { id: string; route: Listed<'route'>; isCollected: boolean }
  | { id: string; collection: Listed<'collection'>; routeIds: string[]; folded?: boolean };

/** The rows of the Routes tab, and the ids of all the routes that the search has found. */
export function useLibraryRows(
  query: string,
  order: SortOrder,
  here: LatLon | undefined,
): { rows: LibraryRow[]; routeIds: string[] } {
  const routes = useFeature('library', (state) => state.routes);
  const collections = useFeature('library', (state) => state.collections);
  const folds = useFeature('collections', (state) => state.folded);
  return useMemo(() => {
    const entries = listLibrary(routes, collections, { query, order, here });
    const rows = entries.flatMap((entry): LibraryRow[] => {
      if ('route' in entry) return [{ ...entry, id: entry.route.id, isCollected: false }];
      const { collection, routes: members } = entry;
      const canFold = !query.trim() && members.length > 0;
      const folded = canFold ? (folds[collection.id] ?? members.length > MOST_UNFOLDED) : undefined;
      return [
        { id: collection.id, collection, folded, routeIds: members.map(({ id }) => id) },
        ...(folded ? [] : members).map((route) => ({
          id: collection.id + route.id,
          route,
          isCollected: true,
        })),
      ];
    });
    const found = entries.flatMap((entry) => ('route' in entry ? entry.route : entry.routes));
    return { rows, routeIds: found.map(({ id }) => id) };
  }, [routes, collections, folds, query, order, here]);
}
