/** One stroke of a line. Its width and dashes are multiples of the line's own width. */
export interface Stroke {
  color: string;
  scale?: number;
  dash?: readonly [on: number, off: number];
}

/**
 * How the tiles draw unpaved ways, bottom stroke first. The app's legend draws the same. Orange and
 * rust mean dirt that may be ridden, and nothing else on the map has them.
 */
export const WAY_LOOKS = {
  unpavedRoad: [
    { color: '#6B2400', scale: 1.45 },
    { color: '#FF8A24', scale: 0.9 },
  ],
  gravel: [{ color: '#D44700', scale: 1.1 }],
  rough: [
    { color: '#FFC08A', scale: 1.1 },
    { color: '#9C2400', scale: 1.1, dash: [2.4, 1.3] },
  ],
  trail: [
    { color: '#FFC08A', scale: 0.9 },
    { color: '#9C2400', scale: 0.9, dash: [0.9, 0.9] },
  ],
  unknown: [
    { color: '#C23F00', scale: 1.35 },
    { color: '#FFE3C7', scale: 0.5 },
  ],
  closed: [
    { color: '#9A9CA3', scale: 0.55 },
    { color: '#C92A52', scale: 1.9, dash: [0.5, 3.2] },
  ],
  path: [{ color: '#666A70', scale: 0.42, dash: [0.9, 0.9] }],
} as const satisfies Record<string, readonly Stroke[]>;

/** A pale verge under each of them, which lifts it off forest and shade. */
export const WAY_VERGE: Stroke = { color: '#FFFDF6', scale: 2 };

export type WayLook = keyof typeof WAY_LOOKS;
