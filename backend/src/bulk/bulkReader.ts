import { PIECE_CHARS } from '@dustline/core/schemas/library';
import type { RegionOptions } from '@dustline/region/sources';
import { startThreads, type Threads } from '@dustline/region/threads';
import { bulkTasks } from './bulkTasks';

/** Reading this much takes a millisecond or two. */
const MAIN_THREAD_CHARS = PIECE_CHARS;

export type BulkReader = Threads<typeof bulkTasks>;

/** Reads long routes and trips on other threads, since on the main one they would delay an SOS. */
export function startBulkReader(options: RegionOptions): BulkReader {
  const threads: BulkReader = startThreads(
    { filename: require.resolve('./bulk.worker'), maxThreads: 2, maxWaiting: 32 },
    options,
  );
  return {
    ...threads,
    run: async (name, ...input) =>
      input[0].length <= MAIN_THREAD_CHARS
        ? Reflect.apply(bulkTasks[name], bulkTasks, input)
        : threads.run(name, ...input),
  };
}
