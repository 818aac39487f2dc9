import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { PROJECT_DIR } from '../paths';
import { buildServer } from './buildServer';

export interface RunningProcess {
  url: string;
  child: ChildProcess;
  /** All that it has printed. */
  log(): string;
  /** Resolves with its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a program, and waits for the output from which its address can be told. */
export function startProcess(
  [command, ...args]: string[],
  settings: Record<string, string>,
  urlIn: (log: string) => string | undefined,
): Promise<RunningProcess> {
  const child = spawn(command, args, { cwd: PROJECT_DIR, env: { ...process.env, ...settings } });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const stop: RunningProcess['stop'] = (signal = 'SIGKILL') => {
    child.kill(signal);
    return exited;
  };
  let log = '';
  return new Promise((resolve, reject) => {
    for (const output of [child.stdout, child.stderr]) {
      output.on('data', (text) => {
        const url = urlIn((log += text));
        if (url) resolve({ url, child, stop, log: () => log });
      });
    }
    exited.then((code) => reject(new Error(`Stopped with ${code}: ${log}`)), reject);
  });
}

/** Builds the production server, and runs what was built on a free loopback port. */
export async function startServerProcess(
  settings: Record<string, string>,
): Promise<RunningProcess> {
  await buildServer();
  return startProcess(
    [process.execPath, 'backend/dist/server.js'],
    {
      HOST: '127.0.0.1',
      PORT: '0',
      MAIL_FROM: 'codes@dustline.example',
      REDIS_URL: '',
      ...settings,
    },
    (log) =>
      log.match(/(?<="listening".*"port":)\d+/)?.map((port) => `http://127.0.0.1:${port}`)[0],
  );
}

export async function freePort(): Promise<string> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}

/** An empty Redis on loopback: on a free port, or where an earlier one was. */
export async function startRedis(earlier?: RunningProcess): Promise<RunningProcess> {
  const port = earlier ? new URL(earlier.url).port : await freePort();
  return startProcess(
    ['redis-server', '--bind', '127.0.0.1', '--port', port, '--save', '', '--dir', tmpdir()],
    {},
    (log) => (log.includes('Ready to accept') ? `redis://127.0.0.1:${port}` : undefined),
  );
}
