import { Refusal } from '@dustline/core/api/errors';
import type { SosAlert, SosRequest } from '@dustline/core/schemas/sos';
import { DAY_MS } from '@dustline/core/time';
import type { Announcer } from '../config/changeFeed';
import type { ServerContext } from '../config/context';
import { loggable } from '../config/logger';
import type { AlertChange } from '../models/change.model';
import { findMembers, type MemberKey } from '../models/membership.model';
import {
  closeAlertWhereLeading,
  extendAlertsTo,
  findAlertFor,
  findAlertsFor,
  findAlertsOpenIn,
  findAlertWithAudience,
  insertAck,
  insertReceipts,
  isOpenForAnyReceiver,
  lockAlert,
  markResolved,
  raiseAlertVersion,
  saveAlert,
} from '../models/sos.model';

const MAX_OPEN_PER_SENDER = 200;
/** Of later acknowledgements only the sender is told, or a large event would drown in them. */
const MAX_ACKS_TOLD_TO_ALL = 50;

async function publish(tx: Announcer, change: AlertChange, now: number): Promise<void> {
  await raiseAlertVersion(tx, change.alertId, new Date(now));
  tx.announce(change);
}

export async function readAlert(
  { db, now }: ServerContext,
  userId: string,
  id: string,
): Promise<SosAlert> {
  const alert = await findAlertFor(db, userId, id, new Date(now()));
  if (!alert) throw new Refusal('not_found', 'This alert is gone, or was not sent to you.');
  return alert;
}

export const readOpenAlerts = ({ db, now }: ServerContext, userId: string): Promise<SosAlert[]> =>
  findAlertsFor(db, userId, 'open', new Date(now()));

async function pushAlert({ db, now, push }: ServerContext, id: string): Promise<void> {
  const alert = push && (await findAlertWithAudience(db, id, new Date(now())));
  if (!alert?.receiverCount) return;
  await push?.send(
    alert.audience.flatMap(({ userIds }) => userIds).filter((userId) => userId !== alert.senderId),
    { title: `SOS from ${alert.senderName}`, body: 'Open Dustline to see where they are.' },
  );
}

export async function raiseSos(
  context: ServerContext,
  userId: string,
  request: SosRequest,
): Promise<SosAlert> {
  const { id } = request;
  const isNew = await context.changes.commit(async (tx) => {
    const saved = await saveAlert(tx, userId, request, context.now());
    if (saved?.isNew && saved.openBefore >= MAX_OPEN_PER_SENDER) {
      throw new Refusal('limit_reached', 'You have too many open alerts. Resolve one first.');
    }
    if (saved) tx.announce({ kind: 'sos', alertId: id });
    return saved?.isNew;
  }, context.sosDb);
  if (isNew) {
    pushAlert(context, id).catch((error) => context.logger.warn('push failed', loggable(error)));
  }
  const alert = await findAlertFor(context.sosDb, userId, id, new Date(context.now()));
  if (alert?.senderId !== userId) throw new Refusal('conflict', 'Another alert has this id.');
  return alert;
}

export const recordReceipts = (
  { changes, now }: ServerContext,
  alertId: string,
  userIds: string[],
): Promise<void> =>
  changes.commit(async (tx) => {
    if (await insertReceipts(tx, alertId, userIds)) {
      await publish(tx, { kind: 'sos:received', alertId }, now());
    }
  });

export async function acknowledgeSos(
  context: ServerContext,
  userId: string,
  alertId: string,
): Promise<SosAlert> {
  const alert = await readAlert(context, userId, alertId);
  if (alert.senderId === userId) {
    throw new Refusal('forbidden', 'Only another rider can acknowledge your alert.');
  }
  if (alert.state === 'resolved') return alert;
  const kind = alert.acks.length < MAX_ACKS_TOLD_TO_ALL ? 'sos:ack' : 'sos:received';
  await context.changes.commit(async (tx) => {
    if (await insertAck(tx, alertId, userId, new Date(context.now()))) {
      await publish(tx, { kind, alertId }, context.now());
    }
  });
  return readAlert(context, userId, alertId);
}

/** Anyone but its sender ends it for their own riders, and for good only if no others have it. */
export async function resolveSos(
  context: ServerContext,
  userId: string,
  alertId: string,
): Promise<SosAlert> {
  const closing = (await readAlert(context, userId, alertId)).senderId !== userId;
  await context.changes.commit(async (tx) => {
    await lockAlert(tx, alertId);
    if (closing && !(await closeAlertWhereLeading(tx, alertId, userId))) {
      throw new Refusal(
        'forbidden',
        "Only its sender, a group's owner or an event's crew can close it.",
      );
    }
    const staysOpen = closing && (await isOpenForAnyReceiver(tx, alertId));
    if (staysOpen || (await markResolved(tx, alertId, userId))) {
      await publish(tx, { kind: 'sos', alertId, closing }, context.now());
    }
  });
  return readAlert(context, userId, alertId);
}

/** For a scope that has gained a rider or gone live: its riders' open alerts now reach all of it. */
export async function passAlertsOn(tx: Announcer, scopeId: string, now: number): Promise<void> {
  // Their senders are told how many riders they reach.
  for (const { alertId } of await findAlertsOpenIn(tx, scopeId)) {
    tx.announce({ kind: 'sos:received', alertId });
  }
  for (const { alertId } of await extendAlertsTo(tx, scopeId, new Date(now - DAY_MS))) {
    await publish(tx, { kind: 'sos', alertId }, now);
  }
}

/** For a scope that a rider is about to leave: no alert passes between them any more. */
export async function withdrawAlerts(tx: Announcer, { scopeId, userId }: MemberKey): Promise<void> {
  const alerts = await findAlertsOpenIn(tx, scopeId);
  for (const { alertId } of alerts) tx.announce({ kind: 'sos:received', alertId });
  const wasCalling = alerts.some(({ senderId }) => senderId === userId);
  for (const rider of wasCalling ? await findMembers(tx, [scopeId]) : [{ userId }]) {
    tx.announce({ kind: 'sos:open', userId: rider.userId });
  }
}
