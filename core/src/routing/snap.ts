import Flatbush from 'flatbush';
import { boundsAround } from '../geo/bounds';
import { projectOnSegment, type LatLon, type LinePoint } from '../geo/point';
import { edgeLengthM } from './arcs';
import { UNITS_PER_DEGREE, type Columns, type Graph } from './graph';
import { FLAG } from './ways';

const CHUNK_SEGMENTS = 12;
const ON_JUNCTION_M = 0.5;

/** The place on an edge that is nearest to a point. */
export interface Snap {
  edge: number;
  /** Distance from the start of the edge. */
  atM: number;
  offsetM: number;
}

export function indexEdges({
  edgeFirstPoint,
  pointLat,
  pointLon,
}: Pick<Columns, 'edgeFirstPoint' | 'pointLat' | 'pointLon'>): Pick<
  Columns,
  'chunkEdge' | 'chunkPoint' | 'chunkTree'
> {
  const edgeCount = edgeFirstPoint.length - 1;
  let count = 0;
  for (let edge = 0; edge < edgeCount; edge++)
    count += Math.ceil((edgeFirstPoint[edge + 1] - edgeFirstPoint[edge] - 1) / CHUNK_SEGMENTS);
  const [chunkEdge, chunkPoint] = [new Uint32Array(count), new Uint32Array(count)];
  const tree = new Flatbush(Math.max(1, count), 16, Int32Array);
  const { min, max } = Math;
  for (let edge = 0; edge < edgeCount; edge++) {
    const last = edgeFirstPoint[edge + 1] - 1;
    for (let first = edgeFirstPoint[edge]; first < last; first += CHUNK_SEGMENTS) {
      let [west, south] = [pointLon[first], pointLat[first]];
      let [east, north] = [west, south];
      for (let i = min(first + CHUNK_SEGMENTS, last); i > first; i--) {
        west = min(west, pointLon[i]);
        east = max(east, pointLon[i]);
        south = min(south, pointLat[i]);
        north = max(north, pointLat[i]);
      }
      const chunk = tree.add(west, south, east, north);
      chunkEdge[chunk] = edge;
      chunkPoint[chunk] = first;
    }
  }
  // A Flatbush cannot be empty, so a graph without ways holds one box beyond the pole.
  if (count === 0) tree.add(0, 1000 * UNITS_PER_DEGREE);
  tree.finish();
  return { chunkEdge, chunkPoint, chunkTree: new Uint8Array(tree.data) };
}

/** The chunks that reach into the square of `radiusM` around a point. */
export function chunksAround(
  graph: Pick<Graph, 'chunks'>,
  point: LatLon,
  radiusM: number,
): number[] {
  const { west, south, east, north } = boundsAround(point, radiusM);
  const units = UNITS_PER_DEGREE;
  return graph.chunks.search(west * units, south * units, east * units, north * units);
}

function snapToChunk(graph: Graph, point: LatLon, chunk: number): Snap {
  const { pointLat, pointLon, pointAtM } = graph;
  const edge = graph.chunkEdge[chunk];
  const first = graph.chunkPoint[chunk];
  const last = Math.min(first + CHUNK_SEGMENTS, graph.edgeFirstPoint[edge + 1] - 1);
  const snap = { edge, atM: 0, offsetM: Infinity };
  for (let i = first; i < last; i++) {
    const a: LinePoint = [pointLat[i] / UNITS_PER_DEGREE, pointLon[i] / UNITS_PER_DEGREE];
    const b: LinePoint = [pointLat[i + 1] / UNITS_PER_DEGREE, pointLon[i + 1] / UNITS_PER_DEGREE];
    const { fraction, offsetM } = projectOnSegment(point, a, b);
    if (offsetM >= snap.offsetM) continue;
    snap.offsetM = offsetM;
    snap.atM = pointAtM[i] + (pointAtM[i + 1] - pointAtM[i]) * fraction;
  }
  return snap;
}

/** The places within `radiusM` of a point, nearest first. A long edge may give several. */
export function snapsAround(graph: Graph, point: LatLon, radiusM: number): Snap[] {
  return chunksAround(graph, point, radiusM)
    .map((chunk) => snapToChunk(graph, point, chunk))
    .filter((snap) => snap.offsetM <= radiusM)
    .sort((a, b) => a.offsetM - b.offsetM || a.edge - b.edge || a.atM - b.atM);
}

/** How far along one of its edge's two arcs a snap lies. */
export const alongArcM = (graph: Graph, snap: Snap, arc: number): number =>
  arc & 1 ? edgeLengthM(graph, snap.edge) - snap.atM : snap.atM;

/** The node that a snap lies on, or -1. A point at a closed barrier stays on its own side. */
export function junctionOf(graph: Graph, snap: Snap): number {
  const leaving = [2 * snap.edge, 2 * snap.edge + 1].find(
    (arc) => alongArcM(graph, snap, arc) < ON_JUNCTION_M,
  );
  if (leaving === undefined) return -1;
  const node = graph.arcHead[leaving ^ 1];
  return graph.nodeFlags[node] & FLAG.closed ? -1 : node;
}
