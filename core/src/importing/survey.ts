import { Refusal } from '../api/errors';
import { distanceM, lineOf } from '../geo/point';
import { encodeLine } from '../geo/polyline';
import { leavesFirstPoint, routeInSteps, type UnsavedRoute } from '../gpx/import';
import { checkGpxLimit, GPX_LIMITS } from '../gpx/limits';
import { shortened, type Batch } from '../gpx/read';
import { MAX_NAME_LENGTH, type Landmark } from '../schemas/route';
import type { Swatch } from '../schemas/swatch';
import { mapInSteps, type Steps } from '../steps';
import { shorten } from '../text/shorten';
import type { ByteSource } from './bytes';
import { readFile, type FileBatch, type FileLine } from './readFile';

const THUMBNAIL_POINTS = 48;

/** A route that a file would give. */
export interface SurveyedTrack {
  name: string;
  color: Swatch;
  pointCount: number;
  distanceM: number;
  /** An encoded polyline. */
  thumbnail: string;
  /** Which of the file's lines it is. */
  position: number;
}

export interface FileSurvey {
  source: ByteSource;
  name: string;
  tracks: SurveyedTrack[];
  landmarks: Landmark[];
  pointCount: number;
  /** Absent if the file is too large for one import. It is then read again, a track at a time. */
  lines?: FileLine[];
}

export interface ImportedTrack {
  /** Into the survey's tracks. */
  index: number;
  route: UnsavedRoute;
}

type LineFacts = Omit<SurveyedTrack, 'name' | 'color'> &
  Pick<FileLine, 'name' | 'color' | 'part' | 'pointsIntoTrack'> & { isTrack: boolean };

/** One GPX or KML file, of which a zip may hold many. */
interface XmlFile extends Pick<Batch, 'name' | 'color'> {
  fileName: string;
  lines: LineFacts[];
}

function* factsOf(line: FileLine, position: number): Steps<LineFacts> {
  const { points, name, color, part, pointsIntoTrack } = line;
  const stepsM = yield* mapInSteps(points, (point, i) => i && distanceM(points[i - 1], point));
  const few = Array.from(
    { length: THUMBNAIL_POINTS },
    (_, i) => points[Math.round((i * (points.length - 1)) / (THUMBNAIL_POINTS - 1))],
  );
  return {
    name,
    color,
    part,
    pointsIntoTrack,
    position,
    isTrack: line.routePoints.length === 0,
    pointCount: points.length,
    distanceM: stepsM.reduce((sum, stepM) => sum + stepM),
    thumbnail: encodeLine(lineOf(few)),
  };
}

const nameOfFile = (fileName: string): string =>
  shortened(fileName.replace(/(\.(gpx|km[lz]))?(\.(xml|zip))?$/i, ''), MAX_NAME_LENGTH) ??
  'Imported route';

function tracksOf(file: XmlFile, fileName: string, defaultColor: Swatch): SurveyedTrack[] {
  const hasTrack = file.lines.some(({ isTrack }) => isTrack);
  return file.lines
    .filter(({ pointsIntoTrack }) => !(hasTrack && pointsIntoTrack))
    .map(({ name = fileName, color, part, pointCount, distanceM, thumbnail, position }) => ({
      name: part ? `${shorten(name, MAX_NAME_LENGTH - part.length - 3)} (${part})` : name,
      color: color ?? file.color ?? defaultColor,
      pointCount,
      distanceM,
      thumbnail,
      position,
    }));
}

/** A zip keeps its files in any order. By this key, day 2 comes before day 10. */
const sortKey = ({ fileName }: XmlFile): string =>
  fileName.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(9, '0'));

/** The files of one tour often each repeat all its waypoints, which are then taken once. */
function landmarkGatherer(landmarks: Landmark[]): (batch: FileBatch) => void {
  const firstEntries = new Map<string, FileBatch['entry']>();
  return ({ entry, landmarks: found }) => {
    for (const landmark of found) {
      const key = entry ? JSON.stringify(landmark) : '';
      if (!firstEntries.has(key)) firstEntries.set(key, entry);
      if (firstEntries.get(key) === entry) checkGpxLimit('waypoints', landmarks.push(landmark));
    }
  };
}

/** Checks a whole file and says what it holds, or throws a `Refusal`. */
export function* surveyFile(
  source: ByteSource,
  fileName: string,
  defaultColor: Swatch,
): Steps<FileSurvey> {
  const byEntry = new Map<FileBatch['entry'], XmlFile>();
  const landmarks: Landmark[] = [];
  const gatherLandmarks = landmarkGatherer(landmarks);
  let lines: FileLine[] | undefined = source.size > GPX_LIMITS.bytes ? undefined : [];
  let [lineCount, pointCount] = [0, 0];
  for (const batch of readFile(source)) {
    yield;
    if (!batch) continue;
    const { entry, name, color, bytesRead } = batch;
    const file = byEntry.get(entry) ?? { fileName: entry?.name ?? fileName, lines: [] };
    byEntry.set(entry, file);
    file.name ??= name;
    file.color ??= color;
    gatherLandmarks(batch);
    for (const line of batch.lines) {
      checkGpxLimit('tracks', ++lineCount);
      lines?.push(line);
      if (leavesFirstPoint(line.points)) file.lines.push(yield* factsOf(line, lineCount - 1));
    }
    pointCount = batch.pointsRead;
    if (pointCount > GPX_LIMITS.points || bytesRead > GPX_LIMITS.bytes) lines = undefined;
  }

  const files = [...byEntry.values()].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const name = (files.length === 1 && files[0].name) || nameOfFile(fileName);
  const tracks = files.flatMap((file) =>
    tracksOf(
      file,
      file.name ?? (files.length > 1 ? nameOfFile(file.fileName) : name),
      defaultColor,
    ),
  );
  if (tracks.length === 0 && landmarks.length === 0) {
    const lack = pointCount > 0 ? 'too few points to make a route' : 'no points';
    throw new Refusal('invalid_input', `This file has ${lack}`);
  }
  return { source, name, tracks, landmarks, pointCount, lines };
}

/** Makes routes of some of a file's tracks, one at a time. It gives nothing as a chance to pause. */
export function* routesIn(
  { source, tracks, lines }: FileSurvey,
  chosen: Iterable<number> = tracks.keys(),
): Generator<ImportedTrack | undefined, void> {
  const wanted = new Map([...chosen].map((index) => [tracks[index].position, index]));
  let position = 0;
  for (const batch of lines ? [{ lines }] : readFile(source, true)) {
    if (wanted.size === 0) return;
    yield;
    for (const line of batch?.lines ?? []) {
      const index = wanted.get(position);
      wanted.delete(position++);
      if (index === undefined) continue;
      const route = yield* routeInSteps(line, tracks[index]);
      yield;
      yield { index, route };
    }
  }
}
