import { phone } from '../platform/phone';
import { createSerialQueue } from '../utils/serialQueue';
import { riderPath } from './storage.service';

const inTurn = createSerialQueue();
/** By journal, the text that a full disk would not take. It outlives sign-out. */
const unwritten = new Map<string, string>();

const journalPath = (): string => riderPath('recording.journal');

function withJournal<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
  const path = journalPath();
  return inTurn(() => work(path));
}

export const isJournalBehind = (): boolean => unwritten.has(journalPath());

export const readJournal = (): Promise<string> =>
  withJournal(
    async (path) => ((await phone().files.readText(path)) ?? '') + (unwritten.get(path) ?? ''),
  );

export const beginJournal = (header: string): Promise<void> =>
  withJournal((path) => phone().files.write(path, header));

/** Never fails: what cannot be written now goes ahead of the next text. */
export const appendToJournal = (text: string): Promise<void> =>
  withJournal(async (path) => {
    const due = (unwritten.get(path) ?? '') + text;
    if (!due) return;
    try {
      await phone().files.append(path, due);
      unwritten.delete(path);
    } catch {
      unwritten.set(path, due);
    }
  });

export const removeJournal = (): Promise<void> =>
  withJournal(async (path) => {
    await phone().files.remove(path);
    unwritten.delete(path);
  });
