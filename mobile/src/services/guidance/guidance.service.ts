import type { LatLon } from '@dustline/core/geo/point';
import { blocksInForce } from '@dustline/core/navigation/bypasses';
import { buildCourse, buildCourseInSteps, type CourseLine } from '@dustline/core/navigation/course';
import type { Person } from '@dustline/core/navigation/destination';
import { beginFollowing, carryOver, NEW_JOURNEY } from '@dustline/core/navigation/journey';
import type { Following } from '@dustline/core/navigation/navigator';
import type { Route } from '@dustline/core/schemas/route';
import type { User } from '@dustline/core/schemas/user';
import type { Steps } from '@dustline/core/steps';
import type { LivePositions } from '../groups/livePositions.service';
import type { QuickMessages } from '../groups/quickMessages.service';
import type { LiveNeeds } from '../groups/scopes.service';
import type { ActiveRoute } from '../library/activeRoute.service';
import type { Landmarks } from '../library/landmarks.service';
import type { Routes } from '../library/routes.service';
import type { Places } from '../places/places.service';
import type { Routing } from '../routing/routing.service';
import type { Listen } from '../runtime/event.service';
import { finishInSlices } from '../runtime/inSlices';
import { createAnnouncer } from './announcer.service';
import { createDetourRouting } from './detourRouting.service';
import { createDetours } from './detours.service';
import { createFuel } from './fuel.service';
import { createGroupBlocks } from './groupBlocks.service';
import { createPeople } from './people.service';
import { createSteering } from './steering.service';

const WARNING_SETTINGS = ['warnSteep', 'warnOffRoute', 'gradeThresholdPct', 'tankRangeKm'] as const;

interface GuidanceNeeds extends LiveNeeds {
  live: LivePositions;
  quickMessages: QuickMessages;
  routes: Routes;
  landmarks: Landmarks;
  activeRoute: ActiveRoute;
  places: Places;
  routing: Routing;
  onProfileChanged: Listen<{ before: User }>;
}

export type Guidance = ReturnType<typeof createGuidance>;

export function createGuidance(needs: GuidanceNeeds) {
  const { runtime, phoneStorage, rider, position, routes, landmarks, activeRoute } = needs;
  const announcer = createAnnouncer(needs);
  const steering = createSteering({ ...needs, announcer });
  const followPeople = createPeople({ ...needs, steering, announcer });
  const detourRouting = createDetourRouting({ ...needs, steering });
  const fuel = createFuel({ ...needs, steering, detourRouting });
  const detours = createDetours({ ...needs, steering, announcer, fuel, detourRouting });
  const groupBlocks = createGroupBlocks({ ...needs, steering, announcer, detours, detourRouting });
  const { store, followedRoute, endNavigation } = steering;
  const storedNorthUp = phoneStorage.document<boolean>('north-up', { medium: 'key' });

  const lineOf = (route: Route): CourseLine => ({
    ...route,
    landmarks: landmarks.landmarksOf(route),
  });
  function* courseSteps(route: Route): Steps<unknown> {
    yield* landmarks.landmarksInSteps(route);
    return yield* buildCourseInSteps(lineOf(route), rider());
  }
  /** A course's slow parts are kept once they are worked out, so the journey then changes in one go. */
  const prepareCourse = (route: Route): Promise<unknown> =>
    finishInSlices(runtime, courseSteps(route));
  const rebuilt = (line?: CourseLine, before?: Following): Following | undefined =>
    line && before && carryOver(before, buildCourse(line, rider()));

  /** Takes in, mid-ride, new settings or a route that was edited or has gained its cues. */
  async function rebuildCourses(): Promise<void> {
    if (store.getState().isRestoring) await runtime.finishLoading();
    const { journey, leg } = store.getState();
    if (!journey) return;
    const detour = journey.detour && { ...journey.detour, way: rebuilt(leg, journey.detour.way) };
    const followed = followedRoute();
    const route = rebuilt(followed && lineOf(followed), journey.route);
    steering.steer({ ...journey, route, detour });
    fuel.markFuel();
    await steering.settle();
  }

  routes.onChanged(async ({ route }) => {
    if (!route || route.id !== store.getState().routeId) return;
    fuel.refreshFuel();
    await prepareCourse(route).then(rebuildCourses);
  });
  landmarks.onChanged(() => {
    fuel.refreshFuel();
    return rebuildCourses();
  });
  needs.onProfileChanged(
    ({ before }) =>
      WARNING_SETTINGS.some((name) => rider()[name] !== before[name]) && rebuildCourses(),
  );
  runtime.add({ open: async () => store.setState({ northUp: !!(await storedNorthUp.load()) }) });

  return {
    ...detours,
    ...fuel,
    ...groupBlocks,
    store,
    followedRoute,
    endNavigation,
    followPeople,
    detourTerms: detourRouting.detourTerms,
    /**
     * Follows any route, saved or not, and puts it on the home map. One that is being followed
     * keeps its place.
     */
    async startNavigation(route: Route): Promise<void> {
      await runtime.finishLoading();
      await prepareCourse(route);
      await routes.holdRoutes('guidance', [route]);
      const { routeId, journey } = store.getState();
      if (routeId !== route.id || journey?.arrived) {
        steering.forgetJourney();
        fuel.refreshFuel();
        const line = lineOf(routes.heldRoute(route.id) ?? route);
        const following = beginFollowing(buildCourse(line, rider()));
        const next = { ...NEW_JOURNEY, route: following, blocks: blocksInForce(journey) };
        await steering.changeCourse(next, { routeId: route.id });
      }
      await Promise.all([activeRoute.setActiveRoute(route), position.askForLocation()]);
    },
    /**
     * Leads to a place, by a routed way or else by bearing, or to wherever the `person` who is
     * there goes. A route being followed waits meanwhile.
     */
    async navigateTo(
      { lat, lon, name }: LatLon & { name: string },
      person?: Pick<Person, 'purpose' | 'id'>,
    ): Promise<void> {
      if (store.getState().isRestoring) await runtime.finishLoading();
      await detours.detourTo({ lat, lon, name, ...(person ?? { purpose: 'place' }) });
      await position.askForLocation();
    },
    /** Leads to a place and gives the route up. What was blocked stays blocked. */
    async navigateInstead({ lat, lon, name }: LatLon & { name: string }): Promise<void> {
      const blocks = blocksInForce(store.getState().journey);
      steering.forgetJourney();
      await detours.redirect({
        ...NEW_JOURNEY,
        blocks,
        detour: { to: { lat, lon, name, purpose: 'place' } },
      });
      await routes.holdRoutes('guidance', []);
    },
    async chooseNorthUp(northUp: boolean): Promise<void> {
      store.setState({ northUp });
      await storedNorthUp.save(northUp).catch(runtime.reportError);
    },
  };
}
