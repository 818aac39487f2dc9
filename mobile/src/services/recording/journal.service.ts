import { phone } from '../../platform/phone';
import type { StorageTrouble } from '../../stores/recordingStore';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath } from '../storage.service';

// A phone refuses writes while it still reports a little space.
const NEARLY_FULL_BYTES = 50e6;

const inTurn = createSerialQueue();
/** By journal, the text that the disk would not take. It outlives sign-out. */
const unwritten = new Map<string, { text: string; trouble: StorageTrouble }>();

const journalPath = (): string => riderPath('recording.journal');

function withJournal<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
  const path = journalPath();
  return inTurn(() => work(path));
}

export const journalTrouble = (): StorageTrouble | undefined =>
  unwritten.get(journalPath())?.trouble;

export const readJournal = (): Promise<string> =>
  withJournal(
    async (path) =>
      ((await phone().files.readText(path)) ?? '') + (unwritten.get(path)?.text ?? ''),
  );

export const beginJournal = (header: string): Promise<void> =>
  withJournal((path) => phone().files.write(path, header));

/** Never fails: what cannot be written now goes ahead of the next text. */
export const appendToJournal = (text: string): Promise<void> =>
  withJournal(async (path) => {
    const due = (unwritten.get(path)?.text ?? '') + text;
    if (!due) return;
    try {
      await phone().files.append(path, due);
      unwritten.delete(path);
    } catch (error) {
      const freeBytes = await phone()
        .files.freeBytes()
        .catch(() => Infinity);
      const trouble = freeBytes < NEARLY_FULL_BYTES ? 'storageFull' : 'storageFault';
      if (trouble === 'storageFault' && !unwritten.has(path)) phone().reportError(error);
      unwritten.set(path, { text: due, trouble });
    }
  });

export const removeJournal = (): Promise<void> =>
  withJournal(async (path) => {
    await phone().files.remove(path);
    unwritten.delete(path);
  });
