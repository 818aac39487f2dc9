import FlatQueue from 'flatqueue';
import { Refusal } from '../api/errors';
import type { LatLon } from '../geo/point';
import { isSameStop } from '../route/corridor';
import type { RidingProfile } from '../schemas/route';
import { countInSteps, type Steps } from '../steps';
import { edgeLengthM, exitsOf, forProfile, hasFlag, isLawful } from './arcs';
import { OutOfSteps } from './frontier';
import type { Graph } from './graph';
import type { RequestCosts } from './requestCosts';
import { alongArcM, snapsAround, type Snap } from './snap';
import { FLAG } from './ways';

/** Most places stand by their road. Beyond the last radius no unmapped drive is assumed. */
const ENTRANCE_RADII_M = [60, 250];
/** A place on a corner, or between two streets, is entered from either. */
const EITHER_SIDE_M = 10;
/** A forecourt is often for customers only, so such ways are ridden, but not as short cuts. */
const DESTINATION_RATE = 5;
const MAX_STEPS = 1_000_000;
const AT_ONCE = { places: 20, steps: 200 };

/** Where a ride to one of the places ends. */
export interface PlaceEntrance extends Snap {
  place: number;
}

/** A place on an arc where a rider can set out, and how far along their line they then are. */
export interface Outset {
  arc: number;
  atM: number;
  lineM: number;
}

interface Ride {
  lineM: number;
  rideM: number;
}

export type Arrival = Ride & { entrance: PlaceEntrance };
type Step = Ride & { cost: number; arc: number; entrance?: PlaceEntrance };

export interface RideSearch {
  costs: RequestCosts;
  outsets: Outset[];
  /** By edge. */
  entrances: Map<number, PlaceEntrance[]>;
  /** A search that needs more steps than this throws OutOfSteps. */
  maxSteps?: number;
  /** Finds the rides from the places to the outsets instead. */
  back?: boolean;
  isWanted?(ride: Ride): boolean;
}

/** The ways that a bike can be ridden onto near a point: no tunnel below it or bridge above. */
export function groundWays(
  graph: Graph,
  profile: RidingProfile,
  point: LatLon,
  radiusM: number,
): Snap[] {
  const networks = forProfile(graph.edgeNetwork, profile);
  return snapsAround(graph, point, radiusM).filter(
    ({ edge }) => networks[edge] && !(graph.edgeFlags[edge] & FLAG.offGround),
  );
}

export const eitherWay = (graph: Graph, { arc, atM, lineM }: Outset): Outset[] =>
  [
    { arc, atM, lineM },
    { arc: arc ^ 1, atM: edgeLengthM(graph, arc >> 1) - atM, lineM },
  ].filter((outset) => isLawful(graph, outset.arc));

export function* entrancesOf(
  graph: Graph,
  profile: RidingProfile,
  places: readonly LatLon[],
): Steps<RideSearch['entrances']> {
  const entrances: RideSearch['entrances'] = new Map();
  function addEntrances(place: number): void {
    const point = places[place];
    const snaps = ENTRANCE_RADII_M.reduce<Snap[]>(
      (found, radiusM) => (found.length > 0 ? found : groundWays(graph, profile, point, radiusM)),
      [],
    );
    for (const snap of snaps) {
      if (snap.offsetM > snaps[0].offsetM + EITHER_SIDE_M) break;
      const mayBeFarCarriageway = hasFlag(graph, 2 * snap.edge, FLAG.noForward | FLAG.noBackward);
      if (snap !== snaps[0] && mayBeFarCarriageway) continue;
      entrances.set(snap.edge, [...(entrances.get(snap.edge) ?? []), { ...snap, place }]);
    }
  }
  yield* countInSteps(places.length, addEntrances, AT_ONCE.places);
  return entrances;
}

function mayTurn(graph: Graph, from: number, to: number): boolean {
  for (let turn = graph.stateFirstTurn[from]; turn < graph.stateFirstTurn[from + 1]; turn++) {
    if (graph.stateArc[graph.turnState[turn]] === to) return true;
  }
  return false;
}

/**
 * Offers the lawful rides from any of the outsets to the places, quickest first, until one is taken.
 * An arc is ridden again from each separate pass of the line, so that a loop finds a place both times.
 */
export function* rideToPlaces(
  graph: Graph,
  search: RideSearch,
  isTaken: (arrival: Arrival) => boolean,
): Steps<Arrival | undefined> {
  const { outsets, entrances, back, maxSteps = Infinity, isWanted = () => true } = search;
  const { edgeCost, obstacleCost } = search.costs;
  const queue = new FlatQueue<Step>();
  const ridden = new Map<number, Ride[]>();
  // The way back is searched from the line outwards too, against the direction of riding.
  const isOpen = (arc: number): boolean => isLawful(graph, back ? arc ^ 1 : arc);
  const follows = (arc: number, exit: number): boolean =>
    back ? mayTurn(graph, exit ^ 1, arc ^ 1) : mayTurn(graph, arc, exit);

  function rideAlong(arc: number, fromM: number, start: Ride & { cost: number }): void {
    const edge = arc >> 1;
    const lengthM = edgeLengthM(graph, edge);
    const rate = hasFlag(graph, arc, FLAG.destination) ? DESTINATION_RATE : 1;
    const queueAt = (metres: number, entrance?: PlaceEntrance): void => {
      const ridingCost = metres > 0 ? (rate * edgeCost(edge) * metres) / lengthM : 0;
      const cost = start.cost + ridingCost + obstacleCost(arc, fromM, fromM + metres);
      const rideM = start.rideM + metres + (entrance?.offsetM ?? 0);
      if (cost < Infinity) queue.push({ lineM: start.lineM, rideM, cost, arc, entrance }, cost);
    };
    for (const entrance of entrances.get(edge) ?? []) {
      const aheadM = Math.round(alongArcM(graph, entrance, arc) - fromM);
      if (aheadM >= 0) queueAt(aheadM, entrance);
    }
    queueAt(lengthM - fromM);
  }

  yield* countInSteps(outsets.length, (i) => {
    const { arc, atM, lineM } = outsets[i];
    const start = { lineM, rideM: 0, cost: 0 };
    if (back) rideAlong(arc ^ 1, edgeLengthM(graph, arc >> 1) - atM, start);
    else rideAlong(arc, atM, start);
  });
  for (let step, steps = 0; (step = queue.pop()); steps++) {
    const { arc, lineM, rideM, entrance } = step;
    if (steps > maxSteps) throw new OutOfSteps();
    if (steps > MAX_STEPS) throw new Refusal('too_large', 'There are too many roads to search.');
    if (steps % AT_ONCE.steps === 0) yield;
    if (entrance) {
      const arrival = { lineM, rideM, entrance };
      if (isTaken(arrival)) return arrival;
      continue;
    }
    const earlier = ridden.get(arc) ?? [];
    const isRepeat = earlier.some((ride) =>
      isSameStop(ride.lineM - lineM, Math.max(ride.rideM, rideM)),
    );
    if (isRepeat || !isWanted(step)) continue;
    ridden.set(arc, [...earlier, step]);
    for (const exit of exitsOf(graph, graph.arcHead[arc])) {
      // An imported line may run against a one-way, from which the map lists no turns.
      if (isOpen(exit) && (!isOpen(arc) || follows(arc, exit))) rideAlong(exit, 0, step);
    }
  }
  return undefined;
}
