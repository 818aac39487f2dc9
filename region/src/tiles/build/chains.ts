import { METRES_PER_DEGREE, RADIANS, type LinePoint } from '@dustline/core/geo/point';
import type { OsmWay } from '../../sources';

export function appendTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

function pointsOf({ coordinates }: OsmWay): LinePoint[] {
  const points: LinePoint[] = [];
  for (let i = 0; i < coordinates.length; i += 2) points.push([coordinates[i], coordinates[i + 1]]);
  return points;
}

const firstNode = ({ nodeIds }: OsmWay): number => nodeIds[0];
const lastNode = ({ nodeIds }: OsmWay): number => nodeIds[nodeIds.length - 1];

/** Joins ways end to end. Each chain runs in the direction of the first of its ways in the list. */
export function* joinWays(ways: OsmWay[]): Generator<LinePoint[]> {
  const unused = new Set(ways);
  const endingAt = new Map<number, OsmWay[]>();
  for (const way of ways) {
    appendTo(endingAt, firstNode(way), way);
    appendTo(endingAt, lastNode(way), way);
  }

  /** Adds ways until none is left or the chain closes, and returns the node that it ends on. */
  function extend(chain: LinePoint[], from: number, otherEnd: number): number {
    let node = from;
    while (node !== otherEnd) {
      const next = endingAt.get(node)?.find((way) => unused.has(way));
      if (!next) break;
      unused.delete(next);
      const forward = firstNode(next) === node;
      const points = forward ? pointsOf(next) : pointsOf(next).reverse();
      for (let i = 1; i < points.length; i++) chain.push(points[i]);
      node = forward ? lastNode(next) : firstNode(next);
    }
    return node;
  }

  for (const way of unused) {
    unused.delete(way);
    const chain = pointsOf(way);
    const end = extend(chain, lastNode(way), firstNode(way));
    extend(chain.reverse(), firstNode(way), end);
    yield chain.reverse();
  }
}

/** Positive for a ring that runs anticlockwise. */
export function ringAreaM2(ring: readonly LinePoint[]): number {
  const baseLat = ring[0][0];
  let twice = 0;
  for (let i = 0, before = ring.length - 1; i < ring.length; before = i++)
    twice += (ring[before][1] - ring[i][1]) * (ring[before][0] + ring[i][0] - 2 * baseLat);
  return (twice / 2) * METRES_PER_DEGREE ** 2 * Math.cos(baseLat * RADIANS);
}
