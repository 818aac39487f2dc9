import type { TurnOff, TurnOffRequest } from '../api/routing';
import { toLatLon, type LatLon } from '../geo/point';
import { isSameStop } from '../route/corridor';
import { MAX_DETOUR_M } from '../schemas/place';
import { mapInSteps, type Steps } from '../steps';
import { edgeLengthM } from './arcs';
import type { Graph } from './graph';
import { pathAlong } from './path';
import {
  eitherWay,
  entrancesOf,
  groundWays,
  rideToPlaces,
  type Arrival,
  type Outset,
  type RideSearch,
} from './placeRides';
import { quickestCosts } from './quickest';
import { requestCosts } from './requestCosts';
import { alongArcM, snapsAround } from './snap';
import { noiseOf, OFF_MAP, tracePoints, type TraceStep } from './trace';
import { FLAG } from './ways';

/** A loaded big bike's, so that a detour suits whoever rides the route. */
const PROFILE = 'offroad';
/** Pulling into a forecourt is no detour. */
const FORECOURT_M = 100;
/** A line that follows no mapped way can be left for one that comes this near. */
const CROSSING_M = 75;
const TUNNEL = { shortestM: 300, mouthM: 100 };

/** The junctions and entrances that a line passes between two of its points. */
function outsetsBetween(
  graph: Graph,
  entrances: RideSearch['entrances'],
  [from, to]: TraceStep[],
  stepM: number,
): Outset[] {
  const path = pathAlong(graph, [from.arc, ...to.entered], from.atM, to.atM);
  const pathM = path.reduce((sum, { fromM, toM }) => sum + toM - fromM, 0);
  let riddenM = 0;
  return path.flatMap(({ arc, fromM, toM }) => {
    const arcStartM = riddenM - fromM;
    riddenM += toM - fromM;
    const doors = (entrances.get(arc >> 1) ?? []).map((snap) => alongArcM(graph, snap, arc));
    return [0, edgeLengthM(graph, arc >> 1), ...doors]
      .filter((atM) => atM >= fromM && atM <= toM)
      .map((atM) => ({ arc, atM, lineM: (from.point + (arcStartM + atM) / (pathM || 1)) * stepM }));
  });
}

const isAtTunnel = (graph: Graph, point?: LatLon): boolean =>
  !!point &&
  snapsAround(graph, point, TUNNEL.mouthM).some(
    ({ edge }) =>
      graph.edgeFlags[edge] & FLAG.offGround && edgeLengthM(graph, edge) > TUNNEL.shortestM,
  );

/** Every place where a rider can leave a line, or come back to it. */
function* outsetsAlong(
  graph: Graph,
  entrances: RideSearch['entrances'],
  points: LatLon[],
  stepM: number,
): Steps<Outset[]> {
  const crossings = (first: number, end: number): Outset[] => {
    // With no GPS in a tunnel, a recording runs straight from mouth to mouth, under other roads.
    if (isAtTunnel(graph, points[first - 1]) && isAtTunnel(graph, points[end])) return [];
    return points
      .slice(first, end)
      .flatMap((at, i) =>
        groundWays(graph, PROFILE, at, CROSSING_M).flatMap(({ edge, atM }) =>
          eitherWay(graph, { arc: 2 * edge, atM, lineM: (first + i) * stepM }),
        ),
      );
  };

  const trace = yield* tracePoints(graph, points, yield* noiseOf(graph, points));
  const onMap = trace.filter(({ arc }) => arc !== OFF_MAP);
  const outsets = yield* mapInSteps(onMap, (guess, i) => {
    const { arc, atM, point } = guess;
    const before = onMap[i - 1];
    const isRiddenTo = guess.before === before && before.point < point;
    const endsOrTurnsRound = !isRiddenTo || onMap[i + 1]?.point !== point + 1;
    return [
      ...(isRiddenTo
        ? outsetsBetween(graph, entrances, [before, guess], stepM)
        : crossings((before?.point ?? -1) + 1, point)),
      ...(endsOrTurnsRound ? eitherWay(graph, { arc, atM, lineM: point * stepM }) : []),
    ];
  });
  return outsets.flat().concat(crossings((onMap.at(-1)?.point ?? -1) + 1, points.length));
}

/** For each place, the rides that serve a rider who is at one of its `passesM` on the line. */
function* ridesServing(graph: Graph, search: RideSearch, passesM: number[][]): Steps<Arrival[][]> {
  const passes = passesM.map((all) => all.map((atM) => ({ atM, shortestM: MAX_DETOUR_M })));
  const everyPass = passes.flat();
  const isWanted: RideSearch['isWanted'] = ({ lineM, rideM }) =>
    everyPass.some(({ atM, shortestM }) => rideM + Math.abs(lineM - atM) < shortestM);

  const rides = passesM.map((): Arrival[] => []);
  yield* rideToPlaces(graph, { ...search, isWanted }, (arrival) => {
    const { lineM, rideM, entrance } = arrival;
    const found = rides[entrance.place];
    for (const pass of passes[entrance.place]) {
      const fromPassM = rideM + Math.abs(lineM - pass.atM);
      if (fromPassM >= pass.shortestM) continue;
      pass.shortestM = fromPassM;
      if (!found.some((ride) => isSameStop(ride.lineM - lineM, Math.max(ride.rideM, rideM)))) {
        found.push(arrival);
      }
    }
    return false;
  });
  return rides;
}

function turnOffOf({ lineM: atM, rideM: thereM }: Arrival, returns: Arrival[]): TurnOff {
  const remoteness = ({ lineM, rideM }: Arrival): number => rideM + Math.abs(lineM - atM);
  const [back] = [...returns].sort((a, b) => remoteness(a) - remoteness(b));
  // A one-way may bring the rider back to a part of the line that must then be ridden again.
  const backM = back ? back.rideM + Math.max(0, atM - back.lineM) : thereM;
  return thereM + backM <= 2 * FORECOURT_M
    ? { atM: Math.round(atM), thereM: 0, backM: 0 }
    : { atM: Math.round(atM), thereM: Math.round(thereM), backM: Math.round(backM) };
}

/** For each place near a line: where to turn off for it on each pass, and how far it then is. */
export function* findTurnOffs(
  graph: Graph,
  { polyline, stepM, places }: TurnOffRequest,
): Steps<TurnOff[][]> {
  const entrances = yield* entrancesOf(graph, PROFILE, places);
  const outsets = yield* outsetsAlong(graph, entrances, polyline.map(toLatLon), stepM);
  const costs = requestCosts(graph, quickestCosts(graph, PROFILE), {});
  const search = { costs, outsets, entrances };
  const there = yield* ridesServing(
    graph,
    search,
    places.map(({ passesM }) => passesM),
  );
  const leftAtM = there.map((rides) => rides.map(({ lineM }) => lineM));
  const back = yield* ridesServing(graph, { ...search, back: true }, leftAtM);
  return there.map((rides, place) => rides.map((ride) => turnOffOf(ride, back[place])));
}
