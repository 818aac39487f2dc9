import type { Profile, User } from '@dustline/core/schemas/user';
import type { ServerContext } from '../config/context';
import { deletePresence } from '../models/community.model';
import { findScopeIdsOf } from '../models/membership.model';
import { findUser, updateUser } from '../models/user.model';
import { signedOutRefusal } from './session.service';

export async function readProfile(context: ServerContext, userId: string): Promise<User> {
  const user = await findUser(context.db, userId);
  if (!user) throw signedOutRefusal();
  return user;
}

export async function changeProfile(
  context: ServerContext,
  userId: string,
  changes: Partial<Profile>,
): Promise<User> {
  await context.changes.commit(async (tx) => {
    await updateUser(tx, userId, changes);
    if (changes.communityVisible === false) await deletePresence(tx, userId);
    if ('communityVisible' in changes) tx.announce({ kind: 'visibility', userId });
    if ('displayName' in changes || 'vehicle' in changes) {
      for (const scopeId of await findScopeIdsOf(tx, userId, 'unended')) {
        tx.announce({ kind: 'member', scopeId, userId });
      }
    }
  });
  return readProfile(context, userId);
}
