import type { Bounds } from '@dustline/core/geo/bounds';
import { bytesIn, readSpans, type Scratch, type Span } from '../building/scratch';
import { batches } from '../building/task';
import type { OsmData } from '../sources';
import { readRecords } from './elementRecords';
import { IdFinder } from './idTable';
import { memberWayFinder } from './members';
import type { MapIndex } from './sortElements';
import type { Theme } from './themes';

const BATCH_BYTES = 2 ** 20;

/** The elements of one theme that begin in one cell of a grid. */
export interface Cell {
  number: number;
  records: Span[];
}

/** What one file held, whether or not another had a newer copy of it. */
export interface Extract {
  bounds: Bounds;
  /** The box in the file's header. One that was cut along a border does not fill it. */
  declaredBox?: Bounds;
  spots: Span[];
  relations: Span[];
}

export interface SortedMap {
  index: MapIndex;
  cells: Record<Theme, Cell[]>;
  extracts: Extract[];
  bounds: Bounds;
}

/** A part of the map, in a form that passes to a thread. */
export interface MapPart {
  index: MapIndex;
  cells: Cell[];
}

export const wholeTheme = ({ index, cells }: SortedMap, theme: Theme): MapPart => ({
  index,
  cells: cells[theme],
});

export const themeInParts = ({ index, cells }: SortedMap, theme: Theme): MapPart[] =>
  batches(cells[theme], ({ records }) => bytesIn(records), BATCH_BYTES).map((batch) => ({
    index,
    cells: batch,
  }));

/** Each cell's elements by id, so that a pack does not depend on how its map was cut into files. */
export function* readCells(scratch: Scratch, { index, cells }: MapPart): Generator<OsmData> {
  const finder = new IdFinder(scratch, index.node);
  const memberWays = memberWayFinder(scratch, index.members);
  const marksOf = (id: number): number => (finder.find(id) ? index.nodeMarks[finder.row] : 0);
  for (const { records } of cells) {
    const { nodes, ways, relations } = readRecords(readSpans(scratch, records));
    for (const elements of [nodes, ways, relations]) elements.sort((a, b) => a.id - b.id);
    yield { nodes, ways, relations, memberWays, marksOf };
  }
}
