import { Refusal } from '@dustline/core/api/errors';
import { EVENTS_PAGE_SIZE } from '@dustline/core/api/events';
import { isBetweenDays } from '@dustline/core/rally/days';
import {
  eventStateSchema,
  type EventState,
  type RideEvent,
  type Role,
} from '@dustline/core/schemas/scope';
import { DAY_MS } from '@dustline/core/time';
import type { Announcer } from '../config/changeFeed';
import type { ServerContext } from '../config/context';
import { findMember, findScopeIdsOf, updateRole, type MemberKey } from '../models/membership.model';
import {
  advanceScope,
  deleteScope,
  findListedEventIds,
  updateScope,
  type ScopeRow,
} from '../models/scope.model';
import { applyPlan } from './eventPlan.service';
import { foundScope } from './membership.service';
import { endScope, lockAsOwner, refuseIfEnded, unusedCode } from './scope.service';
import { loadScopes } from './scopeView.service';
import { sharerOf } from './sharedRoute.service';
import { passAlertsOn } from './sos.service';

export async function listUpcomingEvents(
  { db, now }: ServerContext,
  userId: string,
  after: { afterStartAt?: string; afterId?: string },
): Promise<RideEvent[]> {
  // An event that its organizer forgot to start, or to end, leaves the list by itself.
  const since = { scheduled: new Date(now() - DAY_MS), live: new Date(now() - 14 * DAY_MS) };
  const ids = await findListedEventIds(db, since, after, EVENTS_PAGE_SIZE);
  return (await loadScopes(db, ids, await findScopeIdsOf(db, userId, 'unended'))) as RideEvent[];
}

/** Returns its id. */
export async function createEvent(
  context: ServerContext,
  userId: string,
  json: string,
): Promise<string> {
  const { bulk, changes, now } = context;
  const plan = await bulk.run('eventPlan', json, sharerOf(context, userId));
  return changes.commit(async (tx) => {
    const scopeId = await foundScope(tx, userId, { ...plan, type: 'event' }, now());
    await applyPlan(tx, await lockAsOwner(tx, { scopeId, userId }), plan);
    return scopeId;
  });
}

export async function editEvent(
  context: ServerContext,
  caller: MemberKey,
  json: string,
): Promise<void> {
  const { bulk, changes } = context;
  const plan = await bulk.run('eventEdits', json, sharerOf(context, caller.userId));
  await changes.commit(async (tx) => {
    const event = await lockAsOwner(tx, caller, 'event');
    refuseIfEnded(event);
    await applyPlan(tx, event, plan);
    tx.announce({ kind: 'scope', scopeId: caller.scopeId });
  });
}

export const setEventAdmission = (
  { changes }: ServerContext,
  caller: MemberKey,
  admission: Partial<Pick<ScopeRow, 'code' | 'entriesClosed'>>,
): Promise<void> =>
  changes.commit(async (tx) => {
    refuseIfEnded(await lockAsOwner(tx, caller, 'event'));
    await updateScope(tx, caller.scopeId, admission);
    tx.announce({ kind: 'scope', scopeId: caller.scopeId });
  });

export const replaceEventCode = async (context: ServerContext, caller: MemberKey): Promise<void> =>
  setEventAdmission(context, caller, { code: await unusedCode(context.db) });

export const setEventState = (
  { changes, now }: ServerContext,
  caller: MemberKey,
  state: EventState,
): Promise<void> =>
  changes.commit(async (tx) => {
    const event = await lockAsOwner(tx, caller, 'event');
    if (state === event.state) return;
    refuseIfEnded(event);
    const states = eventStateSchema.options;
    const next = states[states.indexOf(event.state) + 1];
    if (state !== next && !(state === 'ended' && isBetweenDays(event))) {
      throw new Refusal('conflict', `This event can only become ${next} next.`);
    }
    if (state === 'ended') return endScope(tx, event.id, 'finished', now());
    await advanceScope(tx, event.id, state, new Date(now()));
    await passAlertsOn(tx, event.id, now());
    tx.announce({ kind: 'scope', scopeId: event.id });
  });

export const setEventRole = (
  { changes }: ServerContext,
  caller: MemberKey,
  userId: string,
  role: Role,
): Promise<void> =>
  changes.commit(async (tx) => {
    refuseIfEnded(await lockAsOwner(tx, caller, 'event'));
    const chosen = { scopeId: caller.scopeId, userId };
    if (userId === caller.userId) throw new Refusal('conflict', 'You stay the organizer.');
    if (!(await findMember(tx, chosen))) {
      throw new Refusal('not_found', 'This rider is not in the event.');
    }
    await updateRole(tx, chosen, role);
    tx.announce({ kind: 'member', ...chosen });
    tx.announce({ kind: 'sos:open', userId });
  });

/** Calls off a locked event. Nobody else knows of a draft, so it goes without a trace. */
export async function callOffEvent(
  tx: Announcer,
  { id, state }: ScopeRow,
  reason: RideEvent['endReason'],
  now: number,
): Promise<void> {
  if (state === 'ended') return;
  if (state !== 'draft') return endScope(tx, id, reason, now);
  await deleteScope(tx, id);
  tx.announce({ kind: 'scope', scopeId: id });
}

export const cancelEvent = ({ changes, now }: ServerContext, caller: MemberKey): Promise<void> =>
  changes.commit(async (tx) =>
    callOffEvent(tx, await lockAsOwner(tx, caller, 'event'), 'cancelled', now()),
  );
