import { strToU8, Zip, ZipDeflate } from 'fflate';
import { accountApi } from '@dustline/core/api/account';
import type { Refusal } from '@dustline/core/api/errors';
import { gpxFileName, routeToGpx, tripToGpx } from '@dustline/core/gpx/export';
import type { LibraryItem } from '@dustline/core/schemas/library';
import { phone } from '../../platform/phone';
import { useLibraryStore } from '../../stores/libraryStore';
import { hasUnsavedWork, usePlannerStore } from '../../stores/plannerStore';
import { currentRider } from '../../stores/sessionStore';
import { api } from '../api.service';
import { loadRoute, loadTrip } from '../library/library.service';
import { requireServer } from '../offline/reach.service';
import { clearViewedTiles } from '../offline/tileCache.service';
import { draftAsRoute } from '../planner/planner.service';
import { recordedTrip } from '../recording/recording.service';
import { signOut, syncAccount } from './session.service';
import { eraseRider } from '../storage.service';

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

function addItem(add: AddFile, folder: string, item: LibraryItem, gpx: string): void {
  const stem = `${folder}/${gpxFileName(item.name).replace(/\.gpx$/, '')} ${item.id.slice(0, 8)}`;
  add(`${stem}.gpx`, gpx);
  add(`${stem}.json`, JSON.stringify(item));
}

function addUnsaved(add: AddFile): void {
  const ride = recordedTrip();
  if (ride) addItem(add, 'unsaved', ride, tripToGpx(ride));
  const draft = usePlannerStore.getState();
  const route = hasUnsavedWork(draft) && draftAsRoute(draft.name || 'Draft');
  if (route) addItem(add, 'unsaved', route, routeToGpx(route));
}

/** Shares a zip, and says whether the server could add its part. */
export async function exportAllData(): Promise<'everything' | 'phone only'> {
  const synced = await requireServer().then(syncAccount, () => false);
  const held = await requireServer()
    .then(() => api(accountApi.exportData))
    .catch(() => undefined);
  const { routes, trips } = useLibraryStore.getState();
  const bytes = await zipOf(async (add) => {
    add('account.json', JSON.stringify({ ...held, user: currentRider() }, null, 2));
    for (const { id } of routes) {
      const route = await loadRoute(id);
      if (route) addItem(add, 'routes', route, routeToGpx(route));
    }
    for (const { id } of trips) {
      const trip = await loadTrip(id);
      if (trip) addItem(add, 'trips', trip, tripToGpx(trip));
    }
    addUnsaved(add);
  });
  await phone().exchange.shareFile('dustline-data.zip', bytes, 'zip');
  return synced && held ? 'everything' : 'phone only';
}

export const accountExists = (): Promise<boolean> =>
  api(accountApi.exists, { params: { id: currentRider().id } });

/** Clears the phone only once the server has confirmed that the account is gone. */
export async function deleteAccount(): Promise<void> {
  const { id } = currentRider();
  await api(accountApi.remove).catch(async (error: Refusal) => {
    // An earlier try may have got through with its answer lost, or another phone was first.
    if (error.code !== 'unauthorized' || (await accountExists())) throw error;
  });
  await signOut();
  await eraseRider(id);
  // Tiles tell where the rider went, and those of their packs are now in nobody's.
  await clearViewedTiles();
  await phone().exchange.forgetSharedFiles();
}
