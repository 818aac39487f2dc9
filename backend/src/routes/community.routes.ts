import { communityApi } from '@dustline/core/api/community';
import { communityController } from '../controllers/community.controller';
import { route } from './route';

export const communityRoutes = [
  route(communityApi.nearby, communityController.nearby, { perMinute: 60 }),
  route(communityApi.blocked, communityController.blocked),
  route(communityApi.block, communityController.block),
  route(communityApi.unblock, communityController.unblock),
];
