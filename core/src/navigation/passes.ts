import { distancesAlong, pointAt } from '../geo/line';
import { LineIndex, type LinePlace } from '../geo/lineIndex';
import { toLatLon, type LatLon, type LinePoint } from '../geo/point';
import { memoize } from '../memoize';

// Detail finer than this is lost in GPS noise, and would make a dense line slow to search.
const GRAIN_M = 20;
const TOUCH_M = 0.001;

/** Where a line comes closest to a point, on one of the times that it goes by. */
export type Pass = Omit<LinePlace, 'segment'>;

const asPass = ({ atM, offsetM }: LinePlace): Pass => ({ atM, offsetM });

/** Finds each time that a line goes by a point: twice on an out-and-back, often on hairpins. */
export class PassFinder {
  readonly distances: Float64Array;
  readonly lengthM: number;
  /** Fewer points, each at its distance along the full line. */
  private readonly coarse: LineIndex;

  constructor(readonly line: readonly LinePoint[]) {
    const distances = (this.distances = distancesAlong(line));
    const last = line.length - 1;
    this.lengthM = distances[last];
    const kept = [line[0]];
    const keptM = new Float64Array(line.length);
    for (let i = 1; i <= last; i++) {
      if (i < last && distances[i + 1] - keptM[kept.length - 1] <= GRAIN_M) continue;
      keptM[kept.length] = distances[i];
      kept.push(line[i]);
    }
    this.coarse = new LineIndex(kept, keptM.subarray(0, kept.length));
  }

  /** The passes within `radiusM`, in riding order. */
  near(point: LatLon, radiusM: number): Pass[] {
    const { distances } = this.coarse;
    const places = this.coarse.near(point, radiusM).sort((a, b) => a.segment - b.segment);
    const atStart = ({ atM, segment }: LinePlace): boolean => atM - distances[segment] < TOUCH_M;
    const atEnd = ({ atM, segment }: LinePlace): boolean => distances[segment + 1] - atM < TOUCH_M;
    // A corner is a pass only if the line leads away from the point on both sides of it.
    return places
      .filter((place, i) => {
        if (!atEnd(place)) return place.segment === 0 || !atStart(place);
        return places[i + 1]?.segment !== place.segment + 1 || atStart(places[i + 1]);
      })
      .map(asPass);
  }

  offsetWithin(point: LatLon, radiusM: number): number | undefined {
    return this.coarse.offsetWithin(point, radiusM);
  }

  pointAt(atM: number): LatLon {
    return toLatLon(pointAt(this.line, this.distances, atM));
  }

  nearest(point: LatLon): Pass {
    return asPass(this.coarse.nearest(point));
  }
}

/** For a line that no longer changes. */
export const finderOf = memoize((line: readonly LinePoint[]) => new PassFinder(line));
