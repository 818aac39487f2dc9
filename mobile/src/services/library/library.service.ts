import { digestFields, mergeEdits, type FieldDigests } from '@dustline/core/library/merge';

import { afterEdit, afterMatching, keptCopy } from '@dustline/core/library/versions';
import type { ItemKind, LibraryItem } from '@dustline/core/schemas/library';
import type { Route } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import { useLibraryStore, type ListedRoute, type ListedTrip } from '../../stores/libraryStore';
import { useMapStore } from '../../stores/mapStore';
import { currentRider } from '../../stores/sessionStore';
import { newId } from '../../utils/ids';
import { createErrand, type Errand } from '../errand.service';
import { createLibrarySync } from './librarySync.service';
import { setActiveRoute } from '../map.service';
import type { Feature } from '../pulse.service';
import { createShelf, type ReadItem, type Shelf, type ShelfChange } from './shelf.service';

let opened: { shelf: Shelf; sync: Errand } | undefined;

function shelf(): Shelf {
  if (!opened) throw new Error('Nobody is signed in.');
  return opened.shelf;
}

/** Untouched summaries stay the same objects, so that their rows are not drawn again. */
function relist<Summary extends ListedRoute | ListedTrip>(
  kind: ItemKind,
  listed: Summary[],
  allChanges: ShelfChange[],
  dateOf: (summary: Summary) => string,
): Summary[] {
  const changes = allChanges.filter(({ version }) => version.kind === kind);
  if (changes.length === 0) return listed;
  const changedIds = new Set(changes.map(({ version }) => version.id));
  const isLater = (a: Summary, b: Summary): boolean =>
    dateOf(a) === dateOf(b) ? a.name < b.name : dateOf(a) > dateOf(b);
  return changes
    .flatMap(({ outline, synced, refusal }) =>
      outline ? [{ ...outline, synced, refusal } as Summary] : [],
    )
    .concat(listed.filter(({ id }) => !changedIds.has(id)))
    .sort((a, b) => (isLater(a, b) ? -1 : 1));
}

async function publish(changes: ShelfChange[]): Promise<void> {
  useLibraryStore.setState(({ routes, trips }) => ({
    routes: relist('route', routes, changes, (route) => route.updatedAt),
    trips: relist('trip', trips, changes, (trip) => trip.startedAt),
    unsyncedCount: [...shelf().entries.values()].filter(({ synced }) => !synced).length,
  }));
  const activeId = useMapStore.getState().activeRoute?.id;
  const active = changes.find(({ version }) => version.id === activeId);
  if (active && (active.item || !active.outline)) {
    await setActiveRoute(active.item as Route | undefined);
  }
}

/** Says whether the round got through. */
export const syncLibrary = async (): Promise<boolean> => opened?.sync.run() ?? false;

const change: Shelf['change'] = async (decide) => {
  await shelf().change(decide);
  void syncLibrary();
};

const storedUpdatedAt = (id: string): string | undefined =>
  shelf().entries.get(id)?.outline?.updatedAt;

async function saving(item: LibraryItem, read: ReadItem): Promise<ShelfChange> {
  const { version: earlier, base: unsyncedBase } = shelf().entries.get(item.id) ?? {};
  const isEdit = !earlier || storedUpdatedAt(item.id) !== item.updatedAt;
  const lineage = isEdit ? afterEdit(earlier, newId()) : afterMatching(earlier);
  const version = { id: item.id, kind: item.kind, ...lineage, contentId: newId() };
  const before = isEdit && !unsyncedBase ? await read(item.id) : undefined;
  const base = before
    ? { edit: earlier?.edits.at(-1), fields: digestFields(before) }
    : unsyncedBase;
  return { version, item, base, synced: false };
}

const savingAll = (items: LibraryItem[], read: ReadItem): Promise<ShelfChange[]> =>
  Promise.all(items.map((item) => saving(item, read)));

/** Puts what the server refused back in the outbox. */
const retryingRefused = (exceptId?: string): ShelfChange[] =>
  [...shelf().entries.values()]
    .filter(({ refusal, version }) => refusal && version.id !== exceptId)
    .map((entry) => ({ ...entry, refusal: undefined }));

export const retryRefused = (): Promise<void> => shelf().change(() => retryingRefused());

const deleteItem = (id: string): Promise<void> =>
  change(() => {
    const earlier = shelf().entries.get(id)?.version;
    if (!earlier?.contentId) return [];
    const version = { ...earlier, ...afterEdit(earlier, newId()), contentId: null };
    // It may make room for something that was over the quota.
    return [{ version, synced: false }, ...retryingRefused(id)];
  });

/** Saves all of the routes or none. One with an unchanged `updatedAt` does not count as edited. */
export const saveRoutes = (routes: Route[]): Promise<void> =>
  change((read) => savingAll(routes, read));

/**
 * `editedFrom` is the route as it was when editing began. Another phone's edit that has arrived
 * since is merged with this one, or kept beside it.
 */
export const saveRoute = (
  route: Route,
  editedFrom?: { updatedAt: string; fields?: FieldDigests },
): Promise<void> =>
  change(async (read) => {
    const overtaken = editedFrom && editedFrom.updatedAt !== storedUpdatedAt(route.id);
    const rival = overtaken ? await read(route.id) : undefined;
    if (!rival) return savingAll([route], read);
    const merged = mergeEdits(route, rival, editedFrom?.fields);
    return savingAll(merged ? [merged] : [route, keptCopy(rival, newId(), 'edit')], read);
  });

/** Saves filled-in heights or a guide, unless the route was edited or deleted meanwhile. */
export const saveEnrichedRoute = (route: Route): Promise<void> =>
  change((read) => savingAll(storedUpdatedAt(route.id) === route.updatedAt ? [route] : [], read));

export const loadRoute = async (id: string): Promise<Route | undefined> =>
  (await shelf().read(id)) as Route | undefined;
export const deleteRoute = (id: string): Promise<void> => deleteItem(id);

export const saveTrip = (trip: Trip): Promise<void> => change((read) => savingAll([trip], read));
export const loadTrip = async (id: string): Promise<Trip | undefined> =>
  (await shelf().read(id)) as Trip | undefined;
export const deleteTrip = (id: string): Promise<void> => deleteItem(id);

/** A kill can come between a route's save and that of the map's copy of it. */
async function renewActiveRoute(): Promise<void> {
  const shown = useMapStore.getState().activeRoute;
  const saved = useLibraryStore.getState().routes.find(({ id }) => id === shown?.id);
  if (!shown || !saved) return;
  const isSame =
    saved.updatedAt === shown.updatedAt &&
    saved.ascentM === shown.ascentM &&
    saved.hasGuide === !!shown.guide;
  if (!isSame) await setActiveRoute(await loadRoute(saved.id));
}

export const libraryFeature: Feature = {
  async open() {
    const riderId = currentRider().id;
    const own = createShelf(riderId, publish);
    const sync = createErrand(createLibrarySync(riderId, own), (syncFailure) =>
      useLibraryStore.setState({ syncFailure }),
    );
    opened = { shelf: own, sync };
    await own.ready();
    await renewActiveRoute();
    await retryRefused();
  },
  tick: (now) => opened?.sync.tick(now),
  async close() {
    opened?.sync.stop();
    try {
      await shelf().ready();
    } finally {
      opened = undefined;
      useLibraryStore.setState(useLibraryStore.getInitialState(), true);
    }
  },
};
