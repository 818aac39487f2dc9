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

/** Groups the edges that `isMember` accepts by whether they join up, ignoring one-ways and turns. */
export function joinedEdges(links: Links, isMember: (edge: number) => boolean): number[][] {
  const unvisited = new Uint8Array(links.arcHead.length / 2).map((_, edge) => +isMember(edge));
  const groups: number[][] = [];
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    const group = [seed];
    unvisited[seed] = 0;
    for (const edge of group) {
      for (const end of [2 * edge, 2 * edge + 1]) {
        for (const arc of exitsOf(links, links.arcHead[end])) {
          if (unvisited[arc >> 1]) group.push(arc >> 1);
          unvisited[arc >> 1] = 0;
        }
      }
    }
    groups.push(group);
  }
  return groups;
}
