import { toLatLon, type LatLon, type LinePoint } from '../geo/point';
import { trackSegments } from '../recording/track';
import { asImported } from '../route/ownHeights';
import type { Collection } from '../schemas/collection';
import { tidyText } from '../schemas/common';
import type { Landmark, Route, Waypoint } from '../schemas/route';
import type { TrackPoint, Trip } from '../schemas/trip';
import { nearestGarminColor } from './colors';

type Attributes = Record<string, string | boolean | undefined>;

const ROOT: Attributes = {
  version: '1.1',
  creator: 'Dustline',
  xmlns: 'http://www.topografix.com/GPX/1/1',
  'xmlns:gpxx': 'http://www.garmin.com/xmlschemas/GpxExtensions/v3',
  'xmlns:gpx_style': 'http://www.topografix.com/GPX/gpx_style/0/2',
  'xmlns:dustline': 'urn:dustline:gpx:1',
};

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Attributes hold only numbers and fixed words. A rider's words go through `text`. */
function element(tag: string, content: string, attributes: Attributes = {}): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value ? ` ${key}="${value}"` : '',
  );
  return `<${tag}${written.join('')}>${content}</${tag}>`;
}

const block = (tag: string, lines: string[], attributes?: Attributes): string =>
  element(tag, `\n${lines.join('\n')}\n`, attributes);

function text(tag: string, words = ''): string {
  const escaped = tidyText(words).replace(/[&<>]/g, (sign) => ESCAPES[sign]);
  return escaped && element(tag, escaped);
}

// The schema allows neither an exponent nor a longitude of +180.
const decimal = (value: number, digits: number): string =>
  value.toFixed(digits).replace(/\.?0+$/, '');
const position = ({ lat, lon }: LatLon): Attributes => ({
  lat: decimal(lat, 7),
  lon: decimal(lon, 7).replace(/^180$/, '-180'),
});

function point(tag: string, at: LinePoint, details = ''): string {
  const height = at[2] === undefined ? '' : element('ele', decimal(at[2], 2));
  return element(tag, height + details, position(toLatLon(at)));
}

const wpt = ({ name, note, symbol, ...at }: Landmark): string =>
  element('wpt', text('name', name) + text('desc', note) + text('sym', symbol), position(at));

const gpxFile = (name: string, content: string[]): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${block('gpx', [element('metadata', text('name', name)), ...content], ROOT)}\n`;

const heading = ({ name, color, profile }: Route, garminTag: string): string[] => [
  text('name', name),
  block('extensions', [
    element('gpx_style:line', text('gpx_style:color', color.slice(1))),
    element(
      garminTag,
      (garminTag === 'gpxx:RouteExtension' ? text('gpxx:IsAutoNamed', 'false') : '') +
        text('gpxx:DisplayColor', nearestGarminColor(color)),
    ),
    text('dustline:ridingProfile', profile),
  ]),
];

function legEnd(waypoint: Waypoint): string {
  const { name, legMode, profile, exact, dashed, noWay, linked, bends = [] } = waypoint;
  const shape = bends.map((bend) => element('dustline:bend', '', position(bend))).join('');
  const attributes = { ...position(waypoint), legMode, profile, exact, dashed, noWay, linked };
  return element('dustline:legEnd', text('dustline:name', name) + shape, attributes);
}

function asRte(route: Route): string[] {
  const waypointsAt = new Map<number, Waypoint[]>();
  for (const waypoint of route.waypoints)
    waypointsAt.set(waypoint.index, [...(waypointsAt.get(waypoint.index) ?? []), waypoint]);
  const points = route.geometry.map((at, index) => {
    const here = waypointsAt.get(index);
    const details =
      here && text('name', here[0].name) + element('extensions', here.map(legEnd).join(''));
    return point('rtept', at, details);
  });
  return [block('rte', [...heading(route, 'gpxx:RouteExtension'), ...points])];
}

function trk(route: Route): string {
  const { geometry, waypoints } = route;
  const gaps = waypoints.slice(1).filter(({ dashed }) => dashed === 'gap');
  const starts = [0, ...gaps.map(({ index }) => index)];
  const points = geometry.map((at) => point('trkpt', at));
  const segments = starts.map((start, i) => block('trkseg', points.slice(start, starts[i + 1])));
  return block('trk', [...heading(route, 'gpxx:TrackExtension'), ...segments]);
}

const namedWaypoints = ({ waypoints }: Route): string[] =>
  waypoints.filter(({ name }) => name).map(wpt);

const asTrk = (route: Route): string[] => [...namedWaypoints(route), trk(route)];

/** An rte imports again with its waypoints and leg modes; a trk is what a GPS unit follows as is. */
export function routeToGpx(route: Route, form: 'rte' | 'trk' = 'rte'): string {
  const line = (form === 'rte' ? asRte : asTrk)(asImported(route));
  return gpxFile(route.name, [...route.landmarks.map(wpt), ...line]);
}

/** A route as one of a file's several tracks. */
export interface GpxTrack {
  wpts: string[];
  trk: string;
}

export const gpxTrackOf = (route: Route): GpxTrack => ({
  wpts: [...route.landmarks.map(wpt), ...namedWaypoints(route)],
  trk: trk(asImported(route)),
});

export function collectionToGpx({ name, landmarks }: Collection, tracks: GpxTrack[] = []): string {
  const wpts = new Set([...landmarks.map(wpt), ...tracks.flatMap((track) => track.wpts)]);
  return gpxFile(name, [...wpts, ...tracks.map((track) => track.trk)]);
}

export function tripToGpx({ name, points }: Trip): string {
  const timed = ({ lat, lon, ele, t }: TrackPoint): string =>
    point('trkpt', [lat, lon, ele], element('time', new Date(t).toISOString()));
  const segments = trackSegments(points).map((segment) => block('trkseg', segment.map(timed)));
  return gpxFile(name, [block('trk', [text('name', name), ...segments])]);
}

/** A name that every phone and computer accepts for a file. */
export function gpxFileName(name: string): string {
  const safe = tidyText(name.replace(/[/\\:*?"<>|%#]/g, ' ')).replace(/^[. ]+|[. ]+$/g, '');
  return `${safe || 'Dustline'}.gpx`;
}
