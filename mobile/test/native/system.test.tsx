import { act, renderHook } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { useBackButton } from '../../src/hooks/useBackButton';
import { nativePhone } from '../../src/platform/native/nativePhone';
import { installPhone } from '../../src/platform/phone';
import { boot, receiveTrackedFixes } from '../../src/services/boot.service';
import { closeFeatures, openFeatures } from '../../src/services/pulse.service';
import { useLocationStore } from '../../src/stores/locationStore';

const fixAt = (t: number) => ({ t, lat: 42, lon: 1, accuracyM: 5 });
const enter = (state: 'active' | 'background') =>
  act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));

beforeAll(() => {
  installPhone(nativePhone);
  return boot();
});

test('with the screen off, services hear every fix and nothing is drawn until it is on', async () => {
  const drawn: unknown[] = [];
  const heard = jest.fn();
  renderHook(() => drawn.push(useLocationStore(({ fix }) => fix?.t)));
  useLocationStore.subscribe(heard);
  await enter('background');
  for (const t of [1, 2, 3]) await act(() => receiveTrackedFixes([fixAt(t)]));
  expect([heard.mock.calls.length, drawn]).toEqual([3, [undefined]]);
  await enter('active');
  await act(() => receiveTrackedFixes([fixAt(4)]));
  expect(drawn).toEqual([undefined, 3, 4]);
});

test('the location task ends although a tick is still waiting for the network', async () => {
  const tick = jest.fn(() => new Promise<void>(() => {}));
  await openFeatures([{ tick }]);
  await receiveTrackedFixes([fixAt(5)]);
  expect(tick).toHaveBeenCalled();
  await closeFeatures();
});

test('fixes carry on when the phone’s clock is set back by minutes', async () => {
  const onFixes = jest.fn();
  const now = Date.now();
  const earlier = now - 600_000;
  await openFeatures([{ onFixes }]);
  await receiveTrackedFixes([fixAt(now)]);
  await receiveTrackedFixes([fixAt(earlier)]);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(earlier);
  await receiveTrackedFixes([fixAt(earlier), fixAt(earlier)]);
  clock.mockRestore();
  expect(onFixes.mock.calls).toEqual([[[fixAt(now)]], [[fixAt(earlier)]]]);
  expect(useLocationStore.getState().fix?.t).toBe(earlier);
});

test('Android’s back button stays with what opened last, however often the rest is drawn', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const closed: string[] = [];
  const sheet = renderHook(() => useBackButton(() => closed.push('sheet')));
  renderHook(() => useBackButton(() => closed.push('SOS page')));
  sheet.rerender({});
  listen.mock.lastCall?.[1]({} as any);
  expect(closed).toEqual(['SOS page']);
});
