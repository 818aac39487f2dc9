import type { Bounds } from '@dustline/core/geo/bounds';
import { mercatorLat, mercatorLon, mercatorY, type TileAddress } from '@dustline/core/map/mercator';
import type { Raster } from '../../raster/rasterStore';
import { LATTICE_MARGIN, type Lattice } from './lattice';

/** Projecting is slow, so it is done this many points apart, and interpolated between. */
const PROJECT_EVERY = 16;

/** A filter's weights are tabled for this many places between one cell and the next. */
const PHASES = 4096;

/** A cubic filter, by Mitchell and Netravali's B. At 1 it smooths; at 0 it keeps every edge. */
export function cubicFilter(b: number): Float64Array {
  const c = (1 - b) / 2;
  return new Float64Array(4 * PHASES).map((_, i) => {
    const d = Math.abs(((i >> 2) + 0.5) / PHASES + 1 - (i & 3));
    return d < 1
      ? (((12 - 9 * b - 6 * c) * d + (12 * b + 6 * c - 18)) * d * d + 6 - 2 * b) / 6
      : ((((-b - 6 * c) * d + 6 * b + 30 * c) * d - 12 * b - 48 * c) * d + 8 * b + 24 * c) / 6;
  });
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

/** The first of the cells that the filter reads along one axis of a level, and how many. */
function cellsRead(
  places: Float64Array,
  cells: number,
  shrink: number,
): [first: number, count: number] {
  let least = cells;
  let most = 0;
  for (let point = 0; point < places.length; point++) {
    if (places[point] < least) least = places[point];
    if (places[point] > most) most = places[point];
  }
  const first = Math.floor(Math.max(0, least) * shrink - 0.5) - 1;
  return [first, Math.max(0, Math.floor(Math.min(cells, most) * shrink - 0.5) + 3 - first)];
}

/**
 * Reprojects a raster onto a tile's lattice. The function that it returns gives one value of the
 * cells at each point, or NaN where the raster does not reach.
 */
export function resample(
  raster: Raster,
  address: TileAddress,
  lattice: Lattice,
  filter: Float64Array,
): (valueOf: (cell: number) => number) => Float32Array {
  const wanted = Math.floor(Math.log2(cellsPerTile(raster, address.z) / lattice.steps));
  const level = Math.max(0, Math.min(raster.levels.length - 1, wanted));
  const cellAt = raster.levels[level];
  const shrink = 2 ** -level;
  const { width, height } = raster.placement;
  const { columns, rows } = projectLattice(raster, address, lattice);
  const [left, across] = cellsRead(columns, width, shrink);
  const [top, down] = cellsRead(rows, height, shrink);

  return (valueOf) => {
    const cells = new Float32Array(across * down);
    for (let row = 0, at = 0; row < down; row++) {
      for (let column = 0; column < across; column++)
        cells[at++] = valueOf(cellAt(left + column, top + row));
    }
    const values = new Float32Array(columns.length).fill(NaN);
    const stride = across | 0;
    for (let point = 0; point < values.length; point++) {
      const isInside =
        columns[point] >= 0 && rows[point] >= 0 && columns[point] <= width && rows[point] <= height;
      if (!isInside) continue;
      const x = columns[point] * shrink - 1.5 - left;
      const y = rows[point] * shrink - 1.5 - top;
      const phaseX = ((x * PHASES) & (PHASES - 1)) << 2;
      const phaseY = ((y * PHASES) & (PHASES - 1)) << 2;
      const a = filter[phaseX];
      const b = filter[phaseX + 1];
      const c = filter[phaseX + 2];
      const d = filter[phaseX + 3];
      let sum = 0;
      for (let tap = 0, at = (y | 0) * stride + (x | 0); tap < 4; tap++, at += stride) {
        sum +=
          filter[phaseY + tap] *
          (a * cells[at] + b * cells[at + 1] + c * cells[at + 2] + d * cells[at + 3]);
      }
      values[point] = sum;
    }
    return values;
  };
}
