import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { ResponseData } from '@dustline/core/api/endpoint';
import { Refusal } from '@dustline/core/api/errors';
import type { libraryApi, Piece } from '@dustline/core/api/library';
import { compareVersions } from '@dustline/core/library/versions';
import { PIECE_CHARS, type SentVersion } from '@dustline/core/schemas/library';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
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

type Receipt = ResponseData<typeof libraryApi.offer>;

interface Offer {
  ownerId: string;
  offered: SentVersion;
  piece: Piece | undefined;
}

/** Otherwise repeating one short piece would have a long item read again and again. */
const unreadableOffers = new LRUCache<string, true>({ max: 1000, ttl: MINUTE_MS });

/** False if pieces have gone since they were counted. A phone takes a refusal as final. */
async function checkContent(
  { bulk }: ServerContext,
  db: Queryable,
  { ownerId, offered, piece }: Offer,
): Promise<boolean> {
  const key = hash('sha256', JSON.stringify([ownerId, offered, piece]));
  if (!unreadableOffers.has(key)) {
    const pieces = await listPieces(db, { ownerId, ...offered });
    if (piece?.index === pieces.length && pieces.length < offered.pieceCount)
      pieces.push(piece.text);
    if (pieces.length < offered.pieceCount) return false;
    if (await bulk.run('isLibraryItem', pieces.join(''), offered)) return true;
    unreadableOffers.set(key, true);
  }
  throw new Refusal('invalid_input', `The server cannot read this ${offered.kind}.`);
}

/** If the offer would make its version whole, this only counts the pieces that are stored. */
async function takeUnlessWhole(
  { now }: ServerContext,
  tx: Queryable,
  { ownerId, offered, piece }: Offer,
): Promise<Receipt | { stored: number }> {
  // A rider's changes thus commit in the order of their numbers, and no cursor can pass one by.
  if (!(await lockUser(tx, ownerId))) throw signedOutRefusal();
  const held = await findVersion(tx, ownerId, offered.id);
  if (held && compareVersions(offered, held) !== 'newer') return { held };

  const key = { ownerId, ...offered };
  const stored = await countPieces(tx, key);
  if (stored === 0) await requireRoom(tx, ownerId, offered, held);
  const isNext = piece?.index === stored;
  const nextPiece = isNext ? stored + 1 : stored;
  if (nextPiece >= offered.pieceCount) return { stored };
  if (isNext) {
    if (piece.text.length < PIECE_CHARS) {
      throw new Refusal('invalid_input', 'Only the last piece may be short.');
    }
    await insertPiece(tx, key, piece, new Date(now() + UPLOAD_LIFETIME_MS));
  }
  return { nextPiece };
}

async function takeWhole(
  { now }: ServerContext,
  tx: Queryable,
  { ownerId, offered, piece }: Offer,
  stored: number,
): Promise<Receipt> {
  const key = { ownerId, ...offered };
  if (piece && stored < offered.pieceCount) await insertPiece(tx, key, piece, new Date(now()));
  await putVersion(tx, ownerId, offered, now());
  await keepOnlyContent(tx, key);
  return { held: offered };
}

/** Takes a version only if it follows the one that is held, so any call can safely be repeated. */
export async function takeOffer(
  context: ServerContext,
  ownerId: string,
  offered: SentVersion,
  piece: Piece | undefined,
): Promise<Receipt> {
  const { caller, db, queues } = context;
  const offer = { ownerId, offered, piece };
  const receipt = await db.transaction(async (tx) => {
    const taken = await takeUnlessWhole(context, tx, offer);
    if (!('stored' in taken)) return taken;
    if (Math.max(taken.stored, offered.pieceCount) > 1) return undefined;
    if (offered.contentId && !(await checkContent(context, tx, offer))) return { nextPiece: 0 };
    return takeWhole(context, tx, offer, taken.stored);
  });
  if (receipt) return receipt;

  // A long item is read with no connection or lock held, and once for all repeats of its last piece.
  return queues.finishedUploads.runOnce(caller, JSON.stringify(offer), async () => {
    const isChecked = await checkContent(context, db, offer);
    return db.transaction(async (tx) => {
      const taken = await takeUnlessWhole(context, tx, offer);
      if (!('stored' in taken)) return taken;
      if (!isChecked) return { nextPiece: offered.pieceCount - 1 };
      return takeWhole(context, tx, offer, taken.stored);
    });
  });
}
