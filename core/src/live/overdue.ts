import type { OverdueRider } from '../schemas/backBy';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { SosPlace } from './sos';

/** What one phone knows of another rider who is overdue. Times are by the phone's clock. */
export interface OverdueCase extends Omit<OverdueRider, 'dueAgoS' | 'position' | 'turnedUp'> {
  dueAt: number;
  place?: SosPlace & { batteryPct: number | null };
  /** This phone's rider has seen it. */
  noticed?: boolean;
}

/** Those who are overdue now, and which of them, and who has turned up, the phone did not know of. */
export function withOverdueRiders(
  known: readonly OverdueCase[],
  listed: readonly OverdueRider[],
  now: number,
): Record<'cases' | 'added' | 'turnedUp', OverdueCase[]> {
  const isSame = (a: OverdueCase | OverdueRider) => (b: OverdueCase) =>
    a.userId === b.userId && a.overdueAt === b.overdueAt;
  const cases = listed.flatMap((rider): OverdueCase | [] => {
    const { turnedUp, dueAgoS, position, ...facts } = rider;
    if (turnedUp) return [];
    return {
      ...facts,
      dueAt: Math.round((now - dueAgoS * SECOND_MS) / MINUTE_MS) * MINUTE_MS,
      place: position ? { ...position, t: now - position.fixAgoS * SECOND_MS } : undefined,
      noticed: known.find(isSame(rider))?.noticed,
    };
  });
  // One who is simply no longer listed has left the group, and may well be missing still.
  const hasTurnedUp = ({ userId }: OverdueCase): boolean => {
    const entries = listed.filter((rider) => rider.userId === userId);
    return entries.length > 0 && entries.every(({ turnedUp }) => turnedUp);
  };
  return {
    cases,
    added: cases.filter((each) => !known.some(isSame(each))),
    turnedUp: known.filter(hasTurnedUp),
  };
}
