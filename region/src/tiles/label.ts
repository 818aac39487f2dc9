import { segmentAt } from '@dustline/core/geo/line';
import type { Box } from './featureTable';
import { LABEL_STYLES, LINE_HEIGHT, textWidth, type LabelKind } from './style/labelStyles';
import { SYMBOLS } from './style/symbols';

/** No label reaches farther than this from the points that place it. */
export const LABEL_REACH = 100;
/** Curved text is spaced out, since its letters lean together inside a bend. */
const CURVED_SPACING = 0.25;

const SHIELD_PADDING = [7, 3];
const BASELINE_STEP = 14;
const MAX_BEND = 0.42;
const MAX_TOTAL_BEND = 1.3;

export type Point = [x: number, y: number];

export interface Label {
  kind: LabelKind;
  text: string;
  /** The line that curved text follows; otherwise the place, then the centre of its text. */
  points: Point[];
}

export function toPoints(part: ArrayLike<number>, scale: number, left = 0, top = 0): Point[] {
  const points: Point[] = [];
  for (let i = 0; i < part.length; i += 2)
    points.push([(part[i] - left) / scale, (part[i + 1] - top) / scale]);
  return points;
}

export const overlaps = (a: Box, b: Box): boolean =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

export const boxAround = ([x, y]: Point, width: number, height = width): Box => [
  x - width / 2,
  y - height / 2,
  x + width / 2,
  y + height / 2,
];

export function textBlockSize(kind: LabelKind, text: string): [width: number, height: number] {
  const { size, form } = LABEL_STYLES[kind];
  const lines = text.split('\n');
  const [padX, padY] = form === 'shield' ? SHIELD_PADDING : [0, 0];
  const width = Math.max(...lines.map((line) => textWidth(kind, line)));
  return [width + padX, lines.length * size * LINE_HEIGHT + padY];
}

/** The room that a label takes up. */
export function labelBoxes({ kind, text, points }: Label): Box[] {
  const { size, form, symbol } = LABEL_STYLES[kind];
  if (form === 'curved') return points.map((point) => boxAround(point, size + 3));
  const boxes = text ? [boxAround(points[1], ...textBlockSize(kind, text))] : [];
  if (symbol) boxes.push(boxAround(points[0], SYMBOLS[symbol].radius * 2));
  return boxes;
}

export interface MeasuredPath {
  length: number;
  at(distance: number): Point;
}

const pointGap = (a: Point, b: Point): number => Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);
export const direction = (a: Point, b: Point): number => Math.atan2(b[1] - a[1], b[0] - a[0]);

export function measurePath(points: Point[]): MeasuredPath {
  const starts = [0];
  for (let i = 1; i < points.length; i++)
    starts.push(starts[i - 1] + pointGap(points[i - 1], points[i]));
  return {
    length: starts[starts.length - 1],
    at(distance) {
      const i = segmentAt(starts, distance);
      const [from, to] = [points[i], points[i + 1]];
      const fraction = (distance - starts[i]) / (starts[i + 1] - starts[i] || 1);
      return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
    },
  };
}

export const curvedWidth = (kind: LabelKind, text: string): number =>
  textWidth(kind, text) + CURVED_SPACING * text.length;

/** A left-to-right baseline centred `middle` along a path, if the path is calm enough there. */
export function baselineAt(
  path: MeasuredPath,
  middle: number,
  width: number,
  lift = 0,
): Point[] | undefined {
  const length = width * 1.04;
  const start = middle - length / 2;
  if (start < 0 || start + length > path.length) return undefined;
  const steps = Math.ceil(length / BASELINE_STEP);
  const points = [path.at(start)];
  let totalBend = 0;
  for (let i = 1; i <= steps; i++) {
    points.push(path.at(start + (length * i) / steps));
    if (pointGap(points[i - 1], points[i]) < (0.92 * length) / steps) return undefined;
    if (i === 1) continue;
    const turn = direction(points[i - 1], points[i]) - direction(points[i - 2], points[i - 1]);
    const bend = Math.acos(Math.cos(turn));
    totalBend += bend;
    if (bend > MAX_BEND || totalBend > MAX_TOTAL_BEND) return undefined;
  }
  if (points[0][0] > points[steps][0]) points.reverse();
  const angle = direction(points[0], points[steps]);
  return points.map(([x, y]) => [x + lift * Math.sin(angle), y - lift * Math.cos(angle)]);
}
