import { randomBytes } from 'node:crypto';
import axios from 'axios';
import { WebSocket } from 'ws';
import { systemClock } from '@dustline/mobile/src/platform/clock';
import { openWebSocket } from '@dustline/mobile/src/platform/network';
import type { Phone } from '@dustline/mobile/src/platform/phone';
import type { Reminder, ReminderAnswer } from '@dustline/mobile/src/platform/safety';
import { memoryTable, recordFiles, type FileRecord } from './recordFiles';
import { switchableNetwork, type SwitchableNetwork } from './switchableNetwork';
import { unhinderedSettings } from './unhinderedSettings';

Object.assign(globalThis, { WebSocket });

/** What a phone keeps when its app is killed. */
export class Device {
  disk = new Map<string, FileRecord>();
  values = new Map<string, string>();
  token: string | null = null;
  tracking = false;
  freeBytes = 8e9;
  batteryPct = 80;
  /** Those that the system holds or shows, by id. */
  reminders = new Map<string, Reminder>();
  answerReminder?: (answer: ReminderAnswer) => void;
  /** Calls to the phone's signals and sharing, as `[name, ...arguments]`. */
  signals: [string, ...unknown[]][] = [];
}

export interface MemoryPhone extends Phone {
  network: SwitchableNetwork;
  /** From now on the app reaches neither the device nor the network. */
  kill(): void;
}

const undoable = () => (): void => {};
const nothing = (): null => null;

/** A phone with no screen, for one life of the app. */
export function memoryPhone(
  serverUrl: string,
  device: Device,
  { clock = systemClock, reportError = console.error }: Partial<Phone> = {},
): MemoryPhone {
  const { disk, values } = device;
  const httpAdapter = axios.getAdapter('fetch');
  const network = switchableNetwork({ serverUrl, httpAdapter, openSocket: openWebSocket });
  let alive = true;

  const answering = <Adapter extends object>(
    answer: (name: string, input: unknown[]) => unknown,
  ): Adapter =>
    new Proxy({} as Adapter, {
      get:
        (_, name: string) =>
        async (...input: unknown[]) =>
          alive ? answer(name, input) : new Promise(() => {}),
    });
  const whileAlive = <Adapter extends object>(adapter: Adapter): Adapter =>
    answering((name, input) =>
      Reflect.apply(Reflect.get(adapter, name) as () => unknown, adapter, input),
    );
  const logged = <Adapter extends object>(): Adapter =>
    answering((name, input) => !!device.signals.push([name, ...input]));

  return {
    clock,
    files: recordFiles(whileAlive(memoryTable(disk)), () => device.freeBytes),
    keyValues: whileAlive<Phone['keyValues']>({
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
      getAllKeys: async () => [...values.keys()],
    }),
    token: whileAlive<Phone['token']>({
      read: async () => device.token,
      write: async (token) => void (device.token = token),
      clear: async () => void (device.token = null),
    }),
    location: whileAlive<Phone['location']>({
      access: async () => 'precise',
      requestAccess: async () => 'precise',
      watch: async () => undoable(),
      startTracking: async () => void (device.tracking = true),
      stopTracking: async () => void (device.tracking = false),
      isTracking: async () => device.tracking,
    }),
    network,
    signals: logged(),
    exchange: logged(),
    telephone: logged(),
    battery: { levelPct: async () => device.batteryPct },
    systemSettings: unhinderedSettings,
    reminders: whileAlive<Phone['reminders']>({
      schedule: async (reminder) => void device.reminders.set(reminder.id, reminder),
      cancel: async (id) => void device.reminders.delete(id),
      onAnswer: (listener) => void (device.answerReminder = listener),
    }),
    display: { keepAwake: undoable, allowLandscape: undoable, onVisibility() {} },
    randomBytes,
    reportError: (error) => alive && reportError(error),
    MapCanvas: nothing,
    DateTimeInput: nothing,
    RemoteKeys: nothing,
    SheetTextInput: nothing,
    kill() {
      alive = false;
      network.setConnected(false);
    },
  };
}
