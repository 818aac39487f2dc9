import { Refusal } from '@dustline/core/api/errors';
import type { LinePoint } from '@dustline/core/geo/point';
import type { PackShape } from '@dustline/core/offline/packShape';
import type { Pack, PackOrder, PackProgress } from '../../stores/packStore';
import { explainError, remedyFor } from '../../utils/errors';
import { createJob } from '../runtime/job.service';
import { downloadPack, type DownloadNeeds } from './packDownload.service';
import { estimatePack } from './packEstimate.service';
import { coversLine, packFolder } from './packList.service';
import { createPackSubjects, type SubjectNeeds } from './packSubjects.service';

export function createPacks(needs: DownloadNeeds & SubjectNeeds) {
  const { phone, runtime, storage, disk, packList, blockFiles, tileFiles, tileCache } = needs;
  const { store, packs } = packList;
  const storedShowsCoverage = storage.document<boolean>('shows-coverage', { medium: 'key' });
  /** Packs on their way out, which must not be taken up again meanwhile. */
  const leaving = new Set<string>();
  let downloadingId: string | undefined;

  const packOf = (id?: string): Pack | undefined => packs().find((pack) => pack.id === id);
  const mayRun = ({ id, complete, wifiOnly }: Pack): boolean =>
    !complete && !leaving.has(id) && (!wifiOnly || phone.network.hasWifi());

  function followWifi(): void {
    const hasWifi = phone.network.hasWifi();
    if (hasWifi !== store.getState().hasWifi) store.setState({ hasWifi });
    if (!hasWifi && packOf(downloadingId)?.wifiOnly) void downloads.interrupt();
  }

  function report(id: string, patch: PackProgress): void {
    store.setState(({ progress }) => ({
      progress: { ...progress, [id]: { ...progress[id], ...patch } },
    }));
    followWifi();
  }

  /** Cancels a pack's download if need be, and removes what no other pack shares. */
  async function removePack(pack: Pack): Promise<void> {
    leaving.add(pack.id);
    if (downloadingId === pack.id) await downloads.interrupt();
    await tileCache
      .withTilesAtRest(async () => {
        // First, so that even a full disk has room for the shorter list.
        await storage.erase(packFolder(pack));
        await blockFiles.removeUnused(pack);
        await packList.changePacks((all) => all.filter(({ id }) => id !== pack.id));
        const isPinned = await packList.pinnedTiles();
        await tileFiles.remove((await packList.tilesOf(pack)).filter((key) => !isPinned(key)));
      })
      .finally(() => leaving.delete(pack.id));
  }

  /** One at a time, oldest first. A pack that fails holds up no other. */
  async function downloadUnfinished(signal: AbortSignal): Promise<void> {
    let failure: string | undefined;
    for (const { id } of [...packs()].reverse()) {
      const pack = packOf(id);
      if (signal.aborted || !pack || !mayRun(pack)) continue;
      downloadingId = id;
      try {
        await downloadPack(needs, pack, signal, (patch) => report(id, patch));
        const older = packs().slice(packs().findIndex((other) => other.id === id) + 1);
        for (const old of older)
          if (old.subject.id === packOf(id)?.subject.id) await removePack(old);
      } catch (error) {
        failure = signal.aborted ? undefined : explainError(error, runtime);
        report(id, { failure, remedy: remedyFor(error) });
      }
      downloadingId = undefined;
    }
    if (failure) throw new Refusal('unavailable', failure);
  }

  /** Sends a pack that has lost a file to be downloaded, before a ride relies on it. */
  async function checkBlocks(): Promise<void> {
    for (const { pack } of packs().length > 0 ? await blockFiles.findLost() : []) {
      if (packOf(pack.id)?.complete) await packList.changePack(pack.id, { complete: false });
    }
  }

  const downloads = createJob(runtime, downloadUnfinished, {
    isWanted: () => packs().some(mayRun),
    restMs: () => 0,
  });
  runtime.add({
    open: async () =>
      store.setState({
        hasWifi: phone.network.hasWifi(),
        showsCoverage: !!(await storedShowsCoverage.load()),
      }),
    start: () => void runtime.attempt(checkBlocks),
    tick: followWifi,
    stop: downloads.interrupt,
  });

  return {
    ...createPackSubjects(needs),
    store,
    estimatePack: (shape: PackShape) => estimatePack(needs, shape),
    /** Begins a download, which goes on by itself through lost signal and restarts. */
    async startPack(order: PackOrder, heldBytes = 0): Promise<void> {
      await disk.requireRoom(order.bytes - heldBytes);
      const pack: Pack = {
        ...order,
        id: runtime.newId(),
        blocks: {},
        complete: false,
        routeChanged: false,
      };
      await packList.changePacks((others) => [pack, ...others]);
      void downloads.run();
    },
    /** Tries the unfinished packs now, and says whether all that may run got through. */
    resumePacks: downloads.run,
    async stopWaitingForWifi({ id }: Pack): Promise<void> {
      await packList.changePack(id, { wifiOnly: false });
      void downloads.run();
    },
    removePack,
    /** Whether finished packs cover the whole of a line, which may be one point. */
    covers: (line: readonly LinePoint[]) => coversLine(packs(), line),
    async showCoverage(showsCoverage: boolean): Promise<void> {
      store.setState({ showsCoverage });
      await storedShowsCoverage.save(showsCoverage).catch(runtime.reportError);
    },
  };
}
