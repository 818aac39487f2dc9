import type { Trail } from '@dustline/core/collection/trail';
import { pointAt, sliceLine } from '@dustline/core/geo/line';
import { toLatLon, type LatLon } from '@dustline/core/geo/point';
import { memoize } from '@dustline/core/memoize';
import { outlinedLines, type MapLine } from '../../components/map/sceneLines';

interface Stretch {
  fromM: number;
  toM: number;
  color: string;
}

/** The stretches last drawn. Moving one cut changes only the two beside it. */
const lastDrawn = memoize((_trail: Trail) => ({ lines: new Map<string, MapLine[]>() }));

export function stretchLines(
  trail: Trail,
  stretches: Stretch[],
  kind: 'route' | 'track',
): MapLine[] {
  const { line, distances } = trail.line;
  const drawn = lastDrawn(trail);
  drawn.lines = new Map(
    stretches
      .filter(({ fromM, toM }) => toM > fromM)
      .map(({ fromM, toM, color }) => {
        const id = `stretch ${fromM} ${toM} ${color}`;
        return [
          id,
          drawn.lines.get(id) ??
            outlinedLines([{ id, points: sliceLine(line, distances, fromM, toM) }], color, kind),
        ];
      }),
  );
  return [...drawn.lines.values()].flat();
}

export const placeOn = ({ line }: Trail, atM: number): LatLon =>
  toLatLon(pointAt(line.line, line.distances, atM));
