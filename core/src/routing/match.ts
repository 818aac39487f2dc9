import { Refusal } from '../api/errors';
import { cumulativeM, segmentAt } from '../geo/line';
import { distanceM, interpolate, toLatLon, type LatLon, type LinePoint } from '../geo/point';
import { EMPTY_GUIDE, joinGuides, UNKNOWN_GROUND_KMH } from '../route/guide';
import type { Station } from '../route/ownHeights';
import { MAX_GUIDE_ITEMS, type Guide } from '../schemas/guide';
import { countInSteps, type Steps } from '../steps';
import { edgeLengthM } from './arcs';
import { OutOfSteps } from './frontier';
import type { Graph } from './graph';
import { guideAlong, ridingTimeS } from './guide';
import { pathLine, toTenths, type Path } from './path';
import { MAX_STEP_M, noiseOf, OFF_MAP, tracePoints, type TraceStep } from './trace';
import { wayProfile } from './wayProfile';

/** Points closer together than this add more noise than shape; a precise line may have closer. */
const MIN_STEP_M = 30;
const PRECISE_STEP_M = 12;
const PRECISE_NOISE_M = 1.5;
/** No road runs straight for longer, so a longer segment is a gap in the line. */
const MAX_SEGMENT_M = 50_000;
const MAX_SAMPLES = 120_000;

interface LineMatch {
  guide: Guide;
  /** The height of the way under each point of the line, where there is one. */
  heights: (number | undefined)[];
  /** The way's heights between points that lie too far apart to show its grades. */
  between: Station[];
}

interface Sample extends LatLon {
  lineM: number;
}

/** A part of the line that follows the graph, with the places that agree on the two. */
interface Run {
  path: Path;
  pathM: number[];
  lineM: number[];
}

const tooLong = (): Refusal =>
  new Refusal('too_large', 'This line is too long to match to the map. Split it into days.');

function* sampleLine(
  line: readonly LinePoint[],
  distances: Float64Array,
  stepM: number,
): Steps<Sample[]> {
  const samples = [{ ...toLatLon(line[0]), lineM: 0 }];
  yield* countInSteps(line.length - 1, (segment) => {
    const i = segment + 1;
    const segmentM = distances[i] - distances[i - 1];
    const parts =
      segmentM > MAX_SEGMENT_M ? 1 : 1 + Math.floor(segmentM / (MAX_STEP_M - 2 * MIN_STEP_M));
    for (let part = 1; part <= parts; part++) {
      const point = toLatLon(interpolate(line[i - 1], line[i], part / parts));
      if (i < line.length - 1 && distanceM(samples[samples.length - 1], point) < stepM) continue;
      samples.push({ ...point, lineM: distances[i] - segmentM * (1 - part / parts) });
    }
    if (samples.length > MAX_SAMPLES) throw tooLong();
  });
  return samples;
}

function runsOf(graph: Graph, trace: TraceStep[], samples: Sample[]): Run[] {
  const runs: Run[] = [];
  let riddenM = 0;
  for (const { point, arc, atM, before, entered } of trace) {
    if (arc === OFF_MAP) continue;
    if (before?.arc === OFF_MAP) {
      runs.push({ path: [{ arc, fromM: atM, toM: atM }], pathM: [], lineM: [] });
      riddenM = 0;
    }
    const { path, pathM, lineM } = runs[runs.length - 1];
    const rideOnTo = (toM: number): void => {
      const stretch = path[path.length - 1];
      const endM = Math.min(Math.max(toM, stretch.toM), edgeLengthM(graph, stretch.arc >> 1));
      riddenM += endM - stretch.toM;
      stretch.toM = endM;
    };
    for (const next of entered) {
      rideOnTo(Infinity);
      path.push({ arc: next, fromM: 0, toM: 0 });
    }
    const turnedRound = arc !== path[path.length - 1].arc;
    if (turnedRound) path.push({ arc, fromM: atM, toM: atM });
    rideOnTo(atM);
    pathM.push(riddenM);
    lineM.push(samples[point].lineM);
  }
  return runs.filter(({ lineM }) => lineM[lineM.length - 1] > lineM[0]);
}

/** Carries a distance from one scale to another, given places that agree on the two. */
function convert(atM: number, from: number[], to: number[]): number {
  const i = segmentAt(from, atM);
  const fraction = atM >= from[i + 1] ? 1 : (atM - from[i]) / (from[i + 1] - from[i]);
  return to[i] + (to[i + 1] - to[i]) * fraction;
}

function guideOfRun(graph: Graph, { path, pathM, lineM }: Run, noiseM: number): Guide {
  const { cues, surfaces, cautions } = guideAlong(graph, path);
  const onLine = (atM: number): number => toTenths(convert(atM, pathM, lineM));
  // Within its noise of either end, a line cannot tell which way it came or went.
  const firstSureM = 2 * noiseM;
  const lastSureM = pathM[pathM.length - 1] - firstSureM;
  return {
    cues: cues
      .filter(({ atM, turn }) => turn === 'roundabout' || (atM > firstSureM && atM < lastSureM))
      .map((cue) => ({ ...cue, atM: onLine(cue.atM) })),
    surfaces: surfaces
      .map((span, i) => ({
        ...span,
        fromM: i === 0 ? toTenths(lineM[0]) : onLine(span.fromM),
        toM: onLine(i === surfaces.length - 1 ? Infinity : span.toM),
      }))
      .filter(({ fromM, toM }) => toM > fromM),
    cautions: cautions
      .filter(({ atM, lengthM = 0 }) => atM + lengthM > firstSureM && atM < lastSureM)
      .map(({ lengthM, ...caution }) => ({
        ...caution,
        atM: onLine(caution.atM),
        ...(lengthM
          ? { lengthM: toTenths(onLine(caution.atM + lengthM) - onLine(caution.atM)) }
          : {}),
      })),
  };
}

function offMapGuide(startM: number, endM: number): Guide {
  const [fromM, toM] = [toTenths(startM), toTenths(endM)];
  if (toM <= fromM) return EMPTY_GUIDE;
  const durationS = toTenths(ridingTimeS(toM - fromM, UNKNOWN_GROUND_KMH));
  return { ...EMPTY_GUIDE, surfaces: [{ fromM, toM, surface: 'off-map', durationS }] };
}

function* findRuns(graph: Graph, samples: Sample[], noiseM: number): Steps<Run[]> {
  try {
    return runsOf(graph, yield* tracePoints(graph, samples, noiseM), samples);
  } catch (error) {
    throw error instanceof OutOfSteps ? tooLong() : error;
  }
}

/** What the map knows of a line that came from elsewhere, measured along that line as it is. */
export function* matchLine(graph: Graph, line: readonly LinePoint[]): Steps<LineMatch> {
  const distances = cumulativeM(line);
  const sparse = yield* sampleLine(line, distances, MIN_STEP_M);
  const noiseM = yield* noiseOf(graph, sparse);
  const samples =
    noiseM > PRECISE_NOISE_M ? sparse : yield* sampleLine(line, distances, PRECISE_STEP_M);
  const heights: LineMatch['heights'] = line.map(() => undefined);
  const between: Station[][] = [];
  const guides: Guide[] = [];
  let describedM = 0;
  let point = 0;
  for (const run of yield* findRuns(graph, samples, noiseM)) {
    yield;
    guides.push(offMapGuide(describedM, run.lineM[0]), guideOfRun(graph, run, noiseM));
    describedM = run.lineM[run.lineM.length - 1];
    while (distances[point] < run.lineM[0]) point++;
    const first = point;
    while (distances[point] <= describedM) point++;
    yield;
    const way = pathLine(graph, run.path);
    const profile = yield* wayProfile(way, distances.subarray(first, point), (atM) =>
      convert(atM, run.lineM, run.pathM),
    );
    between.push(profile.between);
    profile.heights.forEach((heightM, i) => {
      heights[first + i] = Number.isNaN(heightM) ? undefined : heightM;
    });
  }
  const guide = joinGuides([...guides, offMapGuide(describedM, distances[line.length - 1])]);
  if ([guide.cues, guide.surfaces, guide.cautions].some((items) => items.length > MAX_GUIDE_ITEMS))
    throw tooLong();
  return { guide, heights, between: between.flat().slice(0, MAX_GUIDE_ITEMS) };
}
