import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { Refusal, type ErrorCode } from '@dustline/core/api/errors';
import { MINUTE_MS } from '@dustline/core/time';
import { FairQueue, type Caller } from './fairQueue';
import type { RegionOptions } from './sources';

// Only Linux has a priority for each thread. Elsewhere this would lower the whole process.
const NICENESS = process.platform === 'linux' ? 10 : 0;
const MAX_WAITING = 2000;

type Tasks = Record<string, (...input: never[]) => unknown>;
type Order = [name: string, input: unknown[]];

/** An error loses its class between threads, so a refusal crosses as plain data. */
type Reply = { result: unknown } | { code: ErrorCode; message: string };

export interface TaskRunner<T extends Tasks> {
  run<Name extends keyof T & string>(
    name: Name,
    ...input: Parameters<T[Name]>
  ): Promise<ReturnType<T[Name]>>;
}

export interface Threads<T extends Tasks> {
  /** Runs tasks in this caller's share. Those who give the same key wait for one task. */
  for(caller?: Caller, key?: string): TaskRunner<T>;
  close(): Promise<void>;
}

interface PoolPlan {
  /** A module whose default export comes from `serveTasks`. */
  filename: string;
  workerData?: unknown;
  maxThreads: number;
  resourceLimits?: ResourceLimits;
  /** A task that has run this long is refused, and its thread replaced. */
  deadlineMs?: number;
}

export const serveTasks =
  (tasks: Tasks | Promise<Tasks>) =>
  async ([name, input]: Order): Promise<Reply> => {
    try {
      return { result: (await tasks)[name](...(input as never[])) };
    } catch (error) {
      if (error instanceof Refusal) return { code: error.code, message: error.message };
      throw error;
    }
  };

/** Worker threads that start when they are first needed. */
export function startThreads<T extends Tasks>(
  { deadlineMs = MINUTE_MS, ...plan }: PoolPlan,
  { workerExecArgv, workersGiveWay }: RegionOptions,
): Threads<T> {
  function startPool(): Piscina<Order, Reply> {
    const started = new Piscina<Order, Reply>({
      ...plan,
      execArgv: workerExecArgv,
      niceIncrement: workersGiveWay ? NICENESS : 0,
      minThreads: 0,
      idleTimeout: Infinity,
      // Canvases are freed from the event loop, which a thread that waits on atomics never turns.
      atomics: 'disabled',
    });
    // A thread that fails outside a task would otherwise end the server, or leave tasks waiting.
    return started.on('error', () => {
      if (pool !== started) return;
      pool = startPool();
      void started.destroy();
    });
  }
  let pool = startPool();

  const queue = new FairQueue({ slots: plan.maxThreads, maxWaiting: MAX_WAITING });

  async function runInTime(order: Order): Promise<Reply> {
    const overdue = new AbortController();
    const deadline = setTimeout(() => overdue.abort(), deadlineMs);
    try {
      return await pool.run(order, { signal: overdue.signal });
    } catch (error) {
      if (!overdue.signal.aborted) throw error;
      throw new Refusal('unavailable', 'This took the server too long. Try again, or in parts.');
    } finally {
      clearTimeout(deadline);
    }
  }

  return {
    for: (caller, key) => ({
      async run(name, ...input) {
        const work = (): Promise<Reply> => runInTime([name, input]);
        const reply = await (key ? queue.runOnce(caller, key, work) : queue.run(caller, work));
        if ('code' in reply) throw new Refusal(reply.code, reply.message);
        return reply.result as ReturnType<T[typeof name]>;
      },
    }),
    close: () => pool.destroy(),
  };
}
