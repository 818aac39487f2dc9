/** Points at which a raster is sampled. They lie on the tile's edges, so neighbours share them. */
export interface Lattice {
  /** Steps across the tile: a power of two. */
  steps: number;
  /** Points in a row, with the margin. */
  side: number;
}

export const LATTICE_MARGIN = 1;

export function latticeOf(wantedSteps: number, least: number, most: number): Lattice {
  const steps = Math.max(least, Math.min(most, 2 ** Math.ceil(Math.log2(wantedSteps)))) | 0;
  return { steps, side: steps + 1 + 2 * LATTICE_MARGIN };
}

/** Gives the values of a lattice along a row of a finer square. It writes over the row before. */
export function rowReader(
  { steps, side }: Lattice,
  values: Float32Array,
  width: number,
): (row: number) => Float32Array {
  const pixels = new Float32Array(width);
  const perStep = (width / steps) | 0;
  const perPixel = steps / width;
  return (row) => {
    const y = (row + 0.5) * perPixel;
    const down = y - Math.floor(y);
    let point = ((y | 0) + LATTICE_MARGIN) * side + LATTICE_MARGIN;
    let from = values[point] + (values[point + side] - values[point]) * down;
    for (let x = 0; x < width;) {
      point++;
      const to = values[point] + (values[point + side] - values[point]) * down;
      const rise = (to - from) * perPixel;
      for (let i = 0, value = from + rise / 2; i < perStep; i++, value += rise) pixels[x++] = value;
      from = to;
    }
    return pixels;
  };
}

/** The value of a lattice at a place, with the tile spanning 0…1. */
export function valueAt(
  { steps, side }: Lattice,
  values: Float32Array,
  x: number,
  y: number,
): number {
  const [column, row] = [x * steps + LATTICE_MARGIN, y * steps + LATTICE_MARGIN];
  const along = (point: number): number =>
    values[point] + (values[point + 1] - values[point]) * (column % 1);
  const first = Math.floor(row) * side + Math.floor(column);
  return along(first) + (along(first + side) - along(first)) * (row % 1);
}
