import type { Fix } from '@dustline/core/geo/fix';
import { HOUR_MS } from '@dustline/core/time';
import type { LocationAccess } from '../platform/location';
import { phone } from '../platform/phone';
import { useLocationStore } from '../stores/locationStore';
import { createSerialQueue } from '../utils/serialQueue';
import { passFixes, type Feature } from './pulse.service';

type TrackingReason = 'recording' | 'navigation' | 'sharing' | 'sos';

const TRACKING_NOTICE = {
  title: 'Dustline is following your ride',
  body: 'Your location is in use for recording, navigation or sharing.',
};

const reasons = new Set<TrackingReason>();
const adjustInTurn = createSerialQueue();
const passInTurn = createSerialQueue();
let isOpen = false;
let stopWatching: (() => void) | undefined;

export const canLocate = (access?: LocationAccess): boolean =>
  access === 'precise' || access === 'approximate';

/** Passes each fix once and in order, and starts afresh when the GPS's or the phone's clock goes back. */
function createFixGate(): (fix: Fix) => boolean {
  let last = { t: 0, passedAt: 0 };
  return ({ t }) => {
    const now = Date.now();
    const passes = t > last.t || t < last.t - HOUR_MS / 2 || now < last.passedAt;
    if (passes) last = { t, passedAt: now };
    return passes;
  };
}

const isNewToScreen = createFixGate();
const isNewToFeatures = createFixGate();

function showFix(fix: Fix): void {
  if ((fix.lat === 0 && fix.lon === 0) || !isNewToScreen(fix)) return;
  useLocationStore.setState({ fix, fixAt: Math.min(fix.t, Date.now()) });
}

/** Brings the watch and the task into line with the permission and with who needs them. */
export const reconcileLocation = (): Promise<void> =>
  adjustInTurn(async () => {
    const { location, reportError } = phone();
    const access = await location.access();
    const usable = isOpen && canLocate(access);
    if (usable) stopWatching ??= await location.watch(showFix);
    else {
      stopWatching?.();
      stopWatching = undefined;
    }
    const wasTracking = await location.isTracking();
    // Android refuses a start from the background, and revives a task there without its service,
    // so each return to the front starts it again.
    if (usable && reasons.size > 0) {
      await location
        .startTracking(TRACKING_NOTICE)
        .catch((error) => wasTracking || reportError(error));
    }
    if (reasons.size === 0 && wasTracking) await location.stopTracking();
    useLocationStore.setState({ access, tracking: usable && (await location.isTracking()) });
  });

/** Asks for location if the app lacks it, and says whether fixes can now be had. */
export async function askForLocation(): Promise<boolean> {
  const access = await phone().location.requestAccess();
  await reconcileLocation();
  return canLocate(access);
}

/** The background task runs while any reason holds. */
export async function needTracking(reason: TrackingReason, needed: boolean): Promise<void> {
  if (needed === reasons.has(reason)) return;
  if (needed) reasons.add(reason);
  else reasons.delete(reason);
  if (isOpen) await reconcileLocation();
}

export const acceptFixes = (batch: Fix[]): Promise<void> =>
  passInTurn(async () => {
    const fixes = [...batch].sort((a, b) => a.t - b.t).filter(isNewToFeatures);
    if (fixes.length === 0) return;
    showFix(fixes[fixes.length - 1]);
    await passFixes(fixes);
  });

export const locationFeature: Feature = {
  open() {
    isOpen = true;
    return reconcileLocation();
  },
  close() {
    isOpen = false;
    reasons.clear();
    return reconcileLocation();
  },
};
