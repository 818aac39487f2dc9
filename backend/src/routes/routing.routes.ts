import type { RouteMount } from './route';

export const routingRoutes: RouteMount[] = []; // SLOT
