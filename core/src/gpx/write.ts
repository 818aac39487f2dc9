import type { LatLon, LinePoint } from '../geo/point';
import { tidyText } from '../schemas/common';
import type { Landmark, Route } from '../schemas/route';
import { nearestGarminColor } from './colors';

type Attributes = Record<string, string | boolean | undefined>;

const ROOT: Attributes = {
  version: '1.1',
  creator: 'Dustline',
  xmlns: 'http://www.topografix.com/GPX/1/1',
  'xmlns:gpxx': 'http://www.garmin.com/xmlschemas/GpxExtensions/v3',
  'xmlns:trp': 'http://www.garmin.com/xmlschemas/TripExtensions/v1',
  'xmlns:gpx_style': 'http://www.topografix.com/GPX/gpx_style/0/2',
  'xmlns:dustline': 'urn:dustline:gpx:1',
};

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Attributes hold only numbers and fixed words. A rider's words go through `text`. */
export function element(tag: string, content: string, attributes: Attributes = {}): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value ? ` ${key}="${value}"` : '',
  );
  return `<${tag}${written.join('')}>${content}</${tag}>`;
}

export const block = (tag: string, lines: string[], attributes?: Attributes): string =>
  element(tag, `\n${lines.join('\n')}\n`, attributes);

export function text(tag: string, words = ''): string {
  const escaped = tidyText(words).replace(/[&<>]/g, (sign) => ESCAPES[sign]);
  return escaped && element(tag, escaped);
}

// The schema allows neither an exponent nor a longitude of +180.
function decimal(value: number, digits: number): string {
  const fixed = value.toFixed(digits);
  return fixed.endsWith('0') ? fixed.replace(/\.?0+$/, '') : fixed;
}
function longitude(lon: number): string {
  const written = decimal(lon, 7);
  return written === '180' ? '-180' : written;
}
export const position = ({ lat, lon }: LatLon): Attributes => ({
  lat: decimal(lat, 7),
  lon: longitude(lon),
});

/** Written out, since a country's trail has 140,000 of them. */
export function point(tag: string, at: LinePoint, details = ''): string {
  const height = at[2] === undefined ? '' : `<ele>${decimal(at[2], 2)}</ele>`;
  return `<${tag} lat="${decimal(at[0], 7)}" lon="${longitude(at[1])}">${height}${details}</${tag}>`;
}

export const wpt = ({ name, note, symbol, type, ...at }: Landmark): string =>
  element(
    'wpt',
    text('name', name) + text('desc', note) + text('sym', symbol) + text('type', type),
    position(at),
  );

export const gpxFile = (name: string, content: string[]): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${block('gpx', [element('metadata', text('name', name)), ...content], ROOT)}\n`;

export const heading = (
  { name, color, profile }: Route,
  garminTag: string,
  ...extensions: string[]
): string[] => [
  text('name', name),
  block('extensions', [
    element('gpx_style:line', text('gpx_style:color', color.slice(1))),
    element(
      garminTag,
      (garminTag === 'gpxx:RouteExtension' ? text('gpxx:IsAutoNamed', 'false') : '') +
        text('gpxx:DisplayColor', nearestGarminColor(color)),
    ),
    text('dustline:ridingProfile', profile),
    ...extensions,
  ]),
];

/** A route's line, or its points from `first` to `last`, with a new segment after each gap. */
export function trk(route: Route, first = 0, last = route.geometry.length - 1): string {
  const gapEnds = route.waypoints
    .filter(({ dashed, index }) => dashed === 'gap' && index > first && index <= last)
    .map(({ index }) => index - first);
  const points = route.geometry.slice(first, last + 1).map((at) => point('trkpt', at));
  const segments = [0, ...gapEnds].map((start, i) =>
    block('trkseg', points.slice(start, gapEnds[i])),
  );
  return block('trk', [...heading(route, 'gpxx:TrackExtension'), ...segments]);
}
