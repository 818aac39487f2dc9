import { asciiJson } from '@dustline/core/text/asciiJson';
import { phone } from '../platform/phone';
import { currentRider } from '../stores/sessionStore';
import { createSerialQueue } from '../utils/serialQueue';

const FORMAT = 1;

/** One JSON value on the phone. */
export interface Stored<Value> {
  load(): Promise<Value | undefined>;
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

const encode = (value: unknown): string => JSON.stringify({ format: FORMAT, value });

function decode<Value>(text: string | null | undefined): Value | undefined {
  if (!text) return undefined;
  const { format, value } = JSON.parse(text) as { format: number; value: Value };
  if (format !== FORMAT) throw new Error(`Stored format ${format} needs a newer Dustline.`);
  return value;
}

const riderFolder = (riderId: string): string => `riders/${riderId}`;

/** Where a rider's files and keys live, apart from every other account's. */
export const riderPath = (name: string, riderId = currentRider().id): string =>
  `${riderFolder(riderId)}/${name}`;

/** The ids of the riders who have kept something on this phone. */
export async function storedRiderIds(): Promise<string[]> {
  const keys = await phone().keyValues.getAllKeys();
  return [...new Set(keys.flatMap((key) => /^riders\/([^/]+)\//.exec(key)?.[1] ?? []))];
}

export async function eraseRider(riderId: string): Promise<void> {
  const { files, keyValues } = phone();
  await files.remove(riderFolder(riderId));
  for (const key of await keyValues.getAllKeys()) {
    if (key.startsWith(riderFolder(riderId))) await keyValues.removeItem(key);
  }
}

/** A small value. */
export const storedValue = <Value>(key: string): Stored<Value> => ({
  load: async () => decode<Value>(await phone().keyValues.getItem(key)),
  save: (value) => phone().keyValues.setItem(key, encode(value)),
  remove: () => phone().keyValues.removeItem(key),
});

const inTurn = createSerialQueue();

/**
 * A value of any size, kept as numbered files in `folder`. A save is written aside and renamed to
 * the next number before the old one goes, so a kill at any moment leaves a whole version.
 */
export function storedDocument<Value>(folder: string): Stored<Value> {
  const { files } = phone();
  const fileOf = (revision: number): string => `${folder}/${revision}.json`;
  const revisions = async (): Promise<number[]> =>
    (await files.list(folder)).map(({ name }) => parseInt(name, 10)).filter(Number.isInteger);
  return {
    load: () =>
      inTurn(async () =>
        decode<Value>(await files.readText(fileOf(Math.max(0, ...(await revisions()))))),
      ),
    save: (value) =>
      inTurn(async () => {
        const old = await revisions();
        await files.write(`${folder}/next`, encode(value));
        await files.move(`${folder}/next`, fileOf(Math.max(0, ...old) + 1));
        for (const revision of old) await files.remove(fileOf(revision));
      }),
    remove: () => inTurn(() => files.remove(folder)),
  };
}

/** A value that is written once, and that nothing refers to until the write has finished. */
export const storedFile = <Value>(path: string): Stored<Value> => ({
  load: async () => decode<Value>(await phone().files.readText(path)),
  save: (value) => phone().files.write(path, encode(value)),
  remove: () => phone().files.remove(path),
});

interface StoredLog<Value> {
  load(): Promise<Value[]>;
  append(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Values added one to a line. A line that a kill cut short is passed over, and harms no other. */
export const storedLog = <Value>(path: string): StoredLog<Value> => ({
  async load() {
    const lines = ((await phone().files.readText(path)) ?? '').split('\n').filter(Boolean);
    return lines.flatMap((line) => {
      try {
        return [decode<Value>(line) as Value];
      } catch (error) {
        if (error instanceof SyntaxError) return [];
        throw error;
      }
    });
  },
  // iOS will not read a file as text if it holds half of a character.
  append: (value) => phone().files.append(path, `\n${asciiJson(encode(value))}`),
  remove: () => phone().files.remove(path),
});
