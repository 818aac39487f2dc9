import type { RiderCard } from '@dustline/core/schemas/riderCard';
import type { Queryable } from '../config/database';
import type { MemberKey } from './membership.model';

export async function saveCard(
  db: Queryable,
  { scopeId, userId }: MemberKey,
  card: RiderCard,
): Promise<void> {
  await db.rows(
    `INSERT INTO rider_cards VALUES ($1, $2, $3)
     ON CONFLICT (scope_id, user_id) DO UPDATE SET card = $3`,
    [scopeId, userId, card],
  );
}

export const findCardsIn = (
  db: Queryable,
  scopeId: string,
): Promise<{ userId: string; card: RiderCard }[]> =>
  db.rows('SELECT user_id AS "userId", card FROM rider_cards WHERE scope_id = $1', [scopeId]);

export const findCardsOf = (
  db: Queryable,
  userId: string,
): Promise<{ eventId: string; card: RiderCard }[]> =>
  db.rows('SELECT scope_id AS "eventId", card FROM rider_cards WHERE user_id = $1', [userId]);

export async function deleteCard(db: Queryable, { scopeId, userId }: MemberKey): Promise<void> {
  await db.rows('DELETE FROM rider_cards WHERE scope_id = $1 AND user_id = $2', [scopeId, userId]);
}

export async function deleteCardsIn(db: Queryable, scopeId: string): Promise<void> {
  await db.rows('DELETE FROM rider_cards WHERE scope_id = $1', [scopeId]);
}
