jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./fileSystem'));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'https://dustline.test' } },
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(),
}));
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  getInitialURL: async () => null,
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.createMockFromModule<object>('expo-location'),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  startLocationUpdatesAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationCategoryAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  UrlTile: 'UrlTile',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  Marker: 'Marker',
}));

// Hermes has no Buffer. Seeing Node's, this library would take Expo's TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeGlobals = { Buffer };
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  Object.assign(globalThis, nodeGlobals);
  return library;
});

Object.assign(globalThis, { requestIdleCallback: jest.fn() });
