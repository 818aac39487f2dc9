import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import type { Bounds } from '@dustline/core/geo/bounds';

// Field numbers and limits are those of fileformat.proto and osmformat.proto.
const HEADER = { type: 1, dataSize: 3 };
const HEADER_BLOCK = { box: 1 };
const BLOB = { raw: 1, zlib: 3 };
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

function readHeader(bytes: Uint8Array): { type: string; dataSize: number } {
  const header = { type: '', dataSize: 0 };
  const pbf = new PbfReader(bytes);
  for (let field; (field = pbf.nextField());) {
    if (field === HEADER.type) header.type = pbf.readString();
    else if (field === HEADER.dataSize) header.dataSize = pbf.readVarint();
  }
  return header;
}

function unpack(blob: Uint8Array): Uint8Array {
  const pbf = new PbfReader(blob);
  for (let field; (field = pbf.nextField());) {
    if (field === BLOB.raw) return pbf.readBytes();
    if (field === BLOB.zlib) {
      return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_BYTES, chunkSize: 1 << 18 });
    }
  }
  throw new Error('it is compressed with something other than zlib');
}

/** The box that a file's header says it was cut to. */
export function readBox(headerBlock: Uint8Array): Bounds | undefined {
  const pbf = new PbfReader(headerBlock);
  for (let field; (field = pbf.nextField());) {
    if (field !== HEADER_BLOCK.box) continue;
    const sides: number[] = [];
    pbf.readMessage((side) => (sides[side - 1] = pbf.readSVarint() / 1e9), undefined);
    const [west, east, north, south] = sides;
    return { south, west, north, east };
  }
  return undefined;
}

/** The unpacked blocks of an .osm.pbf file, one in memory at a time. */
export async function* fileBlocks(
  path: string,
): AsyncGenerator<[type: string, content: Uint8Array]> {
  const file = await open(path);
  try {
    let bytesLeft = (await file.stat()).size;
    const take = async (length: number, limit: number): Promise<Buffer> => {
      if (length > limit) throw new Error('it is not in the OpenStreetMap PBF format');
      if (length > bytesLeft) throw new Error('it is cut off, as after an unfinished download');
      bytesLeft -= length;
      return (await file.read(Buffer.alloc(length), 0, length)).buffer;
    };
    while (bytesLeft > 0) {
      const headerSize = (await take(4, 4)).readUInt32BE();
      const { type, dataSize } = readHeader(await take(headerSize, MAX_HEADER_BYTES));
      const blob = await take(dataSize, MAX_BLOB_BYTES);
      yield [type, unpack(blob)];
    }
  } finally {
    await file.close();
  }
}
