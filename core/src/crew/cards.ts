import { isCrew, memberOf, type Scopes } from '../live/scopes';
import type { RiderCard } from '../schemas/riderCard';
import type { RideEvent, Scope } from '../schemas/scope';
import { DAY_MS } from '../time';

/** A phone with no signal cannot hear that the event has ended, so after this it takes it to have. */
const UNCONFIRMED_MS = 2 * DAY_MS;

/** The rider cards on a crew's phone, by event. */
export type HeldCards = Record<string, { byRider: Record<string, RiderCard>; fetchedAt: number }>;

export const maySeeCards = (scope: Scope | undefined, riderId: string): scope is RideEvent =>
  scope?.type === 'event' && scope.state !== 'ended' && isCrew(memberOf(scope, riderId)?.role);

/** Those that the rider may still have. It gives back the same object if that is all of them. */
export function allowedCards(
  held: HeldCards,
  scopes: Scopes,
  riderId: string,
  now: number,
): HeldCards {
  const allowed: HeldCards = {};
  let isWhole = true;
  for (const [eventId, { byRider, fetchedAt }] of Object.entries(held)) {
    const event = scopes[eventId];
    const cards = Object.entries(byRider);
    if (maySeeCards(event, riderId)) {
      const lastStartAt = Date.parse(event.days[event.days.length - 1].startAt);
      const memberIds = new Set(event.members.map(({ userId }) => userId));
      if (now < Math.max(fetchedAt, lastStartAt) + UNCONFIRMED_MS) {
        allowed[eventId] = {
          fetchedAt,
          byRider: Object.fromEntries(cards.filter(([userId]) => memberIds.has(userId))),
        };
      }
    }
    isWhole &&= eventId in allowed && Object.keys(allowed[eventId].byRider).length === cards.length;
  }
  return isWhole ? held : allowed;
}
