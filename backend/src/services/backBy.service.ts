import type { BackByRequest } from '@dustline/core/schemas/backBy';
import type { Announcer } from '../config/changeFeed';
import type { ServerContext } from '../config/context';
import { updateUtcOffset, type OwnKey } from '../models/contact.model';
import {
  closeDeadline,
  isSuperseded,
  lockOpenDeadline,
  markOverdue,
  upsertDeadline,
} from '../models/deadline.model';
import { lockUser } from '../models/user.model';

function tellGroup(tx: Announcer, { scopeId }: { scopeId: string | null }): void {
  if (scopeId) tx.announce({ kind: 'overdue', scopeId });
}

export const setBackBy = (
  { changes, now }: ServerContext,
  key: OwnKey,
  request: BackByRequest,
): Promise<void> => {
  const { userId } = key;
  const receivedAt = now();
  return changes.commit(async (tx) => {
    await lockUser(tx, userId);
    if (await isSuperseded(tx, key, request.revision)) return;
    const earlier = await lockOpenDeadline(tx, userId);
    if (earlier && earlier.id !== key.id) {
      // From a phone that was long out of signal. The rider has set another time since.
      if (request.dueInS <= 0) return closeDeadline(tx, key, new Date(receivedAt));
      await closeDeadline(tx, { userId, id: earlier.id }, new Date(receivedAt));
    }
    const isOverdue = await upsertDeadline(tx, key, request, receivedAt);
    await updateUtcOffset(tx, userId, request.utcOffsetMin);
    if (earlier?.overdue && !isOverdue) tellGroup(tx, earlier);
    tx.announce({ kind: 'safety', userId });
  });
};

export const checkIn = ({ changes, now }: ServerContext, key: OwnKey): Promise<void> =>
  changes.commit(async (tx) => {
    await lockUser(tx, key.userId);
    const open = await lockOpenDeadline(tx, key.userId);
    await closeDeadline(tx, key, new Date(now()));
    if (open?.id !== key.id) return;
    if (open.overdue) tellGroup(tx, open);
    tx.announce({ kind: 'safety', userId: key.userId });
  });

/** Tells the riders whose time has just passed, and their groups. */
export async function passDeadlines(tx: Announcer, now: number): Promise<void> {
  for (const deadline of await markOverdue(tx, new Date(now))) {
    tellGroup(tx, deadline);
    tx.announce({ kind: 'safety', userId: deadline.userId });
  }
}
