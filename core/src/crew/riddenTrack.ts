import { distanceM, toLatLon, toLinePoint, type LatLon, type LinePoint } from '../geo/point';
import { PassFinder } from '../navigation/passes';

const TRACK_STEP_M = 25;
/** The way that a rider took unseen is unknown, and over more than this no straight line will do. */
const LONGEST_STEP_M = 3000;
const ON_TRACK_M = 60;
/** Two passes of one road differ by no more, and two legs of a hairpin hardly by less. */
export const SAME_TRACK_M = 15;
const RETRACED_M = 150;

/** Where a point lies on a track, seen from its rider. */
interface TrackPlace {
  aheadM: number;
  offsetM: number;
}

/** The places on the track at which its rider is now: its end, and any road being ridden again. */
function presentPlaces(finder: PassFinder): { atM: number; direction: number }[] {
  const { lengthM } = finder;
  const cameFrom = finder.pointAt(lengthM - RETRACED_M);
  const again = finder
    .near(finder.pointAt(lengthM), SAME_TRACK_M)
    .filter(({ atM }) => atM < lengthM - RETRACED_M)
    .flatMap(({ atM }) => [1, -1].map((direction) => ({ atM, direction })))
    .filter(
      ({ atM, direction }) =>
        distanceM(finder.pointAt(atM - direction * RETRACED_M), cameFrom) <= 2 * SAME_TRACK_M,
    );
  return [{ atM: lengthM, direction: 1 }, ...again];
}

/** The way that a rider has come, along which gaps are measured where there is no route. */
export class RiddenTrack {
  private finder?: PassFinder;

  constructor(
    private readonly maxPoints: number,
    private points: LinePoint[] = [],
  ) {}

  get line(): readonly LinePoint[] {
    return this.points;
  }

  extend(point: LatLon): void {
    const last = this.points.at(-1);
    const stepM = last ? distanceM(toLatLon(last), point) : Infinity;
    if (stepM < TRACK_STEP_M) return;
    if (stepM > LONGEST_STEP_M) this.points = [];
    if (this.points.push(toLinePoint(point)) > this.maxPoints) this.points.shift();
    this.finder = undefined;
  }

  place(point: LatLon): TrackPlace | undefined {
    if (this.points.length < 2) return undefined;
    const finder = (this.finder ??= new PassFinder([...this.points]));
    const passes = finder.near(point, ON_TRACK_M);
    const offsetM = Math.min(...passes.map((pass) => pass.offsetM));
    return passes
      .filter((pass) => pass.offsetM <= offsetM + SAME_TRACK_M)
      .flatMap((pass) =>
        presentPlaces(finder).map(({ atM, direction }) => ({
          aheadM: direction * (pass.atM - atM),
          offsetM,
        })),
      )
      .sort((a, b) => Math.abs(a.aheadM) - Math.abs(b.aheadM))
      .at(0);
  }
}
