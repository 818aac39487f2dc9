import { Refusal } from '@dustline/core/api/errors';

/** Asked just before a job starts: does this caller still want it? */
export type IsWanted = () => boolean;

export type WorkQueue<T> = (key: string, work: () => Promise<T>, isWanted: IsWanted) => Promise<T>;

/** Runs jobs a few at a time. Callers of one key share a job, which is dropped if all have left. */
export function createWorkQueue<T>(concurrency: number, maxWaiting: number): WorkQueue<T> {
  const jobs = new Map<string, { callers: IsWanted[]; result: Promise<T> }>();
  const waiting: (() => void)[] = [];
  let running = 0;

  async function run(work: () => Promise<T>, callers: IsWanted[]): Promise<T> {
    if (running < concurrency) running++;
    else if (waiting.length < maxWaiting) await new Promise<void>((start) => waiting.push(start));
    else throw new Refusal('unavailable', 'Too much work is waiting.');
    try {
      if (!callers.some((isWanted) => isWanted())) throw new Error('Nobody is waiting for this.');
      return await work();
    } finally {
      const startNext = waiting.shift();
      if (startNext) startNext();
      else running--;
    }
  }

  return (key, work, isWanted) => {
    const shared = jobs.get(key);
    shared?.callers.push(isWanted);
    if (shared) return shared.result;
    const callers = [isWanted];
    const result = run(work, callers).finally(() => jobs.delete(key));
    jobs.set(key, { callers, result });
    return result;
  };
}
