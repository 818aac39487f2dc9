import type { Fix } from '@dustline/core/geo/fix';
import { advance, type Journey, type JourneyEvent } from '@dustline/core/navigation/journey';
import { isUsable } from '@dustline/core/navigation/navigator';
import { outlookOf } from '@dustline/core/navigation/outlook';
import { SECOND_MS } from '@dustline/core/time';
import {
  createGuidanceStore,
  SIGNAL_LOST_MS,
  type GuidanceState,
} from '../../stores/guidanceStore';
import type { Basics } from '../basics';
import type { Landmarks } from '../library/landmarks.service';
import type { Routes } from '../library/routes.service';
import type { Position } from '../position/position.service';
import type { Pauses } from '../runtime/runtime.service';
import type { Announcer } from './announcer.service';
import { createJourneyRecord } from './journeyRecord.service';

const SAVE_EVERY_MS = 3 * SECOND_MS;

type Changes = Partial<GuidanceState>;
export type Steering = ReturnType<typeof createSteering>;

/** Owns the journey: moves it on with each fix, and keeps it over a restart. */
export function createSteering(
  needs: Basics & {
    position: Position;
    routes: Routes;
    landmarks: Landmarks;
    announcer: Announcer;
  },
) {
  const { runtime, position, routes, announcer } = needs;
  const store = createGuidanceStore();
  const record = createJourneyRecord(needs, store);
  let heardAt = 0;
  let savedT = 0;
  /** Those that came while the journey was being restored. */
  const earlyFixes: Fix[] = [];

  /** Moves a journey through these fixes, then shows and says where that leaves the rider. */
  function steer(from: Journey, fixes: Fix[] = [], changes?: Changes): JourneyEvent[] {
    if (fixes.some(isUsable)) heardAt = runtime.now();
    let journey = from;
    const events = fixes.flatMap((fix) => {
      const step = advance(journey, fix);
      journey = step.journey;
      return step.events;
    });
    const outlook = outlookOf(journey);
    const { remainingS } = outlook;
    const arrivalAt = remainingS === undefined ? undefined : runtime.now() + remainingS * SECOND_MS;
    const spent = journey.detour?.way ? {} : { leg: undefined };
    store.setState({ ...changes, ...spent, journey, outlook, arrivalAt });
    announcer.announce(journey, outlook.instruction, events);
    return events;
  }

  const holdGps = ({ journey, isRestoring } = store.getState()): Promise<void> =>
    position.needTracking('navigation', isRestoring || journey?.arrived === false);
  /** Stores the journey, and holds the GPS for exactly as long as there is somewhere to go. */
  const settle = async (): Promise<void> => void (await Promise.all([record.save(), holdGps()]));

  function forgetJourney(): void {
    announcer.withdraw(['progress', 'guidance', 'gps']);
    store.setState(({ northUp }) => ({ ...store.getInitialState(), northUp }), true);
  }

  async function takeFixes(fixes: Fix[]): Promise<void> {
    const { journey: before, isRestoring } = store.getState();
    if (isRestoring) earlyFixes.push(...fixes);
    if (!before || before.arrived) return;
    const { t } = fixes[fixes.length - 1];
    if (steer(before, fixes).length === 0 && Math.abs(t - savedT) < SAVE_EVERY_MS) return holdGps();
    savedT = t;
    await settle();
  }

  async function resume(pauses: Pauses): Promise<void> {
    const { journey, leg } = await record.restore(pauses);
    if (!journey || runtime.signal.aborted) return;
    announcer.withdraw(['guidance']);
    steer(journey, [], { leg, isRestoring: false });
    await (earlyFixes.length > 0 ? takeFixes(earlyFixes.splice(0)) : holdGps());
  }

  position.onFixes(takeFixes);
  runtime.add({
    async open() {
      const kept = await record.load();
      if (!kept) return;
      store.setState({ isRestoring: true, routeId: kept.routeId });
      announcer.announceRestoring();
      await holdGps();
    },
    async load(pauses) {
      if (!store.getState().isRestoring) return;
      await runtime.attempt(() => resume(pauses));
      if (!store.getState().isRestoring || runtime.signal.aborted) return;
      forgetJourney();
      announcer.announceChange({
        title: 'Navigation ended',
        detail: 'Its route could not be read',
      });
      await settle();
    },
    tick(now) {
      const { journey, signalLost } = store.getState();
      const isSilent = !!journey?.fix && !journey.arrived && now - heardAt > SIGNAL_LOST_MS;
      if (isSilent === signalLost) return;
      store.setState({ signalLost: isSilent });
      announcer.announceSignal(isSilent);
    },
  });

  return {
    store,
    followedRoute: () => routes.heldRoute(store.getState().routeId),
    steer,
    settle,
    /** Turns to a different line, without waiting for the next fix. */
    changeCourse(journey: Journey, changes?: Changes): Promise<void> {
      announcer.withdraw(store.getState().journey?.arrived ? ['progress'] : []);
      const fix = position.freshFix();
      const routeless = journey.route ? {} : { routeId: undefined };
      steer(journey, fix ? [fix] : [], { wayProblem: undefined, ...routeless, ...changes });
      return settle();
    },
    forgetJourney,
    async endNavigation() {
      if (store.getState().isRestoring) await runtime.finishLoading();
      forgetJourney();
      await Promise.all([settle(), routes.holdRoutes('guidance', [])]);
    },
  };
}
