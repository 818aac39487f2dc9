import { edgeLengthM, forProfile, linkNodes } from './arcs';
import { readGraph, writeGraph, type Columns, type Graph } from './graph';
import { PROFILE_ORDER } from './profiles';
import { indexEdges } from './snap';
import { readText, TextTable } from './texts';

type Column = Columns[keyof Columns];

/** For each part, where each of its nodes, edges or states lies in the whole. */
interface Places {
  ofParts: Int32Array[];
  count: number;
}

/** Extracts number their nodes afresh, so it is by where they lie that they are known again. */
function placeNodes(parts: Graph[]): Places {
  const byPosition = new Map<number, number>();
  const ofParts = parts.map(({ arcHead, edgeFirstPoint, pointLat, pointLon, nodeFlags }) => {
    const places = new Int32Array(nodeFlags.length).fill(-1);
    arcHead.forEach((node, arc) => {
      if (places[node] >= 0) return;
      const point = arc & 1 ? edgeFirstPoint[arc >> 1] : edgeFirstPoint[(arc >> 1) + 1] - 1;
      // Part of the latitude, so that the two fit in one number.
      const position = (pointLat[point] & 0xffffff) * 2 ** 29 + pointLon[point];
      places[node] = byPosition.get(position) ?? byPosition.set(position, byPosition.size).size - 1;
    });
    return places;
  });
  return { ofParts, count: byPosition.size };
}

/** An edge is one of an earlier part's if it has the same ends and the same length. */
function placeEdges(parts: Graph[], nodes: Places): Places {
  const byTail = new Map<number, { place: number; head: number; lengthM: number; part: Graph }[]>();
  let count = 0;
  const ofParts = parts.map((part, p) =>
    new Int32Array(part.edgeFlags.length).map((_, edge) => {
      const head = nodes.ofParts[p][part.arcHead[2 * edge]];
      const tail = nodes.ofParts[p][part.arcHead[2 * edge + 1]];
      const lengthM = edgeLengthM(part, edge);
      const known = byTail.get(tail) ?? [];
      const same = known.find(
        (other) => other.part !== part && other.head === head && other.lengthM === lengthM,
      );
      if (same) return Object.assign(same, { part }).place;
      known.push({ place: count, head, lengthM, part });
      byTail.set(tail, known);
      return count++;
    }),
  );
  return { ofParts, count };
}

/** One column from those of the parts. Where they overlap, the first part's value stands. */
function gather<C extends Column>({ ofParts, count }: Places, columns: C[]): C {
  const whole = new (columns[0].constructor as new (length: number) => C)(count);
  for (let p = columns.length - 1; p >= 0; p--) {
    const [places, column] = [ofParts[p], columns[p]];
    for (let i = 0; i < places.length; i++) whole[places[i]] = column[i];
  }
  return whole;
}

/** Gathers labels that each part gave by itself. Those that share a row become one, and 0 stays 0. */
function gatherLabels({ ofParts, count }: Places, columns: Column[]): Uint32Array {
  const whole = new Uint32Array(count);
  const lower = new Map<number, number>();
  const rootOf = (label: number): number =>
    lower.has(label) ? rootOf(lower.get(label) as number) : label;
  columns.forEach((column, p) => {
    ofParts[p].forEach((place, i) => {
      if (!column[i]) return;
      const label = rootOf(column[i] * columns.length + p);
      const other = rootOf((whole[place] ||= label));
      if (other !== label) lower.set(Math.max(label, other), Math.min(label, other));
    });
  });
  const roots = whole.map(rootOf);
  const ranks = new Map(
    [...new Set(roots).add(0)].sort((a, b) => a - b).map((root, rank) => [root, rank]),
  );
  return roots.map((root) => ranks.get(root) as number);
}

function gatherPoints(
  parts: Graph[],
  edges: Places,
): Pick<Columns, 'edgeFirstPoint' | 'pointLat' | 'pointLon' | 'pointHeightDm' | 'pointAtM'> {
  const edgeFirstPoint = new Uint32Array(edges.count + 1);
  const runs: { part: Graph; from: number; to: number; at: number }[] = [];
  let next = 0;
  parts.forEach((part, p) => {
    edges.ofParts[p].forEach((place, edge) => {
      if (place !== next) return;
      const [from, to] = [part.edgeFirstPoint[edge], part.edgeFirstPoint[edge + 1]];
      const run = runs.at(-1);
      if (run?.part === part && run.to === from) run.to = to;
      else runs.push({ part, from, to, at: edgeFirstPoint[place] });
      edgeFirstPoint[++next] = edgeFirstPoint[place] + to - from;
    });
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
  }
  return { edgeFirstPoint, ...points };
}

/** An arc takes its turns from the first of the parts that have the most ways at its end. */
function gatherTurns(
  parts: Graph[],
  arcs: Places,
): Pick<Columns, 'stateArc' | 'stateFirstTurn' | 'turnState' | 'turnCost'> {
  let { count } = arcs;
  const ofParts = parts.map(({ stateArc }, p) =>
    new Int32Array(stateArc.length).map((_, state) => arcs.ofParts[p][state] ?? count++),
  );
  const [ways, sourcePart, sourceState] = [0, 1, 2].map(() => new Uint32Array(count));
  parts.forEach(({ stateArc, arcHead, nodeFirstExit }, p) => {
    ofParts[p].forEach((place, state) => {
      const head = arcHead[stateArc[state]];
      const exits = nodeFirstExit[head + 1] - nodeFirstExit[head];
      if (exits <= ways[place]) return;
      ways[place] = exits;
      sourcePart[place] = p;
      sourceState[place] = state;
    });
  });
  const stateFirstTurn = new Uint32Array(count + 1);
  const [turnState, turnCost]: number[][] = [[], []];
  sourceState.forEach((state, place) => {
    const part = parts[sourcePart[place]];
    for (let turn = part.stateFirstTurn[state]; turn < part.stateFirstTurn[state + 1]; turn++) {
      turnState.push(ofParts[sourcePart[place]][part.turnState[turn]]);
      turnCost.push(part.turnCost[turn]);
    }
    stateFirstTurn[place + 1] = turnState.length;
  });
  return {
    stateArc: gather(
      { ofParts, count },
      parts.map(({ stateArc }, p) => stateArc.map((arc) => arcs.ofParts[p][arc])),
    ),
    stateFirstTurn,
    turnState: new Uint32Array(turnState),
    turnCost: new Uint32Array(turnCost),
  };
}

/**
 * One graph from extracts that abut or overlap, so that a leg can run from one into the next. They
 * may be of different editions of the map: give the newest first, since its law then holds.
 */
export function joinGraphs(parts: Graph[]): Graph {
  if (parts.length === 1) return parts[0];
  const nodes = placeNodes(parts);
  const edges = placeEdges(parts, nodes);
  const arcs: Places = {
    ofParts: edges.ofParts.map((places) =>
      new Int32Array(2 * places.length).map((_, arc) => 2 * places[arc >> 1] + (arc & 1)),
    ),
    count: 2 * edges.count,
  };
  const plain = <Name extends keyof Columns>(places: Places, name: Name): Columns[Name] =>
    gather(
      places,
      parts.map((part: Columns) => part[name]),
    );
  const texts = new TextTable();
  const textIds = parts.map((part) =>
    part.textFirstChar.subarray(1).map((_, id) => texts.idOf(readText(part, id))),
  );
  const worded = (places: Places, name: keyof Columns): Uint32Array =>
    gather(
      places,
      parts.map((part, p) => new Uint32Array(part[name]).map((id) => textIds[p][id])),
    );

  const edgeCost = new Float32Array(PROFILE_ORDER.length * edges.count);
  const edgeNetwork = new Uint8Array(edgeCost.length);
  for (const profile of PROFILE_ORDER) {
    forProfile(edgeCost, profile).set(
      gather(
        edges,
        parts.map((part) => forProfile(part.edgeCost, profile)),
      ),
    );
    const networks = gatherLabels(
      edges,
      parts.map((part) => forProfile(part.edgeNetwork, profile)),
    );
    forProfile(edgeNetwork, profile).set(new Uint8ClampedArray(networks));
  }
  const arcHead = gather(
    arcs,
    parts.map((part, p) => part.arcHead.map((node) => nodes.ofParts[p][node])),
  );
  const points = gatherPoints(parts, edges);
  return readGraph(
    writeGraph({
      ...points,
      ...indexEdges(points),
      ...linkNodes(arcHead, nodes.count),
      ...gatherTurns(parts, arcs),
      edgeClass: plain(edges, 'edgeClass'),
      edgeSurface: plain(edges, 'edgeSurface'),
      edgeFlags: plain(edges, 'edgeFlags'),
      edgeSpeedKmh: plain(edges, 'edgeSpeedKmh'),
      edgeBends: plain(edges, 'edgeBends'),
      edgeName: worded(edges, 'edgeName'),
      edgeRef: worded(edges, 'edgeRef'),
      edgeNote: worded(edges, 'edgeNote'),
      edgeCalendar: worded(edges, 'edgeCalendar'),
      edgeCost,
      edgeNetwork,
      arcBearing: plain(arcs, 'arcBearing'),
      nodeFlags: plain(nodes, 'nodeFlags'),
      nodeNote: worded(nodes, 'nodeNote'),
      nodeCalendar: worded(nodes, 'nodeCalendar'),
      nodePocket: gatherLabels(
        nodes,
        parts.map((part) => part.nodePocket),
      ),
      landmarkCost: new Float32Array(),
      ...texts.toColumns(),
    }),
  );
}
