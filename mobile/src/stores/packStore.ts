import { createStore, type StoreApi } from 'zustand';
import type { MapLayer } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import type { Remedy } from '../utils/errors';

export interface Pack {
  id: string;
  /** The route as last seen, which may since have been deleted. */
  route: Pick<Route, 'id' | 'name' | 'color' | 'updatedAt'>;
  /** An event's route gets a new id when it is changed, so its pack follows the event. */
  eventId?: string;
  /** The centreline that the pack was made round, as an encoded polyline. */
  polyline: string;
  layers: MapLayer[];
  /** An estimate until the pack is complete. */
  bytes: number;
  /** Of its roads and places. Absent until those are on the phone. */
  regionVersion?: string;
  /** Every part has been read back from the disk. */
  complete: boolean;
  routeChanged: boolean;
}

export interface PackProgress {
  fraction?: number;
  /** Why the last try stopped. Another follows by itself. */
  failure?: string;
  remedy?: Remedy;
}

export interface PackState {
  /** Newest first. A route keeps its old pack until the one that replaces it is complete. */
  packs: Pack[];
  progress: Record<string, PackProgress | undefined>;
}

export const createPackStore = (): StoreApi<PackState> =>
  createStore<PackState>(() => ({ packs: [], progress: {} }));
