import type { ServerContext } from '../config/context';
import type { Change } from '../models/change.model';
import { findMembers } from '../models/membership.model';
import { recordReceipts } from '../services/sos.service';
import { AlertBroadcaster } from './alertBroadcaster';
import { Community } from './community';
import { OnlineRiders } from './onlineRiders';
import { Rooms } from './rooms';
import { ScopeBroadcaster } from './scopeBroadcaster';
import { batching } from './batching';

const RECEIPTS_GATHER_MS = 50;

/** What one server keeps in memory for its sockets. Nothing confirmed is lost with it. */
export interface LiveState {
  context: ServerContext;
  riders: OnlineRiders;
  rooms: Rooms;
  community: Community;
  scopeBroadcaster: ScopeBroadcaster;
  alertBroadcaster: AlertBroadcaster;
  /** Every receiver's phone answers at the same moment, so receipts are written together. */
  recordReceipt(alertId: string, userId: string): Promise<void>;
}

export function createLiveState(context: ServerContext): LiveState {
  const riders = new OnlineRiders(context);
  const rooms = new Rooms(context, riders);
  return {
    context,
    riders,
    rooms,
    community: new Community(context, riders, rooms),
    scopeBroadcaster: new ScopeBroadcaster(context, riders, rooms),
    alertBroadcaster: new AlertBroadcaster(context, riders),
    recordReceipt: batching(
      (alertId, userIds) => recordReceipts(context, alertId, userIds),
      RECEIPTS_GATHER_MS,
    ),
  };
}

export async function applyChange(
  { context, riders, scopeBroadcaster, alertBroadcaster }: LiveState,
  change: Change,
): Promise<void> {
  switch (change.kind) {
    case 'signedOut':
      return riders.signOut(change.sessionId);
    case 'visibility':
      return riders.refresh(change.userId);
    case 'scope':
      return scopeBroadcaster.scopeChanged(change.scopeId);
    case 'joined':
    case 'member':
      return scopeBroadcaster.memberChanged(change, change.kind === 'joined');
    case 'positionRemoved':
      return scopeBroadcaster.positionRemoved(change);
    case 'quick':
      return scopeBroadcaster.quickMessageSent(change.scopeId, change.messageId);
    case 'announcement':
      return scopeBroadcaster.announcementMade(change.scopeId, change.announcementId);
    case 'cards':
      return scopeBroadcaster.cardsChanged(change.scopeId);
    case 'safety':
      return riders.send(change.userId, { type: 'safety' });
    case 'overdue':
      // Not through its room, which an event that has ended may not have.
      for (const { userId } of await findMembers(context.db, [change.scopeId])) {
        riders.send(userId, { type: 'safety' });
      }
      return;
    case 'sos':
    case 'sos:ack':
    case 'sos:received':
      return alertBroadcaster.alertChanged(change);
    case 'sos:open':
      return alertBroadcaster.sendOpenAlerts(change.userId, (list) =>
        riders.send(change.userId, list),
      );
  }
}
