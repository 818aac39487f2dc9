import type { watchApi } from '@dustline/core/api/watch';
import { openWatchLink, readWatchState, revokeWatchLink } from '../services/watch.service';
import type { Controllers } from './controller';
import { callerOf } from './scope.controller';

export const watchController: Controllers<typeof watchApi> = {
  open: (context, call) => openWatchLink(context, callerOf(call), call.body),
  async revoke(context, call) {
    await revokeWatchLink(context, callerOf(call));
    return null;
  },
  state: (context, { params, query }) => readWatchState(context, params.token, query.knownRouteId),
};
