import { mercatorLat, mercatorLon, mercatorY, type TileAddress } from '@dustline/core/map/mercator';
import { coversCell, type Raster } from '../../raster/rasterStore';
import { LATTICE_MARGIN, type Lattice } from './sheet';

/** Projecting is slow, so it is done this many points apart, and interpolated between. */
const PROJECT_EVERY = 16;
export const TAPS = 16;

/** A cubic filter, by Mitchell and Netravali's B. At 1 it smooths; at 0 it keeps every edge. */
function cubicFilter(b: number): (fraction: number, weights: Float64Array) => void {
  const c = (1 - b) / 2;
  const near = (d: number): number =>
    (((12 - 9 * b - 6 * c) * d + (12 * b + 6 * c - 18)) * d * d + 6 - 2 * b) / 6;
  const far = (d: number): number =>
    ((((-b - 6 * c) * d + 6 * b + 30 * c) * d - 12 * b - 48 * c) * d + 8 * b + 24 * c) / 6;
  return (fraction, weights) => {
    weights[0] = far(1 + fraction);
    weights[1] = near(fraction);
    weights[2] = near(1 - fraction);
    weights[3] = far(2 - fraction);
  };
}

export function touchesTile({ bounds }: Raster, { z, x, y }: TileAddress): boolean {
  const edge = (index: number): number => index / 2 ** z;
  return (
    bounds.west <= mercatorLon(edge(x + 1.1)) &&
    bounds.east >= mercatorLon(edge(x - 0.1)) &&
    bounds.south <= mercatorLat(edge(y - 0.1)) &&
    bounds.north >= mercatorLat(edge(y + 1.1))
  );
}

/** About how many of a raster's cells span a tile. It is the same for every tile of a zoom. */
export const cellsPerTile = ({ bounds, placement }: Raster, z: number): number =>
  placement.height / (mercatorY(bounds.south) - mercatorY(bounds.north)) / 2 ** z;

interface Resampling {
  smoothing: number;
  wants(point: number): boolean;
  /** Takes the cells around a lattice point, with the share that each has in it. */
  take(point: number, cells: Float64Array, weights: Float64Array): void;
}

/** Reprojects a raster onto the points of a tile's lattice that it covers. */
export function resample(
  raster: Raster,
  { z, x, y }: TileAddress,
  { steps, side }: Lattice,
  { smoothing, wants, take }: Resampling,
): void {
  const wanted = Math.floor(Math.log2(cellsPerTile(raster, z) / steps));
  const level = Math.max(0, Math.min(raster.levels.length - 1, wanted));
  const cellAt = raster.levels[level];
  const shrink = 2 ** -level;

  const knotsAcross = Math.floor(side / PROJECT_EVERY) + 2;
  const knots = Array.from({ length: knotsAcross ** 2 }, (_, knot) => {
    const along = (tile: number, index: number): number =>
      (tile + (index * PROJECT_EVERY - LATTICE_MARGIN) / steps) / 2 ** z;
    const lat = mercatorLat(along(y, Math.floor(knot / knotsAcross)));
    return raster.toCell(lat, mercatorLon(along(x, knot % knotsAcross)));
  });
  const project = (i: number, j: number, axis: 0 | 1): number => {
    const knot = Math.floor(j / PROJECT_EVERY) * knotsAcross + Math.floor(i / PROJECT_EVERY);
    const u = (i % PROJECT_EVERY) / PROJECT_EVERY;
    const v = (j % PROJECT_EVERY) / PROJECT_EVERY;
    const below = knot + knotsAcross;
    const upper = knots[knot][axis] * (1 - u) + knots[knot + 1][axis] * u;
    const lower = knots[below][axis] * (1 - u) + knots[below + 1][axis] * u;
    return upper * (1 - v) + lower * v;
  };

  const weigh = cubicFilter(smoothing);
  const [across, down] = [new Float64Array(4), new Float64Array(4)];
  const [cells, weights] = [new Float64Array(TAPS), new Float64Array(TAPS)];
  let [readLeft, readTop] = [NaN, NaN];
  for (let j = 0, point = 0; j < side; j++) {
    for (let i = 0; i < side; i++, point++) {
      if (!wants(point)) continue;
      const fullColumn = project(i, j, 0);
      const fullRow = project(i, j, 1);
      if (!coversCell(raster, fullColumn, fullRow)) continue;
      const column = fullColumn * shrink - 0.5;
      const row = fullRow * shrink - 0.5;
      const left = Math.floor(column);
      const top = Math.floor(row);
      if (left !== readLeft || top !== readTop) {
        for (let tap = 0; tap < TAPS; tap++)
          cells[tap] = cellAt(left - 1 + (tap & 3), top - 1 + (tap >> 2));
        readLeft = left;
        readTop = top;
      }
      weigh(column - left, across);
      weigh(row - top, down);
      for (let tap = 0; tap < TAPS; tap++) weights[tap] = across[tap & 3] * down[tap >> 2];
      take(point, cells, weights);
    }
  }
}
