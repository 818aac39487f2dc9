import { isPassing, Refusal } from '@dustline/core/api/errors';
import { libraryApi } from '@dustline/core/api/library';
import { statusApi } from '@dustline/core/api/status';
import { isKnownKind } from '@dustline/core/library/kinds';
import { digestFields, mergeEdits } from '@dustline/core/library/merge';
import { piecesInSteps } from '@dustline/core/library/pieces';
import {
  afterEdit,
  afterMerge,
  checksumOf,
  compareVersions,
  forkOf,
  keptCopy,
} from '@dustline/core/library/versions';
import {
  ITEM_KINDS,
  MAX_EDIT_MARKS,
  type LibraryItem,
  type SentVersion,
  type Version,
} from '@dustline/core/schemas/library';
import { explainError } from '../../utils/errors';
import type { Basics } from '../basics';
import { finishInSlices } from '../runtime/inSlices';
import { createDownload, upload } from './libraryTransfer.service';
import type { Change, Entry, LocalLibrary } from './localLibrary.service';

/** Deletions go first, as they make room. */
const sendingOrder = ({ version }: Entry): number =>
  version.contentId ? ITEM_KINDS.indexOf(version.kind) : -1;

interface Feed {
  versions: ReadonlyMap<string, Version>;
  checksum: number;
}

/** One round sends what the server lacks, then takes in what changed there. */
export function createLibrarySync(
  { runtime, net, storage, notices }: Basics,
  local: LocalLibrary,
): (signal: AbortSignal) => Promise<void> {
  const storedCursor = storage.document<number>('library/cursor');
  const download = createDownload(net.api);
  const { newId } = runtime;
  /** Between the server's checksum and this phone's. Refused items leave one. */
  let harmlessGap = 0;

  /** The copy is named after its content, so two phones that both make it make the same one. */
  function keepAside(loser: Version, item: LibraryItem | undefined, winner: Version): Change[] {
    const id = loser.contentId;
    if (!id || !item || local.entries.has(id)) return [];
    const copy = keptCopy(item, id, winner.contentId ? 'edit' : 'deletion');
    notices.showNotice(`Two phones changed the same ${loser.kind}. “${copy.name}” was kept.`);
    const version = { id, kind: loser.kind, ...afterEdit(undefined, id), contentId: newId() };
    return [{ version, item: copy, synced: false }];
  }

  /** One version out of two rival edits, unless both changed the line. */
  function merge(
    { version, base }: Entry,
    ownItem: LibraryItem,
    theirs: Version,
    theirItem: LibraryItem,
  ): Change | undefined {
    const forkedAtBase = base?.edit === forkOf(version, theirs);
    const item = mergeEdits(ownItem, theirItem, forkedAtBase ? base?.fields : undefined);
    return (
      item && {
        version: { ...theirs, ...afterMerge(version, theirs, newId()), contentId: newId() },
        item,
        base: { edit: theirs.edits.at(-1), fields: digestFields(theirItem) },
        synced: false,
      }
    );
  }

  async function receive(sent: SentVersion, signal: AbortSignal): Promise<void> {
    const { pieceCount: _pieceCount, ...theirs } = sent;
    // A later release finds what is passed over here by the checksum.
    if (!isKnownKind(theirs.kind)) return;
    const known = local.entries.get(theirs.id)?.version;
    if (known && compareVersions(known, theirs) === 'newer') return;
    const lacksContent = theirs.contentId !== null && theirs.contentId !== known?.contentId;
    const item = lacksContent ? await download(sent, signal) : undefined;
    // Whatever replaced it is further down the feed.
    if (lacksContent && !item) return;

    // The rider may have saved during the download, so the decision is made only now.
    await local.change(async (read) => {
      if (signal.aborted) return [];
      const mine = local.entries.get(theirs.id);
      const adopted = { version: theirs, item, synced: true };
      if (!mine) return [adopted];
      const order = compareVersions(mine.version, theirs);
      if (order === 'newer') return [];
      if (order === 'same' && mine.version.contentId === theirs.contentId) {
        return mine.synced ? [] : [{ version: theirs, summary: mine.summary, synced: true }];
      }
      const mayHaveForgotten = mine.synced && theirs.edits.length === MAX_EDIT_MARKS;
      if (order !== 'rival' || mayHaveForgotten) return [adopted];
      if (item && !mine.version.contentId) {
        const deletion = { ...mine.version, ...afterEdit(theirs, newId()) };
        return [{ version: deletion, synced: false }, ...keepAside(theirs, item, deletion)];
      }
      const ownItem = await read(theirs.id);
      const merged = item && ownItem && merge(mine, ownItem, theirs, item);
      return merged ? [merged] : [adopted, ...keepAside(mine.version, ownItem, theirs)];
    });
  }

  async function send(entry: Entry, signal: AbortSignal): Promise<void> {
    const { version } = entry;
    const isCurrent = (): boolean => local.entries.get(version.id) === entry && !signal.aborted;
    try {
      // Saving, reading and packing a long item each take a slice of their own.
      const item = await runtime.pause().then(() => local.read(version.id));
      await runtime.pause();
      const pieces = item ? await finishInSlices(runtime, piecesInSteps(item)) : [];
      if (isCurrent()) await receive(await upload(net.api, version, pieces, signal), signal);
    } catch (error) {
      if (isPassing(error)) throw error;
      await local.change(() =>
        isCurrent() ? [{ ...entry, refusal: explainError(error, runtime) }] : [],
      );
    }
  }

  /** Resolves to the faults that single items met, which hold up no other item. */
  async function sendOutbox(signal: AbortSignal): Promise<unknown[]> {
    const outbox = [...local.entries.values()].filter(({ synced, refusal }) => !synced && !refusal);
    const faults: unknown[] = [];
    for (const entry of outbox.sort((a, b) => sendingOrder(a) - sendingOrder(b))) {
      await send(entry, signal).catch((error) => {
        if (error instanceof Refusal && error.code !== 'internal') throw error;
        faults.push(error);
      });
    }
    return faults;
  }

  async function takeChanges(from: number, signal: AbortSignal): Promise<Feed> {
    const versions = new Map<string, Version>();
    for (let after = from; ;) {
      const page = await net.api(libraryApi.changes, { query: { after } }, { signal });
      for (const version of page.versions) {
        versions.set(version.id, version);
        await receive(version, signal);
      }
      if (page.cursor !== after && !signal.aborted) await storedCursor.save(page.cursor);
      if (!page.more) return { versions, checksum: page.checksum };
      after = page.cursor;
    }
  }

  /** Puts back in the outbox whatever the server has lost, as by restoring a backup. */
  async function findLost(checksum: number, signal: AbortSignal): Promise<void> {
    const entries = [...local.entries.values()];
    const gap = checksum - checksumOf(entries.map(({ version }) => version));
    const isSending = entries.some(({ synced, refusal }) => !synced && !refusal);
    if (isSending || gap === 0 || gap === harmlessGap) return;
    const { versions } = await takeChanges(0, signal);
    await local.change(() => {
      const lost = [...local.entries.values()].filter(({ version, synced }) => {
        const held = versions.get(version.id);
        return synced && (!held || compareVersions(version, held) === 'newer');
      });
      harmlessGap = lost.length > 0 ? 0 : gap;
      return signal.aborted ? [] : lost.map((entry) => ({ ...entry, synced: false }));
    });
  }

  return async (signal) => {
    await local.ready();
    // Out of reach, this spares reading and packing a long trip on every try.
    if (!net.isOnline()) await net.api(statusApi.health, undefined, { signal });
    await sendOutbox(signal);
    const { checksum } = await takeChanges((await storedCursor.load()) ?? 0, signal);
    await findLost(checksum, signal);
    // What was lost is still to send, and so are the copies that conflicts leave.
    const faults = await sendOutbox(signal);
    if (faults.length > 0) throw faults[0];
  };
}
