import { withKnownGuide } from '@dustline/core/schemas/guide';
import type { Route } from '@dustline/core/schemas/route';
import { createRouteStore } from '../../stores/routeStore';
import type { Basics } from '../basics';
import { createEvent } from '../runtime/event.service';
import type { Document } from '../storage/storage.service';
import type { Landmarks } from './landmarks.service';
import type { Library } from './library.service';
import { withCleanHeights } from './mapMatching.service';

/** Every route that is outside the library, shared or not. */
const COPIES = 'shared-routes';

export const ROUTE_MIGRATIONS = [
  (route: Route): Route => withCleanHeights({ ...route, kind: 'route' }),
];

type Keeper = (id: string, copyIds: string[]) => boolean;
export type Routes = ReturnType<typeof createRoutes>;

/** The content of every route on the phone: the rider's own, shared ones and unsaved ones. */
export function createRoutes(needs: Basics & { library: Library; landmarks: Landmarks }) {
  const { runtime, storage, library, landmarks } = needs;
  const store = createRouteStore();
  const changed = createEvent<{ id: string; route?: Route }>(runtime);
  const holders = new Map<string, string[]>();
  const isHeld = (id: string): boolean => [...holders.values()].some((ids) => ids.includes(id));
  const keepers: Keeper[] = [isHeld];
  /** A route passes from its page to the map and the cockpit, and a long one is slow to read. */
  let lastRead: Route | undefined;

  const copyOf = (id: string): Document<Route> =>
    storage.document(`${COPIES}/${id}`, { migrations: ROUTE_MIGRATIONS });
  /** A route that some feature holds, at once. */
  const heldRoute = (id?: string | null): Route | undefined => store.getState().held[id ?? ''];

  function remember(route: Route): void {
    lastRead = route;
    if (isHeld(route.id) && heldRoute(route.id) !== route)
      store.setState(({ held }) => ({ held: { ...held, [route.id]: route } }));
  }

  function publish(id: string, content?: Route): void {
    const route = content && withKnownGuide(content);
    if (route) remember(route);
    else lastRead = undefined;
    store.setState(({ revisions }) => ({
      revisions: revisions.set(id, (revisions.get(id) ?? 0) + 1),
    }));
    void changed.emit({ id, route });
  }

  async function loadRoute(id: string): Promise<Route | undefined> {
    const atHand = (): Route | undefined =>
      heldRoute(id) ?? (lastRead?.id === id ? lastRead : undefined);
    const read = atHand() ?? (await library.loadItem('route', id)) ?? (await copyOf(id).load());
    await landmarks.loadLandmarks(id);
    const route = atHand() ?? (read && withKnownGuide(read));
    if (route) remember(route);
    return route;
  }

  /** A full disk stops nothing: the route is then held in memory alone. */
  const writeCopy = (route: Route): Promise<void> =>
    copyOf(route.id)
      .save(route)
      .catch(async (error) => {
        runtime.reportError(error);
        if (!(await copyOf(route.id).load())) await copyOf(route.id).remove();
      });

  /** Stores or replaces a route outside the library. It stays while it is held or kept. */
  function putCopy(route: Route): Promise<void> {
    const written = writeCopy(route);
    publish(route.id, route);
    return written;
  }

  async function removeUnwanted(): Promise<void> {
    // Until then, a feature may be about to hold a copy.
    const ids = runtime.hasLoaded() ? await storage.list(COPIES) : [];
    for (const id of ids) {
      if (keepers.some((isWanted) => isWanted(id, ids))) continue;
      if (lastRead?.id === id) lastRead = undefined;
      await storage.erase(`${COPIES}/${id}`);
    }
  }

  library.onChanged(({ id, kind, item }) => {
    if (kind !== 'route') return;
    publish(id, item as Route | undefined);
    const orphan = !item && isHeld(id) && heldRoute(id);
    if (!orphan) return;
    // Its collection may be about to go too.
    const whole = landmarks.withLandmarks(orphan);
    if (whole.landmarks !== orphan.landmarks)
      store.setState(({ held }) => ({ held: { ...held, [id]: whole } }));
    return writeCopy(whole);
  });

  return {
    store,
    /** A route has new content or, with no `route`, has left the library. */
    onChanged: changed.on,
    loadRoute,
    heldRoute,
    /**
     * Says which routes a feature now uses. They stay in memory and on the phone, even if they are
     * deleted or unshared. One that is given whole is stored, if the phone lacks its id.
     */
    async holdRoutes(holder: string, wanted: (Route | string)[]): Promise<void> {
      const ids = wanted.map((one) => (typeof one === 'string' ? one : one.id));
      holders.set(holder, ids);
      for (const [i, one] of wanted.entries()) {
        if (!(await loadRoute(ids[i])) && typeof one !== 'string') await putCopy(one);
      }
      const held = Object.entries(store.getState().held);
      if (held.every(([id]) => isHeld(id))) return;
      store.setState({ held: Object.fromEntries(held.filter(([id]) => isHeld(id))) });
      await runtime.attempt(removeUnwanted);
    },
    putCopy,
    copyIds: () => storage.list(COPIES),
    /** Adds a reason to keep copies on the phone, though not in memory. */
    keepCopies: (isWanted: Keeper) => void keepers.push(isWanted),
    removeUnwanted,
  };
}
