import { distinctLandmarks } from '@dustline/core/collection/landmarks';
import type { LatLon } from '@dustline/core/geo/point';
import { createQueue } from '@dustline/core/queue';
import type { Landmark } from '@dustline/core/schemas/route';
import { searchLandmarks } from '@dustline/core/search/landmarkSearch';
import type { Basics } from '../basics';
import { finishInSlices, inSlices } from '../runtime/inSlices';
import type { Library } from './library.service';
import type { Routes } from './routes.service';

const MAX_RESULTS = 10;

export function createLandmarkSearch({
  runtime,
  library,
  routes,
}: Basics & { library: Library; routes: Routes }) {
  const enqueue = createQueue();
  const read = new Map<string, { updatedAt: string; landmarks: Landmark[] }>();
  let joined = { versions: '', landmarks: [] as Landmark[] };

  /** The waypoints of all the rider's routes and collections, and of shared routes in use. */
  const allLandmarks = (): Promise<Landmark[]> =>
    enqueue(async () => {
      const listed = library.store.getState();
      const items = [
        ...listed.collections,
        ...listed.routes.filter(({ hasLandmarks }) => hasLandmarks !== false),
        ...Object.values(routes.store.getState().held).flatMap((route) => route ?? []),
      ];
      const versions = items.map(({ id, updatedAt }) => id + updatedAt).join();
      if (versions === joined.versions) return joined.landmarks;
      await inSlices(runtime, items, async ({ id, kind, updatedAt }) => {
        if (read.get(id)?.updatedAt === updatedAt) return;
        const item = routes.heldRoute(id) ?? (await library.loadItem(kind, id));
        read.set(id, { updatedAt, landmarks: item?.landmarks ?? [] });
      });
      const landmarks = distinctLandmarks(items.flatMap(({ id }) => read.get(id)?.landmarks ?? []));
      joined = { versions, landmarks };
      return landmarks;
    });

  return {
    allLandmarks,
    /** Searches those and the rider's saved places, with no need of signal. */
    async findLandmarks(text: string, near?: LatLon): Promise<Landmark[]> {
      const search = searchLandmarks(
        [...library.store.getState().places, ...(await allLandmarks())],
        text,
        near,
      );
      return (await finishInSlices(runtime, search)).slice(0, MAX_RESULTS);
    },
  };
}
