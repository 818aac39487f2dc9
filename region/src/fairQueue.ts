import { Refusal } from '@dustline/core/api/errors';

/** Whom work is done for. Work with no caller is the server's own. */
export interface Caller {
  network: string;
  /** Those on a network who are not known to be signed in have one share between them. */
  riderId?: string;
  /** Aborted when the caller has gone. */
  signal?: AbortSignal;
}

export interface QueuePlan {
  slots: number;
  maxWaiting: number;
  /** Work that is always brief: one caller may fill every slot, since the next is soon free. */
  isBrief?: boolean;
  maxSlotsPerRider?: number;
  maxWaitMs?: number;
}

type Release = () => void;

interface Waiter {
  start(release: Release): void;
}

interface Share {
  running: number;
  waiting: number;
}

interface RiderShare extends Share {
  waiters: Set<Waiter>;
}

interface NetworkShare extends Share {
  riders: Map<string | undefined, RiderShare>;
}

interface SharedJob {
  callers: number;
  result?: Promise<unknown>;
}

/** Ends the work of a caller who has gone. It is no fault, and nobody hears of it. */
export class CallerGone extends Refusal {
  constructor() {
    super('unavailable', 'The connection was lost.');
  }
}

const busy = (): Refusal => new Refusal('unavailable', 'The server is busy. Try again shortly.');

/**
 * A rider may take one more while holding under a quarter of what is free. Shares thus shrink as
 * more callers come, and some is always left for a newcomer. The last eighth is for other networks.
 */
function isWithinShare(
  { size, free }: { size: number; free: number },
  held: { byNetwork: number; byRider: number },
  riderId: string | undefined,
): boolean {
  if (held.byNetwork > 0 && free <= size / 8) return false;
  return held.byRider < (riderId ? free / 4 : free);
}

/** Of the shares that may start, the first with the least running. */
function neediest<Key, Kind extends Share>(
  shares: Map<Key, Kind>,
  mayStart: (share: Kind, key: Key) => unknown,
): [Key, Kind] | undefined {
  let best: [Key, Kind] | undefined;
  for (const [key, share] of shares) {
    if (!share.waiting || (best && share.running >= best[1].running)) continue;
    if (mayStart(share, key)) best = [key, share];
    if (best?.[1].running === 0) break;
  }
  return best;
}

function sendToBack<Key, Kind extends Share>(shares: Map<Key, Kind>, key: Key, share: Kind): void {
  shares.delete(key);
  if (share.running || share.waiting) shares.set(key, share);
}

/**
 * Shares out a pool of threads, connections or memory. Networks take turns at a free slot, and so
 * do the riders on each. The server's own work goes first, since it finishes what was let in.
 */
export class FairQueue {
  private readonly networks = new Map<string, NetworkShare>();
  private readonly ownWaiters = new Set<Waiter>();
  private readonly jobs = new Map<string, SharedJob>();
  private readonly total: Share = { running: 0, waiting: 0 };

  constructor(private readonly plan: QueuePlan) {}

  /** Waits for a slot, which must be released once. A caller who goes meanwhile loses their place. */
  enter(caller: Caller | undefined): Promise<Release> {
    return new Promise((resolve, reject) => {
      const signal = caller?.signal;
      if (signal?.aborted) throw new CallerGone();
      let hasStarted = false;
      let stopWaiting = (): void => {};
      const withdraw = this.lineUp(caller, {
        start(release) {
          hasStarted = true;
          stopWaiting();
          resolve(release);
        },
      });
      this.fillSlots();
      if (hasStarted) return;

      const giveUp = (refusal: Refusal): void => {
        stopWaiting();
        withdraw();
        reject(refusal);
      };
      const onGone = (): void => giveUp(new CallerGone());
      const { maxWaitMs } = this.plan;
      const timer = maxWaitMs && setTimeout(() => giveUp(busy()), maxWaitMs);
      signal?.addEventListener('abort', onGone);
      stopWaiting = () => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', onGone);
      };
    });
  }

  async run<Result>(caller: Caller | undefined, work: () => Promise<Result>): Promise<Result> {
    const release = await this.enter(caller);
    try {
      return await work();
    } finally {
      release();
    }
  }

  /** Does the work once for all who ask by this key, in the turn of whoever is served first. */
  async runOnce<Result>(
    caller: Caller | undefined,
    key: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const job = this.jobs.get(key) ?? { callers: 0 };
    this.jobs.set(key, job);
    const forget = (): unknown => this.jobs.get(key) === job && this.jobs.delete(key);
    job.callers++;
    try {
      if (!job.result) {
        await this.run(caller, async () => {
          if (!job.result) await (job.result = work().finally(forget));
        });
      }
      return (await job.result) as Result;
    } finally {
      if (--job.callers === 0) forget();
    }
  }

  /** Returns the way to withdraw. */
  private lineUp(caller: Caller | undefined, waiter: Waiter): () => void {
    if (!caller) {
      this.ownWaiters.add(waiter);
      return () => this.ownWaiters.delete(waiter);
    }
    const { total, networks, plan } = this;
    const { riderId } = caller;
    const idle = { running: 0, waiting: 0 };
    const network: NetworkShare = networks.get(caller.network) ?? { ...idle, riders: new Map() };
    const rider: RiderShare = network.riders.get(riderId) ?? { ...idle, waiters: new Set() };
    const places = { size: plan.maxWaiting, free: plan.maxWaiting - total.waiting };
    if (!isWithinShare(places, { byNetwork: network.waiting, byRider: rider.waiting }, riderId)) {
      throw rider.waiting
        ? new Refusal('rate_limited', 'Too many requests at once. Try again shortly.')
        : busy();
    }
    networks.set(caller.network, network);
    network.riders.set(riderId, rider);
    rider.waiters.add(waiter);
    for (const share of [total, network, rider]) share.waiting++;
    return () => {
      rider.waiters.delete(waiter);
      for (const share of [total, network, rider]) share.waiting--;
      if (!rider.running && !rider.waiting) network.riders.delete(riderId);
      if (network.riders.size === 0) networks.delete(caller.network);
    };
  }

  private fillSlots(): void {
    while (this.total.running < this.plan.slots && (this.startOwn() || this.startNeediest()));
  }

  private startOwn(): boolean {
    const [waiter] = this.ownWaiters;
    if (!this.ownWaiters.delete(waiter)) return false;
    this.total.running++;
    waiter.start(() => {
      this.total.running--;
      this.fillSlots();
    });
    return true;
  }

  private nextRiderOn(network: NetworkShare): [string | undefined, RiderShare] | undefined {
    const { slots, isBrief, maxSlotsPerRider = slots } = this.plan;
    const pool = { size: slots, free: slots - this.total.running };
    return neediest(network.riders, ({ running }, riderId) => {
      if (riderId && running >= maxSlotsPerRider) return false;
      const held = { byNetwork: network.running, byRider: running };
      return isBrief || isWithinShare(pool, held, riderId);
    });
  }

  private startNeediest(): boolean {
    const chosenNetwork = neediest(this.networks, (network) => this.nextRiderOn(network));
    const chosenRider = chosenNetwork && this.nextRiderOn(chosenNetwork[1]);
    if (!chosenRider) return false;
    const [[address, network], [riderId, rider]] = [chosenNetwork, chosenRider];
    const count = (running: number, waiting: number): void => {
      for (const share of [this.total, network, rider]) {
        share.running += running;
        share.waiting += waiting;
      }
      sendToBack(network.riders, riderId, rider);
      sendToBack(this.networks, address, network);
    };
    const [waiter] = rider.waiters;
    rider.waiters.delete(waiter);
    count(1, -1);
    waiter.start(() => {
      count(-1, 0);
      this.fillSlots();
    });
    return true;
  }
}
