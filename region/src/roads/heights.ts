import type { Links } from '@dustline/core/routing/arcs';
import type { Columns } from '@dustline/core/routing/graph';
import { FLAG, WAY_CLASSES, type WayClass } from '@dustline/core/routing/ways';
import type { Shapes } from './shapes';

/*
 * Terrain data sees the cliff beside a road, the trees over it and the mountain above its tunnel.
 * So the network is treated as a web of springs: each point is pulled towards the terrain and
 * towards its neighbours, and takes the height at which the pulls balance. A steady climb balances
 * as it is, a bump is spread out, and ways agree where they meet. A tunnel or a bridge feels no
 * terrain, so it runs evenly from end to end.
 */

/** How far a bump is spread to each side. An engineered road has none; a track really may. */
const SMOOTHING_M: Record<WayClass, number> = {
  motorway: 150,
  trunk: 100,
  primary: 90,
  secondary: 55,
  tertiary: 45,
  lane: 35,
  street: 35,
  service: 30,
  track: 20,
  path: 12,
};
const MIN_SEGMENT_M = 1;
const SETTLED_M = 0.0002;
/** Overshooting each correction settles the junctions in far fewer steps. */
const OVERSHOOT = 1.7;

type Network = Shapes & Links & Pick<Columns, 'edgeClass' | 'edgeFlags'>;

/**
 * The web with each edge folded into one spring between its nodes. An inner point's height is
 * then `rest + byTail * (its edge's first height) + byNext * (the next point's height)`.
 */
interface FoldedWeb {
  edgeSpring: Float64Array;
  nodeSpring: Float64Array;
  nodePull: Float64Array;
  rest: Float32Array;
  byTail: Float32Array;
  byNext: Float32Array;
}

function foldEdges(network: Network, terrain: Float32Array): FoldedWeb {
  const { edgeFirstPoint, pointAtM, arcHead, edgeClass, edgeFlags, nodeFirstExit } = network;
  const web: FoldedWeb = {
    edgeSpring: new Float64Array(edgeClass.length),
    nodeSpring: new Float64Array(nodeFirstExit.length - 1),
    nodePull: new Float64Array(nodeFirstExit.length - 1),
    rest: new Float32Array(terrain.length),
    byTail: new Float32Array(terrain.length),
    byNext: new Float32Array(terrain.length),
  };
  const segmentM = (point: number): number =>
    Math.max(MIN_SEGMENT_M, pointAtM[point + 1] - pointAtM[point]);

  for (let edge = 0; edge < edgeClass.length; edge++) {
    const smoothingM = SMOOTHING_M[WAY_CLASSES[edgeClass[edge]]];
    // All the springs of a greater road are stronger, so a side road bends to meet it.
    const strength = smoothingM ** 2;
    const stiffness = strength * smoothingM ** 2;
    const grip = edgeFlags[edge] & FLAG.offGround ? 0 : strength;
    const [first, last] = [edgeFirstPoint[edge], edgeFirstPoint[edge + 1] - 1];
    const [head, tail] = [arcHead[2 * edge], arcHead[2 * edge + 1]];
    let toTail = stiffness / segmentM(first);
    let spring = 0;
    let pull = 0;
    for (let point = first; point <= last; point++) {
      if (!Number.isNaN(terrain[point])) {
        const aroundM =
          (point > first ? segmentM(point - 1) : 0) + (point < last ? segmentM(point) : 0);
        spring += (grip * aroundM) / 2;
        pull += ((grip * aroundM) / 2) * terrain[point];
      }
      if (point === last) break;
      const toNext = stiffness / segmentM(point);
      const total = toTail + toNext + spring;
      const byTail = point === first ? 1 : toTail / total;
      const byNext = point === first ? 0 : toNext / total;
      web.rest[point] = point === first ? 0 : pull / total;
      web.byTail[point] = byTail;
      web.byNext[point] = byNext;
      web.nodeSpring[tail] += spring * byTail;
      web.nodePull[tail] += pull * byTail;
      spring *= byNext;
      pull *= byNext;
      toTail = toNext * byTail;
    }
    web.nodeSpring[head] += spring;
    web.nodePull[head] += pull;
    web.edgeSpring[edge] = toTail;
  }
  return web;
}

function settleNodes(network: Network, web: FoldedWeb, terrain: Float32Array): Float64Array {
  const { nodeFirstExit, exitArc, arcHead, edgeFirstPoint } = network;
  const heights = web.nodePull.map((_, node) => {
    const arc = exitArc[nodeFirstExit[node]];
    return terrain[arc & 1 ? edgeFirstPoint[(arc >> 1) + 1] - 1 : edgeFirstPoint[arc >> 1]] || 0;
  });
  // Only the neighbours of a node that moved are tried again, or one long tunnel would hold up all.
  const queue = new Uint32Array(heights.length).map((_, node) => node);
  const isQueued = new Uint8Array(heights.length).fill(1);
  let queued = queue.length;
  const enqueue = (node: number): void => {
    if (!isQueued[node]) queue[queued++ % queue.length] = node;
    isQueued[node] = 1;
  };
  for (let tried = 0; tried < queued; tried++) {
    const node = queue[tried % queue.length];
    const [firstExit, endExit] = [nodeFirstExit[node], nodeFirstExit[node + 1]];
    isQueued[node] = 0;
    let spring = web.nodeSpring[node];
    let pull = web.nodePull[node];
    for (let exit = firstExit; exit < endExit; exit++) {
      spring += web.edgeSpring[exitArc[exit] >> 1];
      pull += web.edgeSpring[exitArc[exit] >> 1] * heights[arcHead[exitArc[exit]]];
    }
    const stepM = pull / spring - heights[node];
    if (!(Math.abs(stepM) > SETTLED_M)) continue;
    heights[node] += OVERSHOOT * stepM;
    for (let exit = firstExit; exit < endExit; exit++) enqueue(arcHead[exitArc[exit]]);
    enqueue(node);
  }
  return heights;
}

/** The height of the way itself at each point of a network, given that of the terrain there. */
export function wayHeights(network: Network, terrain: Float32Array): Columns['pointHeightDm'] {
  const { edgeFirstPoint, arcHead } = network;
  const web = foldEdges(network, terrain);
  const nodeHeights = settleNodes(network, web, terrain);
  // Each height takes the place of the last number that it needs.
  const heights = web.rest;
  for (let edge = 0; edge < edgeFirstPoint.length - 1; edge++) {
    const last = edgeFirstPoint[edge + 1] - 1;
    const tailHeight = nodeHeights[arcHead[2 * edge + 1]];
    heights[last] = nodeHeights[arcHead[2 * edge]];
    for (let i = last - 1; i >= edgeFirstPoint[edge]; i--) {
      heights[i] = web.rest[i] + web.byTail[i] * tailHeight + web.byNext[i] * heights[i + 1];
    }
  }
  for (let i = 0; i < heights.length; i++)
    heights[i] = Number.isNaN(terrain[i]) ? NaN : Math.round(heights[i] * 10);
  return heights;
}
