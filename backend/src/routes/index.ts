import { accountRoutes } from './account.routes';
import { authRoutes } from './auth.routes';
import { communityRoutes } from './community.routes';
import { eventRoutes } from './event.routes';
import { groupRoutes } from './group.routes';
import { libraryRoutes } from './library.routes';
import { packRoutes } from './pack.routes';
import { placeRoutes } from './place.routes';
import { rallyRoutes } from './rally.routes';
import { roadMapRoutes } from './roadMap.routes';
import { routingRoutes } from './routing.routes';
import { safetyRoutes } from './safety.routes';
import { scopeRoutes } from './scope.routes';
import { sosRoutes } from './sos.routes';
import { statusRoutes } from './status.routes';
import { watchRoutes } from './watch.routes';

export const apiRoutes = [
  ...routingRoutes,
  ...roadMapRoutes,
  ...statusRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...libraryRoutes,
  ...placeRoutes,
  ...packRoutes,
  ...scopeRoutes,
  ...groupRoutes,
  ...eventRoutes,
  ...rallyRoutes,
  ...sosRoutes,
  ...safetyRoutes,
  ...watchRoutes,
  ...communityRoutes,
];
