import type { Bounds } from '@dustline/core/geo/bounds';
import {
  mercatorLat,
  mercatorX,
  mercatorY,
  metresPerPoint,
  TILE_POINTS,
} from '@dustline/core/map/mercator';
import type { Raster } from '../../raster/rasterStore';
import { atZoom } from '../style/shapeStyles';
import { cellsPerTile, resample, touchesTile } from './resample';
import { LATTICE_MARGIN, latticeOf, paintLattice, type Lattice, type Sheet } from './sheet';

const SHADOW = [34, 56, 88];
const SUNLIGHT = [255, 253, 236];
/** From the north-west, as on printed maps, and 45° up. */
const SUN = { east: -0.5, south: -0.5, up: Math.SQRT1_2 };
/** Slopes flatten as heights are averaged, so far views are made steeper. */
const EXAGGERATION = { 5: 6, 9: 1.9, 12: 1.15, 14: 1 };

const LEAST_FADE_POINTS = 24;

export interface Relief extends Lattice {
  /** NaN where there is no terrain. */
  heights: Float32Array;
}

export function sampleRelief({ address }: Sheet, terrain: Raster[]): Relief | undefined {
  const rasters = terrain.filter(({ bounds }) => touchesTile(bounds, address));
  if (rasters.length === 0) return undefined;
  const lattice = latticeOf(cellsPerTile(terrain[0], address.z) > 80 ? 256 : 128);
  const heights = new Float32Array(lattice.side ** 2).fill(NaN);
  for (const raster of rasters) {
    resample(raster, address, lattice, {
      smoothing: 1,
      wants: (point) => Number.isNaN(heights[point]),
      take(point, cells, weights) {
        let sum = 0;
        for (let tap = 0; tap < weights.length; tap++) sum += cells[tap] * weights[tap];
        heights[point] = sum;
      },
    });
  }
  return { ...lattice, heights };
}

export function drawHillshade(
  sheet: Sheet,
  relief: Relief,
  strength: number,
  sunShare: number,
): void {
  const { steps, side, heights } = relief;
  const { z, y } = sheet.address;
  const rgba = new Uint8ClampedArray(side * side * 4);
  const exaggeration = atZoom(EXAGGERATION, z);
  for (let row = 1; row < side - 1; row++) {
    const lat = mercatorLat((y + (row - LATTICE_MARGIN) / steps) / 2 ** z);
    const perMetre = exaggeration / ((2 * metresPerPoint(z, lat) * TILE_POINTS) / steps);
    for (let point = row * side + 1; point < (row + 1) * side - 1; point++) {
      const eastward = (heights[point + 1] - heights[point - 1]) * perMetre;
      const southward = (heights[point + side] - heights[point - side]) * perMetre;
      const facing = SUN.up - eastward * SUN.east - southward * SUN.south;
      const light = facing / Math.sqrt(1 + eastward * eastward + southward * southward) - SUN.up;
      const tint = light < 0 ? SHADOW : SUNLIGHT;
      for (let channel = 0; channel < 3; channel++) rgba[point * 4 + channel] = tint[channel];
      rgba[point * 4 + 3] = 255 * strength * (light < 0 ? -light : sunShare * light);
    }
  }
  paintLattice(sheet, relief, rgba);
}

/** Where each fade that reaches a tile starts and ends, in the tile's points. */
export function fadesOver(
  { address, size }: Pick<Sheet, 'address' | 'size'>,
  region: Bounds,
  terrain: { bounds: Bounds }[],
): [x0: number, y0: number, x1: number, y1: number][] {
  return (['west', 'east', 'south', 'north'] as const).flatMap((edge) => {
    const sideways = edge === 'west' || edge === 'east';
    const outward = edge === 'east' || edge === 'south' ? 1 : -1;
    const pointsOut = (bounds: Bounds): number =>
      outward *
      size *
      (sideways
        ? mercatorX(bounds[edge]) * 2 ** address.z - address.x
        : mercatorY(bounds[edge]) * 2 ** address.z - address.y);
    const end = Math.max(...terrain.map(({ bounds }) => pointsOut(bounds)));
    const start = Math.min(pointsOut(region), end - LEAST_FADE_POINTS);
    const place = (out: number): [number, number] =>
      sideways ? [out * outward, 0] : [0, out * outward];
    return start < size ? [[...place(start), ...place(end)]] : [];
  });
}

/** Rubs a sheet out between the region's bounds and the terrain's, which would show as a box. */
export function fadeBeyondRegion(sheet: Sheet, region: Bounds, terrain: Raster[]): void {
  const { pen, size } = sheet;
  pen.globalCompositeOperation = 'destination-out';
  for (const line of fadesOver(sheet, region, terrain)) {
    const fade = pen.createLinearGradient(...line);
    fade.addColorStop(0, 'transparent');
    fade.addColorStop(1, 'black');
    pen.fillStyle = fade;
    pen.fillRect(0, 0, size, size);
  }
}
