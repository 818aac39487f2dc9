import type { Bounds } from '@dustline/core/geo/bounds';
import { readSpans, spill, type Scratch, type Span } from '../building/scratch';
import type { OsmNode, OsmWay } from '../sources';

/** The size of the spots in which it is noted that something is mapped. */
export const SPOT_DEG = 0.005;
const SPOTS_IN_ROW = Math.round(360 / SPOT_DEG) + 1;
/** Under a spot, so that a long straight leaves no gap between its nodes. */
const MAX_STEP_DEG = 0.004;

const NOWHERE: Bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };

/** Where some of an extract's roads, buildings and places are. */
export interface MappedArea {
  bounds: Bounds;
  spots: Span;
  hasRoads: boolean;
}

export const boundsOfAll = (parts: { bounds: Bounds }[]): Bounds =>
  parts.reduce(
    (all: Bounds, { bounds }) => ({
      south: Math.min(all.south, bounds.south),
      west: Math.min(all.west, bounds.west),
      north: Math.max(all.north, bounds.north),
      east: Math.max(all.east, bounds.east),
    }),
    NOWHERE,
  );

/**
 * Notes what an extract holds only inside its border. Ferries, cables, boundaries and the
 * outlines of forests and seas are kept whole however far they lead.
 */
export class MappedAreaWriter {
  private readonly bounds = { ...NOWHERE };
  private readonly spots: number[] = [];
  private hasRoads = false;

  addNode({ lat, lon, tags }: OsmNode): void {
    if (tags.place || tags.natural || (tags.amenity && tags.amenity !== 'ferry_terminal'))
      this.add(lat, lon);
  }

  addWay({ coordinates, tags }: OsmWay): void {
    if (tags.highway || tags.building) this.add(coordinates[0], coordinates[1]);
    if (!tags.highway) return;
    this.hasRoads = true;
    for (let i = 2; i < coordinates.length; i += 2) {
      const north = coordinates[i] - coordinates[i - 2];
      const east = coordinates[i + 1] - coordinates[i - 1];
      const share = MAX_STEP_DEG / (Math.abs(north) + Math.abs(east));
      for (let back = 0; back < 1; back += share)
        this.add(coordinates[i] - north * back, coordinates[i + 1] - east * back);
    }
  }

  spillTo(scratch: Scratch): MappedArea {
    const spots = spill(scratch, new Uint8Array(new Uint32Array(this.spots).buffer));
    return { bounds: this.bounds, hasRoads: this.hasRoads, spots };
  }

  private add(lat: number, lon: number): void {
    const { bounds, spots } = this;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    const spot =
      Math.floor((lat + 90) / SPOT_DEG) * SPOTS_IN_ROW + Math.floor((lon + 180) / SPOT_DEG);
    if (spot !== spots.at(-1)) spots.push(spot);
  }
}

/** Visits the middle of each spot, some of them more than once. */
export function eachSpot(
  scratch: Scratch,
  spans: Span[],
  visit: (lat: number, lon: number) => void,
): void {
  for (const span of spans) {
    for (const spot of new Uint32Array(readSpans(scratch, [span]).buffer)) {
      const row = Math.floor(spot / SPOTS_IN_ROW);
      visit((row + 0.5) * SPOT_DEG - 90, ((spot % SPOTS_IN_ROW) + 0.5) * SPOT_DEG - 180);
    }
  }
}
