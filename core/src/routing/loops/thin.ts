import type { Steps } from '../../steps';
import { FINISH, START, SUM, SUM_COUNT, type LoopNetwork } from './network';
import { RideTree } from './tree';

const BEST_ROADS = 160;
const CROSS_RIDES = 8;

/** The edges of the best roads of a dense network, and of enough rides between them to form rings. */
export function* bestEdges(network: LoopNetwork, random: () => number): Steps<Set<number>> {
  yield;
  const { linkArcs, linkRoad, linkSums, onward, backward } = network;
  const sumOf = (sum: number): Float64Array =>
    new Float64Array(linkArcs.length).map((_, link) => linkSums[link * SUM_COUNT + sum]);
  const [costs, lengthsM] = [sumOf(SUM.cost), sumOf(SUM.lengthM)];
  // A draw without replacement, in which long and enjoyable roads have the best odds.
  const luck = linkRoad.map(() => -Math.log(random()));
  const draws = costs.map((cost, link) => (luck[linkRoad[link]] * cost) / lengthsM[link] ** 2);
  const cutOff = draws.slice().sort()[2 * BEST_ROADS];
  const best = [...draws.keys()].filter((link) => draws[link] < cutOff);

  const edges = new Set<number>();
  function* addRides(tree: RideTree, root: number): Steps<void> {
    yield* tree.growInSteps(root, costs, Infinity);
    const isAdded = new Uint8Array(costs.length);
    for (const last of best.filter((link) => tree.isReached[link])) {
      for (let link = last; link >= 0 && !isAdded[link]; link = tree.parents[link]) {
        isAdded[link] = 1;
        for (const arc of linkArcs[link]) edges.add(arc >> 1);
      }
    }
  }
  const outward = new RideTree(onward, linkSums);
  yield* addRides(outward, START);
  for (let i = 0; i < CROSS_RIDES; i++)
    yield* addRides(outward, best[Math.floor(random() * best.length)]);
  // The rides home shun those so far, so that there is a second way into the start's own town.
  linkArcs.forEach(([arc], link) => (costs[link] *= edges.has(arc >> 1) ? 5 : 1));
  yield* addRides(new RideTree(backward, linkSums), FINISH);
  return edges;
}
