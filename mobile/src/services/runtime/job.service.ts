import { createQueue } from '@dustline/core/queue';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { explainError } from '../../utils/errors';
import type { Runtime } from './runtime.service';

const FIRST_RETRY_MS = SECOND_MS;

interface JobOptions {
  /** While this is false, only `run` starts a round. */
  isWanted?(now: number): boolean;
  /** The wait after a round that got through. */
  restMs?(): number;
  longestRetryMs?: number;
  onOutcome?(failure: string | undefined): void;
}

/** Repeats work: soon after a failure or when the signal returns, and otherwise once a minute. */
export function createJob(
  runtime: Runtime,
  work: (signal: AbortSignal) => Promise<unknown>,
  {
    isWanted = () => true,
    restMs = () => MINUTE_MS,
    longestRetryMs = MINUTE_MS,
    onOutcome,
  }: JobOptions = {},
) {
  const enqueue = createQueue();
  let next: Promise<boolean> | undefined;
  let current: AbortController | undefined;
  let outcome: Promise<string | undefined> | undefined;
  let last: { endedAt: number; failures: number; waitMs?: number } | undefined;

  async function round(): Promise<boolean> {
    next = undefined;
    if (runtime.signal.aborted) return false;
    const { signal } = (current = new AbortController());
    outcome = work(signal).then(
      () => undefined,
      (error) => (signal.aborted ? undefined : explainError(error, runtime)),
    );
    const failure = await outcome;
    const failures = failure ? (last?.failures ?? 0) + 1 : 0;
    current = last = undefined;
    if (signal.aborted) return false;
    last = { endedAt: runtime.now(), failures };
    if (failure) last.waitMs = Math.min(longestRetryMs, FIRST_RETRY_MS * 2 ** (failures - 1));
    onOutcome?.(failure);
    return !failure;
  }

  /** Says whether a round that began after this call got through. */
  const run = (): Promise<boolean> => (next ??= enqueue(round));

  runtime.add({
    stop: () => current?.abort(),
    tick(now) {
      if (current || !isWanted(now)) return;
      if (!last || Math.abs(now - last.endedAt) >= (last.waitMs ?? restMs())) void run();
    },
    onSignal() {
      if (last) last.waitMs = Math.min(FIRST_RETRY_MS, last.waitMs ?? restMs());
    },
  });

  return {
    run,
    /** Aborts the round under way, and resolves once it has ended. */
    async interrupt(): Promise<void> {
      current?.abort();
      await outcome;
    },
  };
}
