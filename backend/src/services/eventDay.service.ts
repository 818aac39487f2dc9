import { Refusal } from '@dustline/core/api/errors';
import type { RiderResult, RollCall } from '@dustline/core/api/rally';
import { isLastDay } from '@dustline/core/rally/days';
import type { Membership, RiderStatus } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import type { Announcer } from '../config/changeFeed';
import type { ServerContext } from '../config/context';
import {
  findResults,
  markDayPast,
  saveOption,
  saveSeenStatus,
  saveStatus,
  type EntryKey,
} from '../models/dayEntry.model';
import { keepPositionsIn } from '../models/deadline.model';
import { findMember, stopAllSharing, type MemberKey } from '../models/membership.model';
import { advanceScope, updateDays, type ScopeRow } from '../models/scope.model';
import { endScope, lockAsMember, lockAsOwner, readEventMember, requireCrew } from './scope.service';

function indexOfDay({ days }: ScopeRow, dayId: string): number {
  const index = days.findIndex(({ id }) => id === dayId);
  if (index < 0) throw new Refusal('not_found', 'This day is no longer part of the event.');
  return index;
}

function publishMember(tx: Announcer, { scopeId, userId }: MemberKey): Promise<Membership> {
  tx.announce({ kind: 'member', scopeId, userId });
  return readEventMember(tx, { scopeId, userId });
}

export const chooseOption = (
  { changes }: ServerContext,
  caller: EntryKey,
  optionId: string,
): Promise<Membership> =>
  changes.commit(async (tx) => {
    const { scope } = await lockAsMember(tx, caller, 'event');
    const index = indexOfDay(scope, caller.dayId);
    if (!scope.days[index].options.some(({ id }) => id === optionId)) {
      throw new Refusal('not_found', 'This route is no longer on offer.');
    }
    await saveOption(tx, caller, optionId, index < scope.dayIndex);
    return publishMember(tx, caller);
  });

export const setRiderStatus = (
  { changes, now }: ServerContext,
  caller: EntryKey,
  userId: string,
  { status, tappedAgoS }: { status: RiderStatus | null; tappedAgoS: number },
): Promise<Membership> =>
  changes.commit(async (tx) => {
    const at = new Date(now() - tappedAgoS * SECOND_MS);
    const { scope, member } = await lockAsMember(tx, caller, 'event');
    const rider = { ...caller, userId };
    const byCrew = userId !== caller.userId;
    if (byCrew) requireCrew(member);
    if (byCrew && !(await findMember(tx, rider))) {
      throw new Refusal('not_found', 'This rider is not in the event.');
    }
    const index = indexOfDay(scope, caller.dayId);
    if (index > scope.dayIndex) throw new Refusal('conflict', 'This day has not begun.');
    await saveStatus(tx, rider, { status, at, byCrew, isPast: index < scope.dayIndex });
    return publishMember(tx, rider);
  });

export const endDay = (
  { changes, now }: ServerContext,
  caller: EntryKey,
  { startedIds, finishedIds }: RollCall,
): Promise<void> =>
  changes.commit(async (tx) => {
    const event = await lockAsOwner(tx, caller, 'event');
    const index = indexOfDay(event, caller.dayId);
    if (index < event.dayIndex || event.state === 'ended') return;
    if (index > event.dayIndex || event.state !== 'live') {
      throw new Refusal('conflict', 'This day has not begun.');
    }
    const moment = new Date(now());
    await saveSeenStatus(tx, caller, startedIds, 'started', moment);
    await saveSeenStatus(tx, caller, finishedIds, 'finished', moment);
    if (isLastDay(event)) return endScope(tx, event.id, 'finished', now());
    await keepPositionsIn(tx, event.id);
    await stopAllSharing(tx, event.id);
    await markDayPast(tx, event.id, caller.dayId);
    await updateDays(tx, event.id, event.days, index + 1);
    await advanceScope(tx, event.id, 'scheduled', moment);
    tx.announce({ kind: 'scope', scopeId: event.id });
  });

export async function readResults(
  { db }: ServerContext,
  caller: MemberKey,
): Promise<RiderResult[]> {
  await readEventMember(db, caller);
  return findResults(db, caller.scopeId);
}
