import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { andorraPack, practicePack } from '../region/packs';
import { buildServer } from '../server/buildServer';
import { throwAwayDatabase } from '../server/databases';
import { freePort } from '../server/serverProcess';
import { has } from './requirements';

const failed: string[] = [];

async function run(script: string, ...args: string[]): Promise<void> {
  const child = spawn('npm', ['run', script, '--', ...args], { stdio: 'inherit' });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) failed.push(script);
}

/** Holds the output, so that it does not mix with Jest's. */
async function runAside(script: string, args: string[], priority?: number): Promise<string> {
  const child = spawn('npm', ['run', script, '--', ...args], { stdio: ['ignore', 'pipe', 'pipe'] });
  if (child.pid && priority) setPriority(child.pid, priority);
  const [[exitCode], ...output] = await Promise.all([
    once(child, 'close'),
    text(child.stdout),
    text(child.stderr),
  ]);
  if (exitCode !== 0) failed.push(script);
  return output.join('');
}

const inSpareTime = (script: string): Promise<string> =>
  runAside(script, [], constants.priority.PRIORITY_BELOW_NORMAL);

/** Resolves once the app is served. If its export fails, the browser tests try again and say why. */
async function serveApp(): Promise<void> {
  process.env.E2E_PORT = String(await freePort());
  const script = join(__dirname, '../server/serveApp.ts');
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', script, process.env.E2E_PORT], {
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  process.once('exit', () => child.kill());
  await Promise.race([once(child, 'message'), once(child, 'exit')]);
}

async function runAll(long: boolean): Promise<void> {
  // One left set in the shell would have the short run pass without its tests.
  process.env.LONG_TESTS = long ? '1' : '';
  // Fails at once, in one line, when PostgreSQL is not there.
  await (await throwAwayDatabase()).drop();
  const served = serveApp();
  const reports = (long ? ['test:bundles'] : ['format:check', 'lint', 'types']).map(inSpareTime);
  await Promise.all([buildServer(), practicePack(), has('shared data') && andorraPack()]);
  if (!long)
    reports.push(served.then(() => runAside('test:e2e', ['--grep=acceptance', '--workers=50%'])));
  await run('test:unit');
  if (long) await served.then(() => run('test:e2e', '--grep-invert=acceptance'));
  console.log((await Promise.all(reports)).join(''));
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`);
  console.log('All checks passed.');
}

runAll(process.argv[2] === 'long').then(
  () => process.stdout.write('', () => process.exit(0)),
  (error: Error) => process.stdout.write(`${error.message}\n`, () => process.exit(1)),
);
