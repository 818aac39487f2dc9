import type { FileEntry, FileStore } from '@dustline/mobile/src/platform/storage';

export interface FileRecord {
  bytes: Uint8Array;
  modifiedAt: number;
}

/** A flat table of files by path. */
export interface FileTable {
  get(path: string): Promise<FileRecord | undefined>;
  set(path: string, record: FileRecord): Promise<void>;
  delete(paths: string[]): Promise<void>;
  pathsStartingWith(prefix: string): Promise<string[]>;
}

export const memoryTable = (disk: Map<string, FileRecord>): FileTable => ({
  get: async (path) => disk.get(path),
  set: async (path, record) => void disk.set(path, record),
  delete: async (paths) => paths.forEach((path) => disk.delete(path)),
  pathsStartingWith: async (prefix) => [...disk.keys()].filter((path) => path.startsWith(prefix)),
});

const encode = (content: string | Uint8Array): Uint8Array =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;

/** A file store over a table. A write larger than `freeBytes` fails as on a full disk. */
export function recordFiles(table: FileTable, freeBytes: () => number): FileStore {
  const readBytes = async (path: string): Promise<Uint8Array | undefined> =>
    (await table.get(path))?.bytes;

  async function writeAfter(path: string, kept: Uint8Array, added: Uint8Array): Promise<void> {
    if (added.length > freeBytes()) throw new Error('No space left on device');
    const bytes = new Uint8Array(kept.length + added.length);
    bytes.set(kept);
    bytes.set(added, kept.length);
    await table.set(path, { bytes, modifiedAt: Date.now() });
  }

  return {
    readBytes,
    async readText(path) {
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    write: (path, content) => writeAfter(path, new Uint8Array(), encode(content)),
    append: async (path, text) =>
      writeAfter(path, (await readBytes(path)) ?? new Uint8Array(), encode(text)),
    async move(from, to) {
      const record = await table.get(from);
      if (!record) throw new Error(`No such file: ${from}`);
      await table.set(to, record);
      await table.delete([from]);
    },
    remove: async (path) => table.delete([path, ...(await table.pathsStartingWith(`${path}/`))]),
    async list(folder) {
      const paths = await table.pathsStartingWith(`${folder}/`);
      const names = new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]));
      return Promise.all(
        [...names].map(async (name): Promise<FileEntry> => {
          const record = await table.get(`${folder}/${name}`);
          return {
            name,
            isFolder: !record,
            size: record?.bytes.length ?? 0,
            modifiedAt: record?.modifiedAt ?? 0,
          };
        }),
      );
    },
    freeBytes: async () => freeBytes(),
  };
}
