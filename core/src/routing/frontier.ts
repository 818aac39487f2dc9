import FlatQueue from 'flatqueue';

const PAGE_BITS = 8;
const PAGE_ITEMS = 1 << PAGE_BITS;
const IN_PAGE = PAGE_ITEMS - 1;
const FIRST_SLOTS = 64 * PAGE_ITEMS;
/** About 14 MB. Whatever a longer search took is given back at the next. */
const KEPT_SLOTS = 4096 * PAGE_ITEMS;

/** A search took more steps than it was allowed. */
export class OutOfSteps extends Error {}

/**
 * The working memory of a cheapest-first search. Items that are close on the ground have close
 * numbers, so it is handed out by the page, and grows with the search and not with the graph.
 */
export class Frontier {
  /** Counts down across searches; `next` throws OutOfSteps when it runs out. */
  stepsLeft = Infinity;
  /** Pages that were not reached share the first slots, whose costs stay infinite. */
  private readonly pageFirstSlot: Int32Array;
  private pagesInUse: number[] = [];
  private costs = new Float64Array(FIRST_SLOTS).fill(Infinity, 0, PAGE_ITEMS);
  private parents = new Int32Array(FIRST_SLOTS);
  private waiting = new Uint8Array(FIRST_SLOTS);
  private readonly queue = new FlatQueue<number>();

  constructor(size: number) {
    this.pageFirstSlot = new Int32Array(Math.ceil(size / PAGE_ITEMS));
  }

  restart(): void {
    for (const page of this.pagesInUse) this.pageFirstSlot[page] = 0;
    this.pagesInUse = [];
    this.queue.clear();
    if (this.costs.length > KEPT_SLOTS) this.resize(KEPT_SLOTS);
  }

  /** The least cost at which an item has been reached, or Infinity. */
  costOf(item: number): number {
    return this.costs[this.pageFirstSlot[item >> PAGE_BITS] + (item & IN_PAGE)];
  }

  /** Notes that an item was reached from `parent`, or from -1 if the search starts there. */
  reach(item: number, parent: number, cost: number): void {
    const page = item >> PAGE_BITS;
    const slot = (this.pageFirstSlot[page] || this.addPage(page)) + (item & IN_PAGE);
    this.costs[slot] = cost;
    this.parents[slot] = parent;
  }

  /** Reaches an item and queues it, so that `next` will give it in its turn. */
  enqueue(item: number, parent: number, cost: number, priority: number = cost): void {
    this.reach(item, parent, cost);
    this.waiting[this.slotOf(item)] = 1;
    this.queue.push(item, priority);
  }

  /** The waiting item of lowest priority, or -1 when none is below the limit. */
  next(limit: number): number {
    while ((this.queue.peekValue() ?? Infinity) < limit) {
      const item = this.queue.pop() as number;
      const slot = this.slotOf(item);
      if (!this.waiting[slot]) continue;
      if (--this.stepsLeft < 0) throw new OutOfSteps();
      this.waiting[slot] = 0;
      return item;
    }
    return -1;
  }

  /** The items from the start of the search up to and including `last`. */
  trailTo(last: number): number[] {
    const trail: number[] = [];
    for (let item = last; item >= 0; item = this.parents[this.slotOf(item)]) trail.push(item);
    return trail.reverse();
  }

  private slotOf(item: number): number {
    return this.pageFirstSlot[item >> PAGE_BITS] + (item & IN_PAGE);
  }

  private addPage(page: number): number {
    const firstSlot = this.pagesInUse.push(page) * PAGE_ITEMS;
    if (firstSlot === this.costs.length) this.resize(2 * firstSlot);
    this.costs.fill(Infinity, firstSlot, firstSlot + PAGE_ITEMS);
    return (this.pageFirstSlot[page] = firstSlot);
  }

  private resize(slots: number): void {
    const { costs, parents, waiting } = this;
    (this.costs = new Float64Array(slots)).set(costs.subarray(0, slots));
    (this.parents = new Int32Array(slots)).set(parents.subarray(0, slots));
    (this.waiting = new Uint8Array(slots)).set(waiting.subarray(0, slots));
  }
}
