import { accountRoutes } from './account.routes';
import { authRoutes } from './auth.routes';
import { libraryRoutes } from './library.routes';
import { placeRoutes } from './place.routes';
import { routingRoutes } from './routing.routes';
import { statusRoutes } from './status.routes';
import { togetherRoutes } from './together.routes';

export const apiRoutes = [
  ...routingRoutes,
  ...statusRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...libraryRoutes,
  ...placeRoutes,
  ...togetherRoutes,
];
