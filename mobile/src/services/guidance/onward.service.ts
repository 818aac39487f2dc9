import { Refusal } from '@dustline/core/api/errors';
import { membersOf, withEnds } from '@dustline/core/collection/listing';
import { nextRoute } from '@dustline/core/collection/next';
import { reverseSection } from '@dustline/core/collection/reverse';
import { measured } from '@dustline/core/collection/section';
import { byCollection } from '@dustline/core/collection/shared';
import type { RouteSummary } from '@dustline/core/library/summary';
import { withSuffix } from '@dustline/core/library/versions';
import type { Route } from '@dustline/core/schemas/route';
import type { Steps } from '@dustline/core/steps';
import { SECOND_MS } from '@dustline/core/time';
import { createOnwardStore, type OnwardState } from '../../stores/collectionStore';
import type { Alerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';
import type { RiderScopes } from '../groups/scopes.service';
import type { ActiveRoute } from '../library/activeRoute.service';
import type { Landmarks } from '../library/landmarks.service';
import type { Library } from '../library/library.service';
import { runUnsavedMatching, type OfflineMatching } from '../library/mapMatching.service';
import type { Routes } from '../library/routes.service';
import { finishInSlices } from '../runtime/inSlices';
import { persistStore } from '../storage/persistedStore.service';
import type { Guidance } from './guidance.service';

const OFFER_SHOWN_MS = 30 * SECOND_MS;

type Listed = Pick<RouteSummary, 'id' | 'name' | 'distanceM' | 'thumbnail'>;

export interface NextRoute extends Listed {
  reversed: boolean;
}

interface OnwardNeeds extends Basics {
  library: Library;
  routes: Routes;
  landmarks: Landmarks;
  activeRoute: ActiveRoute;
  scopes: RiderScopes;
  alerts: Alerts;
  guidance: Guidance;
  offline: OfflineMatching;
}

/** Riding a collection's routes one after another, in either direction. */
export function createOnward(needs: OnwardNeeds) {
  const { runtime, storage, library, routes, landmarks, activeRoute, scopes, guidance } = needs;
  const store = createOnwardStore();
  persistStore(runtime, store, storage.document<OnwardState>('onward', { medium: 'key' }));

  /** The routes of the rider's own collection, or of a group's, that a route is in. */
  function routesWith(routeId: string): Listed[] {
    const own = library.store.getState();
    const collection = own.collections.find(({ routeIds }) => routeIds.includes(routeId));
    if (collection) return membersOf(collection, own.routes);
    return (
      Object.values(scopes.store.getState().scopes)
        .flatMap((scope) => (scope.type === 'group' ? byCollection(scope.routes) : []))
        .find((shared) => shared.some(({ id }) => id === routeId)) ?? []
    );
  }

  /** What follows the route that has just been ridden to its end. */
  function nextOnOffer(): NextRoute | undefined {
    const { finishedId, reversed: lastReversed } = store.getState();
    if (!finishedId) return undefined;
    const reversed = lastReversed?.id === finishedId;
    const riddenId = reversed ? lastReversed.sourceId : finishedId;
    const next = nextRoute(routesWith(riddenId).map(withEnds), riddenId, reversed);
    return next && { ...next, reversed };
  }

  function* reversal(source: Route): Steps<Route> {
    return {
      ...(yield* landmarks.withLandmarksInSteps(source)),
      ...library.newIdentity(),
      ...(yield* measured(yield* reverseSection(source))),
      name: withSuffix(source.name, ' in reverse'),
    };
  }

  /** Follows an unsaved copy, from the route's end to its start. */
  async function rideInReverse(source: Route): Promise<void> {
    const { reversed: last } = store.getState();
    const isSame = last?.sourceId === source.id && last.sourceUpdatedAt === source.updatedAt;
    const route =
      (isSame && routes.heldRoute(last.id)) || (await finishInSlices(runtime, reversal(source)));
    store.setState({
      reversed: { id: route.id, sourceId: source.id, sourceUpdatedAt: source.updatedAt },
    });
    await guidance.startNavigation(route);
  }

  // Forks, roundabout exits and one-way streets are not a mirror of themselves.
  runUnsavedMatching(needs, () => store.getState().reversed?.id);

  runtime.add({
    start() {
      guidance.store.subscribe(async ({ journey, routeId }) => {
        const finishedId = journey?.arrived ? routeId : undefined;
        if (!routeId || finishedId === store.getState().finishedId) return;
        store.setState({ finishedId });
        // The wait lets "You have arrived" be said first.
        const next = await Promise.resolve().then(nextOnOffer);
        const title = `Next is ${next?.name}`;
        if (next) needs.alerts.raise({ kind: 'guidance', title, speech: title }, OFFER_SHOWN_MS);
      });
      activeRoute.store.subscribe(({ id }) => {
        const { finishedId } = store.getState();
        if (finishedId && id !== finishedId) store.setState({ finishedId: undefined });
      });
    },
  });

  return {
    store,
    nextOnOffer,
    rideInReverse,
    async rideNext({ id, reversed }: NextRoute): Promise<void> {
      const route = await routes.loadRoute(id);
      if (!route) throw new Refusal('unavailable', 'That route is not on this phone yet.');
      await (reversed ? rideInReverse : guidance.startNavigation)(route);
    },
  };
}
