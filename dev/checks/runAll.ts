import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { text } from 'node:stream/consumers';
import { andorraPack, practicePack } from '../region/packs';
import { throwAwayDatabase } from '../server/databases';
import { has } from './requirements';

const failed: string[] = [];

async function run(script: string): Promise<void> {
  const [exitCode] = await once(spawn('npm', ['run', script], { stdio: 'inherit' }), 'close');
  if (exitCode !== 0) failed.push(script);
}

/** Uses only the processor time that the tests leave, and holds its output until they are done. */
async function runAside(scripts: string[]): Promise<string> {
  let report = '';
  for (const script of scripts) {
    const child = spawn('npm', ['run', script], { stdio: ['ignore', 'pipe', 'pipe'] });
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    const [[exitCode], ...output] = await Promise.all([
      once(child, 'close'),
      text(child.stdout),
      text(child.stderr),
    ]);
    if (exitCode !== 0) failed.push(script);
    report += output.join('');
  }
  return report;
}

async function runAll(): Promise<void> {
  // Fails at once, in one line, when PostgreSQL is not there.
  await (await throwAwayDatabase()).drop();
  await Promise.all([practicePack(), has('shared data') && andorraPack()]);
  const reports = [runAside(['format:check', 'lint', 'types']), runAside(['test:bundles'])];
  await run('test:unit');
  await run('test:e2e');
  console.log(...(await Promise.all(reports)));
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`);
  console.log('All checks passed.');
}

runAll().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
