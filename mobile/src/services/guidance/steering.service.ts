import type { Fix } from '@dustline/core/geo/fix';
import { advance, type Journey, type JourneyEvent } from '@dustline/core/navigation/journey';
import { isUsable } from '@dustline/core/navigation/navigator';
import { outlookOf } from '@dustline/core/navigation/outlook';
import { SECOND_MS } from '@dustline/core/time';
import { clearAlert } from '../../stores/alertStore';
import { useGuidanceStore, type GuidanceState } from '../../stores/guidanceStore';
import { useLocationStore } from '../../stores/locationStore';
import { needTracking } from '../location.service';
import { announce, announceSignal, withdrawAnnouncements } from './announcer.service';
import { saveJourney } from './journeyRecord.service';

const FRESH_FIX_MS = 30 * SECOND_MS;
const SIGNAL_LOST_MS = 10 * SECOND_MS;

let heardAt = 0;

/** Where the rider is, if the phone has known lately. */
export function freshFix(): Fix | undefined {
  const { fix, fixAt = 0 } = useLocationStore.getState();
  return Date.now() - fixAt < FRESH_FIX_MS ? fix : undefined;
}

/** Moves a journey through these fixes, then shows and says where that leaves the rider. */
export function steer(
  from: Journey,
  fixes: Fix[] = [],
  changes?: Partial<GuidanceState>,
): JourneyEvent[] {
  if (fixes.some(isUsable)) heardAt = Date.now();
  let journey = from;
  const events = fixes.flatMap((fix) => {
    const step = advance(journey, fix);
    journey = step.journey;
    return step.events;
  });
  const outlook = outlookOf(journey);
  const { remainingS } = outlook;
  const arrivalAt = remainingS === undefined ? undefined : Date.now() + remainingS * SECOND_MS;
  const spent = journey.detour?.way ? {} : { leg: undefined };
  useGuidanceStore.setState({ ...changes, ...spent, journey, outlook, arrivalAt });
  announce(journey, outlook.instruction, events);
  return events;
}

export function watchSignal(now: number): void {
  const { journey, signalLost } = useGuidanceStore.getState();
  const isSilent = !!journey?.fix && !journey.arrived && now - heardAt > SIGNAL_LOST_MS;
  if (isSilent === signalLost) return;
  useGuidanceStore.setState({ signalLost: isSilent });
  announceSignal(isSilent);
}

/** GPS is held for exactly as long as there is somewhere to go. */
export function holdGps(): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  return needTracking('navigation', !!journey && !journey.arrived);
}

/** Turns to a different line, without waiting for the next fix. */
export async function changeCourse(
  journey: Journey,
  changes?: Partial<GuidanceState>,
): Promise<void> {
  withdrawAnnouncements();
  const fix = freshFix();
  const routeless = journey.route ? {} : { route: undefined };
  steer(journey, fix ? [fix] : [], { wayProblem: undefined, ...routeless, ...changes });
  await Promise.all([saveJourney(), holdGps()]);
}

export function forgetJourney(): void {
  withdrawAnnouncements();
  for (const kind of ['progress', 'guidance', 'gps'] as const) clearAlert(kind);
  useGuidanceStore.setState(
    ({ northUp }) => ({ ...useGuidanceStore.getInitialState(), northUp }),
    true,
  );
}

export async function endNavigation(): Promise<void> {
  forgetJourney();
  await Promise.all([saveJourney(), holdGps()]);
}
