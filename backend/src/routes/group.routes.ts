import { groupsApi } from '@dustline/core/api/groups';
import { groupController } from '../controllers/group.controller';
import { route } from './route';
import { codeGuessLimits, foundingLimit } from './scope.routes';

export const groupRoutes = [
  route(groupsApi.create, groupController.create, { limits: [foundingLimit] }),
  route(groupsApi.join, groupController.join, { limits: codeGuessLimits }),
  route(groupsApi.rename, groupController.rename),
  route(groupsApi.replaceCode, groupController.replaceCode),
  route(groupsApi.delete, groupController.delete),
  route(groupsApi.shareRoute, groupController.shareRoute),
  route(groupsApi.unshareRoute, groupController.unshareRoute),
  route(groupsApi.unshareCollection, groupController.unshareCollection),
];
