import { distancesAlong, pointAt } from '../geo/line';
import type { LinePoint } from '../geo/point';
import { decodeLine, encodeLineInSteps } from '../geo/polyline';
import type { OwnHeights, Route, Waypoint } from '../schemas/route';
import { finish, mapInSteps, type Steps } from '../steps';

export type Station = [atM: number, heightM: number];

export type RouteLine = Pick<Route, 'geometry' | 'waypoints' | 'ownHeights'>;

/** The points from `start` up to `end`, which is not among them. */
interface PointRange {
  start: number;
  end: number;
}

export const atHeight = ([lat, lon]: LinePoint, heightM: number): LinePoint =>
  Number.isNaN(heightM) ? [lat, lon] : [lat, lon, heightM];

/** The parts of a route that were imported or recorded, and not planned on the map. */
export function ownRanges(waypoints: readonly Waypoint[]): PointRange[] {
  const ranges: PointRange[] = [];
  waypoints.forEach(({ exact, dashed, index }, i) => {
    if (i === 0 || !(exact || dashed === 'gap')) return;
    const start = i === 1 ? 0 : waypoints[i - 1].index + 1;
    const last = ranges.at(-1);
    if (last?.end === start) last.end = index + 1;
    else if (index >= start) ranges.push({ start, end: index + 1 });
  });
  return ranges;
}

/** Sets a line's heights aside, before they are corrected. */
export function* noteOwnHeightsInSteps({ geometry, waypoints }: RouteLine): Steps<OwnHeights> {
  const own = ownRanges(waypoints).flatMap(({ start, end }) => geometry.slice(start, end));
  const noted = own.some((point) => point[2] !== undefined) ? own : [];
  return {
    places: yield* encodeLineInSteps(noted),
    heights: noted.map((point) => point[2] ?? null),
    matched: false,
  };
}

/** Puts points along a line, which leave its course as it is. */
export function* withPointsAdded<Line extends RouteLine>(
  route: Line,
  stations: readonly Station[],
): Steps<Line> {
  const { geometry, waypoints, ownHeights } = route;
  if (!ownHeights || stations.length === 0) return route;
  const distances = yield* distancesAlong.inSteps(geometry);
  const added = yield* mapInSteps(stations, ([atM, heightM]): LinePoint => {
    const [lat, lon] = pointAt(geometry, distances, atM);
    return [Number(lat.toFixed(7)), Number(lon.toFixed(7)), heightM];
  });
  const line: LinePoint[] = [];
  let next = 0;
  const indices = yield* mapInSteps(geometry, (point, i) => {
    while (stations[next]?.[0] < distances[i]) line.push(added[next++]);
    return line.push(point) - 1;
  });
  return {
    ...route,
    geometry: line,
    waypoints: waypoints.map((waypoint) => ({ ...waypoint, index: indices[waypoint.index] })),
    ownHeights: { ...ownHeights, added: added.map(([lat, lon]) => [lat, lon]) },
  };
}

export function withoutAddedPoints<Line extends RouteLine>(route: Line): Line {
  if (!route.ownHeights?.added) return route;
  const { added, ...ownHeights } = route.ownHeights;
  const places = new Set(added.map((place) => place.join()));
  const lats = new Set(added.map(([lat]) => lat));
  const corners = new Set(route.waypoints.map(({ index }) => index));
  const geometry: LinePoint[] = [];
  const indices = route.geometry.map((point, i) => {
    const wasAdded = lats.has(point[0]) && places.has(`${point[0]},${point[1]}`);
    if (!wasAdded || corners.has(i)) geometry.push(point);
    return geometry.length - 1;
  });
  const waypoints = route.waypoints.map((waypoint) => ({
    ...waypoint,
    index: indices[waypoint.index],
  }));
  return { ...route, geometry, waypoints, ownHeights };
}

function* lineWithOwnHeights({ geometry, waypoints, ownHeights }: RouteLine): Steps<LinePoint[]> {
  if (!ownHeights?.places) return geometry;
  const { places, heights } = ownHeights;
  const placesNow = yield* encodeLineInSteps(geometry);
  if (placesNow === places)
    return yield* mapInSteps(geometry, (point, i) => atHeight(point, heights[i] ?? NaN));

  const heightsAt = new Map<string, { heights: number[]; used: number }>();
  decodeLine(places).forEach((place, i) => {
    const visits = heightsAt.get(place.join()) ?? { heights: [], used: 0 };
    visits.heights.push(heights[i] ?? NaN);
    heightsAt.set(place.join(), visits);
  });
  const line = [...geometry];
  const keys = decodeLine(placesNow);
  for (const { start, end } of ownRanges(waypoints)) {
    for (let i = Math.max(0, start - 1); i < end; i++) {
      const visits = heightsAt.get(keys[i].join());
      if (visits)
        line[i] = atHeight(line[i], visits.heights[visits.used++ % visits.heights.length]);
    }
  }
  return line;
}

/** A route with the points and heights that it came with, wherever no edit has changed it. */
export function* asImportedInSteps<Line extends RouteLine>(route: Line): Steps<Line> {
  const plain = withoutAddedPoints(route);
  return route.ownHeights
    ? { ...plain, geometry: yield* lineWithOwnHeights(plain), ownHeights: undefined }
    : route;
}

export const asImported = <Line extends RouteLine>(route: Line): Line =>
  finish(asImportedInSteps(route));

/** What a route's heights still wait for. */
export function heightsDue({ waypoints, ownHeights }: RouteLine): 'cleaning' | 'map' | 'nothing' {
  if (ownHeights?.matched || ownRanges(waypoints).length === 0) return 'nothing';
  return ownHeights ? 'map' : 'cleaning';
}
