import type { RasterKind } from './rasterStore';

/** Part of the way from `a` to `b`, or whichever of them is known. */
export const between = (a: number, b: number, fraction: number): number =>
  Number.isNaN(a) ? b : Number.isNaN(b) ? a : a + (b - a) * fraction;

export const HEIGHTS: RasterKind<Float32Array> = {
  name: 'terrain',
  createCells: (length) => new Float32Array(length),
  merge: (a, b, c, d) => between(between(a, b, 0.5), between(c, d, 0.5), 0.5),
};

/** The mean of four pixels' first bytes and of their third, in one sum. */
function meanOfAlternateBytes(a: number, b: number, c: number, d: number): number {
  const mask = 0x00ff00ff;
  return (((a & mask) + (b & mask) + (c & mask) + (d & mask) + 0x00020002) >>> 2) & mask;
}

/** Colours are premultiplied by their alpha, so that no-data blends in as nothing, not as black. */
export const PIXELS: RasterKind<Uint32Array> = {
  name: 'imagery',
  createCells: (length) => new Uint32Array(length),
  merge: (a, b, c, d) =>
    meanOfAlternateBytes(a, b, c, d) |
    (meanOfAlternateBytes(a >>> 8, b >>> 8, c >>> 8, d >>> 8) << 8),
};
