import Flatbush from 'flatbush';
import { boundsAround } from './bounds';
import { cumulativeM } from './line';
import { projectOnSegment, type LatLon, type LinePoint } from './point';

export interface LinePlace {
  /** Distance from the start of the line. */
  atM: number;
  /** Distance from the line. */
  offsetM: number;
  segment: number;
}

/** Finds places on a line of two or more points, in time that does not grow with its length. */
export class LineIndex {
  readonly distances: Float64Array;
  readonly lengthM: number;
  private readonly segments: Flatbush;

  constructor(readonly line: readonly LinePoint[]) {
    this.distances = cumulativeM(line);
    this.lengthM = this.distances[line.length - 1];
    this.segments = new Flatbush(line.length - 1);
    for (let i = 1; i < line.length; i++) {
      const a = line[i - 1];
      const b = line[i];
      const crossesAntimeridian = Math.abs(a[1] - b[1]) > 180;
      this.segments.add(
        crossesAntimeridian ? -180 : Math.min(a[1], b[1]),
        Math.min(a[0], b[0]),
        crossesAntimeridian ? 180 : Math.max(a[1], b[1]),
        Math.max(a[0], b[0]),
      );
    }
    this.segments.finish();
  }

  /** The nearest place on each segment that comes within `radiusM` of the point. */
  near(point: LatLon, radiusM: number): LinePlace[] {
    const { west, south, east, north } = boundsAround(point, radiusM);
    return this.segments
      .search(west, south, east, north)
      .map((segment) => this.placeOn(segment, point))
      .filter((place) => place.offsetM <= radiusM);
  }

  nearest(point: LatLon): LinePlace {
    const [candidate] = this.segments.neighbors(point.lon, point.lat, 1);
    const first = this.placeOn(candidate, point);
    return this.near(point, first.offsetM).reduce(
      (best, place) => (place.offsetM < best.offsetM ? place : best),
      first,
    );
  }

  private placeOn(segment: number, point: LatLon): LinePlace {
    const { line, distances } = this;
    const { fraction, offsetM } = projectOnSegment(point, line[segment], line[segment + 1]);
    const atM = distances[segment] + (distances[segment + 1] - distances[segment]) * fraction;
    return { atM, offsetM, segment };
  }
}
