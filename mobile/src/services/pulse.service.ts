import type { Fix } from '@dustline/core/geo/fix';
import { phone } from '../platform/phone';

/** A part of the app that runs outside React for as long as a rider is signed in. */
export interface Feature {
  /** Loads the rider's state from the phone. It never waits on the network. */
  open?(): Promise<void> | void;
  /** Stops work and clears memory at sign-out, while the token still holds. */
  close?(): Promise<void> | void;
  /** Fixes from the background task: in order, never repeated, one batch at a time. */
  onFixes?(fixes: Fix[]): Promise<void> | void;
  /** Checks deadlines, because timers stop with the screen off. Calls may overlap. */
  tick?(now: number): Promise<void> | void;
}

let running: readonly Feature[] = [];

/** One feature's fault must not stop another's recording or SOS. */
async function runEach(
  features: readonly Feature[],
  step: (feature: Feature) => Promise<void> | void,
): Promise<void> {
  await Promise.all(
    features.map(async (feature) => {
      try {
        await step(feature);
      } catch (error) {
        phone().reportError(error);
      }
    }),
  );
}

export async function openFeatures(features: readonly Feature[]): Promise<void> {
  for (const feature of features) await runEach([feature], () => feature.open?.());
  running = features;
}

export async function closeFeatures(): Promise<void> {
  const features = [...running].reverse();
  running = [];
  for (const feature of features) await runEach([feature], () => feature.close?.());
}

export const passFixes = (fixes: Fix[]): Promise<void> =>
  runEach(running, (feature) => feature.onFixes?.(fixes));

/** Driven by fixes, socket messages, changes of connectivity and a timer. */
export const tick = (now = Date.now()): Promise<void> =>
  runEach(running, (feature) => feature.tick?.(now));
