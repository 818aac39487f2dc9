import { MAX_BLOCKED_SPOTS, type Leg } from '../api/routing';
import { bearingDeg, distanceM, wrapDegrees, type LatLon } from '../geo/point';
import { blockAt, ROLL_ON_M, spotsOf, type Block } from './blocks';
import { indexBeyond, type Sign } from './course';
import { isBypass, type Destination } from './destination';
import { beginDetour } from './detours';
import { leadingLine, type Journey } from './journey';
import { BACK_ON_LINE_M, isOnLine, type Following } from './navigator';
import { PassFinder } from './passes';
import { ON_LINE_M } from './placement';
import { bypassTo } from './wayBack';

/** How far beyond a block a way round can be asked to come out. */
export const WAYS_ROUND_M = [1000, 5000, 10_000];
/** Skipping a waypoint gives up no more than this of the leg after it. */
const SKIPPED_LEG_M = 20_000;
/** A way round begins this far before its turn-off, so that the turn is called in time. */
const TURN_NOTICE_M = 600;
const STEP_M = 25;
const TURN_AROUND_DEG = 135;

export const withBlock = (journey: Journey, block: Block): Journey => ({
  ...journey,
  blocks: [...journey.blocks.filter(({ id }) => id !== block.id), block].slice(
    -MAX_BLOCKED_SPOTS / 2,
  ),
});

/** The gate is still locked when the rider changes their plan, but their answer was for the old line. */
export const blocksInForce = (journey: Journey | undefined): Block[] =>
  journey && !journey.arrived
    ? journey.blocks.map((block) => ({ ...block, answeredAtM: undefined, leaveAtM: undefined }))
    : [];

/** What no detour of this journey may ride through. */
export const blockedSpots = (journey: Journey | undefined): LatLon[] =>
  blocksInForce(journey).flatMap(spotsOf);

/** The line whose next few metres the rider can say are blocked. */
export function lineUnderWheel(journey: Journey): Following | undefined {
  const line = leadingLine(journey);
  return line && isOnLine(line.state) && !journey.arrived ? line : undefined;
}

/** A detour is routed afresh to the same end. The route is met again `furtherM` beyond the block. */
function headRound(journey: Journey, blockM: number, furtherM: number): Journey {
  const { route, detour } = journey;
  if (detour || !route) return { ...journey, detour: detour && { to: detour.to } };
  const bypass = { purpose: 'way-round', beyondM: blockM + ROLL_ON_M } as const;
  return beginDetour(journey, bypassTo(route.course, bypass, blockM + furtherM));
}

/** Marks the way just ahead as blocked, and sets out round it. */
export function markBlocked(journey: Journey, id: string, furtherM = WAYS_ROUND_M[0]): Journey {
  const line = lineUnderWheel(journey);
  if (!line) return journey;
  // A rider who has already turned round means the place where they did.
  const atM = Math.max(line.state.progressM, line.state.turnedBackAtM ?? 0);
  const block = { ...blockAt(id, line.course.finder, atM), isAtHand: true, answeredAtM: atM };
  return headRound(withBlock(journey, block), atM, furtherM);
}

/** The rider's own block that the group has yet to hear of, for as long as they are going round it. */
export function untoldBlock({ blocks, detour, arrived }: Journey): Block | undefined {
  const block = blocks.findLast(({ toldBy }) => !toldBy);
  const isFresh = block?.isAtHand || detour?.to.purpose === 'way-round';
  return isFresh && !arrived && !block?.isTold ? block : undefined;
}

/** A way round that leads back the way that the rider came begins by saying so. */
export function withTurnAround({ blocks, detour, fix, motion }: Journey, leg: Leg): Leg {
  const block = blocks.findLast(({ isAtHand }) => isAtHand);
  if (!fix || !(block || (detour && isBypass(detour.to)))) return leg;
  const way = new PassFinder(leg.geometry);
  const [from, onward] = [way.pointAt(0), way.pointAt(STEP_M)];
  const facingDeg = motion.headingDeg ?? (block && bearingDeg(from, spotsOf(block)[0]));
  if (facingDeg === undefined || distanceM(fix, from) > ON_LINE_M) return leg;
  if (Math.abs(wrapDegrees(bearingDeg(from, onward) - facingDeg)) < TURN_AROUND_DEG) return leg;
  const { cues } = leg.guide;
  const atM = Math.min(STEP_M, cues[0]?.atM ?? STEP_M);
  return { ...leg, guide: { ...leg.guide, cues: [{ atM, turn: 'u-turn' }, ...cues] } };
}

const nextPassM = ({ course, state }: Following, at: LatLon): number | undefined =>
  course.finder.near(at, BACK_ON_LINE_M).find(({ atM }) => atM > state.progressM)?.atM;

/** Takes a mate's word of a block, if it lies ahead on this journey and is news. */
export function hearOfBlock(journey: Journey, id: string, at: LatLon, toldBy: string): Journey {
  const isKnown = journey.blocks.some(
    (block) => block.id === id || distanceM(spotsOf(block)[0], at) < ROLL_ON_M,
  );
  if (isKnown || journey.arrived) return journey;
  for (const line of [journey.detour?.way, journey.route]) {
    const atM = line && nextPassM(line, at);
    if (line && atM) return withBlock(journey, { ...blockAt(id, line.course.finder, atM), toldBy });
  }
  return journey;
}

interface BlockAhead {
  block: Block;
  atM: number;
  inM: number;
}

function blocksAhead(journey: Journey): BlockAhead[] {
  const line = lineUnderWheel(journey);
  return journey.blocks
    .flatMap((block) => {
      const atM = line && !block.isAtHand && nextPassM(line, spotsOf(block)[0]);
      return line && atM ? { block, atM, inM: atM - line.state.progressM } : [];
    })
    .sort((a, b) => a.atM - b.atM);
}

/** The next block that the rider is heading for, and has not yet said what to do about. */
export const blockOnOffer = (journey: Journey): BlockAhead | undefined =>
  blocksAhead(journey).find(
    // A route may come by it twice. A detour that was found since can only be passing nearby.
    ({ block: { answeredAtM }, atM }) =>
      answeredAtM === undefined || (!journey.detour && Math.abs(atM - answeredAtM) > 2 * ROLL_ON_M),
  );

export const declineWayRound = (journey: Journey, { block, atM }: BlockAhead): Journey =>
  withBlock(journey, { ...block, answeredAtM: atM });

/** Where the route is last left for a way round a block, so that as much of it as can be is ridden. */
export async function lastTurnOffM(
  journey: Journey,
  { atM: blockM }: BlockAhead,
  wayTo: (journey: Journey, to: Destination, from: LatLon) => Promise<{ leg: Leg }>,
): Promise<number> {
  const { route, detour } = headRound(journey, blockM, WAYS_ROUND_M[0]);
  if (journey.detour || !route || !detour) return 0;
  const { finder } = route.course;
  const { progressM } = route.state;
  // On a motorway there is no way on from the block itself, though there is from before an exit.
  const { leg } = await wayTo(journey, detour.to, finder.pointAt(blockM - STEP_M)).catch(() =>
    wayTo(journey, detour.to, finder.pointAt(progressM)),
  );
  const way = new PassFinder(leg.geometry);
  const fromM =
    finder.near(way.pointAt(0), ON_LINE_M).findLast(({ atM }) => atM < blockM)?.atM ?? progressM;
  let backM = 0;
  while (
    backM < fromM &&
    distanceM(way.pointAt(backM), finder.pointAt(fromM - backM)) <= BACK_ON_LINE_M
  )
    backM += STEP_M;
  return fromM - backM;
}

/** Sets out round a block if the rider has come to where they agreed to. */
export function takeDueWayRound(journey: Journey): Journey {
  if (journey.blocks.every(({ leaveAtM }) => leaveAtM === undefined)) return journey;
  const due = blocksAhead(journey).find(
    ({ block: { leaveAtM }, atM, inM }) =>
      leaveAtM !== undefined && (journey.detour || atM - inM >= leaveAtM),
  );
  return due
    ? headRound(withBlock(journey, { ...due.block, leaveAtM: undefined }), due.atM, WAYS_ROUND_M[0])
    : journey;
}

export const acceptWayRound = (
  journey: Journey,
  { block, atM }: BlockAhead,
  turnOffM: number,
): Journey =>
  takeDueWayRound(
    withBlock(journey, { ...block, answeredAtM: atM, leaveAtM: turnOffM - TURN_NOTICE_M }),
  );

/** The waypoint that "Skip waypoint" would leave out. */
export function waypointToSkip({ route, detour, arrived }: Journey): Sign<'waypoint'> | undefined {
  if (!route || arrived || route.state.status === 'approaching') return undefined;
  if (detour && !('atM' in detour.to)) return undefined;
  const { waypoint: signs } = route.course.signs;
  const pastM = detour && isBypass(detour.to) ? detour.to.beyondM : route.state.progressM;
  return signs.at(indexBeyond(signs, pastM));
}

export function skipWaypoint(journey: Journey): Journey {
  const skipped = waypointToSkip(journey);
  if (!skipped || !journey.route) return journey;
  const { course } = journey.route;
  const { waypoint: signs } = course.signs;
  const nextM = signs.at(indexBeyond(signs, skipped.atM))?.atM ?? Infinity;
  const bypass = { purpose: 'past-waypoint', beyondM: skipped.atM } as const;
  return beginDetour(
    journey,
    bypassTo(course, bypass, Math.min(nextM, skipped.atM + SKIPPED_LEG_M)),
  );
}
