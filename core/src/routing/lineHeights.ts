import type { ResponseData } from '../api/endpoint';
import type { routingApi } from '../api/routing';
import { cumulativeM } from '../geo/line';
import { interpolate, type LinePoint } from '../geo/point';
import { fillHeights } from '../route/heights';
import { MAX_LINE_POINTS } from '../schemas/common';
import { mapInSteps, type Steps } from '../steps';
import type { Graph } from './graph';
import { matchLine } from './match';
import { toTenths } from './path';

/** The ground's height in metres, where the terrain is known. */
export type HeightAt = (lat: number, lon: number) => number | undefined;

export type Match = ResponseData<typeof routingApi.match>;

/** About the size of a terrain cell. */
const STEP_M = 30;
const MAX_ADDED_POINTS = 2000;

/** Gives heights to the points that lack them and, with `densify`, to the ground between them. */
export function drapeLine(line: LinePoint[], densify: boolean, heightAt: HeightAt): LinePoint[] {
  const draped = ([lat, lon, ele]: LinePoint): LinePoint => {
    const height = ele ?? heightAt(lat, lon);
    return height === undefined ? [lat, lon] : [lat, lon, ele ?? toTenths(height)];
  };
  if (!densify) return line.map(draped);

  const distances = cumulativeM(line);
  const room = Math.min(MAX_ADDED_POINTS, MAX_LINE_POINTS - line.length);
  const stepM = Math.max(STEP_M, distances[line.length - 1] / room);
  const dense = [draped(line[0])];
  for (let i = 1; i < line.length; i++) {
    const parts = Math.ceil((distances[i] - distances[i - 1]) / stepM);
    for (let part = 1; part < parts; part++) {
      const [lat, lon] = interpolate(line[i - 1], line[i], part / parts);
      const point = draped([lat, lon]);
      // Where the terrain ends, one point without a height marks all that follows as unknown.
      if (point[2] !== undefined || dense[dense.length - 1][2] !== undefined) dense.push(point);
    }
    dense.push(draped(line[i]));
  }
  return dense;
}

/** A line's guide, with the heights of the ways that it follows, or else of the ground. */
export function* matchWithHeights(
  graph: Graph,
  line: LinePoint[],
  heightAt: HeightAt,
): Steps<Match> {
  const { guide, heights, between } = yield* matchLine(graph, line);
  const onWays = Float64Array.from(heights, (height) => height ?? NaN);
  const ground = new Float64Array(
    yield* mapInSteps(line, ([lat, lon]) => heightAt(lat, lon) ?? NaN),
  );
  const filled = fillHeights(cumulativeM(line), onWays, ground);
  return {
    guide,
    heights: Array.from(filled, (height) => (Number.isNaN(height) ? null : toTenths(height))),
    between,
  };
}
