import type { Surface } from '../schemas/guide';

// A graph stores classes and surfaces by their place in these lists.
export const WAY_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'lane',
  'street',
  'service',
  'track',
  'path',
] as const;
export const WAY_SURFACES = [
  'paved',
  'gravel',
  'rough',
  'trail',
  'unknown',
] as const satisfies Surface[];

export type WayClass = (typeof WAY_CLASSES)[number];
export type WaySurface = (typeof WAY_SURFACES)[number];

/** What the map says of an edge or a node, one bit each. */
export const FLAG = {
  noForward: 1 << 0,
  noBackward: 1 << 1,
  closed: 1 << 2,
  destination: 1 << 3,
  gate: 1 << 4,
  ford: 1 << 5,
  permit: 1 << 6,
  seasonal: 1 << 7,
  roundabout: 1 << 8,
  slipRoad: 1 << 9,
  /** In a tunnel or on a bridge. */
  offGround: 1 << 10,
  /** Part of a paved road that leads somewhere, unlike a concrete bridge on a gravel road. */
  tarmac: 1 << 11,
  ferry: 1 << 12,
  /** A way that motorcycles pay for, or a booth at which they pay. */
  toll: 1 << 13,
  /** Closed, but for the days on which its calendar opens it. */
  seasonOnly: 1 << 14,
} as const;
