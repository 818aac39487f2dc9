import { existsSync, mkdirSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import core from '../core/package.json';
import region from '../region/package.json';
import backend from './package.json';
import { bundlePageFiles } from './src/pages/bundle';

const libraries = [core, region, backend]
  .flatMap((workspace) => Object.keys(workspace.dependencies))
  .filter((name) => !name.startsWith('@dustline/'))
  // A library that npm nested under another workspace cannot be reached from dist, so it is bundled.
  .filter(
    (name) => !['core', 'region'].some((dir) => existsSync(`../${dir}/node_modules/${name}`)),
  );

// Each lands beside the server, where `require.resolve('./name.worker')` finds it.
const workers = ['src', '../region/src']
  .flatMap((dir) =>
    readdirSync(dir, { recursive: true, encoding: 'utf8' }).map((path) => `${dir}/${path}`),
  )
  .filter((path) => path.endsWith('.worker.ts'));

const pageFiles = bundlePageFiles();

const { outputFiles } = buildSync({
  entryPoints: ['src/server.ts', ...workers],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: [...libraries, '*.worker'],
  define: { PAGE_FILE_NAMES: JSON.stringify([...pageFiles.keys()]) },
  write: false,
});

// A running server may start a worker at any moment, and must not find half a file.
mkdirSync('dist', { recursive: true });
const pages = [...pageFiles].map(([name, contents]) => ({ path: `dist/${name}`, contents }));
for (const { path, contents } of [...pages, ...outputFiles]) {
  writeFileSync(`${path}.${process.pid}`, contents);
  renameSync(`${path}.${process.pid}`, path);
}
console.log('Built the server in backend/dist. Run it with "npm start".');
