import type { communityApi } from '@dustline/core/api/community';
import { deleteBlock, findBlocked } from '../models/community.model';
import { blockRider, listNearbyRiders } from '../services/community.service';
import type { Controllers } from './controller';

export const communityController: Controllers<typeof communityApi> = {
  nearby: (context, { userId, body }) => listNearbyRiders(context, userId, body),
  blocked: ({ db }, { userId }) => findBlocked(db, userId),
  async block(context, { userId, params }) {
    await blockRider(context, userId, params.id);
    return null;
  },
  async unblock({ db }, { userId, params }) {
    await deleteBlock(db, userId, params.id);
    return null;
  },
};
