import * as Notifications from 'expo-notifications';
import type { Signals } from '../signals';

const SIREN = 'siren.wav';

export const ALARM_VIBRATION_MS = [0, 700, 300, 700, 300];

// In front, the app shows each alert itself; the list keeps it for later.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android needs its channels before it will even ask for permission; iOS ignores them. */
export const createChannels = (): Promise<unknown> =>
  Promise.all([
    Notifications.setNotificationChannelAsync('sos', {
      name: 'SOS alerts',
      importance: Notifications.AndroidImportance.MAX,
      sound: SIREN,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: ALARM_VIBRATION_MS,
    }),
    Notifications.setNotificationChannelAsync('ride', {
      name: 'Ride notices',
      importance: Notifications.AndroidImportance.HIGH,
    }),
  ]);

export const nativeNotifications: Pick<
  Signals,
  'allowNotifications' | 'notify' | 'dismissNotification'
> = {
  async allowNotifications() {
    await createChannels();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async notify({ id, title, body, urgent }) {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: urgent ? SIREN : true,
        interruptionLevel: urgent ? 'timeSensitive' : 'active',
      },
      trigger: { channelId: urgent ? 'sos' : 'ride' },
    });
  },
  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
};
