import { cumulativeM } from '../geo/line';
import type { LinePoint } from '../geo/point';

/**
 * Fills a line's missing heights from the map's. They are shifted to meet the heights that the line
 * already has, since a step between two sources would read as a steep grade.
 */
export function fillHeights(
  line: readonly LinePoint[],
  mapHeights: readonly (number | null)[],
): LinePoint[] {
  const distances = cumulativeM(line);
  const anchors = line.flatMap(([, , ele], index) => {
    const mapHeight = mapHeights[index];
    return ele === undefined || mapHeight === null
      ? []
      : { atM: distances[index], shiftM: ele - mapHeight };
  });
  let next = 0;
  return line.map((point, index) => {
    const mapHeight = mapHeights[index];
    if (point[2] !== undefined || mapHeight === null) return point;
    while (anchors[next]?.atM < distances[index]) next++;
    const before = anchors[next - 1] ?? anchors[next] ?? { atM: 0, shiftM: 0 };
    const after = anchors[next] ?? before;
    const fraction =
      after === before ? 0 : (distances[index] - before.atM) / (after.atM - before.atM);
    const height = mapHeight + before.shiftM + (after.shiftM - before.shiftM) * fraction;
    return [point[0], point[1], Math.round(height * 10) / 10];
  });
}
