import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import type { LocationAccess } from '@dustline/mobile/src/platform/location';
import type { Hindrances } from '@dustline/mobile/src/platform/systemSettings';
import type { RideOptions } from './rideFixes';

/** What the browser's stand-ins offer to the tests, as `window.dustline`. */
export interface DevControls {
  place(at: LatLon): Promise<void>;
  /** Rides in real time. */
  ride(line: LinePoint[], options: RideOptions): void;
  /** Delivers a whole ride's fixes at once, stamped a second apart, and stops at its end. */
  fastForward(line: LinePoint[], options: RideOptions): Promise<void>;
  setLocationAccess(access: LocationAccess): void;
  setHindrances(changed: Partial<Hindrances>): void;
  setConnected(connected: boolean): void;
  setWifi(wifi: boolean): void;
  setFreeBytes(bytes: number): void;
  /** As if another app had opened this file in Dustline. */
  openFile(name: string, text: string): void;
  /** Where a place is in the window, on the map in front. */
  pixelOf(at: LatLon): { x: number; y: number };
  /** Moves the map in front as a rider's hand would. */
  showArea(points: LatLon[]): void;
  /** Speech, alarms, notifications and shared text, oldest first. */
  signals(): { kind: string; text: string }[];
}

declare global {
  var dustline: DevControls;
}
