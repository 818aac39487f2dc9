import { Refusal } from '../api/errors';
import { contains, type Bounds } from '../geo/bounds';
import { cumulativeM, pointAt } from '../geo/line';
import { toLatLon, type LinePoint } from '../geo/point';
import { cellBounds, type Cell } from '../map/cells';
import { classOf, exitsOf, forProfile, hasFlag, linkNodes } from './arcs';
import { UNITS_PER_DEGREE, writeGraph, type Columns, type Graph } from './graph';
import { chooseLandmarks, measureLandmarks } from './landmarks';
import { PROFILE_ORDER } from './profiles';
import { chunksAround, indexEdges } from './snap';
import { readText, TextTable } from './texts';
import { FLAG } from './ways';

/** An extract holds every open way within this distance of its line, and some beyond. */
export const PACK_CORRIDOR_M = 5000;
const STEP_M = 1000;
const MAX_LINE_M = 10_000_000;
const MAX_POINTS = 2_000_000;
/** A corridor is long and thin, so landmarks at its few ends bound nearly as well as many. */
const LANDMARKS = 4;
const ROUGH_BYTES = { edge: 150, point: 18 };

const tooLarge = (): Refusal =>
  new Refusal('too_large', 'This route is too long for one offline pack. Split it into parts.');

function corridorEdges(graph: Graph, line: readonly LinePoint[]): Set<number> {
  const distances = cumulativeM(line);
  const lengthM = distances[line.length - 1];
  if (lengthM > MAX_LINE_M) throw tooLarge();
  const edges = new Set<number>();
  for (let atM = 0; atM < lengthM + STEP_M; atM += STEP_M) {
    const centre = toLatLon(pointAt(line, distances, atM));
    for (const chunk of chunksAround(graph, centre, PACK_CORRIDOR_M + STEP_M / 2)) {
      edges.add(graph.chunkEdge[chunk]);
    }
  }
  return edges;
}

function chunksIn({ chunks }: Graph, { west, south, east, north }: Bounds): number[] {
  const units = UNITS_PER_DEGREE;
  return chunks.search(west * units, south * units, east * units, north * units);
}

/** Adds the rest of each turn restriction that runs over several ways, so that none is cut in two. */
function completeRestrictions(graph: Graph, edges: Set<number>): void {
  const { arcHead, stateArc, stateFirstTurn, turnState } = graph;
  for (let before = -1; before < edges.size;) {
    before = edges.size;
    for (let state = arcHead.length; state < stateArc.length; state++) {
      if (!edges.has(stateArc[state] >> 1)) continue;
      for (let turn = stateFirstTurn[state]; turn < stateFirstTurn[state + 1]; turn++) {
        edges.add(stateArc[turnState[turn]] >> 1);
      }
    }
  }
}

function neededEdges(graph: Graph, edges: Set<number>): number[] {
  const isPath = (arc: number): boolean => classOf(graph, arc) === 'path';
  const isTrail = (arc: number): boolean => isPath(arc) && !hasFlag(graph, arc, FLAG.closed);
  // Footpaths matter to a leg only where they fork off a trail, which makes a cue.
  const meetsTrail = (arc: number): boolean => exitsOf(graph, graph.arcHead[arc]).some(isTrail);
  return [...edges]
    .filter((edge) => !isPath(2 * edge) || meetsTrail(2 * edge) || meetsTrail(2 * edge + 1))
    .sort((a, b) => a - b);
}

/** The rows of a column that `ids` name, in that order. */
function pick<Column extends Columns[keyof Columns]>(column: Column, ids: number[]): Column {
  const picked = new (column.constructor as new (length: number) => Column)(ids.length);
  ids.forEach((id, i) => (picked[i] = column[id]));
  return picked;
}

/** The runs that an `xFirstY` column gives to `ids`: their items, and the column for those alone. */
function pickRuns(
  firsts: Uint32Array,
  ids: number[],
  keep: (item: number) => boolean = () => true,
): { items: number[]; firsts: Uint32Array } {
  const items: number[] = [];
  const ends = ids.map((id) => {
    for (let item = firsts[id]; item < firsts[id + 1]; item++) if (keep(item)) items.push(item);
    return items.length;
  });
  return { items, firsts: new Uint32Array([0].concat(ends)) };
}

/** Gives an old id its place among those that are kept, or -1. */
function renumbering(kept: number[]): (id: number) => number {
  const places = new Map(kept.map((id, place) => [id, place]));
  return (id) => places.get(id) ?? -1;
}

/** Closes the gaps between labels, so that an extract's bytes do not change with roads far away. */
function relabel(labels: Uint8Array | Uint32Array): void {
  labels.set(labels.map(renumbering([...new Set(labels).add(0)].sort((a, b) => a - b))));
}

/** Some edges of a graph, with the costs and turns that they have in the whole. */
function extract(graph: Graph, edges: number[]): Omit<Columns, 'landmarkCost'> {
  const points = pickRuns(graph.edgeFirstPoint, edges);

  const arcs = edges.flatMap((edge) => [2 * edge, 2 * edge + 1]);
  const newArc = renumbering(arcs);
  const nodes = [...new Set(pick(graph.arcHead, arcs))];
  const states = arcs.slice();
  for (let state = graph.arcHead.length; state < graph.stateArc.length; state++) {
    if (newArc(graph.stateArc[state]) >= 0) states.push(state);
  }
  const newState = renumbering(states);
  const turns = pickRuns(
    graph.stateFirstTurn,
    states,
    (turn) => newState(graph.turnState[turn]) >= 0,
  );
  const profileEdges = PROFILE_ORDER.flatMap((_, i) =>
    edges.map((edge) => i * graph.edgeClass.length + edge),
  );
  const texts = new TextTable();
  const newText = (id: number): number => texts.idOf(readText(graph, id));

  const part = {
    ...linkNodes(pick(graph.arcHead, arcs).map(renumbering(nodes)), nodes.length),
    pointLat: pick(graph.pointLat, points.items),
    pointLon: pick(graph.pointLon, points.items),
    pointHeightDm: pick(graph.pointHeightDm, points.items),
    pointAtM: pick(graph.pointAtM, points.items),
    edgeFirstPoint: points.firsts,
    edgeClass: pick(graph.edgeClass, edges),
    edgeSurface: pick(graph.edgeSurface, edges),
    edgeFlags: pick(graph.edgeFlags, edges),
    edgeSpeedKmh: pick(graph.edgeSpeedKmh, edges),
    edgeName: pick(graph.edgeName, edges).map(newText),
    edgeRef: pick(graph.edgeRef, edges).map(newText),
    edgeNote: pick(graph.edgeNote, edges).map(newText),
    edgeCalendar: pick(graph.edgeCalendar, edges).map(newText),
    edgeBends: pick(graph.edgeBends, edges),
    edgeCost: pick(graph.edgeCost, profileEdges),
    edgeNetwork: pick(graph.edgeNetwork, profileEdges),
    arcBearing: pick(graph.arcBearing, arcs),
    nodeFlags: pick(graph.nodeFlags, nodes),
    nodeNote: pick(graph.nodeNote, nodes).map(newText),
    nodeCalendar: pick(graph.nodeCalendar, nodes).map(newText),
    nodePocket: pick(graph.nodePocket, nodes),
    stateArc: pick(graph.stateArc, states).map(newArc),
    stateFirstTurn: turns.firsts,
    turnState: pick(graph.turnState, turns.items).map(newState),
    turnCost: pick(graph.turnCost, turns.items),
  };
  relabel(part.nodePocket);
  for (const profile of PROFILE_ORDER) relabel(forProfile(part.edgeNetwork, profile));
  return { ...part, ...indexEdges(part), ...texts.toColumns() };
}

const pointCount = ({ edgeFirstPoint }: Graph, edges: number[]): number =>
  edges.reduce((sum, edge) => sum + edgeFirstPoint[edge + 1] - edgeFirstPoint[edge], 0);

/** The ways around a line, in the format of the first release, whose app still asks for them. */
export function extractCorridor(graph: Graph, line: readonly LinePoint[]): ArrayBuffer {
  const edges = neededEdges(graph, corridorEdges(graph, line));
  if (pointCount(graph, edges) > MAX_POINTS) throw tooLarge();
  const part = extract(graph, edges);
  return writeGraph(
    { ...part, landmarkCost: measureLandmarks(part, chooseLandmarks(part, LANDMARKS)) },
    1,
  );
}

/** The ways that reach into some cells. Landmarks would not hold once it is joined to its neighbours. */
export function extractCells(graph: Graph, cells: Cell[]): ArrayBuffer {
  const edges = new Set<number>();
  for (const cell of cells) {
    for (const chunk of chunksIn(graph, cellBounds(cell))) edges.add(graph.chunkEdge[chunk]);
  }
  completeRestrictions(graph, edges);
  return writeGraph({
    ...extract(graph, neededEdges(graph, edges)),
    landmarkCost: new Float32Array(),
  });
}

/** About what the ways that start inside some bounds add to an extract. */
export function roughBytesIn(graph: Graph, bounds: Bounds): number {
  const { chunkEdge, edgeFirstPoint, pointLat, pointLon } = graph;
  const starting = chunksIn(graph, bounds)
    .map((chunk) => chunkEdge[chunk])
    .filter((edge) => {
      const first = edgeFirstPoint[edge];
      return contains(bounds, {
        lat: pointLat[first] / UNITS_PER_DEGREE,
        lon: pointLon[first] / UNITS_PER_DEGREE,
      });
    });
  const edges = neededEdges(graph, new Set(starting));
  return ROUGH_BYTES.edge * edges.length + ROUGH_BYTES.point * pointCount(graph, edges);
}
