import type { LatLon } from '../geo/point';
import { decodeLinkPart, parseDirections } from './directions';

const DECIMAL = '(-?\\d+(?:\\.\\d+)?)';
const COMMA = '(?:,|%2C)(?:[+ ]|%20)?';

/** Where map links keep a position. A dropped pin comes before the middle of the view. */
const LINK_POSITIONS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]m?lat=${DECIMAL}&m?(?:lon|lng)=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr|pin)=(?:loc:|[^&@]*@)?${DECIMAL}${COMMA}${DECIMAL}`,
  `(?:geo: ?|/@?)${DECIMAL}${COMMA}${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Where map links keep the name of a place. */
const LINK_NAME =
  /(?:[?&](?:q|query|address|destination|daddr)=|\/maps\/(?:place|search)\/)([^&#/?]+)/i;
const LINK = /:\/\/|\bgeo:/i;

const AXIS_LABEL = /\b(?:LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG)\b/g;

/** A link that only names a place gives 0,0 for its position. */
const linkedPosition = (text: string): RegExpExecArray | null | undefined =>
  LINK_POSITIONS.map((pattern) => pattern.exec(text)).find(
    (match) => match && (Number(match[1]) !== 0 || Number(match[2]) !== 0),
  );

/** What a map link with no position asks for, as in `geo:0,0?q=Ordino`. Other text stays as it is. */
export function unwrapLink(text: string): string {
  const name = LINK.test(text) && !linkedPosition(text) && LINK_NAME.exec(text)?.[1];
  return name ? decodeLinkPart(name) : text;
}

/** The text cut down to its numbers and compass letters, or nothing if it holds other words. */
function bareText(text: string): string | undefined {
  const linked = linkedPosition(text);
  if (linked) return `${linked[1]} ${linked[2]}`;
  const hasDecimalCommas = !/\d\.\d/.test(text) && (text.match(/\d,(?=\d)/g) ?? []).length > 1;
  const bare = (hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(AXIS_LABEL, ' ')
    .replace(/[−–‑]/g, '-')
    .replace(/\.(?!\d)|[\s\u200B-\u200F\u202A-\u202E°º˚'"‘’“”′″´`,;:=/+()[\]{}]/g, ' ');
  return /^[\d.NSEW -]+$/.test(bare) ? bare : undefined;
}

const numbersIn = (text: string): string[] => text.match(/-?[\d.]+/g) ?? [];

/** Degrees, with minutes and seconds if they are given; NaN if those make no sense. */
function toDegrees(parts: string[], letter = ''): number {
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  const fractionTooEarly = parts.slice(0, -1).some((part) => part.includes('.'));
  if (parts.length > 3 || fractionTooEarly || minutes >= 60 || seconds > 60) return NaN;
  const isNegative = parts[0].startsWith('-') || /[SW]/.test(letter);
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * Reads a position in decimal degrees, degrees and minutes (and seconds), or a map link. Gives
 * nothing for text that is not meant as one, and 'invalid' where none can be read from it.
 */
export function parseCoordinates(pasted: string): LatLon | 'invalid' | undefined {
  const destination = parseDirections(pasted)?.stops.at(-1);
  if (destination) return { lat: destination.lat, lon: destination.lon };
  const text = unwrapLink(pasted);
  const bare = bareText(text);
  if (!bare) return LINK.test(text) ? 'invalid' : undefined;
  const letters: string[] = bare.match(/[NSEW]/g) ?? [];
  const numbers = numbersIn(bare);
  const half = numbers.length / 2;
  const halves = Number.isInteger(half) ? [numbers.slice(0, half), numbers.slice(half)] : [];
  const axes = (letters.length > 0 ? bare.split(/[NSEW]/).map(numbersIn) : halves).filter(
    (parts) => parts.length > 0,
  );
  if (axes.length !== 2) return undefined;
  if (!/^([NS][EW]|[EW][NS])?$/.test(letters.join(''))) return 'invalid';

  const values = axes.map((parts, i) => toDegrees(parts, letters[i]));
  const lonComesFirst = /[EW]/.test(letters[0] ?? '') || /^\W*(lon|lng)/i.test(text);
  const [lat, lon] = lonComesFirst ? values.reverse() : values;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : 'invalid';
}

export const formatCoordinates = ({ lat, lon }: LatLon): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** Opens in a phone's map app, and can be pasted into search. */
export const geoLink = ({ lat, lon }: LatLon): string => `geo:${lat.toFixed(5)},${lon.toFixed(5)}`;
