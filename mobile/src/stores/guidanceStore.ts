import { createStore, type StoreApi } from 'zustand';
import type { Leg } from '@dustline/core/api/routing';
import type { Journey } from '@dustline/core/navigation/journey';
import type { Outlook } from '@dustline/core/navigation/outlook';
import type { RoutePois } from '@dustline/core/route/corridor';
import { SECOND_MS } from '@dustline/core/time';

export const SIGNAL_LOST_MS = 10 * SECOND_MS;

export interface GuidanceState {
  /** Present for as long as navigation is on, and `outlook` with it. */
  journey?: Journey;
  outlook?: Outlook;
  /** The app has restarted in mid-ride, and the journey is still being read. */
  isRestoring?: boolean;
  /** Epoch milliseconds by the phone's clock. */
  arrivalAt?: number;
  /** Absent when the rider is only being led to a place. */
  routeId?: string;
  /** What the detour's way was built from. */
  leg?: Leg;
  /** Why the detour has no way, once routing has been tried. */
  wayProblem?: string;
  /** The stations along the route, once they are known. */
  fuel?: RoutePois & { fromCache: boolean };
  hasSoughtFuel?: boolean;
  signalLost: boolean;
  northUp: boolean;
}

export const createGuidanceStore = (): StoreApi<GuidanceState> =>
  createStore(() => ({ signalLost: false, northUp: false }));
