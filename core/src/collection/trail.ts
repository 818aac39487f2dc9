import { LineIndex } from '../geo/lineIndex';
import type { LatLon } from '../geo/point';
import { buildTimetable, type Timetable } from '../navigation/timetable';
import { joinShapes } from '../planner/legShape';
import { distinctStops } from '../route/corridor';
import type { Guide } from '../schemas/guide';
import { cutSection, snapCut } from './cut';
import { joinSections } from './join';
import type { Section } from './section';

/** Two passes of a line this close together are on one road. */
const DOUBLED_BACK_M = 25;

/** Sections end to end, measured as one line. It may be far longer than a route can be. */
export interface Trail {
  sections: readonly Section[];
  /** Where each section begins and ends. */
  spans: { fromM: number; toM: number }[];
  line: LineIndex;
  guide: Guide;
  timetable: Timetable;
}

export function trailOf(sections: readonly Section[]): Trail {
  const { geometry, guide, ends } = joinShapes(sections);
  const line = new LineIndex(geometry);
  const spans = ends.map((end, i) => ({
    fromM: line.distances[end - (sections[i].geometry.length - 1)],
    toM: line.distances[end],
  }));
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

export function partOf({ sections, spans }: Trail, fromM: number, toM: number): Section {
  return joinSections(
    sections.flatMap((section, i) => {
      const span = spans[i];
      if (Math.min(toM, span.toM) - Math.max(fromM, span.fromM) < 1) return [];
      const endM = toM >= span.toM ? Infinity : toM - span.fromM;
      return cutSection(section, Math.max(0, fromM - span.fromM), endM);
    }),
  );
}
