import type { LivePosition } from '../api/positionBatch';
import type { Membership, Scope } from '../schemas/scope';
import { presenceOf } from './presence';
import { isCrew } from './scopes';

/** By scope, then by rider. */
export type Positions = Record<string, Record<string, LivePosition>>;

export interface PlacedRider {
  member: Membership;
  position: LivePosition;
}

/** Everyone who shares a position in these scopes, once: where last seen, and in their top role. */
export function placedRiders(scopes: readonly Scope[], positions: Positions): PlacedRider[] {
  const riders = new Map<string, PlacedRider>();
  for (const member of scopes.flatMap(({ members }) => members)) {
    const position = positions[member.scopeId]?.[member.userId];
    if (!position || !member.sharing) continue;
    const known = riders.get(member.userId);
    riders.set(member.userId, {
      member: known && isCrew(known.member.role) ? known.member : member,
      position: known && known.position.ts >= position.ts ? known.position : position,
    });
  }
  return [...riders.values()];
}

const ROLE_ORDER = ['organizer', 'sweeper', 'member'];

const byRoleAndName = (a: Membership, b: Membership): number =>
  ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role) ||
  (a.displayName.toLowerCase() < b.displayName.toLowerCase() ? -1 : 1);

/** A scope's members by what is known of them. The `unseen` have no position at all. */
export function rollCall(
  scope: Scope,
  positions: Positions,
  now: number,
): { live: PlacedRider[]; silent: PlacedRider[]; unseen: Membership[] } {
  const placed = placedRiders([scope], positions).sort((a, b) => byRoleAndName(a.member, b.member));
  const seen = new Set(placed.map(({ member }) => member));
  const isLive = ({ position }: PlacedRider): boolean => presenceOf(position.ts, now) === 'live';
  return {
    live: placed.filter(isLive),
    silent: placed.filter((rider) => !isLive(rider)),
    unseen: scope.members.filter((member) => !seen.has(member)).sort(byRoleAndName),
  };
}
