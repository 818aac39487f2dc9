import { summaryOf, type ItemSummary } from '@dustline/core/library/kinds';
import type { FieldDigests } from '@dustline/core/library/merge';
import { compareVersions } from '@dustline/core/library/versions';
import { createQueue, type Enqueue } from '@dustline/core/queue';
import type { LibraryItem, Version } from '@dustline/core/schemas/library';
import type { SyncStatus } from '../../stores/libraryStore';
import type { Basics } from '../basics';
import { inSlices } from '../runtime/inSlices';
import type { Document } from '../storage/storage.service';

const LOG_LINES_BEFORE_TIDYING = 100;
const CONTENT = 'library/content';

export interface Entry extends SyncStatus {
  version: Version;
  /** Absent once deleted. The entry stays, so that a later save is known to follow the deletion. */
  summary?: ItemSummary;
  /** The item as it was before this phone's unsynced edits, for merging them with another's. */
  base?: { edit?: string; fields: FieldDigests };
}

export interface Change extends Entry {
  /** The content, when the version names one that is not on the phone yet. */
  item?: LibraryItem;
}

export type ReadItem = (id: string) => Promise<LibraryItem | undefined>;
export type LocalLibrary = ReturnType<typeof createLocalLibrary>;

const ENTRY_MIGRATIONS = [
  (entries: (Entry & { outline?: object })[]): unknown =>
    entries.map(({ outline, ...entry }) => ({
      ...entry,
      summary: outline && { ...outline, kind: entry.version.kind },
    })),
];
const ITEM_MIGRATIONS = [
  (item: object): unknown => ({ kind: 'points' in item ? 'trip' : 'route', ...item }),
];

/** One rider's items on this phone. Its unsynced entries are the outbox. */
export function createLocalLibrary(
  { storage, runtime }: Pick<Basics, 'storage' | 'runtime'>,
  onChanged?: (changes: Change[], isFirstLoad: boolean) => void,
) {
  const index = storage.document<Entry[]>('library/index', { migrations: ENTRY_MIGRATIONS });
  const log = storage.log<Entry[]>('library/log', { migrations: ENTRY_MIGRATIONS });
  const content = (id: string): Document<LibraryItem> =>
    storage.document(`${CONTENT}/${id}`, { medium: 'file', migrations: ITEM_MIGRATIONS });
  const entries = new Map<string, Entry>();
  const enqueue = createQueue();
  let loaded = false;

  /** Folds the log into the index, and drops content that a kill left unlisted. */
  async function tidy(): Promise<void> {
    if (index.isDamaged() || log.isDamaged()) return;
    await index.save([...entries.values()]);
    await log.remove();
    const listed = new Set([...entries.values()].map(({ version }) => version.contentId));
    for (const name of await storage.list(CONTENT))
      if (!listed.has(name)) await content(name).remove();
  }

  async function load(): Promise<void> {
    const lines = await log.load();
    for (const entry of [(await index.load()) ?? [], ...lines].flat()) {
      // While the index could not be read, sync may have logged an older version than it holds.
      const known = entries.get(entry.version.id)?.version;
      if (!known || compareVersions(known, entry.version) !== 'newer')
        entries.set(entry.version.id, entry);
    }
    loaded = true;
    onChanged?.([...entries.values()], true);
    if (lines.length > LOG_LINES_BEFORE_TIDYING) await runtime.attempt(tidy);
  }

  const whenLoaded: Enqueue = (work) =>
    enqueue(async () => {
      if (!loaded) await load();
      return work();
    });

  const read: ReadItem = async (id) => {
    const contentId = entries.get(id)?.version.contentId;
    return contentId ? content(contentId).load() : undefined;
  };

  async function keep(changes: Change[]): Promise<void> {
    const replaced = changes.flatMap(({ version }) => entries.get(version.id) ?? []);
    const added: Entry[] = [];
    try {
      await inSlices(runtime, changes, async ({ item, ...entry }) => {
        added.push(item ? { ...entry, summary: summaryOf(item) } : entry);
        const { contentId } = entry.version;
        if (item && contentId) await content(contentId).save(item, runtime.briefPauses());
      });
      // This one line is the commit: until it is whole, the library is as it was.
      await log.append([added]);
      for (const entry of added) entries.set(entry.version.id, entry);
    } finally {
      for (const { id, contentId } of [...replaced, ...added].map(({ version }) => version)) {
        if (contentId && contentId !== entries.get(id)?.version.contentId)
          await runtime.attempt(content(contentId).remove);
      }
    }
    const kept = added.map((entry, i) => ({ ...entry, item: changes[i].item }));
    onChanged?.(kept, false);
  }

  return {
    entries: entries as ReadonlyMap<string, Entry>,
    read: (id: string) => whenLoaded(() => read(id)),
    /** Runs `decide` with the library to itself, then keeps all of the changes or none. */
    change: (decide: (read: ReadItem) => Change[] | Promise<Change[]>) =>
      whenLoaded(async () => {
        const changes = await decide(read);
        if (changes.length > 0) await keep(changes);
      }),
    /** Resolves once the entries are loaded and every earlier call has finished. */
    ready: () => whenLoaded(() => {}),
  };
}
