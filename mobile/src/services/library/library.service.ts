import { rulesOf, type ItemSummary } from '@dustline/core/library/kinds';
import { digestFields, mergeEdits, type FieldDigests } from '@dustline/core/library/merge';
import { afterEdit, afterMatching, keptCopy, withSuffix } from '@dustline/core/library/versions';
import {
  ITEM_KINDS,
  type ItemKind,
  type ItemOf,
  type LibraryItem,
} from '@dustline/core/schemas/library';
import type { Route } from '@dustline/core/schemas/route';
import { createLibraryStore } from '../../stores/libraryStore';
import type { Basics } from '../basics';
import { createEvent } from '../runtime/event.service';
import { inSlices } from '../runtime/inSlices';
import { createJob } from '../runtime/job.service';
import { createLibrarySync } from './librarySync.service';
import {
  createLocalLibrary,
  type Change,
  type LocalLibrary,
  type ReadItem,
} from './localLibrary.service';

type Identity = Pick<Route, 'id' | 'ownerId' | 'createdAt' | 'updatedAt'>;

/** Untouched summaries stay the same objects, so that their rows are not drawn again. */
function relist(kind: ItemKind, listed: ItemSummary[], allChanges: Change[]): ItemSummary[] {
  const changes = allChanges.filter(({ version }) => version.kind === kind);
  if (changes.length === 0) return listed;
  const changedIds = new Set(changes.map(({ version }) => version.id));
  const { listedBy } = rulesOf(kind);
  const isLater = (a: ItemSummary, b: ItemSummary): boolean =>
    listedBy(a) === listedBy(b) ? a.name < b.name : listedBy(a) > listedBy(b);
  return changes
    .flatMap<ItemSummary>(({ summary, synced, refusal }) =>
      summary ? [{ ...summary, synced, refusal }] : [],
    )
    .concat(listed.filter(({ id }) => !changedIds.has(id)))
    .sort((a, b) => (isLater(a, b) ? -1 : 1));
}

/** Puts back what was deleted. */
export type Restore = () => Promise<void>;

export type Library = ReturnType<typeof createLibrary>;

export function createLibrary(basics: Basics) {
  const { runtime, rider } = basics;
  const { newId } = runtime;
  const store = createLibraryStore();
  const changed = createEvent<{ id: string; kind: ItemKind; item?: LibraryItem }>(runtime);
  const local = createLocalLibrary(basics, publish);
  const sync = createJob(runtime, createLibrarySync(basics, local), {
    onOutcome: (syncFailure) => store.setState({ syncFailure }),
  });

  function publish(changes: Change[], isFirstLoad: boolean): void {
    const lists = ITEM_KINDS.map((kind) => [
      `${kind}s`,
      relist(kind, store.getState()[`${kind}s`], changes),
    ]);
    const unsyncedCount = [...local.entries.values()].filter(({ synced }) => !synced).length;
    store.setState({ ...Object.fromEntries(lists), unsyncedCount });
    for (const { version, item } of isFirstLoad ? [] : changes) {
      if (item || !version.contentId) void changed.emit({ ...version, item });
    }
  }

  const change: LocalLibrary['change'] = async (decide) => {
    await local.change(decide);
    void sync.run();
  };

  const storedUpdatedAt = (id: string): string | undefined =>
    local.entries.get(id)?.summary?.updatedAt;

  async function saving(item: LibraryItem, read: ReadItem): Promise<Change> {
    const { version: earlier, base: unsyncedBase } = local.entries.get(item.id) ?? {};
    const isEdit = !earlier || storedUpdatedAt(item.id) !== item.updatedAt;
    const lineage = isEdit ? afterEdit(earlier, newId()) : afterMatching(earlier);
    const version = { id: item.id, kind: item.kind, ...lineage, contentId: newId() };
    const before = isEdit && !unsyncedBase ? await read(item.id) : undefined;
    const base = before
      ? { edit: earlier?.edits.at(-1), fields: digestFields(before) }
      : unsyncedBase;
    return { version, item, base, synced: false };
  }

  const savingAll = (items: LibraryItem[], read: ReadItem): Promise<Change[]> =>
    Promise.all(items.map((item) => saving(item, read)));

  const retryingRefused = (exceptIds: string[] = []): Change[] =>
    [...local.entries.values()]
      .filter(({ refusal, version }) => refusal && !exceptIds.includes(version.id))
      .map((entry) => ({ ...entry, refusal: undefined }));

  const library = {
    store,
    /** An item has new content or, with no `item`, is deleted: here or on another phone. */
    onChanged: changed.on,
    /** The fields that make something a new item of the rider's. */
    newIdentity(): Identity {
      const now = new Date(runtime.now()).toISOString();
      return { id: newId(), ownerId: rider().id, createdAt: now, updatedAt: now };
    },
    async loadItem<Kind extends ItemKind>(
      kind: Kind,
      id: string,
    ): Promise<ItemOf<Kind> | undefined> {
      const item = await local.read(id);
      return item?.kind === kind ? (item as ItemOf<typeof kind>) : undefined;
    },
    /** Saves all of the items or none. One with an unchanged `updatedAt` does not count as edited. */
    saveItems: (items: LibraryItem[]) => change((read) => savingAll(items, read)),
    /**
     * `editedFrom` is the item as it was when editing began. Another phone's edit that has arrived
     * since is merged with this one, or kept beside it.
     */
    saveItem: (item: LibraryItem, editedFrom?: { updatedAt: string; fields?: FieldDigests }) =>
      change(async (read) => {
        const overtaken = editedFrom && editedFrom.updatedAt !== storedUpdatedAt(item.id);
        const rival = overtaken ? await read(item.id) : undefined;
        if (!rival) return savingAll([item], read);
        const merged = mergeEdits(item, rival, editedFrom?.fields);
        return savingAll(merged ? [merged] : [item, keptCopy(rival, newId(), 'edit')], read);
      }),
    /** Saves filled-in heights or a guide, unless the route was edited or deleted meanwhile. */
    saveMatched: (route: Route) =>
      change((read) =>
        savingAll(storedUpdatedAt(route.id) === route.updatedAt ? [route] : [], read),
      ),
    /** Saves any route as a new one of the rider's. */
    async saveCopy(route: Omit<Route, keyof Identity>, suffix = '', id = newId()): Promise<Route> {
      const copy = { ...route, ...library.newIdentity(), id, name: withSuffix(route.name, suffix) };
      await library.saveItem(copy);
      return copy;
    },
    /** Changes an item as it stands at that moment, unless it is gone or `edit` gives nothing. */
    async editItem<Kind extends ItemKind>(
      kind: Kind,
      id: string,
      edit: (item: ItemOf<Kind>) => Partial<ItemOf<Kind>> | undefined,
    ): Promise<ItemOf<Kind> | undefined> {
      let edited: ItemOf<typeof kind> | undefined;
      await change(async (read) => {
        const item = (await read(id)) as typeof edited;
        const changes = item?.kind === kind && edit(item);
        if (!item || !changes) return [];
        // Only a new time makes it an edit.
        const editedAt = Math.max(runtime.now(), Date.parse(item.updatedAt) + 1);
        edited = { ...item, ...changes, updatedAt: new Date(editedAt).toISOString() };
        return savingAll([edited], read);
      });
      return edited;
    },
    /** Deletes all of the items or none. */
    deleteItem: (...ids: string[]) =>
      change(() => {
        const deletions = ids.flatMap((id) => {
          const earlier = local.entries.get(id)?.version;
          if (!earlier?.contentId) return [];
          const version = { ...earlier, ...afterEdit(earlier, newId()), contentId: null };
          return { version, synced: false };
        });
        // It may make room for something that was over the quota.
        return deletions.length > 0 ? [...deletions, ...retryingRefused(ids)] : [];
      }),
    async deleteRestorably(...ids: string[]): Promise<Restore> {
      // As text, hundreds of routes take a fraction of the memory.
      const texts: string[] = [];
      await inSlices(runtime, ids, async (id) => {
        const item = await local.read(id);
        if (item) texts.push(JSON.stringify(item));
      });
      await library.deleteItem(...ids);
      return () =>
        inSlices(runtime, texts, (text) => library.saveItem(JSON.parse(text) as LibraryItem));
    },
    /** As opposed to one that never was, or has yet to arrive. */
    wasDeleted: (id: string) => local.entries.get(id)?.version.contentId === null,
    /** Puts what the server refused back in the outbox. */
    retryRefused: () => local.change(() => retryingRefused()),
    /** Says whether the round got through. */
    syncLibrary: sync.run,
  };
  runtime.add({ open: library.retryRefused, stop: local.ready });
  return library;
}
