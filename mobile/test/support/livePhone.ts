import type { LatLon } from '@dustline/core/geo/point';
import type { SosCase } from '@dustline/core/live/sos';
import type { Stack } from '@dustline/dev/server/stack';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { eventually } from '../../../backend/test/support/live';
import type * as Quick from '../../src/services/live/quickMessage.service';
import type * as Sharing from '../../src/services/live/sharing.service';
import type * as Sos from '../../src/services/live/sos.service';
import { LibraryPhone, type LinkFault } from './libraryPhone';

/** A `stalled` socket passes nothing more in either direction, and never says so. */
type SocketFault = 'none' | 'closed' | 'stalled';

/** Lets a test file move the clock of its phones and their server alike. */
export function movableClock() {
  const realNow = Date.now;
  let aheadMs = 0;
  beforeAll(() => {
    Date.now = () => realNow() + aheadMs;
    // The server's scheduler warns of each run that a jump skips.
    jest.spyOn(console, 'warn').mockImplementation();
  });
  afterAll(() => void (Date.now = realNow));
  return (ms: number) => void (aheadMs += ms);
}

/** A headless phone with short ways to its live link, and to what can go wrong with it. */
export class LivePhone extends LibraryPhone {
  rider!: TestRider;
  /** What it has sent on its sockets. */
  sent: any[] = [];
  notices: string[] = [];
  httpFault = (_request: any): LinkFault | Promise<LinkFault> => 'none';
  socketFault = (_message: any): SocketFault => 'none';

  static async of(server: Stack, rider: TestRider) {
    const phone = await new LivePhone(server.url).launch();
    phone.rider = rider;
    await phone.signIn(server, rider.user.email);
    await until([phone], () =>
      expect(phone.state('Live').linked && phone.state('Riders').loaded).toBe(true),
    );
    return phone;
  }

  get sos() {
    return this.app<typeof Sos>('sos.service');
  }
  get sharing() {
    return this.app<typeof Sharing>('sharing.service');
  }
  get quick() {
    return this.app<typeof Quick>('quickMessage.service');
  }
  cases = (): SosCase[] => this.app('sosStore').openCases();
  sharedNames = (): string[] =>
    this.app('sharingStore')
      .sharedScopes()
      .map(({ name }: any) => name);
  positionOf = (other: TestRider, scope: { id: string }) =>
    this.state('Live').positions[scope.id]?.[other.user.id];
  signalled = (name: string) =>
    this.signals.filter(([kind]) => kind === name).map(([, what]) => what);
  messages = () => this.app('quickMessageStore').useQuickMessageStore.getState().messages;
  reports = () => this.sent.filter(({ type }) => type === 'position');
  fixAt = (place: LatLon, fields: object = {}) =>
    this.receive([{ ...place, t: Date.now(), accuracyM: 5, speedKmh: 0, ...fields }]);

  async launch({ connected = true } = {}) {
    await super.launch({ connected: false });
    this.app('noticeStore').useNoticeStore.subscribe(
      ({ latest }: any) => latest && this.notices.push(latest.text),
    );
    this.spoilLink((request) => this.httpFault(request));
    const { openSocket } = this.network;
    this.network.openSocket = (url, listeners) => {
      let fault: SocketFault = 'none';
      const passes = (text: string) => {
        if (fault === 'none') fault = this.socketFault(JSON.parse(text));
        if (fault === 'closed') socket.close();
        return fault === 'none';
      };
      const socket = openSocket(url, {
        onOpen: listeners.onOpen,
        onMessage: (text) => passes(text) && listeners.onMessage(text),
        onClose: () => fault !== 'stalled' && listeners.onClose(),
      });
      return {
        close: () => socket.close(),
        send: (text) => {
          this.sent.push(JSON.parse(text));
          if (passes(text)) socket.send(text);
        },
      };
    };
    this.network.setConnected(connected);
    return this;
  }
}

/** Ticks the phones, as their timers would, until the check passes. */
export const until = <Result>(phones: LivePhone[], check: () => Result | Promise<Result>) =>
  eventually(async () => {
    await Promise.all(phones.map((phone) => phone.tick()));
    return check();
  });

/** Phones for these riders. After each test they are killed, and must have reported no fault. */
export function livePhones(server: Stack) {
  let phones: LivePhone[] = [];
  afterEach(() => {
    for (const phone of phones) phone.kill();
    const faults = phones.flatMap(({ reportedErrors }) => reportedErrors);
    phones = [];
    expect(faults).toEqual([]);
  });
  return async (...riders: TestRider[]) => {
    for (const rider of riders) phones.push(await LivePhone.of(server, rider));
    return phones.slice(-riders.length);
  };
}
