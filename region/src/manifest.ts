import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { regionInfoSchema, type RegionInfo } from '@dustline/core/schemas/region';

/** Raise this when the layout of any file in a pack changes. */
const PACK_FORMAT = 2;
const MANIFEST_FILE = 'manifest.json';

const manifestSchema = z.object({
  dustlinePackFormat: z.number(),
  region: z.unknown(),
  fileBytes: z.record(z.string(), z.number()).default({}),
});

async function findManifest(dir: string): Promise<z.infer<typeof manifestSchema> | undefined> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(dir, MANIFEST_FILE), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EACCES') throw error;
    return undefined;
  }
}

/** True for a pack of any format. */
export const isPack = async (dir: string): Promise<boolean> => !!(await findManifest(dir));

/** Refuses a pack that is not whole: past the end of a cut-off file, every height would read 0 m. */
export async function readRegionInfo(packDir: string): Promise<RegionInfo> {
  const manifest = await findManifest(packDir);
  const advice = `Build it with: npm run region:build -- SOURCES ${packDir}`;
  if (!manifest) throw new Error(`${packDir} is not a region pack. ${advice}`);
  if (manifest.dustlinePackFormat !== PACK_FORMAT) {
    throw new Error(
      `${packDir} is a pack of format ${manifest.dustlinePackFormat}, and this server reads format ${PACK_FORMAT}. ${advice}`,
    );
  }
  for (const [name, bytes] of Object.entries(manifest.fileBytes)) {
    const path = join(packDir, name);
    const file = statSync(path, { throwIfNoEntry: false });
    if (file?.size === bytes) continue;
    const fault = file ? `has ${file.size} bytes, where the build wrote ${bytes}` : 'is missing';
    throw new Error(`${path} ${fault}. Copy the pack again, or build it again.`);
  }
  return regionInfoSchema.parse(manifest.region);
}

/** Seals a finished pack, under a version drawn from everything in it. */
export async function writeManifest(
  packDir: string,
  description: Omit<RegionInfo, 'version'>,
): Promise<RegionInfo> {
  const hash = createHash('sha1').update(JSON.stringify([PACK_FORMAT, description]));
  const fileBytes: Record<string, number> = {};
  for (const name of (await readdir(packDir, { recursive: true })).sort()) {
    const path = join(packDir, name);
    const file = await stat(path);
    if (!file.isFile() || name === MANIFEST_FILE) continue;
    fileBytes[name] = file.size;
    hash.update(name);
    for await (const chunk of createReadStream(path)) hash.update(chunk);
  }
  const region = { version: hash.digest('hex').slice(0, 12), ...description };
  await writeFile(
    join(packDir, MANIFEST_FILE),
    JSON.stringify({ dustlinePackFormat: PACK_FORMAT, region, fileBytes }),
  );
  return region;
}
