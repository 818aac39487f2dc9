import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { toFix } from '../../src/platform/native/location';
import { nativePhone } from '../../src/platform/native/nativePhone';
import { createServer } from '../../src/services/net/server.service';

const mockRecordError = jest.fn();
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: (...input: unknown[]) => mockRecordError(...input),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'https://dustline.test', crashReports: true } },
}));
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const { files, location, exchange, signals, token } = nativePhone;

test('the location task asks for every fix, with a foreground service and no pausing', async () => {
  await location.startTracking({ title: 'Riding', body: 'Recording' });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('dustline-location', {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: expect.objectContaining({
      notificationTitle: 'Riding',
      notificationBody: 'Recording',
    }),
  });
});

test('a phone with GPS alone is watched without asking for Google’s location help', async () => {
  await location.watch(() => {});
  expect(jest.mocked(Location.watchPositionAsync).mock.lastCall?.[0]).toMatchObject({
    mayShowUserSettingsDialog: false,
  });
});

test('one tap both switches location on and asks for permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  jest.mocked(Location.enableNetworkProviderAsync).mockResolvedValueOnce();
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValueOnce({ canAskAgain: true } as any);
  expect(await location.requestAccess()).toBe('precise');
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
});

test.each([
  ['precise', true, { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['askable', true, { granted: false, canAskAgain: true }],
  ['blocked', true, { granted: false, canAskAgain: false }],
  ['off', false, { granted: true }],
])('location access reads as %s', async (expected, switchedOn, permission: any) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(switchedOn);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  expect(await location.access()).toBe(expected);
});

test.each([
  ['ios', { speed: -1, heading: -1, altitudeAccuracy: -1 }, {}],
  ['android', { speed: 0, heading: 0, altitude: 0 }, {}],
  ['ios', { speed: 0.5, heading: 80 }, { speedKmh: 1.8, ele: 900 }],
  ['android', { speed: 10, heading: 80 }, { speedKmh: 36, headingDeg: 80, ele: 900 }],
] as const)('what %s does not know is left out of a fix (%#)', (os, reading, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const coords = {
    latitude: 42,
    longitude: 1,
    accuracy: 4,
    altitude: 900,
    altitudeAccuracy: 3,
    ...reading,
  };
  expect(toFix({ coords, timestamp: 7.4 })).toEqual({
    t: 7,
    lat: 42,
    lon: 1,
    accuracyM: 4,
    ...expected,
  });
});

test('the token is stored so that a locked phone can read it', async () => {
  await token.write('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'secret', {
    keychainAccessible: 'after first unlock',
  });
});

test('reachability is judged by our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://dustline.test/health/alive',
      useNativeReachability: false,
    }),
  );
});

test('a body to compress is handed over as text, since Android unmarks bytes', async () => {
  const xhr = jest.fn(async (_request: any): Promise<any> => ({ data: { success: true } }));
  jest.spyOn(axios, 'getAdapter').mockReturnValue(xhr);
  const { api } = createServer(nativePhone, () => {});
  await (api as any)({ method: 'post', path: '/large' }, { body: { name: 'É' } }, { gzip: true });
  expect(xhr.mock.lastCall?.[0]).toMatchObject({
    data: '{"name":"É"}',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
  });
});

test('files are written into new folders, appended to, moved, listed and removed', async () => {
  await files.write('a/b/one', 'É');
  await files.append('a/b/one', '2');
  await files.move('a/b/one', 'a/c/two');
  expect(await files.readText('a/c/two')).toBe('É2');
  expect(await files.list('a/c')).toEqual([
    { name: 'two', isFolder: false, size: 3, modifiedAt: expect.any(Number) },
  ]);
  expect(await files.list('a')).toMatchObject([
    { name: 'b', isFolder: true },
    { name: 'c', isFolder: true },
  ]);
  expect((await files.list('a/c'))[0].modifiedAt).toBeCloseTo(
    new File(Paths.document, 'a/c/two').lastModified!,
    -1,
  );
  await files.remove('a');
  await files.remove('a');
  expect([await files.list('a'), await files.readBytes('a/c/two')]).toEqual([[], undefined]);
});

test('any file can be picked, and the picker’s copy goes once it is read', async () => {
  const copy = new File(Paths.cache, 'picked');
  copy.write('<gpx/>');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: copy.uri, name: 'Day 1.gpx' }] } as any);
  const picked = await exchange.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(picked).toMatchObject({ name: 'Day 1.gpx', size: 6 });
  const opened = await picked!.open();
  expect([1, 0].map((start) => String(opened.read(start, 3)))).toEqual(['gpx', '<gp']);
  opened.close();
  expect(copy.exists).toBe(false);
});

test('each file that launches the screens is offered once, by a name that is one', () => {
  const names: string[] = [];
  const launchWith = (url: string | null) =>
    jest.mocked(Linking.getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => void launchWith(null));
  for (const name of ['Tour.gpx', '1234', 'primary:Day 2.KMZ']) {
    launchWith(new File(Paths.document, name).uri);
    for (let mounts = 0; mounts < 2; mounts++)
      exchange.onFileOpened((file) => names.push(file.name));
  }
  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: 'dustline://join/ABC234' });
  expect(names).toEqual(['Tour.gpx', 'Shared file', 'Day 2.KMZ']);
});

test('an export is shared as a GPX file', async () => {
  await exchange.shareFile('Ridge.gpx', '<gpx/>', 'gpx');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.*\/Ridge\.gpx$/), {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

test('a shared file’s address holds nothing that Android refuses', async () => {
  await exchange.shareFile('Tour[2]^.gpx', '<gpx/>', 'gpx');
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Tour_2__\.gpx$/);
});

test('an SOS is posted at once on a channel of the highest importance', async () => {
  await signals.notify({ id: 'sos-1', title: 'SOS', body: 'Ana', urgent: true });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'sos',
    expect.objectContaining({ importance: Notifications.AndroidImportance.MAX }),
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'sos-1',
    content: { title: 'SOS', body: 'Ana', sound: 'siren.wav', interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'sos' },
  });
});

test('a crash report holds the kind of error and its frames, but not its words', () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  const error = new TypeError('ana@example.com is at 42.5123, 1.5123');
  for (const isDevelopment of [false, true]) {
    Object.assign(globalThis, { __DEV__: isDevelopment });
    nativePhone.reportError(error);
  }
  expect(log.mock.calls.map(([{ message }]) => message)).toEqual(['TypeError', error.message]);
  const [instance, { message, stack }] = mockRecordError.mock.lastCall;
  expect([instance, message]).toEqual(['instance', 'TypeError']);
  expect(stack).toContain('adapters.test');
  expect(stack).not.toMatch(/ana@|42\.5123/);
});
