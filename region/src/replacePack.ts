import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, realpath, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { isPack } from './manifest';

async function refuseUnlessReplaceable(dir: string): Promise<void> {
  if (!(await isPack(dir)) && existsSync(dir) && (await readdir(dir)).length > 0) {
    throw new Error(`${dir} holds files and is not a region pack. Name a new or empty folder.`);
  }
}

/** Renames, or returns false when that fails for one of the expected reasons. */
const tryRename = (from: string, to: string, expected: string[]): Promise<boolean> =>
  rename(from, to).then(
    () => true,
    (error: NodeJS.ErrnoException) => {
      if (expected.includes(error.code ?? '')) return false;
      throw error;
    },
  );

/** Has `write` fill a folder beside the pack, and swaps that in only once it is whole. */
export async function replacePack<T>(
  packDir: string,
  write: (dir: string, workDir: string) => Promise<T>,
): Promise<T> {
  const target = await realpath(packDir).catch(() => resolve(packDir));
  await refuseUnlessReplaceable(target);
  await mkdir(dirname(target), { recursive: true });
  const workDir = await mkdtemp(`${target}.building-`);
  try {
    const fresh = join(workDir, 'new');
    await mkdir(fresh);
    const result = await write(fresh, workDir);
    // Another build may take the place between the two renames, so this repeats until it wins.
    for (let turn = 0; !(await tryRename(fresh, target, ['ENOTEMPTY', 'EEXIST'])); turn++) {
      await tryRename(target, join(workDir, `old-${turn}`), ['ENOENT']);
    }
    return result;
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}
