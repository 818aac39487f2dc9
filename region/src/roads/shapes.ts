import { cumulativeM, pointAt } from '@dustline/core/geo/line';
import {
  bearingDeg,
  haversineM,
  interpolate,
  RADIANS,
  toLatLon,
  wrapDegrees,
  type LinePoint,
} from '@dustline/core/geo/point';
import { UNITS_PER_DEGREE, type Columns } from '@dustline/core/routing/graph';
import { ridingTimeS } from '@dustline/core/routing/guide';
import { FLAG } from '@dustline/core/routing/ways';
import type { HeightAt } from '../sources';
import type { Edge } from './edges';

/** Heights are kept only at points, so a long segment gets more of them to show a pitch within it. */
const MAX_SEGMENT_M = 40;
/** A way's direction from a junction is judged over this distance, past the flare at its mouth. */
const BEARING_M = 20;
/** Two nodes may be mapped at one spot, and costs are shared out by length. */
const MIN_EDGE_M = 0.001;
const BEND_S_PER_DEG_KMH = 7 / 180 / 60;

export type Shapes = Pick<
  Columns,
  'edgeFirstPoint' | 'pointLat' | 'pointLon' | 'pointAtM' | 'arcBearing' | 'edgeSpeedKmh'
>;

const toUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);
const asStored = (lat: number, lon: number): LinePoint => [
  toUnits(lat) / UNITS_PER_DEGREE,
  toUnits(lon) / UNITS_PER_DEGREE,
];

function lineOf({ coordinates, traits }: Edge, heightAt: HeightAt): LinePoint[] {
  const line = [asStored(coordinates[0], coordinates[1])];
  for (let i = 2; i < coordinates.length; i += 2) {
    const from = line[line.length - 1];
    const to = asStored(coordinates[i], coordinates[i + 1]);
    if (!(traits.flags & FLAG.offGround) && heightAt(to[0], to[1]) !== undefined) {
      const parts = Math.ceil(haversineM(from[0], from[1], to[0], to[1]) / MAX_SEGMENT_M);
      for (let part = 1; part < parts; part++) {
        const [lat, lon] = interpolate(from, to, part / parts);
        line.push(asStored(lat, lon));
      }
    }
    line.push(to);
  }
  return line;
}

/** A way's speed less what its bends take, which is more the faster it is: 7 s a hairpin at 60. */
function speedThroughBendsKmh(line: LinePoint[], lengthM: number, straightKmh: number): number {
  const lonScale = Math.cos(line[0][0] * RADIANS);
  let turnedDeg = 0;
  for (let i = 1, before = 0; i < line.length; i++) {
    const heading = Math.atan2(
      (line[i][1] - line[i - 1][1]) * lonScale,
      line[i][0] - line[i - 1][0],
    );
    if (i > 1) turnedDeg += Math.abs(wrapDegrees((heading - before) / RADIANS));
    before = heading;
  }
  const straightS = ridingTimeS(lengthM, straightKmh);
  const lostS = Math.min(straightS, turnedDeg * straightKmh * BEND_S_PER_DEG_KMH);
  return Math.round((straightKmh * straightS) / (straightS + lostS));
}

export function shapeEdges(edges: Edge[], heightAt: HeightAt): Shapes {
  const edgeFirstPoint = new Uint32Array(edges.length + 1);
  const arcBearing = new Uint16Array(2 * edges.length);
  const edgeSpeedKmh = new Uint8Array(edges.length);
  const lats: number[] = [];
  const lons: number[] = [];
  const atM: number[] = [];
  edges.forEach((source, edge) => {
    const line = lineOf(source, heightAt);
    const distances = cumulativeM(line);
    const lengthM = Math.max(MIN_EDGE_M, distances[line.length - 1]);
    line.forEach((point, i) => {
      lats.push(toUnits(point[0]));
      lons.push(toUnits(point[1]));
      atM.push(i < line.length - 1 ? distances[i] : lengthM);
    });
    edgeFirstPoint[edge + 1] = lats.length;
    edgeSpeedKmh[edge] = speedThroughBendsKmh(line, lengthM, source.traits.speedKmh);
    const [start, afterStart, beforeEnd, end] = [0, BEARING_M, lengthM - BEARING_M, lengthM].map(
      (placeM) => toLatLon(pointAt(line, distances, placeM)),
    );
    arcBearing[2 * edge] = Math.round(bearingDeg(start, afterStart));
    arcBearing[2 * edge + 1] = Math.round(bearingDeg(end, beforeEnd));
  });
  return {
    edgeFirstPoint,
    arcBearing,
    edgeSpeedKmh,
    pointLat: new Int32Array(lats),
    pointLon: new Int32Array(lons),
    pointAtM: new Float32Array(atM),
  };
}
