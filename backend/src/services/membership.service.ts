import { randomUUID } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';
import { MAX_SCOPES_PER_RIDER } from '@dustline/core/api/socket';
import {
  MAX_EVENT_RIDERS,
  type Membership,
  type Role,
  type Scope,
} from '@dustline/core/schemas/scope';
import type { Announcer } from '../config/changeFeed';
import type { ServerContext } from '../config/context';
import { deleteDayEntries } from '../models/dayEntry.model';
import { deleteKeptPosition, keepPositionsIn } from '../models/deadline.model';
import { deleteLiveEntry, saveLiveEntry } from '../models/liveEntry.model';
import {
  countMembers,
  deleteMember,
  findMember,
  findMembers,
  findScopeIdsOf,
  insertBan,
  insertMember,
  isBanned,
  updateSharing,
  type MemberKey,
} from '../models/membership.model';
import {
  findScopeByCode,
  insertScope,
  lockScope,
  updateScope,
  type ScopeRow,
} from '../models/scope.model';
import { lockUser } from '../models/user.model';
import { endScope, lockAsMember, lockAsOwner, unusedCode } from './scope.service';
import { isOpenToAll, unknownScopeRefusal } from './scopeView.service';
import { passAlertsOn, withdrawAlerts } from './sos.service';

const MAX_MEMBERS = { group: 250, event: MAX_EVENT_RIDERS };
const AFTER_REMOVAL = {
  group: 'The owner has removed you from this group. To come back, you need a new code.',
  event: 'The organizer has removed you from this event.',
};

async function enrol(
  tx: Announcer,
  newcomer: MemberKey,
  { role, sharing }: { role: Role; sharing: boolean },
  now: number,
): Promise<void> {
  if ((await findScopeIdsOf(tx, newcomer.userId, 'unended')).length >= MAX_SCOPES_PER_RIDER) {
    throw new Refusal(
      'limit_reached',
      `You are in ${MAX_SCOPES_PER_RIDER} groups and events already. Leave one first.`,
    );
  }
  await insertMember(tx, { ...newcomer, role, sharing }, new Date(now));
  tx.announce({ kind: 'joined', ...newcomer });
  tx.announce({ kind: 'sos:open', userId: newcomer.userId });
  await passAlertsOn(tx, newcomer.scopeId, now);
}

/** Creates a group, or the draft of an event, with its founder in it. A repeat finds the first. */
export async function foundScope(
  tx: Announcer,
  userId: string,
  { id = randomUUID(), type, name }: Pick<Scope, 'type' | 'name'> & { id?: string },
  now: number,
): Promise<string> {
  await lockUser(tx, userId);
  const isGroup = type === 'group';
  const state = isGroup ? 'live' : 'draft';
  const code = await unusedCode(tx);
  if (await insertScope(tx, { id, type, name, code, ownerId: userId, state }, new Date(now))) {
    const role = isGroup ? 'member' : 'organizer';
    await enrol(tx, { scopeId: id, userId }, { role, sharing: isGroup }, now);
    return id;
  }
  const first = await lockScope(tx, id);
  if (first?.ownerId !== userId || first.type !== type || first.state !== state) {
    throw new Refusal('conflict', `This ${type} has been created already.`);
  }
  await updateScope(tx, id, { name });
  tx.announce({ kind: 'scope', scopeId: id });
  return id;
}

function join(
  { changes, now }: ServerContext,
  newcomer: MemberKey,
  isInvited: (scope: ScopeRow) => boolean,
): Promise<void> {
  return changes.commit(async (tx) => {
    await lockUser(tx, newcomer.userId);
    const scope = await lockScope(tx, newcomer.scopeId);
    if (scope && (await findMember(tx, newcomer))) return;
    if (!scope || !isInvited(scope)) throw unknownScopeRefusal();
    if (await isBanned(tx, newcomer)) throw new Refusal('forbidden', AFTER_REMOVAL[scope.type]);
    if (scope.state === 'draft') throw new Refusal('conflict', 'This event is not open yet.');
    if (scope.state === 'ended') throw new Refusal('conflict', 'This event has ended.');
    if (scope.entriesClosed) {
      throw new Refusal('conflict', 'The organizer has closed entries to this event.');
    }
    const places = scope.maxRiders ?? MAX_MEMBERS[scope.type];
    if ((await countMembers(tx, scope.id)) >= places) {
      throw new Refusal('limit_reached', `This ${scope.type} is full, with ${places} riders.`);
    }
    await enrol(tx, newcomer, { role: 'member', sharing: scope.state === 'live' }, now());
    if (scope.type === 'event' && scope.state === 'live') await saveLiveEntry(tx, newcomer);
  });
}

export const joinListedEvent = (context: ServerContext, newcomer: MemberKey): Promise<void> =>
  join(context, newcomer, isOpenToAll);

/** Returns the id of the scope. */
export async function joinByCode(
  context: ServerContext,
  userId: string,
  type: Scope['type'],
  code: string,
): Promise<string> {
  const scope = await findScopeByCode(context.db, code);
  if (!scope) throw new Refusal('not_found', `No ${type} has this code. Check it and try again.`);
  if (scope.type !== type) {
    const kind =
      scope.type === 'group' ? 'a group. Enter it under Groups' : 'an event. Enter it under Events';
    throw new Refusal('not_found', `This code is for ${kind}.`);
  }
  await join(context, { scopeId: scope.id, userId }, (locked) => locked.code === code);
  return scope.id;
}

export const setSharing = (
  { changes }: ServerContext,
  caller: MemberKey,
  sharing: boolean,
): Promise<Membership> =>
  changes.commit(async (tx) => {
    const { scope, member } = await lockAsMember(tx, caller);
    if (member.sharing === sharing) return member;
    if (scope.state !== 'live') {
      throw new Refusal('conflict', 'An event shares positions only while it is live.');
    }
    await updateSharing(tx, caller, sharing);
    if (!sharing) await deleteKeptPosition(tx, caller.userId);
    tx.announce({ kind: 'member', ...caller });
    return { ...member, sharing };
  });

/** Takes a rider out of a locked scope. Their group passes to its longest-standing member. */
export async function dropMember(
  tx: Announcer,
  { id: scopeId, type, ownerId }: ScopeRow,
  userId: string,
  now: number,
): Promise<void> {
  await withdrawAlerts(tx, { scopeId, userId });
  await deleteMember(tx, { scopeId, userId });
  tx.announce({ kind: 'member', scopeId, userId });
  if (type !== 'group' || ownerId !== userId) return;
  const [heir] = await findMembers(tx, [scopeId]);
  if (!heir) return endScope(tx, scopeId, null, now);
  await updateScope(tx, scopeId, { ownerId: heir.userId });
  tx.announce({ kind: 'scope', scopeId });
}

export const leaveScope = ({ changes, now }: ServerContext, caller: MemberKey): Promise<void> =>
  changes.commit(async (tx) => {
    const { scope, member } = await lockAsMember(tx, caller);
    if (member.role === 'organizer' && scope.state !== 'ended') {
      throw new Refusal('conflict', 'End or cancel your event before you leave it.');
    }
    await dropMember(tx, scope, caller.userId, now());
  });

export const removeMember = (
  { changes, now }: ServerContext,
  caller: MemberKey,
  userId: string,
): Promise<void> =>
  changes.commit(async (tx) => {
    const scope = await lockAsOwner(tx, caller);
    if (userId === caller.userId) throw new Refusal('conflict', 'You cannot remove yourself.');
    const removed = { scopeId: scope.id, userId };
    // Also one who has just left, or stepping out for a moment would dodge the removal.
    await insertBan(tx, removed);
    await deleteLiveEntry(tx, removed);
    await deleteDayEntries(tx, removed);
    await keepPositionsIn(tx, scope.id, userId);
    if (await findMember(tx, removed)) await dropMember(tx, scope, userId, now());
  });
