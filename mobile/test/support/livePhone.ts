import type { LatLon } from '@dustline/core/geo/point';
import type { SosCase } from '@dustline/core/live/sos';
import type { Stack } from '@dustline/dev/server/stack';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { clock } from './clock';
import { until } from './headlessPhone';
import { LibraryPhone, type LinkFault } from './libraryPhone';

/** A `stalled` socket passes nothing more in either direction, and never says so. */
type SocketFault = 'none' | 'closed' | 'stalled';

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
      expect(phone.state('net').linked && phone.state('scopes').loaded).toBe(true),
    );
    return phone;
  }

  get sos() {
    return this.session.sos;
  }
  get sharing() {
    return this.session.sharing;
  }
  get quick() {
    return this.session.quickMessages;
  }
  cases = (): SosCase[] => this.sos.openCases();
  sharedNames = (): string[] => this.sharing.sharedScopes().map(({ name }: any) => name);
  positionOf = (other: TestRider, scope: { id: string }) =>
    this.state('live').positions[scope.id]?.[other.user.id];
  signalled = (name: string) =>
    this.signals.filter(([kind]) => kind === name).map(([, what]) => what);
  messages = () => this.state('quickMessages').messages;
  reports = () => this.sent.filter(({ type }) => type === 'position');
  fixAt = (place: LatLon, fields: object = {}) =>
    this.receive([{ ...place, t: clock.now(), accuracyM: 5, speedKmh: 0, ...fields }]);

  async launch({ connected = true, ...options } = {}) {
    await super.launch({ ...options, connected: false });
    this.app.notices.store.subscribe(({ latest }: any) => latest && this.notices.push(latest.text));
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
