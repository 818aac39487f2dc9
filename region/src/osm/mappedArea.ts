import type { Bounds } from '@dustline/core/geo/bounds';
import type { Coverage } from '@dustline/core/schemas/region';
import type { OsmData } from '../sources';

const MIN_CELL_DEG = 0.005;
const MAX_CELLS_ACROSS = 512;
/** Empty country up to twice this wide, between mapped things, belongs to the region. */
const REACH_CELLS = 12;
const PADDING_CELLS = REACH_CELLS + 1;

type Elements = Pick<OsmData, 'nodes' | 'ways'>;

/**
 * Visits what an extract holds only inside its border. Ferries, cables, boundaries and the
 * outlines of forests and seas are kept whole however far they lead.
 */
function eachLocalPoint(
  { nodes, ways }: Elements,
  visit: (lat: number, lon: number) => void,
): void {
  for (const { lat, lon, tags } of nodes) if (tags.place || tags.natural) visit(lat, lon);
  for (const { coordinates, tags } of ways) {
    if (!tags.highway && !tags.building) continue;
    for (let i = 0; i < coordinates.length; i += 2) visit(coordinates[i], coordinates[i + 1]);
  }
}

export function mappedBounds(elements: Elements): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  eachLocalPoint(elements, (lat, lon) => {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  });
  return bounds;
}

/** The cells that lie within `steps` of a start cell, moving only through open ones. */
function flood(
  starts: Uint8Array,
  width: number,
  steps: number,
  isOpen: (cell: number) => boolean = () => true,
): Uint8Array {
  const reached = starts.slice();
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  let front = [...starts.keys()].filter((cell) => starts[cell]);
  for (let step = 0; step < steps && front.length > 0; step++) {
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
  return reached;
}

/** The outline of what is mapped, with the gaps and the enclosed wilderness filled in. */
export function coverageOf(osm: OsmData): Coverage {
  const { bounds } = osm;
  const [latSpan, lonSpan] = [bounds.north - bounds.south, bounds.east - bounds.west];
  const cellDeg = Math.max(MIN_CELL_DEG, latSpan / MAX_CELLS_ACROSS, lonSpan / MAX_CELLS_ACROSS);
  const south = bounds.south - (PADDING_CELLS + 0.5) * cellDeg;
  const west = bounds.west - (PADDING_CELLS + 0.5) * cellDeg;
  const width = Math.round(lonSpan / cellDeg) + 2 * PADDING_CELLS + 1;
  const height = Math.round(latSpan / cellDeg) + 2 * PADDING_CELLS + 1;

  const mapped = new Uint8Array(width * height);
  eachLocalPoint(osm, (lat, lon) => {
    mapped[Math.floor((lat - south) / cellDeg) * width + Math.floor((lon - west) / cellDeg)] = 1;
  });
  const swollen = flood(mapped, width, REACH_CELLS);
  const corner = new Uint8Array(mapped.length).fill(1, 0, 1);
  const farOutside = flood(corner, width, Infinity, (cell) => !swollen[cell]);
  // Shrinking by one cell less than it swelled leaves a verge beside the outermost roads.
  const outside = flood(farOutside, width, REACH_CELLS - 1);

  const rows = Array.from({ length: height }, (_, row) => {
    const cells = outside.subarray(row * width, (row + 1) * width);
    return [...cells.keys()].filter((column) => column > 0 && cells[column] !== cells[column - 1]);
  });
  return { south, west, cellDeg, rows };
}
