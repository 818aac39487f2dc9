import { resolve, sep } from 'node:path';
import type { RegionInfo } from '@dustline/core/schemas/region';
import { writeManifest } from './manifest';
import { coverageOf } from './osm/coverage';
import { buildPlaces } from './places/places';
import { readSources } from './readSources';
import { replacePack } from './replacePack';
import { buildRoads } from './roads/roads';
import { buildTerrain, openTerrain } from './terrain/terrain';
import { buildTiles } from './tiles/tiles';

/** Turns a sources folder into a pack. If it fails, the pack that was there stays as it was. */
export async function buildPack(
  sourcesDir: string,
  packDir: string,
  onStep: (step: string) => void = () => {},
): Promise<RegionInfo> {
  if ((resolve(sourcesDir) + sep).startsWith(resolve(packDir) + sep)) {
    throw new Error(`Keep the sources outside ${packDir}: a build replaces that whole folder.`);
  }
  return replacePack(packDir, async (dir) => {
    onStep('Reading the map');
    const sources = await readSources(sourcesDir);
    onStep('Shaping the terrain');
    await buildTerrain(sources, dir);
    const terrain = await openTerrain(dir);
    onStep('Joining roads and tracks');
    await buildRoads(sources.osm, terrain.heightAt, dir).finally(terrain.close);
    onStep('Preparing the map layers');
    await buildTiles(sources, dir);
    onStep('Listing towns, peaks, fuel and food');
    await buildPlaces(sources.osm, dir);
    onStep('Sealing the pack');
    return writeManifest(dir, {
      name: sources.name,
      credits: sources.credits,
      hasElevation: sources.elevationFiles.length > 0,
      hasImagery: sources.imageryFiles.length > 0,
      bounds: sources.osm.bounds,
      coverage: coverageOf(sources.osm),
    });
  });
}
