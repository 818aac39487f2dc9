import type { Route } from '@dustline/core/schemas/route';
export function FuelRangeCard(_props: { route: Route }): null {
  return null; // SLOT
}
