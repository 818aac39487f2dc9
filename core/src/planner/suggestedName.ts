import { distanceM, type LatLon } from '../geo/point';
import { MAX_NAME_LENGTH } from '../schemas/route';
import { shorten } from '../text/shorten';
import type { NamedPoint } from './edits';

const LOOP_M = 500;
const IN_TOWN_M = 3000;

/** Such as "Ordino to Canillo". A waypoint with no name takes that of a town close by. */
export async function suggestName(
  stops: readonly NamedPoint[],
  townsNear: (at: LatLon) => Promise<NamedPoint[]>,
): Promise<string> {
  const [start, finish] = [stops[0], stops[stops.length - 1]];
  if (stops.length < 2) return '';
  const isLoop = distanceM(start, finish) < LOOP_M;
  const furthest = stops.reduce((a, b) => (distanceM(start, b) > distanceM(start, a) ? b : a));
  const nameOf = async (stop: NamedPoint): Promise<string | undefined> =>
    stop.name ?? (await townsNear(stop)).find((town) => distanceM(stop, town) < IN_TOWN_M)?.name;
  const [from, to] = await Promise.all([start, isLoop ? furthest : finish].map(nameOf));
  const known = from ?? to;
  if (!known) return '';
  if (!from || !to || from === to)
    return shorten(`${known} ${isLoop ? 'loop' : 'route'}`, MAX_NAME_LENGTH);
  return shorten(isLoop ? `${from} loop by ${to}` : `${from} to ${to}`, MAX_NAME_LENGTH);
}
