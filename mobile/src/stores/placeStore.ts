import { createStore, type StoreApi } from 'zustand';
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import type { Place, PlaceKind } from '@dustline/core/schemas/place';
import { landmarkKind, type LandmarkKind } from '@dustline/core/landmarks/kinds';
import type { Landmark } from '@dustline/core/schemas/route';
import { formatCoordinates } from '@dustline/core/text/coordinates';

const MAX_MARKS = 40;

/** Anything that has a place card. A rider's `id` is their own. */
export interface FoundPlace extends Omit<Place, 'kind'> {
  kind: PlaceKind | LandmarkKind | 'position' | 'rider';
  note?: string;
  /** Where the route on the map passes it. */
  atM?: number;
}

export const foundPosition = ({ lat, lon }: LatLon): FoundPlace => {
  const name = formatCoordinates({ lat, lon });
  return { id: name, name, kind: 'position', lat, lon };
};

export function foundLandmark(landmark: Landmark): FoundPlace {
  const { lat, lon, name, note } = landmark;
  return { id: `${lat} ${lon} ${name}`, kind: landmarkKind(landmark), lat, lon, name, note };
}

export const isSameSpot = (a: LatLon, b: LatLon): boolean => a.lat === b.lat && a.lon === b.lon;

interface PlaceState {
  /** The places marked on the map. The first is the one that the rider asked to see. */
  marked: readonly FoundPlace[];
}

export const createPlaceStore = (): StoreApi<PlaceState> => createStore(() => ({ marked: [] }));

export function nearestMarks(chosen: FoundPlace, listed: readonly FoundPlace[]): FoundPlace[] {
  const distinct = new Map([chosen, ...listed].map((place) => [place.id, place]));
  const marked = [...distinct.values()].sort((a, b) => distanceM(a, chosen) - distanceM(b, chosen));
  return marked.slice(0, MAX_MARKS);
}
