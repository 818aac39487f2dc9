import type { LatLon } from '../geo/point';
import type { Swatch } from '../schemas/swatch';
import { tidyText } from '../schemas/common';
import {
  ridingProfileSchema,
  waypointSchema,
  type Landmark,
  type RidingProfile,
  type Waypoint,
} from '../schemas/route';
import { shorten } from '../text/shorten';
import { nearestSwatch } from './colors';
import { checkGpxLimit, notValid, type FileFormat } from './limits';
import { knownHeight, plainPointsAt, type GpxPoint } from './points';
import { childOf, contentOf, descendants, textOf, type XmlNode } from './xml';
import { xmlPieces, type XmlLayout } from './xmlPieces';

/** A trk or an rte. */
export interface GpxLine {
  name?: string;
  color?: Swatch;
  profile?: RidingProfile;
  points: GpxPoint[];
  /** The index of each trkseg's first point. */
  segmentStarts: Set<number>;
  /** The rtept elements, between which Garmin's points give the shape of the road. */
  routePoints: { index: number; name?: string }[];
  /** The waypoints of a route that Dustline exported. */
  ownWaypoints: Waypoint[];
  /** An rte in which OsmAnd notes the points that a track was planned through. */
  pointsIntoTrack?: boolean;
}

/** What one step of reading a file found. */
export interface Batch {
  name?: string;
  color?: Swatch;
  /** Those that ended in this step. */
  lines: GpxLine[];
  landmarks: Landmark[];
}

/** With `linesOnly`, it may pass over all else. */
export type Reader = (texts: Iterable<string>, linesOnly: boolean) => Generator<Batch, void>;

/** Runs of plain points, by the mark of the one element that stands for each. */
type Runs = Map<string | undefined, GpxPoint[]>;

const RUN_MARK = 'dustline-run';

export const emptyLine = (): GpxLine => ({
  points: [],
  segmentStarts: new Set(),
  routePoints: [],
  ownWaypoints: [],
});

export const shortened = (text: string, length: number): string | undefined =>
  shorten(tidyText(text), length) || undefined;

const numberOf = (text = ''): number => (text.trim() ? Number(text) : NaN);

function degreesOf(text = '', label: string, limit: number, format: FileFormat): number {
  const degrees = numberOf(text);
  if (Math.abs(degrees) <= limit) return degrees;
  const shown = shortened(text, 20);
  throw notValid(format, shown ? `“${shown}” is not a ${label}.` : `A point has no ${label}.`);
}

export const readPosition = (
  { lat, lon }: { lat?: string; lon?: string },
  format: FileFormat,
): LatLon => ({
  lat: degreesOf(lat, 'latitude', 90, format),
  lon: degreesOf(lon, 'longitude', 180, format),
});

const positionOf = (node: XmlNode): LatLon => readPosition(node[':@'] ?? {}, 'GPX');

function pointOf(node: XmlNode, content: XmlNode[]): GpxPoint {
  const { lat, lon } = positionOf(node);
  const ele = knownHeight(numberOf(textOf(content, 'ele')));
  return { lat, lon, ele, time: textOf(content, 'time') };
}

/** BaseCamp writes a note twice. Other apps put different things in the two. */
function noteOf(content: XmlNode[], name?: string): string | undefined {
  const [first = '', second = ''] = [textOf(content, 'desc'), textOf(content, 'cmt')]
    .map(tidyText)
    .filter((note) => note && note !== name);
  if (first.includes(second)) return shortened(first, 500);
  return shortened(second.includes(first) ? second : `${first} · ${second}`, 500);
}

function landmarkOf(node: XmlNode, content: XmlNode[]): Landmark {
  const name = shortened(textOf(content, 'name'), 120);
  const symbol = shortened(textOf(content, 'sym'), 60);
  // Garmin gives every waypoint the type "user".
  const type = shortened(textOf(content, 'type').replace(/^user$/, ''), 60);
  return { ...positionOf(node), name, symbol, type, note: noteOf(content, name) };
}

const colorOf = (extensions: XmlNode[]): Swatch | undefined =>
  ['color', 'DisplayColor']
    .map((tag) => nearestSwatch(textOf(descendants(extensions, tag), tag)))
    .find(Boolean);

function ownWaypointOf(node: XmlNode, index: number): Waypoint | [] {
  const content = node.legEnd ?? [];
  const bends = descendants(content, 'bend').map(positionOf);
  const flag = (name: string): true | undefined => node[':@']?.[name] === 'true' || undefined;
  const waypoint = waypointSchema.safeParse({
    ...node[':@'],
    ...positionOf(node),
    index,
    name: shortened(textOf(content, 'name'), 120),
    exact: flag('exact'),
    noWay: flag('noWay'),
    linked: flag('linked'),
    bends: bends.length > 0 ? bends : undefined,
  });
  return waypoint.data ?? [];
}

/** Says whether the element stood for a run of points. */
function addRun({ points, routePoints }: GpxLine, node: XmlNode, runs: Runs): boolean {
  const mark = node[':@']?.[RUN_MARK];
  const run = runs.get(mark) ?? [];
  if (node.rtept) run.forEach((_, i) => routePoints.push({ index: points.length + i }));
  points.push(...run);
  return runs.delete(mark);
}

function addRoutePoint(line: GpxLine, node: XmlNode, runs: Runs): void {
  const content = node.rtept ?? [];
  const index = line.points.push(pointOf(node, content)) - 1;
  const name = textOf(content, 'name');
  line.routePoints.push({ index, name: name ? shortened(name, 120) : undefined });
  const extensions = childOf(content, 'extensions');
  if (extensions.length === 0) return;
  line.pointsIntoTrack ||= textOf(extensions, 'trkpt_idx') !== '';
  for (const own of descendants(extensions, 'legEnd').flatMap((end) => ownWaypointOf(end, index)))
    line.ownWaypoints.push(own);
  for (const shape of descendants(extensions, 'rpt'))
    if (!addRun(line, shape, runs)) line.points.push(positionOf(shape));
}

function addPoints(line: GpxLine, content: XmlNode[], runs: Runs, inSegment = false): void {
  content.forEach((node, position) => {
    if ((node.trkpt ?? node.rtept) && addRun(line, node, runs)) return;
    if (node.trkpt) line.points.push(pointOf(node, node.trkpt));
    else if (node.rtept) addRoutePoint(line, node, runs);
    else if (node.trkseg) {
      if (!inSegment || position > 0) line.segmentStarts.add(line.points.length);
      addPoints(line, node.trkseg, runs);
    }
  });
}

function addHeading(line: GpxLine, content: XmlNode[]): void {
  const extensions = childOf(content, 'extensions');
  line.name ??= shortened(textOf(content, 'name'), 60);
  line.color ??= colorOf(extensions);
  line.profile ??= ridingProfileSchema.options.find(
    (profile) => profile === textOf(extensions, 'ridingProfile'),
  );
}

const gpxLayout = (runs: Runs): XmlLayout => ({
  format: 'GPX',
  containers: ['gpx', 'trk', 'trkseg', 'rte'],
  shortcut(tag, text, at) {
    const run = plainPointsAt(tag, text, at);
    if (!run) return undefined;
    const mark = String(runs.size);
    runs.set(mark, run.points);
    return { xml: `<${tag} ${RUN_MARK}="${mark}"/>`, end: run.end };
  },
});

export const readGpx: Reader = function* (texts, linesOnly) {
  const runs: Runs = new Map();
  let unfinished: GpxLine | undefined;
  for (const piece of xmlPieces(texts, gpxLayout(runs))) {
    const batch: Batch = { lines: [], landmarks: [] };
    if (piece && (!linesOnly || /[<:](trk|rte)\b/.test(piece.xml))) {
      const content = contentOf(piece.xml);
      // GPX 1.0 has no metadata element.
      const name = textOf(childOf(content, 'metadata'), 'name') || textOf(content, 'name');
      batch.name = shortened(name, 60);
      batch.color = nearestSwatch(textOf(childOf(content, 'extensions'), 'color'));
      for (const node of content) {
        if (node.wpt) batch.landmarks.push(landmarkOf(node, node.wpt));
        const parts = node.trk ?? node.rte;
        if (!parts) continue;
        const line = unfinished ?? emptyLine();
        addHeading(line, parts);
        addPoints(line, parts, runs, !!unfinished && piece.openBefore > 2);
        checkGpxLimit('points', line.points.length);
        batch.lines.push(line);
        unfinished = undefined;
      }
      const last = content.at(-1);
      if (piece.openAfter > 1 && (last?.trk ?? last?.rte)) unfinished = batch.lines.pop();
    }
    if (piece) runs.clear();
    yield batch;
  }
};
