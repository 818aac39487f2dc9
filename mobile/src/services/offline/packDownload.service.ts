import { Refusal } from '@dustline/core/api/errors';
import type { TileKey } from '@dustline/core/offline/packTiles';
import type { Pack, PackProgress } from '../../stores/packStore';
import { inSlices } from '../runtime/inSlices';
import { tilesOf } from './packList.service';
import type { PackPlaces } from './packPlaces.service';
import type { PackRoads } from './packRoads.service';
import type { TileCache, TileNeeds } from './tileCache.service';

export interface DownloadNeeds extends TileNeeds {
  packRoads: PackRoads;
  packPlaces: PackPlaces;
  tileCache: TileCache;
}

/** Fetches what the disk lacks of a pack, so that it carries on after any kind of break. */
export async function downloadPack(
  {
    phone,
    runtime,
    map,
    disk,
    packList,
    packRoads,
    packPlaces,
    tileFiles,
    tileCache,
  }: DownloadNeeds,
  pack: Pack,
  signal: AbortSignal,
  report: (patch: PackProgress) => void,
): Promise<void> {
  await disk.requireRoom(0);
  const { version } = await map.refreshRegion(signal);
  report({ failure: undefined });
  if (pack.regionVersion !== version || !(await packRoads.read(pack))) {
    await packRoads.download(pack, signal);
    await packPlaces.download(pack, version, signal);
    await packList.changePack(pack.id, { regionVersion: version });
  }

  const keys = tilesOf(pack);
  async function checkTiles(): Promise<{ missing: TileKey[]; size: number }> {
    const missing: TileKey[] = [];
    let size = 0;
    await inSlices(runtime, keys, async (key) => {
      const tile = signal.aborted ? undefined : await tileFiles.inspect(key);
      if (tile?.version === version) size += tile.size;
      else missing.push(key);
    });
    return { missing, size };
  }

  const { missing } = await checkTiles();
  const onStored = (count: number): void =>
    report({ fraction: 1 - (missing.length - count) / keys.length });
  onStored(0);
  // A locked phone suspends the app, and the download with it.
  const letSleep = phone.display.keepAwake('ride-pack');
  await tileFiles.download(missing, version, signal, onStored).finally(letSleep);

  await tileCache.withTilesAtRest(async () => {
    const tiles = await checkTiles();
    const roads = await packRoads.read(pack);
    if (!roads || tiles.missing.length > 0) {
      throw new Refusal('unavailable', 'Part of the pack did not arrive whole.');
    }
    await packList.changePack(pack.id, { complete: true, bytes: tiles.size + roads.size });
  });
}
