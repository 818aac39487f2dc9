import { create } from 'zustand';
import type { Reminders, Telephone } from '@dustline/mobile/src/platform/safety';
import type { Signals } from '@dustline/mobile/src/platform/signals';
import { simulatedSettings } from './systemSettings';

const SPOKEN_MS_PER_LETTER = 20;

export const useSignalLog = create<{ entries: { kind: string; text: string }[] }>(() => ({
  entries: [],
}));

export function logSignal(kind: string, text: string): void {
  useSignalLog.setState(({ entries }) => ({ entries: [...entries.slice(-500), { kind, text }] }));
}

/** Writes down what a phone would sound or show. */
export const loggedSignals: Signals = {
  haptic() {},
  speak(phrase) {
    logSignal('speech', phrase);
    return new Promise((resolve) => setTimeout(resolve, phrase.length * SPOKEN_MS_PER_LETTER));
  },
  stopSpeaking() {},
  startAlarm: () => logSignal('alarm', 'on'),
  stopAlarm: () => logSignal('alarm', 'off'),
  allowNotifications: () => simulatedSettings.open('notifications').then(() => true),
  notify: async ({ title, body }) => logSignal('notification', `${title}: ${body}`),
  async dismissNotification() {},
  async dismissAllNotifications() {},
};

/** A closed tab shows nothing, and an open one is reminded by the app itself. */
export const loggedReminders: Reminders = {
  schedule: async (reminder) => (reminder.at ? undefined : loggedSignals.notify(reminder)),
  async cancel() {},
  onAnswer() {},
};

export const loggedTelephone: Telephone = {
  async dial(number) {
    logSignal('dialler', number);
    return true;
  },
  async text(numbers, message) {
    logSignal('text', `${numbers.join(', ')}: ${message}`);
    return true;
  },
};
