import { join } from 'node:path';
import FlatQueue from 'flatqueue';
import type { Leg } from '@dustline/core/api/routing';
import { cumulativeM, pointAt } from '@dustline/core/geo/line';
import { distanceM, toLatLon, toLinePoint, travel } from '@dustline/core/geo/point';
import { simplifyLine } from '@dustline/core/geo/simplify';
import { cellsOf, shapeAlong } from '@dustline/core/offline/packShape';
import { steepStretches } from '@dustline/core/route/grade';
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
import { importGpxFile } from '@dustline/dev/commands/gpxFiles';
import { SHARED_DIR } from '@dustline/dev/paths';
import { cachedPack } from '@dustline/dev/region/packs';
import { sharedLegs } from '@dustline/dev/region/sharedLegs';
import { sourceRoads } from '@dustline/dev/region/sourceRoads';
import { describeWith } from '../../core/test/support/needs';
import { seededRandom } from '../../core/test/support/random';
import { readGraphFile } from '../src/roads/graphFile';
import type { OsmWay } from '../src/sources';
import { isBarred, isClosed, nodeKeys, pointKey, stretchFinder } from './support/sourceWays';

const PROFILES = ridingProfileSchema.options;
const routerOn = (graph: Graph) => new Router(graph, { covers: () => true });
const totalM = (spans: { fromM: number; toM: number }[]) =>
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
function testRegion(name: string) {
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
        const path = cheapestPath(
          graph,
          frontier,
          (edge) => costs[edge],
          middleOf(from),
          placeGoal(graph, bounded, middleOf(to)),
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
      const joined = joinGraphs(i % 2 ? parts : parts.reverse());
      const random = seededRandom(i);
      const anywhere = () => toLatLon(geometry[Math.floor(random() * geometry.length)]);
      for (let pair = 0; pair < 10; pair++) {
        const request = { from: anywhere(), to: anywhere(), profile };
        expect(routerOn(joined).leg(request)).toEqual(routerOn(region.graph).leg(request));
      }
      const inOne = readGraph(extractCells(region.graph, cells));
      expect(matchLine(joined, geometry).guide).toEqual(matchLine(inOne, geometry).guide);
    });
  });
  return region;
}

describeWith('shared data')('Andorra', () => {
  const andorra = testRegion('andorra');

  test("at least 90% of road legs are within 15% of Valhalla's distance", () => {
    const { road } = andorra.legs;
    const close = sharedLegs('andorra').filter(
      ({ valhallaM }, i) => Math.abs(road[i].distanceM / valhallaM - 1) <= 0.15,
    );
    expect(close.length / road.length).toBeGreaterThanOrEqual(0.9);
  });

  test('under 1% of the distance on primary and trunk roads reads 12% or more', () => {
    const mainStretches = stretchFinder(
      andorra.ways,
      ({ highway }) => highway === 'primary' || highway === 'trunk',
    );
    let mainM = 0;
    let steepM = 0;
    for (const { geometry } of andorra.legs.road) {
      const main = mainStretches(geometry);
      mainM += totalM(main);
      for (const steep of steepStretches(geometry, 12)) {
        steepM += totalM(
          main.map(({ fromM, toM }) => ({
            fromM: Math.max(fromM, steep.fromM),
            toM: Math.min(toM, steep.toM),
          })),
        );
      }
    }
    expect(steepM / mainM).toBeLessThan(0.01);
  });

  test('legs that are thinned and given 10 m of noise match back, with their turns', () => {
    const random = seededRandom(7);
    const strayM = () => 10 * Math.sqrt(-2 * Math.log(1 - random()));
    // A turn in a line's first or last metres is lost in its noise.
    const turnsOf = ({ geometry, guide }: Pick<Leg, 'geometry' | 'guide'>) => {
      const distances = cumulativeM(geometry);
      return guide.cues
        .filter(({ atM }) => atM > 50 && atM < distances[geometry.length - 1] - 50)
        .map((cue) => ({ ...cue, ...toLatLon(pointAt(geometry, distances, cue.atM)) }));
    };
    const counts = { planned: 0, matched: 0, same: 0 };
    for (const leg of andorra.legs.offroad.slice(-60)) {
      const geometry = simplifyLine(leg.geometry, 10).map((point) =>
        toLinePoint(travel(toLatLon(point), 360 * random(), strayM())),
      );
      const { guide } = matchLine(andorra.graph, geometry);
      const onMap = guide.surfaces.filter(({ surface }) => surface !== 'off-map');
      expect(totalM(onMap) / totalM(guide.surfaces)).toBeGreaterThanOrEqual(0.95);

      const [planned, matched] = [turnsOf(leg), turnsOf({ geometry, guide })];
      counts.planned += planned.length;
      counts.matched += matched.length;
      counts.same += planned.filter((a) =>
        matched.some((b) => a.turn === b.turn && a.exit === b.exit && distanceM(a, b) < 60),
      ).length;
    }
    expect(counts.same / Math.max(counts.planned, counts.matched)).toBeGreaterThan(0.96);
  });

  test("a cyclist's climb from Komoot gets its roundabouts, and its pedestrian streets are closed", () => {
    const [{ geometry }] = importGpxFile(
      join(SHARED_DIR, 'gpx/files/komoot-andorra-climb.gpx'),
    ).routes;
    const { cues, cautions } = matchLine(andorra.graph, geometry).guide;
    const upTheValley = cues.filter(({ atM }) => atM > 4000 && atM < 15_000);
    expect(upTheValley.map(({ turn, exit }) => exit ?? turn).join(' ')).toBe(
      '1 1 1 keep-right 2 2 2 2 2 2',
    );
    expect(new Set(upTheValley.map(({ road }) => road))).toEqual(new Set(['CG-2']));
    expect(cautions).toContainEqual({
      kind: 'closed',
      atM: expect.closeTo(2146, -2),
      lengthM: expect.closeTo(100, -2),
    });
  });
});

describeWith('shared data')('Iceland', () => {
  const iceland = testRegion('iceland');

  test('hard puts 30% of its distance on tracks, offroad 15% and road under 1%', () => {
    const tracks = stretchFinder(iceland.ways, ({ highway }) => highway === 'track');
    const share = (legs: Leg[]) =>
      totalM(legs.flatMap(({ geometry }) => tracks(geometry))) /
      totalM(legs.flatMap(({ guide }) => guide.surfaces));
    expect(share(iceland.legs.hard)).toBeGreaterThanOrEqual(0.3);
    expect(share(iceland.legs.offroad)).toBeGreaterThanOrEqual(0.15);
    expect(share(iceland.legs.road)).toBeLessThan(0.01);
  });
});
