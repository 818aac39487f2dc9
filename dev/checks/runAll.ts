import { spawnSync } from 'node:child_process';
import { andorraPack, practicePack } from '../region/packs';
import { throwAwayDatabase } from '../server/databases';
import { has } from './requirements';

const STAGES = [
  'concurrently --group --timings --names format,lint,types "prettier --check ." "npm:lint" "npm:types"',
  'npm run test:unit',
  'npm run test:bundles',
  'npm run test:e2e',
];

async function runAll(): Promise<void> {
  // Fails at once, in one line, when PostgreSQL is not there.
  await (await throwAwayDatabase()).drop();
  await practicePack();
  if (has('shared data')) await andorraPack();
  for (const stage of STAGES) {
    if (spawnSync(stage, { shell: true, stdio: 'inherit' }).status !== 0)
      throw new Error(`Failed: ${stage}`);
  }
}

runAll().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
