import { parse } from 'node:path';
import { contains, type Bounds } from '@dustline/core/geo/bounds';
import { eachSpot } from '../osm/mappedArea';
import { withMap } from '../osm/withMap';
import { boundsOfPlacement, placeRasterFiles } from '../raster/raster';
import { readSources } from '../readSources';
import { openHeightFile } from './heightFiles';

const BUCKET = 'https://copernicus-dem-30m.s3.amazonaws.com';
const TILE_PREFIX = 'Copernicus_DSM_COG_10_';

/** A file of Copernicus GLO-30 is one degree across, and named for its south-west corner. */
function tileName(south: number, west: number): string {
  const lat = (south < 0 ? 'S' : 'N') + String(Math.abs(south)).padStart(2, '0');
  const lon = (west < 0 ? 'W' : 'E') + String(Math.abs(west)).padStart(3, '0');
  return `${TILE_PREFIX}${lat}_00_${lon}_00_DEM`;
}

const boundsOfFiles = async (paths: string[]): Promise<Bounds[]> =>
  (await placeRasterFiles(paths, openHeightFile)).map((file) => boundsOfPlacement(file.placement));

/** The addresses of the terrain under every road, building and place that has none in the folder. */
export async function missingTerrain(dir: string): Promise<string[]> {
  const sources = await readSources(dir);
  const held = sources.elevationFiles.map((path) => parse(path).name);
  const otherTerrain = await boundsOfFiles(
    sources.elevationFiles.filter((_, i) => !held[i].startsWith(TILE_PREFIX)),
  );
  const needed = new Map<number, string>();
  const need = (lat: number, lon: number): void => {
    const [south, west] = [Math.floor(lat), Math.floor(lon)];
    const corner = south * 360 + west;
    if (needed.has(corner) || otherTerrain.some((bounds) => contains(bounds, { lat, lon }))) return;
    needed.set(corner, tileName(south, west));
  };

  await withMap(sources, ({ scratch }, { extracts }) => {
    for (const { spots } of extracts) eachSpot(scratch, spots, need);
  });
  return [...needed.values()]
    .filter((name) => !held.includes(name))
    .sort()
    .map((name) => `${BUCKET}/${name}/${name}.tif`);
}
