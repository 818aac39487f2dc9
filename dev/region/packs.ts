import { spawn } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { DAY_MS } from '@dustline/core/time';
import { CACHE_DIR, PROJECT_DIR, SHARED_DIR } from '../paths';

export const ANDORRA_SOURCES = join(SHARED_DIR, 'regions/andorra');

const BUILDER = join(PROJECT_DIR, 'region/src/cli.ts');
const PRACTICE_GENERATOR = join(__dirname, 'practice/main.ts');
/** A server that is still running may be reading an older pack. */
const KEPT = { versions: 3, forMs: DAY_MS };

/** The text of a script and of all the project's files that it imports. */
function codeOf(script: string): string[] {
  const paths = new Set([script]);
  const texts = [readFileSync(join(PROJECT_DIR, 'region/package.json'), 'utf8')];
  for (const path of paths) {
    const text = readFileSync(path, 'utf8');
    texts.push(text);
    for (const [, workspace, name] of text.matchAll(/from '(?:@dustline\/(\w+)|(?=\.))(.+)';/g)) {
      paths.add(
        join(workspace ? join(PROJECT_DIR, workspace, 'src') : dirname(path), `${name}.ts`),
      );
    }
  }
  return texts;
}

function pruneOldVersions(folder: string): void {
  readdirSync(folder)
    .filter((name) => !name.includes('.'))
    .map((name) => join(folder, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs)
    .slice(KEPT.versions)
    .filter((dir) => Date.now() - statSync(dir).mtimeMs > KEPT.forMs)
    .forEach((dir) => rmSync(dir, { recursive: true, force: true }));
}

/** The folder that `script INPUTS… OUTPUT` writes, made again only when code or inputs change. */
async function cachedOutput(folder: string, script: string, inputDirs: string[]): Promise<string> {
  const inputs = inputDirs.flatMap((dir) =>
    readdirSync(dir, { recursive: true, encoding: 'utf8' })
      .sort()
      .map((name) => `${join(dir, name)} ${statSync(join(dir, name)).mtimeMs}`),
  );
  const key = createHash('sha1')
    .update([...codeOf(script), ...inputs].join())
    .digest('hex');
  const dir = join(CACHE_DIR, folder, key.slice(0, 10));
  if (existsSync(dir)) return dir;

  const draft = `${dir}.${randomUUID()}`;
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', script, ...inputDirs, draft], {
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`The region "${basename(folder)}" could not be built.`);
  // Of test workers that race, the first keeps its folder, which it may be reading already.
  await rename(draft, dir).catch(() => rmSync(draft, { recursive: true }));
  pruneOldVersions(dirname(dir));
  return dir;
}

export const cachedPack = (sourcesDir: string, name = basename(sourcesDir)): Promise<string> =>
  cachedOutput(join('packs', name), BUILDER, [sourcesDir]);

const practiceSources = (): Promise<string> =>
  cachedOutput('sources/practice', PRACTICE_GENERATOR, []);

export const andorraPack = (): Promise<string> => cachedPack(ANDORRA_SOURCES);
export const practicePack = async (): Promise<string> =>
  cachedPack(await practiceSources(), 'practice');
