import { METRES_PER_DEGREE, RADIANS, type LinePoint } from '@dustline/core/geo/point';
import type { OsmWay } from '../../sources';

export function appendTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

type Link<Piece> = [piece: Piece, isForward: boolean];

/** Links pieces end to end. Each chain runs in the direction of the first of its pieces in the list. */
export function* chainsOf<Piece, End>(
  pieces: Piece[],
  endsOf: (piece: Piece) => End[],
): Generator<Link<Piece>[]> {
  if (pieces.length === 1) return yield [[pieces[0], true]];
  const ends = pieces.map(endsOf);
  const isUsed = pieces.map(() => false);
  const endingAt = new Map<End, number[]>();
  ends.forEach((pair, i) => pair.forEach((end) => appendTo(endingAt, end, i)));

  /** Takes pieces until none is left or the chain closes, and gives the end that it stops at. */
  function walk(from: End, otherEnd: End, isOnward: boolean): [Link<Piece>[], End] {
    const links: Link<Piece>[] = [];
    let end = from;
    while (end !== otherEnd) {
      const next = endingAt.get(end)?.find((i) => !isUsed[i]);
      if (next === undefined) break;
      isUsed[next] = true;
      const leadsAway = ends[next][0] === end;
      links.push([pieces[next], leadsAway === isOnward]);
      end = ends[next][leadsAway ? 1 : 0];
    }
    return [links, end];
  }

  for (const [i, piece] of pieces.entries()) {
    if (isUsed[i]) continue;
    isUsed[i] = true;
    const [after, last] = walk(ends[i][1], ends[i][0], true);
    const [before] = walk(ends[i][0], last, false);
    yield [...before.reverse(), [piece, true], ...after];
  }
}

const endNodes = ({ nodeIds }: OsmWay): number[] => [nodeIds[0], nodeIds[nodeIds.length - 1]];

export function* joinWays(ways: OsmWay[]): Generator<LinePoint[]> {
  for (const chain of chainsOf(ways, endNodes)) {
    const line: LinePoint[] = [];
    for (const [{ coordinates }, isForward] of chain) {
      for (let step = line.length > 0 ? 2 : 0; step < coordinates.length; step += 2) {
        const i = isForward ? step : coordinates.length - 2 - step;
        line.push([coordinates[i], coordinates[i + 1]]);
      }
    }
    yield line;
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
