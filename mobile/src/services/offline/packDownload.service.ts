import { Refusal } from '@dustline/core/api/errors';
import type { TileKey } from '@dustline/core/offline/packTiles';
import { phone } from '../../platform/phone';
import { reportProgress, type Pack } from '../../stores/packStore';
import { inSlices } from '../../utils/inSlices';
import { refreshRegion } from '../map.service';
import { requireRoom } from './disk.service';
import { changePack, tilesOf } from './packList.service';
import { downloadPlaces } from './packPlaces.service';
import { downloadRoads, readRoads } from './packRoads.service';
import { withTilesAtRest } from './tileCache.service';
import { downloadTiles, inspectTile } from './tileFiles.service';

async function checkTiles(
  keys: TileKey[],
  version: string,
  signal: AbortSignal,
): Promise<{ missing: TileKey[]; size: number }> {
  const missing: TileKey[] = [];
  let size = 0;
  await inSlices(keys, async (key) => {
    const tile = signal.aborted ? undefined : await inspectTile(key);
    if (tile?.version === version) size += tile.size;
    else missing.push(key);
  });
  return { missing, size };
}

/** Fetches what the disk lacks of a pack, so that it carries on after any kind of break. */
export async function downloadPack(pack: Pack, signal: AbortSignal): Promise<void> {
  await requireRoom(0);
  const { version } = await refreshRegion(signal);
  reportProgress(pack.id, { failure: undefined });
  if (pack.regionVersion !== version || !(await readRoads(pack))) {
    await downloadRoads(pack, signal);
    await downloadPlaces(pack, version, signal);
    await changePack(pack.id, { regionVersion: version });
  }

  const keys = tilesOf(pack);
  const { missing } = await checkTiles(keys, version, signal);
  const onStored = (count: number): void =>
    reportProgress(pack.id, { fraction: 1 - (missing.length - count) / keys.length });
  onStored(0);
  // A locked phone suspends the app, and the download with it.
  const letSleep = phone().display.keepAwake('ride-pack');
  await downloadTiles(missing, version, signal, onStored).finally(letSleep);

  await withTilesAtRest(async () => {
    const tiles = await checkTiles(keys, version, signal);
    const roads = await readRoads(pack);
    if (!roads || tiles.missing.length > 0) {
      throw new Refusal('unavailable', 'Part of the pack did not arrive whole.');
    }
    await changePack(pack.id, { complete: true, bytes: tiles.size + roads.size });
  });
}
