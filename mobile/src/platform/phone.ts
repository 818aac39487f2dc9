import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { LocationSource } from './location';
import type { MapCanvasProps } from './mapScene';
import type { Network } from './network';
import type { Display, Signals } from './signals';
import type { Exchange, FileStore, KeyValueStore, TokenVault } from './storage';

export interface DateTimeInputProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

/** Everything that the app needs from the device. An entry point hands it in. */
export interface Phone {
  files: FileStore;
  keyValues: KeyValueStore;
  token: TokenVault;
  exchange: Exchange;
  location: LocationSource;
  network: Network;
  signals: Signals;
  display: Display;
  randomBytes(count: number): Uint8Array;
  reportError(error: unknown): void;
  MapCanvas: ComponentType<MapCanvasProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

let installed: Phone | undefined;

export function installPhone(adapters: Phone): void {
  installed = adapters;
}

export function phone(): Phone {
  if (!installed) throw new Error('The entry point must call installPhone first.');
  return installed;
}
