import type { RouteMount } from './route';

export const tileRoutes: RouteMount[] = []; // SLOT
