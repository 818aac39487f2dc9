import type { Fix } from '@dustline/core/geo/fix';
import type { LatLon } from '@dustline/core/geo/point';
import { SECOND_MS } from '@dustline/core/time';
import {
  canLocate,
  type LocationAccess,
  type LocationSource,
} from '@dustline/mobile/src/platform/location';
import type { App } from '@dustline/mobile/src/services/session/app.service';
import type { UntimedFix } from '../phone/rideFixes';
import { HAS_TOOLS, TOOLS_URL, useDeviceStore } from './deviceStore';

const APPROXIMATE_ACCURACY_M = 2000;
const FAST_FORWARD_BATCH = 5;

const watchers = new Set<(fix: Fix) => void>();
let app: App | undefined;
let journey: Iterator<UntimedFix> | undefined;
let fixesPerSecond = 1;
let fastForwarding = false;

async function emit(readings: UntimedFix[]): Promise<void> {
  const { access, tracking, gpsTime } = useDeviceStore.getState();
  const firstT = Math.max(Date.now(), gpsTime + SECOND_MS);
  const fixes = readings.map((reading, i) => ({
    ...reading,
    t: firstT + i * SECOND_MS,
    ...(access === 'approximate' && { accuracyM: APPROXIMATE_ACCURACY_M }),
  }));
  const latest = fixes[fixes.length - 1];
  useDeviceStore.setState({ position: readings.at(-1), gpsTime: latest.t });
  if (!canLocate(access)) return;
  if (tracking) await app?.receiveFixes(fixes);
  for (const watcher of watchers) watcher(latest);
}

function nextReading(): UntimedFix | [] {
  const step = journey?.next();
  if (step && !step.done) return step.value;
  const { position } = useDeviceStore.getState();
  return position ? { ...position, speedKmh: 0, headingDeg: undefined } : [];
}

async function startInTown(): Promise<void> {
  const town: LatLon = await (await fetch(`${TOOLS_URL}/start`)).json();
  if (!useDeviceStore.getState().position) await place(town);
}

/** Stands in for the location task too. */
export function startGps(receiver: App): void {
  app = receiver;
  if (HAS_TOOLS) startInTown().catch(console.warn);
  setInterval(() => {
    const readings = fastForwarding
      ? []
      : Array.from({ length: fixesPerSecond }).flatMap(nextReading);
    if (readings.length > 0) void emit(readings);
  }, SECOND_MS);
}

/** Moves the rider through these readings, or stops them where they are. */
export function follow(readings?: Iterator<UntimedFix>, timesRealSpeed = 1): void {
  journey = readings;
  fixesPerSecond = timesRealSpeed;
}

export function place({ lat, lon }: LatLon): Promise<void> {
  follow();
  return emit([{ lat, lon, accuracyM: 5, speedKmh: 0 }]);
}

export async function fastForward(readings: UntimedFix[]): Promise<void> {
  follow();
  fastForwarding = true;
  for (let i = 0; i < readings.length; i += FAST_FORWARD_BATCH) {
    await emit(readings.slice(i, i + FAST_FORWARD_BATCH));
    // Lets React draw between batches, as it would on a ride.
    await new Promise((resolve) => setTimeout(resolve));
  }
  fastForwarding = false;
}

export function setLocationAccess(access: LocationAccess): void {
  useDeviceStore.setState({ access });
  void app?.current.getState().session?.position.reconcileGps();
}

export const simulatedLocation: LocationSource = {
  access: async () => useDeviceStore.getState().access,
  async requestAccess() {
    useDeviceStore.setState({ access: 'precise' });
    return 'precise';
  },
  async watch(listener) {
    watchers.add(listener);
    return () => watchers.delete(listener);
  },
  startTracking: async () => void useDeviceStore.setState({ tracking: true }),
  stopTracking: async () => void useDeviceStore.setState({ tracking: false }),
  isTracking: async () => useDeviceStore.getState().tracking,
};
