import type { RidingProfile } from '../schemas/route';
import { edgeLengthM, forProfile } from './arcs';
import type { Columns, Graph } from './graph';
import { ridingTimeS } from './guide';
import { lowerBoundTo } from './landmarks';
import type { Snap } from './snap';

/** A function and not a column, so that no request does work for every edge of a continent. */
export type EdgeCost = (edge: number) => number;

/** Raising any edge's cost leaves the bound true. */
export interface Costs {
  edgeCost: EdgeCost;
  /** The least that it can cost to get from a node to `end`. */
  lowerBoundTo(end: Snap): (node: number) => number;
}

export const edgeTimeS = (
  graph: Pick<Columns, 'pointAtM' | 'edgeFirstPoint' | 'edgeSpeedKmh'>,
  edge: number,
): number => ridingTimeS(edgeLengthM(graph, edge), graph.edgeSpeedKmh[edge]);

export function profileCosts(graph: Graph, profile: RidingProfile): Costs {
  const costs = forProfile(graph.edgeCost, profile);
  const edgeCost: EdgeCost = (edge) => costs[edge];
  const table = forProfile(graph.landmarkCost, profile);
  const nodeDepth = forProfile(graph.nodeDepthCost, profile);
  return {
    edgeCost,
    lowerBoundTo: (end) => lowerBoundTo(graph, { edgeCost, table, nodeDepth }, end),
  };
}
