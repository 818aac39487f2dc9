import { projectOnSegment, toLatLon, type LatLon } from '../geo/point';
import { decodeLine } from '../geo/polyline';
import { memoize } from '../memoize';
import { nameWords } from '../search/nameWords';
import type { Ends } from './order';

export type SortOrder = 'recent' | 'name' | 'length' | 'nearest';

interface Named {
  id: string;
  name: string;
  updatedAt: string;
}
interface Drawn {
  thumbnail: string;
  distanceM: number;
}
interface Holding {
  routeIds: string[];
}

/** A route on its own, or a collection with those of its routes that were searched for. */
type LibraryEntry<Route, Collection> =
  { route: Route } | { collection: Collection; routes: Route[] };

const roughLine = memoize(({ thumbnail }: Drawn) => decodeLine(thumbnail));
const plainName = memoize(({ name }: { name: string }) => nameWords(name).join(' '));
/** Puts Day 2 before Day 10. */
const sortingName = memoize((item: Named) =>
  plainName(item).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
);

export function withEnds<Route extends Drawn>(route: Route): Route & Ends {
  const line = roughLine(route);
  return { ...route, start: toLatLon(line[0]), end: toLatLon(line[line.length - 1]) };
}

const awayM = (route: Drawn, here: LatLon): number =>
  Math.min(
    ...roughLine(route).map((to, i, line) => projectOnSegment(here, line[i - 1] ?? to, to).offsetM),
  );

export const totalM = (routes: readonly Pick<Drawn, 'distanceM'>[]): number =>
  routes.reduce((sum, { distanceM }) => sum + distanceM, 0);

/** Finds the names that hold every typed word, whatever their case and accents. */
export function nameFilter(query: string): (item: { name: string }) => boolean {
  const words = nameWords(query);
  return words.length === 0
    ? ({ name }) => name.includes(query.trim())
    : (item) => words.every((word) => plainName(item).includes(word));
}

/** Those of a collection's routes that exist, in its order. */
export function membersOf<Route extends { id: string }>(
  { routeIds }: Holding,
  routes: readonly Route[],
): Route[] {
  const byId = routesById(routes);
  return routeIds.flatMap((id) => (byId.get(id) as Route | undefined) ?? []);
}
const routesById = memoize(
  (routes: readonly { id: string }[]) => new Map(routes.map((route) => [route.id, route])),
);

/** The collections whose last routes on the phone are among these, and which go with them. */
export function emptiedBy<Collection extends Holding>(
  deletedIds: readonly string[],
  { collections, routes }: { collections: Collection[]; routes: { id: string }[] },
): Collection[] {
  const deleted = new Set(deletedIds);
  return collections.filter((collection) => {
    const members = membersOf(collection, routes);
    return members.length > 0 && members.every(({ id }) => deleted.has(id));
  });
}

/** The library as it is listed. Inside a collection, "recent" keeps the riding order. */
export function listLibrary<Route extends Named & Drawn, Collection extends Named & Holding>(
  routes: readonly Route[],
  collections: readonly Collection[],
  { query, order, here }: { query: string; order: SortOrder; here?: LatLon },
): LibraryEntry<Route, Collection>[] {
  function rankOf(item: Named, lines: Route[]): number | string {
    if (order === 'name') return sortingName(item);
    if (order === 'length') return -totalM(lines);
    if (order === 'nearest' && here) return Math.min(...lines.map((line) => awayM(line, here)));
    return -Math.max(...[item, ...lines].map(({ updatedAt }) => Date.parse(updatedAt)));
  }
  const ranked = <Entry>(entries: [Entry, number | string][]): Entry[] =>
    entries.sort(([, a], [, b]) => (a < b ? -1 : Number(a > b))).map(([entry]) => entry);

  const matches = nameFilter(query);
  const collected = new Set(collections.flatMap(({ routeIds }) => routeIds));
  const entries: [LibraryEntry<Route, Collection>, number | string][] = routes
    .filter((route) => !collected.has(route.id) && matches(route))
    .map((route) => [{ route }, rankOf(route, [route])]);
  for (const collection of collections) {
    const isFound = matches(collection);
    const found = membersOf(collection, routes).filter((route) => isFound || matches(route));
    if (!isFound && found.length === 0) continue;
    const inOrder =
      order === 'recent' ? found : ranked(found.map((route) => [route, rankOf(route, [route])]));
    entries.push([{ collection, routes: inOrder }, rankOf(collection, found)]);
  }
  return ranked(entries);
}
