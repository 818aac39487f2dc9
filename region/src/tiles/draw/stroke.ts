import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import * as inks from './ink';
import type { Sheet } from './sheet';

const { mix } = inks;

const SIDE = TILE_SIZE_PX;
/** A point that lies this close to the line past it adds nothing that the eye could see. */
const TOLERANCE_PX = 0.25;

/** A pixel is inked once however many segments reach it, so a faint line has no dark joints. */
const cover = new Uint16Array(SIDE * SIDE);
const covered = new Int32Array(SIDE * SIDE);
let coveredCount = 0;

export interface Nib {
  /** In points, as are the dashes. */
  width: number;
  dash?: readonly [on: number, off: number];
  /** The line stops square at its ends, where it is otherwise round. */
  isCut?: boolean;
}

/** In pixels. The line is inked for the first `on` of each `period`, or throughout if that is 0. */
const pen = { radius: 0.5, on: 0.5, period: 0.5 };

function coverSegment(
  x0: number,
  y0: number,
  x1: number,
  y1: number,
  start: number,
  length: number,
): void {
  const { radius, on, period } = pen;
  const reach = radius + 0.5;
  const west = Math.max(0, Math.min(x0, x1) - reach);
  const east = Math.min(SIDE - 1, Math.max(x0, x1) + reach);
  const north = Math.max(0, Math.min(y0, y1) - reach);
  const south = Math.min(SIDE - 1, Math.max(y0, y1) + reach);
  if (west > east || north > south) return;
  const dx = (x1 - x0) / length;
  const dy = (y1 - y0) / length;
  const fullest = Math.min(1, 2 * radius);
  const solid = (reach - fullest) * (reach - fullest);
  const lean = dy === 0 ? 0 : dx / dy;
  const halfRow = reach / Math.abs(dy);
  const perPeriod = 1 / period;
  let count = coveredCount;
  for (let row = Math.ceil(north) | 0; row <= south; row++) {
    const middle = x0 + (row - y0) * lean;
    let from = middle - halfRow > west ? middle - halfRow : west;
    let to = middle + halfRow < east ? middle + halfRow : east;
    if (start > reach) {
      // The segment before has covered all that lies behind this one.
      const behind = x0 - ((row - y0) * dy) / dx;
      if (dx > 0 && behind > from) from = behind;
      if (dx < 0 && behind < to) to = behind;
    }
    if (from > to) continue;
    const last = to | 0;
    let column = Math.ceil(from) | 0;
    let along = (column - x0) * dx + (row - y0) * dy;
    let across = (column - x0) * dy - (row - y0) * dx;
    for (; column <= last; column++, along += dx, across += dy) {
      const at = row * SIDE + column;
      const held = cover[at];
      if (held === 256) continue;
      const beyond = along < 0 ? along : along > length ? along - length : 0;
      const squared = across * across + beyond * beyond;
      if (squared >= reach * reach) continue;
      let part = squared <= solid ? fullest : reach - Math.sqrt(squared);
      if (period > 0) {
        const phase = (start + along - on / 2) * perPeriod;
        const inDash = on / 2 + 0.5 - Math.abs(phase - Math.floor(phase + 0.5)) * period;
        if (inDash < 1) part *= inDash;
      }
      const share = (part * 256) | 0;
      if (share <= held) continue;
      if (held === 0) covered[count++] = at;
      cover[at] = share;
    }
  }
  coveredCount = count;
}

function lengthOf(line: Int32Array): number {
  let length = 0;
  for (let i = 2; i < line.length; i += 2) {
    length += Math.hypot(line[i] - line[i - 2], line[i + 1] - line[i - 1]);
  }
  return length;
}

/** Lines are followed from their start, so that their dashes fall alike in neighbouring tiles. */
function coverLine({ left, top, span }: Sheet, line: Int32Array): void {
  const scale = SIDE / span;
  // Less a half, so that the centres of pixels are whole numbers.
  let x = (line[0] - left) * scale - 0.5;
  let y = (line[1] - top) * scale - 0.5;
  for (let i = 2, start = 0, strayed = 0; i < line.length; i += 2) {
    const toX = (line[i] - left) * scale - 0.5;
    const toY = (line[i + 1] - top) * scale - 0.5;
    const length = Math.sqrt((toX - x) * (toX - x) + (toY - y) * (toY - y));
    if (length === 0) continue;
    if (i + 2 < line.length) {
      const onX = (line[i + 2] - left) * scale - 0.5 - x;
      const onY = (line[i + 3] - top) * scale - 0.5 - y;
      const further = Math.sqrt(onX * onX + onY * onY);
      strayed += Math.abs((toX - x) * onY - (toY - y) * onX) / further;
      if (further > length && strayed < TOLERANCE_PX) continue;
    }
    coverSegment(x, y, (x = toX), (y = toY), start, length);
    start += length;
    strayed = 0;
  }
}

function paintCover(pixels: Int32Array, { rgb, share }: inks.Ink): void {
  for (let i = 0; i < coveredCount; i++) {
    const at = covered[i];
    pixels[at] = mix(pixels[at], rgb, (cover[at] * share) >> 8);
    cover[at] = 0;
  }
  coveredCount = 0;
}

/** Strokes lines in world units, with round joins. */
export function strokeLines(
  sheet: Sheet,
  lines: Int32Array[],
  ink: inks.Ink,
  { width, dash, isCut }: Nib,
): void {
  const pxPerPoint = SIDE / sheet.size;
  pen.radius = (width * pxPerPoint) / 2;
  pen.on = dash ? dash[0] * pxPerPoint : 0;
  pen.period = dash ? (dash[0] + dash[1]) * pxPerPoint : 0;
  for (const line of lines) {
    if (isCut && !dash) {
      pen.on = (lengthOf(line) * SIDE) / sheet.span;
      pen.period = pen.on + 4 * (pen.radius + 1);
    }
    coverLine(sheet, line);
  }
  paintCover(sheet.pixels, ink);
}
