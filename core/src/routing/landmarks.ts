import FlatQueue from 'flatqueue';
import type { RidingProfile } from '../schemas/route';
import { edgeLengthM, forProfile, joinedEdges, type Links } from './arcs';
import type { Columns, Graph } from './graph';
import { PROFILE_ORDER } from './profiles';
import type { Snap } from './snap';

/** The cost from a node to every other, ignoring one-ways and turns, so never above the true cost. */
function costsFrom(links: Links, edgeCost: Float32Array, origin: number): Float64Array {
  const { nodeFirstExit, exitArc, arcHead } = links;
  const costs = new Float64Array(nodeFirstExit.length - 1).fill(Infinity);
  const queue = new FlatQueue<number>();
  queue.push(origin, (costs[origin] = 0));
  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    for (let exit = nodeFirstExit[node]; exit < nodeFirstExit[node + 1]; exit++) {
      const next = arcHead[exitArc[exit]];
      const cost = costs[node] + edgeCost[exitArc[exit] >> 1];
      if (cost < costs[next]) queue.push(next, (costs[next] = cost));
    }
  }
  return costs;
}

function farthestNode(costs: Float64Array): number {
  let farthest = 0;
  let highest = -1;
  for (let node = 0; node < costs.length; node++) {
    if (costs[node] <= highest || costs[node] === Infinity) continue;
    farthest = node;
    highest = costs[node];
  }
  return farthest;
}

/** Spreads landmarks round the rim of the largest network, each far from the others. */
export function measureLandmarks(
  graph: Links & Pick<Columns, 'edgeCost'>,
  count: number,
): Columns['landmarkCost'] {
  const nodeCount = graph.nodeFirstExit.length - 1;
  const landmarkCost = new Float32Array(PROFILE_ORDER.length * nodeCount * count);
  for (const profile of PROFILE_ORDER) {
    const edgeCost = forProfile(graph.edgeCost, profile);
    const table = forProfile(landmarkCost, profile);
    const networks = joinedEdges(graph, (edge) => edgeCost[edge] < Infinity);
    const [largest] = networks.sort((a, b) => b.length - a.length);
    if (!largest) continue;
    const toNearest = costsFrom(graph, edgeCost, graph.arcHead[2 * largest[0]]);
    for (let landmark = 0; landmark < count; landmark++) {
      const costs = costsFrom(graph, edgeCost, farthestNode(toNearest));
      for (let node = 0; node < nodeCount; node++) {
        table[node * count + landmark] = costs[node];
        if (landmark === 0 || costs[node] < toNearest[node]) toNearest[node] = costs[node];
      }
    }
  }
  return landmarkCost;
}

/** The least that it can cost to get from a node to `end`, by the triangle inequality. */
export function lowerBoundTo(
  graph: Graph,
  profile: RidingProfile,
  end: Snap,
): (node: number) => number {
  const table = forProfile(graph.landmarkCost, profile);
  const count = table.length / graph.nodeFlags.length;
  const cost = forProfile(graph.edgeCost, profile)[end.edge];
  const fromTail = (cost * end.atM) / edgeLengthM(graph, end.edge);
  const head = graph.arcHead[2 * end.edge] * count;
  const tail = graph.arcHead[2 * end.edge + 1] * count;
  const atEnd = new Float64Array(count).map((_, i) =>
    Math.min(table[tail + i] + fromTail, table[head + i] + cost - fromTail),
  );
  const { abs } = Math;
  return (node) => {
    let bound = 0;
    for (let i = 0, at = node * count; i < count; i++, at++) {
      // A landmark that reaches neither place gives NaN, which the comparison passes over.
      const gap = abs(table[at] - atEnd[i]);
      if (gap > bound) bound = gap;
    }
    return bound;
  };
}
