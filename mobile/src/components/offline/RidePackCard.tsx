import type { Route } from '@dustline/core/schemas/route';
export function RidePackCard(_props: { route: Route }): null {
  return null; // SLOT
}
