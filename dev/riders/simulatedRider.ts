import { randomUUID } from 'node:crypto';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { rallyApi } from '@dustline/core/api/rally';
import { scopesApi } from '@dustline/core/api/scopes';
import type { ServerMessage } from '@dustline/core/api/socket';
import { sosApi } from '@dustline/core/api/sos';
import { cumulativeM, pointAt, segmentAt } from '@dustline/core/geo/line';
import { bearingDeg, toLatLon, travel, type LinePoint } from '@dustline/core/geo/point';
import { isReportDue, type SentReport } from '@dustline/core/live/presence';
import type { Sighting } from '@dustline/core/live/trail';
import type { QuickKind } from '@dustline/core/schemas/quickMessage';
import type { Scope } from '@dustline/core/schemas/scope';
import type { SosAlert, SosReason } from '@dustline/core/schemas/sos';
import { SECOND_MS } from '@dustline/core/time';
import type { TestRider } from '../server/testLogins';
import { LiveClient } from './liveClient';

export type Invitation = Pick<Scope, 'type' | 'code'>;

/** Where a rider is on their line, and what they are doing there. */
export interface Riding {
  atM: number;
  speedKmh: number;
  backwards?: boolean;
  /** How far to the right of the line they have strayed. */
  asideM?: number;
  batteryPct?: number;
}

/** A rider with no phone, who uses the API and the live link as the app does. */
export class SimulatedRider {
  private distances: Float64Array;
  private readonly timer: NodeJS.Timeout;
  private lastReport?: SentReport;

  static async join(
    serverUrl: string,
    account: TestRider,
    { type, code }: Invitation,
    line: readonly LinePoint[],
    riding: Riding,
  ): Promise<SimulatedRider> {
    const joining = type === 'group' ? groupsApi.join : eventsApi.joinByCode;
    const { id } = await account.call(joining, { body: { code: code ?? '' } });
    const link = await new LiveClient(serverUrl).signIn(account.token);
    return new SimulatedRider(account, link, id, line, { ...riding });
  }

  private constructor(
    readonly account: TestRider,
    private readonly link: LiveClient,
    private readonly scopeId: string,
    private line: readonly LinePoint[],
    readonly riding: Riding,
  ) {
    this.distances = cumulativeM(line);
    this.timer = setInterval(() => this.rideOn(), SECOND_MS);
    link.on('message', (message) => this.hear(message));
    link.socket.on('close', () => clearInterval(this.timer));
    this.report();
  }

  /** Lags, stops, strays, turns round or takes another line, and says so at once. */
  ride(changes: Partial<Riding>, line = this.line): void {
    this.line = line;
    this.distances = cumulativeM(line);
    Object.assign(this.riding, changes);
    this.report();
  }

  /** Drops off the air for good, as after a crash in a dead zone. */
  goSilent(): void {
    this.link.socket.close();
  }

  say(kind: QuickKind): void {
    const { scopeId } = this;
    this.link.send({ type: 'quick', id: randomUUID(), scopeId, kind, position: this.sighting() });
  }

  raiseSos(reason?: SosReason): Promise<SosAlert> {
    this.ride({ speedKmh: 0 });
    const { lat, lon } = this.sighting();
    return this.account.call(sosApi.raise, { body: { id: randomUUID(), lat, lon, reason } });
  }

  async acknowledgeAlerts(): Promise<void> {
    const { call, user } = this.account;
    for (const { id, senderId } of await call(sosApi.open)) {
      if (senderId !== user.id) await call(sosApi.ack, { params: { id } });
    }
  }

  private sighting(): Sighting {
    const { line, distances } = this;
    const { atM, speedKmh, backwards, asideM = 0, batteryPct } = this.riding;
    const segment = segmentAt(distances, atM);
    const forwardDeg = bearingDeg(toLatLon(line[segment]), toLatLon(line[segment + 1]));
    const place = travel(toLatLon(pointAt(line, distances, atM)), forwardDeg + 90, asideM);
    const headingDeg = (forwardDeg + (backwards ? 180 : 0)) % 360;
    return { ...place, headingDeg, speedKmh, batteryPct, t: Date.now() };
  }

  private rideOn(): void {
    const { riding } = this;
    const nextM = riding.atM + (riding.speedKmh / 3.6) * (riding.backwards ? -1 : 1);
    riding.atM = Math.max(0, Math.min(nextM, this.distances[this.line.length - 1]));
    if (riding.atM !== nextM) riding.speedKmh = 0;
    if (isReportDue(this.sighting(), this.lastReport, Date.now())) this.report();
  }

  private report(): void {
    const sighting = this.sighting();
    const { t, ...position } = sighting;
    this.link.send({ type: 'position', ...position, scopeIds: [this.scopeId], community: true });
    this.lastReport = { sighting, sentAt: t };
  }

  private hear(message: ServerMessage): void {
    if (message.type === 'sos') this.link.send({ type: 'sos:received', id: message.alert.id });
    if (message.type === 'announcement') {
      const { scopeId: id, serial } = message.announcement;
      this.account
        .call(rallyApi.confirmReceipt, { params: { id }, body: { serial } })
        .catch(() => {});
    }
    if (message.type === 'event:state' && message.event.state === 'live') {
      this.account
        .call(scopesApi.setSharing, { params: { id: this.scopeId }, body: { sharing: true } })
        .then(
          () => this.report(),
          () => {},
        );
    }
  }
}
