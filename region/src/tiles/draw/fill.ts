import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import * as inks from './ink';
import type { Sheet } from './sheet';

const { mix } = inks;

/*
 * Areas and lines are rasterised here and in `stroke.ts`, because a canvas takes five times as long
 * over paths of many short edges. Each edge notes how it changes the cover of the pixels that it
 * crosses, and a running sum along each row then gives the cover of them all.
 */

const SIDE = TILE_SIZE_PX;
const WORDS_A_ROW = SIDE >> 5;

const changes = new Float32Array(SIDE * SIDE);
/** A bit for each pixel that has a change, and in each row a bit for each such word. */
const changedPixels = new Int32Array(SIDE * WORDS_A_ROW);
const changedWords = new Int32Array(SIDE);

const lowestBit = (bits: number): number => 31 - Math.clz32(bits & -bits);

function addChange(row: number, column: number, change: number): void {
  if (column >= SIDE) return;
  const at = row * SIDE + column;
  changes[at] += change;
  changedPixels[at >> 5] |= 1 << (at & 31);
  changedWords[row] |= 1 << (column >> 5);
}

/** The part of an edge that lies in one row, where it spans `west` to `east` and falls by `drop`. */
function addCrossing(row: number, west: number, east: number, drop: number): void {
  if (east <= 0) return addChange(row, 0, drop);
  if (west < 0) addChange(row, 0, (drop * west) / (west - east));
  for (let column = west > 0 ? west | 0 : 0; column <= east && column < SIDE; column++) {
    const from = west > column ? west : column;
    const to = east < column + 1 ? east : column + 1;
    const part = to - from < east - west ? (drop * (to - from)) / (east - west) : drop;
    const spill = part * ((from + to) / 2 - column);
    addChange(row, column, part - spill);
    addChange(row, column + 1, spill);
  }
}

function addEdge(x0: number, y0: number, x1: number, y1: number): void {
  const top = Math.max(0, y0 < y1 ? y0 : y1);
  const bottom = Math.min(SIDE, y0 < y1 ? y1 : y0);
  const slope = (x1 - x0) / (y1 - y0);
  for (let row = top | 0, from = top; row < bottom; from = ++row) {
    const to = bottom < row + 1 ? bottom : row + 1;
    const a = x0 + (from - y0) * slope;
    const b = x0 + (to - y0) * slope;
    if (a >= SIDE && b >= SIDE) continue;
    addCrossing(row, a < b ? a : b, a < b ? b : a, y1 > y0 ? to - from : from - to);
  }
}

function paintSpan(pixels: Int32Array, from: number, to: number, rgb: number, share: number): void {
  if (share === 256 && to - from > 32) pixels.fill(rgb, from, to);
  else if (share === 256) for (let at = from; at < to; at++) pixels[at] = rgb;
  else for (let at = from; at < to; at++) pixels[at] = mix(pixels[at], rgb, share);
}

function paintCover(pixels: Int32Array, { rgb, share }: inks.Ink): void {
  for (let row = 0; row < SIDE; row++) {
    let cover = 0;
    let part = 0;
    let from = 0;
    for (let words = changedWords[row]; words !== 0; words &= words - 1) {
      const word = row * WORDS_A_ROW + lowestBit(words);
      for (let bits = changedPixels[word]; bits !== 0; bits &= bits - 1) {
        const at = (word << 5) + lowestBit(bits);
        if (part > 0) paintSpan(pixels, from, at, rgb, part);
        cover += changes[at];
        changes[at] = 0;
        part = Math.abs(cover) < 1 ? (Math.abs(cover) * share + 0.5) | 0 : share;
        from = at;
      }
      changedPixels[word] = 0;
    }
    if (part > 0) paintSpan(pixels, from, (row + 1) * SIDE, rgb, part);
  }
  changedWords.fill(0);
}

/** Fills rings in world units as one shape, so that pieces which abut show no seam. */
export function fillRings(
  { pixels, left, top, span }: Sheet,
  rings: Int32Array[],
  ink: inks.Ink,
): void {
  if (rings.length === 0) return;
  const scale = SIDE / span;
  for (const ring of rings) {
    let x = (ring[ring.length - 2] - left) * scale;
    let y = (ring[ring.length - 1] - top) * scale;
    for (let i = 0; i < ring.length; i += 2) {
      const toX = (ring[i] - left) * scale;
      const toY = (ring[i + 1] - top) * scale;
      const isOutside =
        (y <= 0 && toY <= 0) || (y >= SIDE && toY >= SIDE) || (x >= SIDE && toX >= SIDE);
      if (!isOutside && y !== toY) addEdge(x, y, toX, toY);
      x = toX;
      y = toY;
    }
  }
  paintCover(pixels, ink);
}
