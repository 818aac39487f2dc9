import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnExpo } from '../expo';
import { PROJECT_DIR } from '../paths';

const DEV_ONLY =
  /^\/(dev|e2e|bench|backend|region)\/|\/node_modules\/(leaflet|react-native-web|idb-keyval)\//;
const NEEDED = ['/mobile/src/tasks/location.task.ts', '/mobile/src/platform/native/nativePhone.ts'];

/** Exports the production entry for both phones, and reads from the source maps what went in. */
async function checkBundles(): Promise<void> {
  // The Hermes compiler is not shipped for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const [exitCode] = await once(
    spawnExpo('mobile', ['export', '--source-maps', ...bytecode]),
    'exit',
  );
  if (exitCode !== 0) throw new Error('The export failed.');

  for (const platform of ['ios', 'android']) {
    const folder = join(PROJECT_DIR, 'mobile/dist/_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name): string[] => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
    const strays = sources.filter((path) => DEV_ONLY.test(path));
    const missing = NEEDED.filter((path) => !sources.includes(path));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
    if (missing.length > 0) throw new Error(`The ${platform} bundle lacks ${missing.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
