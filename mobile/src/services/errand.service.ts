import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { useNetworkStore } from '../stores/networkStore';
import { explainError } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';

const FIRST_RETRY_MS = SECOND_MS;
const RESTING_MS = MINUTE_MS;

/** Work with the server that is repeated for good: soon after a failure, else once a minute. */
export interface Errand {
  /** Says whether a round that began after this call got through. */
  run(): Promise<boolean>;
  /** Starts a round if one is due. It is not awaited, as a background task has only seconds. */
  tick(now: number): void;
  /** Aborts the signal, so that a round under way makes no call as the next rider. */
  stop(): void;
}

export function createErrand(
  work: (signal: AbortSignal) => Promise<void>,
  onOutcome?: (failure: string | undefined) => void,
): Errand {
  const life = new AbortController();
  const inTurn = createSerialQueue();
  let nextRound: Promise<boolean> | undefined;
  let busy = false;
  let endedAt = 0;
  let waitMs = 0;
  let failures = 0;
  let wasOnline = true;

  async function round(): Promise<boolean> {
    nextRound = undefined;
    if (life.signal.aborted) return false;
    busy = true;
    const failure = await work(life.signal).then(() => undefined, explainError);
    failures = failure ? failures + 1 : 0;
    waitMs = failure ? Math.min(RESTING_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) : RESTING_MS;
    busy = false;
    endedAt = Date.now();
    if (!life.signal.aborted) onOutcome?.(failure);
    return !failure;
  }

  const run = (): Promise<boolean> => (nextRound ??= inTurn(round));

  return {
    run,
    tick(now) {
      const { online } = useNetworkStore.getState();
      if (online && !wasOnline) waitMs = Math.min(waitMs, FIRST_RETRY_MS);
      wasOnline = online;
      if (!busy && Math.abs(now - endedAt) >= waitMs) void run();
    },
    stop: () => life.abort(),
  };
}
