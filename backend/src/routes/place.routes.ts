import type { RouteMount } from './route';

export const placeRoutes: RouteMount[] = []; // SLOT
