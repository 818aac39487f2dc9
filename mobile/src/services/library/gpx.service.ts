import type { StoreApi } from 'zustand';
import { Refusal } from '@dustline/core/api/errors';
import { gpxFileName, routeToGpx, tripToGpx } from '@dustline/core/gpx/export';
import { importGpx, type GpxImport } from '@dustline/core/gpx/import';
import { checkGpxLimit } from '@dustline/core/gpx/limits';
import { thinRoute, thinTrip } from '@dustline/core/gpx/thin';
import { tripAsRoute } from '@dustline/core/gpx/tripRoute';
import { createQueue } from '@dustline/core/queue';
import type { Route } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import type { IncomingFile } from '../../platform/storage';
import { createImportStore, type ImportState } from '../../stores/importStore';
import type { Basics } from '../basics';
import type { Library } from './library.service';

const LONG_FILE_BYTES = 500_000;
const WORK_SLICE_MS = 100;

export interface Gpx {
  store: StoreApi<ImportState>;
  /** Saves all of a file's routes, or none. */
  importFile(file: IncomingFile): Promise<GpxImport & { saved: Route[] }>;
  saveTripAsRoute(trip: Trip): Promise<Route>;
  exportRoute(route: Route, form: 'rte' | 'trk'): Promise<void>;
  exportTrip(trip: Trip): Promise<void>;
}

export async function bytesOf(file: IncomingFile): Promise<Uint8Array> {
  checkGpxLimit('bytes', file.size);
  return file.readBytes().catch(() => {
    throw new Refusal('unavailable', 'That file would not open. Save it to the phone first.');
  });
}

export function createGpx({
  phone,
  runtime,
  notices,
  rider,
  library,
}: Basics & { library: Library }): Gpx {
  const store = createImportStore();
  const enqueue = createQueue();

  function showProgress(fileName: string, fraction: number): Promise<void> {
    store.setState({ progress: { fileName, fraction } });
    return runtime.pause();
  }

  async function readFile(file: IncomingFile): Promise<GpxImport> {
    if (file.size > LONG_FILE_BYTES) await showProgress(file.name, 0);
    const steps = importGpx(await bytesOf(file), file.name, rider().defaultColor);
    for (let sliceStart = runtime.now(); ;) {
      const step = steps.next();
      if (step.done) return step.value;
      if (runtime.now() - sliceStart < WORK_SLICE_MS) continue;
      await showProgress(file.name, step.value);
      sliceStart = runtime.now();
    }
  }

  async function share(name: string, gpx: string, thinned: boolean): Promise<void> {
    await phone.exchange.shareFile(gpxFileName(name), gpx, 'gpx');
    if (thinned)
      notices.showNotice('The file was thinned to 50,000 points or fewer. Its shape is the same.');
  }

  return {
    store,
    importFile: (file) =>
      enqueue(async () => {
        try {
          const found = await readFile(file);
          const { createdAt, updatedAt } = library.newIdentity();
          const saved = found.routes.map((route) => ({
            ...route,
            ...library.newIdentity(),
            createdAt,
            updatedAt,
          }));
          await library.saveItems(saved);
          return { ...found, saved };
        } finally {
          store.setState({ progress: undefined });
        }
      }),
    saveTripAsRoute: async (trip) => library.saveCopy(tripAsRoute(trip, rider().defaultColor)),
    async exportRoute(route, form) {
      const fitted = thinRoute(route);
      await share(route.name, routeToGpx(fitted, form), fitted !== route);
    },
    async exportTrip(trip) {
      const fitted = thinTrip(trip);
      await share(trip.name, tripToGpx(fitted), fitted !== trip);
    },
  };
}
