import { repeatInSteps, type Steps } from '../../steps';
import { edgeLengthM } from '../arcs';
import type { EdgeCost } from '../costs';
import { Frontier } from '../frontier';
import type { Graph } from '../graph';
import type { Snap } from '../snap';
import { FLAG, WAY_CLASSES } from '../ways';

/** Where roads are this dense, loops of any length fit without towns, and then without going further. */
const MOST_NODES = { withStreets: 40_000, atAll: 120_000 };
const [STREET, SERVICE] = [WAY_CLASSES.indexOf('street'), WAY_CLASSES.indexOf('service')];
/** A longer service road may be a mountain road in all but name. */
const YARD_M = 300;

export const isThroughRoad = ({ arcHead, edgeFlags, nodePocket }: Graph, edge: number): boolean =>
  !(edgeFlags[edge] & (FLAG.destination | FLAG.offGround)) &&
  !nodePocket[arcHead[2 * edge]] &&
  !nodePocket[arcHead[2 * edge + 1]];

/** The edges that a loop might ride, within `reach` of its start by `measureOf`. */
export function* edgesInReach(
  graph: Graph,
  edgeCost: EdgeCost,
  start: Snap,
  measureOf: EdgeCost,
  reach: number,
): Steps<Set<number>> {
  const { arcHead, edgeClass, edgeFlags, exitArc, nodeFirstExit, nodeFlags, nodePocket } = graph;
  const { destination } = FLAG;
  const ends = [arcHead[2 * start.edge], arcHead[2 * start.edge + 1]];
  // Only a rider who sets out among destination-only ways has any business on them.
  const home = new Set(edgeFlags[start.edge] & destination ? ends : []);
  const edges = new Set<number>();
  const frontier = new Frontier(nodeFlags.length);
  for (const node of ends) frontier.enqueue(node, -1, 0);

  yield* repeatInSteps((count) => {
    const node = frontier.next(reach);
    if (node < 0 || count === MOST_NODES.atAll) return false;
    const here = frontier.costOf(node);
    for (let exit = nodeFirstExit[node]; exit < nodeFirstExit[node + 1]; exit++) {
      const edge = exitArc[exit] >> 1;
      const next = arcHead[exitArc[exit]];
      if (edgeCost(edge) === Infinity) continue;
      if (edgeClass[edge] === STREET || edgeClass[edge] === SERVICE) {
        const entersYard =
          nodePocket[next] && !nodePocket[node] && edgeLengthM(graph, edge) < YARD_M;
        if (entersYard || count > MOST_NODES.withStreets) continue;
      }
      if ((edgeFlags[edge] | nodeFlags[next]) & destination) {
        if (!home.has(node)) continue;
        home.add(next);
      }
      edges.add(edge);
      const there = here + measureOf(edge);
      if (there < frontier.costOf(next)) frontier.enqueue(next, node, there);
    }
    return true;
  });
  return edges;
}
