import type { Piece } from '@dustline/core/api/library';
import type { SentVersion } from '@dustline/core/schemas/library';
import type { Queryable } from '../config/database';

export interface ContentKey extends Pick<SentVersion, 'id' | 'contentId'> {
  ownerId: string;
}

const VERSION_FIELDS = `id, kind, edits, enrichments,
  content_id AS "contentId", piece_count AS "pieceCount"`;
const PIECES_AT_ONCE = 4;
const OF_CONTENT = 'owner_id = $1 AND item_id = $2 AND content_id = $3';

const keyValues = ({ ownerId, id, contentId }: ContentKey): unknown[] => [ownerId, id, contentId];

export const findVersion = (
  db: Queryable,
  ownerId: string,
  id: string,
): Promise<SentVersion | undefined> =>
  db.row(`SELECT ${VERSION_FIELDS} FROM library_items WHERE owner_id = $1 AND id = $2`, [
    ownerId,
    id,
  ]);

export const listChanges = (
  db: Queryable,
  ownerId: string,
  after: number,
  limit: number,
): Promise<(SentVersion & { changeNumber: number })[]> =>
  db.rows(
    `SELECT ${VERSION_FIELDS}, change_number::float8 AS "changeNumber" FROM library_items
     WHERE owner_id = $1 AND change_number > $2 ORDER BY change_number LIMIT $3`,
    [ownerId, after, limit],
  );

export async function sumVersions(db: Queryable, ownerId: string): Promise<number> {
  const [{ checksum }] = await db.rows<{ checksum: number }>(
    `SELECT coalesce(sum(('x' || edits[cardinality(edits)])::bit(32)::bigint + enrichments), 0)::float8
       AS checksum
     FROM library_items WHERE owner_id = $1`,
    [ownerId],
  );
  return checksum;
}

/** Change numbers keep up with the clock, so that cursors still hold after a backup is restored. */
export async function putVersion(
  db: Queryable,
  ownerId: string,
  { id, kind, edits, enrichments, contentId, pieceCount }: SentVersion,
  nowMs: number,
): Promise<void> {
  await db.rows(
    `INSERT INTO library_items
       (owner_id, id, kind, edits, enrichments, content_id, piece_count, change_number)
     VALUES ($1, $2, $3, $4, $5, $6, $7,
       (SELECT greatest(max(change_number) + 1, $8) FROM library_items WHERE owner_id = $1))
     ON CONFLICT (owner_id, id) DO UPDATE SET kind = $3, edits = $4, enrichments = $5,
       content_id = $6, piece_count = $7, change_number = excluded.change_number`,
    [ownerId, id, kind, edits, enrichments, contentId, pieceCount, nowMs],
  );
}

export async function measureLibrary(
  db: Queryable,
  ownerId: string,
): Promise<{ items: number; records: number; bytes: number }> {
  const [usage] = await db.rows<{ items: number; records: number; bytes: number }>(
    `SELECT count(content_id)::int AS items, count(*)::int AS records,
       (SELECT coalesce(sum(octet_length(text)), 0)::float8
        FROM library_pieces WHERE owner_id = $1) AS bytes
     FROM library_items WHERE owner_id = $1`,
    [ownerId],
  );
  return usage;
}

/** Up to the first that is missing, since each piece of half an upload expires by itself. */
export async function countPieces(db: Queryable, key: ContentKey): Promise<number> {
  const [{ count }] = await db.rows<{ count: number }>(
    `SELECT count(*)::int FROM (
       SELECT index, row_number() OVER (ORDER BY index) FROM library_pieces WHERE ${OF_CONTENT}
     ) AS piece WHERE index = row_number - 1`,
    keyValues(key),
  );
  return count;
}

export async function insertPiece(
  db: Queryable,
  key: ContentKey,
  { index, text }: Piece,
  expiresAt: Date,
): Promise<void> {
  await db.rows(
    `INSERT INTO library_pieces (owner_id, item_id, content_id, index, text, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [...keyValues(key), index, text, expiresAt],
  );
}

export const findPiece = (
  db: Queryable,
  key: ContentKey,
  index: number,
): Promise<{ text: string } | undefined> =>
  db.row(`SELECT text FROM library_pieces WHERE ${OF_CONTENT} AND index = $4`, [
    ...keyValues(key),
    index,
  ]);

/** Up to the first that is missing. Decoding a long item's all at once would hold the main thread. */
export async function listPieces(db: Queryable, key: ContentKey): Promise<string[]> {
  const texts: string[] = [];
  for (;;) {
    const pieces = await db.rows<Piece>(
      `SELECT index, text FROM library_pieces WHERE ${OF_CONTENT} AND index >= $4 ORDER BY index LIMIT $5`,
      [...keyValues(key), texts.length, PIECES_AT_ONCE],
    );
    for (const { index, text } of pieces) {
      if (index > texts.length) return texts;
      texts.push(text);
    }
    if (pieces.length < PIECES_AT_ONCE) return texts;
  }
}

/** Keeps this content for good, and drops every other content of its item. */
export async function keepOnlyContent(db: Queryable, key: ContentKey): Promise<void> {
  await db.rows(
    `WITH kept AS (UPDATE library_pieces SET expires_at = NULL WHERE ${OF_CONTENT})
     DELETE FROM library_pieces
     WHERE owner_id = $1 AND item_id = $2 AND content_id IS DISTINCT FROM $3`,
    keyValues(key),
  );
}

export async function deleteAbandonedPieces(db: Queryable, now: Date): Promise<void> {
  await db.rows('DELETE FROM library_pieces WHERE expires_at <= $1', [now]);
}
