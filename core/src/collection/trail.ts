import { distancesAlong } from '../geo/line';
import { LineIndex } from '../geo/lineIndex';
import type { LatLon } from '../geo/point';
import { buildTimetable, type Timetable } from '../navigation/timetable';
import { joinShapesInSteps } from '../planner/legShape';
import { distinctStops } from '../route/corridor';
import type { Guide } from '../schemas/guide';
import type { Steps } from '../steps';
import { cutSection, snapCut } from './cut';
import { gapBetween, joinSections } from './join';
import type { TrailSection } from './section';

/** Two passes of a line this close together are on one road. */
const DOUBLED_BACK_M = 25;

/** Sections end to end, measured as one line. It may be far longer than a route can be. */
export interface Trail {
  sections: readonly TrailSection[];
  /** Where each section begins and ends. */
  spans: { fromM: number; toM: number }[];
  line: LineIndex;
  guide: Guide;
  timetable: Timetable;
}

export function* trailOf(sections: readonly TrailSection[]): Steps<Trail> {
  const { geometry, guide, ends } = yield* joinShapesInSteps(sections);
  const distances = new Float64Array(geometry.length);
  const spans: Trail['spans'] = [];
  for (const [i, section] of sections.entries()) {
    yield;
    const own = distancesAlong(section.geometry);
    const fromM = i && spans[i - 1].toM + gapBetween(sections[i - 1], sections[i]).lengthM;
    distances.set(
      own.map((atM) => fromM + atM),
      ends[i] + 1 - own.length,
    );
    spans.push({ fromM, toM: distances[ends[i]] });
  }
  const line = yield* LineIndex.inSteps(geometry, distances);
  yield;
  return { sections, spans, line, guide, timetable: buildTimetable(guide.surfaces, line.lengthM) };
}

/** The place near `atM` at which to cut. */
export function cutPlace({ sections, spans }: Trail, atM: number): number {
  const i = Math.max(
    0,
    spans.findLastIndex(({ fromM }) => fromM <= atM),
  );
  return spans[i].fromM + snapCut(sections[i], atM - spans[i].fromM);
}

/** Where a tap would cut, once for each time that the trail comes by there, in riding order. */
export function tappedCuts(trail: Trail, tap: LatLon): number[] {
  const { offsetM } = trail.line.nearest(tap);
  return distinctStops(trail.line.near(tap, offsetM + DOUBLED_BACK_M), (place) => place.offsetM)
    .map(({ atM }) => cutPlace(trail, atM))
    .sort((a, b) => a - b);
}

export function* partOf(
  { sections, spans }: Trail,
  fromM: number,
  toM: number,
): Steps<TrailSection> {
  const parts: TrailSection[] = [];
  for (const [i, span] of spans.entries()) {
    if (Math.min(toM, span.toM) - Math.max(fromM, span.fromM) < 1) continue;
    const endM = toM >= span.toM ? Infinity : toM - span.fromM;
    parts.push(yield* cutSection(sections[i], Math.max(0, fromM - span.fromM), endM));
  }
  return yield* joinSections(parts);
}
