import { JsonParts } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import { listSessionsOf } from '../models/session.model';
import { findSharedRoute, listRoutesSharedBy } from '../models/sharedRoute.model';
import { deleteCodes } from '../models/signInCode.model';
import { deleteUser, findUser } from '../models/user.model';
import { tellOfDeletion } from './contactAlert.service';
import { togetherDataOf, withdrawRider } from './departure.service';
import { readProfile } from './profile.service';
import { safetyDataOf } from './safety.service';

export const accountExists = async ({ db }: ServerContext, userId: string): Promise<boolean> =>
  (await findUser(db, userId)) !== undefined;

export async function gatherAccountData(
  context: ServerContext,
  userId: string,
): Promise<JsonParts> {
  const { db, queues, caller } = context;
  const data = {
    user: await readProfile(context, userId),
    sessions: await listSessionsOf(db, userId),
    ...(await togetherDataOf(context, userId)),
    ...(await safetyDataOf(context, userId)),
  };
  const shared = await listRoutesSharedBy(db, userId);
  // Shared routes may take 100 MB, so only one is in memory at a time.
  async function* withSharedRoutes(): AsyncIterable<string> {
    yield `${JSON.stringify(data).slice(0, -1)},"sharedRoutes":[`;
    let separator = '';
    for (const { id, scopeId } of shared) {
      const route = await queues.exportedRoutes.run(caller, () => findSharedRoute(db, scopeId, id));
      if (!route) continue;
      yield* [`${separator}{"scopeId":"${scopeId}","route":`, route.text, '}'];
      separator = ',';
    }
    yield ']}';
  }
  return new JsonParts(withSharedRoutes());
}

/** Every other row of the rider, each session too, cascades from theirs in `users`. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { email } = await readProfile(context, userId);
  await withdrawRider(context, userId, async (tx) => {
    await tellOfDeletion(context, tx, userId);
    await deleteCodes(tx, email);
    await deleteUser(tx, userId);
  });
}
