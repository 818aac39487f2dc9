import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import type { Bounds } from '@dustline/core/geo/bounds';
import { readNamed } from '../readSources';

// Field numbers and limits are those of fileformat.proto and osmformat.proto.
const HEADER = { type: 1, dataSize: 3 };
const HEADER_BLOCK = { box: 1, requiredFeature: 4, cutAt: 32 };
const READ_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const BLOB = { raw: 1, zlib: 3 };
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

interface Block {
  at: number;
  bytes: number;
  /** Its place among the blocks of all the extracts. */
  number: number;
}

/** Some of the data blocks of one file. */
export interface BlockBatch {
  path: string;
  blocks: Block[];
}

interface FileHeader {
  declaredBox?: Bounds;
  /** When the extract was cut, in Unix seconds, or 0 if it does not say. */
  cutAt: number;
}

export type ExtractFile = BlockBatch & FileHeader;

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

/** Refuses a file that would be misread. */
function readFileHeader(headerBlock: Uint8Array): FileHeader {
  const pbf = new PbfReader(headerBlock);
  const header: FileHeader = { cutAt: 0 };
  for (let field; (field = pbf.nextField());) {
    if (field === HEADER_BLOCK.requiredFeature) refuseUnlessRead(pbf.readString());
    if (field === HEADER_BLOCK.cutAt) header.cutAt = pbf.readVarint(true);
    if (field !== HEADER_BLOCK.box) continue;
    const sides: number[] = [];
    pbf.readMessage((side) => (sides[side - 1] = pbf.readSVarint() / 1e9), undefined);
    const [west, east, north, south] = sides;
    header.declaredBox = { south, west, north, east };
  }
  return header;
}

function withFile<T>(path: string, read: (file: number) => T): T {
  const file = openSync(path, 'r');
  try {
    return read(file);
  } finally {
    closeSync(file);
  }
}

function readAt(file: number, at: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  readSync(file, bytes, 0, length, at);
  return bytes;
}

/** Reads the header of an .osm.pbf file, and finds its data blocks without reading them. */
export const listBlocks = (path: string): ExtractFile =>
  withFile(path, (file) => {
    const extract: ExtractFile = { path, blocks: [], cutAt: 0 };
    const { size } = fstatSync(file);
    let end = 0;
    const skip = (length: number, limit: number): number => {
      if (length > limit) throw new Error('it is not in the OpenStreetMap PBF format');
      if (end + length > size) throw new Error('it is cut off, as after an unfinished download');
      return (end += length) - length;
    };
    while (end < size) {
      const headerSize = readAt(file, skip(4, 4), 4).readUInt32BE();
      const header = readHeader(readAt(file, skip(headerSize, MAX_HEADER_BYTES), headerSize));
      const [at, bytes] = [skip(header.dataSize, MAX_BLOB_BYTES), header.dataSize];
      if (header.type === 'OSMData') extract.blocks.push({ at, bytes, number: 0 });
      if (header.type === 'OSMHeader')
        Object.assign(extract, readFileHeader(unpack(readAt(file, at, bytes))));
    }
    return extract;
  });

/** Unpacks some blocks in turn. Any failure names their file. */
export const eachBlock = (
  { path, blocks }: BlockBatch,
  read: (content: Uint8Array, block: Block) => void,
): Promise<void> =>
  readNamed(path, () =>
    withFile(path, (file) => {
      for (const block of blocks) read(unpack(readAt(file, block.at, block.bytes)), block);
    }),
  );
