import { centreOf, contains, type Bounds } from '@dustline/core/geo/bounds';
import {
  mercatorLat,
  mercatorX,
  mercatorY,
  metresPerPoint,
  TILE_POINTS,
} from '@dustline/core/map/mercator';
import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { Raster } from '../../raster/rasterStore';
import { atZoom, RELIEF } from '../style/shapeStyles';
import { LATTICE_MARGIN, latticeOf, rowReader, type Lattice } from './lattice';
import { cellsPerTile, cubicFilter, resample } from './resample';
import * as inks from './ink';
import type { Frame, Sheet } from './sheet';

const { inkOf, mix } = inks;

const SIDE = TILE_SIZE_PX;
const SHADOW = inkOf(RELIEF.shadow).rgb;
const SUNLIGHT = inkOf(RELIEF.sunlight).rgb;
/** From the north-west, as on printed maps, and 45° up. */
const SUN = { east: -0.5, south: -0.5, up: Math.SQRT1_2 };
const SMOOTH = cubicFilter(1);
const FADE_POINTS = 24;
/** Files that abut may leave a sliver between them. */
const SLIVER_DEG = 0.002;

export interface TerrainFile extends Raster {
  /** The edges beyond which no other file goes on. */
  openEdges: (keyof Bounds)[];
}

export interface Relief extends Lattice {
  /** NaN where there is no terrain. */
  heights: Float32Array;
  /** Falls from 1 to 0 towards the end of the terrain, which would otherwise show as a box. */
  presence: Float32Array;
}

export const withOpenEdges = (terrain: Raster[]): TerrainFile[] =>
  terrain.map((raster) => {
    const { bounds } = raster;
    const { lat, lon } = centreOf(bounds);
    const beyond = {
      west: { lat, lon: bounds.west - SLIVER_DEG },
      east: { lat, lon: bounds.east + SLIVER_DEG },
      south: { lat: bounds.south - SLIVER_DEG, lon },
      north: { lat: bounds.north + SLIVER_DEG, lon },
    };
    const openEdges = (Object.keys(beyond) as (keyof Bounds)[]).filter(
      (edge) => !terrain.some((other) => contains(other.bounds, beyond[edge])),
    );
    return { ...raster, openEdges };
  });

/** A file's presence at each column of a lattice, and at each row. */
function fadesOf(
  { address, size }: Frame,
  { steps, side }: Lattice,
  { bounds, openEdges }: TerrainFile,
): Float32Array[] {
  const axes = [
    [address.x, mercatorX, 'west', 'east'],
    [address.y, mercatorY, 'north', 'south'],
  ] as const;
  return axes.map(([tile, project, first, last]) => {
    const stepOf = (edge: keyof Bounds): number =>
      (project(bounds[edge]) * 2 ** address.z - tile) * steps + LATTICE_MARGIN;
    const from = openEdges.includes(first) ? stepOf(first) : -Infinity;
    const to = openEdges.includes(last) ? stepOf(last) : Infinity;
    const fadeSteps = (FADE_POINTS * steps) / size;
    return new Float32Array(side).map((_, i) =>
      Math.min(1, Math.min(i - from, to - i) / fadeSteps),
    );
  });
}

/** Takes the files that touch the tile, finest first. Contours need finer steps than shade. */
export function sampleRelief(frame: Frame, terrain: TerrainFile[], isFine: boolean): Relief {
  const cells = cellsPerTile(terrain[0], frame.address.z);
  const lattice = isFine
    ? latticeOf(2 * cells, 64, cells > 160 ? 256 : 128)
    : latticeOf(cells, 32, 128);
  const { side } = lattice;
  const heights = new Float32Array(side ** 2).fill(NaN);
  const presence = new Float32Array(side ** 2);
  for (const file of terrain) {
    const sampled = resample(file, frame.address, lattice, SMOOTH)(Number);
    const [across, down] = fadesOf(frame, lattice, file);
    for (let row = 0, point = 0; row < side; row++) {
      for (let column = 0; column < side; column++, point++) {
        if (Number.isNaN(sampled[point])) continue;
        if (Number.isNaN(heights[point])) heights[point] = sampled[point];
        presence[point] = Math.max(presence[point], across[column] * down[row]);
      }
    }
  }
  return { ...lattice, heights, presence };
}

/** Shade changes slowly, so a square of four pixels takes one tint, and mostly has one colour. */
function shadeTwoRows(pixels: Int32Array, start: number, tints: Float32Array): void {
  for (let x = 0, at = start; x < SIDE / 2; x++, at += 2) {
    const tint = tints[x] | 0;
    const color = tint < 0 ? SHADOW : SUNLIGHT;
    const share = Math.abs(tint);
    const ground = pixels[at];
    const shaded = (pixels[at] = mix(ground, color, share));
    const below = at + SIDE;
    if (pixels[at + 1] === ground && pixels[below] === ground && pixels[below + 1] === ground) {
      pixels[at + 1] = pixels[below] = pixels[below + 1] = shaded;
    } else {
      pixels[at + 1] = mix(pixels[at + 1], color, share);
      pixels[below] = mix(pixels[below], color, share);
      pixels[below + 1] = mix(pixels[below + 1], color, share);
    }
  }
}

export function drawHillshade(
  sheet: Sheet,
  relief: Relief,
  strength: number,
  sunShare: number,
): void {
  const { steps, side, heights, presence } = relief;
  const { z, y } = sheet.address;
  const tints = new Float32Array(side * side);
  const exaggeration = atZoom(RELIEF.exaggeration, z);
  for (let row = 1; row < side - 1; row++) {
    const lat = mercatorLat((y + (row - LATTICE_MARGIN) / steps) / 2 ** z);
    const perMetre = exaggeration / ((2 * metresPerPoint(z, lat) * TILE_POINTS) / steps);
    for (let point = row * side + 1; point < (row + 1) * side - 1; point++) {
      const eastward = (heights[point + 1] - heights[point - 1]) * perMetre;
      const southward = (heights[point + side] - heights[point - side]) * perMetre;
      const facing = SUN.up - eastward * SUN.east - southward * SUN.south;
      const light = facing / Math.sqrt(1 + eastward * eastward + southward * southward) - SUN.up;
      tints[point] = 256 * strength * presence[point] * (light < 0 ? light : sunShare * light) || 0;
    }
  }
  const tintsOn = rowReader(relief, tints, SIDE / 2);
  for (let row = 0; row < SIDE / 2; row++) shadeTwoRows(sheet.pixels, 2 * row * SIDE, tintsOn(row));
}
