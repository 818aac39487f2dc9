import { createStore, type StoreApi } from 'zustand';
import type { PackShape } from '@dustline/core/offline/packShape';
import type { MapLayer } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import type { Remedy } from '../utils/errors';

/** What a pack is for, as last seen. It may since have been deleted. */
export interface PackSubject {
  kind: 'route' | 'collection' | 'event' | 'area';
  id: string;
  name: string;
  color?: Route['color'];
}

/** A shared copy never changes, so its id is enough. */
export type RouteVersion = Pick<Route, 'id'> & Partial<Pick<Route, 'updatedAt'>>;

export interface PackPlan {
  subject: PackSubject;
  shape: PackShape;
  /** Those of the subject's routes that are known to run along the shape's centrelines. */
  routes: RouteVersion[];
}

export interface PackOrder extends PackPlan {
  layers: MapLayer[];
  /** An estimate until the pack is complete. */
  bytes: number;
  wifiOnly: boolean;
}

/** A block whose roads, heights and places are on the phone. */
export interface HeldBlock {
  regionVersion: string;
  digest: string;
  bytes: number;
}

export interface Pack extends PackOrder {
  id: string;
  blocks: Record<number, HeldBlock | undefined>;
  /** It still has the first release's one file of roads, and lists of fuel and food. */
  hasCorridor?: boolean;
  /** The region that it was last made whole for. */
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

interface PackState {
  /** Newest first. A subject keeps its old pack until the one that replaces it is complete. */
  packs: Pack[];
  progress: Record<string, PackProgress | undefined>;
  hasWifi: boolean;
  /** Maps outline what the packs cover. */
  showsCoverage: boolean;
}

export const createPackStore = (): StoreApi<PackState> =>
  createStore(() => ({ packs: [], progress: {}, hasWifi: false, showsCoverage: false }));
