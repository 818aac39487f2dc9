import { cumulativeM, sliceLine } from '@dustline/core/geo/line';
import type { LinePoint } from '@dustline/core/geo/point';
import { simplifyLine } from '@dustline/core/geo/simplify';
import { steepStretches } from '@dustline/core/route/grade';
import type { Route } from '@dustline/core/schemas/route';
import { colors, mapLines } from '../../config/theme';
import type { SceneLine } from '../../platform/mapScene';

// Less than a line's own width at the closest zoom.
const DISPLAY_TOLERANCE_M = 1.5;

export interface LinePart {
  id: string;
  points: readonly LinePoint[];
  dashed?: boolean;
}

export function strokesOf(parts: readonly LinePart[], color: string, width: number): SceneLine[] {
  return parts.map(({ id, points, dashed }) => ({
    id,
    points: simplifyLine(points, DISPLAY_TOLERANCE_M),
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

export function steepLines(line: readonly LinePoint[], thresholdPct: number): SceneLine[] {
  const distances = cumulativeM(line);
  const parts = steepStretches(line, thresholdPct, distances).map(({ fromM, toM }, i) => ({
    id: `steep-${i}`,
    points: sliceLine(line, distances, fromM, toM),
  }));
  return strokesOf(parts, colors.steep, mapLines.route.width);
}

/** A route in its colour, with its dashed legs and its steep stretches. */
export function routeLines(
  { geometry, waypoints, color }: Pick<Route, 'geometry' | 'waypoints' | 'color'>,
  steepThresholdPct: number,
): SceneLine[] {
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
  return [...outlinedLines(parts, color, 'route'), ...steepLines(geometry, steepThresholdPct)];
}
