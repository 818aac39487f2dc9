import { createHash } from 'node:crypto';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import type { RasterStore } from '../raster/rasterStore';
import type { TileRequest } from './draw/layers';
import { fadesOver } from './draw/relief';
import { touchesTile } from './draw/resample';
import { SHAPE_MARGIN } from './draw/shapes';
import { unitsPerPoint, WORLD_UNITS, type Box, type Feature } from './featureTable';
import { findLabels, findShapes } from './findFeatures';
import { LABEL_REACH } from './label';
import type { MapData } from './packFiles';

/** A sum, so that the order in which a pack happens to hold the features makes no difference. */
function sumOfHashes(features: Feature<string>[]): number {
  let hash = 0;
  const mix = (value: number): void => {
    hash = Math.imul(hash ^ value, 0x9e3779b1);
    hash ^= hash >>> 15;
  };
  let sum = 0;
  for (const { kind, text, level, parts } of features) {
    hash = level;
    for (const word of [kind, text]) for (let i = 0; i < word.length; i++) mix(word.charCodeAt(i));
    for (const part of parts) for (let i = 0; i < part.length; i++) mix(part[i]);
    sum += hash >>> 0;
  }
  return sum;
}

/**
 * A digest of all that a pack gives to one tile, at a small part of the cost of drawing it. Two
 * packs with the same digest draw the same tile in one style, whatever else differs between them.
 */
export function tileDigest(data: MapData, { layer, ...address }: TileRequest): string {
  const zoom = Math.min(address.z, MAX_TILE_ZOOM);
  const span = WORLD_UNITS / 2 ** address.z;
  const boxWithin = (points: number): Box => {
    const [left, top, margin] = [address.x * span, address.y * span, points * unitsPerPoint(zoom)];
    return [left - margin, top - margin, left + span + margin, top + span + margin];
  };
  const digestsOf = ({ rasters }: RasterStore): string[] =>
    rasters.filter(({ bounds }) => touchesTile(bounds, address)).map(({ digest }) => digest);
  const terrain = digestsOf(data.terrain);
  const size = span / unitsPerPoint(zoom);
  const content = [
    sumOfHashes(findShapes(data, zoom, boxWithin(SHAPE_MARGIN))),
    sumOfHashes(findLabels(data, zoom, boxWithin(LABEL_REACH))),
    touchesTile(data.bounds, address),
    terrain,
    terrain.length > 0 && fadesOver({ address, size }, data.bounds, data.terrain.rasters),
    layer === 'satellite' && digestsOf(data.imagery),
  ];
  return createHash('sha1').update(JSON.stringify(content)).digest('hex').slice(0, 12);
}
