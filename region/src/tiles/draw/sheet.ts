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

/** Drops each pixel's unused byte. The encoder takes several times as long to do that. */
export function packPixels({ pixels }: Sheet, packed: Int32Array): void {
  for (let from = 0, to = 0; from < pixels.length; from += 4, to += 3) {
    packed[to] = (pixels[from] & 0xffffff) | (pixels[from + 1] << 24);
    packed[to + 1] = ((pixels[from + 1] >> 8) & 0xffff) | (pixels[from + 2] << 16);
    packed[to + 2] = ((pixels[from + 2] >> 16) & 0xff) | (pixels[from + 3] << 8);
  }
}
