import Flatbush from 'flatbush';
import { memoizeSteps } from '../memoize';
import { finish, type Steps } from '../steps';
import { boundsAround, boundsOf } from './bounds';
import { cumulativeM, distancesAlong } from './line';
import { projectOnSegment, type LatLon, type LinePoint } from './point';

export interface LinePlace {
  /** Distance from the start of the line. */
  atM: number;
  /** Distance from the line. */
  offsetM: number;
  segment: number;
}

// Segments in a row lie together, so one box for several finds them as fast and is far quicker built.
const RUN = 16;
const POINTS_AT_ONCE = 500 * RUN;

const nearer = (best: LinePlace, place: LinePlace): LinePlace =>
  place.offsetM < best.offsetM ? place : best;

function* boxRuns(line: readonly LinePoint[]): Steps<Flatbush> {
  const runs = new Flatbush(Math.ceil((line.length - 1) / RUN));
  for (let first = 0; first < line.length - 1; first += RUN) {
    if (first % POINTS_AT_ONCE === 0) yield;
    const end = Math.min(first + RUN + 1, line.length);
    const { south, west, north, east } = boundsOf(line, first, end);
    if (east - west > 180) runs.add(-180, south, 180, north);
    else runs.add(west, south, east, north);
  }
  yield;
  runs.finish();
  return runs;
}

/** Finds places on a line of two or more points, in time that does not grow with its length. */
export class LineIndex {
  readonly lengthM: number;

  constructor(
    readonly line: readonly LinePoint[],
    readonly distances: Float64Array = cumulativeM(line),
    private readonly runs: Flatbush = finish(boxRuns(line)),
  ) {
    this.lengthM = this.distances[line.length - 1];
  }

  static *inSteps(line: readonly LinePoint[], distances: Float64Array): Steps<LineIndex> {
    return new LineIndex(line, distances, yield* boxRuns(line));
  }

  /** The nearest place on each segment that comes within `radiusM` of the point. */
  near(point: LatLon, radiusM: number, mostPlaces = Infinity): LinePlace[] {
    const { line } = this;
    const { west, south, east, north } = boundsAround(point, radiusM);
    const places: LinePlace[] = [];
    for (const run of this.runs.search(west, south, east, north)) {
      const end = Math.min((run + 1) * RUN, line.length - 1);
      for (let segment = run * RUN; segment < end; segment++) {
        const a = line[segment];
        const b = line[segment + 1];
        if ((a[0] < south && b[0] < south) || (a[0] > north && b[0] > north)) continue;
        const isAside = (a[1] < west && b[1] < west) || (a[1] > east && b[1] > east);
        // One that crosses the antimeridian lies outside its ends, not between them.
        if (isAside && Math.abs(a[1] - b[1]) <= 180) continue;
        const place = this.placeOn(segment, point);
        if (place.offsetM <= radiusM && places.push(place) === mostPlaces) return places;
      }
    }
    return places;
  }

  /** How near the line comes, if within `radiusM`. A wide circle holds far more segments, so it comes last. */
  offsetWithin(point: LatLon, radiusM: number): number | undefined {
    const [some] = this.near(point, radiusM, 1);
    if (!some) return undefined;
    for (let reachM = some.offsetM / 16; ; reachM *= 2) {
      const places = this.near(point, reachM);
      if (places.length > 0 || reachM >= some.offsetM) return places.reduce(nearer, some).offsetM;
    }
  }

  nearest(point: LatLon): LinePlace {
    const [run] = this.runs.neighbors(point.lon, point.lat, 1);
    const length = Math.min(RUN, this.line.length - 1 - run * RUN);
    const first = Array.from({ length }, (_, i) => this.placeOn(run * RUN + i, point)).reduce(
      nearer,
    );
    return this.near(point, first.offsetM).reduce(nearer, first);
  }

  private placeOn(segment: number, point: LatLon): LinePlace {
    const { line, distances } = this;
    const { fraction, offsetM } = projectOnSegment(point, line[segment], line[segment + 1]);
    const atM = distances[segment] + (distances[segment + 1] - distances[segment]) * fraction;
    return { atM, offsetM, segment };
  }
}

/** For a line that no longer changes. */
export const indexOfLine = memoizeSteps(function* (line: readonly LinePoint[]): Steps<LineIndex> {
  return yield* LineIndex.inSteps(line, yield* distancesAlong.inSteps(line));
});
