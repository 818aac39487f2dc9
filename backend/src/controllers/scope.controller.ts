import type { scopesApi } from '@dustline/core/api/scopes';
import type { MemberKey } from '../models/membership.model';
import { leaveScope, removeMember, setSharing } from '../services/membership.service';
import { readScopesOf } from '../services/scopeView.service';
import { readSharedRoute } from '../services/sharedRoute.service';
import type { Controllers } from './controller';

/** The caller, in the scope that the path names. */
export const callerOf = (call: { userId: string; params: { id: string } }): MemberKey => ({
  scopeId: call.params.id,
  userId: call.userId,
});

export const scopeController: Controllers<typeof scopesApi> = {
  mine: ({ db }, { userId }) => readScopesOf(db, userId),
  setSharing: (context, call) => setSharing(context, callerOf(call), call.body.sharing),
  async leave(context, call) {
    await leaveScope(context, callerOf(call));
    return null;
  },
  async removeMember(context, call) {
    await removeMember(context, callerOf(call), call.params.userId);
    return null;
  },
  route: (context, call) => readSharedRoute(context, callerOf(call), call.params.routeId),
};
