import { existsSync, readdirSync } from 'node:fs';
import { buildSync } from 'esbuild';
import core from '../core/package.json';
import region from '../region/package.json';
import backend from './package.json';

const libraries = [core, region, backend]
  .flatMap((workspace) => Object.keys(workspace.dependencies))
  .filter((name) => !name.startsWith('@dustline/'))
  // A library that npm nested under another workspace cannot be reached from dist, so it is bundled.
  .filter(
    (name) => !['core', 'region'].some((dir) => existsSync(`../${dir}/node_modules/${name}`)),
  );

// Each lands beside the server, where `require.resolve('./name.worker')` finds it.
const workers = readdirSync('../region/src', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => `../region/src/${path}`);

buildSync({
  entryPoints: ['src/server.ts', ...workers],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: [...libraries, '*.worker'],
  logLevel: 'info',
});
