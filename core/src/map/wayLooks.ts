/** One stroke of a line. Its width and dashes are multiples of the line's own width. */
export interface Stroke {
  color: string;
  scale?: number;
  dash?: readonly number[];
}

/** How the tiles draw unpaved ways, bottom stroke first. The app's legend draws the same. */
export const WAY_LOOKS = {
  unpavedRoad: [
    { color: '#8A5A14', scale: 1.45, dash: [1.5, 0.7] },
    { color: '#F3D9A0', scale: 0.85 },
  ],
  gravel: [{ color: '#A66A12' }],
  rough: [{ color: '#B5421C', dash: [3.2, 1.3] }],
  trail: [{ color: '#1B7A47', dash: [1.5, 1] }],
  unknown: [{ color: '#6F5F4D', scale: 0.9, dash: [4, 1, 1, 1] }],
  closed: [
    { color: '#A8A29A', scale: 0.6 },
    { color: '#C7595B', scale: 2.2, dash: [0.55, 3.6] },
  ],
  path: [{ color: '#857D73', scale: 0.5, dash: [0.9, 1] }],
} as const satisfies Record<string, readonly Stroke[]>;

/** A pale verge under each of them, which lifts it off forest and shade. */
export const WAY_VERGE: Stroke = { color: '#FFFDF6', scale: 1.9 };

export type WayLook = keyof typeof WAY_LOOKS;
