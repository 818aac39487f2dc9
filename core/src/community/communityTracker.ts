import { Grid } from '../geo/grid';
import {
  logOncoming,
  ONCOMING_RANGE_M,
  ONCOMING_REPEAT_MS,
  oncomingDistanceM,
  pointAtEachOther,
} from '../live/oncoming';
import type { Sighting } from '../live/trail';
import type { Graph } from '../routing/graph';
import { HOUR_MS, MINUTE_MS } from '../time';
import { trackRider, type TrackedRider } from './trackedRider';

const FORGET_MS = 2 * MINUTE_MS;
/** Enough for a rider who turns back and is met again, and too few to follow anyone by. */
const WARNINGS_PER_STRANGER = 2;
const WARNINGS_WINDOW_MS = 6 * HOUR_MS;

const grid = new Grid(2 * ONCOMING_RANGE_M);

/** A rider, and the strangers who are coming towards them. */
export interface Encounter {
  userId: string;
  strangerIds: string[];
}

/** Finds the community's riders who are about to meet, from the latest position of each. */
export class CommunityTracker {
  private readonly riders = new Map<string, TrackedRider>();
  /** The riders who are under way in each cell. */
  private readonly cells = new Map<number, Map<string, Sighting>>();
  /** Oldest first. They outlast a tracked rider, so that going silent earns no more. */
  private readonly warnings = new Map<string, [strangerId: string, at: number][]>();

  constructor(
    private readonly roads: Graph,
    private readonly needsWarning: (userId: string, strangerId: string) => boolean,
  ) {}

  /** Gives nothing for a sighting that it has no use for. */
  report(userId: string, sighting: Sighting, now: number): Encounter[] | undefined {
    const before = this.riders.get(userId);
    const rider = trackRider(this.roads, before, sighting, now);
    if (!rider || rider === before) return undefined;
    this.forget(userId);
    this.riders.set(userId, rider);
    if (!rider.isUnderWay) return [];
    const encounters = this.encountersAt(userId, sighting, now);
    const cell = grid.cellOf(sighting);
    this.cells.set(cell, (this.cells.get(cell) ?? new Map()).set(userId, sighting));
    return encounters;
  }

  /** Counts an encounter against the limits, and says whether its rider is to be warned. */
  admit({ userId, strangerIds }: Encounter, now: number): boolean {
    const earlier = this.warnings.get(userId) ?? [];
    const dueIds = strangerIds.filter((strangerId) => this.isDue(userId, strangerId, now));
    this.warnings.set(userId, [...earlier, ...dueIds.map((id): [string, number] => [id, now])]);
    return logOncoming(Object.fromEntries(earlier), dueIds, now).warn;
  }

  has(userId: string): boolean {
    return this.riders.has(userId);
  }

  forgetOld(now: number): void {
    for (const [userId, { heardAt }] of this.riders) {
      if (now - heardAt >= FORGET_MS) this.forget(userId);
    }
    for (const [userId, warnings] of this.warnings) {
      while (warnings.length > 0 && now - warnings[0][1] >= WARNINGS_WINDOW_MS) warnings.shift();
      if (warnings.length === 0) this.warnings.delete(userId);
    }
  }

  private encountersAt(userId: string, sighting: Sighting, now: number): Encounter[] {
    const own: Encounter = { userId, strangerIds: [] };
    const others: Encounter[] = [];
    for (const cell of grid.cellsNear(sighting, ONCOMING_RANGE_M)) {
      for (const [otherId, other] of this.cells.get(cell) ?? []) {
        const warnsRider = this.mayHearOf(userId, otherId, now);
        const warnsOther = this.mayHearOf(otherId, userId, now);
        if (!warnsRider && !warnsOther) continue;
        if (oncomingDistanceM([sighting], [other], now, { roads: this.roads }) === null) continue;
        if (warnsRider) own.strangerIds.push(otherId);
        if (warnsOther) others.push({ userId: otherId, strangerIds: [userId] });
      }
    }
    return own.strangerIds.length > 0 ? [own, ...others] : others;
  }

  /** Cutting across a road's bends is a quick way to search it, so it tells of nobody on it. */
  private mayHearOf(userId: string, strangerId: string, now: number): boolean {
    if (!this.needsWarning(userId, strangerId) || !this.isDue(userId, strangerId, now))
      return false;
    const [rider, stranger] = [this.riders.get(userId)!, this.riders.get(strangerId)!];
    return (
      now >= rider.offRoadUntil ||
      now < stranger.offRoadUntil ||
      pointAtEachOther(rider.sighting, stranger.sighting)
    );
  }

  private isDue(userId: string, strangerId: string, now: number): boolean {
    const earlier = this.warnings.get(userId)?.filter(([id]) => id === strangerId) ?? [];
    return (
      earlier.length < WARNINGS_PER_STRANGER &&
      earlier.every(([, at]) => now - at >= ONCOMING_REPEAT_MS)
    );
  }

  private forget(userId: string): void {
    const rider = this.riders.get(userId);
    if (!rider) return;
    const cell = grid.cellOf(rider.sighting);
    this.riders.delete(userId);
    this.cells.get(cell)?.delete(userId);
    if (this.cells.get(cell)?.size === 0) this.cells.delete(cell);
  }
}
