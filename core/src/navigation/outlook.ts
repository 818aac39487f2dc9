import { bearingDeg, distanceM, type LatLon } from '../geo/point';
import { linkedTurn } from './calls';
import { indexBeyond, type Sign, type SignKind } from './course';
import { leadingLine, type Following, type Journey } from './journey';
import { secondsLeft } from './timetable';

const SLACK_M = 300;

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
  remainingM?: number;
  remainingS?: number;
  /** Absent when the finish is next. */
  waypoint?: SignAhead<'waypoint'>;
  fuel?: SignAhead<'fuel'>;
}

/** The nearest place on a line, passing over what has been ridden unless that is much nearer. */
export function rejoinPoint({ course: { finder }, state }: Following, from: LatLon): LatLon {
  const nearest = finder.nearest(from);
  if (nearest.atM >= state.progressM - SLACK_M) return finder.pointAt(nearest.atM);
  const [onward = nearest] = finder
    .near(from, nearest.offsetM + Math.min(nearest.offsetM / 2, SLACK_M))
    .filter(({ atM }) => atM >= state.progressM)
    .sort((a, b) => a.offsetM - b.offsetM);
  return finder.pointAt(onward.atM);
}

const pointer = (kind: Pointer['kind'], from: LatLon, to: LatLon): Pointer => ({
  kind,
  to,
  bearingDeg: bearingDeg(from, to),
  inM: distanceM(from, to),
});

function nextOf<S extends Sign>(signs: S[], progressM: number): (S & { inM: number }) | undefined {
  const sign = signs.at(indexBeyond(signs, progressM));
  return sign && { ...sign, inM: sign.atM - progressM };
}

function instructionOn(line: Following, at: LatLon): Instruction {
  const { status, progressM } = line.state;
  if (status === 'approaching' || status === 'off-route') {
    return pointer(status, at, rejoinPoint(line, at));
  }
  if (status !== 'on-route') return { kind: status };
  const { signs, finder } = line.course;
  const turn = nextOf(signs.turn, progressM);
  return turn
    ? { ...turn, followedBy: linkedTurn(signs.turn, turn) }
    : { kind: 'follow', inM: finder.lengthM - progressM };
}

/** What lies ahead, for the cockpit to show. */
export function outlookOf(journey: Journey): Outlook {
  const { fix, detour, arrived } = journey;
  if (arrived) return { instruction: { kind: 'arrived' }, remainingM: 0, remainingS: 0 };
  const line = leadingLine(journey);
  if (!line) {
    const direct = fix && detour && pointer('direct', fix, detour.to);
    return { instruction: direct ?? { kind: 'waiting' }, remainingM: direct?.inM };
  }
  const { finder, signs, timetable } = line.course;
  const { progressM, pace } = line.state;
  return {
    instruction: fix ? instructionOn(line, fix) : { kind: 'waiting' },
    remainingM: finder.lengthM - progressM,
    remainingS: (secondsLeft(timetable, progressM) * pace.riddenS) / pace.plannedS,
    waypoint: nextOf(signs.waypoint, progressM),
    fuel: nextOf(signs.fuel, progressM),
  };
}
