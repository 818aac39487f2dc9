import { Refusal } from '@dustline/core/api/errors';
import { QUICK_MESSAGE_LIFETIME_MS, type QuickRequest } from '@dustline/core/schemas/quickMessage';
import { SECOND_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { saveQuickMessage } from '../models/quickMessage.model';
import { lockAsMember } from './scope.service';

export const sendQuickMessage = (
  { changes, now }: ServerContext,
  userId: string,
  request: QuickRequest,
): Promise<void> =>
  changes.commit(async (tx) => {
    const { id, scopeId, tappedAgoS } = request;
    const { scope } = await lockAsMember(tx, { scopeId, userId });
    if (scope.state !== 'live') throw new Refusal('conflict', 'This event is not live.');
    const ageMs = tappedAgoS * SECOND_MS;
    if (ageMs >= QUICK_MESSAGE_LIFETIME_MS) {
      throw new Refusal('conflict', 'This message expired before it could be sent.');
    }
    await saveQuickMessage(tx, userId, request, new Date(now() - ageMs));
    tx.announce({ kind: 'quick', scopeId, messageId: id });
  });
