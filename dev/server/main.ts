import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { centreOf } from '@dustline/core/geo/bounds';
import { tileAt } from '@dustline/core/map/mercator';
import { spawnExpo } from '../expo';
import { portsFrom } from '../ports';
import { ANDORRA_SOURCES, andorraPack, cachedPack, practicePack } from '../region/packs';
import { ensureDevDatabase } from './databases';
import { startStack, type Stack } from './stack';
import { serveTools } from './tools';

function chosenPack(): Promise<string> {
  const sources = process.env.REGION_SOURCES;
  if (sources) return cachedPack(resolve(sources));
  return existsSync(ANDORRA_SOURCES) ? andorraPack() : practicePack();
}

/** Starts the tile threads while the app is bundled, so that the first map does not wait for them. */
async function warmTiles({ url, context }: Stack): Promise<void> {
  const centre = centreOf(context.region.info.bounds);
  const tiles = [9, 10, 11, 14].map((zoom) => tileAt(centre, zoom));
  await Promise.allSettled(tiles.map(({ z, x, y }) => fetch(`${url}/tiles/street/${z}/${x}/${y}`)));
}

async function develop(): Promise<void> {
  const host = process.env.HOST || '127.0.0.1';
  const ports = portsFrom(Number(process.env.PORT || 4000));
  const databaseUrl = await ensureDevDatabase();
  const stack = await startStack(await chosenPack(), { databaseUrl, host, port: ports.server });
  serveTools(stack, '127.0.0.1', ports);
  void warmTiles(stack);

  const bundler = spawnExpo('dev', ['start', '--web', '--localhost', '--port', String(ports.app)]);
  const ended = once(bundler, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM', 'exit']) process.once(signal, () => bundler.kill());

  const appUrl = `http://localhost:${ports.app}`;
  const running = (): boolean => bundler.exitCode === null && !bundler.killed;
  while (running() && !(await fetch(appUrl).catch(() => undefined))?.ok) await sleep(500);
  if (running()) {
    console.log(
      `\nDustline is running on ${stack.context.region.info.name}.\n  Open    ${appUrl}\n  Server  ${stack.url}\n`,
    );
  }
  const [exitCode] = await ended;
  await stack.close();
  process.exit(exitCode ?? 0);
}

develop().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
