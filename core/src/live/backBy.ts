import type { BackBy } from '../schemas/backBy';
import type { PlannedRoute } from '../schemas/watch';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const REMINDER_LEAD_MS = 15 * MINUTE_MS;
const EXTENSION_MS = HOUR_MS;

/**
 * What one phone knows of its rider's "Back by": what they want, and what the server has heard.
 * Times are by the phone's clock.
 */
export interface BackByPlan {
  id: string;
  revision: number;
  dueAt: number;
  /** When the rider chose a time, if that was on this phone. */
  setAt?: number;
  scopeId: string | null;
  routeName: string | null;
  /** These two are held until the server has them. */
  route?: PlannedRoute | null;
  wantsOwnGroup?: boolean;
  checkedIn?: boolean;
  /** Earlier times whose check-in the server has not heard either. */
  checkedInIds?: string[];
  heard?: { revision: number; dueAt: number; overdue: boolean };
}

export const isUnheard = ({ checkedIn, heard, revision }: BackByPlan): boolean =>
  !!checkedIn || heard?.revision !== revision;

export const withDueTime = (plan: BackByPlan, dueAt: number): BackByPlan => ({
  ...plan,
  dueAt,
  revision: Math.max(plan.revision, plan.heard?.revision ?? 0) + 1,
});

/** An hour more, counted from now once the time has passed. */
export const extended = (plan: BackByPlan, now: number): BackByPlan =>
  withDueTime(plan, Math.max(plan.dueAt, Math.ceil(now / MINUTE_MS) * MINUTE_MS) + EXTENSION_MS);

/**
 * Takes in the server's copy. A change of the rider's stands until the server has answered that
 * very change, which is then `answered`.
 */
export function withServerCopy(
  plan: BackByPlan | undefined,
  copy: BackBy | null,
  now: number,
  answered?: BackByPlan,
): BackByPlan | undefined {
  const isStillOwed = plan && plan !== answered && isUnheard(plan);
  if (!copy) return isStillOwed ? plan : undefined;
  const { id, revision, scopeId, routeName, overdue } = copy;
  // It travels as a wait, so it comes back a moment off the minute that the rider chose.
  const reckoned = now + copy.dueInS * SECOND_MS;
  const known = [plan?.dueAt, plan?.heard?.dueAt].find(
    (moment) => moment !== undefined && Math.abs(moment - reckoned) < MINUTE_MS,
  );
  const dueAt = known ?? Math.round(reckoned / MINUTE_MS) * MINUTE_MS;
  if (!isStillOwed) {
    const heard = { revision, dueAt, overdue };
    return { id, revision, dueAt, setAt: plan?.setAt, scopeId, routeName, heard };
  }
  // Another phone may have made a change with this one's number.
  const isOwn = id === plan.id && dueAt === plan.dueAt;
  return { ...plan, heard: { revision: isOwn ? revision : 0, dueAt, overdue } };
}

/** A while before the rider's time and at it, and so too for another that the server still holds. */
export function reminderTimes({ checkedIn, dueAt, setAt = 0, heard }: BackByPlan): number[] {
  // Halfway, for a time that was set too close for the usual lead.
  const before = (moment: number): number =>
    moment > setAt && moment - setAt <= REMINDER_LEAD_MS
      ? Math.round((setAt + moment) / 2)
      : moment - REMINDER_LEAD_MS;
  return [...new Set([checkedIn ? undefined : dueAt, heard?.dueAt])]
    .flatMap((moment) => (moment === undefined ? [] : [before(moment), moment]))
    .sort((a, b) => a - b);
}

/** Whether the server has heard, and what follows from that, in plain words. */
export function describeHearing(
  plan: BackByPlan,
  now: number,
  timeOf: (moment: number) => string,
): string {
  const { checkedIn, heard } = plan;
  if (heard && !isUnheard(plan)) {
    if (heard.overdue) return 'The server has you down as overdue.';
    return now < heard.dueAt
      ? 'The server has this time, and keeps it even if your phone dies.'
      : 'The server has this time, so you count as overdue.';
  }
  if (!heard) {
    return checkedIn
      ? 'The server has not heard your check-in yet. Keep Dustline open until it has.'
      : 'The server has not heard this yet. Until it does, nobody will be told.';
  }
  const unheard = `The server has not heard ${checkedIn ? 'your check-in' : 'the new time'} yet.`;
  return heard.overdue || now >= heard.dueAt
    ? `${unheard} You count as overdue since ${timeOf(heard.dueAt)}. Find signal.`
    : `${unheard} Find signal, or the alarm goes out at ${timeOf(heard.dueAt)}.`;
}
