import { distanceM } from '../geo/point';
import { presenceOf } from '../live/presence';
import { CRAWL_KMH, MOVING_KMH, type Sighting } from '../live/trail';
import type { Scope } from '../schemas/scope';
import { MINUTE_MS, SECOND_MS } from '../time';
import { isStillOut, LONG_STOP_MS, type BoardEntry } from './board';
import { ALONGSIDE_M, type Gap } from './gaps';

/** A group strings out in the dust. In an event, strangers pass each other all day. */
const TOGETHER = {
  group: { withinM: 1000, forMs: 20 * SECOND_MS },
  event: { withinM: 400, forMs: MINUTE_MS },
};
const DROPPED_M = 1500;
const STRETCH_M = 500;
const GONE_AHEAD_M = 5000;
const IN_SIGHT_M = 300;
const STOP_MS = 2 * MINUTE_MS;
/** A gap to an older report grows only because the rider rides on. */
const RECENT_REPORT_MS = { moving: 15 * SECOND_MS, stopped: 45 * SECOND_MS };

/** Each is worse than the one before. */
const LAPSES = ['dropped', 'stopped', 'silent'] as const;

export type Lapse = (typeof LAPSES)[number];

interface WatchedMate {
  /** Since when they have been riding with the rider, if they are now. */
  togetherSince?: number;
  /** How far ahead they were when last together. Absent until they have been so for long enough. */
  usualAheadM?: number;
  told?: Lapse;
}

export type MateWatch = Readonly<Record<string, WatchedMate | undefined>>;

interface Outlook {
  type: Scope['type'];
  here: Sighting;
  /** Since when the rider's own live link has been up, if it is. */
  linkedSince?: number;
  now: number;
}

/** A rider is silent only once this phone has been able to hear them for long enough. */
export const isHeardToBeSilent = (
  seenAt: number,
  linkedSince: number | undefined,
  now: number,
): boolean =>
  linkedSince !== undefined && presenceOf(Math.max(seenAt, linkedSince), now) !== 'live';

export const isFresh = ({ ts, speedKmh }: { ts: number; speedKmh: number }, now: number): boolean =>
  now - ts <= RECENT_REPORT_MS[speedKmh >= MOVING_KMH ? 'moving' : 'stopped'];

/** Whoever stays at the start of an event without checking in, as a marshal does, is not its tail. */
export function isRidingIn(entry: BoardEntry, watch: MateWatch): boolean {
  const { waiting, declared, position, member } = entry;
  const staysPut = waiting && !!position && position.ts - position.stillSince >= LONG_STOP_MS;
  return isStillOut(entry) && (!staysPut || !!declared || member.userId in watch);
}

/** Those who are riding near the rider, or in a group near one of those, and so on down the line. */
function ridingTogether(gaps: readonly Gap[], { type, here, now }: Outlook): Set<Gap> {
  const together = new Set<Gap>();
  if (here.speedKmh < CRAWL_KMH) return together;
  const reachM = { ahead: 0, behind: 0 };
  const riding = gaps.flatMap((gap) =>
    gap.aheadM === undefined ||
    gap.offRoute ||
    gap.position.speedKmh < CRAWL_KMH ||
    !isFresh(gap.position, now)
      ? []
      : {
          gap,
          awayM: Math.abs(gap.aheadM),
          side: gap.aheadM > 0 ? ('ahead' as const) : ('behind' as const),
        },
  );
  for (const { gap, awayM, side } of riding.sort((a, b) => a.awayM - b.awayM)) {
    if (awayM - reachM[side] > TOGETHER[type].withinM) continue;
    together.add(gap);
    if (type === 'group') reachM[side] = awayM;
  }
  return together;
}

function lapseOf(
  { position, aheadM, offRoute }: Gap,
  usualAheadM: number,
  outlook: Outlook,
): Lapse | undefined {
  const { here, linkedSince, now } = outlook;
  const apartM = Math.max(distanceM(here, position), Math.abs(aheadM ?? 0));
  if (apartM > ALONGSIDE_M && isHeardToBeSilent(position.ts, linkedSince, now)) return 'silent';
  if (apartM <= IN_SIGHT_M) return undefined;
  if (!isFresh(position, now) || !isFresh({ ...here, ts: here.t }, now)) return undefined;
  const isAhead = !offRoute && (aheadM ?? 0) > 0;
  const isLeftBehind = !isAhead && apartM > Math.max(DROPPED_M, STRETCH_M - usualAheadM);
  if (position.speedKmh >= MOVING_KMH) return isLeftBehind ? 'dropped' : undefined;
  return isLeftBehind || position.ts - position.stillSince >= STOP_MS ? 'stopped' : undefined;
}

/** Tells of a mate once, until the two have ridden together again. In a group, worse may follow. */
export function watchMates(
  before: MateWatch,
  gaps: readonly Gap[],
  outlook: Outlook,
): { watch: MateWatch; lapses: { lapse: Lapse; gaps: Gap[] }[] } {
  const { type, now } = outlook;
  const together = ridingTogether(gaps, outlook);
  const watch: Record<string, WatchedMate> = {};
  const lapses = LAPSES.map((lapse) => ({ lapse, gaps: [] as Gap[] }));
  for (const gap of gaps) {
    const { userId } = gap.member;
    const { togetherSince = now, usualAheadM, told } = before[userId] ?? {};
    if (together.has(gap)) {
      const isSettled = now - togetherSince >= TOGETHER[type].forMs;
      watch[userId] = isSettled
        ? { togetherSince, usualAheadM: gap.aheadM }
        : { togetherSince, usualAheadM, told };
    } else if (
      usualAheadM !== undefined &&
      (type === 'group' || (gap.aheadM ?? 0) < GONE_AHEAD_M)
    ) {
      const lapse = lapseOf(gap, usualAheadM, outlook);
      const rank = (one?: Lapse): number => (one ? LAPSES.indexOf(one) : -1);
      // An event's crew looks after those who have been left behind.
      const needsTelling = type === 'event' ? lapse && !told : rank(lapse) > rank(told);
      if (needsTelling) lapses[rank(lapse)].gaps.push(gap);
      watch[userId] = { usualAheadM, told: needsTelling ? lapse : told };
    }
  }
  return { watch, lapses: lapses.filter((found) => found.gaps.length > 0) };
}
