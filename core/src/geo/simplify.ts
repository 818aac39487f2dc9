import { projectOnSegment, toLatLon, type LinePoint } from './point';

// Douglas–Peucker is quadratic on a line that keeps doubling back, so it runs on short runs.
const RUN_POINTS = 512;

/** Drops the points that lie within `toleranceM` of the line that remains. */
export function simplifyLine(line: readonly LinePoint[], toleranceM: number): LinePoint[] {
  const kept = line.slice(0, 1);
  const keepUpTo = (first: number, last: number): void => {
    let farthest = -1;
    let farthestM = toleranceM;
    for (let i = first + 1; i < last; i++) {
      const { offsetM } = projectOnSegment(toLatLon(line[i]), line[first], line[last]);
      if (offsetM > farthestM) {
        farthest = i;
        farthestM = offsetM;
      }
    }
    if (farthest < 0) {
      kept.push(line[last]);
      return;
    }
    keepUpTo(first, farthest);
    keepUpTo(farthest, last);
  };
  for (let first = 0; first < line.length - 1; first += RUN_POINTS) {
    keepUpTo(first, Math.min(first + RUN_POINTS, line.length - 1));
  }
  return kept;
}
