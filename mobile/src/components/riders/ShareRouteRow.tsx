import type { Route } from '@dustline/core/schemas/route';
export function ShareRouteRow(_props: { route: Route }): null {
  return null; // SLOT
}
