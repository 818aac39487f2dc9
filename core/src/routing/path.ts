import { segmentAt } from '../geo/line';
import { interpolate, type LinePoint } from '../geo/point';
import { edgeLengthM } from './arcs';
import { UNITS_PER_DEGREE, type Graph } from './graph';

const SAME_POINT_M = 0.1;

/** The part of an arc that is ridden, measured from the arc's start. */
interface Stretch {
  arc: number;
  fromM: number;
  toM: number;
}

/** One or more stretches, each beginning where the one before it ends. */
export type Path = Stretch[];

export const toTenths = (value: number): number => Math.round(value * 10) / 10;

/** The path from a place on the first of some arcs to a place on the last. */
export function pathAlong(graph: Graph, arcs: number[], startM: number, endM: number): Path {
  const path = arcs.map((arc, i) => ({
    arc,
    fromM: i === 0 ? startM : 0,
    toM: i === arcs.length - 1 ? endM : edgeLengthM(graph, arc >> 1),
  }));
  const ridden = path.filter(({ fromM, toM }) => toM > fromM);
  return ridden.length > 0 ? ridden : path.slice(0, 1);
}

function storedPoint(graph: Graph, point: number): LinePoint {
  const lat = graph.pointLat[point] / UNITS_PER_DEGREE;
  const lon = graph.pointLon[point] / UNITS_PER_DEGREE;
  const heightDm = graph.pointHeightDm[point];
  return Number.isNaN(heightDm) ? [lat, lon] : [lat, lon, heightDm / 10];
}

export function pointOnArc(graph: Graph, arc: number, alongM: number): LinePoint {
  const first = graph.edgeFirstPoint[arc >> 1];
  const distances = graph.pointAtM.subarray(first, graph.edgeFirstPoint[(arc >> 1) + 1]);
  const atM = arc & 1 ? distances[distances.length - 1] - alongM : alongM;
  const i = segmentAt(distances, atM);
  if (atM <= distances[i]) return storedPoint(graph, first + i);
  if (atM >= distances[i + 1]) return storedPoint(graph, first + i + 1);
  const [lat, lon, ele] = interpolate(
    storedPoint(graph, first + i),
    storedPoint(graph, first + i + 1),
    (atM - distances[i]) / (distances[i + 1] - distances[i]),
  );
  return ele === undefined ? [lat, lon] : [lat, lon, toTenths(ele)];
}

/** The line of a path, with heights. It has two points even if the path has no length. */
export function pathLine(graph: Graph, path: Path): LinePoint[] {
  const { edgeFirstPoint, pointAtM } = graph;
  const line = [pointOnArc(graph, path[0].arc, path[0].fromM)];
  for (const { arc, fromM, toM } of path) {
    const first = edgeFirstPoint[arc >> 1];
    const last = edgeFirstPoint[(arc >> 1) + 1] - 1;
    const lengthM = pointAtM[last];
    for (let step = 1; step < last - first; step++) {
      const point = arc & 1 ? last - step : first + step;
      const alongM = arc & 1 ? lengthM - pointAtM[point] : pointAtM[point];
      const isBetween = alongM > fromM + SAME_POINT_M && alongM < toM - SAME_POINT_M;
      if (isBetween) line.push(storedPoint(graph, point));
    }
    line.push(
      toM < lengthM ? pointOnArc(graph, arc, toM) : storedPoint(graph, arc & 1 ? first : last),
    );
  }
  return line;
}
