import { randomInt } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';
import { isCrew } from '@dustline/core/live/scopes';
import {
  JOIN_CODE_LENGTH,
  type Membership,
  type RideEvent,
  type Scope,
} from '@dustline/core/schemas/scope';
import type { Announcer } from '../config/changeFeed';
import type { Queryable } from '../config/database';
import { keepPositionsIn } from '../models/deadline.model';
import { findMember, stopAllSharing, type MemberKey } from '../models/membership.model';
import { deleteCardsIn } from '../models/riderCard.model';
import { findScopeByCode, lockScope, markScopeEnded, type ScopeRow } from '../models/scope.model';
import { unknownScopeRefusal } from './scopeView.service';

// Without 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V, which riders mistake for each other.
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export async function unusedCode(db: Queryable): Promise<string> {
  const code = Array.from(
    { length: JOIN_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  return (await findScopeByCode(db, code)) ? unusedCode(db) : code;
}

/** Locks a scope that the rider is in. */
export async function lockAsMember(
  tx: Queryable,
  caller: MemberKey,
  type?: Scope['type'],
): Promise<{ scope: ScopeRow; member: Membership }> {
  const scope = await lockScope(tx, caller.scopeId);
  const member = scope && (await findMember(tx, caller));
  if (!member || (type && scope.type !== type)) throw unknownScopeRefusal();
  return { scope, member };
}

/** Locks a group that the rider owns, or an event that they organize. */
export async function lockAsOwner(
  tx: Queryable,
  caller: MemberKey,
  type?: Scope['type'],
): Promise<ScopeRow> {
  const { scope } = await lockAsMember(tx, caller, type);
  if (scope.ownerId === caller.userId) return scope;
  const owner = scope.type === 'group' ? "the group's owner" : "the event's organizer";
  throw new Refusal('forbidden', `Only ${owner} can do this.`);
}

export function refuseIfEnded({ state }: ScopeRow): void {
  if (state === 'ended') throw new Refusal('conflict', 'This event has ended.');
}

export function requireCrew({ role }: Membership): void {
  if (!isCrew(role)) throw new Refusal('forbidden', "Only the event's crew can do this.");
}

export async function readEventMember(db: Queryable, caller: MemberKey): Promise<Membership> {
  const member = await findMember(db, caller);
  if (member?.scopeType !== 'event') throw unknownScopeRefusal();
  return member;
}

/** Ends an event or deletes a group, with its sharing and cards. Open alerts still reach its riders. */
export async function endScope(
  tx: Announcer,
  scopeId: string,
  reason: RideEvent['endReason'],
  now: number,
): Promise<void> {
  await markScopeEnded(tx, scopeId, reason, new Date(now));
  await keepPositionsIn(tx, scopeId);
  await stopAllSharing(tx, scopeId);
  await deleteCardsIn(tx, scopeId);
  tx.announce({ kind: 'scope', scopeId });
}
