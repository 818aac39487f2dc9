import { Refusal } from '../api/errors';
import type {
  Leg,
  LegRequest,
  NearestRequest,
  TarmacRequest,
  TurnOff,
  TurnOffRequest,
} from '../api/routing';
import { toLatLon, type LatLon } from '../geo/point';
import { MAX_LINE_POINTS } from '../schemas/common';
import type { RidingProfile } from '../schemas/route';
import { forProfile } from './arcs';
import { profileCosts } from './costs';
import { Frontier } from './frontier';
import type { Graph } from './graph';
import { guideAlong } from './guide';
import { pathLine, toTenths, type Path } from './path';
import { eitherWay, entrancesOf, ridesToPlaces } from './placeRides';
import { quickestCosts } from './quickest';
import { cheapestPath, isCutOff, placeGoal, tarmacGoal } from './search';
import { snapsAround, type Snap } from './snap';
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

/** Finds legs on a graph: a whole region's on the server, or an extract of it on a phone. */
export class Router {
  private readonly frontier: Frontier;

  constructor(
    private readonly graph: Graph,
    private readonly options: RouterOptions,
  ) {
    this.frontier = new Frontier(graph.stateArc.length);
  }

  leg({ from, to, profile, quickest }: LegRequest): Leg {
    const { graph, frontier } = this;
    const costs = (quickest ? quickestCosts : profileCosts)(graph, profile);
    const between = (start: Snap, end: Snap): Path | undefined =>
      isCutOff(graph, profile, start, end)
        ? undefined
        : cheapestPath(graph, frontier, costs.edgeCost, start, placeGoal(graph, costs, end));

    frontier.stepsLeft = this.options.maxSteps ?? Infinity;
    const direct = between(this.nearestWay(from, profile), this.nearestWay(to, profile));
    if (direct) return this.toLeg(direct);

    const ends = this.nearestByNetwork(to, profile);
    for (const [network, start] of this.nearestByNetwork(from, profile)) {
      const end = ends.get(network);
      const path = end && between(start, end);
      if (path && path[0].toM > path[0].fromM) return this.toLeg(path);
    }
    throw new Refusal('no_path', 'No way that is open to motorcycles joins these two points.');
  }

  /** The quickest way out to a paved road. It has no length for a rider who is on one. */
  tarmac({ from, profile }: TarmacRequest): Leg {
    const { graph, frontier } = this;
    frontier.stepsLeft = this.options.maxSteps ?? Infinity;
    const nearest = this.nearestWay(from, profile);
    for (const start of [nearest, ...this.nearestByNetwork(from, profile).values()]) {
      const path =
        graph.edgeFlags[start.edge] & FLAG.tarmac
          ? [{ arc: 2 * start.edge, fromM: start.atM, toM: start.atM }]
          : cheapestPath(
              graph,
              frontier,
              quickestCosts(graph, profile).edgeCost,
              start,
              tarmacGoal(graph),
            );
      if (path) return this.toLeg(path);
    }
    throw new Refusal('no_path', 'No way that is open to motorcycles leads to tarmac from here.');
  }

  /** The quickest way to whichever of some places is soonest reached. */
  nearest({ from, places, profile }: NearestRequest): Leg {
    const { graph } = this;
    const entrances = entrancesOf(graph, profile, places);
    const nearest = this.nearestWay(from, profile);
    for (const { edge, atM } of [nearest, ...this.nearestByNetwork(from, profile).values()]) {
      const outsets = eitherWay(graph, { arc: 2 * edge, atM, lineM: 0 });
      const search = { profile, outsets, entrances, maxSteps: this.options.maxSteps };
      const [first] = ridesToPlaces(graph, search);
      if (!first) continue;
      const { edge: endEdge, atM: endM } = first.entrance;
      const [to] = pathLine(graph, [{ arc: 2 * endEdge, fromM: endM, toM: endM }]);
      return this.leg({ from, to: toLatLon(to), profile, quickest: true });
    }
    throw new Refusal('no_path', 'No way that is open to motorcycles leads to one from here.');
  }

  turnOffs(request: TurnOffRequest): TurnOff[][] {
    return findTurnOffs(this.graph, request);
  }

  /** The places near a point where a leg can begin or end, nearest first. */
  private waysAround(point: LatLon, profile: RidingProfile, radiusM: number): Snap[] {
    const { graph } = this;
    const edgeCost = forProfile(graph.edgeCost, profile);
    return snapsAround(graph, point, radiusM).filter(
      ({ edge }) => edgeCost[edge] < Infinity && !(graph.edgeFlags[edge] & FLAG.ferry),
    );
  }

  private nearestWay(point: LatLon, profile: RidingProfile): Snap {
    for (const radiusM of SNAP_RADII_M) {
      const [nearest] = this.waysAround(point, profile, radiusM);
      if (nearest) return nearest;
    }
    throw this.options.covers(point)
      ? new Refusal('no_way_nearby', 'No road or track that you may ride is near this point.')
      : new Refusal('outside_region', 'This point is outside the area that the map covers.');
  }

  /** The nearest place on each connected network within reach, nearest first. */
  private nearestByNetwork(point: LatLon, profile: RidingProfile): Map<number, Snap> {
    const networks = forProfile(this.graph.edgeNetwork, profile);
    const nearest = new Map<number, Snap>();
    const snaps = this.waysAround(point, profile, MAX_SNAP_M).filter(({ edge }) => networks[edge]);
    for (const snap of snaps) {
      if (snap.offsetM > snaps[0].offsetM + MAX_HOP_M) break;
      if (!nearest.has(networks[snap.edge])) nearest.set(networks[snap.edge], snap);
    }
    return nearest;
  }

  private toLeg(path: Path): Leg {
    const geometry = pathLine(this.graph, path);
    if (geometry.length > MAX_LINE_POINTS) {
      throw new Refusal('too_large', 'This leg is too long for one route. Plan it in parts.');
    }
    const guide = guideAlong(this.graph, path);
    return {
      geometry,
      distanceM: guide.surfaces[guide.surfaces.length - 1].toM,
      durationS: toTenths(guide.surfaces.reduce((sum, span) => sum + span.durationS, 0)),
      guide,
    };
  }
}
