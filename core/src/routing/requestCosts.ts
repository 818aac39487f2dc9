import type { LatLon } from '../geo/point';
import type { RouteOptions } from '../schemas/routeOptions';
import { edgeLengthM } from './arcs';
import { DAY, dayReader } from './calendar';
import type { Costs, EdgeCost } from './costs';
import type { Graph } from './graph';
import { alongArcM, snapsAround, type Snap } from './snap';
import { FLAG, WAY_CLASSES } from './ways';

/** With "more bends", a straight road or a street counts this much more than a winding road. */
const STRAIGHT_RATE = 3;
const FAR = { cost: 2400, rate: 2 };
const WINDING_BENDS_PER_M = 4 / 1000;
/** Hours of detour are made to avoid a way, yet a place that has no other can still be reached. */
const AVOIDED = { cost: 20_000, rate: 30 };
const BLOCKED_REACH_M = 50;
const MOTORWAY = WAY_CLASSES.indexOf('motorway');

/** What it adds to ride a part of an arc, for the gate or booth at its start and any blocked spot. */
export type ObstacleCost = (arc: number, fromM: number, toM: number) => number;

export interface RequestCosts extends Costs {
  obstacleCost: ObstacleCost;
  hasBlocks: boolean;
}

interface Asked extends RouteOptions {
  blocked?: LatLon[];
  /** What is to be avoided is never ridden, even where there is no other way. */
  strict?: boolean;
}

const seekingBends =
  (graph: Graph, edgeCost: EdgeCost): EdgeCost =>
  (edge) => {
    const winding = graph.edgeBends[edge] / edgeLengthM(graph, edge) / WINDING_BENDS_PER_M;
    return edgeCost(edge) * (1 + STRAIGHT_RATE * (1 - Math.min(1, winding)) ** 2);
  };

/**
 * No road winds for hours on end, so the far part of a leg is expected to cost more than its bound.
 * That spares the search most of a country, and at worst misses a slightly more winding way.
 */
const expectingStraights =
  ({ lowerBoundTo }: Costs): Costs['lowerBoundTo'] =>
  (end) => {
    const boundAt = lowerBoundTo(end);
    return (node) => {
      const bound = boundAt(node);
      return bound + FAR.rate * Math.max(0, bound - FAR.cost);
    };
  };

/** Raises a profile's costs by what one request asks for. */
export function requestCosts(graph: Graph, costs: Costs, asked: Asked): RequestCosts {
  const { arcHead, edgeCalendar, edgeClass, edgeFlags, nodeCalendar, nodeFlags } = graph;
  const { avoid = [], blocked = [], date } = asked;
  const usual = asked.bends ? seekingBends(graph, costs.edgeCost) : costs.edgeCost;
  const stateOf = dayReader(graph, date);
  const avoidedCost = asked.strict ? Infinity : AVOIDED.cost;
  const avoidsMotorways = avoid.includes('motorway');
  const avoidedFlags =
    (avoid.includes('toll') ? FLAG.toll : 0) | (avoid.includes('ferry') ? FLAG.ferry : 0);
  const notable = avoidedFlags | (date ? FLAG.seasonal : FLAG.seasonOnly);

  const edgeCost: EdgeCost = (edge) => {
    const flags = edgeFlags[edge];
    const isMotorway = avoidsMotorways && edgeClass[edge] === MOTORWAY;
    if (!(flags & notable) && !isMotorway) return usual(edge);
    if (stateOf(flags, edgeCalendar[edge]) === DAY.closed) return Infinity;
    return flags & avoidedFlags || isMotorway
      ? usual(edge) * AVOIDED.rate + avoidedCost
      : usual(edge);
  };

  const nodeCost: ObstacleCost = (arc, fromM, toM) => {
    const node = arcHead[arc ^ 1];
    const flags = nodeFlags[node];
    if (!(flags & notable) || fromM > 0 || toM === 0) return 0;
    if (stateOf(flags, nodeCalendar[node]) === DAY.closed) return Infinity;
    return flags & avoidedFlags ? avoidedCost : 0;
  };

  const spots = new Map<number, Snap[]>();
  for (const point of blocked) {
    const spot = snapsAround(graph, point, BLOCKED_REACH_M).find(
      ({ edge }) => usual(edge) < Infinity,
    );
    if (spot) spots.set(spot.edge, [...(spots.get(spot.edge) ?? []), spot]);
  }
  const withSpots: ObstacleCost = (arc, fromM, toM) => {
    for (const spot of spots.get(arc >> 1) ?? []) {
      const atM = alongArcM(graph, spot, arc);
      if (atM >= fromM && atM <= toM) return Infinity;
    }
    return nodeCost(arc, fromM, toM);
  };

  return {
    lowerBoundTo: asked.bends ? expectingStraights(costs) : costs.lowerBoundTo,
    edgeCost,
    obstacleCost: spots.size > 0 ? withSpots : nodeCost,
    hasBlocks: spots.size > 0,
  };
}
