import type { Fix } from '@dustline/core/geo/fix';
import type { LocationAccess } from '../platform/location';
import { createRideStore } from './displayStore';

interface LocationState {
  access?: LocationAccess;
  fix?: Fix;
  /** When `fix` was taken, by the phone's clock, which may differ from the GPS's. */
  fixAt?: number;
  /** The background task is running, so the app stays alive with the screen off. */
  tracking: boolean;
}

export const useLocationStore = createRideStore<LocationState>(() => ({ tracking: false }));
