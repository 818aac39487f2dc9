import { FairQueue, type QueuePlan } from '@dustline/region/fairQueue';

// The main thread, and each pool of connections or worker threads, has a queue of its own.
const PLANS = {
  // These three are held until the answer has been read, so they bound what is in memory.
  calls: { slots: 1024, maxWaiting: 20_000, maxSlotsPerRider: 16 },
  largeCalls: { slots: 32, maxWaiting: 4000, maxSlotsPerRider: 4 },
  tileCalls: { slots: 1024, maxWaiting: 20_000, maxSlotsPerRider: 16 },
  /** Fewer than the database's connections: after a restart all phones come back at once. */
  newSockets: { slots: 8, maxWaiting: 50_000 },
  receipts: { slots: 50_000, maxWaiting: 50_000, maxSlotsPerRider: 4 },
  corridors: { slots: 4, maxWaiting: 4000 },
  /** Each holds the main thread while it is decoded, so they must not arrive together. */
  exportedRoutes: { slots: 1, maxWaiting: 4000, isBrief: true },
  finishedUploads: { slots: 3, maxWaiting: 1000 },
  /** Two of the four threads that Node also needs for files and compression. */
  codeHashes: { slots: 2, maxWaiting: 4000, isBrief: true },
  mails: { slots: 32, maxWaiting: 4000 },
} satisfies Record<string, QueuePlan>;

export type Queues = Record<keyof typeof PLANS, FairQueue>;

export const createQueues = (): Queues =>
  Object.fromEntries(
    Object.entries(PLANS).map(([name, plan]) => [name, new FairQueue(plan)]),
  ) as Queues;
