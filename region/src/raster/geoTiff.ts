import { stat } from 'node:fs/promises';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import { DEGREES_EPSG, type Cells, type Placement, type RasterFile } from './raster';

const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const WEB_MERCATOR_EPSG = 3857;
const UTM_NORTH_EPSG = 32600;

const within = (value: number, low: number, high: number): boolean => value >= low && value <= high;

function projectionOf(image: GeoTIFFImage): number {
  const keys = image.getGeoKeys() ?? {};
  const code: number | undefined = keys.ProjectedCSTypeGeoKey;
  if (code === undefined) {
    if (keys.GTModelTypeGeoKey === GEOGRAPHIC_MODEL || keys.GeographicTypeGeoKey)
      return DEGREES_EPSG;
    throw new Error('it does not say where on the Earth it lies.');
  }
  if (code === WEB_MERCATOR_EPSG || within(code, 32601, 32660) || within(code, 32701, 32760))
    return code;
  // UTM on the European and North American datums is within a metre or two of UTM on WGS 84.
  if (within(code, 25828, 25838) || within(code, 26901, 26923))
    return UTM_NORTH_EPSG + (code % 100);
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

/** The library reads zeros past the end of a file, which would pass for sea level. */
async function isCutOff({ fileDirectory, isTiled }: GeoTIFFImage, bytes: number): Promise<boolean> {
  const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  if (!offsets || !lengths) return true;
  return Array.from(offsets).some((offset, i) => Number(offset) + Number(lengths[i]) > bytes);
}

async function withImage<T>(path: string, read: (image: GeoTIFFImage) => Promise<T>): Promise<T> {
  const tiff = await fromFile(path);
  try {
    return await read(await tiff.getImage());
  } finally {
    await tiff.close();
  }
}

export async function openGeoTiff<C extends Cells>(
  path: string,
  readWindow: (image: GeoTIFFImage, window: number[]) => Promise<C>,
): Promise<RasterFile<C>> {
  const { size } = await stat(path);
  const placement = await withImage(path, async (image) => {
    if (await isCutOff(image, size)) throw new Error('it is cut off.');
    return placementOf(image);
  });
  return {
    placement,
    readRows: (top, bottom) =>
      withImage(path, (image) => readWindow(image, [0, top, placement.width, bottom])),
  };
}
