import type { ByteSource } from '@dustline/core/importing/bytes';

export interface FileEntry {
  name: string;
  isFolder: boolean;
  /** Bytes; 0 for a folder. */
  size: number;
  modifiedAt: number;
}

/** The app's private files. Paths are relative and use `/`; writing creates missing folders. */
export interface FileStore {
  readBytes(path: string): Promise<Uint8Array | undefined>;
  readText(path: string): Promise<string | undefined>;
  /** Not atomic: a kill can leave part of the content. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  append(path: string, text: string): Promise<void>;
  /** Moves a file. Atomic only when nothing is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** What a folder holds directly; nothing, if it is not there. */
  list(folder: string): Promise<FileEntry[]>;
  freeBytes(): Promise<number>;
}

/** Small values only: Android allows 2 MB a row. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TokenVault {
  /** Rejects when the vault cannot be opened, which does not mean that it is empty. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface OpenFile extends ByteSource {
  close(): void;
}

export interface IncomingFile {
  name: string;
  size: number;
  /** Only once: closing removes any copy that was made for the app. */
  open(): Promise<OpenFile>;
}

/** Files and text that pass between Dustline and other apps. */
export interface Exchange {
  /** Resolves to nothing when the rider cancels. */
  pickFile(): Promise<IncomingFile | undefined>;
  /** Reports each file that another app opens in Dustline once, even one from before the call. */
  onFileOpened(listener: (file: IncomingFile) => void): () => void;
  /** `name` is a safe file name with its extension. */
  shareFile(name: string, content: string | Uint8Array, type: 'gpx' | 'zip' | 'csv'): Promise<void>;
  /** Removes the copies that sharing left on the phone. */
  forgetSharedFiles(): Promise<void>;
  shareText(text: string): Promise<void>;
}
