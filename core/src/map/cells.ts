import { ascending } from '../ascending';
import type { Bounds } from '../geo/bounds';
import type { LatLon, LinePoint } from '../geo/point';
import { mercatorLat, mercatorLon, tileAt, tileBounds, type TileAddress } from './mercator';

/**
 * A cell is the ground under one tile of this zoom, 1 to 2 km across. A pack holds the map, roads,
 * heights and places of whole cells, so that what shows as covered is exactly what works.
 */
export const CELL_ZOOM = 14;
export const CELLS_ACROSS = 2 ** CELL_ZOOM;
/** Roads are fetched and loaded by the block, which is a square of this many cells each way. */
export const BLOCK_SIDE = 32;

/** Cells are numbered down each column in turn. */
export type Cell = number;

const cellOf = ({ x, y }: TileAddress): Cell => x * CELLS_ACROSS + y;
export const cellAt = (point: LatLon): Cell => cellOf(tileAt(point, CELL_ZOOM));

export const cellAddress = (cell: Cell): TileAddress => ({
  z: CELL_ZOOM,
  x: Math.floor(cell / CELLS_ACROSS),
  y: cell % CELLS_ACROSS,
});

export const cellBounds = (cell: Cell): Bounds => tileBounds(cellAddress(cell));

/** A block goes by the number of its first cell. */
export function blockOf(cell: Cell): number {
  const { z, x, y } = cellAddress(cell);
  return cellOf({ z, x: x - (x % BLOCK_SIDE), y: y - (y % BLOCK_SIDE) });
}

export function cellsByBlock(cells: Iterable<Cell>): Map<number, Cell[]> {
  const blocks = new Map<number, Cell[]>();
  for (const cell of ascending(cells)) {
    const block = blocks.get(blockOf(cell)) ?? [];
    blocks.set(blockOf(cell), block);
    block.push(cell);
  }
  return blocks;
}

/** The closed lines that run round some cells, and round the holes among them. */
export function outlinesOf(cells: ReadonlySet<Cell>): LinePoint[][] {
  // A corner goes by the number of the cell to its south-east. These steps run clockwise.
  const steps = [CELLS_ACROSS, 1, -CELLS_ACROSS, -1];
  const exits = new Map<number, number[]>();
  for (const cell of cells) {
    steps.reduce((corner, step, side) => {
      if (!cells.has(cell + steps[(side + 3) % 4]))
        exits.set(corner, [...(exits.get(corner) ?? []), step]);
      return corner + step;
    }, cell);
  }
  const outlines: LinePoint[][] = [];
  for (const start of exits.keys()) {
    const outline: LinePoint[] = [];
    for (
      let corner = start, before = 0, step;
      (step = exits.get(corner)?.pop());
      corner += step, before = step
    ) {
      const { x, y } = cellAddress(corner);
      if (step !== before)
        outline.push([mercatorLat(y / CELLS_ACROSS), mercatorLon(x / CELLS_ACROSS)]);
    }
    if (outline.length > 0) outlines.push([...outline, outline[0]]);
  }
  return outlines;
}
