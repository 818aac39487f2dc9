import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import type { Phone } from '../phone';
import { nativeBattery } from './battery';
import { nativeClock } from './clock';
import { reportError } from './crashReports';
import { DateTimeInput } from './DateTimeInput';
import { nativeDisplay } from './display';
import { nativeExchange } from './exchange';
import { nativeFiles } from './files';
import { nativeLocation } from './location';
import { NativeMapCanvas } from './map/NativeMapCanvas';
import { nativeNetwork } from './network';
import { nativeReminders } from './reminders';
import { nativeSignals } from './signals';
import { nativeSystemSettings } from './systemSettings';
import { nativeTelephone } from './telephone';
import { nativeTokenVault } from './tokenVault';
import { RemoteKeys } from './RemoteKeys';

export const nativePhone: Phone = {
  clock: nativeClock,
  files: nativeFiles,
  keyValues: AsyncStorage,
  token: nativeTokenVault,
  exchange: nativeExchange,
  location: nativeLocation,
  network: nativeNetwork,
  signals: nativeSignals,
  display: nativeDisplay,
  reminders: nativeReminders,
  telephone: nativeTelephone,
  battery: nativeBattery,
  systemSettings: nativeSystemSettings,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  reportError,
  MapCanvas: NativeMapCanvas,
  DateTimeInput,
  RemoteKeys,
  SheetTextInput: BottomSheetTextInput,
};
