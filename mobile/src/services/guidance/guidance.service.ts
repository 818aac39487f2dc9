import type { LatLon } from '@dustline/core/geo/point';
import { buildCourse, type CourseLine } from '@dustline/core/navigation/course';
import {
  beginFollowing,
  carryOver,
  NEW_JOURNEY,
  type Following,
  type JourneyEvent,
} from '@dustline/core/navigation/journey';
import { isOnLine, isUsable } from '@dustline/core/navigation/navigator';
import type { Route } from '@dustline/core/schemas/route';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { clearAlert, expireAlerts, useAlertStore } from '../../stores/alertStore';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { useMapStore } from '../../stores/mapStore';
import { currentRider, useSessionStore } from '../../stores/sessionStore';
import { withdrawAnnouncements } from './announcer.service';
import { beginDetour, detourToRoute, keepDetourRouted } from './detours.service';
import { forgetFuel, keepFuelKnown, markFuel } from './fuel.service';
import { loadJourney, saveJourney } from './journeyRecord.service';
import { changeCourse, freshFix, steer } from './steering.service';
import { askForLocation, needTracking } from '../location.service';
import { setActiveRoute } from '../map.service';
import type { Feature } from '../pulse.service';
import { storedValue } from '../storage.service';
import { speakAlerts, speakNext } from './voice.service';

const SAVE_EVERY_MS = 3 * SECOND_MS;
const SIGNAL_LOST_MS = 10 * SECOND_MS;
const WARNING_SETTINGS = ['warnSteep', 'warnOffRoute', 'gradeThresholdPct', 'tankRangeKm'] as const;

const storedNorthUp = storedValue<boolean>('north-up');

let subscriptions: (() => void)[] = [];
let savedT = 0;
let heardAt = 0;

async function startTracking(): Promise<void> {
  heardAt = Date.now();
  await needTracking('navigation', true);
  await askForLocation();
}

/** Follows a route and puts it on the home map. One that is being followed keeps its place. */
export async function startNavigation(route: Route): Promise<void> {
  const current = useGuidanceStore.getState();
  if (current.route?.id !== route.id || current.journey?.arrived) {
    forgetJourney();
    const following = beginFollowing(buildCourse(route, currentRider()));
    await changeCourse({ ...NEW_JOURNEY, route: following }, { route });
  }
  await Promise.all([setActiveRoute(route), startTracking()]);
}

/** Leads to a place, by a routed way or else by bearing. A route being followed waits meanwhile. */
export async function navigateTo({ lat, lon, name }: LatLon & { name: string }): Promise<void> {
  await beginDetour({ lat, lon, name, purpose: 'place' });
  await startTracking();
}

function forgetJourney(): void {
  withdrawAnnouncements();
  clearAlert('progress');
  forgetFuel();
  useGuidanceStore.setState(
    ({ northUp }) => ({ ...useGuidanceStore.getInitialState(), northUp }),
    true,
  );
}

export async function endNavigation(): Promise<void> {
  forgetJourney();
  await Promise.all([saveJourney(), needTracking('navigation', false)]);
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

/** Tarmac is an escape, so only a stop for fuel or at a place leads straight back to the route. */
const endsErrand = (event: JourneyEvent): boolean =>
  event.kind === 'detour-done' && (event.to.purpose === 'fuel' || event.to.purpose === 'place');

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
    heardAt = Date.now();
    steer(journey, [], lines);
    await needTracking('navigation', true);
  },

  close() {
    for (const unsubscribe of subscriptions) unsubscribe();
    forgetJourney();
    useAlertStore.setState({}, true);
  },

  async onFixes(fixes) {
    const before = useGuidanceStore.getState().journey;
    if (!before || before.arrived) return;
    if (fixes.some(isUsable)) heardAt = Date.now();
    const events = steer(before, fixes);
    const { route, arrived } = useGuidanceStore.getState().journey ?? before;
    if (events.some(endsErrand) && route && !isOnLine(route.state) && freshFix())
      await detourToRoute();
    const { t } = fixes[fixes.length - 1];
    if (events.length > 0 || Math.abs(t - savedT) >= SAVE_EVERY_MS) {
      savedT = t;
      await saveJourney();
    }
    if (arrived) await needTracking('navigation', false);
  },

  tick(now) {
    expireAlerts(now);
    speakNext(now);
    const { journey, signalLost } = useGuidanceStore.getState();
    const isSilent = !!journey?.fix && !journey.arrived && now - heardAt > SIGNAL_LOST_MS;
    if (isSilent !== signalLost) useGuidanceStore.setState({ signalLost: isSilent });
    // Fixes wait for a tick, and must not wait for the network.
    void keepDetourRouted(now);
    void keepFuelKnown(now);
  },
};
