import { existsSync, statSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join, resolve, sep } from 'node:path';
import { z } from 'zod';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { textSchema } from '@dustline/core/schemas/common';
import { regionInfoSchema } from '@dustline/core/schemas/region';
import type { SourceBytes } from './building/progress';
import type { RegionSources } from './sources';

const OSM_CREDIT = '© OpenStreetMap contributors';
const RASTER_NAMES = { elevation: /\.(tiff?|hgt|zip)$/i, imagery: /\.tiff?$/i };
const UNREAD_RASTER_NAME = /\.(gz|zip|7z|tar|jp2|ecw|asc|bil|dem|dt[012]|img|nc|vrt|mbtiles)$/i;

const descriptionSchema = z
  .object({ name: textSchema(1, 60), credits: regionInfoSchema.shape.credits.partial() })
  .partial();

/** Runs `read`, and names the file in any error. */
export async function readNamed<T>(
  path: string,
  read: (path: string) => T | Promise<T>,
): Promise<T> {
  try {
    return await read(path);
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${(cause as Error).message}`, { cause });
  }
}

async function readDescription(path: string): Promise<z.infer<typeof descriptionSchema>> {
  if (!existsSync(path)) return {};
  // Unlike reading as 'utf8', TextDecoder drops the byte order mark that some editors write.
  return parseOrRefuse(
    descriptionSchema,
    JSON.parse(new TextDecoder().decode(await readFile(path))),
  );
}

/** Hidden files are passed over, since macOS leaves a `._` twin beside each file that it copies. */
async function filesIn(dir: string, recursive: boolean): Promise<string[]> {
  const names = await readNamed(dir, () => readdir(dir, { recursive }));
  return names
    .filter((name) => !name.split(sep).some((part) => part.startsWith('.')))
    .sort()
    .map((name) => join(dir, name))
    .filter((path) => !statSync(path, { throwIfNoEntry: false })?.isDirectory());
}

/** The rasters in a folder of the sources, whose name may be in any case. */
async function rastersIn(dir: string, folder: keyof typeof RASTER_NAMES): Promise<string[]> {
  const name = (await readdir(dir)).find((entry) => entry.toLowerCase() === folder);
  const files = name ? await filesIn(join(dir, name), true) : [];
  const rasters = files.filter((path) => RASTER_NAMES[folder].test(path));
  const unread = files.find((path) => UNREAD_RASTER_NAME.test(path));
  if (unread && rasters.length === 0) {
    throw new Error(`Cannot read ${unread}: unpack it, or convert it to GeoTIFF.`);
  }
  return rasters;
}

export async function readSources(dir: string): Promise<RegionSources> {
  const mapFiles = (await filesIn(dir, false)).filter((path) => /\.pbf$/i.test(path));
  if (mapFiles.length === 0) throw new Error(`${dir} must hold at least one .osm.pbf file.`);
  const { name, credits } = await readNamed(join(dir, 'region.json'), readDescription);
  return {
    name: name ?? basename(resolve(dir)),
    credits: { map: OSM_CREDIT, ...credits },
    elevationFiles: await rastersIn(dir, 'elevation'),
    imageryFiles: await rastersIn(dir, 'imagery'),
    mapFiles,
  };
}

export function bytesOf({ mapFiles, elevationFiles, imageryFiles }: RegionSources): SourceBytes {
  const sum = (paths: string[]): number =>
    paths.reduce((all, path) => all + (statSync(path, { throwIfNoEntry: false })?.size ?? 0), 0);
  return { map: sum(mapFiles), elevation: sum(elevationFiles), imagery: sum(imageryFiles) };
}
