import { Refusal } from '@dustline/core/api/errors';
import type { Cell } from '@dustline/core/map/cells';
import type { TileRequest } from '@dustline/region/tiles/draw/content';
import type { ServerContext } from '../config/context';
import { findPlacesIn } from '../models/cellPlaces.model';

/** Each tile, or no bytes where the phone's own is still right. */
export function changedTiles(
  { region, caller }: ServerContext,
  version: string,
  wanted: { key: TileRequest; digest?: string }[],
): Promise<Uint8Array[]> {
  // While servers are being replaced, a phone must not keep an old tile under the new version.
  if (version !== region.info.version) {
    throw new Refusal('unavailable', 'The server’s map has just changed. Try again.');
  }
  return Promise.all(
    wanted.map(async ({ key, digest }) =>
      digest && digest === (await region.tiles.digest(key, caller))
        ? new Uint8Array()
        : region.tiles.image(key, caller),
    ),
  );
}

export function placesInCells(
  { db, places, queues, caller }: ServerContext,
  cells: Cell[],
): Promise<string> {
  places.refuseUnlessLoaded();
  return queues.corridors.run(caller, () => findPlacesIn(db, cells));
}

export async function weighSamples(
  { region, caller }: ServerContext,
  tiles: TileRequest[],
  cells: Cell[],
): Promise<{ tileBytes: number[]; cellBytes: number }> {
  const [cellBytes, ...images] = await Promise.all([
    region.roads.blockBytes(cells, caller),
    ...tiles.map((tile) => region.tiles.image(tile, caller)),
  ]);
  return { tileBytes: images.map(({ length }) => length), cellBytes };
}
