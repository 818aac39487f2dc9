import { cumulativeM } from '@dustline/core/geo/line';
import type { LinePoint } from '@dustline/core/geo/point';
import { memoize } from '@dustline/core/memoize';
import { steepStretches, type SteepStretch } from '@dustline/core/route/grade';

interface Steepness {
  distances: Float64Array;
  stretchesOver(thresholdPct: number): SteepStretch[];
}

/** A line is measured once for its chart and its maps. */
export const steepnessOf = memoize((line: readonly LinePoint[]): Steepness => {
  const distances = cumulativeM(line);
  const found: Record<number, SteepStretch[] | undefined> = {};
  return {
    distances,
    stretchesOver: (thresholdPct) =>
      (found[thresholdPct] ??= steepStretches(line, thresholdPct, distances)),
  };
});
