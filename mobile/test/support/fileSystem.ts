import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system on real files, under a folder with a space in its name, as on iOS.
const root = fs.mkdtempSync(join(tmpdir(), 'phone files '));

class Entry {
  path: string;
  constructor(base: string | Entry, ...names: string[]) {
    this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }
  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get exists() {
    return !!this.stats?.isFile();
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  get lastModified() {
    return this.stats?.mtimeMs ?? null;
  }
  text = () => fs.promises.readFile(this.path, 'utf8');
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  open() {
    const bytes = fs.readFileSync(this.path);
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.subarray(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
  move = (to: File) => fs.promises.rename(this.path, to.path);
  write(content: string | Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
}

export class Directory extends Entry {
  get exists() {
    return !!this.stats?.isDirectory();
  }
  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
    return this;
  }
}

export const readDirectoryAsync = async (uri: string) => fs.readdirSync(fileURLToPath(uri));

export async function getInfoAsync(uri: string) {
  const { exists, size, lastModified } = new File(uri);
  return { exists, size, modificationTime: lastModified! / 1000 };
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory(pathToFileURL(root).href, 'Documents').create(),
  cache: new Directory(pathToFileURL(root).href, 'Caches').create(),
  availableDiskSpace: 8e9,
  info: (uri: string) => ({
    exists: fs.existsSync(fileURLToPath(uri)),
    isDirectory: new Directory(uri).exists,
  }),
};
