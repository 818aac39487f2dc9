import type { Profile, User } from '@dustline/core/schemas/user';
import type { ServerContext } from '../config/context';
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
  await updateUser(context.db, userId, changes);
  const user = await readProfile(context, userId);
  context.accountEvents.emit('profileChanged', user);
  return user;
}
