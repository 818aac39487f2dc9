import type { LinePoint } from '@dustline/core/geo/point';
import { mercatorX, mercatorY, TILE_POINTS } from '@dustline/core/map/mercator';
import { slabsOf } from '../slab';

/** Features lie on a Web Mercator grid this wide, whose step is under 4 cm. */
export const WORLD_UNITS = 2 ** 30;

export const unitsPerPoint = (zoom: number): number => WORLD_UNITS / 2 ** zoom / TILE_POINTS;

export type Box = [left: number, top: number, right: number, bottom: number];

export interface Feature<Kind extends string> {
  kind: Kind;
  minZoom: number;
  /** -1 in a tunnel and 1 on a bridge. */
  level: number;
  text: string;
  /** Rings or lines, each as x and y in turn, in world units. */
  parts: Int32Array[];
}

export const newPart = slabsOf<Int32Array>(Int32Array);

export function toWorld(line: readonly LinePoint[]): Int32Array {
  const part = newPart(line.length * 2);
  line.forEach((point, i) => {
    part[i * 2] = mercatorX(point[1]) * WORLD_UNITS;
    part[i * 2 + 1] = mercatorY(point[0]) * WORLD_UNITS;
  });
  return part;
}

export function boxOf(parts: Int32Array[]): Box {
  let left = parts[0][0];
  let top = parts[0][1];
  let right = left;
  let bottom = top;
  for (const part of parts) {
    for (let i = 0; i < part.length; i += 2) {
      if (part[i] < left) left = part[i];
      if (part[i] > right) right = part[i];
      if (part[i + 1] < top) top = part[i + 1];
      if (part[i + 1] > bottom) bottom = part[i + 1];
    }
  }
  return [left, top, right, bottom];
}
