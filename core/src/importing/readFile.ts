/// <reference path="./html-encoding-sniffer.d.ts" />
import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';
import { Refusal } from '../api/errors';
import { checkGpxLimit, GPX_LIMITS, notValid } from '../gpx/limits';
import { readGpx, type Batch, type GpxLine } from '../gpx/read';
import { blocksOf, type ByteSource } from './bytes';
import { readKml } from './kml';
import { isZip, zipEntries, type ZipEntry } from './zip';

export interface FileLine extends GpxLine {
  /** Such as "2/3", where a track was too long to be one route. */
  part?: string;
}

export interface FileBatch extends Batch {
  lines: FileLine[];
  /** The file inside a zip that it comes from. */
  entry?: Pick<ZipEntry, 'name'>;
  /** So far, and unpacked. */
  bytesRead: number;
  pointsRead: number;
}

/** Cuts a line into equal parts that each fit one import. Each starts where the last ends. */
function partsOf(line: GpxLine): FileLine[] {
  const steps = line.points.length - 1;
  const count = Math.ceil(steps / (GPX_LIMITS.points - 1));
  if (count < 2) return [line];
  return Array.from({ length: count }, (_, i) => {
    const [first, last] = [i, i + 1].map((joint) => Math.round((steps * joint) / count));
    return {
      ...line,
      part: `${i + 1}/${count}`,
      points: line.points.slice(first, last + 1),
      segmentStarts: new Set([...line.segmentStarts].map((start) => start - first)),
      routePoints: line.routePoints
        .filter(({ index }) => index >= first && index <= last)
        .map(({ index, name }) => ({ index: index - first, name })),
      ownWaypoints: [],
    };
  });
}

function* readXml(blocks: ZipEntry['blocks'], linesOnly: boolean): Generator<Batch, void> {
  const firstBlock = blocks.next().value ?? new Uint8Array();
  const encoding = sniffEncoding(firstBlock, { xml: true });
  if (encoding === 'replacement') throw notValid('GPX', 'Save it again as UTF-8.');
  const decoder = new TextDecoder(encoding);
  const start = decoder.decode(firstBlock, { stream: true });
  function* texts(): Generator<string> {
    yield start;
    for (const block of blocks) yield decoder.decode(block, { stream: true });
    yield decoder.decode();
  }
  const read = /<(?:\w{1,40}:)?(gpx|kml)[\s>]/.exec(start)?.[1] === 'kml' ? readKml : readGpx;
  yield* read(texts(), linesOnly);
}

/**
 * Reads GPX, KML, KMZ or a zip of them. The content decides which, since names get lost in mail.
 * It gives nothing as a chance to pause.
 */
export function* readFile(
  source: ByteSource,
  linesOnly = false,
): Generator<FileBatch | undefined, void> {
  checkGpxLimit('bytes', source.size);
  let [bytesRead, pointsRead] = [0, 0];
  function* counted(blocks: Iterable<Uint8Array>): ZipEntry['blocks'] {
    for (const block of blocks) {
      bytesRead += block.length;
      yield block;
    }
  }
  function* batchesOf(entry?: ZipEntry): Generator<FileBatch, void> {
    for (const batch of readXml(counted(entry?.blocks ?? blocksOf(source)), linesOnly)) {
      for (const { points } of batch.lines) checkGpxLimit('points', (pointsRead += points.length));
      yield { ...batch, lines: batch.lines.flatMap(partsOf), entry, bytesRead, pointsRead };
    }
  }

  if (!isZip(source)) return yield* batchesOf();
  for (const entry of zipEntries(source)) {
    yield;
    try {
      if (entry) yield* batchesOf(entry);
    } catch (error) {
      if (error instanceof Refusal && /^Not a valid (GPX|KML)/.test(error.message))
        error.message += `\nThis is “${entry?.name}”, inside the zip.`;
      throw error;
    }
  }
}
