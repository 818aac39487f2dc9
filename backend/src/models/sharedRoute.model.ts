import type { Route } from '@dustline/core/schemas/route';
import type { SharedRoute } from '@dustline/core/schemas/scope';
import type { Queryable } from '../config/database';

interface RouteCopy {
  scopeId: string;
  /** The id of the rider's own route, from which it was copied. */
  sourceId: string;
  outline: SharedRoute;
}

/** Newest first. */
export const findRouteCopies = (db: Queryable, scopeIds: string[]): Promise<RouteCopy[]> =>
  db.rows(
    `SELECT scope_id AS "scopeId", source_id AS "sourceId", outline FROM shared_routes
     WHERE scope_id = ANY($1) ORDER BY shared_at DESC`,
    [scopeIds],
  );

export async function findSharedRoute(
  db: Queryable,
  scopeId: string,
  id: string,
): Promise<Route | undefined> {
  const found = await db.row<{ route: Route }>(
    'SELECT route FROM shared_routes WHERE scope_id = $1 AND id = $2',
    [scopeId, id],
  );
  return found?.route;
}

export const findRoutesSharedBy = (
  db: Queryable,
  userId: string,
): Promise<{ scopeId: string; route: Route }[]> =>
  db.rows('SELECT scope_id AS "scopeId", route FROM shared_routes WHERE owner_id = $1', [userId]);

export async function insertRouteCopy(
  db: Queryable,
  { scopeId, sourceId, outline }: RouteCopy,
  route: Route,
): Promise<void> {
  await db.rows(
    `INSERT INTO shared_routes (id, scope_id, owner_id, source_id, outline, route, shared_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [outline.id, scopeId, outline.ownerId, sourceId, outline, route, outline.sharedAt],
  );
}

export async function deleteRouteCopy(db: Queryable, id: string): Promise<void> {
  await db.rows('DELETE FROM shared_routes WHERE id = $1', [id]);
}
