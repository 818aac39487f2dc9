import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { Raster } from '../../raster/rasterStore';
import { cellsPerTile, resample, touchesTile } from './resample';
import { latticeOf, paintLattice, type Sheet } from './sheet';

const POINTS_PER_CELL = 2;
const MIN_STEPS = 128;
/** True colour from orbit is too dark to read in sunlight, so its shadows are lifted. */
const LIFTED = Uint8Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** 0.74);

/** Paints imagery, given finest first, so that each shows through the no-data of those before it. */
export function drawImagery(sheet: Sheet, imagery: Raster[]): void {
  const { address } = sheet;
  const rasters = imagery.filter(({ bounds }) => touchesTile(bounds, address));
  if (rasters.length === 0) return;
  const enough = Math.ceil(cellsPerTile(rasters[0], address.z) * POINTS_PER_CELL);
  const lattice = latticeOf(Math.max(MIN_STEPS, Math.min(TILE_SIZE_PX, enough)));
  const rgba = new Uint8ClampedArray(lattice.side ** 2 * 4);
  for (const raster of rasters) {
    resample(raster, address, lattice, {
      smoothing: 0.2,
      wants: (point) => rgba[point * 4 + 3] < 255,
      take(point, pixels, weights) {
        let red = 0,
          green = 0,
          blue = 0,
          alpha = 0;
        for (let tap = 0; tap < weights.length; tap++) {
          const pixel = pixels[tap] | 0;
          const weight = weights[tap];
          red += (pixel & 255) * weight;
          green += ((pixel >>> 8) & 255) * weight;
          blue += ((pixel >>> 16) & 255) * weight;
          alpha += (pixel >>> 24) * weight;
        }
        if (alpha < 1) return;
        const at = point * 4;
        const covered = rgba[at + 3] / 255;
        const total = covered + (alpha / 255) * (1 - covered);
        rgba[at] = (rgba[at] * covered + red * (1 - covered)) / total;
        rgba[at + 1] = (rgba[at + 1] * covered + green * (1 - covered)) / total;
        rgba[at + 2] = (rgba[at + 2] * covered + blue * (1 - covered)) / total;
        rgba[at + 3] = total * 255;
      },
    });
  }
  for (let i = 0; i < rgba.length; i++) rgba[i] = LIFTED[rgba[i]];
  paintLattice(sheet, lattice, rgba);
}
