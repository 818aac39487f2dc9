import { distancesAlong, pointAt, segmentAt } from '../geo/line';
import { LineIndex } from '../geo/lineIndex';
import { toLatLon, type LinePoint } from '../geo/point';
import { memoize } from '../memoize';
import { sliceGuide } from '../route/guide';
import {
  asImportedInSteps,
  noteOwnHeightsInSteps,
  ownRanges,
  withoutAddedPoints,
  type RouteLine,
} from '../route/ownHeights';
import type { Waypoint } from '../schemas/route';
import type { Steps } from '../steps';
import { startAt, type TrailSection } from './section';

/** Distances to one point differ by less than this, with and without a line's added points. */
const SAME_POINT_M = 0.5;
const SNAP = { leastM: 15, mostM: 500, share: 1 / 200 };

const ownPoints = memoize((section: TrailSection) => withoutAddedPoints(section).geometry);
const imported = memoize<TrailSection, { line?: RouteLine }>(() => ({}));

function nearestPoint(distances: Float64Array, atM: number): number {
  const i = segmentAt(distances, atM);
  let nearest = atM - distances[i] < distances[i + 1] - atM ? i : i + 1;
  // A file may give one place several times running.
  while (distances[nearest + 1] === distances[nearest]) nearest++;
  return nearest;
}

/** Moves a cut to a point that the line came with, so that it adds none, unless all are far off. */
export function snapCut(section: TrailSection, atM: number): number {
  const distances = distancesAlong(ownPoints(section));
  const lengthM = distances[distances.length - 1];
  const reachM = Math.min(SNAP.mostM, Math.max(SNAP.leastM, lengthM * SNAP.share));
  const pointM = distances[nearestPoint(distances, atM)];
  return Math.abs(pointM - atM) <= reachM ? pointM : Math.min(lengthM, Math.max(0, atM));
}

interface Cut {
  /** A point's index, or half way to the next for a cut between two. */
  index: number;
  point: LinePoint;
}

function cutAt(line: RouteLine, distances: Float64Array, atM: number): Cut {
  const index = atM <= SAME_POINT_M ? 0 : nearestPoint(distances, atM);
  const isAtPoint =
    Math.abs(distances[index] - atM) <= SAME_POINT_M || atM > distances[distances.length - 1];
  return isAtPoint
    ? { index, point: line.geometry[index] }
    : { index: segmentAt(distances, atM) + 0.5, point: pointAt(line.geometry, distances, atM) };
}

/** The bends of a Manual leg that are still on it. */
function bendsOn(leg: LinePoint[], bends: Waypoint['bends']): Waypoint['bends'] {
  if (!bends || leg.length < 2) return undefined;
  const line = new LineIndex(leg);
  return bends.filter((bend) =>
    line.near(bend, 1).some(({ atM }) => atM > 1 && atM < line.lengthM - 1),
  );
}

function* cutLine(line: RouteLine, fromM: number, toM: number): Steps<RouteLine> {
  const distances = yield* distancesAlong.inSteps(line.geometry);
  const [from, to] = [cutAt(line, distances, fromM), cutAt(line, distances, toM)];
  const offset = Math.floor(from.index);
  const geometry = [from.point, ...line.geometry.slice(offset + 1, Math.ceil(to.index)), to.point];
  const waypointAt = ({ index, point }: Cut): Waypoint => {
    const legEnd = line.waypoints.find((waypoint) => waypoint.index >= index)!;
    return legEnd.index === index ? legEnd : { ...legEnd, ...toLatLon(point), name: undefined };
  };
  const waypoints = [
    startAt(waypointAt(from)),
    ...line.waypoints
      .filter(({ index }) => index > from.index && index < to.index)
      .map((waypoint) => ({ ...waypoint, index: waypoint.index - offset })),
    { ...waypointAt(to), index: geometry.length - 1 },
  ];
  for (const i of new Set([1, waypoints.length - 1])) {
    const leg = geometry.slice(waypoints[i - 1].index, waypoints[i].index + 1);
    waypoints[i].bends = bendsOn(leg, waypoints[i].bends);
  }
  if (!line.waypoints.some(({ index }) => index === offset)) waypoints[1].linked = undefined;
  return { geometry, waypoints };
}

/** The part between two places, with its points, legs, guide and own heights as they were. */
export function* cutSection(
  section: TrailSection,
  fromM: number,
  toM: number,
): Steps<TrailSection> {
  const { profile, options, guide, ownHeights: whole } = section;
  const line = yield* cutLine(section, fromM, toM);
  const part = { ...line, profile, options, guide: guide && sliceGuide(guide, fromM, toM) };
  if (!whole || ownRanges(line.waypoints).length === 0) return part;

  const original = (imported(section).line ??= yield* asImportedInSteps(section));
  const own = yield* noteOwnHeightsInSteps(yield* cutLine(original, fromM, toM));
  const places = new Set(whole.added && line.geometry.map(([lat, lon]) => `${lat},${lon}`));
  const added = whole.added?.filter((place) => places.has(place.join()));
  return { ...part, ownHeights: { ...own, added, matched: whole.matched } };
}
