import { memoize } from '../memoize';
import type { RidingProfile } from '../schemas/route';
import { forProfile } from './arcs';
import { edgeTimeS, profileCosts, type Costs, type EdgeCost } from './costs';
import type { Graph } from './graph';
import { lowerBoundTo } from './landmarks';

const sharesOf = memoize<Graph, Partial<Record<RidingProfile, number>>>(() => ({}));

/** An extract has no landmarks in riding time, so as much of the profile's bound is used as holds. */
function scaledBound(
  graph: Graph,
  profile: RidingProfile,
  edgeCost: EdgeCost,
): Costs['lowerBoundTo'] {
  if (graph.landmarkCount === 0) return () => () => 0;
  return (end) => {
    const share = (sharesOf(graph)[profile] ??= forProfile(graph.edgeCost, profile).reduce(
      (least, usual, edge) => (edgeCost(edge) / usual < least ? edgeCost(edge) / usual : least),
      1,
    ));
    const usualBound = profileCosts(graph, profile).lowerBoundTo(end);
    return (node) => share * usualBound(node);
  };
}

/**
 * For a rider in a hurry: ground that is too hard for the profile is still avoided, but dirt is
 * no longer sought, nor main roads and towns shunned.
 */
export function quickestCosts(graph: Graph, profile: RidingProfile): Costs {
  const [usual, road] = [forProfile(graph.edgeCost, profile), forProfile(graph.edgeCost, 'road')];
  const timeS: EdgeCost = (edge) => edgeTimeS(graph, edge);
  const edgeCost: EdgeCost = (edge) => Math.max(timeS(edge), Math.min(usual[edge], road[edge]));
  const times = { edgeCost: timeS, table: graph.landmarkTimeS, nodeDepth: graph.nodeDepthS };
  return {
    edgeCost,
    lowerBoundTo:
      times.table.length > 0
        ? (end) => lowerBoundTo(graph, times, end)
        : scaledBound(graph, profile, edgeCost),
  };
}
