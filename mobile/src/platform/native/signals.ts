import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';
import type { Signals } from '../signals';
import { reportError } from './crashReports';
import { ALARM_VIBRATION_MS, followSiren, nativeNotifications } from './notifications';
import { siren, speak, stopSpeaking } from './sound';

const HAPTICS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const nativeSignals: Signals = {
  haptic: (kind) => void HAPTICS[kind]().catch(reportError),
  speak,
  stopSpeaking,
  startAlarm() {
    Vibration.vibrate(ALARM_VIBRATION_MS, true);
    void siren.start();
    followSiren(true).catch(reportError);
  },
  stopAlarm() {
    Vibration.cancel();
    siren.stop();
    void followSiren(false);
  },
  allowNotifications: () => nativeNotifications.allowNotifications().catch(() => false),
  notify: (notification) => nativeNotifications.notify(notification).catch(reportError),
  dismissNotification: (id) => nativeNotifications.dismissNotification(id).catch(reportError),
  dismissAllNotifications: () => nativeNotifications.dismissAllNotifications().catch(reportError),
};
