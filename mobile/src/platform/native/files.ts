import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { SECOND_MS } from '@dustline/core/time';
import type { FileEntry, FileStore } from '../storage';

const LEAST_FREE_BYTES = 1_000_000;

const fileAt = (path: string): File => new File(Paths.document, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, path);

function writableFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** A folder as react-native-maps needs it: no scheme and no escapes. */
export const plainPathOf = (folder: string): string =>
  decodeURIComponent(folderAt(folder).uri.replace(/^file:\/\/|\/$/g, ''));

async function entryIn(folderUri: string, name: string): Promise<FileEntry[]> {
  const uri = `${folderUri}/${encodeURIComponent(name)}`;
  if (Paths.info(uri).isDirectory) return [{ name, isFolder: true, size: 0, modifiedAt: 0 }];
  const info = await getInfoAsync(uri);
  if (!info.exists) return [];
  const modifiedAt = Math.round(info.modificationTime * SECOND_MS);
  return [{ name, isFolder: false, size: info.size, modifiedAt }];
}

export const nativeFiles: FileStore = {
  async readBytes(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : undefined;
  },
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : undefined;
  },
  write: async (path, content) => writableFileAt(path).write(content),
  async append(path, text) {
    // On iOS a failed append raises a native exception, which would end the app.
    if (Paths.availableDiskSpace < LEAST_FREE_BYTES + text.length)
      throw new Error('No space left on device');
    writableFileAt(path).write(text, { append: true });
  },
  move: async (from, to) => fileAt(from).move(writableFileAt(to), { overwrite: true }),
  async remove(path) {
    const { exists, isDirectory } = Paths.info(fileAt(path).uri);
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },
  async list(path) {
    const folder = folderAt(path);
    if (!folder.exists) return [];
    // `Directory.list` parses two URLs for each file on this thread: seconds for a pack of tiles.
    const uri = folder.uri.replace(/\/$/, '');
    const names = await readDirectoryAsync(uri);
    return (await Promise.all(names.map((name) => entryIn(uri, name)))).flat();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
