import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { sessionValues } from '@dustline/dev/phone/seededSession';
import { at } from '../../../core/test/support/lines';
import { AppProvider } from '../../src/components/AppProvider';
import { CrashBoundary } from '../../src/components/CrashBoundary';
import { useJoinLinks } from '../../src/components/riders/RidersOverlay';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [[App]] = jest.requireMock('expo').registerRootComponent.mock.calls;
const session = () => App().props.app.current.getState().session;
const recordedTrip = () => session().recording.recordedTrip();
const [[taskName, runTask]] = jest.mocked<any>(defineTask).mock.calls;

const rider: any = {
  id: '6f1e5c1a-3b0e-4c57-9d55-0a4c1d2e3f40',
  displayName: 'Ana',
  units: 'km',
  voice: 'off',
  gradeThresholdPct: 12,
  safetyAccepted: true,
};

function locationAt(second: number, startedAt: number) {
  const { lat, lon } = at(0, second * 15);
  const coords = {
    latitude: lat,
    longitude: lon,
    accuracy: 4,
    speed: 15,
    heading: 0,
    altitude: 1200,
  };
  return { timestamp: startedAt + second * 1000, coords };
}

// One process lives through these steps in order, as it would on a phone.
test('the task alone starts the app on a locked phone, without signing the rider out', async () => {
  await AsyncStorage.multiSet(sessionValues(rider));
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValue(new Error('User interaction is not allowed'));

  await runTask({ data: null, error: { message: 'No fix' } });
  expect(taskName).toBe('dustline-location');
  expect(session().net.store.getState()).toMatchObject({ expired: false });
  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toContain('signed-in-rider');
});

test('with no screens, batches that are shuffled and overlap are recorded in order, once', async () => {
  await session().recording.startRecording();
  const startedAt = Date.now();
  const batch = (...seconds: number[]) =>
    runTask({ data: { locations: seconds.map((second) => locationAt(second, startedAt)) } });
  await Promise.all([batch(3, 0, 2, 1, 5, 4), batch(5, 6, 8, 7, 10, 9)]);
  await App().props.app.receiveFixes([]);
  await session().recording.pauseRecording();
  const times = (await recordedTrip()).points.map(({ t }) => (t - startedAt) / 1000);
  expect(times).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  await session().recording.resumeRecording();
});

test('heights are recorded above the sea, which in Andorra lies 53 m over the ellipsoid', async () => {
  expect((await recordedTrip()).points[0].ele).toBeCloseTo(1147, -0.5);
});

test('the task returns while a feature is still busy with its fixes', async () => {
  let finish = () => {};
  const busy = new Promise<void>((resolve) => (finish = resolve));
  const heard = jest.fn(() => busy);
  session().position.onFixes(heard);
  await runTask({ data: { locations: [locationAt(11, Date.now())] } });
  finish();
  await App().props.app.receiveFixes([]);
  expect(heard).toHaveBeenCalledTimes(1);
});

test('the task runs a timer that is due, which Android would not', async () => {
  const run = jest.fn();
  App().props.app.phone.clock.after(0, run);
  const task = runTask({ data: null });
  expect(run).toHaveBeenCalledTimes(1);
  await task;
});

test('a join link that was answered is not asked about again by a new set of screens', async () => {
  const { app } = App().props;
  const launchUrl = jest.mocked(Linking.getLinkingURL);
  launchUrl.mockReturnValue('dustline://join/group/ACD346');
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => launchUrl.mockReturnValue(null));
  const asked: unknown[] = [];
  for (let mounts = 0; mounts < 2; mounts++) {
    renderHook(useJoinLinks, { wrapper: (props) => <AppProvider app={app} {...props} /> });
    await act(async () => {});
    asked.push(app.store.getState().invitation?.code);
    await act(app.dropInvitation);
  }
  expect(asked).toEqual(['ACD346', undefined]);
});

test('the screens then open on the map, with the recording still running', async () => {
  jest.useFakeTimers();
  render(<App />);
  expect(await screen.findByLabelText('Pause', {}, { timeout: 30_000 })).toBeOnTheScreen();
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
  expect(screen.UNSAFE_getByType('UrlTile' as any).props.urlTemplate).toMatch(
    'https://dustline.test/tiles/street/{z}/{x}/{y}',
  );
  for (const tab of ['Routes', 'Trips', 'Riders', 'Profile'])
    fireEvent.press(screen.getByRole('tab', { name: tab }), { nativeEvent: {} });
  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

test('a screen that throws gives way to the recovery screen, and comes back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return null;
  }
  render(
    <AppProvider app={App().props.app}>
      <CrashBoundary onError={() => {}}>
        <Fragile />
      </CrashBoundary>
    </AppProvider>,
  );
  broken = false;
  fireEvent.press(screen.getByLabelText('Back to the map'), { nativeEvent: {} });
  expect(screen.queryByText('This screen broke down')).toBeNull();
});
