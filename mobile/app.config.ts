import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const INK = '#0F1115';
/** What Dustline opens from other apps, besides the zips that phones know already. */
const FILE_TYPES = [
  { extension: 'gpx', id: 'com.topografix.gpx', mime: 'application/gpx+xml' },
  { extension: 'kml', id: 'com.google.earth.kml', mime: 'application/vnd.google-earth.kml+xml' },
  { extension: 'kmz', id: 'com.google.earth.kmz', mime: 'application/vnd.google-earth.kmz' },
];
const LOCATION_USE =
  'Dustline shows where you are. While you record, navigate or share your position with riders you chose, it keeps using your location with the screen off.';

const {
  DUSTLINE_SERVER_URL = '',
  DUSTLINE_APP_ID = 'app.dustline',
  DUSTLINE_FREE_APPLE_TEAM,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

const serverUrl = DUSTLINE_SERVER_URL.trim().replace(/\/+$/, '') || 'http://localhost:4000';
const crashReports = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST);

/** Android caps AsyncStorage at 6 MB unless told otherwise. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '50' }] };
  });

/** Notifications are local, so the push entitlement that their plugin adds is not needed. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** Or Android would destroy the screens when a remote connects, or the text size changes. */
const withLastingActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    const changes = new Set([
      ...(activity['android:configChanges']?.split('|') ?? []),
      ...['density', 'fontScale', 'layoutDirection', 'locale', 'navigation'],
    ]);
    activity['android:configChanges'] = [...changes].join('|');
    return manifest;
  });

const EXCLUDE_FROM_BACKUP = `    for name in ["tiles", "riders"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      folder.appendPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** iCloud would take gigabytes of tiles, and the medical notes that a crew's phone holds. */
const withoutBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'dustline-backup',
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegate;
  });

const config: ExpoConfig = {
  name: 'Dustline',
  slug: 'dustline',
  scheme: 'dustline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  backgroundColor: INK,
  userInterfaceStyle: 'dark',
  orientation: 'portrait',
  extra: { serverUrl, crashReports },
  ios: {
    bundleIdentifier: DUSTLINE_APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    entitlements: DUSTLINE_FREE_APPLE_TEAM
      ? {}
      : { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // Speech and the SOS siren sound with the screen off.
      UIBackgroundModes: ['audio'],
      // The cockpit unlocks these for handlebar mounts.
      UISupportedInterfaceOrientations: ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
        (name) => `UIInterfaceOrientation${name}`,
      ),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Routes and tracks',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [...FILE_TYPES.map(({ id }) => id), 'public.zip-archive'],
        },
      ],
      UTImportedTypeDeclarations: FILE_TYPES.map(({ extension, id, mime }) => ({
        UTTypeIdentifier: id,
        UTTypeDescription: `${extension.toUpperCase()} file`,
        UTTypeConformsTo: [extension === 'kmz' ? 'public.data' : 'public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': [extension],
          'public.mime-type': [mime],
        },
      })),
    },
  },
  android: {
    package: DUSTLINE_APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-white.png',
      backgroundColor: INK,
    },
    // A restored backup would have the rider's files but not their token.
    allowBackup: false,
    // Without exact alarms, a reminder to check in can come after the alarm has gone out.
    permissions: [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [
          ...FILE_TYPES.map(({ mime }) => mime),
          'application/gpx',
          'application/zip',
          'application/octet-stream',
        ].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 260, backgroundColor: INK }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', sounds: ['./assets/siren.wav'] }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-build-properties',
      // iOS 27 ends an app that lacks the scene life cycle.
      { ios: { enableSceneSupport: true, ...(crashReports && { useFrameworks: 'dynamic' }) } },
    ],
    ...(crashReports ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};

export default withoutBackup(withLastingActivity(withoutPush(withRoomyStorage(config))));
