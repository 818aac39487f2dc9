import type { ServerMessage } from '@dustline/core/api/socket';
import { KeyedQueue } from '@dustline/core/queue';
import type { ServerContext } from '../config/context';
import type { AlertChange } from '../models/change.model';
import { alertSeenFrom, findAlertWithAudience } from '../models/sos.model';
import { readOpenAlerts } from '../services/sos.service';
import { frameOf } from './link';
import type { OnlineRiders } from './onlineRiders';
import { batching } from './batching';

const ANSWERS_GATHER_MS = 150;

/** Brings alerts, and the answers to them, to the riders who may see them. */
export class AlertBroadcaster {
  /** A rider's list must not follow an alert that is newer than it, which it would seem to end. */
  private readonly riderQueue = new KeyedQueue();

  /** Many riders answer one alert, and are told of each other in rounds. */
  private readonly deliverAnswers = batching<AlertChange['kind']>(
    (alertId, kinds) =>
      this.deliver({ alertId, kind: kinds.includes('sos:ack') ? 'sos:ack' : 'sos:received' }),
    ANSWERS_GATHER_MS,
  );

  constructor(
    private readonly context: ServerContext,
    private readonly riders: OnlineRiders,
  ) {}

  alertChanged(change: AlertChange): Promise<void> {
    return change.kind === 'sos'
      ? this.deliver(change)
      : this.deliverAnswers(change.alertId, change.kind);
  }

  sendOpenAlerts(userId: string, send: (message: ServerMessage) => void): Promise<void> {
    return this.riderQueue.enqueue(userId, async () => {
      if (!this.riders.has(userId)) return;
      send({ type: 'sos:open', alerts: await readOpenAlerts(this.context, userId) });
    });
  }

  private async deliver({ kind, alertId, closing }: AlertChange): Promise<void> {
    const { db, sosDb, now } = this.context;
    const found = await findAlertWithAudience(
      kind === 'sos' ? sosDb : db,
      alertId,
      new Date(now()),
    );
    if (!found) return;
    const { audience, ...alert } = found;
    const type = kind === 'sos:ack' ? kind : 'sos';
    for (const { userIds, ...viewpoint } of audience) {
      if (viewpoint.closed && !closing) continue;
      const frame = frameOf({ type, alert: alertSeenFrom({ ...alert, ...viewpoint }) });
      for (const userId of userIds) {
        if (kind === 'sos:received' && userId !== alert.senderId) continue;
        void this.riderQueue.enqueue(userId, () => this.riders.sendFrame(userId, frame));
      }
    }
  }
}
