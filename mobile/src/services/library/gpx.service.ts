import { Refusal } from '@dustline/core/api/errors';
import { gpxFileName, routeToGpx, tripToGpx } from '@dustline/core/gpx/export';
import { importGpx, type GpxImport, type UnsavedRoute } from '@dustline/core/gpx/import';
import { checkGpxLimit } from '@dustline/core/gpx/limits';
import { thinRoute, thinTrip } from '@dustline/core/gpx/thin';
import { tripAsRoute } from '@dustline/core/gpx/tripRoute';
import type { Route } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import { phone } from '../../platform/phone';
import type { IncomingFile } from '../../platform/storage';
import { useImportStore } from '../../stores/importStore';
import { showNotice } from '../../stores/noticeStore';
import { currentRider } from '../../stores/sessionStore';
import { newId } from '../../utils/ids';
import { createSerialQueue } from '../../utils/serialQueue';
import { saveRoutes } from './library.service';

const LONG_FILE_BYTES = 500_000;
const WORK_SLICE_MS = 100;

const inTurn = createSerialQueue();

function owned(route: UnsavedRoute): Route {
  const now = new Date().toISOString();
  return { ...route, id: newId(), ownerId: currentRider().id, createdAt: now, updatedAt: now };
}

/** Also leaves time for the screen and for fixes. */
function showProgress(fileName: string, fraction: number): Promise<void> {
  useImportStore.setState({ progress: { fileName, fraction } });
  return new Promise((resolve) => setTimeout(resolve));
}

export async function bytesOf(file: IncomingFile): Promise<Uint8Array> {
  checkGpxLimit('bytes', file.size);
  return file.readBytes().catch(() => {
    throw new Refusal('unavailable', 'That file would not open. Save it to the phone first.');
  });
}

async function readFile(file: IncomingFile): Promise<GpxImport> {
  if (file.size > LONG_FILE_BYTES) await showProgress(file.name, 0);
  const bytes = await bytesOf(file);
  const steps = importGpx(bytes, file.name, currentRider().defaultColor);
  for (let sliceStart = Date.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStart < WORK_SLICE_MS) continue;
    await showProgress(file.name, step.value);
    sliceStart = Date.now();
  }
}

/** Saves all of a file's routes, or none. */
export const importFile = (file: IncomingFile): Promise<GpxImport & { saved: Route[] }> =>
  inTurn(async () => {
    try {
      const found = await readFile(file);
      const saved = found.routes.map(owned);
      await saveRoutes(saved);
      return { ...found, saved };
    } finally {
      useImportStore.setState({ progress: undefined });
    }
  });

export async function saveTripAsRoute(trip: Trip): Promise<Route> {
  const route = owned(tripAsRoute(trip, currentRider().defaultColor));
  await saveRoutes([route]);
  return route;
}

async function share(name: string, gpx: string, thinned: boolean): Promise<void> {
  await phone().exchange.shareFile(gpxFileName(name), gpx, 'gpx');
  if (thinned) showNotice('The file was thinned to 50,000 points or fewer. Its shape is the same.');
}

export async function exportRoute(route: Route, form: 'rte' | 'trk'): Promise<void> {
  const fitted = thinRoute(route);
  await share(route.name, routeToGpx(fitted, form), fitted !== route);
}

export async function exportTrip(trip: Trip): Promise<void> {
  const fitted = thinTrip(trip);
  await share(trip.name, tripToGpx(fitted), fitted !== trip);
}
