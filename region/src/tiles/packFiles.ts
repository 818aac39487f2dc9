import { join } from 'node:path';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import type { Bounds } from '@dustline/core/geo/bounds';
import type { RasterStore } from '../raster/rasterStore';

/** Shapes are generalised once for each run of zooms. These are the runs' closest zooms. */
export const SHAPE_ZOOMS = [4, 7, 9, 11, 12, 13, MAX_TILE_ZOOM];
/** Labels are placed afresh for every zoom. */
export const LABEL_ZOOMS = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) => zoom);

export const shapesPath = (packDir: string, zoom: number): string =>
  join(packDir, `shapes-${zoom}.bin`);

export const labelsPath = (packDir: string, zoom: number): string =>
  join(packDir, `labels-${zoom}.bin`);

/** All that tiles are drawn from, in a form that passes to a thread without being copied. */
export interface MapData {
  bounds: Bounds;
  shapes: SharedArrayBuffer[];
  labels: SharedArrayBuffer[];
  terrain: RasterStore;
  imagery: RasterStore;
}
