import { Refusal } from '@dustline/core/api/errors';
import { distinctLandmarks } from '@dustline/core/collection/landmarks';
import { membersOf } from '@dustline/core/collection/listing';
import { MAX_SHARED_COLLECTION_ROUTES } from '@dustline/core/schemas/collection';
import { MAX_LANDMARKS, type Route } from '@dustline/core/schemas/route';
import type { SharedRoute } from '@dustline/core/schemas/scope';
import type { Basics } from '../basics';
import type { SavedImport } from '../library/collectionImport.service';
import type { Collections } from '../library/collections.service';
import type { Landmarks } from '../library/landmarks.service';
import type { Library } from '../library/library.service';
import type { Routes } from '../library/routes.service';
import { finishInSlices } from '../runtime/inSlices';
import type { ScopeCalls } from './scopeCalls.service';
import type { SharedRoutes } from './sharedRoutes.service';

interface SharedCollectionNeeds extends Basics {
  library: Library;
  routes: Routes;
  landmarks: Landmarks;
  collections: Collections;
  scopeCalls: ScopeCalls;
  sharedRoutes: SharedRoutes;
}

export function createSharedCollections(needs: SharedCollectionNeeds) {
  const { runtime, library, routes, collections, scopeCalls, sharedRoutes } = needs;
  return {
    /** Sends one route after another. Sharing again completes it, or brings it up to date. */
    async shareCollection(
      groupId: string,
      id: string,
      onProgress?: (fraction: number) => void,
    ): Promise<void> {
      const listed = library.store.getState();
      const collection = listed.collections.find((one) => one.id === id);
      if (!collection) throw new Refusal('not_found', 'This collection was deleted.');
      const routeIds = membersOf(collection, listed.routes).map((route) => route.id);
      if (routeIds.length > MAX_SHARED_COLLECTION_ROUTES) {
        throw new Refusal(
          'limit_reached',
          `A group takes a collection of up to ${MAX_SHARED_COLLECTION_ROUTES} routes.`,
        );
      }
      const { name, days } = collection;
      for (const [i, routeId] of routeIds.entries()) {
        onProgress?.(i / routeIds.length);
        const route = await routes.loadRoute(routeId);
        if (!route) continue;
        const whole = await finishInSlices(runtime, needs.landmarks.withLandmarksInSteps(route));
        await scopeCalls.shareRoute(groupId, whole, { id, name, days, routeIds });
      }
    },

    /** Copies a group's collection into the library, as if it were a file. */
    async saveCollection(
      groupId: string,
      shared: SharedRoute[],
      earlierId?: string,
    ): Promise<SavedImport> {
      const loaded: Route[] = [];
      for (const { id } of shared) loaded.push(await sharedRoutes.loadSharedRoute(groupId, id));
      const [{ name, collection }] = shared;
      const landmarks = distinctLandmarks(loaded.flatMap((route) => route.landmarks));
      return collections.saveImport(
        {
          name: collection?.name ?? name,
          days: collection?.days,
          trackNames: loaded.map((route) => route.name),
          landmarks: landmarks.slice(0, MAX_LANDMARKS),
        },
        loaded.map((route, index) => ({ index, route: { ...route, landmarks: [] } })),
        earlierId,
      );
    },
  };
}
