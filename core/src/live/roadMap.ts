import Flatbush from 'flatbush';
import type { MappedWay } from '../api/roadMap';
import { cumulativeM } from '../geo/line';
import { distanceM, type LatLon } from '../geo/point';
import { decodeLine, encodeLine } from '../geo/polyline';
import { classOf, hasFlag, linkNodes } from '../routing/arcs';
import { UNITS_PER_DEGREE, type Graph } from '../routing/graph';
import { chunksAround, indexEdges } from '../routing/snap';
import { FLAG } from '../routing/ways';

/** The shapes of ways and how they join: as much of a graph as oncoming warnings need. */
export type RoadMap = Pick<
  Graph,
  | `point${'Lat' | 'Lon' | 'AtM'}`
  | `edge${'FirstPoint' | 'Class' | 'Flags'}`
  | `arc${'Head' | 'Bearing'}`
  | `chunk${'s' | 'Edge' | 'Point'}`
  | 'nodeFirstExit'
  | 'exitArc'
>;

const REACH_M = 2000;
/** Room for a rider in range, and for the bends between. */
const MARGIN_M = 600;
const RENEW_MARGIN_M = 900;

/** Whether the ways that were fetched for one point still do for a rider at another. */
export function roadMapStatus(centre: LatLon, rider: LatLon): 'good' | 'running out' | 'spent' {
  const marginM = REACH_M - distanceM(centre, rider);
  if (marginM < MARGIN_M) return 'spent';
  return marginM < RENEW_MARGIN_M ? 'running out' : 'good';
}

export const isFootpath = (roads: RoadMap, arc: number): boolean =>
  classOf(roads, arc) === 'path' && hasFlag(roads, arc, FLAG.closed);

export function waysNear(roads: RoadMap, centre: LatLon): MappedWay[] {
  const { pointLat, pointLon, edgeFirstPoint, arcHead, arcBearing } = roads;
  const chunks = chunksAround(roads, centre, REACH_M);
  return [...new Set(chunks.map((chunk) => roads.chunkEdge[chunk]))]
    .filter((edge) => !isFootpath(roads, 2 * edge))
    .map((edge) => {
      const first = edgeFirstPoint[edge];
      return {
        polyline: encodeLine(
          Array.from({ length: edgeFirstPoint[edge + 1] - first }, (_, i) => [
            pointLat[first + i] / UNITS_PER_DEGREE,
            pointLon[first + i] / UNITS_PER_DEGREE,
          ]),
        ),
        rank: roads.edgeClass[edge],
        flags: roads.edgeFlags[edge],
        heads: [arcHead[2 * edge], arcHead[2 * edge + 1]],
        bearings: [arcBearing[2 * edge], arcBearing[2 * edge + 1]],
      };
    });
}

export function roadMapOf(ways: readonly MappedWay[]): RoadMap {
  const lines = ways.map(({ polyline }) => decodeLine(polyline));
  const points = lines.flat();
  const heads = ways.flatMap((way) => way.heads);
  const nodes = new Map([...new Set(heads)].map((id, node) => [id, node]));
  let pointCount = 0;
  const shapes = {
    pointLat: Int32Array.from(points, ([lat]) => Math.round(lat * UNITS_PER_DEGREE)),
    pointLon: Int32Array.from(points, ([, lon]) => Math.round(lon * UNITS_PER_DEGREE)),
    edgeFirstPoint: new Uint32Array([0, ...lines.map(({ length }) => (pointCount += length))]),
  };
  const { chunkTree, ...chunkColumns } = indexEdges(shapes);
  return {
    ...shapes,
    ...chunkColumns,
    ...linkNodes(
      Uint32Array.from(heads, (id) => nodes.get(id)!),
      nodes.size,
    ),
    chunks: Flatbush.from(chunkTree.buffer),
    pointAtM: new Float32Array(lines.flatMap((line) => [...cumulativeM(line)])),
    edgeClass: Uint8Array.from(ways, ({ rank }) => rank),
    edgeFlags: Uint16Array.from(ways, ({ flags }) => flags),
    arcBearing: new Uint16Array(ways.flatMap(({ bearings }) => bearings)),
  };
}
