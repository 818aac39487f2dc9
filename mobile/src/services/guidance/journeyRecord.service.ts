import type { StoreApi } from 'zustand';
import type { Leg } from '@dustline/core/api/routing';
import { buildCourseInSteps, type CourseLine } from '@dustline/core/navigation/course';
import type { Destination } from '@dustline/core/navigation/destination';
import { headForRoute, headForStart } from '@dustline/core/navigation/detours';
import { NEW_JOURNEY, type Detour, type Journey } from '@dustline/core/navigation/journey';
import {
  NAVIGATOR_START,
  withCallsForgotten,
  type Following,
  type NavigatorState,
} from '@dustline/core/navigation/navigator';
import { createQueue } from '@dustline/core/queue';
import type { Route } from '@dustline/core/schemas/route';
import type { GuidanceState } from '../../stores/guidanceStore';
import type { Basics } from '../basics';
import type { Landmarks } from '../library/landmarks.service';
import { ROUTE_MIGRATIONS, type Routes } from '../library/routes.service';
import { finishInSlices } from '../runtime/inSlices';
import type { Pauses } from '../runtime/runtime.service';

interface Bookmark {
  /** Tells whether the state belongs to the stored line, should a kill have come between them. */
  lengthM: number;
  state: NavigatorState;
}

/** The small part, which is written all through the ride. */
interface StoredJourney {
  routeId?: string;
  route?: Bookmark;
  detour?: Omit<Detour, 'way'> & { way?: Bookmark };
  waiting: Destination[];
  blocks?: Journey['blocks'];
}

const migrations = [(earlier: object): StoredJourney => ({ waiting: [], ...earlier })];

const bookmarkOf = (line?: Following): Bookmark | undefined =>
  line && { lengthM: line.course.finder.lengthM, state: line.state };

/** Format 1 did not say where along the route a detour to it ends, and only the route can tell. */
function withPlaceOnRoute(journey: Journey): Journey {
  const to: Pick<Destination, 'purpose' | 'lat' | 'lon'> | undefined = journey.detour?.to;
  if (!to || 'atM' in to) return journey;
  if (to.purpose === 'start') return headForStart(journey);
  return to.purpose === 'way-back' ? headForRoute(journey, to) : journey;
}

export function createJourneyRecord(
  { runtime, storage, rider, routes, landmarks }: Basics & { routes: Routes; landmarks: Landmarks },
  store: StoreApi<GuidanceState>,
) {
  const stored = storage.document<StoredJourney>('navigation', { medium: 'key', migrations });
  const storedLeg = storage.document<Leg>('navigation/leg');
  const enqueue = createQueue();
  let writtenLeg: Leg | undefined;

  async function reopen(
    pauses: Pauses,
    line?: CourseLine,
    bookmark?: Bookmark,
  ): Promise<Following | undefined> {
    if (!line || !bookmark) return undefined;
    const course = await finishInSlices(pauses, buildCourseInSteps(line, rider()));
    const isSame = course.finder.lengthM === bookmark.lengthM;
    return { course, state: isSame ? withCallsForgotten(bookmark.state) : NAVIGATOR_START };
  }

  /** Beside format 1 lay a copy of the route, which the repository now takes over. */
  async function holdRoute(id: string): Promise<void> {
    const copy = storage.document<Route>('navigation/route', { migrations: ROUTE_MIGRATIONS });
    await routes.holdRoutes('guidance', [routes.heldRoute(id) ?? (await copy.load()) ?? id]);
    await copy.remove();
  }

  return {
    load: stored.load,
    /** Reads the stored journey's lines and makes them ready to follow. */
    async restore(pauses: Pauses): Promise<Pick<GuidanceState, 'journey' | 'leg'>> {
      const kept = await stored.load();
      if (!kept) return {};
      const { routeId, detour, waiting, blocks = [] } = kept;
      if (routeId) await runtime.attempt(() => holdRoute(routeId));
      const route = routes.heldRoute(routeId);
      const leg = (writtenLeg = await storedLeg.load());
      // Reading them was a slice already.
      await pauses.pause();
      const marked = route && (await finishInSlices(pauses, landmarks.landmarksInSteps(route)));
      const journey = {
        ...NEW_JOURNEY,
        route: await reopen(pauses, route && { ...route, landmarks: marked }, kept.route),
        detour: detour && { ...detour, way: await reopen(pauses, leg, detour.way) },
        waiting,
        blocks,
      };
      return journey.route || detour ? { journey: withPlaceOnRoute(journey), leg } : {};
    },
    /** Stores the journey as it stands, or removes one that is over. A full disk stops nothing. */
    save: () =>
      enqueue(async () => {
        const { journey, routeId, leg } = store.getState();
        if (!journey || journey.arrived) return stored.remove().then(storedLeg.remove);
        const { route, detour, waiting, blocks } = journey;
        await stored.save({
          routeId,
          route: bookmarkOf(route),
          detour: detour && { ...detour, way: bookmarkOf(detour.way) },
          waiting,
          blocks,
        });
        if (leg === writtenLeg) return;
        await (leg ? storedLeg.save(leg) : storedLeg.remove());
        writtenLeg = leg;
      }).catch(runtime.reportError),
  };
}
