import type { RouteMount } from './route';

export const togetherRoutes: RouteMount[] = []; // SLOT
