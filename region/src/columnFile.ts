import { open, writeFile } from 'node:fs/promises';

const TYPES = { Uint8Array, Uint16Array, Int32Array, Uint32Array, Float32Array, Float64Array };
/** Node reads and writes less than 2 GiB at a time. */
const PIECE_BYTES = 2 ** 28;
const LENGTH_BYTES = 4;

type TypeName = keyof typeof TYPES;
export type Column = (typeof TYPES)[TypeName]['prototype'];
type ColumnSet<T> = Record<keyof T, Column>;
type Layout = [name: string, type: TypeName, bytes: number][];

function* piecesOf({ buffer, byteOffset, byteLength }: Column): Generator<Uint8Array> {
  for (let at = 0; at < byteLength; at += PIECE_BYTES)
    yield new Uint8Array(buffer, byteOffset + at, Math.min(PIECE_BYTES, byteLength - at));
}

/** Writes the length of a JSON list of the columns, that list, and the columns end to end. */
export async function writeColumns<T extends ColumnSet<T>>(path: string, set: T): Promise<void> {
  const columns = Object.entries<Column>(set);
  const layout = Buffer.from(
    JSON.stringify(
      columns.map(([name, column]) => [name, column[Symbol.toStringTag], column.byteLength]),
    ),
  );
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32LE(layout.length);
  await writeFile(path, [
    length,
    layout,
    ...columns.flatMap(([, column]) => [...piecesOf(column)]),
  ]);
}

/** Reads each column into memory of its own, which passes to other threads without a copy. */
export async function readColumns<T extends ColumnSet<T>>(path: string): Promise<T> {
  const file = await open(path);
  let position = 0;
  async function fillNext<C extends Column>(column: C): Promise<C> {
    const reads = Array.from(piecesOf(column), (piece) => {
      position += piece.length;
      return file.read(piece, 0, piece.length, position - piece.length);
    });
    await Promise.all(reads);
    return column;
  }
  try {
    const length = (await fillNext(Buffer.alloc(LENGTH_BYTES))).readUInt32LE();
    const layout: Layout = JSON.parse((await fillNext(Buffer.alloc(length))).toString());
    const columns = layout.map(async ([name, type, bytes]) => {
      const Type = TYPES[type] as new (memory: ArrayBufferLike) => Column;
      return [name, await fillNext(new Type(new SharedArrayBuffer(bytes)))];
    });
    return Object.fromEntries(await Promise.all(columns));
  } finally {
    await file.close();
  }
}
