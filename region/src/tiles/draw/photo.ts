import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { Raster } from '../../raster/rasterStore';
import { latticeOf, rowReader } from './lattice';
import { cellsPerTile, cubicFilter, resample } from './resample';
import * as inks from './ink';
import type { Sheet } from './sheet';

const { mix } = inks;

const SIDE = TILE_SIZE_PX;
const POINTS_PER_CELL = 1.5;
const MIN_STEPS = 128;
const SHARP = cubicFilter(0.2);
/** True colour from orbit is too dark to read in sunlight, so its shadows are lifted. */
const LIFTED = Uint8Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** 0.74);

const lifted = (level: number): number => LIFTED[Math.max(0, Math.min(255, level + 0.5)) | 0];

function paintRow(pixels: Int32Array, [red, green, blue, alpha]: Float32Array[]): void {
  for (let x = 0; x < SIDE; x++) {
    if (!(alpha[x] >= 1)) continue;
    const gain = 255 / alpha[x];
    const rgb =
      lifted(red[x] * gain) | (lifted(green[x] * gain) << 8) | (lifted(blue[x] * gain) << 16);
    pixels[x] = alpha[x] > 254 ? rgb : mix(pixels[x], rgb, alpha[x] | 0);
  }
}

/** Paints imagery, given finest first, so that each shows through the no-data of those before it. */
export function drawImagery({ address, pixels }: Sheet, imagery: Raster[]): void {
  if (imagery.length === 0) return;
  const lattice = latticeOf(cellsPerTile(imagery[0], address.z) * POINTS_PER_CELL, MIN_STEPS, SIDE);
  const channels = Array.from({ length: 4 }, () => new Float32Array(lattice.side ** 2));
  const alpha = channels[3];
  for (const raster of imagery) {
    if (alpha.every((level) => level > 254)) break;
    const sample = resample(raster, address, lattice, SHARP);
    channels.forEach((sums, channel) => {
      const levels = sample((pixel) => (pixel >>> (8 * channel)) & 255);
      for (let point = 0; point < sums.length; point++) {
        sums[point] += (levels[point] || 0) * (1 - alpha[point] / 255);
      }
    });
  }
  const readers = channels.map((levels) => rowReader(lattice, levels, SIDE));
  for (let row = 0; row < SIDE; row++) {
    paintRow(
      pixels.subarray(row * SIDE),
      readers.map((read) => read(row)),
    );
  }
}
