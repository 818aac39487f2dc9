import type { RidingProfile } from '../schemas/route';
import { repeatInSteps, type Steps } from '../steps';
import { classOf, edgeLengthM, exitsOf, forProfile, hasFlag, isLawful } from './arcs';
import type { Costs, EdgeCost } from './costs';
import type { Frontier } from './frontier';
import type { Graph } from './graph';
import { pathAlong, type Path } from './path';
import { DESTINATION_COST, POCKET_COST } from './profiles';
import type { ObstacleCost, RequestCosts } from './requestCosts';
import { alongArcM, junctionOf, type Snap } from './snap';
import { FLAG } from './ways';

// Landmark costs are rounded, so the search looks this far past its best find before it trusts it.
const ROUNDING_COST = 0.5;
const MAX_CUT_OFF_NODES = 5000;
const MAX_FORKS_BEHIND = 8;

interface Goal {
  /** How far along an arc the goal lies, or -1 if it is not on it. */
  placeOn(arc: number): number;
  /** The least that it can cost to reach the goal from the end of an arc. */
  leastCostAfter(arc: number): number;
}

export function placeGoal(graph: Graph, costs: Costs, end: Snap): Goal {
  const { arcHead, edgeFlags, nodePocket } = graph;
  const { destination } = FLAG;
  const junction = junctionOf(graph, end);
  const edge = junction < 0 ? end.edge : -1;
  const lowerBound = costs.lowerBoundTo(end);
  const entryCost = edge >= 0 && edgeFlags[edge] & destination ? DESTINATION_COST : 0;
  const endNodes = junction < 0 ? [arcHead[2 * edge], arcHead[2 * edge + 1]] : [junction];
  const pocket = Math.max(...endNodes.map((node) => nodePocket[node]));
  const pocketCost = pocket ? POCKET_COST : 0;
  return {
    placeOn(arc) {
      if (junction < 0) return arc >> 1 === edge ? alongArcM(graph, end, arc) : -1;
      if (arcHead[arc ^ 1] === junction) return 0;
      return arcHead[arc] === junction ? edgeLengthM(graph, arc >> 1) : -1;
    },
    leastCostAfter: (arc) =>
      lowerBound(arcHead[arc]) +
      (edgeFlags[arc >> 1] & destination ? 0 : entryCost) +
      (nodePocket[arcHead[arc]] === pocket ? 0 : pocketCost),
  };
}

export const tarmacGoal = (graph: Graph): Goal => ({
  placeOn: (arc) => (hasFlag(graph, arc, FLAG.tarmac) ? 0 : -1),
  leastCostAfter: () => 0,
});

/**
 * Whether walking back from `end` meets neither `start` nor its network. That is soon told on
 * a scrap or an island, where a search would first ride every road of the region.
 */
export function isCutOff(
  graph: Graph,
  profile: RidingProfile,
  { edgeCost, obstacleCost, hasBlocks }: RequestCosts,
  start: Snap,
  end: Snap,
): boolean {
  const networks = forProfile(graph.edgeNetwork, profile);
  const islandOf = ({ edge }: Snap): number => graph.nodeIsland[graph.arcHead[2 * edge]];
  if (islandOf(start) !== islandOf(end)) return true;
  const network = networks[start.edge] || 1;
  // A block may cut a network in two.
  const isJoined = (edge: number): boolean => !hasBlocks && networks[edge] === network;
  const leadsTo = (place: Snap, arc: number): boolean =>
    arc >> 1 === place.edge && obstacleCost(arc, 0, alongArcM(graph, place, arc)) < Infinity;
  const [nearM, farM] = [Math.min(start.atM, end.atM), Math.max(start.atM, end.atM)];
  if (isJoined(end.edge)) return false;
  if (start.edge === end.edge && obstacleCost(2 * end.edge, nearM, farM) < Infinity) return false;
  const ways = [2 * end.edge, 2 * end.edge + 1].filter((arc) => leadsTo(end, arc));
  const nodes = new Set(ways.map((arc) => graph.arcHead[arc ^ 1]));
  for (const node of nodes) {
    if (nodes.size > MAX_CUT_OFF_NODES) return false;
    if (graph.nodeFlags[node] & FLAG.closed) continue;
    for (const arc of exitsOf(graph, node)) {
      if (isJoined(arc >> 1) || leadsTo(start, arc)) return false;
      const cost = edgeCost(arc >> 1) + obstacleCost(arc, 0, Infinity);
      if (isLawful(graph, arc ^ 1) && cost < Infinity) nodes.add(graph.arcHead[arc]);
    }
  }
  return true;
}

/** The forks that lead into a one-way street, nearest first, for a rider who is stopped in it. */
export function forksBehind(graph: Graph, { edge }: Snap): Snap[] {
  const forks: Snap[] = [];
  const isStreet = (arc: number): boolean =>
    isLawful(graph, arc) && !isLawful(graph, arc ^ 1) && classOf(graph, arc) !== 'motorway';
  for (let arc = [2 * edge, 2 * edge + 1].find(isStreet); arc !== undefined;) {
    const atM = arc & 1 ? edgeLengthM(graph, arc >> 1) : 0;
    if (forks.push({ edge: arc >> 1, atM, offsetM: 0 }) === MAX_FORKS_BEHIND) break;
    arc = exitsOf(graph, graph.arcHead[arc ^ 1])
      .map((exit) => exit ^ 1)
      .find(isStreet);
  }
  return forks;
}

interface Departure {
  arc: number;
  atM: number;
  cost: number;
}

/** The ways to set out: along the edge in either direction, or from a junction by any exit. */
function departuresFrom(graph: Graph, edgeCost: EdgeCost, start: Snap): Departure[] {
  const isRidden = (arc: number): boolean => isLawful(graph, arc) && edgeCost(arc >> 1) < Infinity;
  const isThrough = (arc: number): boolean => !hasFlag(graph, arc, FLAG.destination);
  const junction = junctionOf(graph, start);
  const exits = junction < 0 ? [] : exitsOf(graph, junction).filter(isRidden);
  if (exits.length > 0) {
    const entryCost = exits.some(isThrough) ? DESTINATION_COST : 0;
    return exits.map((arc) => ({ arc, atM: 0, cost: isThrough(arc) ? 0 : entryCost }));
  }
  return [2 * start.edge, 2 * start.edge + 1]
    .filter(isRidden)
    .map((arc) => ({ arc, atM: alongArcM(graph, start, arc), cost: 0 }));
}

/** A* over the graph's states. The law is all in the turns, so no set of costs can relax it. */
export function* cheapestPath(
  graph: Graph,
  frontier: Frontier,
  edgeCost: EdgeCost,
  start: Snap,
  goal: Goal,
  obstacleCost: ObstacleCost = () => 0,
): Steps<Path | undefined> {
  const { stateArc, stateFirstTurn, turnState, turnCost } = graph;
  const costOf = (arc: number, fromM: number, toM: number): number =>
    (edgeCost(arc >> 1) * (toM - fromM)) / edgeLengthM(graph, arc >> 1) +
    obstacleCost(arc, fromM, toM);
  const departures = departuresFrom(graph, edgeCost, start);
  let best = { cost: Infinity, before: -1, arc: -1, atM: 0 };

  frontier.restart();
  for (const { arc, atM, cost } of departures) {
    const goalM = goal.placeOn(arc);
    const direct = goalM >= atM ? cost + costOf(arc, atM, goalM) : Infinity;
    if (direct < best.cost) best = { cost: direct, before: -1, arc, atM: goalM };
    const atEnd = cost + costOf(arc, atM, edgeLengthM(graph, arc >> 1));
    if (atEnd < Infinity) frontier.enqueue(arc, -1, atEnd, atEnd + goal.leastCostAfter(arc));
  }

  yield* repeatInSteps(() => {
    const fork = frontier.next(best.cost + ROUNDING_COST);
    if (fork < 0) return false;
    for (let choice = stateFirstTurn[fork]; choice < stateFirstTurn[fork + 1]; choice++) {
      // About half of all states have one way on, and are ridden through without being queued.
      for (let state = fork, turn = choice; ; turn = stateFirstTurn[state]) {
        const next = turnState[turn];
        const arc = stateArc[next];
        const atStart = frontier.costOf(state) + turnCost[turn];
        const atEnd = atStart + edgeCost(arc >> 1) + obstacleCost(arc, 0, Infinity);
        const goalM = goal.placeOn(arc);
        const atGoal = goalM < 0 ? Infinity : atStart + costOf(arc, 0, goalM);
        if (atGoal < best.cost) best = { cost: atGoal, before: state, arc, atM: goalM };
        if (atEnd >= frontier.costOf(next)) break;
        if (stateFirstTurn[next + 1] - stateFirstTurn[next] !== 1) {
          frontier.enqueue(next, state, atEnd, atEnd + goal.leastCostAfter(arc));
          break;
        }
        frontier.reach(next, state, atEnd);
        state = next;
      }
    }
    return true;
  });

  if (best.arc < 0) return undefined;
  const arcs = [...frontier.trailTo(best.before).map((state) => stateArc[state]), best.arc];
  const [departure] = departures.filter(({ arc }) => arc === arcs[0]);
  return pathAlong(graph, arcs, departure.atM, best.atM);
}
