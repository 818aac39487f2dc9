import type { Stroke } from '@dustline/core/map/wayLooks';
import type { Feature } from '../featureTable';
import { atZoom, CASING_WIDTH, type LineStyle, type ShapeKind } from '../style/shapeStyles';
import { inkOf } from './ink';
import type { Sheet } from './sheet';
import { strokeLines } from './stroke';

export type Shape = Feature<ShapeKind>;

export function partsOf(shapes: Shape[], kind: string): Int32Array[] {
  const parts: Int32Array[] = [];
  for (const shape of shapes)
    if (shape.kind === kind) for (const part of shape.parts) parts.push(part);
  return parts;
}

interface LineOptions {
  opacity?: number;
  /** Casings stop square, so that a bridge's does not close over the road that it joins. */
  cutCasings?: boolean;
  roadWeight?: number;
}

/** Draws the shapes whose kinds have a style: all their casings, and then all their strokes. */
export function drawLines(
  sheet: Sheet,
  shapes: Shape[],
  styles: Partial<Record<ShapeKind, LineStyle>>,
  { opacity, cutCasings, roadWeight = 1 }: LineOptions = {},
): void {
  const groups = Object.entries(styles).flatMap(([kind, style]) => {
    const lines = partsOf(shapes, kind);
    if (lines.length === 0) return [];
    return {
      ...style,
      lines,
      width: atZoom(style.width, sheet.zoom) * (style.casing ? roadWeight : 1),
    };
  });
  function draw(
    { lines, width }: (typeof groups)[number],
    strokes: readonly Stroke[],
    isCut?: boolean,
  ): void {
    for (const { color, scale = 1, dash } of strokes) {
      strokeLines(sheet, lines, inkOf(color, opacity), {
        width: width * scale,
        dash: dash && [dash[0] * width, dash[1] * width],
        isCut,
      });
    }
  }
  const edge = atZoom(CASING_WIDTH, sheet.zoom) * roadWeight;
  for (const group of groups) {
    const { width, casing, under = [] } = group;
    draw(group, casing ? [{ color: casing, scale: 1 + (2 * edge) / width }] : under, cutCasings);
  }
  for (const group of groups) draw(group, group.strokes);
}
