import FlatQueue from 'flatqueue';

/** A search took more steps than it was allowed. */
export class OutOfSteps extends Error {}

/** The working memory of a cheapest-first search, kept between searches so that none clears it. */
export class Frontier {
  /** Counts down across searches; `next` throws OutOfSteps when it runs out. */
  stepsLeft = Infinity;
  readonly costs: Float64Array;
  private readonly parents: Int32Array;
  private readonly waiting: Uint8Array;
  private readonly seenInSearch: Uint32Array;
  private readonly queue = new FlatQueue<number>();
  private search = 0;

  constructor(size: number) {
    this.costs = new Float64Array(size);
    this.parents = new Int32Array(size);
    this.waiting = new Uint8Array(size);
    this.seenInSearch = new Uint32Array(size);
  }

  restart(): void {
    this.search++;
    this.queue.clear();
  }

  improves(item: number, cost: number): boolean {
    return cost < (this.seenInSearch[item] === this.search ? this.costs[item] : Infinity);
  }

  /** Notes that an item was reached from `parent`, or from -1 if the search starts there. */
  reach(item: number, parent: number, cost: number): void {
    this.seenInSearch[item] = this.search;
    this.costs[item] = cost;
    this.parents[item] = parent;
  }

  /** Reaches an item and queues it, so that `next` will give it in its turn. */
  enqueue(item: number, parent: number, cost: number, priority: number = cost): void {
    this.reach(item, parent, cost);
    this.waiting[item] = 1;
    this.queue.push(item, priority);
  }

  /** The waiting item of lowest priority, or -1 when none is below the limit. */
  next(limit: number): number {
    while ((this.queue.peekValue() ?? Infinity) < limit) {
      const item = this.queue.pop() as number;
      if (!this.waiting[item]) continue;
      if (--this.stepsLeft < 0) throw new OutOfSteps();
      this.waiting[item] = 0;
      return item;
    }
    return -1;
  }

  /** The items from the start of the search up to and including `last`. */
  trailTo(last: number): number[] {
    const trail: number[] = [];
    for (let item = last; item >= 0; item = this.parents[item]) trail.push(item);
    return trail.reverse();
  }
}
