import { create } from 'zustand';
import { distanceM } from '@dustline/core/geo/point';
import type { Place, PlaceKind } from '@dustline/core/schemas/place';

const MAX_MARKS = 40;

/** A place that the server found, or a position that the rider pasted. */
export type FoundPlace = Omit<Place, 'kind'> & { kind: PlaceKind | 'position' };

interface PlaceState {
  /** The places marked on the map. The first is the one that the rider asked to see. */
  marked: readonly FoundPlace[];
}

export const usePlaceStore = create<PlaceState>(() => ({ marked: [] }));

/** Marks a place, and the nearest of those that were listed with it. */
export function markPlace(chosen: FoundPlace, listed: readonly FoundPlace[] = []): void {
  const distinct = new Map([chosen, ...listed].map((place) => [place.id, place]));
  const marked = [...distinct.values()].sort((a, b) => distanceM(a, chosen) - distanceM(b, chosen));
  usePlaceStore.setState({ marked: marked.slice(0, MAX_MARKS) });
}

export const clearPlaceMarks = (): void => usePlaceStore.setState({ marked: [] });
