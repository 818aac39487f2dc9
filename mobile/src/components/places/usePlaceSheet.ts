import { useState } from 'react';
import type { LatLon } from '@dustline/core/geo/point';
import type { PassedPoint } from '@dustline/core/planner/edits';
import { useSession, type Session } from '../../hooks/useSession';
import { type FoundPlace } from '../../stores/placeStore';
import { titleOf } from './placeKinds';

/** What a screen does with a place that the rider picks. */
export interface PlaceActions {
  onShow: (place: FoundPlace) => void;
  onAddWaypoint?: (place: PassedPoint) => void;
}

export interface PlaceSheetProps {
  /** Taken as the sheet opens, so that rows do not move under the thumb. */
  origin?: LatLon & { isRider: boolean };
  /** Marks the place, with any others listed beside it, and moves the map there. */
  show: (place: FoundPlace, listed?: readonly FoundPlace[]) => void;
  addWaypoint?: (place: FoundPlace) => void;
  close: () => void;
}

export function currentOrigin(session: Session): PlaceSheetProps['origin'] {
  const { fix } = session.position.store.getState();
  const at = fix ?? session.map.store.getState().viewport?.centre;
  return at && { lat: at.lat, lon: at.lon, isRider: !!fix };
}

/** Opens a sheet of places, and closes it when the rider picks one. */
export function usePlaceSheet({ onShow, onAddWaypoint }: PlaceActions): {
  open: () => void;
  sheet?: PlaceSheetProps;
} {
  const session = useSession();
  const [opened, setOpened] = useState<Pick<PlaceSheetProps, 'origin'>>();
  const close = (): void => setOpened(undefined);
  return {
    open: () => setOpened({ origin: currentOrigin(session) }),
    sheet: opened && {
      ...opened,
      close,
      show(place, listed) {
        session.places.markPlace(place, listed);
        close();
        onShow(place);
      },
      addWaypoint:
        onAddWaypoint &&
        ((place) => {
          close();
          onAddWaypoint({ lat: place.lat, lon: place.lon, name: titleOf(place), atM: place.atM });
        }),
    },
  };
}
