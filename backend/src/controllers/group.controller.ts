import type { groupsApi } from '@dustline/core/api/groups';
import { createGroup, deleteGroup, editGroup, replaceGroupCode } from '../services/group.service';
import { joinByCode } from '../services/membership.service';
import { readGroup } from '../services/scopeView.service';
import { shareRoute, unshareRoute } from '../services/sharedRoute.service';
import type { Controllers } from './controller';
import { callerOf } from './scope.controller';

export const groupController: Controllers<typeof groupsApi> = {
  create: async (context, { userId, body }) =>
    readGroup(context.db, userId, await createGroup(context, userId, body)),
  join: async (context, { userId, body }) =>
    readGroup(context.db, userId, await joinByCode(context, userId, 'group', body.code)),
  async rename(context, call) {
    await editGroup(context, callerOf(call), call.body);
    return readGroup(context.db, call.userId, call.params.id);
  },
  async replaceCode(context, call) {
    await replaceGroupCode(context, callerOf(call));
    return readGroup(context.db, call.userId, call.params.id);
  },
  async delete(context, call) {
    await deleteGroup(context, callerOf(call));
    return null;
  },
  async shareRoute(context, call) {
    await shareRoute(context, callerOf(call), call.body);
    return readGroup(context.db, call.userId, call.params.id);
  },
  async unshareRoute(context, call) {
    await unshareRoute(context, callerOf(call), call.params.routeId, 'route');
    return readGroup(context.db, call.userId, call.params.id);
  },
  async unshareCollection(context, call) {
    await unshareRoute(context, callerOf(call), call.params.routeId, 'collection');
    return readGroup(context.db, call.userId, call.params.id);
  },
};
