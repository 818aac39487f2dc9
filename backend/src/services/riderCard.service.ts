import type { RiderCard } from '@dustline/core/schemas/riderCard';
import type { ServerContext } from '../config/context';
import type { MemberKey } from '../models/membership.model';
import { deleteCard, findCardsIn, findCardsOf, saveCard } from '../models/riderCard.model';
import { lockAsMember, readEventMember, refuseIfEnded, requireCrew } from './scope.service';

/** With null, takes the card back. */
export const setOwnCard = (
  { changes }: ServerContext,
  caller: MemberKey,
  card: RiderCard | null,
): Promise<void> =>
  changes.commit(async (tx) => {
    // Locked, so that no card slips in behind the event's end.
    const { scope } = await lockAsMember(tx, caller, 'event');
    if (card) refuseIfEnded(scope);
    await (card ? saveCard(tx, caller, card) : deleteCard(tx, caller));
    tx.announce({ kind: 'cards', scopeId: scope.id });
  });

export async function readOwnCard(
  { db }: ServerContext,
  caller: MemberKey,
): Promise<RiderCard | null> {
  await readEventMember(db, caller);
  const cards = await findCardsOf(db, caller.userId);
  return cards.find(({ eventId }) => eventId === caller.scopeId)?.card ?? null;
}

export async function readCards(
  { db }: ServerContext,
  caller: MemberKey,
): Promise<Record<string, RiderCard>> {
  requireCrew(await readEventMember(db, caller));
  const cards = await findCardsIn(db, caller.scopeId);
  return Object.fromEntries(cards.map(({ userId, card }) => [userId, card]));
}
