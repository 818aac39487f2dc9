import { getBatteryLevelAsync } from 'expo-battery';
import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { sendSMSAsync } from 'expo-sms';
import { nativeBattery } from '../../src/platform/native/battery';
import { nativeReminders } from '../../src/platform/native/reminders';
import { nativeTelephone } from '../../src/platform/native/telephone';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })) }));

test('the dialler and a text are opened, and a device with neither says so', async () => {
  expect(await nativeTelephone.dial('000')).toBe(true);
  expect(openURL).toHaveBeenCalledWith('tel:000');
  expect(await nativeTelephone.text(['+376123456'], 'SOS')).toBe(true);
  expect(sendSMSAsync).toHaveBeenCalledWith(['+376123456'], 'SOS');
  jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('No messaging application'));
  expect(await nativeTelephone.text([], 'SOS')).toBe(false);
});

test.each([
  [0.5699999928, 57],
  [-1, undefined],
])('a battery level of %d is %p per cent', async (level, pct) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);
  expect(await nativeBattery.levelPct()).toBe(pct);
});

test('a reminder is left with the system, and its button is heard after a cold start', async () => {
  await nativeReminders.schedule({ id: 'r', title: 'Due', body: 'Check in', at: 2e12, about: 'a' });
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall!;
  const [category, [button]] = jest.mocked(Notifications.setNotificationCategoryAsync).mock
    .lastCall!;
  expect(request).toMatchObject({
    content: { categoryIdentifier: category },
    trigger: { type: 'date', date: 2e12 },
  });

  const heard = jest.fn();
  for (const actionIdentifier of [
    'expo.modules.notifications.actions.DEFAULT',
    button.identifier,
  ]) {
    const response = { actionIdentifier, notification: { request } };
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never);
    nativeReminders.onAnswer(heard);
  }
  expect(heard.mock.calls).toEqual([[{ about: 'a', button: 'check-in' }]]);
});
