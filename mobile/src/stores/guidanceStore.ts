import { create } from 'zustand';
import type { Leg } from '@dustline/core/api/routing';
import type { Journey } from '@dustline/core/navigation/journey';
import type { Outlook } from '@dustline/core/navigation/outlook';
import type { Route } from '@dustline/core/schemas/route';

export interface GuidanceState {
  /** Present for as long as navigation is on, and `outlook` with it. */
  journey?: Journey;
  outlook?: Outlook;
  /** Absent when the rider is only being led to a place. */
  route?: Route;
  /** What the detour's way was built from. */
  leg?: Leg;
  /** Why the detour has no way, once routing has been tried. */
  wayProblem?: string;
  /** Whether the stations along the route are known. */
  fuelData: 'unknown' | 'partial' | 'complete';
  signalLost: boolean;
  northUp: boolean;
}

export const useGuidanceStore = create<GuidanceState>(() => ({
  fuelData: 'unknown',
  signalLost: false,
  northUp: false,
}));

export const useIsNavigating = (): boolean => useGuidanceStore(({ journey }) => !!journey);
