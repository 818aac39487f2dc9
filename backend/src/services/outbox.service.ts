import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { loggable } from '../config/logger';
import {
  claimMails,
  deleteMail,
  hasMail,
  noteMailFailure,
  type ClaimedMail,
} from '../models/outbox.model';

const AT_ONCE = 8;
/** Many riders choose the same hour. */
const BATCHES_A_ROUND = 8;
/** Longer than a send can take. If its server dies meanwhile, another sends the mail after this. */
const CLAIM_MS = 2 * MINUTE_MS;
const LONGEST_WAIT_MS = { outage: 20 * SECOND_MS, refusal: 15 * MINUTE_MS };

/** The chore that hands waiting mail to the mail server, for as long as that takes. */
export function sendingMail({
  changes,
  db,
  logger,
  mailer,
  now,
}: ServerContext): () => Promise<void> {
  // Remembered in case PostgreSQL is away just then, so that they are not sent again.
  const sent = new Set<ClaimedMail>();

  async function strikeOffSent(): Promise<void> {
    for (const entry of sent) {
      await changes.commit(async (tx) => {
        const riderId = await deleteMail(tx, entry.id);
        if (riderId) tx.announce({ kind: 'safety', userId: riderId });
      });
      sent.delete(entry);
    }
  }

  async function send(entry: ClaimedMail): Promise<void> {
    const { id, mail, failures } = entry;
    try {
      await mailer.send({ ...mail, id });
      sent.add(entry);
    } catch (error) {
      if (failures === 0) logger.error('mail failed, and will be tried again', loggable(error));
      const { responseCode = 0 } = error as { responseCode?: number };
      const longestMs = LONGEST_WAIT_MS[responseCode >= 500 ? 'refusal' : 'outage'];
      const waitMs = Math.min(2 ** failures * SECOND_MS, longestMs);
      await noteMailFailure(db, id, new Date(now() + waitMs));
    }
  }

  return async () => {
    await strikeOffSent();
    if (!(await hasMail(db))) return;
    for (let batch = 0, isFlowing = true; isFlowing && batch < BATCHES_A_ROUND; batch++) {
      const claimed = await claimMails(db, AT_ONCE, new Date(now()), new Date(now() + CLAIM_MS));
      await Promise.allSettled(claimed.map(send));
      isFlowing = sent.size === AT_ONCE;
      await strikeOffSent();
    }
  };
}
