import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { watchPositionAsync } from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import { AppState, Platform, Vibration } from 'react-native';
import { nativeClock, runDueTimers } from '../../src/platform/native/clock';
import { nativeDisplay } from '../../src/platform/native/display';
import { nativeLocation } from '../../src/platform/native/location';
import { nativeSignals as signals } from '../../src/platform/native/signals';

// As ExpoKeepAwakeManager.kt: the tags outlive the window, and only the first sets its flag.
const mockAwake = { tags: new Set(), window: { isOn: false } as { isOn: boolean } | undefined };
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag: string) {
    mockAwake.window!.isOn ||= mockAwake.tags.size === 0;
    mockAwake.tags.add(tag);
  },
  async deactivateKeepAwake(tag: string) {
    mockAwake.window!.isOn &&= mockAwake.tags.size > 1 || !mockAwake.tags.has(tag);
    mockAwake.tags.delete(tag);
  },
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));
jest.useFakeTimers();

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function enter(state: 'active' | 'background') {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([, listener], i) => results[i].value.remove.mock.lastCall || listener(state));
  await pass();
}

test('the watch is made anew after an error and on each return, and only one ever runs', async () => {
  const { mock } = jest.mocked(watchPositionAsync);
  const running = () =>
    Promise.all(mock.results.map(async ({ value }) => !(await value).remove.mock.lastCall));
  const heard = jest.fn();
  await enter('active');
  const stop = await nativeLocation.watch(heard);
  mock.calls.at(-1)![2]!('Location unavailable');
  await pass(2000);
  expect(await running()).toEqual([false, true]);

  await enter('background');
  mock.calls.at(-1)![2]!('Location unavailable');
  await pass(60_000);
  await enter('active');
  mock.calls.at(-1)![1]({ timestamp: 1, coords: { latitude: 42 } } as any);
  expect(heard).toHaveBeenCalledWith(expect.objectContaining({ lat: 42 }));
  expect(await running()).toEqual([false, false, true]);

  stop();
  await enter('active');
  expect(await running()).toEqual([false, false, false]);
});

test('the cockpit stays awake in a new window, after the last was swiped away', async () => {
  const endDownload = nativeDisplay.keepAwake('ride-pack');
  const unmount = nativeDisplay.keepAwake('navigation');
  await enter('background');
  mockAwake.window = undefined;
  unmount();
  await pass();

  mockAwake.window = { isOn: false };
  const leave = nativeDisplay.keepAwake('navigation');
  endDownload();
  await enter('active');
  expect(mockAwake.window.isOn).toBe(true);
  leave();
  await pass();
  expect(mockAwake.window.isOn).toBe(false);
});

test('with Android’s timers stopped, a pause still ends at once, and a wait at the next fix', async () => {
  const ended: number[] = [];
  const wait = (ms: number) => nativeClock.after(ms, () => ended.push(ms));
  const [cancelFirst] = [100, 0, 300, 5000].map(wait);
  cancelFirst();
  for (const [run] of jest.mocked<any>(requestIdleCallback).mock.calls) run();
  expect(ended).toEqual([0]);

  jest.setSystemTime(Date.now() + 1000);
  runDueTimers();
  expect(ended).toEqual([0, 300]);
  await pass(5000);
  expect(ended).toEqual([0, 300, 5000]);
});

test.each([
  ['background', true, 0],
  ['background', false, 0],
  ['active', true, 0],
  ['active', false, 1],
] as const)(
  'in the state %s with notifications granted: %s, they are asked for %i times',
  async (state, granted, times) => {
    const request = jest.mocked(Notifications.requestPermissionsAsync).mockClear();
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted } as any);
    await enter(state);
    expect(await signals.allowNotifications()).toBe(granted || times > 0);
    expect(request).toHaveBeenCalledTimes(times);
  },
);

test('music is lowered for just as long as a phrase lasts, even one that cuts another off', async () => {
  let isLowered = false;
  const player = {
    volume: 1,
    play: () => (isLowered = true),
    pause: () => (isLowered = false),
    addListener: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValueOnce(player as any);
  const { calls } = jest.mocked(Speech.speak).mock;
  expect(setAudioModeAsync).not.toHaveBeenCalled();

  void signals.speak('Never begun');
  signals.stopSpeaking();
  void signals.speak('Gravel ahead');
  await pass();
  signals.stopSpeaking();
  void signals.speak('Turn left');
  (calls[0][1] as any).onStopped();
  await pass();
  expect([isLowered, calls.map(([phrase]) => phrase)]).toEqual([
    true,
    ['Gravel ahead', 'Turn left'],
  ]);
  (calls[1][1] as any).onDone();
  await pass();
  expect(isLowered).toBe(false);
  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
    [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' }],
  ]);

  // As AudioModule.kt does when a phone call that cut a loop off has ended.
  player.volume /= 2;
  player.play();
  player.addListener.mock.lastCall[1]({ playing: true });
  expect(isLowered).toBe(false);
  void signals.speak('Turn right');
  await pass();
  player.addListener.mock.lastCall[1]({ playing: true });
  expect([isLowered, player.volume]).toEqual([true, 1]);
});

test('where the siren cannot be heard, Android vibrates and sounds the SOS as an alarm at each ring', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    throw new Error('In a call');
  });
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  const { handleNotification } = jest.mocked(Notifications.setNotificationHandler).mock
    .lastCall![0]!;
  const soundsInFront = async (identifier: string) =>
    (await handleNotification({ request: { identifier } } as any)).shouldPlaySound;
  async function postsAfterRing() {
    signals.startAlarm();
    await pass();
    signals.stopAlarm();
    return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.length;
  }

  await signals.notify({ id: 'sos-1', title: 'SOS', body: 'Ana', urgent: true });
  expect([await soundsInFront('sos-1'), await soundsInFront('other')]).toEqual([true, false]);
  expect([await postsAfterRing(), await postsAfterRing()]).toEqual([1, 2]);
  await signals.notify({ id: 'sos-2', title: 'SOS', body: 'Pau', urgent: true });
  await signals.dismissNotification('sos-2');
  expect([await postsAfterRing(), await postsAfterRing()]).toEqual([3, 4]);
  await signals.dismissNotification('sos-1');
  expect(await postsAfterRing()).toBe(4);
  expect(vibrate).toHaveBeenCalledTimes(5);

  // The next rider's siren must not bring back an SOS of the one who signed out.
  await signals.notify({ id: 'sos-3', title: 'SOS', body: 'Ana', urgent: true });
  await signals.dismissAllNotifications();
  expect([await postsAfterRing(), await postsAfterRing()]).toEqual([5, 5]);
});
