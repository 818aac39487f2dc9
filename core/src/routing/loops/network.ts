import { METRES_PER_DEGREE, RADIANS, toLatLon, wrapDegrees } from '../../geo/point';
import { countInSteps, mapInSteps, type Steps } from '../../steps';
import { edgeLengthM, isLawful } from '../arcs';
import type { EdgeCost } from '../costs';
import { UNITS_PER_DEGREE, type Graph } from '../graph';
import { pointOnArc } from '../path';
import { DESTINATION_COST, POCKET_COST } from '../profiles';
import type { ObstacleCost } from '../requestCosts';
import { alongArcM, snapsAround, type Snap } from '../snap';
import { FLAG } from '../ways';

/** What adds up along a loop, by its place in a row of sums. */
export const SUM = {
  /** Metres or seconds, whichever the rider asked for. */
  measure: 0,
  lengthM: 1,
  cost: 2,
  /** Twice the area swept out as seen from the start, which round a loop is twice its own. */
  sweptM2: 3,
  /** Length times offset from the start, which gives the middle of a loop. */
  eastM2: 4,
  northM2: 5,
  repeatedM: 6,
  /** On roads of the loops that are already on offer. */
  sharedM: 7,
} as const;
export const SUM_COUNT = 8;

/** The two links of no length with which every loop begins and ends. */
export const [START, FINISH] = [0, 1];

const ONE_WAY = FLAG.noForward | FLAG.noBackward;
const CARRIAGEWAYS = { apartM: 40, shortestM: 100 };
const LINKS_AT_ONCE = 100;

/** For each link, a run of the links next to it and the cost of turning between them. */
export interface Neighbours {
  first: Int32Array;
  link: Int32Array;
  turnCost: Float64Array;
}

/**
 * The roads round a start, without dead ends. A link rides a road from one fork to the next, in one
 * direction, and only lawful turns join links.
 */
export interface LoopNetwork {
  linkArcs: number[][];
  /** Shared by both directions. */
  linkRoad: number[];
  /** The other carriageway of a divided road, or else the link's own road. */
  linkTwin: number[];
  /** The fork at which the link ends. */
  linkFork: number[];
  linkSums: Float64Array;
  onward: Neighbours;
  backward: Neighbours;
}

export interface LoopCosts {
  edgeCost: EdgeCost;
  obstacleCost: ObstacleCost;
  measureOf: EdgeCost;
}

/** Takes the dead ends out of `edges`, and counts those that are left at each node. */
function* dropDeadEnds(graph: Graph, edges: Set<number>, start: Snap): Steps<Map<number, number>> {
  const { arcHead, exitArc, nodeFirstExit } = graph;
  // The ends of the start's edge stay forks, whatever else is dropped.
  const degrees = new Map([0, 1].map((side) => [arcHead[2 * start.edge + side], 3]));
  edges.delete(start.edge);
  const listed = [...edges];
  yield* countInSteps(2 * listed.length, (end) => {
    const node = arcHead[2 * listed[end >> 1] + (end & 1)];
    degrees.set(node, (degrees.get(node) ?? 0) + 1);
  });
  const nodes = [...degrees.keys()];
  yield* countInSteps(nodes.length, (tip) => {
    for (let node = nodes[tip], degree = degrees.get(node); degree === 1;) {
      let exit = nodeFirstExit[node];
      while (!edges.delete(exitArc[exit] >> 1)) exit++;
      degrees.set(node, 0);
      node = arcHead[exitArc[exit]];
      degrees.set(node, (degree = (degrees.get(node) ?? 0) - 1));
    }
  });
  return degrees;
}

function neighbours(count: number, from: number[], to: number[], costs: number[]): Neighbours {
  const first = new Int32Array(count + 1);
  for (const origin of from) first[origin + 1]++;
  for (let origin = 0; origin < count; origin++) first[origin + 1] += first[origin];
  const free = first.slice();
  const [link, turnCost] = [new Int32Array(to.length), new Float64Array(to.length)];
  from.forEach((origin, turn) => {
    link[free[origin]] = to[turn];
    turnCost[free[origin]++] = costs[turn];
  });
  return { first, link, turnCost };
}

/** Gives each key a small number of its own. */
function numbering(): (key: number) => number {
  const numbers = new Map<number, number>();
  return (key) => numbers.get(key) ?? numbers.set(key, numbers.size).size - 1;
}

/** Out by one carriageway and back by the other is the same road twice. */
function* twinsOf(graph: Graph, linkArcs: number[][], linkRoad: number[]): Steps<number[]> {
  const { edgeClass, edgeFlags, edgeName } = graph;
  const isDivided = (arc: number): boolean =>
    !!(edgeFlags[arc >> 1] & ONE_WAY) && !(edgeFlags[arc >> 1] & FLAG.roundabout);
  const roads = new Map<number, number>();
  yield* countInSteps(linkArcs.length, (link) => {
    for (const arc of linkArcs[link]) if (isDivided(arc)) roads.set(arc >> 1, linkRoad[link]);
  });
  function twinOf(road: number, link: number): number {
    const arcs = linkArcs[link];
    if (!arcs.every(isDivided)) return road;
    let leftM = arcs.reduce((sum, arc) => sum + edgeLengthM(graph, arc >> 1), 0) / 2;
    if (2 * leftM < CARRIAGEWAYS.shortestM) return road;
    const middle = arcs.find((arc) => (leftM -= edgeLengthM(graph, arc >> 1)) <= 0) ?? arcs[0];
    const place = toLatLon(pointOnArc(graph, middle ^ 1, -leftM));
    const twin = snapsAround(graph, place, CARRIAGEWAYS.apartM).find(
      ({ edge }) =>
        (roads.get(edge) ?? road) !== road &&
        edgeClass[edge] === edgeClass[middle >> 1] &&
        edgeName[edge] === edgeName[middle >> 1],
    );
    return (twin && roads.get(twin.edge)) ?? road;
  }
  return yield* mapInSteps(linkRoad, twinOf, LINKS_AT_ONCE);
}

/** Uses up `edges`. */
export function* loopNetwork(
  graph: Graph,
  { edgeCost, obstacleCost, measureOf }: LoopCosts,
  start: Snap,
  edges: Set<number>,
): Steps<LoopNetwork> {
  const { arcHead, edgeFirstPoint, nodePocket, pointLat, pointLon } = graph;
  const { stateArc, stateFirstTurn, turnCost, turnState } = graph;
  const degrees = yield* dropDeadEnds(graph, edges, start);
  const [lat, lon] = pointOnArc(graph, 2 * start.edge, start.atM);
  const [units, northScale] = [UNITS_PER_DEGREE, METRES_PER_DEGREE];
  const eastScale = northScale * Math.cos(lat * RADIANS);
  const eastOf = (point: number): number => wrapDegrees(pointLon[point] / units - lon) * eastScale;
  const northOf = (point: number): number => (pointLat[point] / units - lat) * northScale;

  const [roadOf, forkOf] = [numbering(), numbering()];
  const linkArcs: number[][] = [[], []];
  const linkRoad = [roadOf(-1), roadOf(-2)];
  const linkFork = [forkOf(-1), forkOf(-2)];
  const lastStates = [-1, -1];
  const sums = new Array<number>(2 * SUM_COUNT).fill(0);

  /** Only part of the start's edge is ridden at a time, and each part is a road of its own. */
  function addLink(arcs: number[], lastState: number, turnsCost: number, share = 1): number {
    const [first, last] = [arcs[0], arcs[arcs.length - 1]];
    const isArrival = lastState < 0;
    const isDeparture = first >> 1 === start.edge && !isArrival;
    const row = sums.length;
    sums.push(0, 0, turnsCost, 0, 0, 0, 0, 0);
    for (const arc of arcs) {
      const edge = arc >> 1;
      const from = arc & 1 ? edgeFirstPoint[edge + 1] - 1 : edgeFirstPoint[edge];
      const to = arc & 1 ? edgeFirstPoint[edge] : edgeFirstPoint[edge + 1] - 1;
      const fromEast = isDeparture ? 0 : eastOf(from);
      const fromNorth = isDeparture ? 0 : northOf(from);
      const toEast = isArrival ? 0 : eastOf(to);
      const toNorth = isArrival ? 0 : northOf(to);
      const lengthM = share * edgeLengthM(graph, edge);
      sums[row + SUM.measure] += share * measureOf(edge);
      sums[row + SUM.lengthM] += lengthM;
      sums[row + SUM.cost] += share * edgeCost(edge);
      sums[row + SUM.sweptM2] += fromEast * toNorth - toEast * fromNorth;
      sums[row + SUM.eastM2] += (lengthM * (fromEast + toEast)) / 2;
      sums[row + SUM.northM2] += (lengthM * (fromNorth + toNorth)) / 2;
    }
    const side = (first & 1) ^ Number(isArrival);
    linkRoad.push(roadOf(isArrival || isDeparture ? -3 - side : Math.min(first, last) >> 1));
    linkFork.push(forkOf(isArrival ? -3 : arcHead[last]));
    lastStates.push(lastState);
    return linkArcs.push(arcs) - 1;
  }

  // Dead ends and destination-only ways are already left out, so entering one needs no price.
  function costOfTurn(from: number, turn: number): number {
    const to = stateArc[turnState[turn]];
    const pocketCost = nodePocket[arcHead[to]] && !nodePocket[arcHead[from]] ? POCKET_COST : 0;
    return (turnCost[turn] % DESTINATION_COST) - pocketCost + obstacleCost(to, 0, Infinity);
  }

  /** The link that begins with a state, or -1 if it cannot be ridden to its end. */
  function follow(firstState: number): number {
    let [state, arc, cost] = [firstState, stateArc[firstState], 0];
    const arcs = [arc];
    if (arc >> 1 === start.edge)
      return addLink(arcs, -1, 0, alongArcM(graph, start, arc) / edgeLengthM(graph, start.edge));
    while (degrees.get(arcHead[arc]) === 2) {
      let turn = stateFirstTurn[state];
      for (; turn < stateFirstTurn[state + 1]; turn++) {
        const next = stateArc[turnState[turn]];
        if (next !== (arc ^ 1) && edges.has(next >> 1)) break;
      }
      if (turn === stateFirstTurn[state + 1]) return -1;
      cost += costOfTurn(arc, turn);
      state = turnState[turn];
      arcs.push((arc = stateArc[state]));
    }
    return cost < Infinity ? addLink(arcs, state, cost) : -1;
  }

  const turns = { from: [] as number[], to: [] as number[], cost: [] as number[] };
  function join(from: number, to: number, cost: number): void {
    if (to < 0 || cost === Infinity) return;
    turns.from.push(from);
    turns.to.push(to);
    turns.cost.push(cost);
  }

  for (const arc of [2 * start.edge, 2 * start.edge + 1]) {
    const share = 1 - alongArcM(graph, start, arc) / edgeLengthM(graph, start.edge);
    if (isLawful(graph, arc)) join(START, addLink([arc], arc, 0, share), 0);
  }
  const linkByState = new Map<number, number>();
  for (let link = FINISH + 1; link < linkArcs.length; link++) {
    if (link % LINKS_AT_ONCE === 0) yield;
    const state = lastStates[link];
    if (state < 0) {
      join(link, FINISH, 0);
      continue;
    }
    const arc = stateArc[state];
    for (let turn = stateFirstTurn[state]; turn < stateFirstTurn[state + 1]; turn++) {
      const next = turnState[turn];
      const edge = stateArc[next] >> 1;
      if (stateArc[next] === (arc ^ 1) || !(edges.has(edge) || edge === start.edge)) continue;
      let onward = linkByState.get(next);
      if (onward === undefined) linkByState.set(next, (onward = follow(next)));
      join(link, onward, costOfTurn(arc, turn));
    }
  }

  return {
    linkArcs,
    linkRoad,
    linkTwin: yield* twinsOf(graph, linkArcs, linkRoad),
    linkFork,
    linkSums: new Float64Array(sums),
    onward: neighbours(linkArcs.length, turns.from, turns.to, turns.cost),
    backward: neighbours(linkArcs.length, turns.to, turns.from, turns.cost),
  };
}
