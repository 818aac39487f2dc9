import type { Fix } from '@dustline/core/geo/fix';
import { advance, type Journey, type JourneyEvent } from '@dustline/core/navigation/journey';
import { outlookOf } from '@dustline/core/navigation/outlook';
import { SECOND_MS } from '@dustline/core/time';
import { useGuidanceStore, type GuidanceState } from '../../stores/guidanceStore';
import { useLocationStore } from '../../stores/locationStore';
import { announce, withdrawAnnouncements } from './announcer.service';
import { saveJourney } from './journeyRecord.service';

const FRESH_FIX_MS = 30 * SECOND_MS;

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

/** Turns to a different line, without waiting for the next fix. */
export function changeCourse(journey: Journey, changes?: Partial<GuidanceState>): Promise<void> {
  withdrawAnnouncements();
  const fix = freshFix();
  steer(journey, fix ? [fix] : [], { wayProblem: undefined, ...changes });
  return saveJourney();
}
