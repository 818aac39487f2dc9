import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { CACHE_DIR, PROJECT_DIR, SHARED_DIR } from '../paths';

export const ANDORRA_SOURCES = join(SHARED_DIR, 'regions/andorra');

const filesUnder = (dir: string): string[] =>
  readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .sort()
    .map((name) => join(dir, name))
    .filter((path) => statSync(path).isFile());

/** The pack of a sources folder, built again only when the sources or the builder change. */
export async function cachedPack(sourcesDir: string): Promise<string> {
  const hash = createHash('sha1');
  for (const path of filesUnder(sourcesDir)) hash.update(`${path} ${statSync(path).mtimeMs}`);
  for (const path of filesUnder(join(PROJECT_DIR, 'region/src'))) hash.update(readFileSync(path));
  const packDir = join(
    CACHE_DIR,
    'packs',
    `${basename(sourcesDir)}-${hash.digest('hex').slice(0, 10)}`,
  );
  if (!existsSync(packDir)) {
    const cli = join(PROJECT_DIR, 'region/src/cli.ts');
    const builder = spawn(process.execPath, ['--require', 'tsx/cjs', cli, sourcesDir, packDir], {
      stdio: 'inherit',
    });
    const [exitCode] = await once(builder, 'exit');
    if (exitCode !== 0) throw new Error(`The region in ${sourcesDir} could not be built.`);
  }
  return packDir;
}

export const andorraPack = (): Promise<string> => cachedPack(ANDORRA_SOURCES);
export const practicePack = (): Promise<string> => andorraPack(); // SLOT
