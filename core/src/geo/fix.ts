import type { LatLon } from './point';

/** One reading of the phone's GPS. What the phone does not know is absent. */
export interface Fix extends LatLon {
  /** Epoch milliseconds of the reading. */
  t: number;
  accuracyM: number;
  ele?: number;
  speedKmh?: number;
  headingDeg?: number;
}
