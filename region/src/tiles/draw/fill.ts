import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import { mix, type Ink, type Sheet } from './sheet';

/*
 * Areas and lines are rasterised here and in `stroke.ts`, because a canvas takes five times as long
 * over paths of many short edges. Each edge notes how it changes the cover of the pixels that it
 * crosses, and a running sum along each row then gives the cover of them all.
 */

const SIDE = TILE_SIZE_PX;
/** A row is 32 runs of pixels, so that one number can tell which of them an edge crosses. */
const RUN = SIDE / 32;

const changes = new Float32Array(SIDE * SIDE);
const crossedRuns = new Int32Array(SIDE);

function addChange(row: number, column: number, change: number): void {
  if (column >= SIDE) return;
  changes[row * SIDE + column] += change;
  crossedRuns[row] |= 1 << (column / RUN);
}

/** The part of an edge that lies in one row, where it spans `west` to `east` and falls by `drop`. */
function addCrossing(row: number, west: number, east: number, drop: number): void {
  if (east <= 0) return addChange(row, 0, drop);
  if (west < 0) addChange(row, 0, (drop * west) / (west - east));
  for (let column = Math.max(0, west) | 0; column <= east && column < SIDE; column++) {
    const from = Math.max(west, column);
    const to = Math.min(east, column + 1);
    const part = east > west ? (drop * (to - from)) / (east - west) : drop;
    const spill = part * ((from + to) / 2 - column);
    addChange(row, column, part - spill);
    addChange(row, column + 1, spill);
  }
}

function addEdge(x0: number, y0: number, x1: number, y1: number): void {
  const top = Math.max(0, Math.min(y0, y1));
  const bottom = Math.min(SIDE, Math.max(y0, y1));
  if (top >= bottom || (x0 >= SIDE && x1 >= SIDE)) return;
  const slope = (x1 - x0) / (y1 - y0);
  for (let row = top | 0; row < bottom; row++) {
    const from = Math.max(top, row);
    const to = Math.min(bottom, row + 1);
    const a = x0 + (from - y0) * slope;
    const b = x0 + (to - y0) * slope;
    if (a >= SIDE && b >= SIDE) continue;
    addCrossing(row, Math.min(a, b), Math.max(a, b), y1 > y0 ? to - from : from - to);
  }
}

function paintCover(pixels: Int32Array, { rgb, share }: Ink, blend: typeof mix): void {
  for (let row = 0; row < SIDE; row++) {
    const crossed = crossedRuns[row];
    if (crossed === 0) continue;
    let cover = 0;
    let part = 0;
    for (let run = 0, start = row * SIDE; run < 32; run++, start += RUN) {
      const end = start + RUN;
      if (crossed & (1 << run)) {
        for (let at = start; at < end; at++) {
          if (changes[at] !== 0) {
            cover += changes[at];
            changes[at] = 0;
            part = (Math.min(1, Math.abs(cover)) * share + 0.5) | 0;
          }
          if (part > 0) pixels[at] = part === 256 ? rgb : blend(pixels[at], rgb, part);
        }
      } else if (part === 256) for (let at = start; at < end; at++) pixels[at] = rgb;
      else if (part > 0)
        for (let at = start; at < end; at++) pixels[at] = blend(pixels[at], rgb, part);
    }
  }
  crossedRuns.fill(0);
}

/** Fills rings in world units as one shape, so that pieces which abut show no seam. */
export function fillRings({ pixels, left, top, span }: Sheet, rings: Int32Array[], ink: Ink): void {
  const scale = SIDE / span;
  for (const ring of rings) {
    let x = (ring[ring.length - 2] - left) * scale;
    let y = (ring[ring.length - 1] - top) * scale;
    for (let i = 0; i < ring.length; i += 2) {
      addEdge(x, y, (x = (ring[i] - left) * scale), (y = (ring[i + 1] - top) * scale));
    }
  }
  paintCover(pixels, ink, mix);
}
