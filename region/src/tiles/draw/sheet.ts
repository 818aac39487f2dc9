import type { TileAddress } from '@dustline/core/map/mercator';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import { unitsPerPoint, WORLD_UNITS, type Box } from '../featureTable';

/** Where a tile lies, and at what scale it is drawn. */
export interface Frame {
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

/** A tile being drawn. */
export interface Sheet extends Frame {
  /** Rows of RGB, with red in the lowest byte and the highest unused. */
  pixels: Int32Array;
}

export function frameOf(address: TileAddress): Frame {
  const zoom = Math.min(address.z, MAX_TILE_ZOOM);
  const span = WORLD_UNITS / 2 ** address.z;
  const size = span / unitsPerPoint(zoom);
  const [left, top] = [address.x * span, address.y * span];
  return { address, zoom, size, left, top, span, unitsPerPoint: unitsPerPoint(zoom) };
}

/** The tile and a margin around it, in world units. */
export function searchBox({ left, top, span, unitsPerPoint }: Frame, marginPoints: number): Box {
  const margin = marginPoints * unitsPerPoint;
  return [left - margin, top - margin, left + span + margin, top + span + margin];
}

export interface Ink {
  rgb: number;
  /** From 0 to 256. */
  share: number;
}

/** Reads `#RRGGBB` or `#RRGGBBAA`. */
export function inkOf(color: string, opacity = 1): Ink {
  const bytes = Buffer.from(color.slice(1), 'hex');
  return {
    rgb: bytes.readUIntLE(0, 3),
    share: Math.round((256 * opacity * (bytes[3] ?? 255)) / 255),
  };
}

/** Lays a share of one colour over another. Red and blue are worked out in one sum. */
export const mix = (under: number, over: number, share: number): number =>
  (((Math.imul(over & 0xff00ff, share) + Math.imul(under & 0xff00ff, 256 - share) + 0x800080) >>>
    8) &
    0xff00ff) |
  (((Math.imul(over & 0xff00, share) + Math.imul(under & 0xff00, 256 - share) + 0x8000) >>> 8) &
    0xff00);
