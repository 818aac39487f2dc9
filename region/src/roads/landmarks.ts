import { forProfile, linkNodes, type Links } from '@dustline/core/routing/arcs';
import { edgeTimeS } from '@dustline/core/routing/costs';
import { REGION_LANDMARKS, type Columns, type RegionColumns } from '@dustline/core/routing/graph';
import {
  chooseLandmarks,
  costFinder,
  fillLandmarkTable,
  measureLandmarks,
} from '@dustline/core/routing/landmarks';
import { PROFILE_ORDER } from '@dustline/core/routing/profiles';
import { FLAG } from '@dustline/core/routing/ways';

type Network = Links &
  Pick<
    Columns,
    'edgeCost' | 'edgeFlags' | 'edgeSpeedKmh' | 'edgeFirstPoint' | 'pointAtM' | 'nodePocket'
  >;
type Landmarks = Pick<
  RegionColumns,
  'landmarkCost' | 'landmarkTimeS' | 'nodeLandmarkRow' | 'nodeDepthCost' | 'nodeDepthS'
>;

const idsWhere = (count: number, isWanted: (id: number) => boolean): Uint32Array =>
  new Uint32Array(count).map((_, id) => id).filter(isWanted);

/**
 * Measures the landmarks on the through ways alone. Most nodes are on closed ways, which need no
 * bound, or in a pocket, where every landmark is as far as from its mouth and so much further.
 */
export function regionLandmarks(network: Network): Landmarks {
  const { arcHead, edgeFlags, nodePocket } = network;
  const openEdges = idsWhere(edgeFlags.length, (edge) => !(edgeFlags[edge] & FLAG.closed));
  const isThrough = (edge: number): boolean =>
    !nodePocket[arcHead[2 * edge]] && !nodePocket[arcHead[2 * edge + 1]];

  // Row 0 joins nothing, and is left to the nodes of closed ways.
  let rowCount = 1;
  const nodeLandmarkRow = new Uint32Array(nodePocket.length);
  const pocketRow = new Uint32Array(nodePocket.length + 1);
  const isMouth = new Uint8Array(nodePocket.length);
  for (const edge of openEdges) {
    for (let arc = 2 * edge; arc < 2 * edge + 2; arc++) {
      const node = arcHead[arc];
      if (nodePocket[node]) continue;
      nodeLandmarkRow[node] ||= rowCount++;
      if (isThrough(edge)) continue;
      pocketRow[nodePocket[arcHead[arc ^ 1]]] = nodeLandmarkRow[node];
      isMouth[node] = 1;
    }
  }
  nodePocket.forEach((pocket, node) => (nodeLandmarkRow[node] ||= pocketRow[pocket]));

  const edges = openEdges.filter(isThrough);
  const onThroughWays = (column: Float32Array): Float32Array =>
    new Float32Array(edges.length).map((_, i) => column[edges[i]]);
  const heads = new Uint32Array(2 * edges.length).map(
    (_, arc) => nodeLandmarkRow[arcHead[2 * edges[arc >> 1] + (arc & 1)]],
  );
  const through = {
    ...linkNodes(heads, rowCount),
    edgeFlags: new Uint16Array(edges.length),
    edgeCost: new Float32Array(PROFILE_ORDER.length * edges.length),
  };

  const mouths = idsWhere(isMouth.length, (node) => isMouth[node] === 1);
  function depthsBy(edgeCost: Float32Array): Float32Array {
    const inPockets = edgeCost.slice();
    for (const edge of edges) inPockets[edge] = Infinity;
    const depths = new Float32Array(costFinder(network, inPockets)(mouths));
    return depths.map((depth, node) => (nodePocket[node] ? depth : 0));
  }
  const nodeDepthCost = new Float32Array(PROFILE_ORDER.length * nodePocket.length);
  for (const profile of PROFILE_ORDER) {
    const edgeCost = forProfile(network.edgeCost, profile);
    forProfile(through.edgeCost, profile).set(onThroughWays(edgeCost));
    forProfile(nodeDepthCost, profile).set(depthsBy(edgeCost));
  }

  const landmarks = chooseLandmarks(through, REGION_LANDMARKS);
  const timesS = new Float32Array(edgeFlags.length).fill(Infinity);
  for (const edge of openEdges) timesS[edge] = edgeTimeS(network, edge);
  const landmarkTimeS = new Float32Array(rowCount * REGION_LANDMARKS);
  fillLandmarkTable(landmarkTimeS, through, onThroughWays(timesS), landmarks);
  return {
    nodeLandmarkRow,
    nodeDepthCost,
    nodeDepthS: depthsBy(timesS),
    landmarkCost: measureLandmarks(through, landmarks),
    landmarkTimeS,
  };
}
