import type { Bounds } from '@dustline/core/geo/bounds';
import { mercatorLat, mercatorLon, mercatorY, type TileAddress } from '@dustline/core/map/mercator';
import type { Raster } from '../../raster/rasterStore';
import { LATTICE_MARGIN, type Lattice } from './sheet';

/** Projecting is slow, so it is done this many points apart, and interpolated between. */
const PROJECT_EVERY = 16;
const TAPS = 16;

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

export function touchesTile(bounds: Bounds, { z, x, y }: TileAddress): boolean {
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

/** Where each point of a lattice falls among a raster's cells. */
function projectLattice(
  { toCell }: Raster,
  { z, x, y }: TileAddress,
  { steps, side }: Lattice,
): { columns: Float64Array; rows: Float64Array } {
  const knotsAcross = Math.floor(side / PROJECT_EVERY) + 2;
  const along = (tile: number, knot: number): number =>
    (tile + (knot * PROJECT_EVERY - LATTICE_MARGIN) / steps) / 2 ** z;
  const knots = Array.from({ length: knotsAcross ** 2 }, (_, knot) =>
    toCell(
      mercatorLat(along(y, Math.floor(knot / knotsAcross))),
      mercatorLon(along(x, knot % knotsAcross)),
    ),
  );
  const spread = (axis: 0 | 1): Float64Array => {
    const values = new Float64Array(side * side);
    for (let j = 0; j < side; j++) {
      const down = (j % PROJECT_EVERY) / PROJECT_EVERY;
      const onRow = (knot: number): number =>
        knots[knot][axis] * (1 - down) + knots[knot + knotsAcross][axis] * down;
      for (let i = 0, knot = Math.floor(j / PROJECT_EVERY) * knotsAcross; i < side; knot++) {
        const start = onRow(knot);
        const step = (onRow(knot + 1) - start) / PROJECT_EVERY;
        for (let k = 0; k < PROJECT_EVERY && i < side; k++, i++)
          values[j * side + i] = start + k * step;
      }
    }
    return values;
  };
  return { columns: spread(0), rows: spread(1) };
}

interface Resampling {
  smoothing: number;
  wants(point: number): boolean;
  /** Takes the cells around a lattice point, with the share that each has in it. */
  take(point: number, cells: Float64Array, weights: Float64Array): void;
}

/** Reprojects a raster onto the points of a tile's lattice that it covers. */
export function resample(
  raster: Raster,
  address: TileAddress,
  lattice: Lattice,
  { smoothing, wants, take }: Resampling,
): void {
  const wanted = Math.floor(Math.log2(cellsPerTile(raster, address.z) / lattice.steps));
  const level = Math.max(0, Math.min(raster.levels.length - 1, wanted));
  const cellAt = raster.levels[level];
  const shrink = 2 ** -level;

  const { columns, rows } = projectLattice(raster, address, lattice);

  const weigh = cubicFilter(smoothing);
  const [across, down] = [new Float64Array(4), new Float64Array(4)];
  const [cells, weights] = [new Float64Array(TAPS), new Float64Array(TAPS)];
  let [readLeft, readTop] = [NaN, NaN];
  const { width, height } = raster.placement;
  for (let point = 0; point < columns.length; point++) {
    const isInside =
      columns[point] >= 0 && rows[point] >= 0 && columns[point] <= width && rows[point] <= height;
    if (!isInside || !wants(point)) continue;
    const column = columns[point] * shrink - 0.5;
    const row = rows[point] * shrink - 0.5;
    const left = Math.floor(column);
    const top = Math.floor(row);
    // Neighbouring points share most of their cells, so only the new columns are read.
    const moved = top === readTop && left >= readLeft ? Math.min(4, left - readLeft) : 4;
    const kept = TAPS - 4 * moved;
    if (moved > 0) for (let tap = 0; tap < kept; tap++) cells[tap] = cells[tap + 4 * moved];
    for (let tap = kept; tap < TAPS; tap++)
      cells[tap] = cellAt(left - 1 + (tap >> 2), top - 1 + (tap & 3));
    readLeft = left;
    readTop = top;
    weigh(column - left, across);
    weigh(row - top, down);
    for (let tap = 0; tap < TAPS; tap++) weights[tap] = across[tap >> 2] * down[tap & 3];
    take(point, cells, weights);
  }
}
