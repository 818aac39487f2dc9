import type { Route } from '@dustline/core/schemas/route';
export function ExportRouteRow(_props: { route: Route }): null {
  return null; // SLOT
}
