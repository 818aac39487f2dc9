import { createStore, type StoreApi } from 'zustand';
import { distanceM } from '@dustline/core/geo/point';
import type { Place, PlaceKind } from '@dustline/core/schemas/place';

const MAX_MARKS = 40;

/** A place that the server found, or a position that the rider pasted. */
export type FoundPlace = Omit<Place, 'kind'> & { kind: PlaceKind | 'position' };

export interface PlaceState {
  /** The places marked on the map. The first is the one that the rider asked to see. */
  marked: readonly FoundPlace[];
}

export const createPlaceStore = (): StoreApi<PlaceState> =>
  createStore<PlaceState>(() => ({ marked: [] }));

export function nearestMarks(chosen: FoundPlace, listed: readonly FoundPlace[]): FoundPlace[] {
  const distinct = new Map([chosen, ...listed].map((place) => [place.id, place]));
  const marked = [...distinct.values()].sort((a, b) => distanceM(a, chosen) - distanceM(b, chosen));
  return marked.slice(0, MAX_MARKS);
}
