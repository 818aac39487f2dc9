import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { unzipSync } from 'fflate';
import type { GeoTIFFImage } from 'geotiff';
import { hasAlpha, openGeoTiff } from '../raster/geoTiff';
import { DEGREES_EPSG, type RasterFile } from '../raster/raster';

// Files mark voids with -32768, -9999 and the like, and do not always declare which.
const LOWEST_LAND_M = -500;
const HIGHEST_LAND_M = 9000;

const heightOrVoid = (value: number): number =>
  value >= LOWEST_LAND_M && value <= HIGHEST_LAND_M ? value : NaN;

async function readHgt(path: string): Promise<{ name: string; samples: DataView }> {
  const content = await readFile(path);
  const files = /\.zip$/i.test(path)
    ? unzipSync(content, { filter: ({ name }) => /^[^.].*\.hgt$/i.test(basename(name)) })
    : { [path]: content };
  const entries = Object.entries(files);
  if (entries.length !== 1) throw new Error('it must hold exactly one .hgt file. Unzip it.');
  const [[name, bytes]] = entries;
  return {
    name: basename(name),
    samples: new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
  };
}

/** A square of big-endian heights, one degree across and named for its south-west corner. */
async function openHgt(path: string): Promise<RasterFile<Float32Array>> {
  const hgt = await readHgt(path);
  const corner = /([NS])(\d{2})([EW])(\d{3})/.exec(hgt.name.toUpperCase());
  if (!corner) throw new Error('its name must give its corner, as N42E001.hgt does.');
  const side = Math.sqrt(hgt.samples.byteLength / 2);
  if (!Number.isInteger(side) || side % 2 === 0) throw new Error('it is cut off.');
  const south = Number(corner[2]) * (corner[1] === 'N' ? 1 : -1);
  const west = Number(corner[4]) * (corner[3] === 'E' ? 1 : -1);
  const step = 1 / (side - 1);
  return {
    placement: {
      epsg: DEGREES_EPSG,
      width: side,
      height: side,
      origin: [west - step / 2, south + 1 + step / 2],
      step: [step, -step],
    },
    async readRows(top, bottom) {
      const { samples } = await readHgt(path);
      return new Float32Array(side * (bottom - top)).map((_, i) =>
        heightOrVoid(samples.getInt16((top * side + i) * 2)),
      );
    },
  };
}

async function readHeights(image: GeoTIFFImage, window: number[]): Promise<Float32Array> {
  if (image.getSamplesPerPixel() > 2) throw new Error('it holds colours, not heights.');
  // The library would undo the prediction in the wrong byte order, and give wrong heights.
  if (!image.littleEndian && ((await image.fileDirectory.loadValue('Predictor')) ?? 1) > 1)
    throw new Error('it is big-endian and has a predictor. Copy it with gdal_translate.');
  const noData = image.getGDALNoData();
  const { SCALE = 1, OFFSET = 0 } = (await image.getGDALMetadata(0)) ?? {};
  const [scale, offset] = [Number(SCALE), Number(OFFSET)];
  const [values, secondBand] = await image.readRasters({ window });
  const alpha = hasAlpha(image) ? secondBand : undefined;
  return new Float32Array(values).map((value, i) =>
    value === noData || alpha?.[i] === 0 ? NaN : heightOrVoid(value * scale + offset),
  );
}

export const openHeightFile = (path: string): Promise<RasterFile<Float32Array>> =>
  /\.(hgt|zip)$/i.test(path) ? openHgt(path) : openGeoTiff(path, readHeights, NaN);
