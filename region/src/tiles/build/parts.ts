import { boxOf, newPart } from '../featureTable';

/** On average. Douglas–Peucker is quadratic on a line that keeps doubling back. */
const RUN_POINTS = 256;
const MAX_RUN_POINTS = 8 * RUN_POINTS;

/** A point decides by itself whether it ends a run, so that an edit moves no points far along. */
const endsRun = (x: number, y: number): boolean =>
  Math.imul(x ^ Math.imul(y, 0x85ebca6b), 0x9e3779b1) >>> 0 < 2 ** 32 / RUN_POINTS;

export function partOf(numbers: number[]): Int32Array {
  const part = newPart(numbers.length);
  for (let i = 0; i < part.length; i++) part[i] = numbers[i];
  return part;
}

/** Drops the points that lie within `tolerance` world units of the line that remains. */
export function simplifyPart(part: Int32Array, tolerance: number): Int32Array {
  if (part.length <= 4) return part;
  const kept = [part[0], part[1]];
  function keepUpTo(first: number, last: number): void {
    const chordX = part[last] - part[first];
    const chordY = part[last + 1] - part[first + 1];
    const chordSquared = chordX * chordX + chordY * chordY || 1;
    let farthest = 0;
    for (let i = first + 2, farthestSquared = tolerance * tolerance; i < last; i += 2) {
      const x = part[i] - part[first];
      const y = part[i + 1] - part[first + 1];
      const along = Math.max(0, Math.min(1, (x * chordX + y * chordY) / chordSquared));
      const offX = x - chordX * along;
      const offY = y - chordY * along;
      if (offX * offX + offY * offY <= farthestSquared) continue;
      farthest = i;
      farthestSquared = offX * offX + offY * offY;
    }
    if (farthest === 0) {
      kept.push(part[last], part[last + 1]);
      return;
    }
    keepUpTo(first, farthest);
    keepUpTo(farthest, last);
  }
  for (let first = 0, last = 2; last < part.length; last += 2) {
    const mustEnd = last === part.length - 2 || last - first === 2 * MAX_RUN_POINTS;
    if (mustEnd || endsRun(part[last], part[last + 1])) keepUpTo(first, (first = last));
  }
  return kept.length === part.length ? part : partOf(kept);
}

/** In square world units. */
export function areaOf(ring: Int32Array): number {
  let twice = 0;
  for (let i = 0, before = ring.length - 2; i < ring.length; before = i, i += 2)
    twice += (ring[before] - ring[i]) * (ring[before + 1] + ring[i + 1] - 2 * ring[1]);
  return Math.abs(twice / 2);
}

/** What some rings enclose on each side of a line at `cut`, across x for axis 0 and y for 1. */
function halves(rings: Int32Array[], axis: number, cut: number): Int32Array[][] {
  const sides: Int32Array[][] = [[], []];
  for (const ring of rings) {
    const traced: number[][] = [[], []];
    for (let i = 0, before = ring.length - 2; i < ring.length; before = i, i += 2) {
      const [from, to] = [ring[before + axis], ring[i + axis]];
      if (from < cut !== to < cut) {
        const start = ring[before + 1 - axis];
        const across = start + ((ring[i + 1 - axis] - start) * (cut - from)) / (to - from);
        for (const side of traced) side.push(axis ? across | 0 : cut, axis ? cut : across | 0);
      }
      traced[to < cut ? 0 : 1].push(ring[i], ring[i + 1]);
    }
    traced.forEach((numbers, side) => {
      const half = numbers.length > 0 && partOf(numbers);
      if (half && areaOf(half) > 0) sides[side].push(half);
    });
  }
  return sides;
}

/**
 * Halves an area until each piece has few points or is small. The cuts fall between pixels, so the
 * pieces are drawn without a seam.
 */
export function cutArea(rings: Int32Array[], maxPoints: number, leastSize: number): Int32Array[][] {
  if (rings.length === 0) return [];
  if (rings.reduce((sum, { length }) => sum + length / 2, 0) <= maxPoints) return [rings];
  const box = boxOf(rings);
  const axis = box[2] - box[0] > box[3] - box[1] ? 0 : 1;
  const size = box[axis + 2] - box[axis];
  if (size <= leastSize) return [rings];
  const step = 2 ** Math.floor(Math.log2(size / 2));
  const cut = Math.round((box[axis] + size / 2) / step) * step;
  return halves(rings, axis, cut | 0).flatMap((half) => cutArea(half, maxPoints, leastSize));
}
