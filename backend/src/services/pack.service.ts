import { setMaxListeners } from 'node:events';
import { Refusal } from '@dustline/core/api/errors';
import { MAX_BUNDLE_TILES } from '@dustline/core/api/packs';
import type { Cell } from '@dustline/core/map/cells';
import type { Caller } from '@dustline/region/fairQueue';
import type { TileRequest } from '@dustline/region/tiles/draw/content';
import type { ServerContext } from '../config/context';
import { findPlacesIn } from '../models/cellPlaces.model';

/** Each of a call's tiles takes its own turn, and listens for the caller to go. */
function allowManyWaits(caller: Caller | undefined): void {
  if (caller?.signal) setMaxListeners(2 * MAX_BUNDLE_TILES, caller.signal);
}

/** Each tile, or no bytes where the phone's own is still right. */
export function changedTiles(
  { region, caller }: ServerContext,
  version: string,
  wanted: { key: TileRequest; digest?: string }[],
): Promise<Uint8Array[]> {
  // While servers are being replaced, a phone must not keep an old tile under the new version.
  if (version !== region.info.version) {
    throw new Refusal('conflict', 'The server’s map has just changed. Try again.');
  }
  allowManyWaits(caller);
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
  allowManyWaits(caller);
  const [cellBytes, ...images] = await Promise.all([
    region.roads.blockBytes(cells, caller),
    ...tiles.map((tile) => region.tiles.image(tile, caller)),
  ]);
  return { tileBytes: images.map(({ length }) => length), cellBytes };
}
