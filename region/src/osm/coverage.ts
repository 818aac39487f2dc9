import { boundsOf, centreOf, contains, type Bounds } from '@dustline/core/geo/bounds';
import type { LinePoint } from '@dustline/core/geo/point';
import type { Coverage } from '@dustline/core/schemas/region';
import type { OsmData, OsmWay } from '../sources';
import { eachLocalPoint } from './mappedArea';
import { memberWayFinder } from './members';

const MIN_CELL_DEG = 0.005;
const MAX_CELLS_ACROSS = 512;
/** Empty country up to twice this wide, between mapped things, belongs to the region. */
const REACH_CELLS = 12;
const PADDING_CELLS = REACH_CELLS + 1;
/** Extracts are cut along the borders of countries, states and counties. */
const MAX_ADMIN_LEVEL = 6;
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

function gridOver({ south, west, north, east }: Bounds): Grid {
  const cellDeg = Math.max(MIN_CELL_DEG, Math.max(north - south, east - west) / MAX_CELLS_ACROSS);
  return {
    cellDeg,
    south: south - (PADDING_CELLS + 0.5) * cellDeg,
    west: west - (PADDING_CELLS + 0.5) * cellDeg,
    width: Math.round((east - west) / cellDeg) + 2 * PADDING_CELLS + 1,
    height: Math.round((north - south) / cellDeg) + 2 * PADDING_CELLS + 1,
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
function outlineOf(grid: Grid, cells: number[]): Area {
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
    const points = coordinates.map((value, i) => (value - (i % 2 ? west : south)) / cellDeg - 0.5);
    for (let i = 2; i < points.length; i += 2) {
      const [fromY, fromX, toY, toX] = points.subarray(i - 2, i + 2);
      for (let row = Math.ceil(Math.min(fromY, toY)); row < Math.max(fromY, toY); row++)
        crossings[row]?.push(fromX + ((toX - fromX) * (row - fromY)) / (toY - fromY));
    }
  }
  return (cell) =>
    crossings[Math.floor(cell / width)].filter((column) => column < cell % width).length % 2 === 1;
}

/** The country or state that the extract was cut along, which holds nearly all that is mapped. */
function ownTerritory(osm: OsmData, grid: Grid, mapped: number[]): Area | undefined {
  const memberWays = memberWayFinder(osm);
  return osm.relations
    .filter(({ tags }) => tags.boundary === 'administrative')
    .filter(({ tags }) => Number(tags.admin_level) <= MAX_ADMIN_LEVEL)
    .map(({ members }) => memberWays(members))
    .filter(formRings)
    .map((ways) => insideRings(grid, ways))
    .map((area) => ({ area, share: mapped.filter(area).length / mapped.length }))
    .sort((a, b) => b.share - a.share)
    .find(({ share }) => share >= MIN_SHARE_INSIDE_BORDER)?.area;
}

/** The box that a small extract was cut to. */
function cutBox({ declaredBox, bounds }: OsmData): Bounds | undefined {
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

const cornersOf = ({ south, west, north, east }: Bounds): LinePoint[] => [
  [south, west],
  [north, east],
];

/** Where the extract would hold a road or a filling station, if there were one. */
export function coverageOf(osm: OsmData): Coverage {
  const box = cutBox(osm);
  const grid = gridOver(boundsOf([osm.bounds, box ?? osm.bounds].flatMap(cornersOf)));
  const { south, west, cellDeg, width, height } = grid;
  const cells = new Set<number>();
  eachLocalPoint(osm, (lat, lon) =>
    cells.add(Math.floor((lat - south) / cellDeg) * width + Math.floor((lon - west) / cellDeg)),
  );
  const mapped = [...cells];
  const isVerge = flood(grid, mapped, 1);
  const isInside =
    ownTerritory(osm, grid, mapped) ?? (box ? insideBox(grid, box) : outlineOf(grid, mapped));
  const isCovered: Area = (cell) => isVerge(cell) || isInside(cell);

  const rows = Array.from({ length: height }, (_, row) => {
    const edges: number[] = [];
    for (let column = 0; column <= width; column++) {
      const wasCovered = edges.length % 2 === 1;
      if (wasCovered !== (column < width && isCovered(row * width + column))) edges.push(column);
    }
    return edges;
  });
  return { south, west, cellDeg, rows };
}
