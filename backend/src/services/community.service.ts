import type { NearbyRider } from '@dustline/core/api/community';
import { Refusal } from '@dustline/core/api/errors';
import {
  communityCellOf,
  neighbourhoodOf,
  roughAgeS,
} from '@dustline/core/community/neighbourhood';
import type { LatLon } from '@dustline/core/geo/point';
import { POSITION_LIFETIME_MS } from '@dustline/core/live/heldPosition';
import type { ServerContext } from '../config/context';
import {
  findBlocked,
  findRidersInCells,
  insertBlock,
  savePresences,
} from '../models/community.model';

const MAX_NEARBY = 100;
const MAX_BLOCKS = 1000;

export async function listNearbyRiders(
  context: ServerContext,
  userId: string,
  point: LatLon,
): Promise<NearbyRider[]> {
  const now = context.now();
  await savePresences(context.db, [
    { userId, cell: communityCellOf(point), seenAt: new Date(now) },
  ]);
  const distances = neighbourhoodOf(point);
  const riders = await findRidersInCells(
    context.db,
    userId,
    [...distances.keys()],
    new Date(now - POSITION_LIFETIME_MS),
    MAX_NEARBY,
  );
  return riders.map(({ cell, seenAt, ...card }) => ({
    ...card,
    roughDistanceM: distances.get(cell)!,
    lastSeenAgoS: roughAgeS(now - Date.parse(seenAt)),
  }));
}

export async function blockRider(
  { db }: ServerContext,
  userId: string,
  otherId: string,
): Promise<void> {
  if ((await findBlocked(db, userId)).length >= MAX_BLOCKS) {
    throw new Refusal('limit_reached', `You can block ${MAX_BLOCKS} riders. Unblock one first.`);
  }
  if (!(await insertBlock(db, userId, otherId))) {
    throw new Refusal('not_found', 'This rider is no longer in the community.');
  }
}
