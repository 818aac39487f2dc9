import { mercatorLat, mercatorLon, mercatorX, mercatorY } from '../map/mercator';
import type { HeightAt } from '../routing/lineHeights';
import { cellAddress, cellAt, CELLS_ACROSS, type Cell } from '../map/cells';

/*
 * The heights of a block are 16-bit words. Each cell that has terrain gives the two halves of its
 * address, and then a grid of quarter metres that includes its edges.
 */

const STEPS = 32;
const ROW = STEPS + 1;
const CELL_WORDS = 2 + ROW * ROW;
const PER_METRE = 4;
const UNKNOWN = -32_768;

export const CELL_HEIGHT_BYTES = 2 * CELL_WORDS;

export function writeHeights(cells: Cell[], heightAt: HeightAt): Uint8Array {
  const words = new Int16Array(cells.length * CELL_WORDS);
  let length = 0;
  for (const { x, y } of cells.map(cellAddress)) {
    const grid = new Int16Array(ROW * ROW);
    for (let row = 0; row < ROW; row++) {
      const lat = mercatorLat((y + row / STEPS) / CELLS_ACROSS);
      for (let column = 0; column < ROW; column++) {
        const heightM = heightAt(lat, mercatorLon((x + column / STEPS) / CELLS_ACROSS));
        grid[row * ROW + column] =
          heightM === undefined ? UNKNOWN : Math.round(heightM * PER_METRE);
      }
    }
    if (grid.every((height) => height === UNKNOWN)) continue;
    words.set([x, y], length);
    words.set(grid, length + 2);
    length += CELL_WORDS;
  }
  return new Uint8Array(words.buffer, 0, 2 * length);
}

export function readHeights(blocks: ArrayBufferLike[]): HeightAt {
  const grids = new Map<Cell, Int16Array>();
  for (const words of blocks.map((block) => new Int16Array(block))) {
    for (let at = 0; at < words.length; at += CELL_WORDS) {
      grids.set(words[at] * CELLS_ACROSS + words[at + 1], words.subarray(at + 2, at + CELL_WORDS));
    }
  }
  return (lat, lon) => {
    const grid = grids.get(cellAt({ lat, lon }));
    if (!grid) return undefined;
    const column = (mercatorX(lon) * CELLS_ACROSS * STEPS) % STEPS;
    const row = (mercatorY(lat) * CELLS_ACROSS * STEPS) % STEPS;
    const first = Math.floor(row) * ROW + Math.floor(column);
    const corners = [0, 1, ROW, ROW + 1].map((offset) => grid[first + offset]);
    if (corners.includes(UNKNOWN)) return undefined;
    const [north, south] = [0, 2].map(
      (i) => corners[i] + (corners[i + 1] - corners[i]) * (column % 1),
    );
    return (north + (south - north) * (row % 1)) / PER_METRE;
  };
}
