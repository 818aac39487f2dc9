import { buildPack } from './build';

const [sourcesDir, packDir] = process.argv.slice(2);

buildPack(sourcesDir, packDir).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
