import { cumulativeM } from '../geo/line';
import { measureLine, type LineFigures } from '../route/grade';
import { sliceGuide } from '../route/guide';
import type { Route, Waypoint } from '../schemas/route';
import { joinShapes } from './legShape';
import { legsOf, type LegShape, type LegShapes, type Plan } from './plan';

/** The parts of a route that come from its plan. */
export type Course = Pick<Route, 'profile' | 'waypoints' | 'geometry' | 'guide'> & LineFigures;

export function courseOf(plan: Plan, shapes: LegShapes): Course {
  const legs = legsOf(plan, shapes);
  const { geometry, guide, ends } = joinShapes(legs.map(({ shape }) => shape));
  const waypoints = plan.stops.map(({ exact, gap: _gap, ...stop }, i): Waypoint => {
    const leg = legs[i - 1];
    const unrouted = leg?.mode === 'smart' && !leg.settled;
    return {
      ...stop,
      index: ends[i - 1] ?? 0,
      exact: exact && true,
      dashed: unrouted ? 'failed' : leg?.shape.dashed,
    };
  });
  const unmatched =
    plan.stops.some(({ exact }) => exact && !exact.guide) ||
    legs.some(
      ({ mode, shape, settled }) => mode === 'smart' && settled && !shape.dashed && !shape.guide,
    );
  return {
    profile: plan.profile,
    waypoints,
    geometry,
    guide: unmatched ? undefined : guide,
    ...measureLine(geometry),
  };
}

/** Takes a route apart for editing. Only hand-drawn legs that lack heights are left to be found. */
export function planOf({ profile, waypoints, geometry, guide }: Omit<Course, keyof LineFigures>): {
  plan: Plan;
  shapes: LegShapes;
} {
  const distances = cumulativeM(geometry);
  const legShapes = waypoints.slice(1).map(({ index, dashed }, i): LegShape => {
    const start = waypoints[i].index;
    const endM = i === waypoints.length - 2 ? Infinity : distances[index];
    return {
      geometry: [geometry[start], ...geometry.slice(Math.min(start + 1, index), index + 1)],
      guide: guide && sliceGuide(guide, distances[start], endM),
      dashed,
    };
  });
  const stops = waypoints.map(({ index: _index, exact, dashed, ...stop }, i) => ({
    ...stop,
    exact: exact ? legShapes[i - 1] : undefined,
    gap: dashed === 'gap' || undefined,
  }));
  const plan = { profile, stops };
  const shapes: LegShapes = {};
  legsOf(plan, {}).forEach(({ key, mode, settled }, i) => {
    const shape = legShapes[i];
    const hasHeights = shape.geometry.length > 2 && shape.geometry[1][2] !== undefined;
    if (settled) return;
    if (mode === 'smart') shapes[key] = shape;
    else if (hasHeights) shapes[key] = { geometry: shape.geometry };
  });
  return { plan, shapes };
}
