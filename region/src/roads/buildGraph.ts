import { forProfile, islandsOf } from '@dustline/core/routing/arcs';
import { edgeTimeS } from '@dustline/core/routing/costs';
import type { Columns, RegionColumns } from '@dustline/core/routing/graph';
import { PROFILE_ORDER, PROFILES } from '@dustline/core/routing/profiles';
import { indexEdges } from '@dustline/core/routing/snap';
import { FLAG, WAY_CLASSES, WAY_SURFACES } from '@dustline/core/routing/ways';
import type { RidingProfile } from '@dustline/core/schemas/route';
import type { OsmRelation } from '../sources';
import { wayHeights } from './heights';
import { regionLandmarks } from './landmarks';
import { edgeNetworks, flagTarmac } from './networks';
import type { RoadNetwork } from './pieces';
import { pitchCost, type HeightShapes } from './pitches';
import { findPockets } from './pockets';
import { readRestrictions } from './restrictions';
import type { Shapes } from './shapes';
import { lawfulTurns } from './turns';

type Ways = Shapes & HeightShapes & Pick<Columns, 'edgeFlags' | 'edgeSurface' | 'edgeClass'>;

/** No two ways round a block cost quite the same, so the server and a phone choose alike. */
function tieBreak({ edgeFirstPoint, pointLat, pointLon }: Shapes, edge: number): number {
  const i = edgeFirstPoint[edge];
  const place = pointLat[i] + 3 * pointLon[i] + 7 * pointLat[i + 1] + 17 * pointLon[i + 1];
  return 1 + 1e-4 * Math.sin((place % 9973) ** 2);
}

function edgeCosts(ways: Ways, profile: RidingProfile): Float32Array {
  const { surfaces, classes, easyGradePct } = PROFILES[profile];
  return new Float32Array(ways.edgeFlags.length).map((_, edge) => {
    if (ways.edgeFlags[edge] & FLAG.closed) return Infinity;
    const surface = WAY_SURFACES[ways.edgeSurface[edge]];
    const weight = surfaces[surface] * (classes[WAY_CLASSES[ways.edgeClass[edge]]] ?? 1);
    const pitchesS = surface === 'paved' ? 0 : pitchCost(ways, edge, easyGradePct);
    return (edgeTimeS(ways, edge) * weight + pitchesS) * tieBreak(ways, edge);
  });
}

/** The road graph of a map, for every riding profile. */
export function buildGraph(
  { edgeWayId, arcHeadOsmId, pointTerrainM, ...network }: RoadNetwork,
  relations: OsmRelation[],
  onProgress: (fraction: number) => void = () => {},
): RegionColumns {
  flagTarmac(network);
  const nodePocket = findPockets(network);
  const restrictions = readRestrictions(relations, { ...network, edgeWayId, arcHeadOsmId });
  onProgress(0.2);
  const graph = {
    ...network,
    nodePocket,
    pointHeightDm: wayHeights(network, pointTerrainM),
    ...lawfulTurns({ ...network, nodePocket }, restrictions),
    edgeCost: new Float32Array(PROFILE_ORDER.length * edgeWayId.length),
    edgeNetwork: new Uint8Array(PROFILE_ORDER.length * edgeWayId.length),
  };
  onProgress(0.4);
  for (const profile of PROFILE_ORDER) {
    const edgeCost = forProfile(graph.edgeCost, profile);
    edgeCost.set(edgeCosts(graph, profile));
    forProfile(graph.edgeNetwork, profile).set(edgeNetworks(graph, edgeCost));
  }
  onProgress(0.6);
  return {
    ...graph,
    ...indexEdges(graph),
    ...regionLandmarks(graph),
    nodeIsland: islandsOf(graph),
  };
}
