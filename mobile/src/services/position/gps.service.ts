import type { StoreApi } from 'zustand';
import type { Fix } from '@dustline/core/geo/fix';
import { createQueue } from '@dustline/core/queue';
import { SECOND_MS } from '@dustline/core/time';
import { canLocate } from '../../platform/location';
import type { PositionState } from '../../stores/positionStore';
import type { Basics } from '../basics';

const ACCESS_CHECK_MS = 5 * SECOND_MS;
const TRACKING_NOTICE = {
  title: 'Dustline is following your ride',
  body: 'Your location is in use for recording, navigation or sharing.',
};

export function createGps(
  { phone: { location }, runtime }: Basics,
  store: StoreApi<PositionState>,
  onWatched: (fix: Fix) => void,
) {
  const needers = new Set<string>();
  const enqueue = createQueue();
  let hasStarted = false;
  let stopWatching: (() => void) | undefined;

  /** Brings the watch and the task into line with the permission and with who needs them. */
  const reconcileGps = (): Promise<void> =>
    enqueue(async () => {
      const access = await location.access();
      const usable = canLocate(access) && !runtime.signal.aborted;
      const needed = needers.size > 0 && !runtime.signal.aborted;
      if (usable) stopWatching ??= await location.watch(onWatched);
      else {
        stopWatching?.();
        stopWatching = undefined;
      }

      const wasTracking = await location.isTracking();
      // Android refuses a start from the background, and revives a task there without its service,
      // so each return to the front starts it again.
      if (usable && needed) {
        await location
          .startTracking(TRACKING_NOTICE)
          .catch((error) => wasTracking || runtime.reportError(error));
      }
      if (!needed && wasTracking) await location.stopTracking();
      store.setState({ access, tracking: usable && (await location.isTracking()) });
    });

  runtime.add({
    // Only now is it known who still needs a task that was left running.
    start() {
      hasStarted = true;
      return reconcileGps();
    },
    // The quick settings switch location on and off without the app leaving the front.
    everyMs: ACCESS_CHECK_MS,
    tick: async () => (await location.access()) !== store.getState().access && reconcileGps(),
    stop: reconcileGps,
  });

  return {
    reconcileGps,
    /** The background task runs while any feature needs it. */
    async needTracking(feature: string, needed: boolean): Promise<void> {
      if (needed === needers.has(feature)) return;
      if (needed) needers.add(feature);
      else needers.delete(feature);
      if (hasStarted && !runtime.signal.aborted) await reconcileGps();
    },
    /** Asks for location if the app lacks it, and says whether fixes can now be had. */
    async askForLocation(): Promise<boolean> {
      const access = await location.requestAccess();
      await reconcileGps();
      return canLocate(access);
    },
  };
}
