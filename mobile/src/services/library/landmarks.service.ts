import { createStore } from 'zustand';
import { landmarksAlongInSteps } from '@dustline/core/collection/landmarks';
import { memoizeSteps } from '@dustline/core/memoize';
import { MAX_LANDMARKS, type Landmark, type Route } from '@dustline/core/schemas/route';
import { finish, type Steps } from '@dustline/core/steps';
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
  const findAlong = (route: Route): Steps<Landmark[]> =>
    landmarksAlongInSteps(route, [...ofCollections(route), ...library.store.getState().places]);
  /** Holds a new function whenever the answers may have changed. */
  const store = createStore(() => ({ landmarksOf: memoizeSteps(findAlong) }));

  function* withLandmarksInSteps(route: Route): Steps<Route> {
    const along = yield* landmarksAlongInSteps(route, ofCollections(route));
    return { ...route, landmarks: along.slice(0, MAX_LANDMARKS) };
  }

  library.onChanged(({ id, kind, item }) => {
    if (kind !== 'collection' && kind !== 'place') return;
    if (item?.kind === 'collection') ofCollection.set(id, item.landmarks);
    else ofCollection.delete(id);
    store.setState({ landmarksOf: memoizeSteps(findAlong) });
    return changed.emit();
  });

  return {
    store,
    onChanged: changed.on,
    /** The marked places along a route: its own, its collection's and the rider's. */
    landmarksOf: (route: Route) => store.getState().landmarksOf(route),
    landmarksInSteps: (route: Route) => store.getState().landmarksOf.inSteps(route),
    /** A route that holds its collection's places itself, for a copy that goes elsewhere. */
    withLandmarks: (route: Route): Route => finish(withLandmarksInSteps(route)),
    withLandmarksInSteps,
    /** Reads what `landmarksOf` needs. The repository does so before it hands a route out. */
    async loadLandmarks(routeId: string): Promise<void> {
      for (const id of collectionIdsOf(routeId).filter((one) => !ofCollection.has(one))) {
        const collection = await library.loadItem('collection', id);
        if (collection && !ofCollection.has(id)) ofCollection.set(id, collection.landmarks);
      }
    },
  };
}
