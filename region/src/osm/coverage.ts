import { centreOf, contains, type Bounds } from '@dustline/core/geo/bounds';
import type { Coverage } from '@dustline/core/schemas/region';
import { readValue } from '../building/scratch';
import type { Builder, Workplace } from '../building/task';
import type { MemberWays, OsmRelation, OsmWay } from '../sources';
import type { Copy } from './indexBlocks';
import { boundsOfAll, eachSpot, SPOT_DEG } from './mappedArea';
import { memberWayFinder, type MemberTable } from './members';
import type { Extract, SortedMap } from './sortedMap';
import { themesOf } from './themes';

/** Across the largest extract. */
const MAX_CELLS_ACROSS = 512;
/** The empty rows between extracts that lie far apart are sent to every phone. */
const MAX_ROWS = 4096;
/** Empty country up to twice this wide, between mapped things, belongs to the region. */
const REACH_CELLS = 12;
const PADDING_CELLS = REACH_CELLS + 1;
/** An extract is cut a little outside its border, and its roads run on to their ends. */
const MIN_SHARE_INSIDE_BORDER = 0.8;
/** A larger extract without a border of its own is several countries, and does not fill its box. */
const MAX_BOX_DEG = 1;

/** Cells are numbered row by row from the south-west. */
interface Grid extends Omit<Coverage, 'rows'> {
  width: number;
  height: number;
}

type Area = (cell: number) => boolean;

/** All grids with one size of cell line up, so that the extracts' can be laid over each other. */
function gridOver({ south, west, north, east }: Bounds, cellDeg: number): Grid {
  const rowOf = (lat: number): number => Math.floor((lat + 90) / cellDeg);
  const columnOf = (lon: number): number => Math.floor((lon + 180) / cellDeg);
  return {
    cellDeg,
    south: (rowOf(south) - PADDING_CELLS) * cellDeg - 90,
    west: (columnOf(west) - PADDING_CELLS) * cellDeg - 180,
    width: columnOf(east) - columnOf(west) + 2 * PADDING_CELLS + 1,
    height: rowOf(north) - rowOf(south) + 2 * PADDING_CELLS + 1,
  };
}

const cellsIn = ({ width, height }: Grid, area: Area): number[] =>
  Array.from({ length: width * height }, (_, cell) => cell).filter(area);

/** The cells that lie within `steps` of a start cell, moving only through open ones. */
function flood(
  { width, height }: Grid,
  starts: number[],
  steps: number,
  isOpen: Area = () => true,
): Area {
  const reached = new Uint8Array(width * height);
  for (const cell of starts) reached[cell] = 1;
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  for (let step = 0, front = starts; step < steps && front.length > 0; step++) {
    const next: number[] = [];
    for (const from of front) {
      for (const offset of neighbours) {
        if (reached[from + offset] !== 0 || !isOpen(from + offset)) continue;
        reached[from + offset] = 1;
        next.push(from + offset);
      }
    }
    front = next;
  }
  return (cell) => reached[cell] === 1;
}

/** The outline of some cells, with the gaps and the wilderness between them filled in. */
function summaryOf(grid: Grid, cells: number[]): Area {
  const isNear = flood(grid, cells, REACH_CELLS);
  const isFarOutside = flood(grid, [0], Infinity, (cell) => !isNear(cell));
  const isOutside = flood(grid, cellsIn(grid, isFarOutside), REACH_CELLS);
  return (cell) => !isOutside(cell);
}

function formRings(ways: OsmWay[]): boolean {
  const looseEnds = new Set<number>();
  for (const end of ways.flatMap(({ nodeIds }) => [nodeIds[0], nodeIds[nodeIds.length - 1]]))
    if (!looseEnds.delete(end)) looseEnds.add(end);
  return looseEnds.size === 0;
}

/** A cell is inside some rings if they cross its row an odd number of times to its west. */
function insideRings({ south, west, cellDeg, width, height }: Grid, ways: OsmWay[]): Area {
  const crossings = Array.from({ length: height }, (): number[] => []);
  for (const { coordinates } of ways) {
    const y = (i: number): number => (coordinates[i] - south) / cellDeg - 0.5;
    const x = (i: number): number => (coordinates[i + 1] - west) / cellDeg - 0.5;
    for (let from = 0, to = 2; to < coordinates.length; from = to, to += 2) {
      for (let row = Math.ceil(Math.min(y(from), y(to))); row < Math.max(y(from), y(to)); row++)
        crossings[row]?.push(x(from) + ((x(to) - x(from)) * (row - y(from))) / (y(to) - y(from)));
    }
  }
  return (cell) =>
    crossings[Math.floor(cell / width)].filter((column) => column < cell % width).length % 2 === 1;
}

/** The country or state that the extract was cut along, which holds nearly all that is mapped. */
function ownTerritory(
  borders: OsmRelation[],
  memberWays: MemberWays,
  grid: Grid,
  mapped: number[],
): Area | undefined {
  let best: { area: Area; share: number } | undefined;
  for (const { members } of borders) {
    const ways = memberWays(members);
    if (!formRings(ways)) continue;
    const area = insideRings(grid, ways);
    const share = mapped.filter(area).length / mapped.length;
    if (share >= MIN_SHARE_INSIDE_BORDER && share > (best?.share ?? 0)) best = { area, share };
  }
  return best?.area;
}

/** The box that a small extract was cut to. */
function cutBox({ declaredBox, bounds }: Extract): Bounds | undefined {
  return [declaredBox, bounds].find(
    (box) =>
      box &&
      contains(box, centreOf(bounds)) &&
      Math.max(box.north - box.south, box.east - box.west) <= MAX_BOX_DEG,
  );
}

const insideBox =
  ({ south, west, cellDeg, width }: Grid, box: Bounds): Area =>
  (cell) =>
    contains(box, {
      lat: south + (Math.floor(cell / width) + 0.5) * cellDeg,
      lon: west + ((cell % width) + 0.5) * cellDeg,
    });

const extentOf = (extract: Extract): { bounds: Bounds } => ({
  bounds: boundsOfAll([extract, { bounds: cutBox(extract) ?? extract.bounds }]),
});

interface ExtractToCover {
  extract: Extract;
  members: MemberTable;
  grid: Grid;
}

/** The cells where an extract would hold a road or a filling station, if there were one. */
export function coverageOfExtract(
  { scratch }: Workplace,
  { extract, members, grid }: ExtractToCover,
): number[] {
  const { south, west, cellDeg, width } = grid;
  const cells = new Set<number>();
  eachSpot(scratch, extract.spots, (lat, lon) =>
    cells.add(Math.floor((lat - south) / cellDeg) * width + Math.floor((lon - west) / cellDeg)),
  );
  const mapped = [...cells];
  const borders = extract.relations.flatMap((span) =>
    readValue<Copy<OsmRelation>[]>(scratch, span)
      .map(([relation]) => relation)
      .filter(({ tags }) => themesOf('relation', tags).includes('borders')),
  );
  const box = cutBox(extract);
  const isVerge = flood(grid, mapped, 1);
  const isInside =
    ownTerritory(borders, memberWayFinder(scratch, members), grid, mapped) ??
    (box ? insideBox(grid, box) : summaryOf(grid, mapped));
  return cellsIn(grid, (cell) => isVerge(cell) || isInside(cell));
}

/** The columns at which runs of some columns begin and end in turn. */
const edgesOf = (columns: Set<number>): number[] =>
  [...columns]
    .flatMap((column) => [
      ...(columns.has(column - 1) ? [] : [column]),
      ...(columns.has(column + 1) ? [] : [column + 1]),
    ])
    .sort((a, b) => a - b);

/** All that any extract covers, and nothing of the land between them. */
export async function coverageOf(builder: Builder, map: SortedMap): Promise<Coverage> {
  const extents = map.extracts.map(extentOf);
  const all = boundsOfAll(extents);
  const leastDeg = Math.max(
    (all.north - all.south) / MAX_ROWS,
    ...extents.flatMap(({ bounds: { south, west, north, east } }) =>
      [north - south, east - west].map((span) => span / MAX_CELLS_ACROSS),
    ),
  );
  const cellDeg = SPOT_DEG * Math.max(1, Math.ceil(leastDeg / SPOT_DEG));
  const grids = extents.map(({ bounds }) => gridOver(bounds, cellDeg));
  const covered = await builder.run(
    'coverage',
    coverageOfExtract,
    map.extracts.map((extract, i) => ({ extract, members: map.index.members, grid: grids[i] })),
  );

  const { south, west, height } = gridOver(all, cellDeg);
  const rows = Array.from({ length: height }, () => new Set<number>());
  grids.forEach((grid, i) => {
    const firstRow = Math.round((grid.south - south) / cellDeg);
    const firstColumn = Math.round((grid.west - west) / cellDeg);
    for (const cell of covered[i])
      rows[firstRow + Math.floor(cell / grid.width)].add(firstColumn + (cell % grid.width));
  });
  return { south, west, cellDeg, rows: rows.map(edgesOf) };
}
