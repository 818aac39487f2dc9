import { createStore, type StoreApi } from 'zustand';
import { landmarksAlong } from '@dustline/core/collection/landmarks';
import { memoize } from '@dustline/core/memoize';
import { MAX_LANDMARKS, type Landmark, type Route } from '@dustline/core/schemas/route';
import type { Basics } from '../basics';
import { createEvent, type Listen } from '../runtime/event.service';
import type { Library } from './library.service';

type LandmarksOf = (route: Route) => Landmark[];

export interface Landmarks {
  /** Holds a new function whenever the answers may have changed. */
  store: StoreApi<{ landmarksOf: LandmarksOf }>;
  onChanged: Listen<void>;
  /** The marked places along a route from the repository: its own, its collection's and the rider's. */
  landmarksOf: LandmarksOf;
  /** A route that holds its collection's places itself, for a copy that goes elsewhere. */
  withLandmarks(route: Route): Route;
  /** Reads what `landmarksOf` needs. The repository does so before it hands a route out. */
  loadLandmarks(routeId: string): Promise<void>;
}

export function createLandmarks({ runtime, library }: Basics & { library: Library }): Landmarks {
  const changed = createEvent<void>(runtime);
  const ofCollection = new Map<string, Landmark[]>();
  const collectionIdsOf = (routeId: string): string[] =>
    library.store
      .getState()
      .collections.flatMap(({ id, routeIds }) => (routeIds.includes(routeId) ? id : []));

  const ofCollections = (route: Route): Landmark[] =>
    collectionIdsOf(route.id).flatMap((id) => ofCollection.get(id) ?? []);
  const findAlong: LandmarksOf = (route) =>
    landmarksAlong(route, [...ofCollections(route), ...library.store.getState().places]);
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
    landmarksOf: (route) => store.getState().landmarksOf(route),
    withLandmarks: (route) => ({
      ...route,
      landmarks: landmarksAlong(route, ofCollections(route)).slice(0, MAX_LANDMARKS),
    }),
    async loadLandmarks(routeId) {
      for (const id of collectionIdsOf(routeId).filter((one) => !ofCollection.has(one))) {
        const collection = await library.loadItem('collection', id);
        if (collection && !ofCollection.has(id)) ofCollection.set(id, collection.landmarks);
      }
    },
  };
}
