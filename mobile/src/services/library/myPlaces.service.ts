import { format } from 'date-fns/format';
import { Refusal } from '@dustline/core/api/errors';
import { distanceM } from '@dustline/core/geo/point';
import { gpxFileName, landmarksToGpx } from '@dustline/core/gpx/export';
import { LANDMARK_KINDS } from '@dustline/core/landmarks/kinds';
import { digestFields } from '@dustline/core/library/merge';
import type { SavedPlace } from '@dustline/core/schemas/savedPlace';
import { SECOND_MS } from '@dustline/core/time';
import type { Alerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';
import type { Position } from '../position/position.service';
import type { Library } from './library.service';

const SAME_SPOT_M = 10;
const NOTICE_MS = 4 * SECOND_MS;
const FILE_NAME = 'My places';

type PlaceDetails = Pick<SavedPlace, 'lat' | 'lon' | 'name' | 'symbol' | 'note'>;

export function createMyPlaces(
  needs: Basics & { library: Library; position: Position; alerts: Alerts },
) {
  const { phone, runtime, library, position, alerts } = needs;

  /** `before` is the saved place as it was when the rider began to edit it. */
  const savePlace = (details: PlaceDetails, before?: SavedPlace): Promise<void> => {
    const place: SavedPlace = { ...details, kind: 'place', ...library.newIdentity() };
    if (!before) return library.saveItem(place);
    const { id, createdAt, updatedAt } = before;
    return library.saveItem(
      { ...place, id, createdAt },
      { updatedAt, fields: digestFields(before) },
    );
  };

  return {
    savePlace,
    /** Saves where the rider is, to be named later. */
    async markSpot(): Promise<void> {
      const fix = position.freshFix();
      if (!fix) throw new Refusal('unavailable', 'No GPS position, so nothing was marked.');
      const isNew = library.store
        .getState()
        .places.every((place) => distanceM(place, fix) > SAME_SPOT_M);
      const name = `Marked ${format(runtime.now(), 'd MMM, HH:mm')}`;
      if (isNew)
        await savePlace({ lat: fix.lat, lon: fix.lon, name, symbol: LANDMARK_KINDS.other.symbol });
      const title = isNew ? 'Spot marked' : 'Already marked';
      alerts.raise(
        { kind: 'guidance', title, detail: 'It is in My places', speech: title },
        NOTICE_MS,
      );
    },
    exportPlaces: () =>
      phone.exchange.shareFile(
        gpxFileName(FILE_NAME),
        landmarksToGpx(FILE_NAME, library.store.getState().places),
        'gpx',
      ),
  };
}
