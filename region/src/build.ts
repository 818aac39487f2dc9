import { resolve, sep } from 'node:path';
import type { RegionInfo } from '@dustline/core/schemas/region';
import { withBuilder, type BuildOptions } from './building/builder';
import type { Builder } from './building/task';
import { writeManifest } from './manifest';
import { coverageOf } from './osm/coverage';
import { readExtracts } from './osm/readExtracts';
import { wholeTheme } from './osm/sortedMap';
import { writePlaces } from './places/places';
import { buildImagery } from './raster/imagery';
import { bytesOf, readSources } from './readSources';
import { replacePack } from './replacePack';
import { buildRoads } from './roads/buildRoads';
import type { RegionSources } from './sources';
import { buildTerrain } from './terrain/terrain';
import { buildFeatures } from './tiles/build/buildFeatures';

async function writePack(
  builder: Builder,
  { name, credits, mapFiles, elevationFiles, imageryFiles }: RegionSources,
  packDir: string,
): Promise<RegionInfo> {
  const terrain = buildTerrain(builder, { paths: elevationFiles, packDir });
  const imagery = buildImagery(builder, { paths: imageryFiles, packDir });
  const fromMap = readExtracts(builder, mapFiles).then(async (map) => {
    const [coverage] = await Promise.all([
      coverageOf(builder, map),
      terrain.then(() => buildRoads(builder, map, packDir)),
      buildFeatures(builder, map, packDir),
      builder.run('places', writePlaces, [{ part: wholeTheme(map, 'places'), packDir }]),
    ]);
    return { bounds: map.bounds, coverage };
  });
  const [extent] = await Promise.all([fromMap, terrain, imagery]);
  return writeManifest(packDir, {
    name,
    credits,
    hasElevation: elevationFiles.length > 0,
    hasImagery: imageryFiles.length > 0,
    ...extent,
  });
}

/** Turns a sources folder into a pack. If it fails, the pack that was there stays as it was. */
export async function buildPack(
  sourcesDir: string,
  packDir: string,
  options: BuildOptions = {},
): Promise<RegionInfo> {
  if ((resolve(sourcesDir) + sep).startsWith(resolve(packDir) + sep)) {
    throw new Error(`Keep the sources outside ${packDir}: a build replaces that whole folder.`);
  }
  return replacePack(packDir, async (dir, workDir) => {
    const sources = await readSources(sourcesDir);
    return withBuilder(workDir, bytesOf(sources), options, (builder) =>
      writePack(builder, sources, dir),
    );
  });
}
