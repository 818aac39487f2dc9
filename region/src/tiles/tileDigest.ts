import { createHash } from 'node:crypto';
import type { TileContent } from './draw/content';
import type { Feature } from './featureTable';
import { styleVersion } from './serve/styleVersion';

const STYLE = styleVersion();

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
 * Tells how a tile would look, at a small part of the cost of drawing it. Two packs with the same
 * digest at an address draw the same tile there, whatever else differs between them.
 */
export function tileDigest({ shapes, labels, terrain, imagery, needsGrid }: TileContent): string {
  const content = [
    STYLE,
    sumOfHashes(shapes),
    sumOfHashes(labels),
    terrain.map(({ digest, openEdges }) => [digest, openEdges]),
    imagery.map(({ digest }) => digest),
    needsGrid,
  ];
  return createHash('sha1').update(JSON.stringify(content)).digest('hex').slice(0, 12);
}
