import { lineOf } from '@dustline/core/gpx/import';
import { trackSegments } from '@dustline/core/recording/track';
import type { TrackPoint } from '@dustline/core/schemas/trip';
import { colors } from '../../config/theme';
import type { SceneLine } from '../../platform/mapScene';
import { outlinedLines } from '../map/sceneLines';

const CHUNK_POINTS = 500;

const frozenChunks = new WeakMap<readonly TrackPoint[], SceneLine[][]>();

/** A track with its gaps left open. */
export function trackLines(points: readonly TrackPoint[], id = 'track'): SceneLine[] {
  const parts = trackSegments(points)
    .filter((segment) => segment.length > 1)
    .map((segment, i) => ({ id: `${id}-${i}`, points: lineOf(segment) }));
  return outlinedLines(parts, colors.text, 'track');
}

/** A map rebuilds the whole of a line that changes, so only the tail of a growing track does. */
export function growingTrackLines(points: readonly TrackPoint[], count: number): SceneLine[] {
  const chunk = (index: number): SceneLine[] =>
    trackLines(
      points.slice(index * CHUNK_POINTS, (index + 1) * CHUNK_POINTS + 1),
      `track-${index}`,
    );
  const frozen = frozenChunks.get(points) ?? [];
  frozenChunks.set(points, frozen);
  while ((frozen.length + 1) * CHUNK_POINTS < count) frozen.push(chunk(frozen.length));
  const lines = [...frozen, chunk(frozen.length)].flat();
  // Every outline goes under every stroke, or each join would show.
  const isOutline = ({ color }: SceneLine): boolean => color === colors.ink;
  return [...lines.filter(isOutline), ...lines.filter((line) => !isOutline(line))];
}
