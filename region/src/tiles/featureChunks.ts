import { PbfReader, PbfWriter } from 'pbf';
import { boxOf, newPart, type Box, type Feature } from './featureTable';

/*
 * A chunk is a few kilobytes of features that lie close together: their kinds and texts once each,
 * and then the features. All numbers are varints, and coordinates are the steps from one to the
 * next. A feature begins with its length, zoom and box, so that a tile can pass it over unread.
 */

const CHUNK_BYTES = 3000;

export class ChunkWriter {
  readonly box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  private readonly records = new PbfWriter(new Uint8Array(CHUNK_BYTES + 1000));
  private readonly words = new Map<string, number>();
  private left = 0;
  private top = 0;

  /** Coordinates lose their lowest `shift` bits. */
  constructor(private readonly shift: number) {}

  get isFull(): boolean {
    return this.records.pos >= CHUNK_BYTES;
  }

  add({ kind, text, minZoom, level, parts }: Feature<string>): void {
    const { records: pbf, shift, box } = this;
    const [left, top, right, bottom] = boxOf(parts);
    box[0] = Math.min(box[0], (left >> shift) << shift);
    box[1] = Math.min(box[1], (top >> shift) << shift);
    box[2] = Math.max(box[2], right);
    box[3] = Math.max(box[3], bottom);
    pbf.writeRawMessage(() => {
      let x = left >> shift;
      let y = top >> shift;
      pbf.writeSVarint(x - this.left);
      pbf.writeSVarint(y - this.top);
      this.left = x;
      this.top = y;
      pbf.writeVarint((right >> shift) - x);
      pbf.writeVarint((bottom >> shift) - y);
      pbf.writeVarint(minZoom);
      pbf.writeVarint(this.numberOf(kind));
      pbf.writeVarint(this.numberOf(text));
      pbf.writeSVarint(level);
      for (const part of parts) {
        pbf.writeVarint(part.length / 2);
        for (let i = 0; i < part.length; i += 2) {
          pbf.writeSVarint(-x + (x = part[i] >> shift));
          pbf.writeSVarint(-y + (y = part[i + 1] >> shift));
        }
      }
    }, undefined);
  }

  finish(): Uint8Array {
    const head = new PbfWriter();
    head.writeVarint(this.shift);
    head.writeString(JSON.stringify([...this.words.keys()]));
    return Buffer.concat([head.finish(), this.records.finish()]);
  }

  private numberOf(word: string): number {
    return this.words.get(word) ?? this.words.set(word, this.words.size).size - 1;
  }
}

/** Adds to `found` the features of a chunk that show at a zoom, and whose boxes meet a box. */
export function readChunk<Kind extends string>(
  chunk: Uint8Array,
  zoom: number,
  box: Box,
  found: Feature<Kind>[],
): void {
  const pbf = new PbfReader(chunk);
  const shift = pbf.readVarint();
  const words: Kind[] = JSON.parse(pbf.readString());
  for (let left = 0, top = 0, end = 0; pbf.pos < chunk.length; pbf.pos = end) {
    end = pbf.readVarint() + pbf.pos;
    left += pbf.readSVarint();
    top += pbf.readSVarint();
    if (left << shift > box[2] || top << shift > box[3]) continue;
    if ((left + pbf.readVarint()) << shift < box[0]) continue;
    if ((top + pbf.readVarint()) << shift < box[1]) continue;
    const minZoom = pbf.readVarint();
    if (minZoom > zoom) continue;
    const kind = words[pbf.readVarint()];
    const text = words[pbf.readVarint()];
    const level = pbf.readSVarint();
    const parts: Int32Array[] = [];
    for (let x = left, y = top; pbf.pos < end;) {
      const part = newPart(2 * pbf.readVarint());
      for (let i = 0; i < part.length; i += 2) {
        part[i] = (x += pbf.readSVarint()) << shift;
        part[i + 1] = (y += pbf.readSVarint()) << shift;
      }
      parts.push(part);
    }
    found.push({ kind, text, minZoom, level, parts });
  }
}
