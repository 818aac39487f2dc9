import { Refusal } from '../api/errors';
import { ascending } from '../ascending';
import { boundsOf, centreOf, type Bounds } from '../geo/bounds';
import { distancesAlong } from '../geo/line';
import { METRES_PER_DEGREE, RADIANS, type LinePoint } from '../geo/point';
import { decodeLine, encodeLineInSteps } from '../geo/polyline';
import { CELL_ZOOM, type Cell } from '../map/cells';
import { mercatorX, mercatorY, tileAt } from '../map/mercator';
import { memoize, memoizeSteps } from '../memoize';
import { PACK_CORRIDOR_M } from '../routing/extract';
import type { MapLayer } from '../schemas/region';
import { countInSteps, finish, mapInSteps, type Steps } from '../steps';
import { centrelineOf } from './centreline';

/** Offline, a phone's map fills in for a missing tile from this many zooms above it. */
export const PARENT_ZOOMS = 3;

const CLOSEST_LINE_ZOOM = 16;
const FARTHEST_ZOOM = 2;
/** From here out, a box takes the tiles around it too, so that the screen is filled. */
const BOX_MARGIN_ZOOM = 11;
/** How far a phone's screen reaches to either side of the rider. */
const HALF_SCREEN_TILES = 0.8;
/** Tiles shrink towards the poles, and the riding map shows none much smaller than this. */
const SMALLEST_TILE_M = 300;
/** About 400 km square in Spain, or the whole of a country's trail. */
const MAX_CELLS = 50_000;
const POINTS_AT_ONCE = 200;

/** `layer/z/x/y`, both in a tile's address and in its path on the phone. */
export type TileKey = string;

/** What a pack covers: the land along some centrelines, or a box. */
export type PackShape = ({ polylines: string[] } | { box: Bounds }) & {
  /** It has the closest zooms too, where the map would otherwise be enlarged. */
  closeUp: boolean;
};

/** The tiles of one zoom, numbered as cells are. */
type Tiles = Set<number>;

export const centrePolyline = memoizeSteps(function* (line: readonly LinePoint[]): Steps<string> {
  yield* distancesAlong.inSteps(line);
  return yield* encodeLineInSteps(centrelineOf(line));
});

export const shapeAlong = (lines: (readonly LinePoint[])[], closeUp: boolean): PackShape => ({
  polylines: lines.map(centrePolyline),
  closeUp,
});

/** Adds the tiles that come within `reach` tile widths of a line's points. */
function* addAround(tiles: Tiles, line: LinePoint[], z: number, reach: number): Steps<void> {
  const across = 2 ** z;
  // One point mostly reaches the same rows of a column as the point before.
  const lastRows = new Map<number, number>();
  for (let i = 0; i < line.length; i++) {
    if (i % POINTS_AT_ONCE === 0) yield;
    const point = line[i];
    const x = mercatorX(point[1]) * across;
    const y = mercatorY(point[0]) * across;
    for (let column = Math.floor(x - reach); column < x + reach; column++) {
      const half = Math.sqrt(reach ** 2 - Math.max(0, column - x, x - column - 1) ** 2);
      const first = Math.max(0, Math.floor(y - half));
      const last = Math.min(across - 1, Math.floor(y + half));
      if (lastRows.get(column) === first * across + last) continue;
      lastRows.set(column, first * across + last);
      for (let row = first; row <= last; row++)
        tiles.add(((column + across) % across) * across + row);
    }
  }
}

export const centrelinesOf = memoizeSteps((polylines: string[]) =>
  mapInSteps(polylines, decodeLine, 1),
);
const tilesByZoom = memoize<string[], Tiles[]>(() => []);

function* tilesAlong(polylines: string[], z: number): Steps<Tiles> {
  const tiles: Tiles = new Set();
  for (const line of yield* centrelinesOf.inSteps(polylines)) {
    const worldM = 360 * METRES_PER_DEGREE * Math.cos(centreOf(boundsOf(line)).lat * RADIANS);
    const tileM = worldM / 2 ** z;
    if (z === CLOSEST_LINE_ZOOM && tileM < SMALLEST_TILE_M) continue;
    // The zoom just above the cells' is passed through quickly, so away from the line it is enlarged.
    const corridorM = z > CELL_ZOOM || z === CELL_ZOOM - 1 ? 0 : PACK_CORRIDOR_M;
    yield* addAround(tiles, line, z, Math.max(HALF_SCREEN_TILES, corridorM / tileM));
  }
  return tiles;
}

function spanOf(
  { south, west, north, east }: Bounds,
  z: number,
): Record<'x' | 'y' | 'columns' | 'rows', number> {
  const { x, y } = tileAt({ lat: north, lon: west }, z);
  const last = tileAt({ lat: south, lon: east }, z);
  return { x, y, columns: ((last.x - x + 2 ** z) % 2 ** z) + 1, rows: last.y - y + 1 };
}

function* tilesOver(box: Bounds, z: number): Steps<Tiles> {
  const { x, y, columns, rows } = spanOf(box, z);
  const tiles: Tiles = new Set();
  const [across, margin] = [2 ** z, Number(z <= BOX_MARGIN_ZOOM)];
  for (let column = x - margin; column < x + columns + margin; column++) {
    yield;
    for (let row = Math.max(0, y - margin); row < Math.min(across, y + rows + margin); row++) {
      tiles.add(((column + across) % across) * across + row);
    }
  }
  return tiles;
}

function* tilesAt(shape: PackShape, z: number): Steps<Tiles> {
  if ('box' in shape) return yield* tilesOver(shape.box, z);
  return (tilesByZoom(shape.polylines)[z] ??= yield* tilesAlong(shape.polylines, z));
}

export function isTooLarge(box: Bounds): boolean {
  const { columns, rows } = spanOf(box, CELL_ZOOM);
  return box.east - box.west > 180 || columns * rows > MAX_CELLS;
}

export function* cellsInSteps(shape: PackShape): Steps<ReadonlySet<Cell>> {
  const cells =
    'box' in shape && isTooLarge(shape.box) ? undefined : yield* tilesAt(shape, CELL_ZOOM);
  if (cells && cells.size <= MAX_CELLS) return cells;
  throw new Refusal('too_large', 'This is too much for one pack. Download it in parts.');
}

export const cellsOf = memoize((shape: PackShape) => finish(cellsInSteps(shape)));

/** A pack's tiles, far zooms first, so that a download that is cut short covers all of it. */
export function* tileKeysOf(shape: PackShape, layers: readonly MapLayer[]): Steps<TileKey[]> {
  const closestZoom = !shape.closeUp
    ? CELL_ZOOM
    : 'box' in shape
      ? CELL_ZOOM + 1
      : CLOSEST_LINE_ZOOM;
  const cells = yield* cellsInSteps(shape);
  const keys: TileKey[] = [];
  for (let z = FARTHEST_ZOOM; z <= closestZoom; z++) {
    const tiles = ascending(z === CELL_ZOOM ? cells : yield* tilesAt(shape, z));
    yield* countInSteps(tiles.length, (i) => {
      for (const layer of layers) keys.push(`${layer}/${z}/${tiles[i] >>> z}/${tiles[i] % 2 ** z}`);
    });
  }
  return keys;
}
