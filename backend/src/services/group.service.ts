import type { ServerContext } from '../config/context';
import { deleteBans, type MemberKey } from '../models/membership.model';
import { updateScope } from '../models/scope.model';
import { foundScope } from './membership.service';
import { endScope, lockAsOwner, unusedCode } from './scope.service';

/** Returns its id. */
export const createGroup = (
  { changes, now }: ServerContext,
  userId: string,
  group: { id?: string; name: string },
): Promise<string> =>
  changes.commit((tx) => foundScope(tx, userId, { ...group, type: 'group' }, now()));

export const editGroup = (
  { changes }: ServerContext,
  caller: MemberKey,
  edits: { name?: string; code?: string },
): Promise<void> =>
  changes.commit(async (tx) => {
    const { id } = await lockAsOwner(tx, caller, 'group');
    await updateScope(tx, id, edits);
    // Those who were removed do not know the new code, so giving it to one invites them back.
    if (edits.code) await deleteBans(tx, id);
    tx.announce({ kind: 'scope', scopeId: id });
  });

export const replaceGroupCode = async (context: ServerContext, caller: MemberKey): Promise<void> =>
  editGroup(context, caller, { code: await unusedCode(context.db) });

export const deleteGroup = ({ changes, now }: ServerContext, caller: MemberKey): Promise<void> =>
  changes.commit(async (tx) => {
    const { id } = await lockAsOwner(tx, caller, 'group');
    await endScope(tx, id, null, now());
  });
