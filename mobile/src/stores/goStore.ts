import { createStore, type StoreApi } from 'zustand';
import type { LatLon } from '@dustline/core/geo/point';
import type { WayTo } from '@dustline/core/planner/waysTo';

interface GoState {
  /** The unsaved route that leads to a place, and is found afresh when the rider leaves it. */
  ride?: {
    routeId: string;
    to: LatLon & { name: string };
    style: WayTo['style'];
    /** The route that the home map showed before. */
    shownBeforeId?: string;
  };
}

export const createGoStore = (): StoreApi<GoState> => createStore(() => ({}));
