import { remembered } from '../remembered';
import type { RidingProfile } from '../schemas/route';
import { edgeLengthM, forProfile } from './arcs';
import type { Graph } from './graph';
import { ridingTimeS } from './guide';

export interface Costs {
  edgeCost: Float32Array;
  /** No edge costs less than this share of its profile's cost, so that much of a bound holds. */
  boundShare: number;
}

/**
 * For a rider in a hurry: ground that is too hard for the profile is still avoided, but dirt is
 * no longer sought, nor main roads and towns shunned.
 */
function measureQuickest(graph: Graph, profile: RidingProfile): Costs {
  const roadCost = forProfile(graph.edgeCost, 'road');
  let boundShare = 1;
  const edgeCost = forProfile(graph.edgeCost, profile).map((usual, edge) => {
    const timeS = ridingTimeS(edgeLengthM(graph, edge), graph.edgeSpeedKmh[edge]);
    const cost = Math.max(timeS, Math.min(usual, roadCost[edge]));
    if (cost / usual < boundShare) boundShare = cost / usual;
    return cost;
  });
  return { edgeCost, boundShare };
}

const costsOf = remembered<Graph, Partial<Record<RidingProfile, Costs>>>(() => ({}));

export const quickestCosts = (graph: Graph, profile: RidingProfile): Costs =>
  (costsOf(graph)[profile] ??= measureQuickest(graph, profile));
