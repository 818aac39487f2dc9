import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import type { Fix } from '@dustline/core/geo/fix';
import { SECOND_MS } from '@dustline/core/time';
import { colors } from '../../config/theme';
import type { LocationAccess, LocationSource } from '../location';

export const LOCATION_TASK = 'dustline-location';

// Below walking pace a GPS heading is noise.
const LEAST_HEADING_KMH = 3;
const UNKNOWN_ACCURACY_M = 9999;
const WATCH_RETRY_MS = 2 * SECOND_MS;

const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  // With GPS alone, Android would ask for Google's location help, and give no fixes if refused.
  mayShowUserSettingsDialog: false,
};

/** Android reports what it does not know as 0, and iOS as a negative number. */
const known = (value: number | null): number | undefined =>
  value === null || value < 0 || (value === 0 && Platform.OS === 'android') ? undefined : value;

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const speed = known(coords.speed);
  const speedKmh = speed === undefined ? undefined : speed * 3.6;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: known(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    ele: (coords.altitudeAccuracy ?? 0) < 0 ? undefined : coords.altitude || undefined,
    speedKmh,
    headingDeg: (speedKmh ?? 0) < LEAST_HEADING_KMH ? undefined : known(coords.heading),
  };
}

async function access(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

/** iOS ends a watch at any error, and sends one when the app goes to the background. */
async function watch(listener: (fix: Fix) => void): Promise<() => void> {
  let current: Promise<Location.LocationSubscription | void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function end(): void {
    clearTimeout(retry);
    void current?.then((subscription) => subscription?.remove());
    current = undefined;
  }

  function renew(): void {
    end();
    const onEnded = (): void => {
      if (current !== started || AppState.currentState === 'background') return;
      end();
      retry = setTimeout(renew, WATCH_RETRY_MS);
    };
    const started: typeof current = (current = Location.watchPositionAsync(
      EVERY_FIX,
      (location) => listener(toFix(location)),
      onEnded,
    ).catch(onEnded));
  }

  const returns = AppState.addEventListener('change', (state) => state === 'active' && renew());
  renew();
  return () => {
    returns.remove();
    end();
  };
}

export const nativeLocation: LocationSource = {
  access,
  async requestAccess() {
    const before = await access();
    // This rejects when the rider says no, which the answer below already tells.
    if (before === 'off' && Platform.OS === 'android')
      await Location.enableNetworkProviderAsync().catch(() => {});
    else if (before !== 'precise' && before !== 'askable') await Linking.openSettings();
    if ((await access()) === 'askable') await Location.requestForegroundPermissionsAsync();
    return access();
  },
  watch,
  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      ...EVERY_FIX,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: colors.accent,
      },
    }),
  stopTracking: () => Location.stopLocationUpdatesAsync(LOCATION_TASK),
  isTracking: () => Location.hasStartedLocationUpdatesAsync(LOCATION_TASK),
};
