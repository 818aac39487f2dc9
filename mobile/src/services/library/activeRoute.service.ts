import type { Route } from '@dustline/core/schemas/route';
import { createActiveRouteStore } from '../../stores/routeStore';
import type { Basics } from '../basics';
import { ROUTE_MIGRATIONS, type Routes } from './routes.service';

export type ActiveRoute = ReturnType<typeof createActiveRoute>;

/** The route on the home map. */
export function createActiveRoute({ runtime, storage, routes }: Basics & { routes: Routes }) {
  const store = createActiveRouteStore();
  // Format 1 held the whole route, which the repository now takes over.
  const stored = storage.document<Route | string>('active-route', {
    migrations: [ROUTE_MIGRATIONS[0]],
  });

  const hold = (route?: Route | string): Promise<void> =>
    routes.holdRoutes('map', route ? [route] : []);

  async function setActiveRoute(route: Route | string | undefined): Promise<void> {
    store.setState({ id: typeof route === 'string' ? route : route?.id });
    await hold(route);
    const { id } = store.getState();
    await runtime.attempt(() => (id ? stored.save(id) : stored.remove()));
  }

  routes.onChanged(
    ({ id, route }) => !route && id === store.getState().id && setActiveRoute(route),
  );
  runtime.add({
    open: () =>
      stored
        .load()
        .then((kept) =>
          typeof kept === 'object' ? setActiveRoute(kept) : store.setState({ id: kept }),
        ),
    load: () => hold(store.getState().id),
  });

  return { store, setActiveRoute, getActiveRoute: () => routes.heldRoute(store.getState().id) };
}
