import type { Stroke } from '@dustline/core/map/wayLooks';
import type { Feature } from '../featureTable';
import { atZoom, CASING_WIDTH, type LineStyle, type ShapeKind } from '../style/shapeStyles';
import type { Sheet } from './sheet';

/** Half the widest stroke. */
export const SHAPE_MARGIN = 26;

export type Shape = Feature<ShapeKind>;

/** Leaves out runs of points that stay beyond one edge: a coast may have a million of them. */
function traceRing({ pen, left, top, span, unitsPerPoint }: Sheet, ring: Int32Array): void {
  const [right, bottom] = [left + span, top + span];
  const lineTo = (i: number): void =>
    pen.lineTo((ring[i] - left) / unitsPerPoint, (ring[i + 1] - top) / unitsPerPoint);
  pen.moveTo((ring[0] - left) / unitsPerPoint, (ring[1] - top) / unitsPerPoint);
  let sharedEdges = 0;
  let skipped = false;
  for (let i = 0; i < ring.length; i += 2) {
    const x = ring[i];
    const y = ring[i + 1];
    const beyond = (x < left ? 1 : x > right ? 2 : 0) | (y < top ? 4 : y > bottom ? 8 : 0);
    sharedEdges &= beyond;
    if (sharedEdges) {
      skipped = true;
      continue;
    }
    if (skipped) lineTo(i - 2);
    lineTo(i);
    sharedEdges = beyond;
    skipped = false;
  }
  if (skipped) lineTo(ring.length - 2);
}

/** Fills the shapes as one path, and leaves that path in the pen. */
export function fillShapes(sheet: Sheet, shapes: Shape[], color: string): void {
  sheet.pen.beginPath();
  for (const { parts } of shapes) for (const ring of parts) traceRing(sheet, ring);
  sheet.pen.fillStyle = color;
  sheet.pen.fill();
}

/** Lines are traced whole, so that their dashes fall alike in neighbouring tiles. */
function strokeLines(
  { pen, left, top, unitsPerPoint }: Sheet,
  lines: Shape[],
  width: number,
  strokes: readonly Stroke[],
  cap: 'butt' | 'round',
): void {
  if (lines.length === 0 || strokes.length === 0) return;
  pen.beginPath();
  for (const {
    parts: [line],
  } of lines) {
    pen.moveTo((line[0] - left) / unitsPerPoint, (line[1] - top) / unitsPerPoint);
    for (let i = 2; i < line.length; i += 2)
      pen.lineTo((line[i] - left) / unitsPerPoint, (line[i + 1] - top) / unitsPerPoint);
  }
  for (const { color, scale = 1, dash = [] } of strokes) {
    pen.strokeStyle = color;
    pen.lineWidth = width * scale;
    pen.lineCap = dash.length > 0 ? 'butt' : cap;
    pen.setLineDash(dash.map((length) => length * width));
    pen.stroke();
  }
  pen.setLineDash([]);
}

/** Draws the shapes whose kinds have a style: all their casings, and then all their strokes. */
export function drawLines(
  sheet: Sheet,
  shapes: Shape[],
  styles: Partial<Record<ShapeKind, LineStyle>>,
  {
    casingCap = 'round',
    roadWeight = 1,
  }: { casingCap?: 'butt' | 'round'; roadWeight?: number } = {},
): void {
  const groups = Object.entries(styles).map(([kind, style]) => ({
    ...style,
    width: atZoom(style.width, sheet.zoom) * (style.casing ? roadWeight : 1),
    lines: shapes.filter((shape) => shape.kind === kind),
  }));
  const edge = atZoom(CASING_WIDTH, sheet.zoom) * roadWeight;
  for (const { lines, width, casing, under = [] } of groups) {
    const strokes = casing ? [{ color: casing, scale: 1 + (2 * edge) / width }] : under;
    strokeLines(sheet, lines, width, strokes, casingCap);
  }
  for (const { lines, width, strokes } of groups)
    strokeLines(sheet, lines, width, strokes, 'round');
}
