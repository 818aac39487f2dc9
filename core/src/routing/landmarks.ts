import FlatQueue from 'flatqueue';
import type { RidingProfile } from '../schemas/route';
import { edgeLengthM, forProfile, joinedEdges, type Links } from './arcs';
import type { Columns, Graph } from './graph';
import { PROFILE_ORDER } from './profiles';
import type { Snap } from './snap';

/** Gives the cost from a node to every other. It ignores one-ways and turns, so is never too high. */
function costFinder(links: Links, edgeCost: Float32Array): (origin: number) => Float64Array {
  const { nodeFirstExit, exitArc, arcHead } = links;
  const exitHead = exitArc.map((arc) => arcHead[arc]);
  const exitCost = new Float32Array(exitArc.length).map((_, exit) => edgeCost[exitArc[exit] >> 1]);
  const costs = new Float64Array(nodeFirstExit.length - 1);
  const queue = new FlatQueue<number>(exitArc.length + 1);
  return (origin) => {
    costs.fill(Infinity);
    queue.push(origin, (costs[origin] = 0));
    for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
      for (let exit = nodeFirstExit[node]; exit < nodeFirstExit[node + 1]; exit++) {
        const next = exitHead[exit];
        const cost = costs[node] + exitCost[exit];
        if (cost >= costs[next]) continue;
        costs[next] = cost;
        if (nodeFirstExit[next + 1] - nodeFirstExit[next] > 1) queue.push(next, cost);
      }
    }
    return costs;
  };
}

/**
 * Nodes of the largest network, each as many junctions as can be from those before it. Counting
 * junctions puts them behind cities, where a loose bound would cost a search the most.
 */
function chooseLandmarks(links: Links, edgeCost: Float32Array, count: number): number[] {
  const { nodeFirstExit, exitArc, arcHead } = links;
  const isRidden = (edge: number): boolean => edgeCost[edge] < Infinity;
  const [largest] = joinedEdges(links, isRidden).sort((a, b) => b.length - a.length);
  if (!largest) return [];
  const hops = new Float32Array(nodeFirstExit.length - 1).fill(Infinity);

  function farthestAfter(taken: number): number {
    hops[taken] = 0;
    const reached = [taken];
    for (const node of reached) {
      for (let exit = nodeFirstExit[node]; exit < nodeFirstExit[node + 1]; exit++) {
        const next = arcHead[exitArc[exit]];
        if (hops[next] <= hops[node] + 1 || !isRidden(exitArc[exit] >> 1)) continue;
        hops[next] = hops[node] + 1;
        reached.push(next);
      }
    }
    let farthest = taken;
    for (let node = 0; node < hops.length; node++)
      if (hops[node] > hops[farthest] && hops[node] < Infinity) farthest = node;
    return farthest;
  }

  const landmarks = [farthestAfter(arcHead[2 * largest[0]])];
  hops.fill(Infinity);
  while (landmarks.length < count) landmarks.push(farthestAfter(landmarks[landmarks.length - 1]));
  return landmarks;
}

export function measureLandmarks(
  graph: Links & Pick<Columns, 'edgeCost'>,
  count: number,
): Columns['landmarkCost'] {
  const nodeCount = graph.nodeFirstExit.length - 1;
  const landmarkCost = new Float32Array(PROFILE_ORDER.length * nodeCount * count);
  const landmarks = chooseLandmarks(graph, forProfile(graph.edgeCost, 'road'), count);
  for (const profile of PROFILE_ORDER) {
    const costsFrom = costFinder(graph, forProfile(graph.edgeCost, profile));
    const table = forProfile(landmarkCost, profile);
    landmarks.forEach((landmark, i) => {
      const costs = costsFrom(landmark);
      for (let node = 0; node < nodeCount; node++) table[node * count + i] = costs[node];
    });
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
