import { createCanvas, ImageData, type SKRSContext2D } from '@napi-rs/canvas';
import type { TileAddress } from '@dustline/core/map/mercator';
import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@dustline/core/schemas/region';
import { unitsPerPoint, WORLD_UNITS, type Box } from '../featureTable';

/** A tile being drawn. Its pen works in points, from the tile's top left corner. */
export interface Sheet {
  pen: SKRSContext2D;
  address: TileAddress;
  /** The zoom to style for. Closer tiles are parts of that zoom's, enlarged. */
  zoom: number;
  /** The tile's width in points. */
  size: number;
  /** The tile's corner and width in world units. */
  left: number;
  top: number;
  span: number;
  unitsPerPoint: number;
}

export function createSheet(address: TileAddress): Sheet {
  const zoom = Math.min(address.z, MAX_TILE_ZOOM);
  const span = WORLD_UNITS / 2 ** address.z;
  const size = span / unitsPerPoint(zoom);
  const pen = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  pen.scale(TILE_SIZE_PX / size, TILE_SIZE_PX / size);
  pen.lineJoin = 'round';
  const [left, top] = [address.x * span, address.y * span];
  return { pen, address, zoom, size, left, top, span, unitsPerPoint: unitsPerPoint(zoom) };
}

/** Draws on a clear sheet and lays that over the tile as a whole. */
export function drawOverlay(sheet: Sheet, opacity: number, draw: (overlay: Sheet) => void): void {
  const overlay = createSheet(sheet.address);
  draw(overlay);
  sheet.pen.globalAlpha = opacity;
  sheet.pen.drawImage(overlay.pen.canvas, 0, 0, sheet.size, sheet.size);
  sheet.pen.globalAlpha = 1;
}

/** The tile and a margin around it, in world units. */
export function searchBox({ left, top, span, unitsPerPoint }: Sheet, marginPoints: number): Box {
  const margin = marginPoints * unitsPerPoint;
  return [left - margin, top - margin, left + span + margin, top + span + margin];
}

/** Points at which a raster is sampled. They lie on the tile's edges, so neighbours share them. */
export interface Lattice {
  /** Steps across the tile. */
  steps: number;
  /** Points in a row, with the margin. */
  side: number;
}

export const LATTICE_MARGIN = 2;

export const latticeOf = (steps: number): Lattice => ({
  steps,
  side: steps + 1 + 2 * LATTICE_MARGIN,
});

/** Stretches one RGBA pixel for each point of a lattice over the tile. */
export function paintLattice(
  { pen, size }: Sheet,
  { steps, side }: Lattice,
  rgba: Uint8ClampedArray,
): void {
  const image = createCanvas(side, side);
  image.getContext('2d').putImageData(new ImageData(rgba, side, side), 0, 0);
  const step = size / steps;
  const corner = -(LATTICE_MARGIN + 0.5) * step;
  pen.drawImage(image, corner, corner, side * step, side * step);
}
