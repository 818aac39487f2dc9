import { readdirSync } from 'node:fs';
import { buildSync } from 'esbuild';
import core from '../core/package.json';
import region from '../region/package.json';
import backend from './package.json';

const libraries = [core, region, backend]
  .flatMap((workspace) => Object.keys(workspace.dependencies))
  .filter((name) => !name.startsWith('@dustline/'));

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
