import { distancesAlong, sliceLine } from '@dustline/core/geo/line';
import { toLinePoint, type LinePoint } from '@dustline/core/geo/point';
import { LINK_M, shortfallM } from '@dustline/core/planner/plannedLine';
import { steepStretches } from '@dustline/core/route/grade';
import { DIRT_SURFACES } from '@dustline/core/route/guide';
import type { Guide } from '@dustline/core/schemas/guide';
import type { Route } from '@dustline/core/schemas/route';
import { colors, mapLines } from '../../config/theme';
import type { SceneLine } from '../../platform/mapScene';

/** Short strokes along a line, of which a map draws only those that can be seen. */
export interface Marks {
  marks: SceneLine[];
}

export type MapLine = SceneLine | Marks;

interface LinePart {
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
  const parts = steepStretches(line, thresholdPct).map(({ fromM, toM }, i) => ({
    id: `steep-${i}`,
    points: sliceLine(line, distancesAlong(line), fromM, toM),
  }));
  return { marks: strokesOf(parts, colors.steep, mapLines.route.width) };
}

/** An ink stripe splits the line into two ruts where it is unpaved, and is dotted where it may be. */
export function dirtMarks(line: readonly LinePoint[], guide: Guide | undefined): Marks {
  const spans: { fromM: number; toM: number; isUnrated: boolean }[] = [];
  const ferries = guide?.cautions.filter(({ kind }) => kind === 'ferry') ?? [];
  for (const { surface, fromM, toM } of guide?.surfaces ?? []) {
    const isUnrated =
      surface === 'unknown' && !ferries.some(({ atM }) => atM > fromM - 1 && atM < toM);
    if (!isUnrated && !DIRT_SURFACES.includes(surface)) continue;
    const last = spans.at(-1);
    if (last?.isUnrated === isUnrated && fromM - last.toM < 1) last.toM = toM;
    else spans.push({ fromM, toM, isUnrated });
  }
  const { width, dots } = mapLines.dirtStripe;
  return {
    marks: spans.map(({ fromM, toM, isUnrated }, i) => ({
      id: `dirt-${i}`,
      points: sliceLine(line, distancesAlong(line), fromM, toM),
      color: colors.ink,
      width,
      dash: isUnrated ? dots : undefined,
    })),
  };
}

/** A route in its colour, with its dashed legs and links and its steep and unpaved stretches. */
export function routeLines(
  { geometry, waypoints, color, guide }: Pick<Route, 'geometry' | 'waypoints' | 'color' | 'guide'>,
  steepThresholdPct: number,
): MapLine[] {
  const stretches: { from: number; to: number; dashed: boolean }[] = [];
  const extend = (to: number, dashed: boolean): void => {
    const last = stretches.at(-1);
    if (last && !last.dashed && !dashed) last.to = to;
    else stretches.push({ from: last?.to ?? 0, to, dashed });
  };
  waypoints.slice(1).forEach(({ index, dashed, linked }, i) => {
    if (linked) extend(waypoints[i].index + 1, true);
    extend(index, dashed !== undefined);
  });
  const parts = stretches.map(({ from, to, dashed }, i) => ({
    id: `route-${i}`,
    points: geometry.slice(from, to + 1),
    dashed,
  }));
  const links = waypoints.flatMap((waypoint, i) => {
    const next = waypoints[i + 1];
    // A drawn leg sets out from the waypoint itself, so its own link is this one.
    const isDrawn = next?.linked && (next.legMode !== 'smart' || next.dashed);
    if (isDrawn || shortfallM(waypoint, geometry) <= LINK_M) return [];
    return {
      id: `link-${i}`,
      points: [geometry[waypoint.index], toLinePoint(waypoint)],
      dashed: true,
    };
  });
  return [
    ...outlinedLines(links, color, 'track'),
    ...outlinedLines(parts, color, 'route'),
    steepMarks(geometry, steepThresholdPct),
    ...(guide ? [dirtMarks(geometry, guide)] : []),
  ];
}
