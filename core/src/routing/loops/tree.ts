import FlatQueue from 'flatqueue';
import { finish, type Steps } from '../../steps';
import { SUM, SUM_COUNT, type Neighbours } from './network';

const LINKS_AT_ONCE = 2000;

/** The cheapest rides from one link to all others, or to it from all others, with their sums. */
export class RideTree {
  /** The link before each on its ride from the root; -1 at the root. */
  readonly parents: Int32Array;
  /** A ride's sums take in its last link, but not the root. */
  readonly sums: Float64Array;
  readonly isReached: Uint8Array;
  /** Cheapest first. */
  reached: number[] = [];
  private reach = 0;
  private readonly costs: Float64Array;
  private readonly queue = new FlatQueue<number>();

  constructor(
    private readonly neighbours: Neighbours,
    private readonly linkSums: Float64Array,
  ) {
    const count = neighbours.first.length - 1;
    this.parents = new Int32Array(count);
    this.sums = new Float64Array(linkSums.length);
    this.isReached = new Uint8Array(count);
    this.costs = new Float64Array(count);
  }

  /** A ride goes no further once it measures more than `reach`, with its ride in `meeting`, if any. */
  grow(root: number, weights: Float64Array, reach: number, meeting?: RideTree): void {
    finish(this.growInSteps(root, weights, reach, meeting));
  }

  *growInSteps(
    root: number,
    weights: Float64Array,
    reach: number,
    meeting?: RideTree,
  ): Steps<void> {
    const { costs, isReached, linkSums, parents, queue, sums } = this;
    const { first, link: linked, turnCost } = this.neighbours;
    const [width, measure] = [SUM_COUNT, SUM.measure];
    const reached: number[] = (this.reached = []);
    this.reach = reach;
    costs.fill(Infinity);
    isReached.fill(0);
    sums.fill(0, root * width, (root + 1) * width);
    parents[root] = -1;
    queue.push(root, (costs[root] = 0));
    for (let link = queue.pop(); link !== undefined; link = queue.pop()) {
      if (isReached[link]) continue;
      isReached[link] = 1;
      if (reached.push(link) % LINKS_AT_ONCE === 0) yield;
      const row = link * width;
      for (let i = 0, before = parents[link] * width; i < width && before >= 0; i++)
        sums[row + i] = sums[before + i] + linkSums[row + i];
      let rest = 0;
      if (meeting && link !== root)
        rest = meeting.isReached[link]
          ? meeting.sums[row + measure] - linkSums[row + measure]
          : meeting.reach;
      if (sums[row + measure] + rest > reach) continue;
      for (let turn = first[link]; turn < first[link + 1]; turn++) {
        const next = linked[turn];
        const cost = costs[link] + turnCost[turn] + weights[next];
        if (cost >= costs[next]) continue;
        parents[next] = link;
        queue.push(next, (costs[next] = cost));
      }
    }
  }

  /** The links from `last` back to the root, which is left out. */
  trailFrom(last: number): number[] {
    const trail: number[] = [];
    for (let link = last; this.parents[link] >= 0; link = this.parents[link]) trail.push(link);
    return trail;
  }
}
