import { basename, join } from 'node:path';
import { buildSync } from 'esbuild';
import type { PageFiles } from '../config/site';

/** For the build, and for a server that runs from source. The built server reads the result. */
export function bundlePageFiles(): PageFiles {
  const { outputFiles } = buildSync({
    absWorkingDir: join(__dirname, '../../page'),
    entryPoints: ['watch.ts', 'pages.css'],
    entryNames: '[name]-[hash]',
    outdir: 'files',
    bundle: true,
    minify: true,
    // Whoever waits at home may have an old phone.
    target: ['es2020'],
    loader: { '.woff2': 'file', '.png': 'dataurl' },
    write: false,
  });
  return new Map(outputFiles.map(({ path, contents }) => [basename(path), contents]));
}
