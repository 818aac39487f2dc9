import { createHash } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';
import {
  WATCH_HOURS,
  type PlannedRoute,
  type WatchLink,
  type WatchState,
} from '@dustline/core/schemas/watch';
import { HOUR_MS, SECOND_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';
import { findMailedLink } from '../models/contactAlert.model';
import type { MemberKey } from '../models/membership.model';
import { findUser } from '../models/user.model';
import { deleteWatchLink, findWatchLink, upsertWatchLink } from '../models/watchLink.model';
import { followLink, newLinkToken } from './linkToken';
import { lockAsMember } from './scope.service';
import { readSituation, type Situation } from './situation.service';

export const openWatchLink = (
  { changes, now }: ServerContext,
  caller: MemberKey,
  { hours, route }: { hours?: number | null; route?: PlannedRoute | null },
): Promise<WatchLink> =>
  changes.commit(async (tx) => {
    const { scope } = await lockAsMember(tx, caller);
    if (scope.state === 'ended') throw new Refusal('conflict', 'This event has ended.');
    const inHours = (count: number): Date => new Date(now() + count * HOUR_MS);
    const fresh = { token: newLinkToken(), expiresAt: inHours(WATCH_HOURS.usual) };
    const expiresAt = hours ? inHours(hours) : undefined;
    tx.announce({ kind: 'safety', userId: caller.userId });
    return upsertWatchLink(tx, caller, fresh, { expiresAt, route }, inHours(0));
  });

export const revokeWatchLink = ({ changes }: ServerContext, caller: MemberKey): Promise<void> =>
  changes.commit(async (tx) => {
    await lockAsMember(tx, caller);
    await deleteWatchLink(tx, caller);
    tx.announce({ kind: 'safety', userId: caller.userId });
  });

/**
 * A rider's own link shows what they share with its group or event. One that was mailed shows what
 * they share with any, but only during an SOS or while they are overdue.
 */
async function findWatchState(
  db: Queryable,
  token: string,
  now: number,
): Promise<WatchState | undefined> {
  const own = await findWatchLink(db, token, new Date(now));
  const link = own ?? (await findMailedLink(db, token, new Date(now)));
  const rider = link && (await findUser(db, link.userId));
  if (!rider) return undefined;
  const situation = await readSituation(db, rider.id, own?.scopeId);
  const isOver = !own && !situation.sos && !situation.deadline?.overdue;
  const { isSharing, place, sos, deadline }: Partial<Situation> = isOver ? {} : situation;
  const route = own ? own.route : deadline?.route;
  const agoS = (moment: number): number => Math.max(0, now - moment) / SECOND_MS;
  return {
    name: rider.displayName,
    vehicle: rider.vehicle,
    units: rider.units,
    status: isOver ? 'over' : isSharing ? 'sharing' : 'not-sharing',
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    fixAgoS: place ? agoS(place.ts) : null,
    batteryPct: place?.batteryPct ?? null,
    route: route ? { ...route, id: createHash('sha1').update(route.polyline).digest('hex') } : null,
    sos: sos
      ? {
          heldAgoS: agoS(Date.parse(sos.heldAt)),
          reason: sos.reason,
          acknowledged: sos.acknowledged,
        }
      : null,
    backBy: deadline ? { dueAt: deadline.dueAt, overdue: deadline.overdue } : null,
  };
}

export async function readWatchState(
  { db, now }: ServerContext,
  token: string,
  knownRouteId?: string,
): Promise<WatchState> {
  const state = await followLink(token, () =>
    db.transaction((tx) => findWatchState(tx, token, now())),
  );
  if (state.route?.id === knownRouteId) delete state.route?.polyline;
  return state;
}
