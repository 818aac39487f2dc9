import type { ServerContext } from '../config/context';
import type { Queryable } from '../config/database';
import { findAnnouncementsBy, findReceiptsOf } from '../models/announcement.model';
import { deleteLogEntriesNaming } from '../models/change.model';
import { findBlocked, findPresence } from '../models/community.model';
import { findDayEntriesOf } from '../models/dayEntry.model';
import { anonymizeLiveEntries, findLiveEntriesOf } from '../models/liveEntry.model';
import { findScopeIdsOf } from '../models/membership.model';
import { findPositionsOf } from '../models/position.model';
import { findQuickMessages } from '../models/quickMessage.model';
import { findCardsOf } from '../models/riderCard.model';
import { deleteScopesOnlyOf, lockScope } from '../models/scope.model';
import { findAccountState } from '../models/session.model';
import { findAlertsFor, findReceiversOfOpenAlerts } from '../models/sos.model';
import { lockUser } from '../models/user.model';
import { callOffEvent } from './event.service';
import { dropMember } from './membership.service';
import { loadScopes } from './scopeView.service';

/** Hands a rider's groups on and ends their events, then runs `erase` in the same transaction. */
export const withdrawRider = (
  { changes, now }: ServerContext,
  userId: string,
  erase: (tx: Queryable) => Promise<void>,
): Promise<void> =>
  changes.commit(async (tx) => {
    // From here on the rider can found and join nothing, so no group is left without an owner.
    await lockUser(tx, userId);
    // Not even the change log may name them, so it is told only of sessions and whole scopes.
    await deleteLogEntriesNaming(tx, userId);
    const unannounced = { ...tx, announce() {} };
    for (const sessionId of (await findAccountState(tx, userId)).sessionIds) {
      tx.announce({ kind: 'signedOut', sessionId });
    }
    for (const receiverId of await findReceiversOfOpenAlerts(tx, userId)) {
      tx.announce({ kind: 'sos:open', userId: receiverId });
    }
    // In a fixed order, so that two riders who go at once do not deadlock.
    for (const scopeId of (await findScopeIdsOf(tx, userId, 'unended')).sort()) {
      const scope = await lockScope(tx, scopeId);
      if (!scope) continue;
      await dropMember(unannounced, scope, userId, now());
      if (scope.type === 'event' && scope.ownerId === userId) {
        await callOffEvent(unannounced, scope, 'organizer-left', now());
      }
      tx.announce({ kind: 'scope', scopeId });
    }
    await deleteScopesOnlyOf(tx, userId);
    await anonymizeLiveEntries(tx, userId);
    await erase(tx);
  });

/** What the server holds about a rider's riding with others, and nothing of those others' own. */
export async function togetherDataOf(
  { db, now }: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const scopeIds = await findScopeIdsOf(db, userId, 'all');
  const scopes = (await loadScopes(db, scopeIds)).map(({ members, ...scope }) => ({
    ...scope,
    visitors: undefined,
    announcements: undefined,
    membership: members.find((member) => member.userId === userId),
  }));
  const alerts = await findAlertsFor(db, userId, 'all', new Date(now()));
  const isOwn = ({ senderId }: { senderId: string }): boolean => senderId === userId;
  return {
    groups: scopes.filter(({ type }) => type === 'group'),
    events: scopes.filter(({ type }) => type === 'event'),
    liveEventEntries: await findLiveEntriesOf(db, userId),
    eventDays: await findDayEntriesOf(db, userId),
    riderCards: await findCardsOf(db, userId),
    announcements: await findAnnouncementsBy(db, userId),
    announcementsReceived: await findReceiptsOf(db, userId),
    lastPositions: await findPositionsOf(db, userId),
    quickMessages: (await findQuickMessages(db, scopeIds, now())).filter(isOwn),
    sosAlerts: alerts.filter(isOwn),
    acknowledgedAlertIds: alerts.filter(({ acks }) => acks.includes(userId)).map(({ id }) => id),
    communityPresence: (await findPresence(db, userId)) ?? null,
    blockedRiders: await findBlocked(db, userId),
  };
}
