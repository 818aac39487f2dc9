import { KeyedQueue } from '@dustline/core/queue';
import { asciiJson } from '@dustline/core/text/asciiJson';
import type { Phone } from '../../platform/phone';
import { finishInSlices } from '../runtime/inSlices';
import type { Pauses } from '../runtime/runtime.service';
import { decode, encode, encodeInSteps, type Migrations } from './formats';
import { MEDIA, type Medium } from './media';

interface DocumentKind<Value> {
  medium?: keyof typeof MEDIA;
  migrations?: Migrations;
  /** Joins a value that can be read again with what was saved meanwhile, which otherwise wins. */
  merge?(recovered: Value, meanwhile: Value): Value;
}

interface Stored {
  remove(): Promise<void>;
  /** The last load could not read all of it, so what it seems to lack must not be tidied away. */
  isDamaged(): boolean;
}

/**
 * One JSON value. One that cannot be read stays as it is, and a spare takes its place. Only a
 * `file` has no spare, and rejects.
 */
export interface Document<Value> extends Stored {
  load(): Promise<Value | undefined>;
  /** With `pauses`, a long value is written out in slices, and must not change meanwhile. */
  save(value: Value, pauses?: Pauses): Promise<void>;
}

/** Values added one to a line. A line that is cut short or of a later format is passed over. */
export interface Log<Value> extends Stored {
  load(): Promise<Value[]>;
  append(values: Value[]): Promise<void>;
}

export interface Storage {
  document<Value>(name: string, kind?: DocumentKind<Value>): Document<Value>;
  /** The lines of a `bare` log do not each say their format. */
  log<Value>(name: string, kind?: { migrations?: Migrations; bare?: boolean }): Log<Value>;
  /** Where a name lies in the phone's files. */
  pathOf(name: string): string;
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, readable or not. */
  erase(name: string): Promise<void>;
  /** Waits for the writes under way and drops later ones, which could outlive a deleted account. */
  close(): Promise<void>;
}

export interface PhoneStorage extends Storage {
  ofRider(riderId: string): Storage;
  /** The riders who have kept something on this phone. */
  riderIds(): Promise<string[]>;
  eraseRider(riderId: string): Promise<void>;
}

export function createStorage(phone: Phone): PhoneStorage {
  const { files, keyValues } = phone;
  const queue = new KeyedQueue();
  /** By path, for whatever has been loaded. */
  const damaged = new Map<string, boolean>();

  function noteLoad(path: string, fault?: unknown): void {
    if (fault && !damaged.get(path)) phone.reportError(fault);
    damaged.set(path, !!fault);
  }

  function storageAt(root: string): Storage {
    let closed = false;
    const change = async (path: string, work: () => Promise<unknown>): Promise<void> => {
      if (!closed) await queue.enqueue(path, work);
    };

    function document<Value>(
      name: string,
      { medium = 'folder', migrations = [], merge }: DocumentKind<Value> = {},
    ): Document<Value> {
      const path = root + name;
      const [main, spare] = [path, `${root}spare/${name}`].map((at) => MEDIA[medium](phone, at));

      async function read(from: Medium): Promise<Value | undefined> {
        const text = await from.read();
        return text ? decode<Value>(text, migrations) : undefined;
      }

      async function load(): Promise<Value | undefined> {
        let fault: unknown;
        const recovered = await read(main).catch((error) => void (fault = error));
        noteLoad(path, fault);
        const meanwhile = await read(spare).catch(() => undefined);
        if (fault || meanwhile === undefined) return meanwhile ?? recovered;
        const value = recovered && merge ? merge(recovered, meanwhile) : meanwhile;
        // While the spare is there it must be the newer, so a failure keeps it in use.
        await main
          .write(encode(value, migrations))
          .then(spare.remove)
          .catch((error) => noteLoad(path, error));
        return value;
      }

      async function inUse(): Promise<Medium> {
        if (medium !== 'file' && !damaged.has(path)) await load();
        return damaged.get(path) ? spare : main;
      }

      async function write(value: Value, pauses?: Pauses): Promise<void> {
        const to = await inUse();
        await to.write(
          pauses
            ? await finishInSlices(pauses, encodeInSteps(value, migrations))
            : encode(value, migrations),
        );
      }

      return {
        load: () => queue.enqueue(path, medium === 'file' ? () => read(main) : load),
        save: (value, pauses) => change(path, () => write(value, pauses)),
        remove: () => change(path, async () => (await inUse()).remove()),
        isDamaged: () => !!damaged.get(path),
      };
    }

    const log: Storage['log'] = (name, { migrations = [], bare } = {}) => {
      const path = root + name;
      // iOS will not read a file as text if it holds half of a character.
      const lineOf = (value: unknown): string =>
        `\n${asciiJson(bare ? JSON.stringify(value) : encode(value, migrations))}`;
      return {
        async load() {
          const text = (await queue.enqueue(path, () => files.readText(path))) ?? '';
          let fault: unknown;
          const values = text.split('\n').flatMap((line) => {
            try {
              return line ? [bare ? JSON.parse(line) : decode(line, migrations)] : [];
            } catch (error) {
              if (!(error instanceof SyntaxError)) fault = error;
              return [];
            }
          });
          noteLoad(path, fault);
          return values;
        },
        append: (values) => change(path, () => files.append(path, values.map(lineOf).join(''))),
        remove: () => change(path, async () => damaged.get(path) || files.remove(path)),
        isDamaged: () => !!damaged.get(path),
      };
    };

    return {
      document,
      log,
      pathOf: (name) => root + name,
      list: async (folder) => (await files.list(root + folder)).map(({ name }) => name),
      erase: (name) => change(root + name, () => files.remove(root + name)),
      close() {
        closed = true;
        return queue.drained();
      },
    };
  }

  return {
    ...storageAt(''),
    ofRider: (riderId) => storageAt(`riders/${riderId}/`),
    async riderIds() {
      const keys = await keyValues.getAllKeys();
      return [...new Set(keys.flatMap((key) => /^riders\/([^/]+)\//.exec(key)?.[1] ?? []))];
    },
    async eraseRider(riderId) {
      await files.remove(`riders/${riderId}`);
      for (const key of await keyValues.getAllKeys()) {
        if (key.startsWith(`riders/${riderId}/`)) await keyValues.removeItem(key);
      }
    },
  };
}
