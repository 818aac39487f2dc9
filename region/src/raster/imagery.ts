import type { GeoTIFFImage, TypedArrayWithDimensions } from 'geotiff';
import type { Builder, Task } from '../building/task';
import { readNamed } from '../readSources';
import { PIXELS } from './cellKinds';
import { hasAlpha, openGeoTiff } from './geoTiff';
import type { RasterFile } from './raster';
import { copyRaster, writeRasterStore, type RasterCopy } from './writeRasterStore';

const OPAQUE = 0xff000000;
/** Tools that stack three bands often mark the result as grey (1) instead of RGB (2). */
const PLAIN_COLOUR_MODELS = [1, 2];

function readBands(image: GeoTIFFImage, window: number[]): Promise<TypedArrayWithDimensions> {
  const model = image.fileDirectory.getValue('PhotometricInterpretation') ?? 2;
  const samples = [0, 1, 2, 3].slice(0, image.getSamplesPerPixel());
  return samples.length >= 3 && PLAIN_COLOUR_MODELS.includes(model)
    ? image.readRasters({ window, samples, interleave: true })
    : image.readRGB({ window, interleave: true });
}

async function readPixels(image: GeoTIFFImage, window: number[]): Promise<Uint32Array> {
  if (image.getBitsPerSample() !== 8) throw new Error('it must hold 8-bit colour.');
  const bytes = await readBands(image, window);
  const pixels = new Uint32Array(bytes.width * bytes.height);
  const stride = bytes.length / pixels.length;
  const isMasked = stride > 3 && hasAlpha(image);
  // Satellite scenes come in a black collar that they seldom declare.
  const blank = isMasked ? -1 : (image.getGDALNoData() ?? 0) * 0x010101;
  // An undeclared fourth band is alpha or infrared, and either is zero only where there is no data.
  const leastFourth = isMasked ? 128 : 1;
  for (let i = 0, at = 0; i < pixels.length; i++, at += stride) {
    const color = bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16);
    if (color !== blank && (stride === 3 || bytes[at + 3] >= leastFourth))
      pixels[i] = color | OPAQUE;
  }
  return pixels;
}

const openPhoto = (path: string): Promise<RasterFile<Uint32Array>> =>
  openGeoTiff(path, readPixels, 0);

export const copyImagery: Task<RasterCopy, string> = (_, copy) =>
  readNamed(copy.path, async (path) => copyRaster(PIXELS, await openPhoto(path), copy));

export const buildImagery = (
  { run }: Pick<Builder, 'run'>,
  files: { paths: string[]; packDir: string },
): Promise<void> =>
  writeRasterStore(files, PIXELS, openPhoto, (...batch) => run('imagery', copyImagery, ...batch));
