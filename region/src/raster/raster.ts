import proj4 from 'proj4';
import { boundsOf, type Bounds } from '@dustline/core/geo/bounds';
import { distanceM, toLinePoint, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { readNamed } from '../readSources';

export const DEGREES_EPSG = 4326;
const OUTLINE_STEPS = 16;

/** Heights with NaN for no data, or RGBA pixels with zero for no data. */
export type Cells = Float32Array | Uint32Array;

/** Where a grid of cells lies on the Earth. */
export interface Placement {
  epsg: number;
  width: number;
  height: number;
  /** The outer corner of the first cell, in the projection's units. */
  origin: [x: number, y: number];
  step: [x: number, y: number];
}

/** A source file, read a band of rows at a time because it may not fit in memory. */
export interface RasterFile<C extends Cells> {
  placement: Placement;
  readRows(top: number, bottom: number): Promise<C>;
}

/** Converts between the Earth and cells, where the first cell spans 0…1. */
export interface CellProjection {
  toCell(lat: number, lon: number): [column: number, row: number];
  toLatLon(column: number, row: number): LatLon;
}

export function cellProjection({ epsg, origin, step }: Placement): CellProjection {
  const converter = epsg === DEGREES_EPSG ? undefined : proj4(`EPSG:${epsg}`);
  return {
    toCell(lat, lon) {
      const point = converter?.forward([lon, lat]) ?? [lon, lat];
      return [(point[0] - origin[0]) / step[0], (point[1] - origin[1]) / step[1]];
    },
    toLatLon(column, row) {
      const point = [origin[0] + column * step[0], origin[1] + row * step[1]];
      const [lon, lat] = converter?.inverse(point) ?? point;
      return { lat, lon };
    },
  };
}

export function boundsOfPlacement(placement: Placement): Bounds {
  const { toLatLon } = cellProjection(placement);
  const [stepX, stepY] = [placement.width / OUTLINE_STEPS, placement.height / OUTLINE_STEPS];
  const points: LinePoint[] = [];
  for (let i = 0; i <= OUTLINE_STEPS; i++) {
    for (let j = 0; j <= OUTLINE_STEPS; j++)
      points.push(toLinePoint(toLatLon(i * stepX, j * stepY)));
  }
  return boundsOf(points);
}

/** The north–south size of a cell on the ground. */
function cellSizeM(placement: Placement): number {
  const { toLatLon } = cellProjection(placement);
  const [column, row] = [placement.width / 2, placement.height / 2];
  return distanceM(toLatLon(column, row), toLatLon(column, row + 1));
}

/** Where each of some files lies, coarsest first. */
export async function placeRasterFiles(
  paths: string[],
  open: (path: string) => Promise<RasterFile<Cells>>,
): Promise<{ path: string; placement: Placement }[]> {
  const files = [];
  for (const path of paths)
    files.push({ path, placement: (await readNamed(path, open)).placement });
  return files.sort((a, b) => cellSizeM(b.placement) - cellSizeM(a.placement));
}
