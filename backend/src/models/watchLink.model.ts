import type { PlannedRoute, WatchLink } from '@dustline/core/schemas/watch';
import type { Queryable } from '../config/database';
import type { MemberKey } from './membership.model';

// $1 is the present moment.
const LINK_FIELDS = `token, scope_id AS "scopeId", expires_at AS "expiresAt",
  extract(epoch FROM expires_at - $1)::float8 AS "expiresInS", route->>'name' AS "routeName"`;

const LIVING_LINKS = `watch_links
  JOIN scopes ON id = scope_id AND state <> 'ended' AND expires_at > $1`;

export const findWatchLinksOf = (db: Queryable, userId: string, now: Date): Promise<WatchLink[]> =>
  db.rows(`SELECT ${LINK_FIELDS} FROM ${LIVING_LINKS} WHERE user_id = $2 ORDER BY created_at`, [
    now,
    userId,
  ]);

export const findWatchLink = (
  db: Queryable,
  token: string,
  now: Date,
): Promise<(MemberKey & { route: PlannedRoute | null }) | undefined> =>
  db.row(
    `SELECT scope_id AS "scopeId", user_id AS "userId", route FROM ${LIVING_LINKS} WHERE token = $2`,
    [now, token],
  );

/** Makes the link from `fresh` if there is none. Then it applies the changes that are given. */
export async function upsertWatchLink(
  tx: Queryable,
  { scopeId, userId }: MemberKey,
  fresh: { token: string; expiresAt: Date },
  { expiresAt, route }: { expiresAt?: Date; route?: PlannedRoute | null },
  now: Date,
): Promise<WatchLink> {
  // One that has expired must stay dead.
  await tx.rows('DELETE FROM watch_links WHERE user_id = $1 AND expires_at <= $2', [userId, now]);
  const [link] = await tx.rows<WatchLink>(
    `INSERT INTO watch_links AS link (scope_id, user_id, token, expires_at, route)
     VALUES ($2, $3, $4, coalesce($6::timestamptz, $5), $7)
     ON CONFLICT (user_id, scope_id) DO UPDATE
     SET expires_at = coalesce($6, link.expires_at), route = CASE WHEN $8 THEN $7 ELSE link.route END
     RETURNING ${LINK_FIELDS}`,
    [now, scopeId, userId, fresh.token, fresh.expiresAt, expiresAt, route, route !== undefined],
  );
  return link;
}

export async function deleteWatchLink(
  tx: Queryable,
  { scopeId, userId }: MemberKey,
): Promise<void> {
  await tx.rows('DELETE FROM watch_links WHERE scope_id = $1 AND user_id = $2', [scopeId, userId]);
}

export async function deleteExpiredWatchLinks(db: Queryable, now: Date): Promise<void> {
  await db.rows('DELETE FROM watch_links WHERE expires_at <= $1', [now]);
}
