import type { LatLon } from '../geo/point';
import { tidyText } from '../schemas/common';
import { shorten } from './shorten';

interface Stop extends LatLon {
  name?: string;
}

export interface Directions {
  /** In riding order. */
  stops: Stop[];
  /** The stops that the link only names. */
  unplaced: string[];
}

const MAX_LINK_LENGTH = 20_000;
const POSITION = /^(?:loc:|pos\.)?(-?\d+(?:\.\d+)?)[,_] ?(-?\d+(?:\.\d+)?)(?:[,_ ]+(.*))?$/;
const OWN_POSITION = /^(''|(my|current|your) location)?$/i;

/** Each app's parameters in riding order, and what parts several stops inside one of them. */
const STOP_PARAMETERS: { names: string[]; separator?: RegExp; lonFirst?: boolean }[] = [
  { names: ['saddr', 'daddr'], separator: / to:/ },
  { names: ['origin', 'waypoints', 'destination'], separator: /\|/ },
  { names: ['source', 'waypoint', 'destination'] },
  { names: ['start', 'via', 'end', 'finish'], separator: /;/ },
  { names: ['route', 'point', 'loc', 'rtp'], separator: /[;~]/ },
  { names: ['lonlats'], separator: /[;|]/, lonFirst: true },
];

export function decodeLinkPart(part: string): string {
  const spaced = part.replaceAll('+', ' ');
  try {
    return decodeURIComponent(spaced);
  } catch {
    // A name with a bare percent sign was never encoded.
    return spaced;
  }
}

/** A position, or else the text as a name. */
function stopOf(text: string, lonFirst = false): Stop | string {
  const [, first, second, name] = POSITION.exec(text.trim()) ?? [];
  const [lat, lon] = (lonFirst ? [second, first] : [first, second]).map(Number);
  const isPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isPosition ? { lat, lon, name: name || undefined } : text.trim();
}

/** Google's data is a tree written flat: "1m5" is field 1, made of the next five tokens. */
function fieldsOf(tokens: string[] = [], field: number): string[][] {
  const fields: string[][] = [];
  for (let i = 0; i < tokens.length; i++) {
    const [, number, size = 0] = /^(\d+)m(\d+)$/.exec(tokens[i]) ?? [];
    if (Number(number) === field) fields.push(tokens.slice(i + 1, i + 1 + Number(size)));
    i += Number(size);
  }
  return fields;
}

function googlePosition(tokens: string[] = []): Stop[] {
  const stop = stopOf(tokens.join().replace(/^1d(.*),2d/, '$1,'), true);
  return typeof stop === 'string' ? [] : [stop];
}

/** The path names each stop. The data places it, with the points that the way was dragged to. */
function googleStops(link: string): (Stop | string)[] {
  const path = /\/maps\/dir\/([^?#]*)/.exec(link)?.[1].split('/') ?? [];
  const tokens = decodeLinkPart(/data=([^?&/#]*)/.exec(link)?.[1] ?? '').split('!');
  const details = fieldsOf(fieldsOf(fieldsOf(tokens, 4)[0], 4)[0], 1);
  const names = path.filter((part) => !/^(@|\w+=)/.test(part)).map(decodeLinkPart);
  return names.flatMap((name, i) => {
    const written = stopOf(name);
    const [placed] = googlePosition(fieldsOf(details[i], 2)[0]);
    const dragged = fieldsOf(details[i], 3).flatMap((via) => googlePosition(fieldsOf(via, 1)[0]));
    return [typeof written === 'string' && placed ? { ...placed, name } : written, ...dragged];
  });
}

function listedStops(link: string): (Stop | string)[][] {
  const parameters = [...link.matchAll(/[?&#](\w+)=([^&#]*)/g)];
  return STOP_PARAMETERS.map(({ names, separator, lonFirst }) =>
    names
      .flatMap((wanted) => parameters.filter(([, name]) => name === wanted))
      .map(([, , value]) => decodeLinkPart(value))
      .flatMap((value) => (separator ? value.split(separator) : value))
      .map((text) => stopOf(text, lonFirst)),
  );
}

const directionsOf = (listed: (Stop | string)[]): Directions => ({
  stops: listed
    .filter((stop) => typeof stop !== 'string')
    .map(({ name = '', ...at }) => ({ ...at, name: placeName(name) || undefined })),
  unplaced: listed
    .filter((stop) => typeof stop === 'string')
    .filter((name) => !OWN_POSITION.test(name))
    .map(placeName),
});

/** An address goes on to a province and a country. */
const placeName = (address: string): string => shorten(tidyText(address.split(', ')[0]), 120);

/** The stops of a directions link from Google, Apple, Bing, OpenStreetMap or a route planner. */
export function parseDirections(pasted: string): Directions | undefined {
  const link = /\w:\/\/\S+/.exec(pasted.slice(0, MAX_LINK_LENGTH))?.[0];
  if (!link) return undefined;
  const [best] = [googleStops(link), ...listedStops(link)]
    .map(directionsOf)
    .sort((a, b) => b.stops.length - a.stops.length || b.unplaced.length - a.unplaced.length);
  return best.stops.length > 0 || best.unplaced.length > 1 ? best : undefined;
}
