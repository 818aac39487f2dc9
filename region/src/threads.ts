import { Piscina } from 'piscina';
import { Refusal, type ErrorCode } from '@dustline/core/api/errors';
import type { RegionOptions } from './sources';

// Only Linux has a priority for each thread. Elsewhere this would lower the whole process.
const NICENESS = process.platform === 'linux' ? 5 : 0;

type Tasks = Record<string, (...input: never[]) => unknown>;
type Order = [name: string, input: unknown[]];

/** An error loses its class between threads, so a refusal crosses as plain data. */
type Reply = { result: unknown } | { code: ErrorCode; message: string };

export interface Threads<T extends Tasks> {
  run<Name extends keyof T & string>(
    name: Name,
    ...input: Parameters<T[Name]>
  ): Promise<ReturnType<T[Name]>>;
  close(): Promise<void>;
}

interface PoolPlan {
  /** A module whose default export comes from `serveTasks`. */
  filename: string;
  workerData?: unknown;
  maxThreads: number;
  maxWaiting?: number;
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
  { maxWaiting = Infinity, ...plan }: PoolPlan,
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

  return {
    async run(name, ...input) {
      if (pool.queueSize >= maxWaiting) {
        throw new Refusal(
          'unavailable',
          'The server is busy with other routes. Try again shortly.',
        );
      }
      const reply = await pool.run([name, input]);
      if ('code' in reply) throw new Refusal(reply.code, reply.message);
      return reply.result as ReturnType<T[typeof name]>;
    },
    close: () => pool.destroy(),
  };
}
