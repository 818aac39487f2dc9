import { landmarksAlong, landmarksBesides } from '@dustline/core/collection/landmarks';
import { collectionToGpx, gpxFileName, gpxTrackOf, type GpxTrack } from '@dustline/core/gpx/export';
import { thinRoute } from '@dustline/core/gpx/thin';
import { withRouteIds } from '@dustline/core/library/members';
import type { Collection } from '@dustline/core/schemas/collection';
import { MAX_LANDMARKS, type Landmark } from '@dustline/core/schemas/route';
import { createCollectionStore, type CollectionState } from '../../stores/collectionStore';
import type { Listed } from '../../stores/libraryStore';
import type { Basics } from '../basics';
import { finishInSlices, inSlices } from '../runtime/inSlices';
import { persistStore } from '../storage/persistedStore.service';
import type { ActiveRoute } from './activeRoute.service';
import { createCollectionImport } from './collectionImport.service';
import type { Library, Restore } from './library.service';

export type Collections = ReturnType<typeof createCollections>;

export function createCollections(needs: Basics & { library: Library; activeRoute: ActiveRoute }) {
  const { phone, runtime, storage, library, activeRoute } = needs;
  const store = createCollectionStore();
  persistStore(runtime, store, storage.document<CollectionState>('collections', { medium: 'key' }));
  const listed = (): Listed<'collection'>[] => library.store.getState().collections;

  /** A route that leaves a collection must still warn of the hazards on it. */
  const handOverLandmarks = (
    from: Collection,
    routeIds: string[],
    alreadyThere: Landmark[] = [],
  ): Promise<void> =>
    inSlices(runtime, from.landmarks.length > 0 ? routeIds : [], (id) =>
      library.editItem('route', id, (route) => {
        const landmarks = landmarksAlong(route, landmarksBesides(from.landmarks, alreadyThere));
        return landmarks === route.landmarks
          ? undefined
          : { landmarks: landmarks.slice(0, MAX_LANDMARKS) };
      }),
    );

  const setRouteIds = (id: string, change: (held: string[]) => string[]): Promise<unknown> =>
    library.editItem('collection', id, (held) => withRouteIds(held, change(held.routeIds)));

  /** Into a collection or, with none, out of theirs. They take the places along them. */
  const moveRoutes = async (routeIds: string[], toId: string | undefined): Promise<void> => {
    const to = toId ? await library.loadItem('collection', toId) : undefined;
    if (to) await setRouteIds(to.id, (held) => [...new Set([...held, ...routeIds])]);
    for (const { id, routeIds: held } of listed()) {
      const leaving = routeIds.filter((one) => id !== toId && held.includes(one));
      const from = leaving.length > 0 && (await library.loadItem('collection', id));
      if (!from) continue;
      await handOverLandmarks(from, leaving, to?.landmarks);
      await setRouteIds(id, (ids) => ids.filter((one) => !leaving.includes(one)));
    }
  };

  runtime.add({
    start: () =>
      activeRoute.store.subscribe(({ id }) => {
        if (id && store.getState().shownId) store.setState({ shownId: undefined });
      }),
  });

  return {
    ...createCollectionImport(needs),
    store,
    moveRoutes,
    /** Makes a collection, moves the routes into it, and gives its id. */
    async createCollection(name: string, routeIds: string[]): Promise<string> {
      const identity = library.newIdentity();
      await library.saveItem({
        ...identity,
        kind: 'collection',
        name,
        routeIds: [],
        landmarks: [],
      });
      await moveRoutes(routeIds, identity.id);
      return identity.id;
    },
    reorderRoutes: (id: string, routeIds: string[]) =>
      setRouteIds(id, (held) => {
        const order = routeIds.filter((one) => held.includes(one));
        return held.map((one) => (routeIds.includes(one) ? order.shift()! : one));
      }),
    async deleteCollection(id: string, routes: 'delete' | 'keep'): Promise<Restore> {
      const collection = await library.loadItem('collection', id);
      if (!collection) return library.deleteRestorably(id);
      if (routes === 'keep') await handOverLandmarks(collection, collection.routeIds);
      // Two phones may each have moved one route into a collection of their own.
      const elsewhere = new Set(listed().flatMap((one) => (one.id === id ? [] : one.routeIds)));
      const doomed = collection.routeIds.filter(
        (one) => routes === 'delete' && !elsewhere.has(one),
      );
      const restoreRoutes = await library.deleteRestorably(...doomed);
      const restoreCollection = await library.deleteRestorably(id);
      return () => restoreCollection().then(restoreRoutes);
    },
    async exportCollection(id: string, onProgress?: (fraction: number) => void): Promise<void> {
      const collection = await library.loadItem('collection', id);
      if (!collection) return;
      const tracks: GpxTrack[] = [];
      await inSlices(runtime, collection.routeIds, async (routeId) => {
        onProgress?.(tracks.length / collection.routeIds.length);
        const route = await library.loadItem('route', routeId);
        if (route) tracks.push(await finishInSlices(runtime, gpxTrackOf(thinRoute(route))));
      });
      const gpx = await finishInSlices(runtime, collectionToGpx(collection, tracks));
      onProgress?.(1);
      await phone.exchange.shareFile(gpxFileName(collection.name), gpx, 'gpx');
    },
    foldCollection: (id: string, isFolded: boolean) =>
      store.setState(({ folded }) => ({ folded: { ...folded, [id]: isFolded } })),
    /** Puts a collection on the home map, until a route takes its place. */
    showCollection: (shownId: string | undefined) => store.setState({ shownId }),
  };
}
