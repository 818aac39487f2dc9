import { PIECE_CHARS } from '@dustline/core/schemas/library';
import type { Caller } from '@dustline/region/fairQueue';
import type { RegionOptions } from '@dustline/region/sources';
import { startThreads, type TaskRunner } from '@dustline/region/threads';
import { bulkTasks } from './bulkTasks';

/** This much takes a few milliseconds. A route to share is copied and measured, not only checked. */
const mainThreadChars = (task: keyof typeof bulkTasks): number =>
  task === 'isLibraryItem' ? PIECE_CHARS : PIECE_CHARS / 10;
/** Several times what the longest item needs. With no limit, V8 lets that much garbage pile up. */
const HEAP = { maxOldGenerationSizeMb: 512 };

export interface BulkReader extends TaskRunner<typeof bulkTasks> {
  for(caller: Caller): BulkReader;
  close(): Promise<void>;
}

/** Reads long routes and trips on other threads, since on the main one they would delay an SOS. */
export function startBulkReader(options: RegionOptions): BulkReader {
  const threads = startThreads<typeof bulkTasks>(
    { filename: require.resolve('./bulk.worker'), maxThreads: 2, resourceLimits: HEAP },
    options,
  );
  const readerFor = (caller?: Caller): BulkReader => ({
    for: readerFor,
    close: threads.close,
    run: async (name, ...input) =>
      input[0].length <= mainThreadChars(name)
        ? Reflect.apply(bulkTasks[name], bulkTasks, input)
        : threads.for(caller).run(name, ...input),
  });
  return readerFor();
}
