import {
  checkpointOf,
  addEarlierPoints,
  withLastPoint,
  type Checkpoint,
} from '@dustline/core/recording/checkpoint';
import {
  isOfLaterFormat,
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
export function createStoredJournal(
  { phone, runtime, storage, rider }: Basics,
  unwritten: UnwrittenRows,
) {
  const riderId = rider().id;
  const filesAt = (name: string) => ({
    log: storage.log<JournalRow>(`${name}.journal`, { bare: true }),
    checkpoints: storage.log<Checkpoint>(`${name}/checkpoints`),
    latest: storage.document<Checkpoint>(`${name}/latest`),
  });
  let { log, checkpoints, latest } = filesAt('recording');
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

  /** A ride in a later format is left for the release that can read it, and a spare is used. */
  async function restore(name = 'recording'): Promise<Journal | undefined> {
    ({ log, checkpoints, latest } = filesAt(name));
    const checkpoint = (await latest.load()) ?? (await checkpoints.load()).at(-1);
    const rows = await log.load();
    if (checkpoints.isDamaged() || rows.some(isOfLaterFormat)) return restore(`spare-${name}`);
    saved = checkpoint ?? saved;
    return replayJournal([...rows, ...(unwritten.get(riderId)?.rows ?? [])], checkpoint);
  }

  return {
    /** Reads only the last checkpoint and the rows since, so the track lacks its earlier points. */
    restore,
    async loadEarlierPoints(journal: Journal): Promise<void> {
      if (journal.missingPoints) addEarlierPoints(journal, await checkpoints.load());
    },
    async begin(): Promise<Journal> {
      const recorder = new Recorder(runtime.newId(), runtime.now());
      await log.remove();
      await log.append([journalHeader(recorder)]);
      saved = { rowCount: 0, firstPoint: 0 };
      return { recorder, rowCount: 0 };
    },
    /** Never fails: what cannot be written now goes ahead of the next rows. */
    async record(journal: Journal, events: RecorderEvent[]): Promise<void> {
      const added = events.map((event) => recordEvent(journal, event));
      const rows = [...(unwritten.get(riderId)?.rows ?? []), ...added];
      if (rows.length > 0) await append(rows);
      const isDue = journal.rowCount - saved.rowCount >= ROWS_BETWEEN_CHECKPOINTS;
      if (isDue && !unwritten.has(riderId))
        await saveCheckpoint(journal).catch(runtime.reportError);
    },
    trouble: () => unwritten.get(riderId)?.trouble,
    // In this order, a kill leaves the whole ride or none of it.
    async remove(): Promise<void> {
      for (const part of [latest, checkpoints, log]) await part.remove();
      unwritten.delete(riderId);
    },
  };
}
