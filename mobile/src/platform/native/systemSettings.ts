import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../systemSettings';
import { notificationAccess } from './notifications';

const ANDROID_PAGES = {
  batterySaver: 'android.settings.BATTERY_SAVER_SETTINGS',
  batteryOptimisation: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

export const nativeSystemSettings: SystemSettings = {
  read: async () => ({
    notifications: await notificationAccess(),
    batterySaver: await isLowPowerModeEnabledAsync(),
    batteryOptimisation: await isBatteryOptimizationEnabledAsync(),
  }),
  open: (setting) =>
    Platform.OS === 'android' && setting !== 'notifications'
      ? // Some makers leave a page out.
        Linking.sendIntent(ANDROID_PAGES[setting]).catch(() => Linking.openSettings())
      : Linking.openSettings(),
};
