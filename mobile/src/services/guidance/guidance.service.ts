import type { LatLon } from '@dustline/core/geo/point';
import { buildCourse, type CourseLine } from '@dustline/core/navigation/course';
import type { Person } from '@dustline/core/navigation/destination';
import { beginFollowing, carryOver, NEW_JOURNEY } from '@dustline/core/navigation/journey';
import type { Following } from '@dustline/core/navigation/navigator';
import type { Route } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { expireAlerts, useAlertStore } from '../../stores/alertStore';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { useMapStore } from '../../stores/mapStore';
import { currentRider, useSessionStore } from '../../stores/sessionStore';
import { detourTo, keepDetourRouted } from './detours.service';
import { forgetFuel, keepFuelKnown, markFuel } from './fuel.service';
import { loadJourney, saveJourney } from './journeyRecord.service';
import { followRiders } from './people.service';
import { changeCourse, forgetJourney, holdGps, steer, watchSignal } from './steering.service';
import { askForLocation } from '../location.service';
import { setActiveRoute } from '../map.service';
import type { Feature } from '../pulse.service';
import { storedValue } from '../storage.service';
import { speakAlerts, speakNext } from './voice.service';

const SAVE_EVERY_MS = 3 * SECOND_MS;
const WARNING_SETTINGS = ['warnSteep', 'warnOffRoute', 'gradeThresholdPct', 'tankRangeKm'] as const;

const storedNorthUp = storedValue<boolean>('north-up');

let subscriptions: (() => void)[] = [];
let savedT = 0;

/** Follows a route and puts it on the home map. One that is being followed keeps its place. */
export async function startNavigation(route: Route): Promise<void> {
  const current = useGuidanceStore.getState();
  if (current.route?.id !== route.id || current.journey?.arrived) {
    forgetJourney();
    forgetFuel();
    const following = beginFollowing(buildCourse(route, currentRider()));
    await changeCourse({ ...NEW_JOURNEY, route: following }, { route });
  }
  await Promise.all([setActiveRoute(route), askForLocation()]);
}

/**
 * Leads to a place, by a routed way or else by bearing, or to wherever the `person` who is there
 * goes. A route being followed waits meanwhile.
 */
export async function navigateTo(
  { lat, lon, name }: LatLon & { name: string },
  person?: Pick<Person, 'purpose' | 'id'>,
): Promise<void> {
  await detourTo({ lat, lon, name, ...(person ?? { purpose: 'place' }) });
  await askForLocation();
}

export async function chooseNorthUp(northUp: boolean): Promise<void> {
  useGuidanceStore.setState({ northUp });
  await storedNorthUp.save(northUp).catch(phone().reportError);
}

const rebuilt = (line?: CourseLine, before?: Following): Following | undefined =>
  line && before && carryOver(before, buildCourse(line, currentRider()));

/** Takes in, mid-ride, new settings or a route that was edited or has gained its cues. */
function rebuildCourses(route = useGuidanceStore.getState().route): void {
  const { journey, leg } = useGuidanceStore.getState();
  if (!journey) return;
  const detour = journey.detour && { ...journey.detour, way: rebuilt(leg, journey.detour.way) };
  steer({ ...journey, route: rebuilt(route, journey.route), detour }, [], { route });
  markFuel();
  void saveJourney();
}

export const guidanceFeature: Feature = {
  async open() {
    subscriptions = [
      speakAlerts(),
      useMapStore.subscribe(({ activeRoute }, before) => {
        if (activeRoute === before.activeRoute) return;
        const { route } = useGuidanceStore.getState();
        if (activeRoute !== route && activeRoute?.id === route?.id) rebuildCourses(activeRoute);
      }),
      useSessionStore.subscribe(({ rider }, before) => {
        if (WARNING_SETTINGS.some((name) => rider?.[name] !== before.rider?.[name]))
          rebuildCourses();
      }),
    ];
    useGuidanceStore.setState({ northUp: (await storedNorthUp.load()) ?? false });
    const { journey, ...lines } = await loadJourney();
    if (!journey) return;
    steer(journey, [], lines);
    await holdGps();
  },

  close() {
    for (const unsubscribe of subscriptions) unsubscribe();
    forgetJourney();
    forgetFuel();
    useAlertStore.setState({}, true);
  },

  async onFixes(fixes) {
    const before = useGuidanceStore.getState().journey;
    if (!before || before.arrived) return;
    const events = steer(before, fixes);
    const { t } = fixes[fixes.length - 1];
    if (events.length > 0 || Math.abs(t - savedT) >= SAVE_EVERY_MS) {
      savedT = t;
      await saveJourney();
    }
    await holdGps();
  },

  tick(now) {
    expireAlerts(now);
    speakNext(now);
    watchSignal(now);
    const followed = followRiders(now);
    // Fixes wait for a tick, and must not wait for the network.
    void keepDetourRouted(now);
    void keepFuelKnown(now);
    return followed;
  },
};
