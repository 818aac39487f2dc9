import type { ServerContext } from '../config/context';
import type { Change } from '../models/change.model';
import { recordReceipts } from '../services/sos.service';
import { AlertNews } from './alertNews';
import { Community } from './community';
import { OnlineRiders } from './onlineRiders';
import { Rooms } from './rooms';
import { ScopeNews } from './scopeNews';
import { gathering } from './turns';

const RECEIPTS_GATHER_MS = 50;

/** What one server keeps in memory for its sockets. Nothing confirmed is lost with it. */
export interface LiveState {
  context: ServerContext;
  riders: OnlineRiders;
  rooms: Rooms;
  community: Community;
  scopeNews: ScopeNews;
  alertNews: AlertNews;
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
    scopeNews: new ScopeNews(context, riders, rooms),
    alertNews: new AlertNews(context, riders),
    recordReceipt: gathering(
      (alertId, userIds) => recordReceipts(context, alertId, userIds),
      RECEIPTS_GATHER_MS,
    ),
  };
}

export async function applyChange(
  { riders, scopeNews, alertNews }: LiveState,
  change: Change,
): Promise<void> {
  switch (change.kind) {
    case 'signedOut':
      return riders.signOut(change.sessionId);
    case 'visibility':
      return riders.refresh(change.userId);
    case 'scope':
      return scopeNews.scopeChanged(change.scopeId);
    case 'joined':
    case 'member':
      return scopeNews.memberChanged(change, change.kind === 'joined');
    case 'positionRemoved':
      return scopeNews.positionRemoved(change);
    case 'quick':
      return scopeNews.quickMessageSent(change.scopeId, change.messageId);
    case 'sos':
    case 'sos:ack':
    case 'sos:received':
      return alertNews.alertChanged(change);
    case 'sos:open':
      return alertNews.sendOpenAlerts(change.userId, (list) => riders.send(change.userId, list));
  }
}
