import { join } from 'node:path';
import { build } from 'esbuild';

/**
 * Compiles the tasks into one script in `dir`, for the threads to load. Run from source, each thread
 * would take a second longer to start, and pay for every use of an import and every closure.
 */
export async function compileTasks(dir: string): Promise<string> {
  const outfile = join(dir, 'tasks.cjs');
  await build({
    entryPoints: [require.resolve('./tasks')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['@napi-rs/canvas'],
    // Fonts, the atlas and native code are found from here, wherever the script lies.
    banner: {
      js: `require = require('node:module').createRequire(${JSON.stringify(__filename)});`,
    },
    logLevel: 'error',
  });
  return outfile;
}
