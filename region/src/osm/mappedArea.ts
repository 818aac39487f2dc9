import type { Bounds } from '@dustline/core/geo/bounds';
import type { OsmData } from '../sources';

/** Under a cell of coverage, so that a long straight leaves no gap between its nodes. */
const MAX_STEP_DEG = 0.004;

type Elements = Pick<OsmData, 'nodes' | 'ways'>;

/**
 * Visits what an extract holds only inside its border. Ferries, cables, boundaries and the
 * outlines of forests and seas are kept whole however far they lead.
 */
export function eachLocalPoint(
  { nodes, ways }: Elements,
  visit: (lat: number, lon: number) => void,
): void {
  for (const { lat, lon, tags } of nodes) {
    if (tags.place || tags.natural || (tags.amenity && tags.amenity !== 'ferry_terminal'))
      visit(lat, lon);
  }
  for (const { coordinates, tags } of ways) {
    if (tags.highway || tags.building) visit(coordinates[0], coordinates[1]);
    if (!tags.highway) continue;
    for (let i = 2; i < coordinates.length; i += 2) {
      const north = coordinates[i] - coordinates[i - 2];
      const east = coordinates[i + 1] - coordinates[i - 1];
      const share = MAX_STEP_DEG / (Math.abs(north) + Math.abs(east));
      for (let back = 0; back < 1; back += share)
        visit(coordinates[i] - north * back, coordinates[i + 1] - east * back);
    }
  }
}

export function mappedBounds(elements: Elements): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  eachLocalPoint(elements, (lat, lon) => {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
  });
  return bounds;
}
