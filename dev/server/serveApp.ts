import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import { spawnExpo } from '../expo';
import { PROJECT_DIR } from '../paths';

/** Exports the dev entry for the browser and serves it, for the browser tests. */
async function serveApp(port: number): Promise<void> {
  const [exitCode] = await once(
    spawnExpo('dev', ['export', '--platform', 'web', '--no-minify']),
    'exit',
  );
  if (exitCode !== 0) process.exit(1);
  const root = join(PROJECT_DIR, 'dev/dist');
  express()
    .use(express.static(root), (_request, response) => response.sendFile('index.html', { root }))
    .listen(port, 'localhost', () => process.send?.('serving'));
}

void serveApp(Number(process.argv[2]));
