import { distancesAlong, pointAt } from '@dustline/core/geo/line';
import type { LinePoint } from '@dustline/core/geo/point';
import { steepStretches, type SteepStretch } from '@dustline/core/route/grade';

// A flat ride is not stretched into mountains.
const LEAST_RANGE_M = 80;
const POINTS_PER_SAMPLE = 1.5;

export interface ChartShape {
  stroke: string;
  area: string;
}

interface ChartShapes {
  distanceM: number;
  lowM: number;
  highM: number;
  profile: ChartShape;
  steep: ChartShape;
}

type Stretch = Pick<SteepStretch, 'fromM' | 'toM'>;

/** Joins the stretches that lie too close together to be told apart. */
function joinNear(stretches: readonly Stretch[], gapM: number): Stretch[] {
  const joined: Stretch[] = [];
  for (const { fromM, toM } of stretches) {
    const last = joined.at(-1);
    if (last && fromM - last.toM < gapM) last.toM = toM;
    else joined.push({ fromM, toM });
  }
  return joined;
}

/** SVG paths of a line's heights, broken wherever the height is unknown. */
export function chartShapes(
  line: readonly LinePoint[],
  width: number,
  height: number,
  steepThresholdPct?: number,
): ChartShapes | undefined {
  let [lowM, highM, knownCount] = [Infinity, -Infinity, 0];
  for (let i = 0; i < line.length; i++) {
    const ele = line[i][2];
    if (ele === undefined) continue;
    knownCount++;
    if (ele < lowM) lowM = ele;
    if (ele > highM) highM = ele;
  }
  if (knownCount < 2) return undefined;
  const distances = distancesAlong(line);
  const distanceM = distances[line.length - 1] || 1;
  const rangeM = Math.max(highM - lowM, LEAST_RANGE_M) * 1.2;

  function trace(stretches: readonly Stretch[]): ChartShape {
    const runs: [x: number, y: number][][] = [];
    for (const { fromM, toM } of stretches) {
      const steps = Math.ceil(((toM - fromM) / distanceM) * (width / POINTS_PER_SAMPLE)) || 1;
      runs.push([]);
      for (let step = 0; step <= steps; step++) {
        const atM = fromM + ((toM - fromM) * step) / steps;
        const ele = pointAt(line, distances, atM)[2];
        if (ele === undefined) runs.push([]);
        else
          runs[runs.length - 1].push([
            (atM / distanceM) * width,
            height * (0.5 - (ele - (lowM + highM) / 2) / rangeM),
          ]);
      }
    }
    const drawn = runs.filter((run) => run.length > 1);
    return {
      stroke: drawn.map((run) => `M${run.join(' ')}`).join(''),
      area: drawn.map((run) => `M${run.join(' ')}V${height}H${run[0][0]}Z`).join(''),
    };
  }

  const steep = steepThresholdPct ? steepStretches(line, steepThresholdPct) : [];
  return {
    distanceM,
    lowM,
    highM,
    profile: trace([{ fromM: 0, toM: distanceM }]),
    steep: trace(joinNear(steep, distanceM / width)),
  };
}
