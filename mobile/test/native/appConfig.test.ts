import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV } from '@dustline/dev/expo';
import { PROJECT_DIR } from '@dustline/dev/paths';
import appConfig from '../../app.config';
import { expo } from '../../package.json';

function introspect(settings: Record<string, string>) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, ...EXPO_ENV, ...settings },
      stdio: 'pipe',
    },
  );
  const config = JSON.parse(output.toString());
  const { android, ios } = config._internal.modResults;
  return { config, ios, manifest: android.manifest.manifest, gradle: android.gradleProperties };
}

const built = introspect({
  DUSTLINE_SERVER_URL: ' https://ride.example.com/ ',
  GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
});

test('the server address and the maps key come from the environment', () => {
  expect(built.config.extra).toEqual({
    serverUrl: 'https://ride.example.com',
    crashReports: false,
  });
  expect(built.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('Android asks for only the permissions that the app uses', () => {
  const asked = built.manifest['uses-permission'].filter(
    ({ $ }: any) => $['tools:node'] !== 'remove',
  );
  expect(
    asked.map(({ $ }: any) => $['android:name'].replace('android.permission.', '')).sort(),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(built.gradle).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '50',
  });
});

test('iOS explains background location, and asks for neither push nor cleartext', () => {
  const { infoPlist, entitlements } = built.ios;
  // The development client's own text is removed from release builds.
  const explained = Object.keys(infoPlist).filter((key) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key),
  );
  expect(explained).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain('with the screen off');
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(entitlements).not.toHaveProperty('aps-environment');
});

test('both phones open join links, and GPX, KML and zip files', () => {
  const { infoPlist } = built.ios;
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('dustline');
  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
    'com.topografix.gpx',
    'com.google.earth.kml',
    'com.google.earth.kmz',
    'public.zip-archive',
  ]);
  const filters = built.manifest.application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual(
    expect.arrayContaining([
      { 'android:scheme': 'dustline' },
      { 'android:scheme': 'content', 'android:mimeType': 'application/gpx+xml' },
      { 'android:scheme': 'content', 'android:mimeType': 'application/vnd.google-earth.kmz' },
    ]),
  );
});

test('settings build Crashlytics in, and leave out what a free Apple team cannot sign', () => {
  const file = join(mkdtempSync(join(tmpdir(), 'firebase-')), 'google-services.json');
  writeFileSync(file, '{}');
  const { config, ios } = introspect({ GOOGLE_SERVICES_JSON: file, DUSTLINE_FREE_APPLE_TEAM: '1' });
  expect([ios.entitlements, built.ios.entitlements]).toEqual([
    {},
    { 'com.apple.developer.usernotifications.time-sensitive': true },
  ]);
  expect(config.extra.crashReports).toBe(true);
  expect(config.plugins).toContain('@react-native-firebase/crashlytics');
  expect(JSON.stringify(built.config.plugins)).not.toContain('firebase');
});

test('iOS has the scene life cycle, and Android’s screens outlast a remote or a new text size', () => {
  expect(JSON.stringify(built.ios.infoPlist.UIApplicationSceneManifest)).toContain(
    'EXExpoAppSceneDelegate',
  );
  expect(built.manifest.application[0].activity[0].$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'keyboard',
      'navigation',
      'fontScale',
      'density',
      'locale',
    ]),
  );
});

test('tiles and riders’ files are kept out of iCloud, in Expo’s own app delegate', async () => {
  const template = join(PROJECT_DIR, 'node_modules/expo/template.tgz');
  const contents = String(
    execFileSync('tar', ['xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift']),
  );
  const { modResults } = await (appConfig as any).mods.ios.appDelegate({
    ...appConfig,
    modRequest: {},
    modResults: { contents },
  });
  expect(modResults.contents).toMatch(
    /didFinishLaunching[^}]+"tiles", "riders"[^}]+isExcludedFromBackup = true/,
  );
});

test.each(readdirSync(join(PROJECT_DIR, 'patches')))(
  '%s is applied, and will be compiled',
  (name) => {
    const read = (path: string) => readFileSync(join(PROJECT_DIR, path), 'utf8');
    const [path, ...added] = read(`patches/${name}`).match(/(?<=^\+(\+\+ b\/)?)(?!\+).*/gm)!;
    for (const line of added) expect(read(path)).toContain(line);
    const [library] = name.split('+');
    // Only Expo's modules come prebuilt.
    expect(expo.autolinking.android.buildFromSource.includes(library)).toBe(
      library.startsWith('expo-'),
    );
  },
);
