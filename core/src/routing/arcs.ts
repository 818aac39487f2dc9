import { wrapDegrees } from '../geo/point';
import type { RidingProfile } from '../schemas/route';
import type { Columns } from './graph';
import { PROFILE_ORDER } from './profiles';
import { FLAG, WAY_CLASSES, type WayClass } from './ways';

export type Links = Pick<Columns, 'arcHead' | 'nodeFirstExit' | 'exitArc'>;

export const edgeLengthM = (
  graph: Pick<Columns, 'pointAtM' | 'edgeFirstPoint'>,
  edge: number,
): number => graph.pointAtM[graph.edgeFirstPoint[edge + 1] - 1];

export const classOf = (graph: Pick<Columns, 'edgeClass'>, arc: number): WayClass =>
  WAY_CLASSES[graph.edgeClass[arc >> 1]];

export const hasFlag = (graph: Pick<Columns, 'edgeFlags'>, arc: number, flag: number): boolean =>
  (graph.edgeFlags[arc >> 1] & flag) !== 0;

export const isWrongWay = (graph: Pick<Columns, 'edgeFlags'>, arc: number): boolean =>
  hasFlag(graph, arc, arc & 1 ? FLAG.noBackward : FLAG.noForward);

export const isLawful = (graph: Pick<Columns, 'edgeFlags'>, arc: number): boolean =>
  !hasFlag(graph, arc, FLAG.closed) && !isWrongWay(graph, arc);

/** The change of heading from one arc to the next: -180…180, positive to the right. */
export const turnDeg = (graph: Pick<Columns, 'arcBearing'>, from: number, to: number): number =>
  wrapDegrees(graph.arcBearing[to] - graph.arcBearing[from ^ 1] - 180);

/** Every arc that leaves a node, lawful or not. */
export function exitsOf({ nodeFirstExit, exitArc }: Links, node: number): number[] {
  const exits: number[] = [];
  for (let i = nodeFirstExit[node]; i < nodeFirstExit[node + 1]; i++) exits.push(exitArc[i]);
  return exits;
}

export function linkNodes(arcHead: Uint32Array, nodeCount: number): Links {
  const nodeFirstExit = new Uint32Array(nodeCount + 1);
  for (const node of arcHead) nodeFirstExit[node + 1]++;
  for (let node = 0; node < nodeCount; node++) nodeFirstExit[node + 1] += nodeFirstExit[node];
  const nextExit = nodeFirstExit.slice();
  const exitArc = new Uint32Array(arcHead.length);
  for (let arc = 0; arc < arcHead.length; arc++) exitArc[nextExit[arcHead[arc ^ 1]]++] = arc;
  return { arcHead, nodeFirstExit, exitArc };
}

/** One profile's share of a column that holds every profile in turn. */
export function forProfile<Column extends Float32Array | Uint8Array>(
  column: Column,
  profile: RidingProfile,
): Column {
  const size = column.length / PROFILE_ORDER.length;
  const start = PROFILE_ORDER.indexOf(profile) * size;
  return column.subarray(start, start + size) as Column;
}

/** Labels alike the nodes that the edges which `isMember` accepts join, with the lowest of them. */
export function joinedNodes(links: Links, isMember: (edge: number) => boolean): Uint32Array {
  const { arcHead, nodeFirstExit } = links;
  const labels = new Uint32Array(nodeFirstExit.length - 1).map((_, node) => node);
  const rootOf = (start: number): number => {
    let node = start;
    while (labels[node] !== node) node = labels[node] = labels[labels[node]];
    return node;
  };
  for (let arc = 0; arc < arcHead.length; arc += 2) {
    if (!isMember(arc >> 1)) continue;
    const [head, tail] = [rootOf(arcHead[arc]), rootOf(arcHead[arc + 1])];
    labels[Math.max(head, tail)] = Math.min(head, tail);
  }
  for (let node = 0; node < labels.length; node++) labels[node] = labels[labels[node]];
  return labels;
}

/** Labels alike the nodes that open ways join, ignoring one-ways, barriers and turns. */
export const islandsOf = (graph: Links & Pick<Columns, 'edgeFlags'>): Uint32Array =>
  joinedNodes(graph, (edge) => !(graph.edgeFlags[edge] & FLAG.closed));
