import type { SafetyStatus } from '@dustline/core/api/safety';
import type { BackBy } from '@dustline/core/schemas/backBy';
import { SECOND_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { findContacts, findUtcOffset } from '../models/contact.model';
import {
  findContactAlertsOf,
  mayNeedAlerting,
  takeAlertingTurn,
} from '../models/contactAlert.model';
import {
  findDeadlinesOf,
  findOpenDeadline,
  findOverdueRiders,
  type Deadline,
} from '../models/deadline.model';
import { findWatchLinksOf } from '../models/watchLink.model';
import { passDeadlines } from './backBy.service';
import { alertContacts } from './contactAlert.service';

/** Longer than a phone waits between tries. */
const CHECK_IN_GRACE_MS = 15 * SECOND_MS;

const backByOf = (
  { id, revision, scopeId, overdue, dueAt, route }: Deadline,
  now: number,
): BackBy => ({
  id,
  revision,
  scopeId,
  overdue,
  dueInS: (Date.parse(dueAt) - now) / SECOND_MS,
  routeName: route?.name ?? null,
});

export async function readSafetyStatus(
  { db, now }: ServerContext,
  userId: string,
): Promise<SafetyStatus> {
  const moment = new Date(now());
  const [contacts, links, deadline, overdueRiders] = await db.transaction((tx) =>
    Promise.all([
      findContacts(tx, userId),
      findWatchLinksOf(tx, userId, moment),
      findOpenDeadline(tx, userId),
      findOverdueRiders(tx, userId, moment),
    ]),
  );
  return { contacts, links, backBy: deadline ? backByOf(deadline, now()) : null, overdueRiders };
}

/** For the rider's export, which holds no working link. */
export const safetyDataOf = async (
  { db, now }: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> => ({
  ...(await findUtcOffset(db, userId)),
  emergencyContacts: await findContacts(db, userId),
  alertsToContacts: await findContactAlertsOf(db, userId),
  backByTimes: await findDeadlinesOf(db, userId),
  watchLinks: (await findWatchLinksOf(db, userId, new Date(now()))).map(
    ({ scopeId, expiresAt, routeName }) => ({ scopeId, expiresAt, routeName }),
  ),
});

/**
 * The chore that notices who is overdue, and writes to contacts. After a restart or an outage it
 * first lets in the check-ins that phones have been trying to deliver.
 */
export function raisingAlarms(context: ServerContext): () => Promise<void> {
  const { changes, db, now } = context;
  let workingSince = now();
  return async () => {
    try {
      if (!(await mayNeedAlerting(db, new Date(now())))) return;
      await changes.commit(async (tx) => {
        if (!(await takeAlertingTurn(tx))) return;
        if (Math.abs(now() - workingSince) >= CHECK_IN_GRACE_MS) await passDeadlines(tx, now());
        await alertContacts(context, tx);
      });
    } catch (error) {
      workingSince = now();
      throw error;
    }
  };
}
