import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'winston';
import { SECOND_MS } from '@dustline/core/time';
import { loggable } from './logger';

export interface Chores {
  /** Does each a last time. */
  finish(): Promise<void>;
}

/** All chores wake at the same moment, since waking costs more than most of them do. */
const untilNextSecond = (): number =>
  1.5 * SECOND_MS - ((performance.now() + SECOND_MS / 2) % SECOND_MS);

/** Does each chore every second. An outage is logged once, as a failure of `name`. */
export function startChores(name: string, logger: Logger, chores: (() => unknown)[]): Chores {
  const finishing = new AbortController();
  const { signal } = finishing;
  const running = chores.map(async (chore) => {
    let isFailing = false;
    let isLastRound = false;
    while (!isLastRound) {
      isLastRound = await sleep(untilNextSecond(), false, { signal }).catch(() => true);
      try {
        await chore();
        isFailing = false;
      } catch (error) {
        if (!isFailing) logger.warn(`${name} failed`, loggable(error));
        isFailing = true;
      }
    }
  });
  return {
    async finish() {
      finishing.abort();
      await Promise.all(running);
    },
  };
}
