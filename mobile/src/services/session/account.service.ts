import { strToU8, Zip, ZipDeflate } from 'fflate';
import { accountApi } from '@dustline/core/api/account';
import type { Refusal } from '@dustline/core/api/errors';
import { gpxFileName } from '@dustline/core/gpx/export';
import { isKnownKind, rulesOf } from '@dustline/core/library/kinds';
import { ITEM_KINDS, type LibraryItem } from '@dustline/core/schemas/library';
import { hasUnsavedWork } from '../../stores/plannerStore';
import type { Basics } from '../basics';
import type { Library } from '../library/library.service';
import { createLocalLibrary } from '../library/localLibrary.service';
import type { PackList } from '../offline/packList.service';
import type { TileCache } from '../offline/tileCache.service';
import type { Planner } from '../planner/planner.service';
import type { Recording } from '../recording/recording.service';
import { storedProfile, type RiderProfile } from './profile.service';

interface AccountNeeds extends Basics {
  profile: RiderProfile;
  library: Library;
  planner: Planner;
  recording: Recording;
  packList: PackList;
  tileCache: TileCache;
}

type AddFile = (path: string, text: string) => void;

/** Compresses each file as it comes, so that a large library is never in memory unpacked. */
async function zipOf(fill: (add: AddFile) => Promise<void>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  await fill((path, text) => {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    file.push(strToU8(text), true);
  });
  zip.end();
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function addItem(add: AddFile, folder: string, item: LibraryItem | undefined): void {
  if (!item) return;
  const stem = `${folder}/${gpxFileName(item.name).replace(/\.gpx$/, '')} ${item.id.slice(0, 8)}`;
  const gpx = rulesOf(item.kind).toGpx?.(item);
  if (gpx) add(`${stem}.gpx`, gpx);
  add(`${stem}.json`, JSON.stringify(item));
}

export function createAccount(needs: AccountNeeds) {
  const { phone, runtime, net, phoneStorage, rider, profile, library, planner, recording } = needs;
  const account = {
    /** Says whether both the profile and the library got through. */
    syncAccount: async () =>
      (await Promise.all([profile.syncProfile(), library.syncLibrary()])).every(Boolean),
    /** Shares a zip, and says whether the server could add its part. */
    async exportAllData(): Promise<'everything' | 'phone only'> {
      const synced = await net.requireServer().then(account.syncAccount, () => false);
      const held = await net.onlineApi(accountApi.exportData).catch(() => undefined);
      const bytes = await zipOf(async (add) => {
        add('account.json', JSON.stringify({ ...held, user: rider() }, null, 2));
        const packs = needs.packList
          .packs()
          .map(({ subject, shape }) => ({ ...subject, ...shape }));
        if (packs.length > 0) add('packs.json', JSON.stringify(packs, null, 2));
        for (const kind of ITEM_KINDS) {
          for (const { id } of library.store.getState()[`${kind}s`])
            addItem(add, `${kind}s`, await library.loadItem(kind, id));
        }
        const draft = planner.store.getState();
        addItem(add, 'unsaved', await recording.recordedTrip());
        if (hasUnsavedWork(draft))
          addItem(add, 'unsaved', planner.draftAsRoute(draft.name || 'Draft'));
      });
      await phone.exchange.shareFile('dustline-data.zip', bytes, 'zip');
      return synced && held ? 'everything' : 'phone only';
    },
    accountExists: () => net.api(accountApi.exists, { params: { id: rider().id } }),
    async deleteOnServer(): Promise<void> {
      await net.api(accountApi.remove).catch(async (error: Refusal) => {
        // An earlier try may have got through with its answer lost, or another phone was first.
        if (error.code !== 'unauthorized' || (await account.accountExists())) throw error;
      });
    },
    // Tiles tell where the rider went, and those of their packs are now in nobody's.
    eraseFromPhone: (riderId: string) =>
      phoneStorage.eraseRider(riderId).then(needs.tileCache.clearViewedTiles),
    /**
     * The id of an account on this phone that had the rider's address before. It was deleted from
     * another phone, or lost by the server, and only the rider knows which.
     */
    async findEarlierAccount(): Promise<string | undefined> {
      for (const id of await phoneStorage.riderIds()) {
        const kept = id !== rider().id && (await storedProfile(phoneStorage.ofRider(id)).load());
        if (kept && kept.rider.email === rider().email) return id;
      }
      return undefined;
    },
    /** Items keep their ids, so doing this again after a kill adds nothing twice. */
    async adoptEarlierAccount(riderId: string): Promise<void> {
      const earlier = createLocalLibrary({ runtime, storage: phoneStorage.ofRider(riderId) });
      await earlier.ready();
      for (const { version } of earlier.entries.values()) {
        const item = isKnownKind(version.kind) && (await earlier.read(version.id));
        if (item) await library.saveItem({ ...item, ownerId: rider().id });
      }
      await phoneStorage.eraseRider(riderId);
    },
  };
  return account;
}
