import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';
import { Refusal } from '../api/errors';
import { checkGpxLimit, CUT_OFF, notValid } from '../gpx/limits';
import { BLOCK_BYTES, blocksOf, type ByteSource } from './bytes';

/** Few enough that even a zip bomb makes only a few megabytes of them. */
const PACKED_BYTES = 4096;
/** Tracks pack to about a tenth. */
const MAX_GROWTH = { times: 200, fromBytes: 1e6 };
const TRACK_FILE = /(?:^|[/\\])(?!\._)([^/\\]+\.(?:gpx|kml))$/i;

export interface ZipEntry {
  name: string;
  /** To be read to its end before the next entry. */
  blocks: Generator<Uint8Array, void>;
}

interface Unpacking {
  name: string;
  parts: Uint8Array[];
  ended: boolean;
}

export const isZip = (source: ByteSource): boolean =>
  source.size >= 4 && ['80,75,3,4', '80,75,5,6'].includes(source.read(0, 4).join());

/** Unpacks the GPX and KML files in a zip as they are read. It gives nothing as a chance to pause. */
export function* zipEntries(source: ByteSource): Generator<ZipEntry | undefined, void> {
  const waiting: Unpacking[] = [];
  const count = { entries: 0, trackFiles: 0, packed: 0, declared: 0, unpacked: 0 };

  function take(file: UnzipFile): void {
    count.entries++;
    const name = TRACK_FILE.exec(file.name)?.[1];
    if (!name) return;
    count.trackFiles++;
    checkGpxLimit('unpackedBytes', (count.declared += file.originalSize ?? 0));
    const entry: Unpacking = { name, parts: [], ended: false };
    waiting.push(entry);
    file.ondata = (error, part, isLast) => {
      if (error) throw error;
      count.unpacked += part.length;
      entry.parts.push(part);
      entry.ended = isLast;
    };
    file.start();
  }
  const unzip = new Unzip(take);
  unzip.register(UnzipInflate);
  const packed = blocksOf(source, PACKED_BYTES);

  /** Says whether there was more. */
  function unpackMore(): boolean {
    const block = packed.next().value;
    if (!block) return false;
    count.packed += block.length;
    const isLast = count.packed >= source.size;
    try {
      unzip.push(block, isLast);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw notValid('zip', 'It is cut off, damaged or locked with a password.');
    }
    checkGpxLimit('entries', count.entries);
    checkGpxLimit('unpackedBytes', count.unpacked);
    if (count.unpacked > MAX_GROWTH.fromBytes + MAX_GROWTH.times * count.packed)
      throw notValid('zip', 'It unpacks to far more than tracks would.');
    return true;
  }

  function* blocksIn(entry: Unpacking): Generator<Uint8Array, void> {
    const block = new Uint8Array(BLOCK_BYTES);
    let filled = 0;
    while (entry.parts.length > 0 || !entry.ended) {
      const part = entry.parts.shift();
      if (!part && !unpackMore()) throw notValid('zip', CUT_OFF);
      if (!part) continue;
      const fitting = part.subarray(0, BLOCK_BYTES - filled);
      if (fitting.length < part.length) entry.parts.unshift(part.subarray(fitting.length));
      block.set(fitting, filled);
      filled = (filled + fitting.length) % BLOCK_BYTES;
      if (filled === 0 && fitting.length > 0) yield block;
    }
    yield block.subarray(0, filled);
  }

  while (waiting.length > 0 || unpackMore()) {
    const entry = waiting.shift();
    yield entry && { name: entry.name, blocks: blocksIn(entry) };
  }
  if (count.trackFiles === 0)
    throw new Refusal('invalid_input', 'This zip holds no GPX or KML file');
}
