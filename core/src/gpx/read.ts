import type { LatLon } from '../geo/point';
import type { Swatch } from '../schemas/swatch';
import { eleSchema, tidyText } from '../schemas/common';
import {
  ridingProfileSchema,
  waypointSchema,
  type Landmark,
  type RidingProfile,
  type Waypoint,
} from '../schemas/route';
import { shorten } from '../text/shorten';
import { nearestSwatch } from './colors';
import { checkGpxLimit, notGpx } from './limits';
import { childOf, descendants, parseInPieces, textOf, type XmlNode } from './xml';

export interface GpxPoint extends LatLon {
  ele?: number;
  time?: string;
}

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

export interface GpxFile {
  name?: string;
  color?: Swatch;
  lines: GpxLine[];
  landmarks: Landmark[];
}

const LOWEST_M = eleSchema.minValue ?? 0;
const HIGHEST_M = eleSchema.maxValue ?? 0;

export const shortened = (text: string, length: number): string | undefined =>
  shorten(tidyText(text), length) || undefined;

const numberOf = (text = ''): number => (text.trim() ? Number(text) : NaN);

function degreesOf(text: string | undefined, label: string, limit: number): number {
  const degrees = numberOf(text);
  if (Math.abs(degrees) <= limit) return degrees;
  const shown = shortened(text ?? '', 20);
  throw notGpx(shown ? `“${shown}” is not a ${label}.` : `A point has no ${label}.`);
}

const positionOf = (node: XmlNode): LatLon => ({
  lat: degreesOf(node[':@']?.lat, 'latitude', 90),
  lon: degreesOf(node[':@']?.lon, 'longitude', 180),
});

function pointOf(node: XmlNode, content: XmlNode[]): GpxPoint {
  const { lat, lon } = positionOf(node);
  const ele = numberOf(textOf(content, 'ele'));
  const time = textOf(content, 'time');
  return { lat, lon, ele: ele >= LOWEST_M && ele <= HIGHEST_M ? ele : undefined, time };
}

function landmarkOf(node: XmlNode, content: XmlNode[]): Landmark {
  const name = shortened(textOf(content, 'name'), 120);
  const note = shortened(textOf(content, 'desc') || textOf(content, 'cmt'), 500);
  const symbol = shortened(textOf(content, 'sym') || textOf(content, 'type'), 60);
  return { ...positionOf(node), name, symbol, note: note === name ? undefined : note };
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

function addRoutePoint(line: GpxLine, node: XmlNode, content: XmlNode[]): void {
  const index = line.points.push(pointOf(node, content)) - 1;
  const name = textOf(content, 'name');
  line.routePoints.push({ index, name: name ? shortened(name, 120) : undefined });
  const extensions = childOf(content, 'extensions');
  if (extensions.length === 0) return;
  line.pointsIntoTrack ||= textOf(extensions, 'trkpt_idx') !== '';
  for (const own of descendants(extensions, 'legEnd').flatMap((end) => ownWaypointOf(end, index)))
    line.ownWaypoints.push(own);
  for (const shape of descendants(extensions, 'rpt')) line.points.push(positionOf(shape));
}

function addPoints(line: GpxLine, content: XmlNode[], continues: boolean): void {
  content.forEach((node, position) => {
    if (node.trkpt) line.points.push(pointOf(node, node.trkpt));
    else if (node.rtept) addRoutePoint(line, node, node.rtept);
    else if (node.trkseg) {
      if (!continues || position > 0) line.segmentStarts.add(line.points.length);
      addPoints(line, node.trkseg, false);
    }
  });
}

function addLine({ lines }: GpxFile, content: XmlNode[], continues: boolean): void {
  if (!continues)
    lines.push({ points: [], segmentStarts: new Set(), routePoints: [], ownWaypoints: [] });
  const line = lines[lines.length - 1];
  const extensions = childOf(content, 'extensions');
  line.name ??= shortened(textOf(content, 'name'), 60);
  line.color ??= colorOf(extensions);
  line.profile ??= ridingProfileSchema.options.find(
    (profile) => profile === textOf(extensions, 'ridingProfile'),
  );
  addPoints(line, content, continues);
}

/** Reads what a file holds, yielding the fraction read so far. */
export function* readGpx(bytes: Uint8Array): Generator<number, GpxFile> {
  checkGpxLimit('bytes', bytes.length);
  const file: GpxFile = { lines: [], landmarks: [] };
  for (const { content, continues, fractionRead } of parseInPieces(bytes)) {
    // GPX 1.0 has no metadata element.
    const name = textOf(childOf(content, 'metadata'), 'name') || textOf(content, 'name');
    file.name ??= shortened(name, 60);
    file.color ??= nearestSwatch(textOf(childOf(content, 'extensions'), 'color'));
    content.forEach((node, position) => {
      const line = node.trk ?? node.rte;
      if (line) addLine(file, line, continues && position === 0);
      else if (node.wpt) file.landmarks.push(landmarkOf(node, node.wpt));
    });
    const pointCount = file.lines.reduce((count, { points }) => count + points.length, 0);
    checkGpxLimit('points', pointCount);
    checkGpxLimit('waypoints', file.landmarks.length);
    checkGpxLimit('routes', file.lines.length);
    yield fractionRead;
  }
  return file;
}
