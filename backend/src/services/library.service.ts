import type { ResponseData } from '@dustline/core/api/endpoint';
import { Refusal } from '@dustline/core/api/errors';
import type { libraryApi, Piece } from '@dustline/core/api/library';
import { compareVersions } from '@dustline/core/library/versions';
import { PIECE_CHARS, type SentVersion } from '@dustline/core/schemas/library';
import { DAY_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';
import {
  countPieces,
  findPiece,
  findVersion,
  insertPiece,
  keepOnlyContent,
  listChanges,
  listPieces,
  measureLibrary,
  putVersion,
  sumVersions,
  type ContentKey,
} from '../models/library.model';
import { lockUser } from '../models/user.model';
import { signedOutRefusal } from './session.service';

const CHANGES_PER_PAGE = 100;
const UPLOAD_LIFETIME_MS = 14 * DAY_MS;
/** For each rider. Records count the deleted items too. */
const QUOTA = { items: 10_000, records: 100_000, bytes: 2e9 };

export async function readChanges(
  { db }: ServerContext,
  ownerId: string,
  after: number,
): Promise<ResponseData<typeof libraryApi.changes>> {
  const changes = await listChanges(db, ownerId, after, CHANGES_PER_PAGE);
  return {
    versions: changes.map(({ changeNumber: _changeNumber, ...version }) => version),
    cursor: changes.at(-1)?.changeNumber ?? after,
    more: changes.length === CHANGES_PER_PAGE,
    checksum: await sumVersions(db, ownerId),
  };
}

export async function readPiece(
  { db }: ServerContext,
  key: ContentKey,
  index: number,
): Promise<{ text: string }> {
  const piece = await findPiece(db, key, index);
  if (!piece) throw new Refusal('not_found', 'That version has been replaced or deleted.');
  return piece;
}

async function requireRoom(
  tx: Queryable,
  ownerId: string,
  offered: SentVersion,
  held: SentVersion | undefined,
): Promise<void> {
  // A full account can still rename and delete.
  if (held && offered.pieceCount <= held.pieceCount) return;
  const { items, records, bytes } = await measureLibrary(tx, ownerId);
  const full = bytes >= QUOTA.bytes || (!held?.contentId && items >= QUOTA.items);
  if (offered.contentId && full) {
    throw new Refusal(
      'limit_reached',
      'An account holds up to 10,000 routes and trips, or 2 GB. Delete some to sync more.',
    );
  }
  if (!held && records >= QUOTA.records) {
    throw new Refusal('limit_reached', 'An account can create 100,000 routes and trips in all.');
  }
}

/** Takes a version only if it follows the one that is held, so any call can safely be repeated. */
export const takeOffer = (
  { bulk, db, now }: ServerContext,
  ownerId: string,
  offered: SentVersion,
  piece: Piece | undefined,
): Promise<ResponseData<typeof libraryApi.offer>> =>
  db.transaction(async (tx) => {
    // A rider's changes thus commit in the order of their numbers, and no cursor can pass one by.
    if (!(await lockUser(tx, ownerId))) throw signedOutRefusal();
    const held = await findVersion(tx, ownerId, offered.id);
    if (held && compareVersions(offered, held) !== 'newer') return { held };

    const key = { ownerId, ...offered };
    let nextPiece = await countPieces(tx, key);
    if (nextPiece === 0) await requireRoom(tx, ownerId, offered, held);
    if (piece?.index === nextPiece && nextPiece < offered.pieceCount) {
      nextPiece++;
      if (nextPiece < offered.pieceCount && piece.text.length < PIECE_CHARS) {
        throw new Refusal('invalid_input', 'Only the last piece may be short.');
      }
      await insertPiece(tx, key, piece, new Date(now() + UPLOAD_LIFETIME_MS));
    }
    if (nextPiece < offered.pieceCount) return { nextPiece };

    const json = offered.contentId && (await listPieces(tx, key)).join('');
    if (json !== null && !(await bulk.run('isLibraryItem', json, offered))) {
      throw new Refusal('invalid_input', `The server cannot read this ${offered.kind}.`);
    }
    await putVersion(tx, ownerId, offered, now());
    await keepOnlyContent(tx, key);
    return { held: offered };
  });
