import { cumulativeM, distancesAlong, lengthM, segmentAt } from '../geo/line';
import type { LinePoint } from '../geo/point';
import { MAX_FILE_POINTS } from '../schemas/common';
import type { Guide, SurfaceSpan } from '../schemas/guide';
import type { Waypoint } from '../schemas/route';
import { finish, mapInSteps, type Steps } from '../steps';
import { cleanHeightsInSteps, heightsOf, READING_M, type Heights } from './cleanHeights';
import { GENTLE_GRADE, measureLineInSteps, type LineFigures } from './grade';
import {
  asImportedInSteps,
  atHeight,
  withPointsAdded,
  noteOwnHeightsInSteps,
  ownRanges,
  type RouteLine,
  type Station,
} from './ownHeights';

/** A line that is on a road for less than this may only be crossing it, or passing close by. */
const SHORTEST_ROAD_M = 250;
/** Within a grade's window. The map fills a longer hole, and a longer gap has a rise of its own. */
const SHORT_BREAK_M = 100;
/** Between the last point of one leg and the first of the next, more than this is a step. */
const STEEPEST_JOIN = 0.15;

/** What the server says of a line, which it was sent without added points. */
interface MapMatch {
  guide: Guide;
  heights: readonly (number | null)[];
  between: readonly Station[];
}

/**
 * Fills the holes in some heights from others. Those are shifted to meet them at both ends, since
 * a step between two sources would read as a steep grade.
 */
export function fillHeights(distances: Float64Array, heights: Heights, others: Heights): Heights {
  const filled = heights.slice();
  const shiftAt = (index: number): number => heights[index] - others[index];
  for (let before = -1, after = 0; after <= heights.length; after++) {
    if (after < heights.length && Number.isNaN(shiftAt(after))) continue;
    const fromM = (before < 0 ? shiftAt(after) : shiftAt(before)) || 0;
    const change =
      (shiftAt(after) - fromM) / Math.max(1, distances[after] - distances[before]) || 0;
    for (let i = before + 1; i < after; i++) {
      if (Number.isNaN(heights[i]))
        filled[i] = others[i] + fromM + change * (distances[i] - (distances[before] ?? 0));
    }
    before = after;
  }
  return filled;
}

/** A few metres on something else beside a road are the matcher's doubt, as over a pavement. */
function pavedRoads({ surfaces }: Guide, lineM: number): SurfaceSpan[] {
  const shortestM = Math.min(SHORTEST_ROAD_M, 0.9 * lineM);
  const isRoad = (span?: SurfaceSpan): boolean =>
    span?.surface === 'paved' && span.toM - span.fromM > shortestM;
  return surfaces.filter((span, i) => {
    const beside = [surfaces[i - 1], surfaces[i + 1]].filter(Boolean);
    const isScrap = span.surface !== 'off-map' && span.toM - span.fromM < SHORT_BREAK_M;
    return isRoad(span) || (isScrap && beside.length > 0 && beside.every(isRoad));
  });
}

/** The map's heights where the line follows a paved road. */
function roadHeights(distances: Float64Array, mapHeights: Heights, guide: Guide): Heights {
  const roads = pavedRoads(guide, distances[distances.length - 1]);
  let road = 0;
  return mapHeights.map((heightM, i) => {
    // A guide's distances are rounded.
    while (roads[road]?.toM < distances[i] - 1) road++;
    return roads[road]?.fromM < distances[i] + 1 ? heightM : NaN;
  });
}

/** The road's where it is paved, then the line's own, and the map's only where it has none. */
function* chooseHeights(
  distances: Float64Array,
  own: Heights,
  map: Heights,
  road: Heights,
): Steps<Heights> {
  let whole = yield* cleanHeightsInSteps(
    distances,
    own,
    (point, holeM) => holeM > SHORT_BREAK_M && !Number.isNaN(map[point]),
  );
  if (whole.some(Number.isNaN)) {
    const cleanMap = yield* cleanHeightsInSteps(distances, map);
    whole = fillHeights(distances, whole, fillHeights(distances, cleanMap, map));
  }
  yield;
  return fillHeights(distances, road, whole);
}

/** Moves the imported parts of a line up or down, to meet the legs that were planned on the map. */
export function levelOwnLegs(geometry: LinePoint[], waypoints: readonly Waypoint[]): LinePoint[] {
  let line = geometry;
  const stepM = (own: number, other: number): number => {
    const riseM = (line[other]?.[2] ?? NaN) - (line[own][2] ?? NaN);
    return (
      riseM && (Math.abs(riseM) > STEEPEST_JOIN * lengthM([line[own], line[other]]) + 1 ? riseM : 0)
    );
  };
  for (const { start, end } of ownRanges(waypoints)) {
    const [firstM, lastM] = [stepM(start, start - 1), stepM(end - 1, end)];
    if (!firstM && !lastM) continue;
    const part = line.slice(start, end);
    const heights = heightsOf(part);
    const ends = heights.map(
      (heightM, i) => heightM + (i === 0 ? firstM : i === part.length - 1 ? lastM : NaN),
    );
    const level = fillHeights(cumulativeM(part), ends, heights);
    line = line.map((point, i) =>
      i >= start && i < end ? withHeight(point, level[i - start]) : point,
    );
  }
  return line;
}

const withHeight = (point: LinePoint, heightM: number): LinePoint =>
  point[2] === heightM ? point : atHeight(point, Math.round(heightM * 10) / 10 + 0);

/**
 * Gives a route true heights and the figures that follow from them, with the map's help if there
 * is a match. It always starts from the heights that the route came with, which it keeps.
 */
export function* correctHeightsInSteps<Line extends RouteLine>(
  route: Line,
  match?: MapMatch,
): Steps<Line & RouteLine & LineFigures> {
  const imported = yield* asImportedInSteps(route);
  const { waypoints, geometry: line } = imported;
  const distances = yield* distancesAlong.inSteps(line);
  const heights = heightsOf(line);
  const map = match && Float64Array.from(match.heights, (heightM) => heightM ?? NaN);
  const road = map && roadHeights(distances, map, match.guide);
  const gapEnds = waypoints.filter(({ dashed }) => dashed === 'gap').map(({ index }) => index);
  const gapM = (end: number): number => distances[end] - distances[end - 1];

  yield;
  // With a short gap closed up, any rise across it is a step, as when the next day's track begins.
  const shortGaps = new Set(gapEnds.filter((end) => gapM(end) < SHORT_BREAK_M));
  let closedM = 0;
  const ridden = distances.map(
    (atM, i) => atM - (closedM += shortGaps.has(i) ? gapM(i) - READING_M - 1 : 0),
  );
  const ranges = ownRanges(waypoints);
  for (const { start, end } of ranges) {
    yield;
    const part = (values: Float64Array): Float64Array => values.subarray(start, end);
    const chosen =
      map && road
        ? yield* chooseHeights(part(ridden), part(heights), part(map), part(road))
        : yield* cleanHeightsInSteps(part(ridden), part(heights));
    heights.set(chosen, start);
  }
  const whole = map ? fillHeights(distances, heights, map) : heights;
  // The way across a gap is longer than its straight line, by how much nobody knows.
  for (const end of gapEnds) {
    const isSteep = Math.abs(whole[end] - whole[end - 1]) > GENTLE_GRADE * gapM(end);
    if (isSteep && !shortGaps.has(end)) whole[end] = NaN;
  }

  const corrected = yield* mapInSteps(line, (point, i) => withHeight(point, whole[i]));
  const { places, heights: own } = route.ownHeights ?? (yield* noteOwnHeightsInSteps(route));
  const ownHeights = ranges.length > 0 ? { places, heights: own, matched: !!match } : undefined;
  const isOnOwnRoad = ([atM]: Station): boolean => {
    const to = segmentAt(distances, atM) + 1;
    const isOwn = ranges.some(({ start, end }) => to > start && to < end) && !gapEnds.includes(to);
    return isOwn && !!road && !Number.isNaN(road[to - 1] + road[to]);
  };
  const room = Math.max(0, MAX_FILE_POINTS - line.length);
  const detailed = yield* withPointsAdded(
    { ...imported, ...(match && { guide: match.guide }), geometry: corrected, ownHeights },
    match?.between.filter(isOnOwnRoad).slice(0, room) ?? [],
  );
  const geometry = levelOwnLegs(detailed.geometry, detailed.waypoints);
  yield;
  return { ...detailed, geometry, ...(yield* measureLineInSteps(geometry)) };
}

export const correctHeights = <Line extends RouteLine>(
  route: Line,
  match?: MapMatch,
): Line & RouteLine & LineFigures => finish(correctHeightsInSteps(route, match));
