import { JsonParts, type JsonText } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import { listSessionsOf } from '../models/session.model';
import { deleteCode } from '../models/signInCode.model';
import { deleteUser, findUser } from '../models/user.model';
import { togetherDataOf, withdrawRider } from './departure.service';
import { readProfile } from './profile.service';

export const accountExists = async ({ db }: ServerContext, userId: string): Promise<boolean> =>
  (await findUser(db, userId)) !== undefined;

export async function gatherAccountData(
  context: ServerContext,
  userId: string,
): Promise<JsonParts> {
  const { sharedRoutes, ...together } = await togetherDataOf(context, userId);
  const data = {
    user: await readProfile(context, userId),
    sessions: await listSessionsOf(context.db, userId),
    ...together,
  };
  async function* withSharedRoutes(): AsyncIterable<string> {
    yield `${JSON.stringify(data).slice(0, -1)},"sharedRoutes":`;
    yield (sharedRoutes as JsonText).text;
    yield '}';
  }
  return new JsonParts(withSharedRoutes());
}

/** Every other row of the rider, each session too, cascades from theirs in `users`. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { email } = await readProfile(context, userId);
  await withdrawRider(context, userId, async (tx) => {
    await deleteCode(tx, email);
    await deleteUser(tx, userId);
  });
}
