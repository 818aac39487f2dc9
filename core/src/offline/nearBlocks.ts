import { boundsOf, type Bounds } from '../geo/bounds';
import { distancesAlong, evenlySpaced } from '../geo/line';
import { haversineM, type LinePoint } from '../geo/point';
import { cellAddress, cellAt, cellBounds, type Cell } from '../map/cells';
import { memoize } from '../memoize';

const STEP_M = 2000;
/** Joining roads briefly takes three times their size, which is all that a phone can spare. */
const MAX_LOADED_BYTES = 48e6;

/** Roads that a phone holds in one file. */
export interface HeldRoads {
  cells: Cell[];
  bytes: number;
}

const extentOf = memoize((cells: Cell[]): Bounds => {
  // Cells are numbered column by column.
  const outermost = [cells, cells.map((cell) => cellAddress(cell).y)].flatMap((order) =>
    [Math.min(...order), Math.max(...order)].map((end) => cells[order.indexOf(end)]),
  );
  return boundsOf(
    outermost.map(cellBounds).flatMap(({ south, west, north, east }): LinePoint[] => [
      [south, west],
      [north, east],
    ]),
  );
});

function stepsAlong(line: readonly LinePoint[], stepM: number): readonly LinePoint[] {
  if (line.length < 2) return line;
  const distances = distancesAlong(line);
  return evenlySpaced(line, Math.floor(distances[line.length - 1] / stepM) + 2, distances);
}

export const cellsAlong = (line: readonly LinePoint[]): Cell[] => [
  ...new Set(stepsAlong(line, STEP_M / 10).map(([lat, lon]) => cellAt({ lat, lon }))),
];

/** Those of some blocks that may come within `reachM` of a line, nearest first. */
export function blocksNear<Block extends { cells: Cell[] }>(
  blocks: Block[],
  line: readonly LinePoint[],
  reachM: number,
): Block[] {
  const points = stepsAlong(line, STEP_M);
  function gapM({ south, west, north, east }: Bounds): number {
    const { min, max } = Math;
    return points.reduce(
      (least, [lat, lon]) =>
        min(least, haversineM(lat, lon, max(south, min(north, lat)), max(west, min(east, lon)))),
      Infinity,
    );
  }
  return blocks
    .map((block) => ({ block, awayM: gapM(extentOf(block.cells)) }))
    .filter(({ awayM }) => awayM <= reachM + STEP_M / 2)
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ block }) => block);
}

/** Of the roads held, newest first, as many of those near a line as fit in memory, in the same order. */
export function roadsToLoad<Roads extends HeldRoads>(
  held: Roads[],
  line: readonly LinePoint[],
  reachM: number,
): Roads[] {
  const near = blocksNear(held, line, reachM);
  const covered = new Set<Cell>();
  const useful = held.filter((roads) => {
    const before = covered.size;
    if (near.includes(roads)) for (const cell of roads.cells) covered.add(cell);
    return covered.size > before;
  });
  let room = MAX_LOADED_BYTES;
  const fitting = near
    .filter((roads) => useful.includes(roads))
    .filter(({ bytes }, rank) => (room -= bytes) >= 0 || rank === 0);
  return useful.filter((roads) => fitting.includes(roads));
}
