import { POSITION_LIFETIME_MS } from '@dustline/core/live/heldPosition';
import { QUICK_MESSAGE_LIFETIME_MS } from '@dustline/core/schemas/quickMessage';
import { DAY_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { deleteOldLogEntries } from '../models/change.model';
import { deletePresencesBefore } from '../models/community.model';
import { deleteUnusedConsents } from '../models/consent.model';
import { deleteContactAlertsBefore } from '../models/contactAlert.model';
import { deleteDeadlinesUnchangedSince } from '../models/deadline.model';
import { deleteAbandonedPieces } from '../models/library.model';
import { deleteMailsBefore } from '../models/outbox.model';
import { deletePositionsBefore } from '../models/position.model';
import { deleteQuickMessagesBefore } from '../models/quickMessage.model';
import { deleteScopesEndedBefore, lockForgottenEvents } from '../models/scope.model';
import { deleteExpiredSessions } from '../models/session.model';
import { deleteExpiredCodes } from '../models/signInCode.model';
import { deleteAlertsUnchangedSince } from '../models/sos.model';
import { deleteExpiredWatchLinks } from '../models/watchLink.model';
import { CONTACT_ALERT_LIFETIME_MS } from './contactAlert.service';
import { endScope } from './scope.service';

// Under 30 days, by which the event of an organizer who deleted their account must be gone.
const HISTORY_MS = 28 * DAY_MS;
const DESERTED_EVENT_MS = 14 * DAY_MS;
const LONGEST_EVENT_MS = 90 * DAY_MS;

export async function removeExpired({ changes, db, now }: ServerContext): Promise<void> {
  const moment = new Date(now());
  const ago = (ms: number): Date => new Date(now() - ms);
  await deleteExpiredCodes(db, moment);
  await deleteAbandonedPieces(db, moment);
  await deleteExpiredSessions(db, moment);
  await deletePositionsBefore(db, ago(POSITION_LIFETIME_MS));
  await deletePresencesBefore(db, ago(POSITION_LIFETIME_MS));
  await deleteQuickMessagesBefore(db, ago(QUICK_MESSAGE_LIFETIME_MS));
  await deleteAlertsUnchangedSince(db, ago(HISTORY_MS));
  await deleteExpiredWatchLinks(db, moment);
  await deleteDeadlinesUnchangedSince(db, ago(HISTORY_MS));
  await deleteContactAlertsBefore(db, ago(CONTACT_ALERT_LIFETIME_MS));
  await deleteMailsBefore(db, ago(CONTACT_ALERT_LIFETIME_MS));
  await deleteUnusedConsents(db, ago(HISTORY_MS));
  await changes.commit(async (tx) => {
    const before = { deserted: ago(DESERTED_EVENT_MS), inUse: ago(LONGEST_EVENT_MS) };
    for (const { id, wentLive } of await lockForgottenEvents(tx, before)) {
      await endScope(tx, id, wentLive ? 'finished' : 'cancelled', now());
    }
  }, db);
  await deleteScopesEndedBefore(db, ago(HISTORY_MS));
  await deleteOldLogEntries(db);
}
