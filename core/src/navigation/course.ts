import type { LinePoint } from '../geo/point';
import type { RoutePois } from '../route/corridor';
import { steepStretchesInSteps, type SteepStretch } from '../route/grade';
import type { Caution, Guide, Surface, SurfaceSpan } from '../schemas/guide';
import type { Landmark, Waypoint } from '../schemas/route';
import type { Profile } from '../schemas/user';
import { finish, type Steps } from '../steps';
import { fuelSigns, type FuelDetails } from './fuelSigns';
import { landmarkSigns, type LandmarkDetails } from './landmarkSigns';
import { finderOf, type PassFinder } from './passes';
import { buildTimetable, type Timetable } from './timetable';
import { turnSigns, type Turn } from './turnSigns';

const STEEP_GAP_M = 300;
// A bridge deck or a paved ramp is not worth two announcements.
const SHORTEST_SURFACE_M = 100;

type Stop = Pick<Waypoint, 'index' | 'name' | 'dashed'>;

export interface CourseLine {
  geometry: readonly LinePoint[];
  waypoints?: readonly Stop[];
  guide?: Guide;
  landmarks?: readonly Landmark[];
}

type Warnings = Pick<Profile, 'warnSteep' | 'warnOffRoute' | 'gradeThresholdPct'>;

const USUAL_WARNINGS: Warnings = { warnSteep: true, warnOffRoute: true, gradeThresholdPct: 12 };

interface SignDetails {
  turn: Turn;
  /** A negative grade is a descent. */
  steep: { gradePct: number; lengthM: number };
  surface: { surface: Exclude<Surface, 'unknown'> };
  caution: { caution: Caution['kind']; lengthM?: number; note?: string };
  fuel: FuelDetails;
  hazard: LandmarkDetails & { lengthM: number };
  /** Any other marked place. It is listed, and not called. */
  landmark: LandmarkDetails;
  waypoint: { number: number; name?: string };
}

export type SignKind = keyof SignDetails;

/** Something along the way that a rider is told about. */
export type Sign<Kind extends SignKind = SignKind> = {
  [K in Kind]: { kind: K; atM: number } & SignDetails[K];
}[Kind];

/** A route made ready to be followed: built once, then only read. */
export interface Course {
  finder: PassFinder;
  /** Each list is in riding order. */
  signs: { [Kind in SignKind]: Sign<Kind>[] };
  timetable: Timetable;
  warnings: Warnings;
}

function steepSigns(stretches: readonly SteepStretch[]): Sign<'steep'>[] {
  const signs: Sign<'steep'>[] = [];
  const latest = new Map<number, Sign<'steep'>>();
  for (const { fromM, toM, gradePct } of stretches) {
    const alike = latest.get(Math.sign(gradePct));
    if (alike && fromM - (alike.atM + alike.lengthM) <= STEEP_GAP_M) {
      alike.lengthM = toM - alike.atM;
      if (Math.abs(gradePct) > Math.abs(alike.gradePct)) alike.gradePct = gradePct;
    } else {
      const sign: Sign<'steep'> = { kind: 'steep', atM: fromM, lengthM: toM - fromM, gradePct };
      signs.push(sign);
      latest.set(Math.sign(gradePct), sign);
    }
  }
  return signs;
}

function surfaceSigns(spans: readonly SurfaceSpan[]): Sign<'surface'>[] {
  const signs: Sign<'surface'>[] = [];
  let underWheel: Surface | undefined;
  let atM = 0;
  spans.forEach(({ surface, fromM, toM }, i) => {
    if (surface !== spans[i - 1]?.surface) atM = fromM;
    if (surface === 'unknown' || surface === underWheel) return;
    if (atM > 0 && toM - atM < SHORTEST_SURFACE_M) return;
    if (underWheel || (atM > 0 && surface !== 'paved'))
      signs.push({ kind: 'surface', atM, surface });
    underWheel = surface;
  });
  return signs;
}

/** The waypoints between start and finish, except those that only mark a break in a file. */
const waypointSigns = (stops: readonly Stop[], { distances }: PassFinder): Sign<'waypoint'>[] =>
  stops.slice(1, -1).flatMap(({ index, name, dashed }, i) => {
    const isBreak = !name && (dashed === 'gap' || stops[i + 2].dashed === 'gap');
    return isBreak ? [] : { kind: 'waypoint', atM: distances[index], number: i + 2, name };
  });

export function* buildCourseInSteps(
  { geometry, waypoints = [], guide, landmarks = [] }: CourseLine,
  warnings: Warnings = USUAL_WARNINGS,
): Steps<Course> {
  yield;
  const steep = yield* steepStretchesInSteps(geometry, warnings.gradeThresholdPct);
  yield;
  const finder = finderOf(geometry);
  yield;
  const { cues = [], surfaces = [], cautions = [] } = guide ?? {};
  return {
    finder,
    warnings,
    timetable: buildTimetable(surfaces, finder.lengthM),
    signs: {
      turn: turnSigns(cues, finder),
      steep: steepSigns(steep),
      surface: surfaceSigns(surfaces),
      caution: cautions.map((caution) => ({ ...caution, kind: 'caution', caution: caution.kind })),
      fuel: [],
      ...(yield* landmarkSigns(finder, landmarks)),
      waypoint: waypointSigns(waypoints, finder),
    },
  };
}

export const buildCourse = (line: CourseLine, warnings?: Warnings): Course =>
  finish(buildCourseInSteps(line, warnings));

export function withFuel(course: Course, fuel: RoutePois, tankRangeKm: number | null): Course {
  return { ...course, signs: { ...course.signs, fuel: fuelSigns(fuel, tankRangeKm) } };
}

/** Every sign in riding order. A marked station that has a fuel sign is listed once. */
export function cueSheetOf({ signs }: Course): Sign[] {
  const hasFuelSign = ({ landmark: { lat, lon, name } }: Sign<'landmark'>): boolean =>
    signs.fuel.some(
      ({ landmark }) => landmark?.lat === lat && landmark.lon === lon && landmark.name === name,
    );
  return Object.values({ ...signs, landmark: signs.landmark.filter((sign) => !hasFuelSign(sign)) })
    .flat()
    .sort((a, b) => a.atM - b.atM);
}

/** The index of the first sign beyond `atM`, which is the list's length if there is none. */
export function indexBeyond(signs: readonly { atM: number }[], atM: number): number {
  let low = 0;
  let high = signs.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (signs[middle].atM > atM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Where a sign stops applying. */
export const endOf = (sign: Sign): number => sign.atM + (('lengthM' in sign && sign.lengthM) || 0);
