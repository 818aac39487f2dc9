import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SHARED_DIR } from '../paths';

export const findProgram = (...names: string[]): string | undefined =>
  names
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, name)))
    .find(existsSync);

/** Whether a test's extra need is met. With REQUIRE_ALL_TESTS set, an unmet one is an error. */
export function has(need: 'shared data' | 'xmllint' | 'gpsbabel' | 'redis-server'): boolean {
  const present =
    need === 'shared data' ? existsSync(join(SHARED_DIR, 'regions')) : !!findProgram(need);
  if (!present && process.env.REQUIRE_ALL_TESTS) throw new Error(`The tests need ${need}.`);
  return present;
}
