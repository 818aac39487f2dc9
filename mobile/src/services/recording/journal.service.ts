import {
  checkpointOf,
  addEarlierPoints,
  withLastPoint,
  type Checkpoint,
} from '@dustline/core/recording/checkpoint';
import {
  journalHeader,
  recordEvent,
  replayJournal,
  type Journal,
  type JournalRow,
} from '@dustline/core/recording/journal';
import { Recorder, type RecorderEvent } from '@dustline/core/recording/recorder';
import type { StorageTrouble } from '../../stores/recordingStore';
import type { Basics } from '../basics';

// A phone refuses writes while it still reports a little space.
const NEARLY_FULL_BYTES = 50e6;
const ROWS_BETWEEN_CHECKPOINTS = 300;

/** By rider, the rows that the disk would not take. They outlive sign-out. */
export type UnwrittenRows = Map<string, { rows: JournalRow[]; trouble: StorageTrouble }>;

/** The ride on the disk. Its calls must not overlap. */
export interface StoredJournal {
  /** Reads only the last checkpoint and the rows since, so the track lacks its earlier points. */
  restore(): Promise<Journal | undefined>;
  loadEarlierPoints(journal: Journal): Promise<void>;
  begin(): Promise<Journal>;
  /** Never fails: what cannot be written now goes ahead of the next rows. */
  record(journal: Journal, events: RecorderEvent[]): Promise<void>;
  trouble(): StorageTrouble | undefined;
  remove(): Promise<void>;
}

export function createStoredJournal(
  { phone, runtime, storage, rider }: Basics,
  unwritten: UnwrittenRows,
): StoredJournal {
  const riderId = rider().id;
  const log = storage.log<JournalRow>('recording.journal', { bare: true });
  const checkpoints = storage.log<Checkpoint>('recording/checkpoints');
  const latest = storage.document<Checkpoint>('recording/latest');
  let saved = { rowCount: 0, firstPoint: 0 };

  async function append(rows: JournalRow[]): Promise<void> {
    try {
      await log.append(rows);
      unwritten.delete(riderId);
    } catch (error) {
      const freeBytes = await phone.files.freeBytes().catch(() => Infinity);
      const trouble = freeBytes < NEARLY_FULL_BYTES ? 'storageFull' : 'storageFault';
      if (trouble === 'storageFault' && !unwritten.has(riderId)) runtime.reportError(error);
      unwritten.set(riderId, { rows, trouble });
    }
  }

  /** The rows go last, so after a kill or a failure they still lead on from the one before. */
  async function saveCheckpoint(journal: Journal): Promise<void> {
    const checkpoint = checkpointOf(journal, saved.firstPoint);
    saved = checkpoint;
    await checkpoints.append([checkpoint]);
    await latest.save(withLastPoint(checkpoint));
    await log.remove();
    saved = withLastPoint(checkpoint);
  }

  return {
    async restore() {
      const checkpoint = (await latest.load()) ?? (await checkpoints.load()).at(-1);
      saved = checkpoint ?? saved;
      return replayJournal(
        [...(await log.load()), ...(unwritten.get(riderId)?.rows ?? [])],
        checkpoint,
      );
    },
    async loadEarlierPoints(journal) {
      if (journal.missingPoints) addEarlierPoints(journal, await checkpoints.load());
    },
    async begin() {
      const recorder = new Recorder(runtime.newId(), runtime.now());
      await log.remove();
      await log.append([journalHeader(recorder)]);
      saved = { rowCount: 0, firstPoint: 0 };
      return { recorder, rowCount: 0 };
    },
    async record(journal, events) {
      const added = events.map((event) => recordEvent(journal, event));
      const rows = [...(unwritten.get(riderId)?.rows ?? []), ...added];
      if (rows.length > 0) await append(rows);
      const isDue = journal.rowCount - saved.rowCount >= ROWS_BETWEEN_CHECKPOINTS;
      if (isDue && !unwritten.has(riderId))
        await saveCheckpoint(journal).catch(runtime.reportError);
    },
    trouble: () => unwritten.get(riderId)?.trouble,
    // In this order, a kill leaves the whole ride or none of it.
    async remove() {
      for (const part of [latest, checkpoints, log]) await part.remove();
      unwritten.delete(riderId);
    },
  };
}
