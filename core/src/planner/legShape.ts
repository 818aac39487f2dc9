import { distancesAlong, lengthM, sliceLine } from '../geo/line';
import { bearingDeg, toLatLon, wrapDegrees, type LinePoint } from '../geo/point';
import { EMPTY_GUIDE, joinGuides, reverseGuide, shiftGuide, sliceGuide } from '../route/guide';
import type { Guide } from '../schemas/guide';
import { finish, type Steps } from '../steps';
import type { LegShape } from './plan';

const U_TURN_DEG = 170;

interface JoinedShapes {
  geometry: LinePoint[];
  guide: Guide;
  /** The index at which each shape ends. */
  ends: number[];
}

function doublesBack(arriving: readonly LinePoint[], leaving: readonly LinePoint[]): boolean {
  const [before, end, start, after] = [...arriving.slice(-2), ...leaving.slice(0, 2)].map(toLatLon);
  return Math.abs(wrapDegrees(bearingDeg(before, end) - bearingDeg(start, after))) > U_TURN_DEG;
}

export function* joinShapesInSteps(shapes: readonly LegShape[]): Steps<JoinedShapes> {
  const geometry: LinePoint[] = [];
  const guides: Guide[] = [];
  let atM = 0;
  const ends: number[] = [];
  for (const [index, { geometry: points, guide }] of shapes.entries()) {
    yield;
    const [first] = points;
    const last = geometry.at(-1);
    if (last?.[0] !== first[0] || last[1] !== first[1]) geometry.push(first);
    else if (last[2] === undefined) geometry[geometry.length - 1] = first;
    if (last) atM += lengthM([last, first]);
    // Neither leg knows of a turn back at the waypoint between them.
    if (guide && shapes[index - 1]?.guide && doublesBack(shapes[index - 1].geometry, points)) {
      guides.push({ ...EMPTY_GUIDE, cues: [{ atM, turn: 'u-turn' }] });
    }
    if (guide) guides.push(shiftGuide(guide, atM));
    for (let i = 1; i < points.length; i++) geometry.push(points[i]);
    atM += (yield* distancesAlong.inSteps(points))[points.length - 1];
    ends.push(geometry.length - 1);
  }
  const guide = joinGuides(guides);
  const cues = guide.cues.filter(
    (cue, i, all) => i === 0 || cue.turn !== all[i - 1].turn || cue.atM - all[i - 1].atM > 1,
  );
  return { geometry, guide: { ...guide, cues }, ends };
}

export const joinShapes = (shapes: readonly LegShape[]): JoinedShapes =>
  finish(joinShapesInSteps(shapes));

export function splitShape({ geometry, guide }: LegShape, atM: number): LegShape[] {
  const distances = distancesAlong(geometry);
  return [
    [0, atM],
    [atM, Infinity],
  ].map(([fromM, toM]) => ({
    geometry: sliceLine(geometry, distances, fromM, toM),
    guide: guide && sliceGuide(guide, fromM, toM),
  }));
}

/** Moves a line's first point. Only its first segment loses what the guide said of it. */
export function withStart({ geometry, guide }: LegShape, point: LinePoint): LegShape {
  const kept = guide && sliceGuide(guide, lengthM(geometry.slice(0, 2)), Infinity);
  return {
    geometry: [point, ...geometry.slice(1)],
    guide: kept && { ...shiftGuide(kept, lengthM([point, geometry[1]])), partial: true },
  };
}

export function withEnd({ geometry, guide }: LegShape, point: LinePoint): LegShape {
  const kept = geometry.slice(0, -1);
  return {
    geometry: [...kept, point],
    guide: guide && { ...sliceGuide(guide, 0, lengthM(kept)), partial: true },
  };
}

export const reverseShape = ({ geometry, guide }: LegShape): LegShape => ({
  geometry: [...geometry].reverse(),
  guide: guide && reverseGuide(guide, lengthM(geometry)),
});
