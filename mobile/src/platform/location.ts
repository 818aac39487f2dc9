import type { Fix } from '@dustline/core/geo/fix';

/** `askable` can still prompt; `blocked` needs the system's settings; `off` is the master switch. */
export type LocationAccess = 'precise' | 'approximate' | 'askable' | 'blocked' | 'off';

export const canLocate = (access?: LocationAccess): boolean =>
  access === 'precise' || access === 'approximate';

export interface LocationSource {
  access(): Promise<LocationAccess>;
  /** Prompts, or opens the system's settings where a prompt cannot help. */
  requestAccess(): Promise<LocationAccess>;
  /** Fixes for the screen only; they stop in the background. */
  watch(listener: (fix: Fix) => void): Promise<() => void>;
  /** Starts the task that hands fixes to the app, with the screen on or off. */
  startTracking(notice: { title: string; body: string }): Promise<void>;
  stopTracking(): Promise<void>;
  isTracking(): Promise<boolean>;
}
