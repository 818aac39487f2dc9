import FlatQueue from 'flatqueue';
import { memoize } from '../memoize';
import { edgeLengthM, exitsOf, hasFlag, turnDeg } from '../routing/arcs';
import { FLAG } from '../routing/ways';
import { isFootpath, type RoadMap } from './roadMap';
import { roadPlacesOf, type RoadPlace } from './roadPlaces';
import type { Sighting } from './trail';

// Costs are in metres. Riders keep to their road, so a track across its hairpins is no short cut.
const RIGHT_ANGLE_COST = 200;
const LESSER_WAY_RATE = 5;
const MAX_COST = 8000;
/** Bounds the work in a town, where it is also reach enough. */
const MAX_STEPS = 300;
const TURN_OFF_DEG = 60;

/** The likeliest way from one rider to another. */
interface RoadBetween {
  /** Each is riding along it towards the other. */
  isClosing: boolean;
  lengthM: number;
  /** It turns off at a junction, so the two are on different roads. */
  turnsOff: boolean;
}

/** The start of an arc, as reached by setting out ahead of a rider or behind them. */
interface Step extends Omit<RoadBetween, 'isClosing'> {
  arc: number;
  cost: number;
  isAhead: boolean;
}

const isLesser = ({ edgeClass }: RoadMap, arc: number, a: number, b: number): boolean =>
  edgeClass[arc >> 1] > Math.max(edgeClass[a >> 1], edgeClass[b >> 1]);

/** A road's own bend is no turn, even where a lesser way leaves it straight ahead. */
function turnOffDeg(roads: RoadMap, from: number, to: number): number {
  const sharpness = (a: number, b: number): number => Math.abs(turnDeg(roads, a, b));
  const turn = sharpness(from, to);
  const hasStraighter = exitsOf(roads, roads.arcHead[from]).some(
    (other) =>
      !isLesser(roads, other, from, to) &&
      Math.min(sharpness(from, other), sharpness(other ^ 1, to)) < turn,
  );
  return hasStraighter ? turn : 0;
}

function search(roads: RoadMap, from: RoadPlace, to: RoadPlace): RoadBetween | undefined {
  const lengthOf = (arc: number): number => edgeLengthM(roads, arc >> 1);
  const along = (arc: number, place: RoadPlace): number =>
    arc === place.arc ? place.alongM : lengthOf(arc) - place.alongM;
  const queue = new FlatQueue<Step>();
  for (const arc of [from.arc, from.arc ^ 1]) {
    const cost = -along(arc, from);
    queue.push({ arc, cost, lengthM: cost, isAhead: arc === from.arc, turnsOff: false }, cost);
  }

  const settled = new Set<number>();
  let best: RoadBetween | undefined;
  let bestCost = MAX_COST;
  for (let step; (step = queue.pop()) && step.cost < bestCost && settled.size < MAX_STEPS;) {
    const { arc, cost, lengthM, isAhead, turnsOff } = step;
    if (settled.has(arc)) continue;
    settled.add(arc);
    const restM = arc >> 1 === to.arc >> 1 ? along(arc, to) : Infinity;
    if (lengthM + restM >= 0 && cost + restM < bestCost) {
      bestCost = cost + restM;
      best = { isClosing: isAhead && arc !== to.arc, lengthM: lengthM + restM, turnsOff };
    }
    const rate = isLesser(roads, arc, from.arc, to.arc) ? LESSER_WAY_RATE : 1;
    for (const exit of exitsOf(roads, roads.arcHead[arc])) {
      if (exit === (arc ^ 1) || settled.has(exit) || isFootpath(roads, exit)) continue;
      const turn = turnOffDeg(roads, arc, exit);
      const next = {
        arc: exit,
        cost: cost + lengthOf(arc) * rate + RIGHT_ANGLE_COST * (turn / 90) ** 2,
        lengthM: lengthM + lengthOf(arc),
        isAhead,
        turnsOff: turnsOff || turn > TURN_OFF_DEG,
      };
      queue.push(next, next.cost);
    }
  }
  return best;
}

// A rider in a crowd is set against each of the others.
const placesOn = memoize((roads: RoadMap) =>
  memoize((sighting: Sighting) => roadPlacesOf(roads, sighting)),
);

/** The road between two riders, for each pair of places where they may be. Off the map, none. */
export function roadsBetween(roads: RoadMap, a: Sighting, b: Sighting): RoadBetween[] {
  const placesOf = placesOn(roads);
  return placesOf(a).flatMap((from) => placesOf(b).flatMap((to) => search(roads, from, to) ?? []));
}

export const mayBeOnOneWay = (roads: RoadMap, sighting: Sighting): boolean =>
  placesOn(roads)(sighting).some(({ arc }) =>
    hasFlag(roads, arc, FLAG.noForward | FLAG.noBackward),
  );
