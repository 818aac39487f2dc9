import { communityCellOf } from '@dustline/core/community/neighbourhood';
import { Grid } from '@dustline/core/geo/grid';
import {
  logOncoming,
  ONCOMING_RANGE_M,
  ONCOMING_REPEAT_MS,
  oncomingDistanceM,
  type OncomingLog,
} from '@dustline/core/live/oncoming';
import { isRiding } from '@dustline/core/live/standstill';
import { extendTrail, MOVING_KMH, type Sighting, type Trail } from '@dustline/core/live/trail';
import { MINUTE_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { findVisibleAmong, savePresences, type Presence } from '../models/community.model';
import type { OnlineRider, OnlineRiders } from './onlineRiders';
import type { Rooms } from './rooms';

const CHANNEL = 'strangers';
const FORGET_MS = 2 * MINUTE_MS;
const MIN_REPORT_GAP_MS = 500;
const TRAIL_SIGHTINGS = 100;

const grid = new Grid(2 * ONCOMING_RANGE_M);

interface Report {
  userId: string;
  sighting: Sighting;
  /** Riders in these scopes see the position themselves, and their phones warn them by name. */
  shownIn: string[];
}

interface Mover extends Report {
  cell: number;
  trail: Trail;
  warned: OncomingLog;
}

/** Follows the community's riders, to list them by grid cell and to warn those about to meet. */
export class Strangers {
  private readonly movers = new Map<string, Mover>();
  private readonly cells = new Map<number, Set<Mover>>();
  private readonly unsaved = new Map<string, Presence>();

  constructor(
    private readonly context: ServerContext,
    private readonly riders: OnlineRiders,
    private readonly rooms: Rooms,
  ) {
    context.relay.subscribe(CHANNEL, (report: Report) => this.follow(report));
  }

  report(rider: OnlineRider, sighting: Sighting, shownIn: string[]): void {
    const { userId, listedAt = 0 } = rider;
    if (sighting.t - listedAt >= MINUTE_MS) {
      rider.listedAt = sighting.t;
      const seenAt = new Date(sighting.t);
      this.unsaved.set(userId, { userId, cell: communityCellOf(sighting), seenAt });
    }
    const last = this.movers.get(userId)?.sighting;
    // Following starts only at riding speed, or warnings could be used to find a rider walking at home.
    const isUnderWay = last
      ? Math.max(sighting.speedKmh, last.speedKmh) >= MOVING_KMH
      : isRiding(sighting, this.context.now());
    if (!isUnderWay || (last && sighting.t - last.t < MIN_REPORT_GAP_MS)) return;
    const report = { userId, sighting, shownIn };
    this.context.relay.publish(CHANNEL, report);
    this.follow(report);
  }

  async save(): Promise<void> {
    const presences = [...this.unsaved.values()];
    this.unsaved.clear();
    if (presences.length) await savePresences(this.context.db, presences);
  }

  forgetSilent(): void {
    for (const mover of this.movers.values()) {
      if (this.context.now() - mover.sighting.t < FORGET_MS) continue;
      this.leaveCell(mover);
      this.movers.delete(mover.userId);
    }
  }

  private follow(report: Report): void {
    const mover = this.move(report);
    const now = this.context.now();
    const unseen: Mover[] = [];
    for (const cell of grid.cellsNear(mover.sighting, ONCOMING_RANGE_M)) {
      for (const other of this.cells.get(cell) ?? []) {
        const warnsMover = this.needsWarning(mover, other, now);
        const warnsOther = this.needsWarning(other, mover, now);
        if (other === mover || !(warnsMover || warnsOther)) continue;
        if (oncomingDistanceM(mover.trail, other.trail, now) === null) continue;
        if (warnsMover) unseen.push(other);
        if (warnsOther) void this.warn(other, [mover]);
      }
    }
    if (unseen.length) void this.warn(mover, unseen);
  }

  /** Each server warns the riders who are online with it. */
  private needsWarning({ userId, warned }: Mover, other: Mover, now: number): boolean {
    return (
      this.riders.has(userId) &&
      now - (warned[other.userId] ?? 0) >= ONCOMING_REPEAT_MS &&
      !other.shownIn.some((id) => this.rooms.get(id)?.roster.has(userId))
    );
  }

  private async warn(mover: Mover, oncoming: Mover[]): Promise<void> {
    const otherIds = oncoming.map(({ userId }) => userId);
    // While blocks cannot be read, nobody is told of anybody.
    const visibleIds = await findVisibleAmong(this.context.db, mover.userId, otherIds).catch(
      () => [],
    );
    const { log, warn } = logOncoming(mover.warned, visibleIds, this.context.now());
    mover.warned = log;
    if (warn) this.riders.send(mover.userId, { type: 'oncoming' });
  }

  private move(report: Report): Mover {
    const cell = grid.cellOf(report.sighting);
    const mover = this.movers.get(report.userId) ?? { ...report, cell, trail: [], warned: {} };
    this.leaveCell(mover);
    const trail = extendTrail(mover.trail, report.sighting).slice(-TRAIL_SIGHTINGS);
    Object.assign(mover, report, { cell, trail });
    this.movers.set(mover.userId, mover);
    this.cells.set(cell, (this.cells.get(cell) ?? new Set<Mover>()).add(mover));
    return mover;
  }

  private leaveCell(mover: Mover): void {
    const neighbours = this.cells.get(mover.cell);
    neighbours?.delete(mover);
    if (neighbours?.size === 0) this.cells.delete(mover.cell);
  }
}
