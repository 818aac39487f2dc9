import * as Notifications from 'expo-notifications';
import { REMINDER_BUTTONS, type ReminderAnswer, type Reminders } from '../safety';
import { createChannels, RIDE_CHANNEL } from './notifications';

const CATEGORY = 'reminder';

// In front, since a closed app would not run, and the rider must see whether the server heard.
const ACTIONS = Object.entries(REMINDER_BUTTONS).map(([identifier, buttonTitle]) => ({
  identifier,
  buttonTitle,
  options: { opensAppToForeground: true },
}));

let listening: Notifications.EventSubscription | undefined;

export const nativeReminders: Reminders = {
  async schedule({ id, title, body, at, about }) {
    await createChannels();
    await Notifications.setNotificationCategoryAsync(CATEGORY, ACTIONS);
    const buttons = about ? { categoryIdentifier: CATEGORY, data: { about } } : {};
    const channelId = RIDE_CHANNEL;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive', ...buttons },
      trigger: at
        ? { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: at }
        : { channelId },
    });
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  onAnswer(listener) {
    const hear = (response: Notifications.NotificationResponse | null): void => {
      const about = response?.notification.request.content.data?.about;
      const button = response?.actionIdentifier ?? '';
      if (typeof about !== 'string' || !(button in REMINDER_BUTTONS)) return;
      Notifications.clearLastNotificationResponse();
      listener({ about, button: button as ReminderAnswer['button'] });
    };
    listening?.remove();
    listening = Notifications.addNotificationResponseReceivedListener(hear);
    hear(Notifications.getLastNotificationResponse());
  },
};
