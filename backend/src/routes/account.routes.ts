import type { RouteMount } from './route';

export const accountRoutes: RouteMount[] = []; // SLOT
