import { join } from 'node:path';
import FlatQueue from 'flatqueue';
import type { Leg } from '@dustline/core/api/routing';
import { toLatLon } from '@dustline/core/geo/point';
import { cellsOf, shapeAlong } from '@dustline/core/offline/packShape';
import { edgeLengthM, isLawful } from '@dustline/core/routing/arcs';
import { profileCosts } from '@dustline/core/routing/costs';
import { extractCells, extractCorridor } from '@dustline/core/routing/extract';
import { Frontier } from '@dustline/core/routing/frontier';
import { graphOf, readGraph, type Graph } from '@dustline/core/routing/graph';
import { joinGraphs } from '@dustline/core/routing/join';
import { matchLine } from '@dustline/core/routing/match';
import { quickestCosts } from '@dustline/core/routing/quickest';
import { Router } from '@dustline/core/routing/router';
import { cheapestPath, placeGoal } from '@dustline/core/routing/search';
import { ridingProfileSchema, type RidingProfile } from '@dustline/core/schemas/route';
import { finish } from '@dustline/core/steps';
import { SHARED_DIR } from '@dustline/dev/paths';
import { cachedPack } from '@dustline/dev/region/packs';
import { sharedLegs } from '@dustline/dev/region/sharedLegs';
import { sourceRoads } from '@dustline/dev/region/sourceRoads';
import { seededRandom } from '../../../core/test/support/random';
import { readGraphFile } from '../../src/roads/graphFile';
import type { OsmWay } from '../../src/sources';
import { isBarred, isClosed, nodeKeys, pointKey, stretchFinder } from './sourceWays';

export const PROFILES = ridingProfileSchema.options;
export const routerOn = (graph: Graph) => new Router(graph, { covers: () => true });
export const totalM = (spans: { fromM: number; toM: number }[]) =>
  spans.reduce((sum, { fromM, toM }) => sum + Math.max(0, toM - fromM), 0);

/** Plain Dijkstra from the middle of one edge to the middle of another, by the arcs allowed. */
function dijkstra(
  graph: Graph,
  costs: Float32Array,
  from: number,
  to: number,
  allowed?: Set<number>,
) {
  const best = new Float64Array(graph.stateArc.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  const reach = (state: number, cost: number) => {
    if (cost >= best[state] || allowed?.has(graph.stateArc[state]) === false) return;
    queue.push(state, (best[state] = cost));
  };
  for (const arc of [2 * from, 2 * from + 1]) if (isLawful(graph, arc)) reach(arc, 0);
  for (let state = queue.pop(); state !== undefined; state = queue.pop()) {
    if (graph.stateArc[state] >> 1 === to) return best[state];
    for (let turn = graph.stateFirstTurn[state]; turn < graph.stateFirstTurn[state + 1]; turn++) {
      const next = graph.turnState[turn];
      reach(next, best[state] + graph.turnCost[turn] + costs[graph.stateArc[next] >> 1]);
    }
  }
  return Infinity;
}

/** Loads a region for the tests around it, and adds the tests that every region must pass. */
export function testRegion(name: string) {
  const sourcesDir = join(SHARED_DIR, 'regions', name);
  const region = {} as { ways: OsmWay[]; graph: Graph; legs: Record<RidingProfile, Leg[]> };
  beforeAll(async () => {
    const ways = await sourceRoads(sourcesDir);
    const graph = graphOf(await readGraphFile(await cachedPack(sourcesDir)));
    const router = routerOn(graph);
    const legs = PROFILES.map((profile) => [
      profile,
      sharedLegs(name).map((pair) => router.leg({ ...pair, profile })),
    ]);
    Object.assign(region, { ways, graph, legs: Object.fromEntries(legs) });
  }, 300_000);

  test('no leg uses a way or passes a barrier that the source tags close', async () => {
    const closedStretches = stretchFinder(region.ways, isBarred);
    const barriers = await nodeKeys(
      join(sourcesDir, `${name}.osm.pbf`),
      (tags) => tags.barrier && isClosed(tags),
    );
    expect(barriers.size).toBeGreaterThan(5);
    for (const { geometry } of Object.values(region.legs).flat()) {
      expect(closedStretches(geometry)).toEqual([]);
      expect(
        geometry.slice(1, -1).filter(([lat, lon]) => barriers.has(pointKey(lat, lon))),
      ).toEqual([]);
    }
  });

  const costings = PROFILES.map((profile) => [profile, profileCosts]);
  test.each([...costings, ['offroad', quickestCosts]])(
    'the search finds the cost that plain Dijkstra does on %s (%#)',
    (profile, costsOf) => {
      const { graph } = region;
      const bounded = costsOf(graph, profile);
      const costs = Float32Array.from(graph.edgeClass, (_, edge) => bounded.edgeCost(edge));
      const edges = [...costs.keys()].filter(
        (edge) => costs[edge] < Infinity && edgeLengthM(graph, edge) > 2,
      );
      const random = seededRandom(PROFILES.indexOf(profile));
      const frontier = new Frontier(graph.stateArc.length);
      const middleOf = (edge: number) => ({ edge, atM: edgeLengthM(graph, edge) / 2, offsetM: 0 });
      for (let pair = 0; pair < 25; pair++) {
        const [from, to] = [0, 1].map(() => edges[Math.floor(random() * edges.length)]);
        const path = finish(
          cheapestPath(
            graph,
            frontier,
            (edge) => costs[edge],
            middleOf(from),
            placeGoal(graph, bounded, middleOf(to)),
          ),
        );
        const alongPath = dijkstra(graph, costs, from, to, new Set(path?.map(({ arc }) => arc)));
        expect(alongPath).toBeCloseTo(dijkstra(graph, costs, from, to), 6);
      }
    },
  );

  test('a leg inside an extract is the same as on the whole graph', () => {
    PROFILES.forEach((profile, i) => {
      const { geometry } = region.legs[profile][i + 1];
      const phone = routerOn(readGraph(extractCorridor(region.graph, geometry)));
      const server = routerOn(region.graph);
      const random = seededRandom(i);
      const anywhere = () => toLatLon(geometry[Math.floor(random() * geometry.length)]);
      for (let pair = 0; pair < 5; pair++) {
        const request = { from: anywhere(), to: anywhere(), profile };
        expect(phone.leg(request)).toEqual(server.leg(request));
      }
    });
  });

  test('a leg across extracts that abut or overlap is the same as on the whole graph', () => {
    PROFILES.forEach((profile, i) => {
      const { geometry } = region.legs[profile][i + 5];
      const cells = [...cellsOf(shapeAlong([geometry], false))];
      // As on a chessboard, so that the leg crosses from one to another all the way.
      const colours = [0, 1, 2].map((colour) => cells.filter((cell) => cell % 3 === colour));
      const parts = [...colours, cells.slice(0, cells.length / 2)].map((some) =>
        readGraph(extractCells(region.graph, some)),
      );
      const joined = finish(joinGraphs(i % 2 ? parts : parts.reverse()));
      const random = seededRandom(i);
      const anywhere = () => toLatLon(geometry[Math.floor(random() * geometry.length)]);
      for (let pair = 0; pair < 10; pair++) {
        const request = { from: anywhere(), to: anywhere(), profile };
        expect(routerOn(joined).leg(request)).toEqual(routerOn(region.graph).leg(request));
      }
      const inOne = readGraph(extractCells(region.graph, cells));
      expect(finish(matchLine(joined, geometry)).guide).toEqual(
        finish(matchLine(inOne, geometry)).guide,
      );
    });
  });
  return region;
}
