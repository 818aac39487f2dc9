import type { GeoTIFFImage } from 'geotiff';
import { PIXELS } from './cellKinds';
import { hasAlpha, openGeoTiff } from './geoTiff';
import { openRasterFiles } from './raster';
import { writeRasterStore } from './writeRasterStore';

const OPAQUE = 0xff000000;
const GREY = 1;

async function readPixels(image: GeoTIFFImage, window: number[]): Promise<Uint32Array> {
  if (image.getBitsPerSample() !== 8) throw new Error('it must hold 8-bit colour.');
  // Tools that stack bands mark the result as grey, and the library would read only its red.
  const isStacked =
    image.fileDirectory.getValue('PhotometricInterpretation') === GREY &&
    image.getSamplesPerPixel() >= 3;
  const bytes = isStacked
    ? await image.readRasters({ window, samples: [0, 1, 2], interleave: true })
    : await image.readRGB({ window, enableAlpha: hasAlpha(image), interleave: true });
  const pixels = new Uint32Array(bytes.width * bytes.height);
  const stride = bytes.length / pixels.length;
  // Satellite scenes come in a black collar that they seldom declare.
  const blank = (image.getGDALNoData() ?? 0) * 0x010101;
  for (let i = 0, at = 0; i < pixels.length; i++, at += stride) {
    const color = bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16);
    if (stride > 3 ? bytes[at + 3] >= 128 : color !== blank) pixels[i] = color | OPAQUE;
  }
  return pixels;
}

export async function buildImagery(paths: string[], packDir: string): Promise<void> {
  const files = await openRasterFiles(paths, (path) => openGeoTiff(path, readPixels));
  await writeRasterStore(packDir, PIXELS, files);
}
