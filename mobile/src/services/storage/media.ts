import type { Phone } from '../../platform/phone';

/** A place on the phone for one text. */
export interface Medium {
  read(): Promise<string | null | undefined>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

export const MEDIA = {
  /** For a small value. */
  key: ({ keyValues }: Phone, key: string): Medium => ({
    read: () => keyValues.getItem(key),
    write: (text) => keyValues.setItem(key, text),
    remove: () => keyValues.removeItem(key),
  }),

  /** For a value that is written once, and that nothing refers to until the write has finished. */
  file: ({ files }: Phone, path: string): Medium => ({
    read: () => files.readText(path),
    write: (text) => files.write(path, text),
    remove: () => files.remove(path),
  }),

  /**
   * For any other. A save is written aside and renamed to the next number before the old one goes,
   * so a kill at any moment leaves a whole one.
   */
  folder({ files }: Phone, folder: string): Medium {
    const fileOf = (revision: number): string => `${folder}/${revision}.json`;
    const revisions = async (): Promise<number[]> =>
      (await files.list(folder)).map(({ name }) => parseInt(name, 10)).filter(Number.isInteger);
    return {
      read: async () => files.readText(fileOf(Math.max(0, ...(await revisions())))),
      async write(text) {
        const old = await revisions();
        await files.write(`${folder}/next`, text);
        await files.move(`${folder}/next`, fileOf(Math.max(0, ...old) + 1));
        for (const revision of old) await files.remove(fileOf(revision));
      },
      remove: () => files.remove(folder),
    };
  },
};
