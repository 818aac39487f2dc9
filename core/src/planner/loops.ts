import type { Loop, LoopRequest } from '../api/routing';
import { boundsOf, centreOf } from '../geo/bounds';
import { cumulativeM, segmentAt } from '../geo/line';
import { bearingDeg, toLatLon, wrapDegrees } from '../geo/point';
import { measureLine } from '../route/grade';
import type { Surface } from '../schemas/guide';
import { tidyOptions } from '../schemas/routeOptions';
import type { Units } from '../schemas/user';
import { formatDistance, formatDuration } from '../text/units';
import type { PlannedLine } from './plannedLine';

/** Enough waypoints to hold a loop's shape when a leg between them is routed again. */
const SHAPING = { legs: 12, shortestLegM: 4000, clearOfTurnM: 150 };
const WORTH_SAYING = { metres: 300, lengthError: 0.05, littleDirt: 0.15, headingDeg: 75 };

/** Where to put waypoints so that a loop can be edited: evenly, but not on its junctions. */
function shapingIndexes({ geometry, distanceM, guide }: Loop): number[] {
  const distances = cumulativeM(geometry);
  const count = Math.max(3, Math.min(SHAPING.legs, Math.floor(distanceM / SHAPING.shortestLegM)));
  return Array.from({ length: count - 1 }, (_, i) => {
    let atM = (distanceM * (i + 1)) / count;
    for (const cue of guide.cues)
      if (Math.abs(cue.atM - atM) < SHAPING.clearOfTurnM) atM = cue.atM + SHAPING.clearOfTurnM;
    return segmentAt(distances, atM);
  });
}

/** A loop as a route's line. One that is only to be ridden has no waypoints to be called out. */
export function loopLine(loop: Loop, request: LoopRequest, use: 'ride' | 'edit'): PlannedLine {
  const { geometry, guide } = loop;
  const indexes = [0, ...(use === 'edit' ? shapingIndexes(loop) : []), geometry.length - 1];
  const leg =
    use === 'edit'
      ? ({ legMode: 'smart' } as const)
      : ({ legMode: 'manual', exact: true } as const);
  return {
    profile: request.profile,
    options: tidyOptions(request),
    waypoints: [...new Set(indexes)].map((index) => ({
      ...toLatLon(geometry[index]),
      ...leg,
      index,
    })),
    geometry,
    guide,
    ...measureLine(geometry),
  };
}

/** The compass bearing on which a loop lies from its start. */
export const loopHeadingDeg = ({ geometry }: Loop): number =>
  bearingDeg(toLatLon(geometry[0]), centreOf(boundsOf(geometry)));

const lengthOn = ({ guide }: Loop, surface: Surface): number =>
  guide.surfaces.reduce(
    (sum, span) => sum + (span.surface === surface ? span.toM - span.fromM : 0),
    0,
  );

/** Each way in which one of the loops on offer falls short of what was asked. */
export function loopNotes(
  loop: Loop,
  offered: Loop[],
  request: LoopRequest,
  units: Units,
): string[] {
  const { distanceM, durationS = 0, headingDeg, profile } = request;
  const distance = (metres: number): string => formatDistance(metres, units);
  const errorOf = (one: Loop): number =>
    distanceM ? one.distanceM / distanceM - 1 : one.durationS / durationS - 1;
  const isOff = (one: Loop): boolean => Math.abs(errorOf(one)) > WORTH_SAYING.lengthError;
  const error = errorOf(loop);
  const gap = distanceM
    ? distance(Math.abs(error) * distanceM)
    : formatDuration(Math.abs(error) * durationS);
  const roughM = profile === 'road' || profile === 'offroad' ? lengthOn(loop, 'rough') : 0;
  const hasLittleDirt = offered.every((one) => one.dirtM < WORTH_SAYING.littleDirt * one.distanceM);
  return [
    isOff(loop) &&
      `${gap} ${error > 0 ? 'longer' : 'shorter'} than you asked${offered.every(isOff) ? ': few roads join up here' : ''}.`,
    loop.repeatedM >= WORTH_SAYING.metres &&
      `${distance(loop.repeatedM)} is ridden twice, for want of another good road.`,
    profile !== 'road' &&
      hasLittleDirt &&
      'There is little lawful dirt within reach of a loop like this.',
    profile === 'road' &&
      loop.dirtM >= WORTH_SAYING.metres &&
      `It takes ${distance(loop.dirtM)} of dirt to join the tarmac up.`,
    roughM >= WORTH_SAYING.metres && `${distance(roughM)} is rough track.`,
    headingDeg !== undefined &&
      Math.abs(wrapDegrees(loopHeadingDeg(loop) - headingDeg)) > WORTH_SAYING.headingDeg &&
      'It lies in another direction than you chose.',
  ].filter((note) => note !== false);
}
