import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import axios from 'axios';
import { WebSocket } from 'ws';
import { authApi } from '@dustline/core/api/auth';
import type { Fix } from '@dustline/core/geo/fix';
import { PROJECT_DIR } from '@dustline/dev/paths';
import { memoryTable, recordFiles, type FileRecord } from '@dustline/dev/phone/recordFiles';
import { switchableNetwork, type SwitchableNetwork } from '@dustline/dev/phone/switchableNetwork';
import { apiClient } from '@dustline/dev/server/apiClient';
import type { Stack } from '@dustline/dev/server/stack';
import { openWebSocket } from '../../src/platform/network';

Object.assign(globalThis, { WebSocket });

const sourcesIn = (folder: string) =>
  readdirSync(join(PROJECT_DIR, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.d)\.ts$/.test(file))
    .map((file) => join(PROJECT_DIR, folder, file));

const appFiles = [
  require.resolve('../../src/platform/phone'),
  ...['mobile/src/services', 'mobile/src/stores'].flatMap(sourcesIn),
];

// These hold nothing of a phone's, and loading them afresh would be most of the cost of each launch.
const libraries = ['axios', 'date-fns/format', 'fflate', 'react', 'uuid', 'zod', 'zustand'];
for (const name of [...sourcesIn('core/src'), ...libraries]) {
  const shared = jest.requireActual(name);
  jest.doMock(name, () => shared);
}

/** The app's services and stores with no screens, on a phone whose storage outlives a restart. */
export class HeadlessPhone {
  readonly disk = new Map<string, FileRecord>();
  readonly values = new Map<string, string>();
  /** Calls to the phone's signals and sharing, as `[name, ...arguments]`. */
  readonly signals: [string, ...any[]][] = [];
  readonly reportedErrors: unknown[] = [];
  token: string | null = null;
  tracking = false;
  freeBytes = 8e9;
  network!: SwitchableNetwork;
  private modules = new Map<string, any>();
  private life = { alive: false };

  constructor(private readonly serverUrl: string) {}

  /** This phone's own copy of a service or store, by the name of its file. */
  app = <Module = any>(name: string): Module => this.modules.get(name);

  /** Starts the app afresh, as after a kill. */
  async launch({ connected = true } = {}) {
    this.kill();
    this.life = { alive: true };
    this.network = switchableNetwork(
      {
        serverUrl: this.serverUrl,
        httpAdapter: axios.getAdapter('fetch'),
        openSocket: openWebSocket,
      },
      connected,
    );
    jest.isolateModules(() => {
      for (const file of appFiles)
        this.modules.set(basename(file, '.ts'), jest.requireActual(file));
    });
    this.app('phone').installPhone(this.adapters());
    await this.app('boot.service').boot();
    return this;
  }

  /** From now on the running app reaches neither storage nor the network. */
  kill() {
    this.life.alive = false;
    this.network?.setConnected(false);
  }

  async signIn(server: Stack, email: string) {
    await apiClient(server.url)(authApi.requestCode, { body: { email } });
    await this.app('session.service').signIn(email, server.inbox.latestCode(email));
    return this;
  }

  tick = (now?: number): Promise<void> => this.app('pulse.service').tick(now);
  receive = (fixes: Fix[]): Promise<void> => this.app('boot.service').receiveTrackedFixes(fixes);

  private adapters() {
    const { disk, values, life } = this;
    const whileAlive = (methods: Record<string, (...input: any[]) => unknown>): any =>
      new Proxy(methods, {
        get:
          (_, name: string) =>
          async (...input: unknown[]) =>
            life.alive ? methods[name](...input) : new Promise(() => {}),
      });
    const logged = new Proxy(
      {},
      {
        get:
          (_, name: string) =>
          async (...input: unknown[]) =>
            !!this.signals.push([name, ...input]),
      },
    );
    const undoable = () => () => {};
    return {
      files: recordFiles(whileAlive({ ...memoryTable(disk) }), () => this.freeBytes),
      keyValues: whileAlive({
        getItem: (key) => values.get(key) ?? null,
        setItem: (key, value) => values.set(key, value),
        removeItem: (key) => values.delete(key),
        getAllKeys: () => [...values.keys()],
      }),
      token: whileAlive({
        read: () => this.token,
        write: (token) => (this.token = token),
        clear: () => (this.token = null),
      }),
      location: whileAlive({
        access: () => 'precise',
        requestAccess: () => 'precise',
        watch: undoable,
        startTracking: () => (this.tracking = true),
        stopTracking: () => (this.tracking = false),
        isTracking: () => this.tracking,
      }),
      network: this.network,
      signals: logged,
      exchange: logged,
      display: { keepAwake: undoable, allowLandscape: undoable, onVisibility() {} },
      randomBytes,
      reportError: (error: unknown) => life.alive && this.reportedErrors.push(error),
    };
  }
}
