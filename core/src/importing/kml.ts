import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { Refusal } from '../api/errors';
import { nearestSwatch } from '../gpx/colors';
import { notValid } from '../gpx/limits';
import { knownHeight, type GpxPoint } from '../gpx/points';
import {
  emptyLine,
  readPosition,
  shortened,
  type Batch,
  type GpxLine,
  type Reader,
} from '../gpx/read';
import { xmlPieces, type XmlLayout } from '../gpx/xmlPieces';
import { LANDMARK_KINDS, landmarkKind } from '../landmarks/kinds';
import type { Landmark } from '../schemas/route';

type Placemark = ReturnType<typeof kml>['features'][number];
type Geometry = NonNullable<Placemark['geometry']>;

interface Style {
  stroke?: string;
  icon?: string;
  styleUrl?: string;
}

/** What togeojson makes of a placemark. A file's own data may replace any of it with a number. */
interface Properties extends Style {
  name?: string;
  description?: string | { value: string };
  coordinateProperties?: { times?: string[] | string[][] };
}

const STRICT = { locator: false, onError: onErrorStopParsing };
const LAYOUT: XmlLayout = { format: 'KML', containers: ['kml', 'Document', 'Folder'] };
/** GPSBabel repeats each point of a line as a placemark of this style. */
const LINE_POINT_STYLE = /^#(track|route)(-\w+)?$/;
const ONLY_A_LINK =
  'This file only links to a map online\nExport it again without “Keep data up to date”.';
const HTML_SIGNS: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

function parse(xml: string): Document {
  // A piece comes without the root's namespaces, and togeojson goes by prefixes alone.
  const prefixes = new Set(xml.match(/\b(?!xml)[a-z][\w-]{0,40}(?=:[a-z])/gi));
  const root = `<kml${[...prefixes].map((prefix) => ` xmlns:${prefix}="urn:any"`).join('')}>`;
  const text = xml
    .replace(/(<\/?)kml:/g, '$1')
    .replace(/<kml(\s[^<>]*[^/<>])?>/, root)
    .replaceAll('&nbsp;', ' ');
  try {
    return new DOMParser(STRICT).parseFromString(text, 'text/xml');
  } catch {
    throw notValid('KML');
  }
}

const textIn = (element: Element | undefined, ...[tag, ...deeper]: string[]): string | undefined =>
  tag ? textIn(element?.getElementsByTagName(tag)[0], ...deeper) : element?.textContent?.trim();

/** togeojson finds only the styles in the same piece. */
function noteStyles(piece: Document, styles: Map<string | undefined, Style>): void {
  for (const style of ['Style', 'StyleMap'].flatMap((tag) => [
    ...piece.getElementsByTagName(tag),
  ])) {
    const id = style.getAttribute('id') ?? (style.parentNode as Element).getAttribute('kml:id');
    styles.set(`#${id}`, {
      // KML's colours are AABBGGRR.
      stroke: textIn(style, 'LineStyle', 'color')?.replace(/^#?..(..)(..)(..)$/, '$3$2$1'),
      icon: textIn(style, 'Icon', 'href'),
      styleUrl: textIn(style, 'styleUrl'),
    });
  }
}

/** Google Earth allows spaces round a comma, where togeojson would lose the point. */
function closeUpCoordinates(piece: Document): void {
  for (const list of [...piece.getElementsByTagName('coordinates')]) {
    const text = list.textContent ?? '';
    if (/\s,|,\s/.test(text)) list.textContent = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  }
}

const partsOf = (geometry: Geometry | null): Geometry[] =>
  geometry?.type === 'GeometryCollection'
    ? geometry.geometries.flatMap(partsOf)
    : [geometry ?? []].flat();

function pointOf([lon, lat, ele]: number[], time?: string): GpxPoint {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
    readPosition({ lat: String(lat ?? ''), lon: String(lon) }, 'KML');
  return { lat, lon, ele: knownHeight(ele), time };
}

function lineOf(parts: number[][][], { name, stroke, coordinateProperties }: Properties): GpxLine {
  const line = emptyLine();
  const times = [coordinateProperties?.times ?? []].flat(2);
  for (const part of parts) {
    line.segmentStarts.add(line.points.length);
    for (const position of part) line.points.push(pointOf(position, times[line.points.length]));
  }
  return { ...line, name: shortened(String(name ?? ''), 60), color: nearestSwatch(stroke ?? '') };
}

const withoutHtml = (html: string): string =>
  html
    .replace(/<\/?[a-z][^<>]*>/gi, ' ')
    .replace(/&(#?\w+);/g, (_, sign: string) => HTML_SIGNS[sign] ?? ' ');

function landmarkOf(position: number[], { description = '', ...given }: Properties): Landmark {
  const { lat, lon } = pointOf(position);
  const name = shortened(String(given.name ?? ''), 120);
  const html = typeof description === 'object' ? description.value : String(description);
  const note = shortened(withoutHtml(html), 500);
  const kind = landmarkKind({ symbol: String(given.icon).split('/').pop() });
  const symbol = kind === 'other' ? undefined : LANDMARK_KINDS[kind].symbol;
  return { lat, lon, name, symbol, note: note === name ? undefined : note };
}

function addPlacemark(
  { lines, landmarks }: Batch,
  placemark: Placemark,
  styles: Map<string | undefined, Style>,
): void {
  const own: Properties = placemark.properties ?? {};
  const style = styles.get(own.styleUrl);
  const properties = { ...(styles.get(style?.styleUrl) ?? style), ...own };
  const parts = partsOf(placemark.geometry);
  const drawn = parts.flatMap((part) => (part.type === 'LineString' ? [part.coordinates] : []));
  if (drawn.length > 0) lines.push(lineOf(drawn, properties));
  else if (!LINE_POINT_STYLE.test(own.styleUrl ?? ''))
    for (const part of parts)
      if (part.type === 'Point') landmarks.push(landmarkOf(part.coordinates, properties));
}

export const readKml: Reader = function* (texts, linesOnly) {
  const styles = new Map<string | undefined, Style>();
  let [hasLink, hasPlacemark] = [false, false];
  for (const cut of xmlPieces(texts, LAYOUT)) {
    const xml = cut?.xml ?? '';
    const batch: Batch = { lines: [], landmarks: [] };
    if (linesOnly ? /LineString|LinearRing|Track/.test(xml) : xml) {
      const piece = parse(xml);
      noteStyles(piece, styles);
      closeUpCoordinates(piece);
      const title = [...piece.getElementsByTagName('name')].find(
        ({ parentNode }) => parentNode?.nodeName === 'Document',
      );
      batch.name = shortened(textIn(title)?.replace(/\.km[lz]$/i, '') ?? '', 60);
      for (const placemark of kml(piece).features) addPlacemark(batch, placemark, styles);
      hasLink ||= xml.includes('<NetworkLink') && /<href>(<!\[CDATA\[)?http/.test(xml);
      hasPlacemark ||= batch.lines.length + batch.landmarks.length > 0;
    }
    yield batch;
  }
  if (hasLink && !hasPlacemark && !linesOnly) throw new Refusal('invalid_input', ONLY_A_LINK);
};
