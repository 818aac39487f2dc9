import { Grid } from './grid';
import { gapM, mix, noise, ramp, type Xy } from './plane';
import { ROADS } from './roads';
import { LAKE, lakeReach, RIVER, STREAMS } from './waters';

const CELL_M = 20;
const COARSE_CELL_M = 125;
const VERGE_M = 90;
const TUNNEL_SPUR: Xy = [-750, -2800];

/** The points whose height is given. The land is shaped to suit them. */
const FIXED = [
  ...Object.values(ROADS).flatMap(({ tags, points }) => (tags.tunnel ? [] : points)),
  ...RIVER,
];

const thinned = <T>(points: T[]): T[] => points.filter((_, i) => i % 12 === 0);

const distancesTo = (points: Xy[]): Grid =>
  new Grid(COARSE_CELL_M, (x, y) => {
    let squared = Infinity;
    for (const to of points) squared = Math.min(squared, (to[0] - x) ** 2 + (to[1] - y) ** 2);
    return Math.sqrt(squared);
  });

/** A smooth surface through the fixed points, by inverse distance weighting. */
function valleyFloors(): Grid {
  const points = thinned(FIXED);
  return new Grid(COARSE_CELL_M, (x, y) => {
    let [sum, weights] = [0, 0];
    for (const point of points) {
      const weight = 1 / ((point[0] - x) ** 2 + (point[1] - y) ** 2 + COARSE_CELL_M ** 2) ** 2;
      sum += weight * point[2];
      weights += weight;
    }
    return sum / weights;
  });
}

/** Mountains that rise with the distance from roads and water, roughened into spurs and gullies. */
function wildGround(): Grid {
  const floors = valleyFloors();
  const fromFixed = distancesTo(thinned(FIXED));
  const fromStreams = distancesTo(thinned(Object.values(STREAMS).flat()));
  const rises = new Grid(COARSE_CELL_M, (x, y) => {
    const rise = 1000 * (1 - Math.exp(-((fromFixed.at(x, y) / 1500) ** 1.6)));
    const spur = 150 * ramp(gapM([x, y], TUNNEL_SPUR), 560, 0);
    return spur + rise * mix(0.4, 1, Math.tanh(fromStreams.at(x, y) / 1000));
  });
  return new Grid(CELL_M, (x, y) => {
    const spurs = noise(x, y, 1100);
    const knolls = noise(x, y, 450);
    const crests = 0.3 * Math.abs(noise(x, y, 2900)) + 0.13 * Math.abs(spurs);
    const bumps = 0.03 * knolls + 0.007 * noise(x, y, 170);
    // Reading the coarse grid a little askew hides its squares.
    const rise = rises.at(x + 70 * spurs + 20 * knolls, y - 70 * spurs + 20 * knolls);
    const height = floors.at(x, y) + rise * (1.15 - crests + bumps) + 150 * bumps;
    return mix(LAKE.level, height, ramp(lakeReach(x, y), 1, 1.9));
  });
}

/** The heights of the region, cut and filled so that each road has exactly its own grade. */
export function shapeGround(): Grid {
  const wild = wildGround();
  const [sums, weights, holds] = [0, 1, 2].map(() => new Grid(CELL_M).values);
  for (const point of FIXED) {
    const level = (x: number, y: number, cell: number): void => {
      const offsetM = gapM([x, y], point);
      const weight = 1 / (1 + (offsetM / CELL_M) ** 6);
      sums[cell] += weight * point[2];
      weights[cell] += weight;
      holds[cell] = Math.max(holds[cell], ramp(offsetM, VERGE_M, 1.5 * CELL_M));
    };
    wild.eachCell(level, point, VERGE_M);
  }
  return new Grid(CELL_M, (_x, _y, cell) =>
    mix(wild.values[cell], sums[cell] / (weights[cell] || 1), holds[cell]),
  );
}
