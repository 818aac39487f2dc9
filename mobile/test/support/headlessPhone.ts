import { setImmediate as nextTurn } from 'node:timers/promises';
import { authApi } from '@dustline/core/api/auth';
import type { Fix } from '@dustline/core/geo/fix';
import { Device, memoryPhone, type MemoryPhone } from '@dustline/dev/phone/memoryPhone';
import { apiClient } from '@dustline/dev/server/apiClient';
import type { Stack } from '@dustline/dev/server/stack';
import { eventually } from '../../../backend/test/support/live';
import { testServer } from '../../../backend/test/support/server';
import { createApp, type App } from '../../src/services/session/app.service';
import { advanceClock, clock } from './clock';

const POLL_MS = 25;

/** A test server that goes by the phones' clock. */
export const phoneServer = (pack?: Parameters<typeof testServer>[0]) =>
  testServer(pack, { now: clock.now });

/** The app with no screens, on a phone whose storage outlives a restart. */
export class HeadlessPhone extends Device {
  readonly reportedErrors: unknown[] = [];
  adapters!: MemoryPhone;
  app!: App;

  constructor(private readonly serverUrl: string) {
    super();
  }

  get network() {
    return this.adapters.network;
  }

  get session() {
    return this.app.current.getState().session!;
  }

  /** The state of a feature, by its name in the session. */
  state = (feature: string): any => this.session[feature].store.getState();

  /** Starts the app afresh, as after a kill. `prepare` may change its adapters first. */
  async launch({
    connected = true,
    isWhole = true,
    prepare = (_adapters: MemoryPhone) => {},
  } = {}) {
    this.kill();
    const reportError = (error: unknown) => this.reportedErrors.push(error);
    this.adapters = memoryPhone(this.serverUrl, this, { clock, reportError });
    this.network.setConnected(connected);
    prepare(this.adapters);
    this.app = createApp(this.adapters);
    await this.app.start();
    if (isWhole) await this.session?.runtime.finishLoading();
    return this;
  }

  kill() {
    this.adapters?.kill();
  }

  async signIn(server: Stack, email: string) {
    await apiClient(server.url)(authApi.requestCode, { body: { email } });
    await this.app.signIn(email, server.inbox.latestCode(email));
    await this.session.runtime.finishLoading();
    return this;
  }

  /** Moves the clock on, ticks, and lets whatever needs only the phone's storage finish. */
  async tick(afterMs = 0) {
    advanceClock(afterMs);
    this.app.tick();
    await nextTurn();
  }

  async receive(fixes: Fix[]) {
    await this.app.receiveFixes(fixes);
    await nextTurn();
  }
}

/** Ticks the phones until the check passes. A slow machine only makes their time pass slower. */
export const until = <Result>(phones: HeadlessPhone[], check: () => Result | Promise<Result>) =>
  eventually(async () => {
    advanceClock(POLL_MS);
    await Promise.all(phones.map((phone) => phone.tick()));
    return check();
  }, POLL_MS);
