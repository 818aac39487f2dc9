import { distancesAlong, lengthM } from '../geo/line';
import { distanceM, toLatLon } from '../geo/point';
import { measureLineInSteps, type LineFigures } from '../route/grade';
import { sliceGuide } from '../route/guide';
import { levelOwnLegs } from '../route/heights';
import type { Route, Waypoint } from '../schemas/route';
import { finish, type Steps } from '../steps';
import { joinShapesInSteps } from './legShape';
import { legsOf, type LegShape, type LegShapes, type Plan } from './plan';

/** The parts of a route that come from its plan. */
export type PlannedLine = Pick<Route, 'profile' | 'options' | 'waypoints' | 'geometry' | 'guide'> &
  LineFigures;

/** A line that stops farther than this from a waypoint, or from the next leg, is linked to it. */
export const LINK_M = 30;
/** Anything shorter comes of two taps on one place. */
const SHORTEST_ROUTE_M = 20;

export const hasLength = (line: Pick<PlannedLine, 'distanceM'>): boolean =>
  line.distanceM >= SHORTEST_ROUTE_M;

/** How far from a waypoint its leg stops, for want of a way that reaches it. */
export const shortfallM = (waypoint: Waypoint, geometry: Route['geometry']): number =>
  distanceM(waypoint, toLatLon(geometry[waypoint.index]));

export function* plannedLineInSteps(plan: Plan, shapes: LegShapes): Steps<PlannedLine> {
  const legs = legsOf(plan, shapes);
  const { geometry, guide, ends } = yield* joinShapesInSteps(legs.map(({ shape }) => shape));
  const waypoints = plan.stops.map(({ exact, gap: _gap, ...stop }, i): Waypoint => {
    const leg = legs[i - 1];
    const unrouted = leg?.mode === 'smart' && !leg.settled;
    return {
      ...stop,
      index: ends[i - 1] ?? 0,
      exact: exact && true,
      dashed: unrouted ? 'failed' : leg?.shape.dashed,
      noWay: leg?.shape.noWay,
      linked:
        (i > 1 && lengthM([geometry[ends[i - 2]], leg.shape.geometry[0]]) > LINK_M) || undefined,
    };
  });
  const unmatched =
    plan.stops.some(({ exact }) => exact && !exact.guide) ||
    legs.some(
      ({ mode, shape, settled }) => mode === 'smart' && settled && !shape.dashed && !shape.guide,
    );
  const partial = unmatched || guide.partial;
  const isBlank = guide.surfaces.length + guide.cues.length === 0;
  const level = levelOwnLegs(geometry, waypoints);
  return {
    profile: plan.profile,
    options: plan.options,
    waypoints,
    geometry: level,
    guide: partial && isBlank ? undefined : { ...guide, ...(partial && { partial }) },
    ...(yield* measureLineInSteps(level)),
  };
}

export const plannedLineOf = (plan: Plan, shapes: LegShapes): PlannedLine =>
  finish(plannedLineInSteps(plan, shapes));

/** Takes a route apart for editing. Only hand-drawn legs that lack heights are left to be found. */
export function planOf({
  profile,
  options,
  waypoints,
  geometry,
  guide,
}: Omit<PlannedLine, keyof LineFigures>): {
  plan: Plan;
  shapes: LegShapes;
} {
  const distances = distancesAlong(geometry);
  const legShapes = waypoints.slice(1).map(({ index, dashed, noWay, linked }, i): LegShape => {
    const start = Math.min(waypoints[i].index + (linked ? 1 : 0), index);
    const endM = i === waypoints.length - 2 ? Infinity : distances[index];
    return {
      geometry: [geometry[start], ...geometry.slice(Math.min(start + 1, index), index + 1)],
      guide: guide && sliceGuide(guide, distances[start], endM),
      dashed,
      noWay,
    };
  });
  const stops = waypoints.map(
    ({ index: _index, noWay: _noWay, linked: _linked, exact, dashed, ...stop }, i) => ({
      ...stop,
      exact: exact ? legShapes[i - 1] : undefined,
      gap: dashed === 'gap' || undefined,
    }),
  );
  const plan = { profile, options, stops };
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
