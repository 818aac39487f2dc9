import { distanceM } from '../geo/point';
import { MAX_WAYPOINTS, type Waypoint } from '../schemas/route';
import { countInSteps, type Steps } from '../steps';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { GpxPoint } from './points';
import type { GpxLine } from './read';

// Each waypoint is a marker on the map, so a line gets a bounded number of them.
const MAX_DASHED_GAPS = 250;
const MAX_NAMED_POINTS = 125;
const MAX_UNNAMED_POINTS = 25;
const LOSS = { degrees: 0.004, ms: 3 * MINUTE_MS };
const LOGGING_MS = 20 * SECOND_MS;

/** Whether a device that was logging steadily lost its fix before a point, and did not say so. */
function followsLoss(points: GpxPoint[], index: number): boolean {
  const [from, to] = [points[index - 1], points[index]];
  if (Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon) < LOSS.degrees) return false;
  const stepMs = (end: number): number =>
    Date.parse(points[end]?.time ?? '') - Date.parse(points[end - 1]?.time ?? '');
  return stepMs(index) > LOSS.ms && [-2, -1, 1, 2].every((by) => stepMs(index + by) < LOGGING_MS);
}

/** The index of the point after each gap. Past the limit, the narrowest gaps are drawn solid. */
function* gapEnds({ points, segmentStarts }: GpxLine): Steps<number[]> {
  const starts = new Set(segmentStarts);
  yield* countInSteps(points.length, (i) => i > 0 && followsLoss(points, i) && starts.add(i));
  return [...starts]
    .filter((index) => index > 0 && index < points.length)
    .map((index) => ({ index, widthM: distanceM(points[index - 1], points[index]) }))
    .filter(({ widthM }) => widthM > 0)
    .sort((a, b) => b.widthM - a.widthM)
    .slice(0, MAX_DASHED_GAPS)
    .map(({ index }) => index);
}

/** The points of an rte that its author placed, as opposed to those that trace the road. */
function placedPoints({ routePoints }: GpxLine): GpxLine['routePoints'] {
  if (routePoints.length <= MAX_UNNAMED_POINTS) return routePoints;
  const named = routePoints.filter(({ name }) => name);
  return named.length <= MAX_NAMED_POINTS ? named : [];
}

/** Divides a line into legs that keep it exactly as it is. */
export function* waypointsOf(line: GpxLine): Steps<Waypoint[]> {
  const { points, ownWaypoints: own } = line;
  const last = points.length - 1;
  // Another app may have cut or joined an exported route, and then its legs no longer fit.
  if (own[0]?.index === 0 && own.at(-1)?.index === last && own.length <= MAX_WAYPOINTS) return own;

  const gaps = yield* gapEnds(line);
  const names = new Map(placedPoints(line).map(({ index, name }) => [index, name]));
  return [...new Set([0, last, ...names.keys(), ...gaps.flatMap((end) => [end - 1, end])])]
    .sort((a, b) => a - b)
    .map((index) => {
      const { lat, lon } = points[index];
      const place = { lat, lon, index, name: names.get(index) };
      return gaps.includes(index)
        ? { ...place, legMode: 'straight', dashed: 'gap' }
        : { ...place, legMode: 'manual', exact: true };
    });
}
