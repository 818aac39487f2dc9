import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import type { Bounds } from '@dustline/core/geo/bounds';

// Field numbers and limits are those of fileformat.proto and osmformat.proto.
const HEADER = { type: 1, dataSize: 3 };
const HEADER_BLOCK = { box: 1, requiredFeature: 4 };
const READ_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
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
  throw new Error('it is damaged, or compressed with something other than zlib');
}

function refuseUnlessRead(feature: string): void {
  if (feature === 'HistoricalInformation') {
    throw new Error('it is a history file, which also holds deleted roads. Use a current extract.');
  }
  if (!READ_FEATURES.includes(feature)) {
    throw new Error(`it needs the PBF feature "${feature}". Use a plain extract.`);
  }
}

/** Refuses a file that would be misread, and gives the box that it says it was cut to. */
export function readFileHeader(headerBlock: Uint8Array): Bounds | undefined {
  const pbf = new PbfReader(headerBlock);
  let box: Bounds | undefined;
  for (let field; (field = pbf.nextField());) {
    if (field === HEADER_BLOCK.requiredFeature) refuseUnlessRead(pbf.readString());
    if (field !== HEADER_BLOCK.box) continue;
    const sides: number[] = [];
    pbf.readMessage((side) => (sides[side - 1] = pbf.readSVarint() / 1e9), undefined);
    const [west, east, north, south] = sides;
    box = { south, west, north, east };
  }
  return box;
}

/** The unpacked blocks of an .osm.pbf file, one in memory at a time. */
export function* fileBlocks(path: string): Generator<[type: string, content: Uint8Array]> {
  const file = openSync(path, 'r');
  try {
    let bytesLeft = fstatSync(file).size;
    const take = (length: number, limit: number): Buffer => {
      if (length > limit) throw new Error('it is not in the OpenStreetMap PBF format');
      if (length > bytesLeft) throw new Error('it is cut off, as after an unfinished download');
      const bytes = Buffer.alloc(length);
      bytesLeft -= readSync(file, bytes);
      return bytes;
    };
    while (bytesLeft > 0) {
      const { type, dataSize } = readHeader(take(take(4, 4).readUInt32BE(), MAX_HEADER_BYTES));
      yield [type, unpack(take(dataSize, MAX_BLOB_BYTES))];
    }
  } finally {
    closeSync(file);
  }
}
