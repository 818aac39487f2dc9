import type { RasterKind } from './rasterStore';

const ALTERNATE_BYTES = 0x00ff00ff;

/** Part of the way from `a` to `b`, or whichever of them is known. */
export const between = (a: number, b: number, fraction: number): number =>
  Number.isNaN(a) ? b : Number.isNaN(b) ? a : a + (b - a) * fraction;

export const HEIGHTS: RasterKind<Float32Array> = {
  name: 'terrain',
  createCells: (length) => new Float32Array(length),
  merge: (a, b, c, d) => between(between(a, b, 0.5), between(c, d, 0.5), 0.5),
};

/** Colours are premultiplied by their alpha, so that no-data blends in as nothing, not as black. */
export const PIXELS: RasterKind<Uint32Array> = {
  name: 'imagery',
  createCells: (length) => new Uint32Array(length),
  merge(a, b, c, d) {
    const mean = (shift: number): number => {
      const pair = (pixel: number): number => (pixel >>> shift) & ALTERNATE_BYTES;
      const sum = pair(a) + pair(b) + pair(c) + pair(d) + 0x00020002;
      return ((sum >>> 2) & ALTERNATE_BYTES) << shift;
    };
    return mean(0) | mean(8);
  },
};
