import type { LivePosition } from '../api/positionBatch';
import type { RollCall } from '../api/rally';
import { distanceM } from '../geo/point';
import { presenceOf } from '../live/presence';
import { asksForHelp, currentMessages, type HeldMessage } from '../live/quickMessages';
import { placeOf, START_ZONE_M } from '../navigation/placement';
import { entryOf, optionOf, presentDay } from '../rally/days';
import type { Membership, RideEvent, RiderStatus, RouteOption } from '../schemas/scope';
import { MINUTE_MS } from '../time';
import { OFF_ROUTE_M, type ProgressByRider } from './progress';

export const BEHIND_M = 2000;
export const LONG_STOP_MS = 5 * MINUTE_MS;
/** The way to the meeting point may follow this much of the route. */
const APPROACH_SHARE = 0.25;
/** A rider may say that they have finished with the end in sight. */
const LAST_STRETCH = { m: 1000, ms: 2 * MINUTE_MS };

/** Most worrying first. A rider who is still out has the first that applies. */
export const CREW_STATUSES = [
  'silent',
  'needs-help',
  'off-route',
  'behind',
  'stopped',
  'riding',
  'waiting',
  'unseen',
  'finished',
  'retired',
] as const;

export type CrewStatus = (typeof CREW_STATUSES)[number];

/** What a rider's positions tell. */
interface RoutePlace {
  finished: boolean;
  /** How far along the route the rider is, or was on leaving it. */
  atM?: number;
  /** Set only for a rider who is off route. */
  offRouteM?: number;
  /** At the start or the meeting point, and yet to set off. */
  waiting?: boolean;
}

interface RiderPlace extends RoutePlace {
  member: Membership;
  option: RouteOption;
  position?: LivePosition;
  /** They were seen to ride some of the route. */
  hasSetOff: boolean;
  /** What they, or the crew, last said of their day. */
  declared?: RiderStatus;
  retired: boolean;
  /** Their latest word, if it asks for help. */
  trouble?: HeldMessage;
}

export interface BoardEntry extends RiderPlace {
  status: CrewStatus;
  /** Along the route. Negative for a rider who is ahead of the sweeper. */
  behindM?: number;
}

export interface CrewBoard {
  /** By option: the sweeper from whom `behindM` is measured. */
  sweepers: Record<string, Membership | undefined>;
  /** By status, and then from the back of the ride to the front. */
  entries: BoardEntry[];
}

/** What a phone knows of an event's riders, by their ids. */
export interface Whereabouts {
  positions: Readonly<Record<string, LivePosition | undefined>>;
  progress: ProgressByRider;
  /** The event's quick messages, oldest first. */
  messages?: readonly HeldMessage[];
  /** By how much this phone's clock, which times the above, leads the server's. */
  clockLeadMs?: number;
}

function placeOnRoute(event: RideEvent, userId: string, known: Whereabouts): RoutePlace {
  const position = known.positions[userId];
  const progress = known.progress[userId];
  const finished = progress?.finished ?? false;
  if (finished || !position || !progress?.last) return { finished };
  const atM = placeOf(progress.placement);
  const { offsetM } = progress.last;
  const atMeeting =
    distanceM(position, { lat: event.meetLat, lon: event.meetLon }) <= START_ZONE_M &&
    (progress.forwardShare ?? 0) < APPROACH_SHARE;
  if (offsetM <= OFF_ROUTE_M)
    return { finished, atM, waiting: atMeeting || (atM ?? 0) <= START_ZONE_M };
  return atMeeting ? { finished, atM: 0, waiting: true } : { finished, atM, offRouteM: offsetM };
}

function placeMember(event: RideEvent, member: Membership, known: Whereabouts): RiderPlace {
  const { userId } = member;
  const day = presentDay(event);
  const option = optionOf(day, member);
  const lengthM = option.route?.distanceM ?? 0;
  const position = known.positions[userId];
  const seen = placeOnRoute(event, userId, known);
  const { gotRound, forwardShare = 0 } = known.progress[userId] ?? {};
  const hasSetOff = !!gotRound || (!seen.waiting && forwardShare * lengthM > START_ZONE_M);

  const { status, statusAt } = entryOf(day, member) ?? {};
  const declaredAt = Date.parse(statusAt ?? '') + (known.clockLeadMs ?? 0);
  const said = known.messages?.filter(({ senderId }) => senderId === userId) ?? [];
  const trouble = currentMessages(said).find(({ kind }) => asksForHelp(kind));
  // A slip of the thumb must not write a rider off, so what they do afterwards counts for more.
  const calledSince = !!trouble && trouble.tappedAt > declaredAt;
  const rodeOn =
    !!position &&
    position.stillSince > declaredAt + LAST_STRETCH.ms &&
    !seen.waiting &&
    !seen.offRouteM &&
    lengthM - (seen.atM ?? lengthM) > LAST_STRETCH.m;

  const place = {
    member,
    option,
    position,
    hasSetOff,
    declared: status ?? undefined,
    trouble,
    retired: false,
  };
  if (status === 'retired' && !calledSince) return { ...place, finished: false, retired: true };
  const finished = seen.finished || (status === 'finished' && !calledSince && !rodeOn);
  return finished ? { ...place, finished, atM: lengthM } : { ...place, ...seen };
}

function statusOf(
  { position, finished, retired, offRouteM, waiting, trouble }: RiderPlace,
  now: number,
  behindM = 0,
): CrewStatus {
  if (retired) return 'retired';
  if (finished) return 'finished';
  if (position && presenceOf(position.ts, now) !== 'live') return 'silent';
  if (trouble) return 'needs-help';
  if (!position) return 'unseen';
  if (offRouteM) return 'off-route';
  if (behindM > BEHIND_M) return 'behind';
  if (waiting) return 'waiting';
  return position.ts - position.stillSince >= LONG_STOP_MS ? 'stopped' : 'riding';
}

const rearmostFirst = (a: RiderPlace, b: RiderPlace): number => (a.atM ?? 0) - (b.atM ?? 0);

/** A sweeper measures from themselves, and anyone else from the last sweeper whose place is sure. */
function chooseSweeper(
  places: RiderPlace[],
  viewerId: string,
  now: number,
): RiderPlace | undefined {
  const sweepers = places
    .filter(({ member, atM }) => member.role === 'sweeper' && atM !== undefined)
    .sort(rearmostFirst);
  return (
    sweepers.find(({ member }) => member.userId === viewerId) ??
    sweepers.find((place) => !place.offRouteM && statusOf(place, now) !== 'silent') ??
    sweepers[0]
  );
}

export function crewBoard(
  event: RideEvent,
  known: Whereabouts,
  viewerId: string,
  now: number,
): CrewBoard {
  const places = event.members.map((member) => placeMember(event, member, known));
  const sweepers = new Map(
    presentDay(event).options.map((option) => [
      option,
      chooseSweeper(
        places.filter((place) => place.option === option),
        viewerId,
        now,
      ),
    ]),
  );
  const entries = places.map((place): BoardEntry => {
    const sweeper = sweepers.get(place.option);
    const behindM =
      sweeper?.atM === undefined || place.atM === undefined || place === sweeper
        ? undefined
        : sweeper.atM - place.atM;
    return { ...place, behindM, status: statusOf(place, now, behindM) };
  });
  entries.sort(
    (a, b) =>
      CREW_STATUSES.indexOf(a.status) - CREW_STATUSES.indexOf(b.status) || rearmostFirst(a, b),
  );
  return {
    sweepers: Object.fromEntries([...sweepers].map(([{ id }, place]) => [id, place?.member])),
    entries,
  };
}

export const needsAttention = ({ status }: BoardEntry): boolean =>
  CREW_STATUSES.indexOf(status) < CREW_STATUSES.indexOf('riding');

/** A rider with no position is out too, if they checked in or were seen to set off. */
export const isStillOut = ({ status, declared, hasSetOff }: BoardEntry): boolean =>
  status === 'unseen' ? !!declared || hasSetOff : status !== 'finished' && status !== 'retired';

export function rollCallOf({ entries }: CrewBoard): RollCall {
  const idsOf = (found: BoardEntry[]): string[] => found.map(({ member }) => member.userId);
  return {
    startedIds: idsOf(
      entries.filter(({ hasSetOff, waiting, atM }) => hasSetOff || (!!atM && !waiting)),
    ),
    finishedIds: idsOf(entries.filter(({ finished }) => finished)),
  };
}
