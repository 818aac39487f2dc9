import { resolve } from 'node:path';
import { buildPack } from './build';

const report = (step: string): void =>
  console.log(`${process.uptime().toFixed(1).padStart(6)} s  ${step}`);

async function main(paths: string[]): Promise<void> {
  if (paths.length !== 2) throw new Error('Usage: npm run region:build -- SOURCES PACK');
  // npm runs a script in the project's root, and keeps the folder it was called from in INIT_CWD.
  const [sourcesDir, packDir] = paths.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  const { name, version } = await buildPack(sourcesDir, packDir, report);
  report(`Built ${name}, version ${version}, in ${packDir}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
