import { create } from 'zustand';
import type { Place, PlaceKind } from '@dustline/core/schemas/place';

/** A place that the server found, or a position that the rider pasted. */
export type FoundPlace = Omit<Place, 'kind'> & { kind: PlaceKind | 'position' };

interface PlaceState {
  /** The places marked on the map. The first is the one that the rider asked to see. */
  marked: readonly FoundPlace[];
}

export const usePlaceStore = create<PlaceState>(() => ({ marked: [] }));

export const markPlaces = (marked: readonly FoundPlace[]): void =>
  usePlaceStore.setState({ marked });

export const clearPlaceMarks = (): void => markPlaces([]);
