import type { LivePosition } from '../api/positionBatch';
import { distanceM } from '../geo/point';
import { presenceOf } from '../live/presence';
import { asksForHelp, currentMessages, type HeldMessage } from '../live/quickMessages';
import { placeOf, START_ZONE_M } from '../navigation/placement';
import type { Membership, RideEvent } from '../schemas/scope';
import { MINUTE_MS } from '../time';
import { OFF_ROUTE_M, type RiderProgress } from './progress';

export const BEHIND_M = 2000;
export const LONG_STOP_MS = 5 * MINUTE_MS;
/** The way to the meeting point may follow this much of the route. */
const APPROACH_SHARE = 0.25;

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
] as const;

export type CrewStatus = (typeof CREW_STATUSES)[number];

interface RiderPlace {
  member: Membership;
  position?: LivePosition;
  finished: boolean;
  /** How far along the route the rider is, or was on leaving it. */
  atM?: number;
  /** Set only for a rider who is off route. */
  offRouteM?: number;
  /** At the start or the meeting point, and yet to set off. */
  waiting?: boolean;
  /** Their latest word, if it asks for help. */
  trouble?: HeldMessage;
}

export interface BoardEntry extends RiderPlace {
  status: CrewStatus;
  /** Along the route. Negative for a rider who is ahead of the sweeper. */
  behindM?: number;
}

export interface CrewBoard {
  /** The sweeper from whom `behindM` is measured. */
  sweeper?: Membership;
  /** By status, and then from the back of the ride to the front. */
  entries: BoardEntry[];
}

/** What a phone knows of an event's riders, by their ids. */
export interface Whereabouts {
  positions: Readonly<Record<string, LivePosition | undefined>>;
  progress: Readonly<Record<string, RiderProgress | undefined>>;
  /** The event's quick messages, oldest first. */
  messages?: readonly HeldMessage[];
}

function placeMember(event: RideEvent, member: Membership, known: Whereabouts): RiderPlace {
  const position = known.positions[member.userId];
  const progress = known.progress[member.userId];
  const said = known.messages?.filter(({ senderId }) => senderId === member.userId) ?? [];
  const trouble = currentMessages(said).find(({ kind }) => asksForHelp(kind));
  const place = { member, position, trouble, finished: progress?.finished ?? false };
  if (place.finished) return { ...place, atM: event.route?.distanceM };
  if (!position || !progress?.last) return place;
  const atM = placeOf(progress.placement);
  const { offsetM } = progress.last;
  const atMeeting =
    distanceM(position, { lat: event.meetLat, lon: event.meetLon }) <= START_ZONE_M &&
    (progress.forwardShare ?? 0) < APPROACH_SHARE;
  if (offsetM <= OFF_ROUTE_M)
    return { ...place, atM, waiting: atMeeting || (atM ?? 0) <= START_ZONE_M };
  return atMeeting ? { ...place, atM: 0, waiting: true } : { ...place, atM, offRouteM: offsetM };
}

function statusOf(
  { position, finished, offRouteM, waiting, trouble }: RiderPlace,
  now: number,
  behindM = 0,
): CrewStatus {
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
  const sweeper = chooseSweeper(places, viewerId, now);
  const entries = places.map((place): BoardEntry => {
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
  return { sweeper: sweeper?.member, entries };
}

export const needsAttention = ({ status }: BoardEntry): boolean =>
  CREW_STATUSES.indexOf(status) < CREW_STATUSES.indexOf('riding');

export const isStillOut = ({ status }: BoardEntry): boolean =>
  status !== 'finished' && status !== 'unseen';
