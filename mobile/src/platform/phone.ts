import type { ComponentType, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { Clock } from './clock';
import type { LocationSource } from './location';
import type { MapCanvasProps } from './mapScene';
import type { Network } from './network';
import type { Battery, Reminders, Telephone } from './safety';
import type { Display, Signals } from './signals';
import type { Exchange, FileStore, KeyValueStore, TokenVault } from './storage';
import type { SystemSettings } from './systemSettings';

export interface DateTimeInputProps {
  label: string;
  value: Date;
  dateOnly?: boolean;
  onChange: (value: Date) => void;
  /** Draws a button, for a system whose pickers are dialogs. */
  renderOpener: (opener: {
    icon: 'calendar' | 'time';
    label: string;
    onPress(): void;
  }) => ReactNode;
}

export interface RemoteKeysProps {
  /** Takes a key of a handlebar remote by its `KeyboardEvent.code`, and says whether it had a use. */
  onKey: (code: string) => boolean;
}

/** Everything that the app needs from the device. An entry point hands it in. */
export interface Phone {
  clock: Clock;
  files: FileStore;
  keyValues: KeyValueStore;
  token: TokenVault;
  exchange: Exchange;
  location: LocationSource;
  network: Network;
  signals: Signals;
  display: Display;
  reminders: Reminders;
  telephone: Telephone;
  battery: Battery;
  systemSettings: SystemSettings;
  randomBytes(count: number): Uint8Array;
  reportError(error: unknown): void;
  MapCanvas: ComponentType<MapCanvasProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Listens for as long as it is mounted. */
  RemoteKeys: ComponentType<RemoteKeysProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
