import { runCommand } from '../command';
import { missingTerrain } from './missingTerrain';

runCommand('npm run -s region:terrain -- SOURCES', async (sourcesDir) => {
  for (const address of await missingTerrain(sourcesDir)) console.log(address);
});
