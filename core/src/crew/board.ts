import type { LivePosition } from '../api/positionBatch';
import { distanceM } from '../geo/point';
import { presenceOf } from '../live/presence';
import { placeOf, START_ZONE_M } from '../navigation/placement';
import type { Membership, RideEvent } from '../schemas/scope';
import { MINUTE_MS } from '../time';
import { OFF_ROUTE_M, type Progress } from './progress';

export const BEHIND_M = 2000;
export const LONG_STOP_MS = 5 * MINUTE_MS;

/** Most worrying first. A rider who is still out has the first that applies. */
export const STANDINGS = [
  'silent',
  'off-route',
  'behind',
  'stopped',
  'riding',
  'unseen',
  'finished',
] as const;

export type Standing = (typeof STANDINGS)[number];

interface RiderPlace {
  member: Membership;
  position?: LivePosition;
  finished: boolean;
  /** How far along the route the rider is, or was on leaving it. */
  atM?: number;
  /** Set only for a rider who is off route. */
  offRouteM?: number;
}

export interface BoardEntry extends RiderPlace {
  standing: Standing;
  /** Along the route. Negative for a rider who is ahead of the sweeper. */
  behindM?: number;
}

export interface CrewBoard {
  /** The sweeper from whom `behindM` is measured. */
  sweeper?: Membership;
  /** By standing, and then from the back of the ride to the front. */
  entries: BoardEntry[];
}

/** What a phone knows of an event's riders, by their ids. */
export interface Whereabouts {
  positions: Readonly<Record<string, LivePosition | undefined>>;
  progress: Readonly<Record<string, Progress | undefined>>;
}

function placeMember(event: RideEvent, member: Membership, known: Whereabouts): RiderPlace {
  const position = known.positions[member.userId];
  const progress = known.progress[member.userId];
  const place = { member, position, finished: progress?.finished ?? false };
  if (place.finished) return { ...place, atM: event.route?.distanceM };
  if (!position || !progress?.last) return place;
  const atM = placeOf(progress.placement);
  const toMeetingM = distanceM(position, { lat: event.meetLat, lon: event.meetLon });
  if (!atM && toMeetingM <= START_ZONE_M) return { ...place, atM: 0 };
  const { offsetM } = progress.last;
  return { ...place, atM, offRouteM: offsetM > OFF_ROUTE_M ? offsetM : undefined };
}

function standingOf(
  { position, finished, offRouteM }: RiderPlace,
  now: number,
  behindM = 0,
): Standing {
  if (finished) return 'finished';
  if (!position) return 'unseen';
  if (presenceOf(position.ts, now) !== 'live') return 'silent';
  if (offRouteM) return 'off-route';
  if (behindM > BEHIND_M) return 'behind';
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
    sweepers.find((place) => !['silent', 'off-route'].includes(standingOf(place, now))) ??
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
    return { ...place, behindM, standing: standingOf(place, now, behindM) };
  });
  entries.sort(
    (a, b) => STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing) || rearmostFirst(a, b),
  );
  return { sweeper: sweeper?.member, entries };
}

export const needsAttention = ({ standing }: BoardEntry): boolean =>
  STANDINGS.indexOf(standing) < STANDINGS.indexOf('riding');

export const isStillOut = ({ position, finished }: BoardEntry): boolean => !!position && !finished;
