import type { SharedRoute } from '@dustline/core/schemas/scope';
import { JsonText } from '../bulk/jsonText';
import type { Queryable } from '../config/database';

interface RouteCopy {
  scopeId: string;
  /** The id of the rider's own route, from which it was copied. */
  sourceId: string;
  summary: SharedRoute;
}

/** Newest first. */
export const findRouteCopies = (db: Queryable, scopeIds: string[]): Promise<RouteCopy[]> =>
  db.rows(
    `SELECT scope_id AS "scopeId", source_id AS "sourceId", summary FROM shared_routes
     WHERE scope_id = ANY($1) ORDER BY shared_at DESC`,
    [scopeIds],
  );

export async function findSharedRoute(
  db: Queryable,
  scopeId: string,
  id: string,
): Promise<JsonText | undefined> {
  const found = await db.row<{ route: string }>(
    'SELECT route FROM shared_routes WHERE scope_id = $1 AND id = $2',
    [scopeId, id],
  );
  return found && new JsonText(found.route);
}

export const listRoutesSharedBy = (
  db: Queryable,
  userId: string,
): Promise<{ id: string; scopeId: string }[]> =>
  db.rows('SELECT id, scope_id AS "scopeId" FROM shared_routes WHERE owner_id = $1', [userId]);

export async function countBytesSharedBy(db: Queryable, userId: string): Promise<number> {
  const [{ bytes }] = await db.rows<{ bytes: number }>(
    `SELECT coalesce(sum(octet_length(route)), 0)::float8 AS bytes
     FROM shared_routes WHERE owner_id = $1`,
    [userId],
  );
  return bytes;
}

export async function insertRouteCopy(
  db: Queryable,
  { scopeId, sourceId, summary, json }: RouteCopy & { json: string },
): Promise<void> {
  await db.rows(
    `INSERT INTO shared_routes (id, scope_id, owner_id, source_id, summary, route, shared_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [summary.id, scopeId, summary.ownerId, sourceId, summary, json, summary.sharedAt],
  );
}

/** Whether a stored copy differs from this one in nothing but its id. */
export const isSameRoute = async (
  db: Queryable,
  storedId: string,
  { summary, json }: { summary: SharedRoute; json: string },
): Promise<boolean> =>
  !!(await db.row('SELECT FROM shared_routes WHERE id = $1 AND replace(route, id::text, $2) = $3', [
    storedId,
    summary.id,
    json,
  ]));

export async function updateRouteSummary(db: Queryable, summary: SharedRoute): Promise<void> {
  await db.rows('UPDATE shared_routes SET summary = $2 WHERE id = $1', [summary.id, summary]);
}

export async function deleteRouteCopy(db: Queryable, id: string): Promise<void> {
  await db.rows('DELETE FROM shared_routes WHERE id = $1', [id]);
}
