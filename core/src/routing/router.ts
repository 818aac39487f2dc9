import { Refusal } from '../api/errors';
import type {
  Leg,
  LegRequest,
  Loop,
  LoopRequest,
  NearestRequest,
  TarmacRequest,
  TurnOff,
  TurnOffRequest,
} from '../api/routing';
import { distanceM, toLatLon, type LatLon } from '../geo/point';
import { MAX_LINE_POINTS } from '../schemas/common';
import type { RidingProfile } from '../schemas/route';
import { finish, type Steps } from '../steps';
import { forProfile } from './arcs';
import { profileCosts, type Costs } from './costs';
import { Frontier } from './frontier';
import type { Graph } from './graph';
import { guideAlong } from './guide';
import { isThroughRoad } from './loops/area';
import { findLoops } from './loops/findLoops';
import { pathLine, toTenths, type Path } from './path';
import { eitherWay, entrancesOf, rideToPlaces } from './placeRides';
import { quickestCosts } from './quickest';
import { requestCosts, type RequestCosts } from './requestCosts';
import { cheapestPath, forksBehind, isCutOff, placeGoal, tarmacGoal } from './search';
import { snapsAround, type Snap } from './snap';
import { readText } from './texts';
import { findTurnOffs } from './turnOffs';
import { FLAG } from './ways';

const MAX_SNAP_M = 1000;
/** A point by a network moves no further than this to another, so it never crosses a fjord. */
const MAX_HOP_M = 150;
// Most points lie on or beside a way, so the search for one starts small.
const SNAP_RADII_M = [10, 60, 250, MAX_SNAP_M];

interface RouterOptions {
  /** Whether the graph would hold the ways near a point, if there were any. */
  covers(point: LatLon): boolean;
  /** A request that needs more steps of searching than this throws OutOfSteps. */
  maxSteps?: number;
}

function noPath({ date, blocked = [] }: TarmacRequest, doing: string): Refusal {
  const when = date ? ' on the day of the ride' : '';
  const way =
    blocked.length > 0 ? 'open way round the block' : `way that is open to motorcycles${when}`;
  return new Refusal('no_path', `No ${way} ${doing}.`);
}

/**
 * Finds legs on a graph: a whole region's on the server, or an extract of it on a phone, which takes
 * each request in steps. It works on one request at a time.
 */
export class Router {
  private readonly frontier: Frontier;

  constructor(
    private readonly graph: Graph,
    private readonly options: RouterOptions,
  ) {
    this.frontier = new Frontier(graph.stateArc.length);
  }

  leg = (request: LegRequest): Leg => finish(this.legInSteps(request));
  loops = (request: LoopRequest): Loop[] => finish(this.loopsInSteps(request));
  tarmac = (request: TarmacRequest): Leg => finish(this.tarmacInSteps(request));
  nearest = (request: NearestRequest): Leg => finish(this.nearestInSteps(request));
  turnOffs = (request: TurnOffRequest): TurnOff[][] => finish(findTurnOffs(this.graph, request));

  *legInSteps(request: LegRequest): Steps<Leg> {
    const { graph, frontier } = this;
    const { from, to, profile, quickest, date } = request;
    const usual = (quickest ? quickestCosts : profileCosts)(graph, profile);
    const costs = requestCosts(graph, usual, request);
    const between = (start: Snap, end: Snap): Steps<Path | undefined> =>
      this.pathBetween(start, end, profile, costs);

    frontier.stepsLeft = this.options.maxSteps ?? Infinity;
    const [first, last] = [this.nearestWay(from, costs), this.nearestWay(to, costs)];
    const direct = yield* between(first, last);
    if (direct) return yield* this.toLeg(direct, date);

    // Nobody is sent against a one-way, so the way round begins where it was entered.
    for (const fork of request.blocked?.length ? forksBehind(graph, first) : []) {
      const path = yield* between(fork, last);
      if (path) return yield* this.toLeg(path, date);
    }

    const ends = this.nearestByNetwork(to, profile, costs);
    for (const [network, start] of this.otherStarts(request, costs)) {
      const end = ends.get(network);
      if (!end || (start.edge === first.edge && end.edge === last.edge)) continue;
      const path = yield* between(start, end);
      if (path && path[0].toM > path[0].fromM) return yield* this.toLeg(path, date);
    }
    throw noPath(request, request.blocked?.length ? 'leads there' : 'joins these two points');
  }

  /** Up to three different round trips, best first. */
  *loopsInSteps(request: LoopRequest): Steps<Loop[]> {
    const { graph } = this;
    const { from, profile, date } = request;
    const costs = requestCosts(graph, profileCosts(graph, profile), { ...request, strict: true });
    const nearest = this.nearestWay(from, costs);
    // The nearest way may be a yard or a scrap, which no loop can both leave and come back to.
    const networks = forProfile(graph.edgeNetwork, profile);
    const joined = this.waysAround(from, costs, MAX_SNAP_M).filter(({ edge }) => networks[edge]);
    const through = joined.find(({ edge }) => isThroughRoad(graph, edge));
    const tried = new Set<number>();
    for (const start of [nearest, joined[0], through]) {
      if (!start || tried.has(start.edge)) continue;
      tried.add(start.edge);
      const loops: Loop[] = [];
      for (const { path, ...figures } of yield* findLoops(graph, costs, start, request))
        loops.push({ ...(yield* this.toLeg(path, date)), ...figures });
      if (loops.length > 0) return loops;
    }
    return [];
  }

  /** The quickest way out to a paved road. It has no length for a rider who is on one. */
  *tarmacInSteps(request: TarmacRequest): Steps<Leg> {
    const { graph, frontier } = this;
    const costs = requestCosts(graph, quickestCosts(graph, request.profile), request);
    const { edgeCost, obstacleCost } = costs;
    frontier.stepsLeft = this.options.maxSteps ?? Infinity;
    const nearest = this.nearestWay(request.from, costs);
    for (const start of [nearest, ...this.otherStarts(request, costs).values()]) {
      const path =
        graph.edgeFlags[start.edge] & FLAG.tarmac
          ? [{ arc: 2 * start.edge, fromM: start.atM, toM: start.atM }]
          : yield* cheapestPath(graph, frontier, edgeCost, start, tarmacGoal(graph), obstacleCost);
      if (path) return yield* this.toLeg(path, request.date);
    }
    throw noPath(request, 'leads to tarmac from here');
  }

  /** The quickest way to whichever of some places is soonest reached. */
  *nearestInSteps({ places, ...request }: NearestRequest): Steps<Leg> {
    const { graph } = this;
    const costs = requestCosts(graph, quickestCosts(graph, request.profile), request);
    const entrances = yield* entrancesOf(graph, request.profile, places);
    const nearest = this.nearestWay(request.from, costs);
    for (const { edge, atM } of [nearest, ...this.otherStarts(request, costs).values()]) {
      const outsets = eitherWay(graph, { arc: 2 * edge, atM, lineM: 0 });
      const search = { costs, outsets, entrances, maxSteps: this.options.maxSteps };
      const first = yield* rideToPlaces(graph, search, () => true);
      if (!first) continue;
      const { edge: endEdge, atM: endM } = first.entrance;
      const [to] = pathLine(graph, [{ arc: 2 * endEdge, fromM: endM, toM: endM }]);
      return yield* this.legInSteps({ ...request, to: toLatLon(to), quickest: true });
    }
    throw noPath(request, 'leads to one from here');
  }

  private *pathBetween(
    start: Snap,
    end: Snap,
    profile: RidingProfile,
    costs: RequestCosts,
  ): Steps<Path | undefined> {
    const { graph, frontier } = this;
    if (isCutOff(graph, profile, costs, start, end)) return undefined;
    const goal = placeGoal(graph, costs, end);
    return yield* cheapestPath(graph, frontier, costs.edgeCost, start, goal, costs.obstacleCost);
  }

  /** The places near a point where a leg can begin or end, nearest first. */
  private waysAround(point: LatLon, { edgeCost }: Costs, radiusM: number): Snap[] {
    const { graph } = this;
    return snapsAround(graph, point, radiusM).filter(
      ({ edge }) => edgeCost(edge) < Infinity && !(graph.edgeFlags[edge] & FLAG.ferry),
    );
  }

  private nearestWay(point: LatLon, costs: Costs): Snap {
    for (const radiusM of SNAP_RADII_M) {
      const [nearest] = this.waysAround(point, costs, radiusM);
      if (nearest) return nearest;
    }
    if (!this.options.covers(point))
      throw new Refusal('outside_region', 'This point is outside the area that the map covers.');
    const { graph } = this;
    const closed = snapsAround(graph, point, MAX_SNAP_M).find(
      ({ edge }) => graph.edgeCalendar[edge],
    );
    const why = closed ? ` The map says: ${readText(graph, graph.edgeNote[closed.edge])}.` : '';
    throw new Refusal(
      'no_way_nearby',
      `No road or track that you may ride is near this point.${why}`,
    );
  }

  /** The nearest place on each connected network within reach, nearest first. */
  private nearestByNetwork(point: LatLon, profile: RidingProfile, costs: Costs): Map<number, Snap> {
    const networks = forProfile(this.graph.edgeNetwork, profile);
    const nearest = new Map<number, Snap>();
    const snaps = this.waysAround(point, costs, MAX_SNAP_M).filter(({ edge }) => networks[edge]);
    for (const snap of snaps) {
      if (snap.offsetM > snaps[0].offsetM + MAX_HOP_M) break;
      if (!nearest.has(networks[snap.edge])) nearest.set(networks[snap.edge], snap);
    }
    return nearest;
  }

  /** Where else a ride may begin. None is so far off that it could lie beyond a blocked spot. */
  private otherStarts(
    { from, profile, blocked = [] }: TarmacRequest,
    costs: Costs,
  ): Map<number, Snap> {
    const reachM = Math.min(...blocked.map((spot) => distanceM(from, spot)));
    const starts = [...this.nearestByNetwork(from, profile, costs)];
    return new Map(starts.filter(([, { offsetM }]) => offsetM < reachM));
  }

  private *toLeg(path: Path, date: string | undefined): Steps<Leg> {
    yield;
    const geometry = pathLine(this.graph, path);
    if (geometry.length > MAX_LINE_POINTS) {
      throw new Refusal('too_large', 'This leg is too long for one route. Plan it in parts.');
    }
    yield;
    const guide = guideAlong(this.graph, path, date);
    return {
      geometry,
      distanceM: guide.surfaces[guide.surfaces.length - 1].toM,
      durationS: toTenths(guide.surfaces.reduce((sum, span) => sum + span.durationS, 0)),
      guide,
    };
  }
}
