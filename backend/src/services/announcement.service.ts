import type { Announcement } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import {
  findAnnouncements,
  findReceiptsIn,
  insertAnnouncement,
  saveReceipt,
} from '../models/announcement.model';
import type { MemberKey } from '../models/membership.model';
import { lockAsMember, readEventMember, refuseIfEnded, requireCrew } from './scope.service';

export const makeAnnouncement = (
  { changes, now }: ServerContext,
  caller: MemberKey,
  { id, text, tappedAgoS }: { id: string; text: string; tappedAgoS: number },
): Promise<Announcement> =>
  changes.commit(async (tx) => {
    const { scopeId, userId } = caller;
    const { scope, member } = await lockAsMember(tx, caller, 'event');
    requireCrew(member);
    const first = (await findAnnouncements(tx, [scopeId])).find((made) => made.id === id);
    if (first) return first;
    refuseIfEnded(scope);
    tx.announce({ kind: 'announcement', scopeId, announcementId: id });
    return insertAnnouncement(tx, {
      id,
      scopeId,
      text,
      senderId: userId,
      senderName: member.displayName,
      sentAt: new Date(now() - tappedAgoS * SECOND_MS).toISOString(),
    });
  });

export async function confirmReceipt(
  { db }: ServerContext,
  caller: MemberKey,
  serial: number,
): Promise<void> {
  await readEventMember(db, caller);
  await saveReceipt(db, caller, serial);
}

export async function readReceipts(
  { db }: ServerContext,
  caller: MemberKey,
): Promise<{ userId: string; serial: number }[]> {
  requireCrew(await readEventMember(db, caller));
  return findReceiptsIn(db, caller.scopeId);
}
