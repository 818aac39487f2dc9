import { listNames } from '../live/scopes';
import type { Units } from '../schemas/user';
import { formatDistance } from '../text/units';
import { MINUTE_MS } from '../time';
import { LONG_STOP_MS, type BoardEntry, type CrewStatus } from './board';

const LEVEL_WITH_M = 100;

/** Where a rider is on an event's route, such as "2.4 km behind the sweeper". */
export function formatProgress(
  { finished, offRouteM, atM, behindM }: BoardEntry,
  sweeper: string,
  units: Units,
): string | undefined {
  const far = (metres: number): string => formatDistance(Math.abs(metres), units);
  if (offRouteM) {
    return `${far(offRouteM)} off route, ${atM === undefined ? 'not yet seen on it' : `left it at ${far(atM)}`}`;
  }
  if (finished || atM === undefined) return undefined;
  if (behindM === undefined)
    return atM < LEVEL_WITH_M ? 'At the start' : `${far(atM)} along the route`;
  if (Math.abs(behindM) < LEVEL_WITH_M) return `Level with ${sweeper}`;
  return `${far(behindM)} ${behindM > 0 ? 'behind' : 'ahead of'} ${sweeper}`;
}

const CONCERN_WORDS: Partial<Record<CrewStatus, string>> = {
  silent: 'gone silent',
  'off-route': 'left the route',
  behind: 'fallen behind the sweeper',
  stopped: `been stopped for ${LONG_STOP_MS / MINUTE_MS} minutes`,
};

/** Such as "Ana and Ben have gone silent. Pau has left the route." */
export const formatConcerns = (raised: readonly BoardEntry[]): string =>
  Object.entries(CONCERN_WORDS)
    .flatMap(([status, words]) => {
      const names = raised.flatMap((entry) =>
        entry.status === status ? entry.member.displayName : [],
      );
      return names.length > 0
        ? `${listNames(names)} ${names.length > 1 ? 'have' : 'has'} ${words}.`
        : [];
    })
    .join(' ');
