import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { TextInput } from 'react-native';
import { systemClock } from '@dustline/mobile/src/platform/clock';
import { openWebSocket } from '@dustline/mobile/src/platform/network';
import type { Phone } from '@dustline/mobile/src/platform/phone';
import { switchableNetwork } from '../phone/switchableNetwork';
import { DateTimeInput } from './DateTimeInput';
import { SERVER_URL, useDeviceStore } from './deviceStore';
import { browserExchange } from './exchange';
import { browserFiles } from './files';
import { simulatedLocation } from './gps';
import { LeafletCanvas } from './map/LeafletCanvas';
import { loggedReminders, loggedSignals, loggedTelephone, logSignal } from './signals';
import { RemoteKeys } from './RemoteKeys';
import { simulatedSettings } from './systemSettings';

const TOKEN_KEY = 'dev-token';
const BATTERY_PCT = 64;

const network = switchableNetwork(
  { serverUrl: SERVER_URL, httpAdapter: axios.getAdapter('xhr'), openSocket: openWebSocket },
  useDeviceStore.getState().connected,
);
network.setWifi(useDeviceStore.getState().wifi);
useDeviceStore.subscribe(({ connected, wifi }, before) => {
  network.setWifi(wifi);
  if (connected !== before.connected) network.setConnected(connected);
});

function logWhile(kind: string): () => void {
  logSignal(kind, 'on');
  return () => logSignal(kind, 'off');
}

export const browserPhone: Phone = {
  clock: systemClock,
  files: browserFiles,
  keyValues: AsyncStorage,
  token: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  exchange: browserExchange,
  location: simulatedLocation,
  network,
  signals: loggedSignals,
  reminders: loggedReminders,
  telephone: loggedTelephone,
  battery: { levelPct: async () => BATTERY_PCT },
  systemSettings: simulatedSettings,
  display: {
    keepAwake: () => logWhile('awake'),
    allowLandscape: () => logWhile('landscape'),
    onVisibility: (listener) =>
      document.addEventListener('visibilitychange', () => listener(!document.hidden)),
  },
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  reportError: (error) => console.error('Reported:', error),
  MapCanvas: LeafletCanvas,
  DateTimeInput,
  RemoteKeys,
  SheetTextInput: TextInput,
};
