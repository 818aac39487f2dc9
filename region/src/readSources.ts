import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { z } from 'zod';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { textSchema } from '@dustline/core/schemas/common';
import { regionInfoSchema } from '@dustline/core/schemas/region';
import { readOsm } from './osm/readOsm';
import type { RegionSources } from './sources';

const OSM_CREDIT = '© OpenStreetMap contributors';

const descriptionSchema = z
  .object({ name: textSchema(1, 60), credits: regionInfoSchema.shape.credits.partial() })
  .partial();

/** Runs `read`, and names the file in any error. */
export async function readNamed<T>(path: string, read: (path: string) => Promise<T>): Promise<T> {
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
async function filesIn(dir: string, pattern: RegExp, recursive: boolean): Promise<string[]> {
  const names = existsSync(dir) ? await readdir(dir, { recursive }) : [];
  return names
    .filter((name) => pattern.test(name) && !basename(name).startsWith('.'))
    .sort()
    .map((name) => join(dir, name));
}

export async function readSources(dir: string): Promise<RegionSources> {
  const extracts = await readNamed(dir, () => filesIn(dir, /\.pbf$/i, false));
  if (extracts.length !== 1) {
    throw new Error(`${dir} must be a folder with one .osm.pbf file; found ${extracts.length}.`);
  }
  const { name, credits } = await readNamed(join(dir, 'region.json'), readDescription);
  return {
    name: name ?? basename(resolve(dir)),
    credits: { map: OSM_CREDIT, ...credits },
    osm: await readNamed(extracts[0], readOsm),
    elevationFiles: await filesIn(join(dir, 'elevation'), /\.(tiff?|hgt|zip)$/i, true),
    imageryFiles: await filesIn(join(dir, 'imagery'), /\.tiff?$/i, true),
  };
}
