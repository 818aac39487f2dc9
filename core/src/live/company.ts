import { distanceM, type LatLon } from '../geo/point';
import type { Scope } from '../schemas/scope';
import { HOUR_MS } from '../time';
import type { Positions } from './roster';
import { memberOf } from './scopes';

export const WITHIN_REACH_M = 25_000;
const TOGETHER_M = 1000;
// Long enough for a dead zone, in which nobody is heard.
export const RECENT_MS = 2 * HOUR_MS;

interface Surroundings {
  riderId: string;
  here?: LatLon;
  positions: Positions;
  /** The scopes with which the rider shares. */
  shared: readonly Scope[];
  now: number;
}

/** Each rider who was lately seen nearby counts, and the nearer the more. */
function companyIn({ id }: Scope, { riderId, here, positions, now }: Surroundings): number {
  return Object.values(positions[id] ?? {})
    .filter(({ userId, ts }) => userId !== riderId && now - ts < RECENT_MS)
    .map((position) => (here ? distanceM(here, position) : 0))
    .filter((apartM) => apartM <= WITHIN_REACH_M)
    .reduce((sum, apartM) => sum + 1 / (1 + apartM / TOGETHER_M) ** 2, 0);
}

/** The group or live event that the rider is most likely out with. */
export function ridingWith(scopes: readonly Scope[], around: Surroundings): Scope | undefined {
  const ranked = scopes.map((scope) => {
    const sharing = Number(around.shared.includes(scope));
    return {
      scope,
      sharing,
      inEvent: scope.type === 'event' ? sharing : 0,
      company: companyIn(scope, around),
      joinedAt: Date.parse(memberOf(scope, around.riderId)?.joinedAt ?? scope.createdAt),
    };
  });
  ranked.sort(
    (a, b) =>
      b.inEvent - a.inEvent ||
      b.company - a.company ||
      b.sharing - a.sharing ||
      b.joinedAt - a.joinedAt,
  );
  return ranked.at(0)?.scope;
}
