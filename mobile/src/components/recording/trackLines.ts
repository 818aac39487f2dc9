import { lineOf } from '@dustline/core/geo/point';
import { followsLoss } from '@dustline/core/recording/loss';
import { trackSegments } from '@dustline/core/recording/track';
import { memoize } from '@dustline/core/memoize';
import type { TrackPoint } from '@dustline/core/schemas/trip';
import { colors } from '../../config/theme';
import type { SceneLine } from '../../platform/mapScene';
import { outlinedLines } from '../map/sceneLines';

const CHUNK_POINTS = 500;

interface Chunk {
  outlines: SceneLine[];
  strokes: SceneLine[];
}

const frozenChunks = memoize<readonly TrackPoint[], Chunk[]>(() => []);

/** A track with its gaps left open, and dashed where it only bridges a loss of GPS. */
export function trackLines(points: readonly TrackPoint[], id = 'track'): SceneLine[] {
  const parts = trackSegments(points)
    .filter((segment) => segment.length > 1)
    .map((segment, i) => ({ id: `${id}-${i}`, points: lineOf(segment) }));
  const bridges = points.flatMap((point, i) =>
    followsLoss(points, i)
      ? { id: `${id}-bridge-${i}`, points: lineOf([points[i - 1], point]), dashed: true }
      : [],
  );
  return outlinedLines([...parts, ...bridges], colors.text, 'track');
}

function chunkOf(points: readonly TrackPoint[], index: number): Chunk {
  const part = points.slice(index * CHUNK_POINTS, (index + 1) * CHUNK_POINTS + 1);
  const lines = trackLines(part, `track-${index}`);
  return { outlines: lines.slice(0, lines.length / 2), strokes: lines.slice(lines.length / 2) };
}

/** A map rebuilds a changed line and all above it, so only the tail of a growing track changes. */
export function growingTrackLines(points: readonly TrackPoint[], count: number): SceneLine[] {
  const frozen = frozenChunks(points);
  while ((frozen.length + 1) * CHUNK_POINTS < count) frozen.push(chunkOf(points, frozen.length));
  const tail = chunkOf(points, frozen.length);
  // Each outline goes under the stroke before it, or their join would show.
  return [...frozen, tail]
    .flatMap(({ outlines }, index) => outlines.concat(frozen[index - 1]?.strokes ?? []))
    .concat(tail.strokes);
}
