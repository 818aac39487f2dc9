import { endOf, indexBeyond, type Course, type Sign, type SignKind } from './course';

const STEEP_LEAD_M = 300;
// A junction this soon after another is called with it, since there is no time between them.
const LINKED_TURN_M = 120;

/** A sign, at the moment that the rider should hear of it. */
export type Call = Sign & {
  /** Negative on a stretch that has already begun. */
  inM: number;
  /** A turn's second call, at the junction itself. */
  imminent?: boolean;
  followedBy?: Sign<'turn'>;
};

/** For each kind of call, the place of the last sign that had it. */
export type Called = Partial<Record<Exclude<SignKind, 'landmark'> | 'junction', number>>;

/** How far ahead each call comes: so many seconds at the rider's speed, within limits. */
export function leadsM(speedKmh: number): Required<Called> {
  const ahead = (seconds: number, leastM: number, mostM: number): number =>
    Math.min(mostM, Math.max(leastM, (speedKmh / 3.6) * seconds));
  return {
    turn: ahead(25, 200, 1000),
    junction: ahead(7, 40, 250),
    steep: STEEP_LEAD_M,
    surface: ahead(15, 300, 600),
    caution: ahead(15, 200, 600),
    // Its note takes time to say.
    hazard: ahead(25, 300, 800),
    fuel: ahead(60, 1000, 2000),
    waypoint: ahead(7, 100, 250),
  };
}

/** The turn that comes hard on the heels of another. */
export function linkedTurn(turns: Sign<'turn'>[], turn: Sign<'turn'>): Sign<'turn'> | undefined {
  const following = turns.at(indexBeyond(turns, turn.atM));
  return following && following.atM - turn.atM <= LINKED_TURN_M ? following : undefined;
}

/** The first sign not yet called, counting a stretch that the rider is already on. */
function firstUncalled(signs: Sign[], progressM: number, calledM = -1): Sign | undefined {
  const ahead = indexBeyond(signs, Math.max(progressM, calledM));
  return signs
    .slice(Math.max(0, ahead - 2), ahead + 1)
    .find((sign) => sign.atM > calledM && endOf(sign) > progressM);
}

function callOf(sign: Sign, progressM: number): Call {
  const inM = sign.atM - progressM;
  const isPastFuel = sign.kind === 'fuel' && inM < 0;
  return isPastFuel && sign.dryM ? { ...sign, inM, dryM: sign.dryM + inM } : { ...sign, inM };
}

/** The calls that fall due at this place and speed. Each is made once. */
export function dueCalls(
  { signs, warnings }: Course,
  before: Called,
  progressM: number,
  speedKmh: number,
): { called: Called; calls: Call[] } {
  const leads = leadsM(speedKmh);
  const called = { ...before };
  const calls: Call[] = [];

  const turn = signs.turn.at(indexBeyond(signs.turn, progressM));
  if (turn && turn.atM > (called.junction ?? -1)) {
    const inM = turn.atM - progressM;
    if (inM <= leads.junction) {
      calls.push({ ...turn, inM, imminent: true, followedBy: linkedTurn(signs.turn, turn) });
      called.junction = turn.atM;
    } else if (inM <= leads.turn && inM > leads.junction * 1.5 && turn.atM !== called.turn) {
      calls.push({ ...turn, inM });
      called.turn = turn.atM;
    }
  }

  for (const kind of ['hazard', 'caution', 'steep', 'surface', 'fuel', 'waypoint'] as const) {
    const first = firstUncalled(signs[kind], progressM, called[kind]);
    if (!first || first.atM - progressM > leads[kind]) continue;
    called[kind] = first.atM;
    // A gate and the closed stretch behind it begin at the very same place.
    for (const sign of signs[kind].filter(({ atM }) => atM === first.atM)) {
      const isWanted =
        sign.kind === 'fuel'
          ? (sign.dryM ?? sign.roadsideDryM)
          : kind !== 'steep' || warnings.warnSteep;
      if (isWanted) calls.push(callOf(sign, progressM));
    }
  }
  return { called, calls };
}
