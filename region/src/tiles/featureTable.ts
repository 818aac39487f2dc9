import { open, writeFile } from 'node:fs/promises';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import type { LinePoint } from '@dustline/core/geo/point';
import { mercatorX, mercatorY, TILE_POINTS } from '@dustline/core/map/mercator';

/** Features lie on a Web Mercator grid this wide, whose step is under 4 cm. */
export const WORLD_UNITS = 2 ** 30;

export const unitsPerPoint = (zoom: number): number => WORLD_UNITS / 2 ** zoom / TILE_POINTS;

export type Box = [left: number, top: number, right: number, bottom: number];

export interface Feature<Kind extends string> {
  kind: Kind;
  minZoom: number;
  /** -1 in a tunnel and 1 on a bridge. */
  level: number;
  text: string;
  /** Rings or lines, each as x and y in turn, in world units. */
  parts: Int32Array[];
}

export function toWorld(line: readonly LinePoint[]): Int32Array {
  const part = new Int32Array(line.length * 2);
  line.forEach((point, i) => {
    part[i * 2] = mercatorX(point[1]) * WORLD_UNITS;
    part[i * 2 + 1] = mercatorY(point[0]) * WORLD_UNITS;
  });
  return part;
}

function boxOf(parts: Int32Array[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const part of parts) {
    for (let i = 0; i < part.length; i += 2) {
      left = Math.min(left, part[i]);
      right = Math.max(right, part[i]);
      top = Math.min(top, part[i + 1]);
      bottom = Math.max(bottom, part[i + 1]);
    }
  }
  return [left, top, right, bottom];
}

class IntList {
  private items = new Int32Array(1024);
  length = 0;

  append(values: ArrayLike<number>): void {
    if (this.length + values.length > this.items.length) {
      const grown = new Int32Array(Math.ceil((this.length + values.length) * 1.5));
      grown.set(this.items);
      this.items = grown;
    }
    this.items.set(values, this.length);
    this.length += values.length;
  }

  get values(): Int32Array {
    return this.items.subarray(0, this.length);
  }
}

const HEADER_INTS = 2;

/** Writes one buffer: two counts, each record's offset, the records, and an index of their boxes. */
export class FeatureWriter<Kind extends string> {
  private readonly offsets = new IntList();
  private readonly records = new IntList();
  private readonly boxes = new IntList();
  private readonly wordOffsets = new Map<string, number>();

  private addRun(run: ArrayLike<number>): void {
    this.records.append([run.length]);
    this.records.append(run);
  }

  /** Each kind and text is stored once, among the records. */
  private offsetOf(word: string): number {
    let offset = this.wordOffsets.get(word);
    if (offset === undefined) {
      offset = this.records.length;
      this.wordOffsets.set(word, offset);
      this.addRun(word.split('').map((unit) => unit.charCodeAt(0)));
    }
    return offset;
  }

  add({ kind, minZoom, level, text, parts }: Feature<Kind>): void {
    const head = [this.offsetOf(kind), this.offsetOf(text), minZoom, level, parts.length];
    this.offsets.append([this.records.length]);
    this.boxes.append(boxOf(parts));
    this.records.append(head);
    for (const part of parts) this.addRun(part);
  }

  async save(path: string): Promise<void> {
    const { offsets, records } = this;
    // The index must start on a multiple of 8 bytes.
    if ((offsets.length + records.length) % 2 === 1) records.append([0]);
    const sections: NodeJS.ArrayBufferView[] = [
      Int32Array.of(offsets.length, records.length),
      offsets.values,
      records.values,
    ];
    if (offsets.length > 0) {
      const index = new Flatbush(offsets.length, undefined, Int32Array);
      const boxes = this.boxes.values;
      for (let i = 0; i < boxes.length; i += 4)
        index.add(boxes[i], boxes[i + 1], boxes[i + 2], boxes[i + 3]);
      index.finish();
      sections.push(new Uint8Array(index.data));
    }
    await writeFile(path, sections);
  }
}

/** Loads a table into memory that all threads share. */
export async function loadFeatureTable(path: string): Promise<SharedArrayBuffer> {
  const file = await open(path);
  try {
    const table = new SharedArrayBuffer((await file.stat()).size);
    await file.read(new Uint8Array(table));
    return table;
  } finally {
    await file.close();
  }
}

/** Finds the features whose boxes meet a box, in the order in which they were added. */
export function featureSearch<Kind extends string>(
  table: SharedArrayBuffer,
): (box: Box) => Feature<Kind>[] {
  const [count, recordInts] = new Int32Array(table, 0, HEADER_INTS);
  if (count === 0) return () => [];
  const offsets = new Int32Array(table, HEADER_INTS * 4, count);
  const records = new Int32Array(table, offsets.byteOffset + offsets.byteLength, recordInts);
  const index = Flatbush.from(table, records.byteOffset + records.byteLength);

  const runAt = (offset: number): Int32Array =>
    records.subarray(offset + 1, offset + 1 + records[offset]);
  const words = new LRUCache<number, string>({
    max: 1000,
    memoMethod: (offset) => String.fromCharCode(...runAt(offset)),
  });

  function readFeature(id: number): Feature<Kind> {
    let next = offsets[id];
    const kind = words.memo(records[next++]) as Kind;
    const text = words.memo(records[next++]);
    const minZoom = records[next++];
    const level = records[next++];
    const parts: Int32Array[] = [];
    for (let left = records[next++]; left > 0; left--, next += 1 + records[next])
      parts.push(runAt(next));
    return { kind, text, minZoom, level, parts };
  }
  return (box) => Array.from(Int32Array.from(index.search(...box)).sort(), readFeature);
}
