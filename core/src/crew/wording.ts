import type { BoardEntry } from './board';
import type { Units } from '../schemas/user';
import { formatDistance } from '../text/units';

const ALONGSIDE_M = 100;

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
    return atM < ALONGSIDE_M ? 'At the start' : `${far(atM)} along the route`;
  if (Math.abs(behindM) < ALONGSIDE_M) return `Level with ${sweeper}`;
  return `${far(behindM)} ${behindM > 0 ? 'behind' : 'ahead of'} ${sweeper}`;
}
