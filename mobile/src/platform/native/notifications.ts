import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { Signals } from '../signals';
import type { Hindrances } from '../systemSettings';

const SIREN = 'siren.wav';
/** The patch to expo-notifications makes this channel an alarm, which sounds on a muted phone. */
const SOS_CHANNEL = 'sos';
export const RIDE_CHANNEL = 'ride';

export const ALARM_VIBRATION_MS = [0, 700, 300, 700, 300];

const urgentById = new Map<string, Parameters<Signals['notify']>[0]>();
let hasRested = false;

// In front, the app shows each alert itself; the list keeps it for later.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: false,
    shouldShowList: true,
    // Android plays the app's own siren at media volume, which may be off.
    shouldPlaySound: Platform.OS === 'android' && urgentById.has(request.identifier),
    shouldSetBadge: false,
  }),
});

/** Android needs its channels before it will even ask for permission; iOS ignores them. */
export const createChannels = (): Promise<unknown> =>
  Promise.all([
    Notifications.setNotificationChannelAsync(SOS_CHANNEL, {
      name: 'SOS alerts',
      importance: Notifications.AndroidImportance.MAX,
      sound: SIREN,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: ALARM_VIBRATION_MS,
    }),
    Notifications.setNotificationChannelAsync(RIDE_CHANNEL, {
      name: 'Ride notices',
      importance: Notifications.AndroidImportance.HIGH,
    }),
  ]);

export async function notificationAccess(): Promise<Hindrances['notifications']> {
  const { granted, canAskAgain, status, ios } = await Notifications.getPermissionsAsync();
  if (!granted || status !== 'granted') return canAskAgain && !granted ? 'askable' : 'blocked';
  const channels = await Promise.all(
    [SOS_CHANNEL, RIDE_CHANNEL].map((id) => Notifications.getNotificationChannelAsync(id)),
  );
  const isMuted = channels.some(
    (channel) =>
      channel && (channel.importance < Notifications.AndroidImportance.DEFAULT || !channel.sound),
  );
  return isMuted || ios?.allowsSound === false ? 'quiet' : 'allowed';
}

export const nativeNotifications: Pick<
  Signals,
  'allowNotifications' | 'notify' | 'dismissNotification' | 'dismissAllNotifications'
> = {
  async allowNotifications() {
    await createChannels();
    const { granted } = await Notifications.getPermissionsAsync();
    // Android answers a request only once the app is in front, even if it has nothing to ask.
    if (granted || AppState.currentState === 'background') return granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async notify(notification) {
    const { id, title, body, urgent } = notification;
    urgentById.delete(id);
    if (urgent) {
      urgentById.set(id, notification);
      hasRested = false;
    }
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: urgent ? SIREN : true,
        interruptionLevel: urgent ? 'timeSensitive' : 'active',
      },
      trigger: { channelId: urgent ? SOS_CHANNEL : RIDE_CHANNEL },
    });
  },
  dismissNotification(id) {
    urgentById.delete(id);
    return Notifications.dismissNotificationAsync(id);
  },
  dismissAllNotifications() {
    urgentById.clear();
    return Notifications.dismissAllNotificationsAsync();
  },
};

/** A notification sounds once, so Android posts the SOS again after each rest of the siren. */
export async function followSiren(isRinging: boolean): Promise<void> {
  const latest = [...urgentById.values()].at(-1);
  if (!isRinging) hasRested = true;
  else if (Platform.OS === 'android' && hasRested && latest)
    await nativeNotifications.notify(latest);
}
