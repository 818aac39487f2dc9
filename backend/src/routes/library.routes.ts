import type { RouteMount } from './route';

export const libraryRoutes: RouteMount[] = []; // SLOT
