import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import * as Battery from 'expo-battery';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { AppProvider } from '../../src/components/AppProvider';
import { useSceneTiles } from '../../src/components/map/useSceneTiles';
import { nativeSystemSettings as systemSettings } from '../../src/platform/native/systemSettings';
import { ReadyScreen } from '../../src/screens/Safety/ReadyScreen';
import { advanceClock } from '../support/clock';
import { seededApp } from '../support/seededApp';

jest.mock('expo-battery', () => ({
  isLowPowerModeEnabledAsync: async () => false,
  isBatteryOptimizationEnabledAsync: jest.fn(),
}));
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
jest.mock('../../src/components/kit/Screen', () => ({ Screen: 'Screen' }));

const GRANTED = { granted: true, status: 'granted', canAskAgain: true };

function notificationsAre(permission: any, channel: any = null) {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValue(channel);
}

test.each([
  ['allowed', GRANTED, { importance: 7, sound: 'custom' }],
  ['quiet', GRANTED, { importance: 4, sound: 'custom' }],
  ['quiet', { ...GRANTED, ios: { allowsSound: false } }, null],
  ['askable', { status: 'denied', canAskAgain: true }, null],
  ['blocked', { status: 'denied' }, null],
  ['blocked', { ...GRANTED, status: 'denied' }, null],
])('notifications read as %s (%#)', async (expected, permission, channel) => {
  notificationsAre(permission, channel);
  expect((await systemSettings.read()).notifications).toBe(expected);
});

test('notifications are not taken as allowed while Android blocks the reminders’ channel', async () => {
  notificationsAre(GRANTED);
  jest
    .mocked<any>(Notifications.getNotificationChannelAsync)
    .mockImplementation(async (id: string) => ({
      importance: id === 'sos' ? 7 : 2,
      sound: 'default',
    }));
  expect((await systemSettings.read()).notifications).toBe('quiet');
});

test('what the phone would hinder is counted, and a tap opens its page in Settings', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notificationsAre({ status: 'denied' });
  jest.mocked(Battery.isBatteryOptimizationEnabledAsync).mockResolvedValue(true);
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  const { app } = await seededApp({ systemSettings });
  render(<ReadyScreen />, { wrapper: (props) => <AppProvider app={app} {...props} /> });

  await act(async () => {});
  expect(screen.getByText('4 things to look at before you go')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/^Battery saving, The phone may stop Dustline/), {
    nativeEvent: {},
  });
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  );
  fireEvent.press(screen.getByLabelText(/^Notifications, Allow them in Settings/), {
    nativeEvent: {},
  });
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('it follows the quick settings, and promises no SOS that could not go out', async () => {
  let access = 'precise';
  const location: any = { access: async () => access, watch: jest.fn(), isTracking: jest.fn() };
  const { app, session } = await seededApp({ location });
  session.net.store.setState({ token: 'token', expired: false });
  render(<ReadyScreen />, { wrapper: (props) => <AppProvider app={app} {...props} /> });
  await act(async () => {});
  expect(screen.getByText('Precise location is on.')).toBeOnTheScreen();
  expect(screen.getByText('This shows once the server is in reach.')).toBeOnTheScreen();

  const contacts: any = [{ name: 'Marta', consent: 'confirmed' }];
  act(() => session.safety.store.setState({ loaded: true, contacts }));
  expect(screen.getByText('Marta by mail.')).toBeOnTheScreen();

  access = 'off';
  await act(async () => {
    session.net.store.setState({ expired: true });
    advanceClock(5000);
    app.tick();
  });
  expect(screen.getByText(/^It is switched off/)).toBeOnTheScreen();
  expect(screen.getByText('Nobody, until you sign in again.')).toBeOnTheScreen();
});

test('a trial of the siren sounds once however often it is tapped, ends by itself and raises no SOS', async () => {
  const { app, device, session } = await seededApp();
  session.sos.trySiren();
  session.sos.trySiren();
  advanceClock(3000);
  app.tick();
  expect(device.signals[0]).toMatchObject(['notify', { urgent: true }]);
  expect(device.signals.map(([name]) => name).filter((name) => name !== 'notify')).toEqual([
    'startAlarm',
    'dismissNotification',
    'stopAlarm',
  ]);
  expect(session.sos.openCases()).toEqual([]);
});

describe('with a Topo pack around the rider', () => {
  const here = { lat: 42.5, lon: 1.5 };
  const box = { south: 42.4, north: 42.6, west: 1.4, east: 1.6 };

  async function packed() {
    const { app, session } = await seededApp();
    const pack: any = {
      subject: {},
      routes: [],
      blocks: {},
      shape: { box },
      layers: ['topo'],
      complete: true,
    };
    session.packs.store.setState({ packs: [pack] });
    session.position.store.setState({ fix: here as any });
    return { session, wrapper: (props: any) => <AppProvider app={app} {...props} /> };
  }

  test('a map on another layer is not ready until it is switched', async () => {
    render(<ReadyScreen />, { wrapper: (await packed()).wrapper });
    await act(async () => {});
    fireEvent.press(screen.getByLabelText(/on Street.*Switch to Topo/), { nativeEvent: {} });
    expect(screen.getByText(/^A pack covers where you are/)).toBeOnTheScreen();
  });

  test('on an unsure signal the map stops fetching only inside it, and on its layer', async () => {
    const { session, wrapper } = await packed();
    session.tileSignal.store.setState({ fetches: 'outside-packs' });
    const { result } = renderHook(() => useSceneTiles(false), { wrapper });
    const modes: boolean[] = [];
    for (const step of [
      () => result.current.lookAt(here),
      () => session.map.chooseLayer('topo'),
      () => result.current.lookAt({ lat: 43, lon: 2 }),
    ]) {
      await act(async () => step());
      modes.push(result.current.tiles.offline);
    }
    expect(modes).toEqual([false, true, false]);
  });
});
