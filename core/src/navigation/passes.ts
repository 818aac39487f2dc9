import { cumulativeM, pointAt } from '../geo/line';
import { LineIndex, type LinePlace } from '../geo/lineIndex';
import { toLatLon, type LatLon, type LinePoint } from '../geo/point';

// Detail finer than this is lost in GPS noise, and would make a dense line slow to search.
const GRAIN_M = 20;
const TOUCH_M = 0.001;

/** Where a line comes closest to a point, on one of the times that it goes by. */
export interface Pass {
  atM: number;
  offsetM: number;
}

/** Finds each time that a line goes by a point: twice on an out-and-back, often on hairpins. */
export class PassFinder {
  readonly distances: Float64Array;
  readonly lengthM: number;
  private readonly coarse: LineIndex;
  /** The distance along the full line of each point of the coarse one. */
  private readonly stationsM: number[] = [];

  constructor(readonly line: readonly LinePoint[]) {
    this.distances = cumulativeM(line);
    this.lengthM = this.distances[line.length - 1];
    const kept: LinePoint[] = [];
    line.forEach((point, i) => {
      const isEnd = i === 0 || i === line.length - 1;
      if (!isEnd && this.distances[i + 1] - this.stationsM[kept.length - 1] <= GRAIN_M) return;
      kept.push(point);
      this.stationsM.push(this.distances[i]);
    });
    this.coarse = new LineIndex(kept);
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
      .map((place) => this.onFullLine(place));
  }

  pointAt(atM: number): LatLon {
    return toLatLon(pointAt(this.line, this.distances, atM));
  }

  nearest(point: LatLon): Pass {
    return this.onFullLine(this.coarse.nearest(point));
  }

  private onFullLine({ atM, offsetM, segment }: LinePlace): Pass {
    const { stationsM } = this;
    const { distances } = this.coarse;
    const fraction =
      (atM - distances[segment]) / (distances[segment + 1] - distances[segment] || 1);
    const spanM = stationsM[segment + 1] - stationsM[segment];
    return { atM: stationsM[segment] + spanM * fraction, offsetM };
  }
}
