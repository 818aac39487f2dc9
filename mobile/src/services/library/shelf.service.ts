import type { FieldDigests } from '@dustline/core/library/merge';
import { summaryOf } from '@dustline/core/library/kinds';
import type { RouteSummary, TripSummary } from '@dustline/core/library/summary';
import type { LibraryItem, Version } from '@dustline/core/schemas/library';
import { phone } from '../../platform/phone';
import type { SyncStatus } from '../../stores/libraryStore';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath, storedDocument, storedFile, storedLog, type Stored } from '../storage.service';

const LOG_LINES_BEFORE_TIDYING = 100;

export interface ShelfEntry extends SyncStatus {
  version: Version;
  /** Absent once deleted. The entry stays, so that a later save is known to follow the deletion. */
  outline?: RouteSummary | TripSummary;
  /** The item as it was before this phone's unsynced edits, for merging them with another's. */
  base?: { edit?: string; fields: FieldDigests };
}

export interface ShelfChange extends ShelfEntry {
  /** The content, when the version names one that is not on the phone yet. */
  item?: LibraryItem;
}

export type ReadItem = (id: string) => Promise<LibraryItem | undefined>;

/** One rider's routes and trips on this phone. Its unsynced entries are the outbox. */
export interface Shelf {
  entries: ReadonlyMap<string, ShelfEntry>;
  read: ReadItem;
  /** Runs `decide` with the shelf to itself, then keeps all of the changes or none. */
  change(decide: (read: ReadItem) => ShelfChange[] | Promise<ShelfChange[]>): Promise<void>;
  /** Resolves once the entries are loaded and every earlier call has finished. */
  ready(): Promise<void>;
}

export function createShelf(
  riderId: string,
  onChanged: (changes: ShelfChange[]) => Promise<void>,
): Shelf {
  const folder = riderPath('library', riderId);
  const index = storedDocument<ShelfEntry[]>(`${folder}/index`);
  const log = storedLog<ShelfEntry[]>(`${folder}/log`);
  const content = (id: string): Stored<LibraryItem> => storedFile(`${folder}/content/${id}`);
  const entries = new Map<string, ShelfEntry>();
  const queue = createSerialQueue();
  let loaded = false;

  /** Folds the log into the index, and drops content that a kill left unlisted. */
  async function tidy(): Promise<void> {
    await index.save([...entries.values()]);
    await log.remove();
    const listed = new Set([...entries.values()].map(({ version }) => version.contentId));
    for (const { name } of await phone().files.list(`${folder}/content`)) {
      if (!listed.has(name)) await content(name).remove();
    }
  }

  async function load(): Promise<void> {
    const lines = await log.load();
    for (const entry of [(await index.load()) ?? [], ...lines].flat()) {
      entries.set(entry.version.id, entry);
    }
    loaded = true;
    await onChanged([...entries.values()]);
    if (lines.length > LOG_LINES_BEFORE_TIDYING) await tidy().catch(phone().reportError);
  }

  const inTurn = <Result>(job: () => Promise<Result>): Promise<Result> =>
    queue(async () => {
      if (!loaded) await load();
      return job();
    });

  const read: ReadItem = async (id) => {
    const { contentId, kind } = entries.get(id)?.version ?? {};
    const item = contentId ? await content(contentId).load() : undefined;
    return item && ({ ...item, kind } as LibraryItem);
  };

  async function keep(changes: ShelfChange[]): Promise<void> {
    const replaced = changes.flatMap(({ version }) => entries.get(version.id) ?? []);
    const added = changes.map(({ item, ...entry }) =>
      item ? { ...entry, outline: summaryOf(item) } : entry,
    );
    try {
      for (const { item, version } of changes) {
        if (item && version.contentId) await content(version.contentId).save(item);
      }
      // This one line is the commit: until it is whole, the shelf is as it was.
      await log.append(added);
      for (const entry of added) entries.set(entry.version.id, entry);
    } finally {
      for (const { id, contentId } of [...replaced, ...added].map(({ version }) => version)) {
        if (contentId && contentId !== entries.get(id)?.version.contentId) {
          await content(contentId).remove().catch(phone().reportError);
        }
      }
    }
    await onChanged(added.map((entry, i) => ({ ...entry, item: changes[i].item })));
  }

  return {
    entries,
    read: (id) => inTurn(() => read(id)),
    change: (decide) =>
      inTurn(async () => {
        const changes = await decide(read);
        if (changes.length > 0) await keep(changes);
      }),
    ready: () => inTurn(async () => {}),
  };
}
