import { boundsOf, centreOf } from '../geo/bounds';
import { METRES_PER_DEGREE, RADIANS, toLatLon, type LinePoint } from '../geo/point';
import { tileAt, type TileAddress } from '../map/mercator';
import { PACK_CORRIDOR_M } from '../routing/extract';
import { MAX_TILE_ZOOM, type MapLayer } from '../schemas/region';

/** Offline, a phone's map fills in for a missing tile from this many zooms above it. */
export const PARENT_ZOOMS = 3;

/** Wherever the pack can route a rider, this zoom keeps even the closest map from being blank. */
const CORRIDOR_ZOOM = MAX_TILE_ZOOM - PARENT_ZOOMS;
const CLOSEST_ZOOM = 16;
const FARTHEST_ZOOM = 2;
/** Tiles shrink towards the poles, and the riding map shows none much smaller than this. */
const SMALLEST_TILE_M = 300;

/** `layer/z/x/y`, both in a tile's address and in its path on the phone. */
export type TileKey = string;

const nameOf = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}`;

const distinct = (tiles: TileAddress[]): TileAddress[] => [
  ...new Map(tiles.map((tile) => [nameOf(tile), tile])).values(),
];

/** The tiles that come within `reach` tile widths of a tile. */
function tilesAround({ z, x, y }: TileAddress, reach: number): TileAddress[] {
  const across = 2 ** z;
  const steps = Math.ceil(reach);
  const gap = (a: number, b: number): number => Math.max(0, Math.abs(a - b) - 1);
  const tiles: TileAddress[] = [];
  for (let row = Math.max(0, y - steps); row <= Math.min(across - 1, y + steps); row++) {
    for (let column = x - steps; column <= x + steps; column++) {
      if (Math.hypot(gap(column, x), gap(row, y)) >= reach) continue;
      tiles.push({ z, x: (column + across) % across, y: row });
    }
  }
  return tiles;
}

/** A pack's tiles, far zooms first, so that a download that is cut short covers the whole route. */
export function packTiles(
  centreline: readonly LinePoint[],
  layers: readonly MapLayer[],
): TileKey[] {
  const worldM = 360 * METRES_PER_DEGREE * Math.cos(centreOf(boundsOf(centreline)).lat * RADIANS);
  const closestZoom =
    worldM / 2 ** CLOSEST_ZOOM < SMALLEST_TILE_M ? CLOSEST_ZOOM - 1 : CLOSEST_ZOOM;
  const names = new Set<string>();
  let crossed = distinct(centreline.map((point) => tileAt(toLatLon(point), closestZoom)));
  for (let z = closestZoom; z >= FARTHEST_ZOOM; z--) {
    const corridorTiles = Math.max(1, (PACK_CORRIDOR_M * 2 ** z) / worldM);
    const reach = z > CORRIDOR_ZOOM ? 1 + closestZoom - z : corridorTiles;
    for (const tile of crossed)
      for (const near of tilesAround(tile, reach)) names.add(nameOf(near));
    crossed = distinct(crossed.map(({ x, y }) => ({ z: z - 1, x: x >> 1, y: y >> 1 })));
  }
  return [...names].reverse().flatMap((name) => layers.map((layer) => `${layer}/${name}`));
}
