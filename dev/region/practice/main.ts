import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { encodeOsm } from '../encodeOsm';
import { drawMap } from './drawMap';
import { shapeGround } from './ground';
import { growCover } from './landCover';
import { encodeGeoTiff, paintImagery } from './rasters';

// Writes the sources folder of the practice region, an invented mountain valley.
const [sourcesDir] = process.argv.slice(2);

const ground = shapeGround();
const covers = growCover(ground);
const files = {
  'practice.osm.pbf': encodeOsm(drawMap(ground, covers)),
  'elevation/ground.tif': encodeGeoTiff(ground, ground.values),
  'imagery/painted.tif': encodeGeoTiff(ground, paintImagery(ground, covers)),
  'region.json': JSON.stringify({
    name: 'Practice Valley (invented)',
    credits: {
      map: 'Invented map, for practice only',
      elevation: 'Invented terrain',
      imagery: 'Invented imagery',
    },
  }),
};

for (const [name, content] of Object.entries(files)) {
  const path = join(sourcesDir, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
