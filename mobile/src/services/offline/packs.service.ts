import type { StoreApi } from 'zustand';
import { Refusal } from '@dustline/core/api/errors';
import type { LinePoint } from '@dustline/core/geo/point';
import { encodeLine } from '@dustline/core/geo/polyline';
import { centrelineOf } from '@dustline/core/offline/centreline';
import type { MapLayer } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import type { Pack, PackProgress, PackState } from '../../stores/packStore';
import { explainError, remedyFor } from '../../utils/errors';
import { createJob } from '../runtime/job.service';
import { downloadPack, type DownloadNeeds } from './packDownload.service';
import { estimatePack, type PackEstimate } from './packEstimate.service';
import { packFolder, tilesOf } from './packList.service';
import { followRoutes, labelOf, type RouteNeeds } from './packRoutes.service';

export interface Packs {
  store: StoreApi<PackState>;
  estimatePack(line: readonly LinePoint[]): Promise<PackEstimate>;
  /** Begins a download, which goes on by itself through lost signal and restarts. */
  startPack(route: Route, layers: MapLayer[], bytes: number): Promise<void>;
  /** Tries the unfinished packs now, and says whether they all got through. */
  resumePacks(): Promise<boolean>;
  /** Cancels a pack's download if need be, and removes the tiles that no other pack shares. */
  removePack(pack: Pack): Promise<void>;
}

export function createPacks(needs: DownloadNeeds & RouteNeeds): Packs {
  const { runtime, storage, disk, packList, packRoads, tileFiles, tileCache } = needs;
  const { store, packs } = packList;
  /** Packs on their way out, which must not be taken up again meanwhile. */
  const leaving = new Set<string>();
  let downloadingId: string | undefined;

  const report = (id: string, patch: PackProgress): void =>
    store.setState(({ progress }) => ({
      progress: { ...progress, [id]: { ...progress[id], ...patch } },
    }));

  async function removePack(pack: Pack): Promise<void> {
    leaving.add(pack.id);
    if (downloadingId === pack.id) await downloads.interrupt();
    await tileCache
      .withTilesAtRest(async () => {
        // First, so that even a full disk has room for the shorter list.
        await storage.erase(packFolder(pack));
        await packList.changePacks((all) => all.filter(({ id }) => id !== pack.id));
        const isPinned = await packList.pinnedTiles();
        await tileFiles.remove(tilesOf(pack).filter((key) => !isPinned(key)));
      })
      .finally(() => leaving.delete(pack.id));
  }

  /** One at a time, oldest first. A pack that fails holds up no other. */
  async function downloadUnfinished(signal: AbortSignal): Promise<void> {
    let failure: string | undefined;
    for (const { id } of [...packs()].reverse()) {
      const pack = packs().find((other) => other.id === id);
      if (signal.aborted || !pack || pack.complete || leaving.has(id)) continue;
      downloadingId = id;
      try {
        await downloadPack(needs, pack, signal, (patch) => report(id, patch));
        const [newer, ...older] = packs().slice(packs().findIndex((other) => other.id === id));
        for (const old of older) if (old.route.id === newer.route.id) await removePack(old);
      } catch (error) {
        failure = signal.aborted ? undefined : explainError(error, runtime);
        report(id, { failure, remedy: remedyFor(error) });
      }
      downloadingId = undefined;
    }
    if (failure) throw new Refusal('unavailable', failure);
  }

  /** Sends a pack whose roads cannot be read back to be downloaded, before a ride relies on it. */
  async function checkRoads(): Promise<void> {
    for (const pack of packs()) {
      if (pack.complete && !(await packRoads.read(pack)))
        await packList.changePack(pack.id, { complete: false });
    }
  }

  const downloads = createJob(runtime, downloadUnfinished);
  createJob(runtime, () => followRoutes(needs), {
    isWanted: () => packs().length > 0,
    restMs: () => 0,
  });
  runtime.add({ start: () => void runtime.attempt(checkRoads), stop: downloads.interrupt });

  return {
    store,
    estimatePack: (line) => estimatePack(needs, line),
    async startPack(route, layers, bytes) {
      const replaced = packs().find((pack) => pack.route.id === route.id);
      await disk.requireRoom(Math.max(0, bytes - (replaced?.bytes ?? 0)));
      const pack: Pack = {
        id: runtime.newId(),
        route: labelOf(route),
        polyline: encodeLine(centrelineOf(route.geometry)),
        layers,
        bytes,
        complete: false,
        routeChanged: false,
      };
      await packList.changePacks((others) => [pack, ...others]);
      void downloads.run();
    },
    resumePacks: downloads.run,
    removePack,
  };
}
