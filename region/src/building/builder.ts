import { closeSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { compileTasks } from './compileTasks';
import { progressOf, shareOf, type Progress, type SourceBytes, type StepName } from './progress';
import { openScratch } from './scratch';
import type { Builder } from './task';
import runOrder, { TASKS, WHOLE_BUILD, type Order } from './tasks';

/** For less than this, a thread takes longer to start than it saves. */
const BYTES_PER_THREAD = 2e6;
/** Room for most of a task's objects to be dropped before they are ever copied. */
const YOUNG_OBJECTS_MB = 96;
const PROGRESS_EVERY_MS = 1000;

export interface BuildOptions {
  onProgress?(progress: Progress): void;
  /** One for each core, if the sources are large enough. With 1, the calling thread does it all. */
  threads?: number;
}

function threadsFor({ map, elevation, imagery }: SourceBytes): number {
  const worthwhile = Math.floor((map + elevation + imagery) / BYTES_PER_THREAD);
  return Math.max(1, Math.min(availableParallelism(), worthwhile));
}

/** Gives `work` threads, and a scratch file. The caller removes `dir` afterwards. */
export async function withBuilder<T>(
  dir: string,
  bytes: SourceBytes,
  { onProgress, threads = threadsFor(bytes) }: BuildOptions,
  work: (builder: Builder) => Promise<T>,
): Promise<T> {
  const pool =
    threads > 1 &&
    new Piscina<Order>({
      filename: await compileTasks(dir),
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_OBJECTS_MB },
      // geotiff fails to load on a thread that has none.
      workerData: {},
      minThreads: threads,
      maxThreads: threads,
    });
  const scratch = openScratch(join(dir, 'scratch'));
  const done = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const running = new Set<StepName>();
  const lanes: Promise<void>[] = [];
  let hasEnded = false;

  const run: Builder['run'] = async (step, task, inputs, shareOfStep = 1) => {
    const stepWorth = shareOfStep * shareOf(step, bytes) * WHOLE_BUILD;
    if (inputs.length === 0) Atomics.add(done, 0, stepWorth);
    const order = { task: TASKS.indexOf(task), scratch, done, worth: stepWorth / inputs.length };
    const outputs: unknown[] = [];
    // Each step queues only a task for each thread, so one that starts later need not wait for it.
    // Being a generator, it ends for every lane when one of them fails.
    const waiting = (function* () {
      yield* inputs.entries();
    })();
    const stepLanes = Array.from({ length: threads }, async () => {
      for (const [i, input] of waiting) {
        if (hasEnded) throw new Error('Another step of the build has failed.');
        outputs[i] = await (pool ? pool.run({ ...order, input }) : runOrder({ ...order, input }));
      }
    });
    lanes.push(...stepLanes);
    running.add(step);
    // The caller may close a file that the tasks write to, so none may outlast a failure.
    await Promise.allSettled(stepLanes);
    await Promise.all(stepLanes);
    running.delete(step);
    return outputs as never[];
  };

  const startMs = performance.now();
  const timer = setInterval(() => {
    const elapsedS = (performance.now() - startMs) / 1000;
    onProgress?.(progressOf(running, Atomics.load(done, 0) / WHOLE_BUILD, elapsedS));
  }, PROGRESS_EVERY_MS);
  try {
    return await work({ scratch, run });
  } finally {
    hasEnded = true;
    clearInterval(timer);
    if (pool) await pool.destroy();
    await Promise.allSettled(lanes);
    closeSync(scratch.file);
  }
}
