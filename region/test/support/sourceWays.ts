import { cumulativeM } from '@dustline/core/geo/line';
import { haversineM, type LinePoint } from '@dustline/core/geo/point';
import { eachBlock, listBlocks } from '../../src/osm/fileBlocks';
import { readPrimitives } from '../../src/osm/primitives';
import type { OsmWay, Tags } from '../../src/sources';

export const pointKey = (lat: number, lon: number) =>
  (Math.round(lat * 1e6) % 2 ** 24) * 2 ** 27 + Math.round(lon * 1e6);

export function isClosed(tags: Tags) {
  const access = tags.motorcycle ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '';
  const isFootpath =
    /^(path|footway|cycleway|bridleway|pedestrian|steps)$/.test(tags.highway ?? '') &&
    !(tags.motorcycle ?? tags.motor_vehicle);
  return isFootpath || /^(no|private|agricultural|forestry)$/.test(access);
}

export const isBarred = (tags: Tags, forward: boolean) =>
  tags.area !== 'yes' && (isClosed(tags) || tags.oneway === (forward ? '-1' : 'yes'));

/** The keys of the points of the nodes that have certain tags, straight from an extract. */
export async function nodeKeys(path: string, select: (tags: Tags) => unknown) {
  const keys = new Set<number>();
  const node = (_id, _version, lat, lon, tags) =>
    tags && select(tags) && keys.add(pointKey(lat / 1e7, lon / 1e7));
  await eachBlock(listBlocks(path), (content) => readPrimitives(content, { node }));
  return keys;
}

/**
 * Finds where a line runs along the map's own ways that have certain tags, without asking the
 * graph. `forward` tells `select` whether the line runs the way that the way was drawn.
 */
export function stretchFinder(ways: OsmWay[], select: (tags: Tags, forward: boolean) => boolean) {
  const onward = new Map<number, number[]>();
  for (const { tags, coordinates } of ways) {
    const [forward, back] = [true, false].map(
      (direction) => tags.highway && select(tags, direction),
    );
    for (let i = 2; (forward || back) && i < coordinates.length; i += 2) {
      const a = pointKey(coordinates[i - 2], coordinates[i - 1]);
      const b = pointKey(coordinates[i], coordinates[i + 1]);
      onward.set(a, (onward.get(a) ?? []).concat(forward ? b : []));
      onward.set(b, (onward.get(b) ?? []).concat(back ? a : []));
    }
  }
  return (line: LinePoint[]) => {
    const distances = cumulativeM(line);
    const mapped: { lat: number; lon: number; key: number; atM: number }[] = [];
    line.forEach((point, i) => {
      const key = pointKey(point[0], point[1]);
      if (onward.has(key)) mapped.push({ lat: point[0], lon: point[1], key, atM: distances[i] });
    });
    return mapped.slice(1).flatMap((to, i) => {
      const from = mapped[i];
      const isDirect = to.atM - from.atM < haversineM(from.lat, from.lon, to.lat, to.lon) + 0.01;
      return isDirect && onward.get(from.key)?.includes(to.key)
        ? { fromM: from.atM, toM: to.atM }
        : [];
    });
  };
}
