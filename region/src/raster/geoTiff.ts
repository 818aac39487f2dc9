import { stat } from 'node:fs/promises';
import { fromFile, type GeoTIFF, type GeoTIFFImage } from 'geotiff';
import { DEGREES_EPSG, type Cells, type Placement, type RasterFile } from './raster';

const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const MASK_SUBFILE = 4;
const ALPHA_SAMPLES = [1, 2];

/**
 * Runs of EPSG codes, with the code that the first of each is read as. UTM on the datums of Europe,
 * the Americas and Australia is within a metre or two of UTM on WGS 84.
 */
const PROJECTIONS = [
  { first: 3857, last: 3857, readAs: 3857 },
  { first: 32601, last: 32660, readAs: 32601 },
  { first: 32701, last: 32760, readAs: 32701 },
  { first: 25828, last: 25838, readAs: 32628 },
  { first: 26901, last: 26923, readAs: 32601 },
  { first: 6330, last: 6348, readAs: 32601 },
  { first: 31965, last: 31976, readAs: 32611 },
  { first: 31977, last: 31985, readAs: 32717 },
  { first: 28348, last: 28358, readAs: 32748 },
  { first: 7846, last: 7859, readAs: 32746 },
];

function projectionOf(image: GeoTIFFImage): number {
  const keys = image.getGeoKeys() ?? {};
  const code: number | undefined = keys.ProjectedCSTypeGeoKey;
  if (code === undefined) {
    const isGeographic = keys.GTModelTypeGeoKey === GEOGRAPHIC_MODEL || keys.GeographicTypeGeoKey;
    if (isGeographic && Math.abs(image.getOrigin()[1]) < 91) return DEGREES_EPSG;
    throw new Error('it does not say where on the Earth it lies.');
  }
  const run = PROJECTIONS.find(({ first, last }) => code >= first && code <= last);
  if (run) return run.readAs + code - run.first;
  throw new Error(`its projection is EPSG:${code}. Convert it to EPSG:4326, EPSG:3857 or UTM.`);
}

function placementOf(image: GeoTIFFImage): Placement {
  const epsg = projectionOf(image);
  const matrix = image.fileDirectory.getValue('ModelTransformation');
  if (matrix?.[1] || matrix?.[4]) throw new Error('it is rotated. Convert it so that north is up.');
  const [stepX, stepY] = matrix ? [matrix[0], matrix[5]] : image.getResolution();
  const [x, y] = image.getOrigin();
  const inset = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return {
    epsg,
    width: image.getWidth(),
    height: image.getHeight(),
    origin: [x - inset * stepX, y - inset * stepY],
    step: [stepX, stepY],
  };
}

export const hasAlpha = ({ fileDirectory }: GeoTIFFImage): boolean =>
  ALPHA_SAMPLES.includes(fileDirectory.getValue('ExtraSamples')?.[0] ?? 0);

/** The library reads zeros past the end of a file, which would pass for sea level. */
async function isCutOff({ fileDirectory, isTiled }: GeoTIFFImage, bytes: number): Promise<boolean> {
  const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  if (!offsets || !lengths) return true;
  return Array.from(offsets).some((offset, i) => Number(offset) + Number(lengths[i]) > bytes);
}

async function withFile<T>(path: string, read: (tiff: GeoTIFF) => Promise<T>): Promise<T> {
  const tiff = await fromFile(path);
  try {
    return await read(tiff);
  } finally {
    await tiff.close();
  }
}

/** JPEG keeps neither alpha nor an exact no-data colour, so such a file's second image is a mask. */
async function readMask(tiff: GeoTIFF, window: number[]): Promise<ArrayLike<number>> {
  const second = (await tiff.getImageCount()) > 1 ? await tiff.getImage(1) : undefined;
  const isMask = second?.fileDirectory.getValue('NewSubfileType') === MASK_SUBFILE;
  return isMask ? second.readRasters({ window, interleave: true }) : [];
}

export async function openGeoTiff<C extends Cells>(
  path: string,
  readWindow: (image: GeoTIFFImage, window: number[]) => Promise<C>,
  noData: number,
): Promise<RasterFile<C>> {
  const { size } = await stat(path);
  const placement = await withFile(path, async (tiff) => {
    const image = await tiff.getImage();
    if (await isCutOff(image, size)) throw new Error('it is cut off.');
    return placementOf(image);
  });
  return {
    placement,
    readRows: (top, bottom) =>
      withFile(path, async (tiff) => {
        const window = [0, top, placement.width, bottom];
        const cells = await readWindow(await tiff.getImage(), window);
        const mask = await readMask(tiff, window);
        for (let i = 0; i < mask.length; i++) if (!mask[i]) cells[i] = noData;
        return cells;
      }),
  };
}
