import { readFile } from 'node:fs/promises';
import { feature, mesh } from 'topojson-client';
import { boundsOf } from '@dustline/core/geo/bounds';
import { wrapDegrees, type LinePoint } from '@dustline/core/geo/point';
import { wound } from './areas';

const SOUTH_EDGE_LAT = -86;

const FILES = {
  coarse: require.resolve('world-atlas/countries-50m.json'),
  fine: require.resolve('world-atlas/countries-10m.json'),
};

type Topology = Parameters<typeof mesh>[0];
type GeometryObject = NonNullable<Parameters<typeof mesh>[1]>;
type Collection = Extract<GeometryObject, { type: 'GeometryCollection' }>;
type Atlas = Topology & { objects: Record<'land' | 'countries', Collection> };

export interface World {
  /** Each ring has land on its left. */
  coasts: LinePoint[][];
  borders: LinePoint[][];
  countries(): { name: string; rings: LinePoint[][] }[];
}

/** The atlas lies on a sphere. On a flat map, a line that crosses 180° has to run on past it. */
function unwrap(positions: number[][]): LinePoint[] {
  let lon = positions[0][0];
  return positions.map((position) => [position[1], (lon += wrapDegrees(position[0] - lon))]);
}

function flatRings(positions: number[][], outer: boolean): LinePoint[][] {
  const ring = unwrap(positions);
  const [firstLon, lastLon] = [ring[0][1], ring[ring.length - 1][1]];
  const circlesThePole = Math.abs(lastLon - firstLon) > 180;
  if (circlesThePole) ring.push([SOUTH_EDGE_LAT, lastLon], [SOUTH_EDGE_LAT, firstLon]);
  const { west, east, north } = boundsOf(wound(ring, outer || circlesThePole));
  if (north <= SOUTH_EDGE_LAT) return [];
  if (west >= -180 && east <= 180) return [ring];
  const shift = west < -180 ? 360 : -360;
  return [ring, ring.map(([lat, lon]) => [lat, lon + shift])];
}

export async function readWorld(detail: keyof typeof FILES): Promise<World> {
  const atlas: Atlas = JSON.parse(await readFile(FILES[detail], 'utf8'));
  const { land, countries } = atlas.objects;

  function ringsOf(object: GeometryObject): LinePoint[][] {
    const shape = feature(atlas, object);
    if (shape.type !== 'Feature') return [];
    const { geometry } = shape;
    if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons.flatMap((rings) => rings.flatMap((ring, i) => flatRings(ring, i === 0)));
  }

  return {
    coasts: land.geometries.flatMap(ringsOf),
    borders: mesh(atlas, countries, (a, b) => a !== b).coordinates.map(unwrap),
    countries: () =>
      countries.geometries.map((country) => ({
        name: (country.properties as { name: string }).name,
        rings: ringsOf(country),
      })),
  };
}
