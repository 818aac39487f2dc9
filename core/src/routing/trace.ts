import { distanceM, type LatLon } from '../geo/point';
import { countInSteps, mapInSteps, type Steps } from '../steps';
import { edgeLengthM, exitsOf, isLawful, turnDeg } from './arcs';
import { Frontier } from './frontier';
import type { Graph } from './graph';
import { alongArcM, snapsAround } from './snap';
import { FLAG } from './ways';

// Costs are in metres ridden on an open way, and the cheapest account of the whole line wins.
const REACH_M = 50;
const MAX_SNAPS = 24;
/** Riders mostly go straight on and keep to the greater road, so noise alone makes no detour. */
const RIGHT_ANGLE_COST = 20;
const LESSER_WAY_COST = 20;
const SIDE_LANE_COST = 15;
const SIDE_LANE = FLAG.roundabout | FLAG.slipRoad;
/** Keeps a noisy line on the road, and off the pavement or the other carriageway beside it. */
const UNLAWFUL_RATE = 1.5;
const UNLAWFUL_TURN_COST = 120;
const OFF_MAP_RATE = 2;
const OFF_MAP_POINT_COST = 30;
const MAP_EDGE_COST = 150;
/** An account this much dearer than the best will not catch up. */
const BEAM_COST = 300;
/** Points further apart than this say nothing of the way between them. */
export const MAX_STEP_M = 400;
const MAX_SEARCH_STEPS = 5_000_000;
const NOISE_SAMPLES = 200;
const POINTS_AT_ONCE = 10;

export const OFF_MAP = -1;

/** One place that a point may stand for, with the cheapest account of how the rider got there. */
export interface TraceStep {
  point: number;
  arc: number;
  atM: number;
  cost: number;
  before?: TraceStep;
  /** The arcs entered since the guess before. */
  entered: number[];
}

const rateOf = (graph: Graph, arc: number): number => (isLawful(graph, arc) ? 1 : UNLAWFUL_RATE);
const cheapest = (guesses: TraceStep[]): TraceStep =>
  guesses.reduce((a, b) => (b.cost < a.cost ? b : a));

/** A precise line tells two close ways apart, yet one stray point of it costs no fortune. */
const offsetCost = (offsetM: number, noiseM: number): number =>
  8 * Math.log(1 + (offsetM / noiseM / 2.5) ** 2) + (offsetM / 6) ** 2;

function turnCost(graph: Graph, from: number, to: number): number {
  if (to === (from ^ 1)) return UNLAWFUL_TURN_COST;
  const cost =
    RIGHT_ANGLE_COST * Math.min(1, (turnDeg(graph, from, to) / 90) ** 2) +
    (graph.edgeClass[to >> 1] > graph.edgeClass[from >> 1] ? LESSER_WAY_COST : 0) +
    (graph.edgeFlags[to >> 1] & ~graph.edgeFlags[from >> 1] & SIDE_LANE ? SIDE_LANE_COST : 0);
  for (let turn = graph.stateFirstTurn[from]; turn < graph.stateFirstTurn[from + 1]; turn++) {
    if (graph.stateArc[graph.turnState[turn]] === to) return cost;
  }
  return isLawful(graph, from) ? UNLAWFUL_TURN_COST : cost;
}

/** How far some points typically stray from the ways that they follow. */
export function* noiseOf(graph: Graph, points: LatLon[]): Steps<number> {
  const stride = Math.ceil(points.length / NOISE_SAMPLES);
  const nearest = yield* mapInSteps(
    points.filter((_, i) => i % stride === 0),
    (point) => snapsAround(graph, point, REACH_M).slice(0, 1),
    POINTS_AT_ONCE,
  );
  const offsetsM = nearest
    .flat()
    .map(({ offsetM }) => offsetM)
    .sort((a, b) => a - b);
  return Math.max(0.5, offsetsM[Math.floor(offsetsM.length * 0.75)] ?? 0);
}

function offer(guess: TraceStep, cost: number, before: TraceStep, entered: number[] = []): void {
  if (cost < guess.cost) Object.assign(guess, { cost, before, entered });
}

/** Offers each of `places` its cheapest ride from any of `origins`, all in one search. */
function rideBetween(
  graph: Graph,
  frontier: Frontier,
  origins: TraceStep[],
  places: TraceStep[],
): void {
  const originByArc = new Map<number, TraceStep>();
  frontier.restart();
  for (const origin of origins) {
    const { arc, atM, cost } = origin;
    for (const place of places) {
      if (place.arc !== arc) continue;
      // Noise can put a point a little behind the one before it.
      const movedM = place.atM >= atM ? place.atM - atM : 3 * (atM - place.atM);
      offer(place, cost + movedM * rateOf(graph, arc), origin);
    }
    const atEnd = cost + (edgeLengthM(graph, arc >> 1) - atM) * rateOf(graph, arc);
    if (atEnd >= frontier.costOf(arc)) continue;
    frontier.enqueue(arc, -1, atEnd);
    originByArc.set(arc, origin);
  }

  for (let arc; (arc = frontier.next(cheapest(places).cost + BEAM_COST)) >= 0;) {
    for (const exit of exitsOf(graph, graph.arcHead[arc])) {
      const atStart = frontier.costOf(arc) + turnCost(graph, arc, exit);
      for (const place of places) {
        if (place.arc !== exit) continue;
        const [first, ...entered] = frontier.trailTo(arc);
        const cost = atStart + place.atM * rateOf(graph, exit);
        offer(place, cost, originByArc.get(first) as TraceStep, [...entered, exit]);
      }
      const atEnd = atStart + edgeLengthM(graph, exit >> 1) * rateOf(graph, exit);
      if (atEnd < frontier.costOf(exit)) frontier.enqueue(exit, arc, atEnd);
    }
  }
}

/** The likeliest place on the graph, or off it, of each point in turn (Viterbi's algorithm). */
export function* tracePoints(graph: Graph, points: LatLon[], noiseM: number): Steps<TraceStep[]> {
  const frontier = new Frontier(graph.arcHead.length);
  frontier.stepsLeft = MAX_SEARCH_STEPS;
  let offMap: TraceStep = { point: -1, arc: OFF_MAP, atM: 0, cost: 0, entered: [] };
  let onMap: TraceStep[] = [];

  function moveTo(point: number): void {
    const position = points[point];
    const stepM = distanceM(points[point - 1] ?? position, position);
    const leaving = cheapest([
      offMap,
      ...onMap.map((on) => ({ ...on, cost: on.cost + MAP_EDGE_COST })),
    ]);
    const crossedCost = leaving.cost + stepM * OFF_MAP_RATE;
    offMap = { ...offMap, point, cost: crossedCost + OFF_MAP_POINT_COST, before: leaving };

    const leader = cheapest([offMap, ...onMap]);
    const snaps = snapsAround(graph, position, REACH_M).filter(
      // In a town the nearest places may all be on pavements and drives, so the way so far stays in.
      ({ edge }, i) => i < MAX_SNAPS || graph.edgeClass[edge] <= graph.edgeClass[leader.arc >> 1],
    );
    const cost = crossedCost + (point === 0 ? 0 : MAP_EDGE_COST);
    const places = snaps.flatMap((snap) =>
      [2 * snap.edge, 2 * snap.edge + 1].map((arc): TraceStep => ({
        point,
        arc,
        atM: alongArcM(graph, snap, arc),
        cost,
        before: offMap,
        entered: [],
      })),
    );
    if (places.length > 0 && stepM <= MAX_STEP_M) rideBetween(graph, frontier, onMap, places);
    snaps.forEach((snap, i) => {
      const [forward, back] = [places[2 * i], places[2 * i + 1]];
      offer(forward, back.cost + UNLAWFUL_TURN_COST, back);
      offer(back, forward.cost + UNLAWFUL_TURN_COST, forward);
      forward.cost += offsetCost(snap.offsetM, noiseM);
      back.cost += offsetCost(snap.offsetM, noiseM);
    });
    onMap = places;
  }
  yield* countInSteps(points.length, moveTo, POINTS_AT_ONCE);

  const trace: TraceStep[] = [];
  for (let guess = cheapest([offMap, ...onMap]); guess.before; guess = guess.before)
    trace.push(guess);
  return trace.reverse();
}
