import type { Loop, LoopRequest } from '../../api/routing';
import { seededRandom } from '../../random';
import type { Steps } from '../../steps';
import { classOf, edgeLengthM } from '../arcs';
import { edgeTimeS } from '../costs';
import type { Graph } from '../graph';
import { pathAlong, type Path } from '../path';
import type { RequestCosts } from '../requestCosts';
import { alongArcM, type Snap } from '../snap';
import { FLAG, WAY_SURFACES, type WayClass } from '../ways';
import { edgesInReach } from './area';
import { chooseLoops } from './choose';
import { loopNetwork, SUM, type LoopCosts } from './network';
import { LONGEST_SHARE, LoopSearch } from './search';
import { bestEdges } from './thin';

const MOST_LINKS = 5000;

/** A loop is ridden for its own sake, so the roads that are made for getting somewhere count more. */
const DULLNESS: Partial<Record<WayClass, number>> = { motorway: 4, trunk: 1.3, street: 1.3 };
const TUNNEL_DULLNESS = 2;
const DESTINATION_DULLNESS = 5;

function loopCosts(graph: Graph, costs: RequestCosts, { distanceM }: LoopRequest): LoopCosts {
  const { destination, offGround } = FLAG;
  const measure = distanceM ? edgeLengthM : edgeTimeS;
  return {
    obstacleCost: costs.obstacleCost,
    measureOf: (edge) => measure(graph, edge),
    edgeCost: (edge) =>
      costs.edgeCost(edge) *
      (DULLNESS[classOf(graph, 2 * edge)] ?? 1) *
      (graph.edgeFlags[edge] & offGround ? TUNNEL_DULLNESS : 1) *
      (graph.edgeFlags[edge] & destination ? DESTINATION_DULLNESS : 1),
  };
}

const dirtAlongM = (graph: Graph, path: Path): number =>
  path.reduce((sum, { arc, fromM, toM }) => {
    const surface = WAY_SURFACES[graph.edgeSurface[arc >> 1]];
    const isDirt = surface === 'unknown' ? classOf(graph, arc) === 'track' : surface !== 'paved';
    return isDirt ? sum + toM - fromM : sum;
  }, 0);

export function* findLoops(
  graph: Graph,
  asked: RequestCosts,
  start: Snap,
  request: LoopRequest,
): Steps<(Pick<Loop, 'repeatedM' | 'dirtM' | 'bendCount'> & { path: Path })[]> {
  const { distanceM, durationS = 0, headingDeg, seed = 0 } = request;
  const wanted = { measure: distanceM ?? durationS, headingDeg };
  const random = seededRandom(Math.imul(seed + 1, 0x9e3779b1));
  const costs = loopCosts(graph, asked, request);
  const reach = (LONGEST_SHARE * wanted.measure) / 2;
  const edges = yield* edgesInReach(graph, asked.edgeCost, start, costs.measureOf, reach);
  let network = yield* loopNetwork(graph, costs, start, edges);
  if (network.linkArcs.length > MOST_LINKS)
    network = yield* loopNetwork(graph, costs, start, yield* bestEdges(network, random));

  const chosen = yield* chooseLoops(new LoopSearch(network, wanted, random), wanted);
  return chosen.map(({ links, sums }) => {
    const arcs = links.flatMap((link) => network.linkArcs[link]);
    const [fromM, toM] = [arcs[0], arcs[arcs.length - 1]].map((arc) =>
      alongArcM(graph, start, arc),
    );
    const path = pathAlong(graph, arcs, fromM, toM);
    return {
      path,
      dirtM: Math.round(dirtAlongM(graph, path)),
      repeatedM: Math.round(sums[SUM.repeatedM]),
      bendCount: arcs.slice(1).reduce((count, arc) => count + graph.edgeBends[arc >> 1], 0),
    };
  });
}
