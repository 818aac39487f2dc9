import { ascending } from '../ascending';
import { countInSteps, mapInSteps, type Steps } from '../steps';
import { edgeLengthM, forProfile, linkNodes } from './arcs';
import { asGraph, readTree, type Columns, type Extract, type Graph } from './graph';
import { PROFILE_ORDER } from './profiles';
import { readText, TextTable } from './texts';

type Column = Columns[keyof Columns];

/** For each part, where each of its nodes, edges or states lies in the whole. */
interface Places {
  ofParts: Int32Array[];
  count: number;
}

const rowsLike = (parts: Extract[], name: keyof Columns): Int32Array[] =>
  parts.map((part) => new Int32Array(part[name].length).fill(-1));

/** Visits each row of each part's column in turn. */
function* eachRow(columns: Column[], visit: (p: number, row: number) => unknown): Steps<void> {
  for (const [p, { length }] of columns.entries())
    yield* countInSteps(length, visit.bind(undefined, p));
}

/** Extracts number their nodes afresh, so it is by where they lie that they are known again. */
function* placeNodes(parts: Extract[]): Steps<Places> {
  const byPosition = new Map<number, number>();
  const ofParts = rowsLike(parts, 'nodeFlags');
  const heads = parts.map(({ arcHead }) => arcHead);
  yield* eachRow(heads, (p, arc) => {
    const node = heads[p][arc];
    if (ofParts[p][node] >= 0) return;
    const { edgeFirstPoint, pointLat, pointLon } = parts[p];
    const point = arc & 1 ? edgeFirstPoint[arc >> 1] : edgeFirstPoint[(arc >> 1) + 1] - 1;
    // Part of the latitude, so that the two fit in one number.
    const position = (pointLat[point] & 0xffffff) * 2 ** 29 + pointLon[point];
    ofParts[p][node] =
      byPosition.get(position) ?? byPosition.set(position, byPosition.size).size - 1;
  });
  return { ofParts, count: byPosition.size };
}

/** An edge is one of an earlier part's if it has the same ends and the same length. */
function* placeEdges(parts: Extract[], nodes: Places): Steps<Places & { firstPart: number[] }> {
  const ofParts = rowsLike(parts, 'edgeFlags');
  const [heads, lengthsM, firstPart, lastPart]: number[][] = [[], [], [], []];
  // The edges that leave each node form a list, from the latest back.
  const latestFrom = new Int32Array(nodes.count).fill(-1);
  const earlier: number[] = [];
  yield* eachRow(ofParts, (p, edge) => {
    const head = nodes.ofParts[p][parts[p].arcHead[2 * edge]];
    const tail = nodes.ofParts[p][parts[p].arcHead[2 * edge + 1]];
    const lengthM = edgeLengthM(parts[p], edge);
    let place = -1;
    for (let other = latestFrom[tail]; other >= 0; other = earlier[other]) {
      if (lastPart[other] !== p && heads[other] === head && lengthsM[other] === lengthM)
        place = other;
    }
    if (place < 0) {
      place = latestFrom[tail] = earlier.push(latestFrom[tail]) - 1;
      heads.push(head);
      lengthsM.push(lengthM);
      firstPart.push(p);
    }
    lastPart[place] = p;
    ofParts[p][edge] = place;
  });
  return { ofParts, count: heads.length, firstPart };
}

/**
 * One column from those of the parts. Where they overlap, the first part's value stands. Values that
 * each part numbered by itself are looked up in its `numbers`.
 */
function* gather<C extends Column>(
  { ofParts, count }: Places,
  columns: C[],
  numbers?: Int32Array[],
): Steps<C> {
  const whole = new (columns[0].constructor as new (length: number) => C)(count);
  function copy(places: Int32Array, column: C, number?: Int32Array): void {
    for (let i = 0, { length } = places; i < length; i++)
      whole[places[i]] = number ? number[column[i]] : column[i];
  }
  for (let p = columns.length - 1; p >= 0; p--) {
    copy(ofParts[p], columns[p], numbers?.[p]);
    yield;
  }
  return whole;
}

/** Gathers labels that each part gave by itself. Those that share a row become one, and 0 stays 0. */
function* gatherLabels({ ofParts, count }: Places, columns: Column[]): Steps<Uint32Array> {
  const whole = new Uint32Array(count);
  const lower = new Map<number, number>();
  const rootOf = (label: number): number =>
    lower.has(label) ? rootOf(lower.get(label) as number) : label;
  yield* eachRow(ofParts, (p, row) => {
    if (!columns[p][row]) return;
    const own = columns[p][row] * columns.length + p;
    const held = (whole[ofParts[p][row]] ||= own);
    if (held === own) return;
    const [label, other] = [rootOf(own), rootOf(held)];
    if (other !== label) lower.set(Math.max(label, other), Math.min(label, other));
  });
  const roots = new Set([0]);
  yield* countInSteps(count, (i) => roots.add((whole[i] = rootOf(whole[i]))));
  const ranks = new Map<number, number>();
  ascending(roots).forEach((root, rank) => ranks.set(root, rank));
  yield* countInSteps(count, (i) => (whole[i] = ranks.get(whole[i]) as number));
  return whole;
}

function* gatherPoints(
  parts: Extract[],
  edges: Places,
): Steps<Pick<Columns, 'edgeFirstPoint' | 'pointLat' | 'pointLon' | 'pointHeightDm' | 'pointAtM'>> {
  const edgeFirstPoint = new Uint32Array(edges.count + 1);
  const runs: { part: Graph; from: number; to: number; at: number }[] = [];
  let next = 0;
  yield* eachRow(edges.ofParts, (p, edge) => {
    if (edges.ofParts[p][edge] !== next) return;
    const part = parts[p];
    const from = part.edgeFirstPoint[edge];
    const to = part.edgeFirstPoint[edge + 1];
    const at = edgeFirstPoint[next];
    const run = runs.at(-1);
    if (run?.part === part && run.to === from) run.to = to;
    else runs.push({ part, from, to, at });
    edgeFirstPoint[++next] = at + to - from;
  });
  const count = edgeFirstPoint[edges.count];
  const points = {
    pointLat: new Int32Array(count),
    pointLon: new Int32Array(count),
    pointHeightDm: new Float32Array(count),
    pointAtM: new Float32Array(count),
  };
  for (const name of Object.keys(points) as (keyof typeof points)[]) {
    for (const { part, from, to, at } of runs) points[name].set(part[name].subarray(from, to), at);
    yield;
  }
  return { edgeFirstPoint, ...points };
}

/** The parts' trees are searched in turn, since a new one could not be built in steps. */
function* gatherChunks(
  parts: Extract[],
  edges: Places & { firstPart: number[] },
  edgeFirstPoint: Uint32Array,
): Steps<Pick<Graph, 'chunks' | 'chunkEdge' | 'chunkPoint'>> {
  const places = rowsLike(parts, 'chunkEdge');
  const [chunkEdge, chunkPoint]: number[][] = [[], []];
  yield* eachRow(places, (p, chunk) => {
    const part = parts[p];
    const own = part.chunkEdge[chunk];
    const edge = edges.ofParts[p][own];
    if (edges.firstPart[edge] !== p) return;
    places[p][chunk] = chunkEdge.push(edge) - 1;
    chunkPoint.push(edgeFirstPoint[edge] + part.chunkPoint[chunk] - part.edgeFirstPoint[own]);
  });
  return {
    chunkEdge: new Uint32Array(chunkEdge),
    chunkPoint: new Uint32Array(chunkPoint),
    chunks: asOneTree(
      // Copied, so that the rest of each part can leave memory.
      parts.map(({ chunkTree }) => chunkTree.slice()),
      places,
    ),
  };
}

function asOneTree(stored: Uint8Array[], places: Int32Array[]): Graph['chunks'] {
  const trees = stored.map(readTree);
  return {
    search(west, south, east, north) {
      const found: number[] = [];
      for (let p = 0; p < trees.length; p++) {
        const tree = trees[p];
        if (tree.minX > east || tree.maxX < west || tree.minY > north || tree.maxY < south)
          continue;
        for (const chunk of tree.search(west, south, east, north))
          if (places[p][chunk] >= 0) found.push(places[p][chunk]);
      }
      return found;
    },
  };
}

/** An arc takes its turns from the first of the parts that have the most ways at its end. */
function* gatherTurns(
  parts: Extract[],
  arcs: Places,
): Steps<Pick<Columns, 'stateArc' | 'stateFirstTurn' | 'turnState' | 'turnCost'>> {
  const count = parts.reduce(
    (sum, { stateArc, arcHead }) => sum + stateArc.length - arcHead.length,
    arcs.count,
  );
  const ofParts = rowsLike(parts, 'stateArc');
  const [ways, sourcePart, sourceState] = [0, 1, 2].map(() => new Uint32Array(count));
  let next = arcs.count;
  yield* eachRow(ofParts, (p, state) => {
    const { stateArc, arcHead, nodeFirstExit } = parts[p];
    const place = (ofParts[p][state] = arcs.ofParts[p][state] ?? next++);
    const head = arcHead[stateArc[state]];
    const exits = nodeFirstExit[head + 1] - nodeFirstExit[head];
    if (exits <= ways[place]) return;
    ways[place] = exits;
    sourcePart[place] = p;
    sourceState[place] = state;
  });
  const stateFirstTurn = new Uint32Array(count + 1);
  const most = parts.reduce((sum, part) => sum + part.turnState.length, 0);
  const [turnState, turnCost] = [new Uint32Array(most), new Uint32Array(most)];
  let turns = 0;
  yield* countInSteps(count, (place) => {
    const p = sourcePart[place];
    const state = sourceState[place];
    const part = parts[p];
    for (let turn = part.stateFirstTurn[state]; turn < part.stateFirstTurn[state + 1]; turn++) {
      turnState[turns] = ofParts[p][part.turnState[turn]];
      turnCost[turns++] = part.turnCost[turn];
    }
    stateFirstTurn[place + 1] = turns;
  });
  const stateArcs = parts.map(({ stateArc }) => stateArc);
  return {
    stateArc: yield* gather({ ofParts, count }, stateArcs, arcs.ofParts),
    stateFirstTurn,
    turnState: turnState.subarray(0, turns),
    turnCost: turnCost.subarray(0, turns),
  };
}

/**
 * One graph from extracts that abut or overlap, so that a leg can run from one into the next. They
 * may be of different editions of the map: give the newest first, since its law then holds.
 */
export function* joinGraphs(parts: Extract[]): Steps<Graph> {
  if (parts.length === 1) return parts[0];
  const nodes = yield* placeNodes(parts);
  const edges = yield* placeEdges(parts, nodes);
  const arcs: Places = { ofParts: rowsLike(parts, 'arcHead'), count: 2 * edges.count };
  yield* eachRow(
    arcs.ofParts,
    (p, arc) => (arcs.ofParts[p][arc] = 2 * edges.ofParts[p][arc >> 1] + (arc & 1)),
  );
  const texts = new TextTable();
  const textIds: Int32Array[] = [];
  for (const part of parts) {
    const ends = part.textFirstChar.subarray(1);
    textIds.push(
      new Int32Array(yield* mapInSteps(ends, (_, id) => texts.idOf(readText(part, id)))),
    );
  }
  const column = <Name extends keyof Columns>(
    places: Places,
    name: Name,
    numbers?: Int32Array[],
  ): Steps<Columns[Name]> =>
    gather(
      places,
      parts.map((part: Columns) => part[name]),
      numbers,
    );

  const edgeCost = new Float32Array(PROFILE_ORDER.length * edges.count);
  const edgeNetwork = new Uint8Array(edgeCost.length);
  for (const profile of PROFILE_ORDER) {
    const costs = parts.map((part) => forProfile(part.edgeCost, profile));
    const networks = parts.map((part) => forProfile(part.edgeNetwork, profile));
    forProfile(edgeCost, profile).set(yield* gather(edges, costs));
    forProfile(edgeNetwork, profile).set(
      new Uint8ClampedArray(yield* gatherLabels(edges, networks)),
    );
  }
  const points = yield* gatherPoints(parts, edges);
  const { chunks, ...chunkColumns } = yield* gatherChunks(parts, edges, points.edgeFirstPoint);
  const columns = {
    ...points,
    ...chunkColumns,
    ...linkNodes(yield* column(arcs, 'arcHead', nodes.ofParts), nodes.count),
    ...(yield* gatherTurns(parts, arcs)),
    ...texts.toColumns(),
    edgeClass: yield* column(edges, 'edgeClass'),
    edgeSurface: yield* column(edges, 'edgeSurface'),
    edgeFlags: yield* column(edges, 'edgeFlags'),
    edgeSpeedKmh: yield* column(edges, 'edgeSpeedKmh'),
    edgeBends: yield* column(edges, 'edgeBends'),
    edgeName: yield* column(edges, 'edgeName', textIds),
    edgeRef: yield* column(edges, 'edgeRef', textIds),
    edgeNote: yield* column(edges, 'edgeNote', textIds),
    edgeCalendar: yield* column(edges, 'edgeCalendar', textIds),
    edgeCost,
    edgeNetwork,
    arcBearing: yield* column(arcs, 'arcBearing'),
    nodeFlags: yield* column(nodes, 'nodeFlags'),
    nodeNote: yield* column(nodes, 'nodeNote', textIds),
    nodeCalendar: yield* column(nodes, 'nodeCalendar', textIds),
    nodePocket: yield* gatherLabels(
      nodes,
      parts.map((part) => part.nodePocket),
    ),
    landmarkCost: new Float32Array(),
  };
  return asGraph(columns, chunks);
}
