import { cellProjection, type RasterFile } from '../raster/raster';
import type { HeightAt } from '../sources';

/** A wider gap is ground that the file does not cover, not a void. */
const MAX_VOID_CELLS = 256;

/**
 * Estimates each void that has ground on two opposite sides. Lines are drawn across it along its
 * row and its column, and the shorter counts for more. Every other cell is NaN.
 */
function bridgeVoids(heights: Float32Array, width: number): Float32Array {
  const sums = new Float32Array(heights.length);
  const weights = new Float32Array(heights.length);
  const bridgeLine = (first: number, stride: number, count: number): void => {
    let lastKnown = -1;
    for (let cell = first; cell < first + count * stride; cell += stride) {
      if (Number.isNaN(heights[cell])) continue;
      const span = (cell - lastKnown) / stride;
      if (lastKnown >= 0 && span <= MAX_VOID_CELLS) {
        const rise = (heights[cell] - heights[lastKnown]) / span;
        for (let step = 1; step < span; step++) {
          const weight = 1 / (step * (span - step));
          sums[lastKnown + step * stride] += (heights[lastKnown] + rise * step) * weight;
          weights[lastKnown + step * stride] += weight;
        }
      }
      lastKnown = cell;
    }
  };
  const height = heights.length / width;
  for (let row = 0; row < height; row++) bridgeLine(row * width, 1, width);
  for (let column = 0; column < width; column++) bridgeLine(column, width, height);
  return sums.map((sum, cell) => sum / weights[cell]);
}

/** Fills a file's voids from coarser terrain where there is any, and otherwise from their rims. */
export function withVoidsFilled(
  { placement, readRows }: RasterFile<Float32Array>,
  coarserHeightAt: HeightAt,
): RasterFile<Float32Array> {
  const { width, height } = placement;
  const { toLatLon } = cellProjection(placement);
  return {
    placement,
    async readRows(top, bottom) {
      const rows = await readRows(top, bottom);
      if (!rows.includes(NaN)) return rows;
      const above = Math.min(top, MAX_VOID_CELLS);
      const surroundings = await readRows(top - above, Math.min(height, bottom + MAX_VOID_CELLS));
      const estimates = bridgeVoids(surroundings, width).subarray(above * width);
      return rows.map((known, cell) => {
        if (Number.isNaN(estimates[cell])) return known;
        const { lat, lon } = toLatLon((cell % width) + 0.5, top + Math.floor(cell / width) + 0.5);
        return coarserHeightAt(lat, lon) ?? estimates[cell];
      });
    },
  };
}
