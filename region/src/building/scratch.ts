import { openSync, readSync, writeSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';

/** A file where the threads of a build leave for each other what would not fit in memory. */
export interface Scratch {
  file: number;
  /** Shared between threads, so that each can take the next free bytes. */
  end: BigInt64Array;
}

export type Span = [at: number, bytes: number];

export const openScratch = (path: string): Scratch => ({
  file: openSync(path, 'w+'),
  end: new BigInt64Array(new SharedArrayBuffer(BigInt64Array.BYTES_PER_ELEMENT)),
});

export const bytesIn = (spans: Span[]): number => spans.reduce((sum, [, bytes]) => sum + bytes, 0);

export function writeAt(file: number, content: Uint8Array, at: number): void {
  for (let done = 0; done < content.length;)
    done += writeSync(file, content, done, content.length - done, at + done);
}

export function spill({ file, end }: Scratch, content: Uint8Array): Span {
  const at = Number(Atomics.add(end, 0, BigInt(content.length)));
  writeAt(file, content, at);
  return [at, content.length];
}

/** Spills many small parts in one write. */
export function spillEach(scratch: Scratch, parts: Uint8Array[]): Span[] {
  let [end] = spill(scratch, Buffer.concat(parts));
  return parts.map(({ length }) => [(end += length) - length, length]);
}

/** The bytes of some spans, end to end. */
export function readSpans({ file }: Scratch, spans: Span[]): Uint8Array<ArrayBuffer> {
  const content = new Uint8Array(bytesIn(spans));
  let filled = 0;
  for (const [at, bytes] of spans) filled += readSync(file, content, filled, bytes, at);
  return content;
}

export const spillValue = (scratch: Scratch, value: unknown): Span =>
  spill(scratch, serialize(value));

export const readValue = <T>(scratch: Scratch, span: Span): T =>
  deserialize(readSpans(scratch, [span]));

/** Numbers that pass to other threads without a copy. */
export const sharedNumbers = (length: number): Float64Array =>
  new Float64Array(new SharedArrayBuffer(length * Float64Array.BYTES_PER_ELEMENT));
