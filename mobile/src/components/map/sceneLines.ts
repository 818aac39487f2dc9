import { sliceLine } from '@dustline/core/geo/line';
import type { LinePoint } from '@dustline/core/geo/point';
import type { Route } from '@dustline/core/schemas/route';
import { colors, mapLines } from '../../config/theme';
import type { SceneLine } from '../../platform/mapScene';
import { steepnessOf } from '../route/steepness';

/** Short strokes along a line, of which a map draws only those that can be seen. */
export interface Marks {
  marks: SceneLine[];
}

export type MapLine = SceneLine | Marks;

export interface LinePart {
  id: string;
  points: readonly LinePoint[];
  dashed?: boolean;
}

function strokesOf(parts: readonly LinePart[], color: string, width: number): SceneLine[] {
  return parts.map(({ id, points, dashed }) => ({
    id,
    points,
    color,
    width,
    dash: dashed ? mapLines.dash : undefined,
  }));
}

/** Lines over their ink outlines, without which each colour vanishes on some layer. */
export function outlinedLines(
  parts: readonly LinePart[],
  color: string,
  kind: 'route' | 'track',
): SceneLine[] {
  const { width, outline } = mapLines[kind];
  const strokes = strokesOf(parts, color, width);
  const outlines = strokes.map((line) => ({
    ...line,
    id: `${line.id}-outline`,
    color: colors.ink,
    width: outline,
  }));
  return [...outlines, ...strokes];
}

function steepMarks(line: readonly LinePoint[], thresholdPct: number): Marks {
  const { distances, stretchesOver } = steepnessOf(line);
  const parts = stretchesOver(thresholdPct).map(({ fromM, toM }, i) => ({
    id: `steep-${i}`,
    points: sliceLine(line, distances, fromM, toM),
  }));
  return { marks: strokesOf(parts, colors.steep, mapLines.route.width) };
}

/** A route in its colour, with its dashed legs and its steep stretches. */
export function routeLines(
  { geometry, waypoints, color }: Pick<Route, 'geometry' | 'waypoints' | 'color'>,
  steepThresholdPct: number,
): MapLine[] {
  const parts: LinePart[] = [];
  let start = 0;
  for (let i = 1; i < waypoints.length; i++) {
    const dashed = waypoints[i].dashed !== undefined;
    if (!dashed && i < waypoints.length - 1 && !waypoints[i + 1].dashed) continue;
    parts.push({
      id: `route-${parts.length}`,
      points: geometry.slice(start, waypoints[i].index + 1),
      dashed,
    });
    start = waypoints[i].index;
  }
  return [...outlinedLines(parts, color, 'route'), steepMarks(geometry, steepThresholdPct)];
}
