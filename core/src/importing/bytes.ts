/** A file that is read a block at a time, and may be read again. */
export interface ByteSource {
  size: number;
  read(start: number, length: number): Uint8Array;
}

export const BLOCK_BYTES = 32_768;

export const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: (start, length) => bytes.subarray(start, start + length),
});

export function* blocksOf(source: ByteSource, length = BLOCK_BYTES): Generator<Uint8Array, void> {
  for (let start = 0; start < source.size; start += length)
    yield source.read(start, Math.min(length, source.size - start));
}
