import { gpxFileName, routeToGpx, tripToGpx } from '@dustline/core/gpx/export';
import { routeToGarminGpx } from '@dustline/core/gpx/garmin';
import { thinRoute, thinTrip } from '@dustline/core/gpx/thin';
import { tripAsRoute } from '@dustline/core/gpx/tripRoute';
import type { Route } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import type { Basics } from '../basics';
import type { Landmarks } from './landmarks.service';
import type { Library } from './library.service';

export type RouteForm = 'rte' | 'trk' | 'garmin';

export function createGpx({
  phone,
  notices,
  rider,
  library,
  landmarks,
}: Basics & { library: Library; landmarks: Landmarks }) {
  async function share(name: string, gpx: string, thinned: boolean): Promise<void> {
    await phone.exchange.shareFile(gpxFileName(name), gpx, 'gpx');
    if (thinned)
      notices.showNotice('The file was thinned to 50,000 points or fewer. Its shape is the same.');
  }

  return {
    saveTripAsRoute: async (trip: Trip) =>
      library.saveCopy(tripAsRoute(trip, rider().defaultColor)),
    async exportRoute(bare: Route, form: RouteForm): Promise<void> {
      const route = landmarks.withLandmarks(bare);
      const fitted = form === 'garmin' ? route : thinRoute(route);
      const gpx = form === 'garmin' ? routeToGarminGpx(fitted) : routeToGpx(fitted, form);
      await share(route.name, gpx, fitted !== route);
    },
    async exportTrip(trip: Trip): Promise<void> {
      const fitted = thinTrip(trip);
      await share(trip.name, tripToGpx(fitted), fitted !== trip);
    },
  };
}
