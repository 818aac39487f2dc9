import type { TileKey } from '@dustline/core/offline/packShape';
import type { Pack, PackProgress } from '../../stores/packStore';
import { inSlices } from '../runtime/inSlices';
import { notWhole } from './blockFiles.service';
import { blocksOf } from './packList.service';
import type { TileCache, TileNeeds } from './tileCache.service';

/** Of the whole download, about what its roads, heights and places take. */
const BLOCKS_SHARE = 0.15;

export interface DownloadNeeds extends TileNeeds {
  tileCache: TileCache;
}

/** Fetches what the disk lacks of a pack, so that it carries on after any kind of break. */
export async function downloadPack(
  { phone, runtime, map, disk, packList, blockFiles, tileFiles, tileCache }: DownloadNeeds,
  pack: Pack,
  signal: AbortSignal,
  report: (patch: PackProgress) => void,
): Promise<void> {
  await disk.requireRoom(0);
  const { version } = await map.refreshRegion(signal);
  report({ failure: undefined });

  const keys = await packList.tilesOf(pack);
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
  const lostBlocks = async (): Promise<number[]> =>
    (await blockFiles.findLost()).flatMap((lost) =>
      lost.pack.id === pack.id ? (lost.block ?? []) : [],
    );

  const [{ missing }, lost] = [await checkTiles(), await lostBlocks()];
  const allBlocks = blocksOf(pack.shape);
  const due = allBlocks.filter(
    ([block]) => pack.blocks[block]?.regionVersion !== version || lost.includes(block),
  );
  const reportLeft = (blocksLeft: number, tilesLeft: number): void =>
    report({
      fraction:
        1 -
        (BLOCKS_SHARE * blocksLeft) / allBlocks.length -
        ((1 - BLOCKS_SHARE) * tilesLeft) / keys.length,
    });

  let { blocks } = pack;
  if (!signal.aborted) reportLeft(due.length, missing.length);
  // A locked phone suspends the app, and the download with it.
  const letSleep = phone.display.keepAwake('ride-pack');
  try {
    for (const [i, block] of due.entries()) {
      const held = await blockFiles.download(pack, block, signal);
      blocks = { ...blocks, [block[0]]: { ...held, regionVersion: version } };
      await packList.changePack(pack.id, { blocks });
      reportLeft(due.length - i - 1, missing.length);
    }
    await tileFiles.download(missing, version, signal, (count) =>
      reportLeft(0, missing.length - count),
    );
  } finally {
    letSleep();
  }

  await tileCache.withTilesAtRest(async () => {
    const tiles = await checkTiles();
    if (tiles.missing.length > 0 || (await lostBlocks()).length > 0) throw notWhole();
    const bytes = Object.values(blocks).reduce((sum, held) => sum + (held?.bytes ?? 0), tiles.size);
    await packList.changePack(pack.id, {
      complete: true,
      regionVersion: version,
      bytes,
      hasCorridor: undefined,
    });
    if (pack.hasCorridor) await blockFiles.removeCorridor(pack);
    await blockFiles.removeUnused();
  });
}
