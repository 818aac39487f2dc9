import { bearingDeg, distanceM, type LatLon } from '../geo/point';
import { UNKNOWN_GROUND_KMH } from '../route/guide';
import { linkedTurn } from './calls';
import { indexBeyond, type Sign, type SignKind } from './course';
import { leadingLine, type Journey } from './journey';
import { isOnLine, type Following } from './navigator';
import { secondsLeft } from './timetable';
import { joinPlace } from './wayBack';

type SignAhead<Kind extends SignKind> = Sign<Kind> & { inM: number };

/** A straight pointer, for a rider with no line under their wheels. */
interface Pointer {
  kind: 'approaching' | 'off-route' | 'direct';
  to: LatLon;
  bearingDeg: number;
  inM: number;
}

/** The one thing that the rider should do next. */
export type Instruction =
  | { kind: 'waiting' | 'wrong-way' | 'arrived' }
  | { kind: 'follow'; inM: number }
  | (SignAhead<'turn'> & { followedBy?: Sign<'turn'> })
  | Pointer;

export interface Outlook {
  instruction: Instruction;
  /** To the finish, with the ride to the route; or to the stop that a detour leads to. */
  remainingM?: number;
  remainingS?: number;
  /** To the end of the detour. */
  detourM?: number;
  /** Absent when the finish is next. */
  waypoint?: SignAhead<'waypoint'>;
  fuel?: SignAhead<'fuel'>;
}

const pointer = (kind: Pointer['kind'], from: LatLon, to: LatLon): Pointer => ({
  kind,
  to,
  bearingDeg: bearingDeg(from, to),
  inM: distanceM(from, to),
});

function nextOf<S extends Sign>(
  signs: S[],
  progressM: number,
  awayM = 0,
): (S & { inM: number }) | undefined {
  const sign = signs.at(indexBeyond(signs, progressM));
  return sign && { ...sign, inM: awayM + sign.atM - progressM };
}

function instructionOn(line: Following, at: LatLon, joinM: number): Instruction {
  const { status, progressM } = line.state;
  if (status === 'approaching' || status === 'off-route') {
    return pointer(status, at, line.course.finder.pointAt(joinM));
  }
  if (status !== 'on-route') return { kind: status };
  const { signs, finder } = line.course;
  const turn = nextOf(signs.turn, progressM);
  return turn
    ? { ...turn, followedBy: linkedTurn(signs.turn, turn) }
    : { kind: 'follow', inM: finder.lengthM - progressM };
}

/** What is left of a line from a place on it, for a rider who is `awayM` from that place. */
function remainder(
  { course: { finder, timetable }, state: { pace } }: Following,
  fromM: number,
  awayM: number,
): { remainingM: number; remainingS: number } {
  // With no way to go by, the ride to a line is reckoned at the line's own mean speed.
  const secondsPerM = secondsLeft(timetable, 0) / finder.lengthM || 3.6 / UNKNOWN_GROUND_KMH;
  const plannedS = secondsLeft(timetable, fromM) + awayM * secondsPerM;
  return {
    remainingM: awayM + finder.lengthM - fromM,
    remainingS: (plannedS * pace.riddenS) / pace.plannedS,
  };
}

function outlookOn(line: Following, at?: LatLon): Outlook {
  const { signs } = line.course;
  const { atM, offsetM } =
    at && !isOnLine(line.state) ? joinPlace(line, at) : { atM: line.state.progressM, offsetM: 0 };
  return {
    instruction: at ? instructionOn(line, at, atM) : { kind: 'waiting' },
    ...remainder(line, atM, offsetM),
    waypoint: nextOf(signs.waypoint, atM, offsetM),
    fuel: nextOf(signs.fuel, atM, offsetM),
  };
}

/** What lies ahead, for the cockpit to show. */
export function outlookOf(journey: Journey): Outlook {
  const { fix, route, detour, arrived } = journey;
  if (arrived) return { instruction: { kind: 'arrived' }, remainingM: 0, remainingS: 0 };
  const line = leadingLine(journey);
  // A bearing to the far side of a block would point straight through it.
  const direct =
    fix && detour && detour.to.purpose !== 'way-round'
      ? pointer('direct', fix, detour.to)
      : undefined;
  const outlook: Outlook = line
    ? outlookOn(line, fix)
    : { instruction: direct ?? { kind: 'waiting' }, remainingM: direct?.inM };
  const { remainingM: detourM, remainingS: detourS } = outlook;
  if (!detour || detourM === undefined) return outlook;
  if (!route || !('atM' in detour.to)) return { ...outlook, detourM };
  const rest = remainder(route, detour.to.atM, line ? 0 : detourM);
  return {
    ...outlook,
    detourM,
    remainingM: rest.remainingM + (line ? detourM : 0),
    remainingS: rest.remainingS + (detourS ?? 0),
  };
}
