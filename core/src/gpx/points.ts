import type { LatLon } from '../geo/point';
import { eleSchema } from '../schemas/common';

export interface GpxPoint extends LatLon {
  ele?: number;
  time?: string;
}

const LOWEST_M = eleSchema.minValue ?? 0;
const HIGHEST_M = eleSchema.maxValue ?? 0;

export const knownHeight = (ele: number): number | undefined =>
  ele >= LOWEST_M && ele <= HIGHEST_M ? ele : undefined;

const NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const TEXT = '[^<&]*';
const FIRST_FREE_GROUP = 7;

/** Well-formed elements with no attributes, such as a speed or a heart rate. */
const unreadElements = (depth: number, group = FIRST_FREE_GROUP): string =>
  depth === 0
    ? ''
    : `(?:<(?!(?:\\w+:)?(?:ele|time)>)([A-Za-z][\\w:]*)>${TEXT}${unreadElements(depth - 1, group + 1)}</\\${group}>\\s*)*`;

const plainPoint = (tag: string, others: string): [string, RegExp] => [
  tag,
  new RegExp(
    `<${tag} (?:lat="${NUMBER}" lon="${NUMBER}"|lon="${NUMBER}" lat="${NUMBER}") ?` +
      `(?:/>|>\\s*(?:<ele>${NUMBER}</ele>\\s*)?(?:<time>([\\w:.+-]*)</time>\\s*)?${others}</${tag}>)\\s*`,
    'y',
  ),
];

const PLAIN_POINTS = new Map([
  plainPoint('trkpt', unreadElements(3)),
  plainPoint('gpxx:rpt', unreadElements(1)),
  plainPoint('rtept', ''),
]);

/**
 * Reads a run of points that are written the usual way, many times faster than an XML parser can.
 * It stops at anything else, which is left to the parser.
 */
export function plainPointsAt(
  tag: string,
  text: string,
  at: number,
): { points: GpxPoint[]; end: number } | undefined {
  const pattern = PLAIN_POINTS.get(tag);
  if (!pattern) return undefined;
  const points: GpxPoint[] = [];
  let end = (pattern.lastIndex = at);
  for (let match; (match = pattern.exec(text)); end = pattern.lastIndex) {
    const lat = +(match[1] ?? match[4]);
    const lon = +(match[2] ?? match[3]);
    if (lat < -90 || lat > 90 || lon < -180 || lon > 180) break;
    points.push({ lat, lon, ele: knownHeight(+match[5]), time: match[6] });
  }
  return points.length > 0 ? { points, end } : undefined;
}
