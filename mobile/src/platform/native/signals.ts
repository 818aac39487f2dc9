import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { Vibration } from 'react-native';
import type { Signals } from '../signals';
import { reportError } from './crashReports';
import { ALARM_VIBRATION_MS, nativeNotifications } from './notifications';

const HAPTICS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

let siren: AudioPlayer | undefined;

// Speech shares this audio session, which sounds on silent and with the screen off.
setAudioModeAsync({
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
}).catch(reportError);

export const nativeSignals: Signals = {
  haptic: (kind) => void HAPTICS[kind]().catch(reportError),
  speak: (phrase) =>
    new Promise((resolve) => {
      const done = (): void => resolve();
      Speech.speak(phrase, { language: 'en', onDone: done, onStopped: done, onError: done });
    }),
  stopSpeaking: () => void Speech.stop().catch(reportError),
  startAlarm() {
    Vibration.vibrate(ALARM_VIBRATION_MS, true);
    try {
      // Otherwise each rest of the siren closes the audio session, and cuts speech off.
      siren ??= createAudioPlayer(require('../../../assets/siren.wav'), {
        keepAudioSessionActive: true,
      });
      siren.loop = true;
      siren.play();
    } catch (error) {
      // iOS can refuse to play during a phone call.
      reportError(error);
    }
  },
  stopAlarm() {
    Vibration.cancel();
    siren?.pause();
  },
  allowNotifications: () => nativeNotifications.allowNotifications().catch(() => false),
  notify: (notification) => nativeNotifications.notify(notification).catch(reportError),
  dismissNotification: (id) => nativeNotifications.dismissNotification(id).catch(reportError),
};
