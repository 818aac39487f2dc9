import type { RideEvent, RouteOption, Scope, SharedRoute } from '../schemas/scope';
import type { Scopes } from './scopes';

/** By the id of a copy that was replaced: its option's id in an event, or in a group that of the route's first copy. */
export type ReplacedRoutes = Record<string, string>;

interface RouteCopy {
  scope: Scope;
  route: SharedRoute;
}

const optionsOf = ({ days }: RideEvent): RouteOption[] => days.flatMap(({ options }) => options);

/** The routes that these groups and events have now. */
export const routeCopies = (scopes: Scopes): RouteCopy[] =>
  Object.values(scopes).flatMap((scope) =>
    (scope.type === 'group'
      ? scope.routes
      : optionsOf(scope).flatMap(({ route }) => route ?? [])
    ).map((route) => ({
      scope,
      route,
    })),
  );

const originOf = ({ scope, route }: RouteCopy): string =>
  (scope.type === 'event'
    ? optionsOf(scope).find((option) => option.route === route)?.id
    : route.firstId) ?? route.id;

/** Adds the routes that have just been replaced, and drops those that no longer have a successor. */
export function withReplacedRoutes(
  before: Scopes,
  after: Scopes,
  known: ReplacedRoutes = {},
): ReplacedRoutes {
  const earlier = routeCopies(before).map((copy) => [copy.route.id, originOf(copy)]);
  const latest = new Map(routeCopies(after).map((copy) => [originOf(copy), copy.route.id]));
  return Object.fromEntries(
    [...Object.entries(known), ...earlier].filter(
      ([id, origin]) => (latest.get(origin) ?? id) !== id,
    ),
  );
}

export function successorOf(
  routeId: string,
  { scopes, replacedRoutes }: { scopes: Scopes; replacedRoutes?: ReplacedRoutes },
): RouteCopy | undefined {
  const origin = replacedRoutes?.[routeId];
  return origin ? routeCopies(scopes).find((copy) => originOf(copy) === origin) : undefined;
}
