import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIR } from '../paths';

/** Builds the production server, once for a process and those that it starts. */
export async function buildServer(): Promise<void> {
  if (process.env.SERVER_IS_BUILT) return;
  await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', 'build.ts'], {
    cwd: join(PROJECT_DIR, 'backend'),
  });
  process.env.SERVER_IS_BUILT = '1';
}

export async function builtThreads(): Promise<{ workerExecArgv: string[] }> {
  await buildServer();
  return { workerExecArgv: ['--require', join(__dirname, 'builtWorkers.js')] };
}
