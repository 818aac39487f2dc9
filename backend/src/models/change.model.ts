import type { Database, Queryable } from '../config/database';

export interface AlertChange {
  kind: 'sos' | 'sos:ack' | 'sos:received';
  alertId: string;
  /** It was closed in some scope, which is the last that the riders there hear of it. */
  closing?: boolean;
}

/** Names what changed, never its content: whoever applies it reads the present state. */
export type Change =
  | { kind: 'signedOut'; sessionId: string }
  | { kind: 'visibility'; userId: string }
  | { kind: 'scope' | 'cards'; scopeId: string }
  | { kind: 'joined' | 'member' | 'positionRemoved'; scopeId: string; userId: string }
  | { kind: 'quick'; scopeId: string; messageId: string }
  | { kind: 'announcement'; scopeId: string; announcementId: string }
  | { kind: 'safety'; userId: string }
  | { kind: 'overdue'; scopeId: string }
  | AlertChange
  | { kind: 'sos:open'; userId: string };

export interface LogEntry {
  id: string;
  changes: Change[];
}

export async function insertLogEntry(db: Queryable, { id, changes }: LogEntry): Promise<void> {
  await db.rows('INSERT INTO change_log (id, changes) VALUES ($1, $2)', [
    id,
    JSON.stringify(changes),
  ]);
}

/**
 * The entries committed since an earlier call's snapshot. Transactions do not commit in the order
 * of any serial number, so a cursor on one would skip entries.
 */
export async function findLogEntriesSince(
  db: Database,
  snapshot: string | null,
): Promise<{ snapshot: string; entries: LogEntry[] }> {
  const found = await db.lookUp<{ snapshot: string; entries: LogEntry[] }>(
    `SELECT pg_current_snapshot()::text AS snapshot, ARRAY(
       SELECT json_build_object('id', id, 'changes', changes) FROM change_log
       WHERE transaction_id >= pg_snapshot_xmin($1) AND NOT pg_visible_in_snapshot(transaction_id, $1)
       ORDER BY transaction_id
     ) AS entries`,
    [snapshot],
  );
  return found!;
}

export async function deleteLogEntriesNaming(db: Queryable, userId: string): Promise<void> {
  await db.rows('DELETE FROM change_log WHERE strpos(changes::text, $1) > 0', [userId]);
}

export async function deleteOldLogEntries(db: Queryable): Promise<void> {
  await db.rows(`DELETE FROM change_log WHERE logged_at < now() - interval '1 hour'`);
}
