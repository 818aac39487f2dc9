import { act, render, renderHook } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { AppState, BackHandler, Platform } from 'react-native';
import { AppProvider } from '../../src/components/AppProvider';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useFeature } from '../../src/hooks/useSession';
import { nativeDisplay } from '../../src/platform/native/display';
import { RemoteKeys } from '../../src/platform/native/RemoteKeys';
import { seededApp } from '../support/seededApp';

const fixAt = (t: number) => ({ t, lat: 42, lon: 1, accuracyM: 5 });
const enter = (state: 'active' | 'background') =>
  act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));

test('with the screen off, services hear every fix and nothing is drawn until it is on', async () => {
  const { app, session } = await seededApp({ display: nativeDisplay });
  const drawn: unknown[] = [];
  const heard = jest.fn();
  renderHook(() => drawn.push(useFeature('position', ({ fix }) => fix?.t)), {
    wrapper: (props) => <AppProvider app={app} {...props} />,
  });
  session.position.onFixes(heard);

  await enter('background');
  for (const t of [1, 2, 3]) await act(() => app.receiveFixes([fixAt(t)]));
  expect([heard.mock.calls.length, drawn]).toEqual([3, [undefined]]);
  await enter('active');
  await act(() => app.receiveFixes([fixAt(4)]));
  expect(drawn).toEqual([undefined, 3, 4]);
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

test('a remote’s keys are named, listened for afresh after an arrow, and let go with the cockpit', () => {
  const calls: string[] = [];
  const listener = jest.mocked(useKeyEventListener).mockReturnValue({
    startListening: () => void calls.push('start'),
    stopListening: () => void calls.push('stop'),
  });
  const { unmount } = render(<RemoteKeys onKey={(code) => !!calls.push(code)} />);
  for (const key of ['87', 'ArrowUp', 'KeyM'])
    act(() => listener.mock.lastCall?.[0]({ key, eventType: 'press' }));
  unmount();
  expect(calls).toEqual(['start', 'NumpadAdd', 'ArrowUp', 'stop', 'start', 'KeyM', 'stop']);
});
