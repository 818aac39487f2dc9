import { distanceM } from '../geo/point';
import { mainLine, meets, type Ends } from './order';

/**
 * What to offer at the end of one of a collection's routes: the next of its main line, or one that
 * begins there. Routes that make no line together are ridden in the order that they are listed.
 */
export function nextRoute<Route extends Ends & { id: string }>(
  listed: readonly Route[],
  riddenId: string,
  reversed = false,
): Route | undefined {
  const routes = reversed
    ? listed.map((route) => ({ ...route, start: route.end, end: route.start })).reverse()
    : listed;
  const index = routes.findIndex(({ id }) => id === riddenId);
  if (index < 0) return undefined;
  const ridden = routes[index];
  const main = mainLine(routes);
  if (main.length > 1 && main.includes(ridden) && main.at(-1) !== ridden)
    return main[main.indexOf(ridden) + 1];
  const later = routes.slice(index + 1);
  const isSideRoute = (route: Route): boolean =>
    main.length > 1 &&
    main.includes(ridden) &&
    main.some(({ start }) => distanceM(start, route.start) < distanceM(ridden.end, route.start));
  return later.find((route) => meets(ridden, route)) ?? later.find((route) => !isSideRoute(route));
}
