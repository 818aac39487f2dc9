import { Refusal } from '@dustline/core/api/errors';
import { encodeLine } from '@dustline/core/geo/polyline';
import { centrelineOf } from '@dustline/core/offline/centreline';
import type { MapLayer } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import { phone } from '../../platform/phone';
import { reportProgress, usePackStore, type Pack } from '../../stores/packStore';
import { explainError, remedyFor } from '../../utils/errors';
import { newId } from '../../utils/ids';
import { createErrand, type Errand } from '../errand.service';
import { requireRoom } from './disk.service';
import { downloadPack } from './packDownload.service';
import {
  changePacks,
  closePackList,
  openPackList,
  packFolder,
  pinnedTiles,
  tilesOf,
} from './packList.service';
import { checkRoads, closeRoads } from './packRoads.service';
import { followRoutes, labelOf } from './packRoutes.service';
import { createTileKeeper, withTilesAtRest } from './tileCache.service';
import { removeTiles } from './tileFiles.service';
import type { Feature } from '../pulse.service';

let opened: { life: AbortController; downloads: Errand; keepTiles(now: number): void } | undefined;
let downloading: { packId: string; stop(): Promise<unknown> } | undefined;
let upkeep: Promise<void> | undefined;
/** Packs on their way out, which must not be taken up again meanwhile. */
const leaving = new Set<string>();

const packs = (): Pack[] => usePackStore.getState().packs;

/** Cancels a pack's download if need be, and removes the tiles that no other pack shares. */
export async function removePack(pack: Pack): Promise<void> {
  leaving.add(pack.id);
  if (downloading?.packId === pack.id) await downloading.stop();
  await withTilesAtRest(async () => {
    // First, so that even a full disk has room for the shorter list.
    await phone().files.remove(packFolder(pack));
    await changePacks((all) => all.filter(({ id }) => id !== pack.id));
    const pinned = await pinnedTiles();
    await removeTiles(tilesOf(pack).filter((key) => !pinned.has(key)));
  }).finally(() => leaving.delete(pack.id));
}

async function removeReplacedPacks(packId: string): Promise<void> {
  const [newer, ...older] = packs().slice(packs().findIndex(({ id }) => id === packId));
  for (const pack of older) if (pack.route.id === newer.route.id) await removePack(pack);
}

/** Gives the reason, if it failed. */
async function tryDownload(pack: Pack): Promise<string | undefined> {
  const attempt = new AbortController();
  const outcome = downloadPack(pack, attempt.signal)
    .then(() => removeReplacedPacks(pack.id))
    .then(
      () => undefined,
      (error) =>
        attempt.signal.aborted
          ? undefined
          : { failure: explainError(error), remedy: remedyFor(error) },
    );
  downloading = {
    packId: pack.id,
    stop() {
      attempt.abort();
      return outcome;
    },
  };
  const { failure, remedy } = (await outcome) ?? {};
  downloading = undefined;
  reportProgress(pack.id, { failure, remedy });
  return failure;
}

/** One at a time, oldest first. A pack that fails holds up no other. */
async function downloadUnfinished(signal: AbortSignal): Promise<void> {
  let failure: string | undefined;
  for (const { id } of [...packs()].reverse()) {
    const pack = packs().find((other) => other.id === id);
    if (signal.aborted || !pack || pack.complete || leaving.has(id)) continue;
    failure = (await tryDownload(pack)) ?? failure;
  }
  if (failure) throw new Refusal('unavailable', failure);
}

/** Tries the unfinished packs now, and says whether they all got through. */
export const resumePacks = async (): Promise<boolean> => opened?.downloads.run() ?? false;

/** Begins a download, which goes on by itself through lost signal and restarts. */
export async function startPack(route: Route, layers: MapLayer[], bytes: number): Promise<void> {
  const replaced = packs().find((pack) => pack.route.id === route.id);
  await requireRoom(Math.max(0, bytes - (replaced?.bytes ?? 0)));
  const pack: Pack = {
    id: newId(),
    route: labelOf(route),
    polyline: encodeLine(centrelineOf(route.geometry)),
    layers,
    bytes,
    complete: false,
    routeChanged: false,
  };
  await changePacks((others) => [pack, ...others]);
  void resumePacks();
}

const keepUp = (work: () => Promise<void>): Promise<void> =>
  (upkeep ??= work().finally(() => (upkeep = undefined)));

export const offlineFeature: Feature = {
  async open() {
    const life = new AbortController();
    const downloads = createErrand(downloadUnfinished);
    opened = { life, downloads, keepTiles: createTileKeeper(life.signal) };
    await openPackList();
    keepUp(checkRoads).catch(phone().reportError);
  },
  tick(now) {
    opened?.downloads.tick(now);
    opened?.keepTiles(now);
    return keepUp(followRoutes);
  },
  async close() {
    opened?.life.abort();
    opened?.downloads.stop();
    opened = undefined;
    await Promise.allSettled([downloading?.stop(), upkeep]);
    closeRoads();
    await closePackList();
  },
};
