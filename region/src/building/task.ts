import type { StepName } from './progress';
import type { Scratch } from './scratch';

/** What a task has at hand, on whichever thread it runs. */
export interface Workplace {
  scratch: Scratch;
  /** For a long task to tell how much of it is done, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Its input and output are copied between threads. It must be listed in `tasks.ts`. */
export type Task<Input, Output> = (workplace: Workplace, input: Input) => Output | Promise<Output>;

export interface Builder {
  scratch: Scratch;
  /** Runs a task once for each input, on all threads, and gives the outputs in order. */
  run<Input, Output>(
    step: StepName,
    task: Task<Input, Output>,
    inputs: Input[],
    shareOfStep?: number,
  ): Promise<Output[]>;
}

/** Groups neighbouring items until each group is large enough to be worth a task. */
export function batches<T>(items: T[], sizeOf: (item: T) => number, batchSize: number): T[][] {
  const groups: T[][] = [];
  let size = Infinity;
  for (const item of items) {
    if (size >= batchSize) {
      groups.push([]);
      size = 0;
    }
    groups[groups.length - 1].push(item);
    size += sizeOf(item);
  }
  return groups;
}
