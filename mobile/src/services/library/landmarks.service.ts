import { createStore } from 'zustand';
import { landmarksAlong } from '@dustline/core/collection/landmarks';
import { memoize } from '@dustline/core/memoize';
import { MAX_LANDMARKS, type Landmark, type Route } from '@dustline/core/schemas/route';
import type { Basics } from '../basics';
import { createEvent } from '../runtime/event.service';
import type { Library } from './library.service';

export type Landmarks = ReturnType<typeof createLandmarks>;

export function createLandmarks({ runtime, library }: Basics & { library: Library }) {
  const changed = createEvent<void>(runtime);
  const ofCollection = new Map<string, Landmark[]>();
  const collectionIdsOf = (routeId: string): string[] =>
    library.store
      .getState()
      .collections.flatMap(({ id, routeIds }) => (routeIds.includes(routeId) ? id : []));

  const ofCollections = (route: Route): Landmark[] =>
    collectionIdsOf(route.id).flatMap((id) => ofCollection.get(id) ?? []);
  const findAlong = (route: Route): Landmark[] =>
    landmarksAlong(route, [...ofCollections(route), ...library.store.getState().places]);
  /** Holds a new function whenever the answers may have changed. */
  const store = createStore(() => ({ landmarksOf: memoize(findAlong) }));

  library.onChanged(({ id, kind, item }) => {
    if (kind !== 'collection' && kind !== 'place') return;
    if (item?.kind === 'collection') ofCollection.set(id, item.landmarks);
    else ofCollection.delete(id);
    store.setState({ landmarksOf: memoize(findAlong) });
    return changed.emit();
  });

  return {
    store,
    onChanged: changed.on,
    /** The marked places along a route: its own, its collection's and the rider's. */
    landmarksOf: (route: Route) => store.getState().landmarksOf(route),
    /** A route that holds its collection's places itself, for a copy that goes elsewhere. */
    withLandmarks: (route: Route): Route => ({
      ...route,
      landmarks: landmarksAlong(route, ofCollections(route)).slice(0, MAX_LANDMARKS),
    }),
    /** Reads what `landmarksOf` needs. The repository does so before it hands a route out. */
    async loadLandmarks(routeId: string): Promise<void> {
      for (const id of collectionIdsOf(routeId).filter((one) => !ofCollection.has(one))) {
        const collection = await library.loadItem('collection', id);
        if (collection && !ofCollection.has(id)) ofCollection.set(id, collection.landmarks);
      }
    },
  };
}
