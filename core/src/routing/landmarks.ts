import FlatQueue from 'flatqueue';
import { edgeLengthM, forProfile, islandsOf, joinedNodes, type Links } from './arcs';
import type { Columns, Graph } from './graph';
import { PROFILE_ORDER } from './profiles';
import type { Snap } from './snap';

/**
 * A landmark is one or more nodes, and its cost is that of the nearest. So each island has all the
 * landmarks to itself, and a continent has some near every short leg, in a table of the same size.
 */
type Landmark = number[];

/** This share of the landmarks stay one node on an island, which is what bounds a long leg. */
const DISTANT_SHARE = 3 / 8;
/** The others get a node for each so many of the island's. */
const NODES_PER_LOCAL_LANDMARK = 30_000;

type Network = Links & Pick<Columns, 'edgeCost' | 'edgeFlags'>;

/** Gives each node's cost from the nearest origin. It ignores one-ways and turns, so is never too high. */
export function costFinder(
  links: Links,
  edgeCost: Float32Array,
): (origins: Iterable<number>) => Float64Array {
  const { nodeFirstExit, exitArc, arcHead } = links;
  const exitHead = exitArc.map((arc) => arcHead[arc]);
  const exitCost = new Float32Array(exitArc.length).map((_, exit) => edgeCost[exitArc[exit] >> 1]);
  const costs = new Float64Array(nodeFirstExit.length - 1);
  const queue = new FlatQueue<number>(exitArc.length + costs.length);
  return (origins) => {
    costs.fill(Infinity);
    for (const origin of origins) queue.push(origin, (costs[origin] = 0));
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

/** One node on each island, in the largest part of it that every profile can ride. */
function islandSeeds(network: Network, isRidden: (edge: number) => boolean): number[] {
  const islands = islandsOf(network);
  const sizes = new Uint32Array(islands.length);
  for (const part of joinedNodes(network, isRidden)) sizes[part]++;
  const seeds = new Map<number, number>();
  sizes.forEach((size, node) => {
    if (size > 1 && size >= sizes[seeds.get(islands[node]) ?? node]) seeds.set(islands[node], node);
  });
  return [...seeds.values()];
}

/**
 * Takes nodes that are each as many junctions as can be from those before them. Counting junctions
 * puts them behind cities, where a loose bound would cost a search the most.
 */
export function chooseLandmarks(network: Network, count: number): Landmark[] {
  const { nodeFirstExit, exitArc, arcHead } = network;
  const roadCost = forProfile(network.edgeCost, 'road');
  const isRidden = (edge: number): boolean => roadCost[edge] < Infinity;
  const hops = new Float32Array(nodeFirstExit.length - 1).fill(Infinity);

  /** Returns the nodes that are nearer to this one than to any that was taken before. */
  function take(taken: number): number[] {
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
    return reached;
  }

  function farthestOf(nodes: Uint32Array): number {
    let farthest = nodes[0];
    for (let i = 1; i < nodes.length; i++) if (hops[nodes[i]] > hops[farthest]) farthest = nodes[i];
    return farthest;
  }

  const landmarks = Array.from({ length: count }, (): Landmark => []);
  const local = landmarks.slice(Math.ceil(count * DISTANT_SHARE));
  for (const seed of islandSeeds(network, isRidden)) {
    const nodes = new Uint32Array(take(seed)).sort();
    let next = farthestOf(nodes);
    for (const node of nodes) hops[node] = Infinity;
    const extend = (landmark: Landmark): void => {
      landmark.push(next);
      take(next);
      next = farthestOf(nodes);
    };
    landmarks.forEach(extend);
    for (let size = 2; size <= nodes.length / NODES_PER_LOCAL_LANDMARK; size++)
      local.forEach(extend);
  }
  return landmarks;
}

/** Fills in each node's cost to each landmark. */
export function fillLandmarkTable(
  table: Float32Array,
  links: Links,
  edgeCost: Float32Array,
  landmarks: Landmark[],
): void {
  const costsFrom = costFinder(links, edgeCost);
  landmarks.forEach((landmark, i) => {
    const costs = costsFrom(landmark);
    for (let node = 0; node < costs.length; node++)
      table[node * landmarks.length + i] = costs[node];
  });
}

export function measureLandmarks(network: Network, landmarks: Landmark[]): Columns['landmarkCost'] {
  const nodeCount = network.nodeFirstExit.length - 1;
  const landmarkCost = new Float32Array(PROFILE_ORDER.length * nodeCount * landmarks.length);
  for (const profile of PROFILE_ORDER) {
    const edgeCost = forProfile(network.edgeCost, profile);
    fillLandmarkTable(forProfile(landmarkCost, profile), network, edgeCost, landmarks);
  }
  return landmarkCost;
}

/** The landmarks as measured with one set of costs. */
interface LandmarkCosts {
  edgeCost(edge: number): number;
  table: Float32Array;
  nodeDepth: Float32Array;
}

/** The least that it can cost to get from a node to `end`, by the triangle inequality. */
export function lowerBoundTo(
  graph: Graph,
  { edgeCost, table, nodeDepth }: LandmarkCosts,
  end: Snap,
): (node: number) => number {
  const { nodeLandmarkRow, landmarkCount: count } = graph;
  const cost = edgeCost(end.edge);
  const fromTail = (cost * end.atM) / edgeLengthM(graph, end.edge);
  const [head, tail] = [graph.arcHead[2 * end.edge], graph.arcHead[2 * end.edge + 1]];
  const costAt = (node: number, i: number): number =>
    table[nodeLandmarkRow[node] * count + i] + nodeDepth[node];
  const atEnd = new Float64Array(count).map((_, i) =>
    Math.min(costAt(tail, i) + fromTail, costAt(head, i) + cost - fromTail),
  );
  const { abs } = Math;
  return (node) => {
    const depth = nodeDepth[node];
    let bound = 0;
    for (let i = 0, at = nodeLandmarkRow[node] * count; i < count; i++, at++) {
      // A landmark that reaches neither place gives NaN, which the comparison passes over.
      const gap = abs(table[at] + depth - atEnd[i]);
      if (gap > bound) bound = gap;
    }
    return bound;
  };
}
