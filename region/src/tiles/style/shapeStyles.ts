import { WAY_LOOKS, WAY_VERGE, type Stroke } from '@dustline/core/map/wayLooks';

/** Values at a few zooms, between which the rest are interpolated. */
export type Ramp = Record<number, number>;

export function atZoom(ramp: Ramp, zoom: number): number {
  const stops = Object.keys(ramp).map(Number);
  const above = stops.find((stop) => stop >= zoom) ?? stops[stops.length - 1];
  const below = stops.findLast((stop) => stop <= zoom) ?? above;
  if (above === below) return ramp[above];
  return ramp[below] * (ramp[above] / ramp[below]) ** ((zoom - below) / (above - below));
}

/** A colour on the bright layers, and on the satellite layer where it has no imagery. */
export type Tones = Record<'bright' | 'dark', string>;

export const WATER: Tones = { bright: '#8FC7EA', dark: '#16324A' };

/** Bottom first. */
export const COVER_TONES = {
  land: { bright: '#F7F5EE', dark: '#4A4E3C' },
  farmland: { bright: '#F2F0D6', dark: '#5A6040' },
  grass: { bright: '#E5EED0', dark: '#4C5C38' },
  scrub: { bright: '#DEE8C9', dark: '#465538' },
  rock: { bright: '#E8E4DE', dark: '#55524C' },
  sand: { bright: '#F3EAD0', dark: '#625C4B' },
  wetland: { bright: '#D8EADF', dark: '#3E5548' },
  town: { bright: '#EBE7E2', dark: '#5E5B55' },
  industry: { bright: '#E9E4E6', dark: '#605D5E' },
  forest: { bright: '#C6E2B3', dark: '#2F462D' },
  park: { bright: '#D2EAC2', dark: '#43603A' },
  glacier: { bright: '#F1F9FF', dark: '#B9C4CA' },
  paving: { bright: '#E9E7E4', dark: '#686763' },
} satisfies Record<string, Tones>;

export const BUILDING = {
  fill: { bright: '#CFCBC6', dark: '#E8E2D850' },
  edge: { bright: '#A9A5A0', dark: '#FFFFFF55' },
  edgeWidth: 0.5,
};

export const RELIEF = {
  shadow: '#223858',
  sunlight: '#FFFDEC',
  strength: {
    street: { 12: 0.3, 14: 0.27, 17: 0.12 },
    topo: { 12: 0.46, 14: 0.42, 17: 0.3 },
    satellite: { 12: 0.5 },
  },
  /** Sunlit slopes against shaded ones: a bright ground needs far more light to show it. */
  sunShare: { street: 3, topo: 3, satellite: 0.9 },
  /** Slopes flatten as heights are averaged, so far views are made steeper. */
  exaggeration: { 5: 6, 9: 1.9, 12: 1.15, 14: 1 },
};

/** Grey, since the brown of printed maps would pass for a track. */
export const CONTOURS = {
  color: '#55645A',
  intervalsM: {
    10: 200,
    11: 200,
    12: 100,
    13: 50,
    14: 20,
    15: 10,
    16: 10,
    17: 10,
  } as Partial<Ramp>,
  plain: { width: 0.5, opacity: 0.3 },
  /** Every fifth is heavier and carries its height. */
  indexEvery: 5,
  index: { width: 0.8, opacity: 0.5 },
};

export interface LineStyle {
  width: Ramp;
  /** Drawn under the strokes of every way, so that junctions stay open. */
  under?: readonly Stroke[];
  /** The colour of a thin edge, which is drawn with those. */
  casing?: string;
  strokes: readonly Stroke[];
}

const road = (color: string, casing: string, width: Ramp): LineStyle => ({
  width,
  casing,
  strokes: [{ color }],
});

const TRACK_WIDTH = { 8: 1.1, 11: 1.3, 13: 1.9, 15: 2.8, 17: 4.2 };

const track = (strokes: readonly Stroke[]): LineStyle => ({
  width: TRACK_WIDTH,
  under: [WAY_VERGE],
  strokes,
});

export const WATERWAY_STYLES = {
  stream: { width: { 12: 0.5, 14: 0.9, 17: 2 }, strokes: [{ color: '#5FA9DA' }] },
  river: { width: { 8: 0.6, 12: 1.4, 15: 3, 17: 6 }, strokes: [{ color: '#6DB3E0' }] },
} satisfies Record<string, LineStyle>;

export const BORDER_STYLES = {
  province: {
    width: { 6: 0.6, 14: 1.2 },
    strokes: [{ color: '#A999B5', dash: [5, 3] }],
  },
  worldBorder: { width: { 2: 0.5, 8: 1, 14: 1.4 }, strokes: [{ color: '#B3A3BF' }] },
  border: {
    width: { 2: 0.5, 8: 1, 14: 1.4 },
    under: [{ color: '#A98BC238', scale: 4.5 }],
    strokes: [{ color: '#937BA6' }],
  },
} satisfies Record<string, LineStyle>;

/** Bottom first. */
export const WAY_STYLES = {
  cliff: {
    width: { 13: 0.7, 17: 1.2 },
    strokes: [{ color: '#9C948A' }, { color: '#9C948A', scale: 3, dash: [0.8, 3] }],
  },
  runway: { width: { 10: 1.5, 13: 5, 17: 50 }, strokes: [{ color: '#D3D1D6' }] },
  ferry: { width: { 8: 0.7, 14: 1.3 }, strokes: [{ color: '#5B9BC4', dash: [5, 4] }] },
  lift: {
    width: { 13: 0.5, 17: 0.9 },
    strokes: [{ color: '#9A9AA3' }, { color: '#9A9AA3', scale: 3.5, dash: [3.5, 36] }],
  },
  rail: {
    width: { 9: 0.8, 13: 1.6, 17: 3 },
    strokes: [{ color: '#9B9BA3' }, { color: '#FFFFFF', scale: 0.5, dash: [4, 4] }],
  },
  path: { width: TRACK_WIDTH, strokes: WAY_LOOKS.path },
  pedestrian: road('#EEEDEB', '#B4B4B6', { 14: 1.2, 17: 5.5 }),
  closed: track(WAY_LOOKS.closed),
  unknown: track(WAY_LOOKS.unknown),
  trail: track(WAY_LOOKS.trail),
  rough: track(WAY_LOOKS.rough),
  gravel: track(WAY_LOOKS.gravel),
  service: road('#FFFFFF', '#7D828B', { 12: 0.7, 14: 1.2, 17: 5 }),
  unpavedRoad: {
    width: { 7: 0.9, 10: 1.7, 13: 2.8, 15: 4, 17: 7 },
    under: WAY_LOOKS.unpavedRoad.slice(0, 1),
    strokes: WAY_LOOKS.unpavedRoad.slice(1),
  },
  minor: road('#FFFFFF', '#5C626D', { 10: 0.7, 12: 1.2, 14: 2.6, 17: 9.5 }),
  tertiary: road('#FFFFFF', '#3A404B', { 8: 0.8, 11: 1.6, 14: 3.4, 17: 11 }),
  secondary: road('#FFF59E', '#3A404B', { 7: 0.8, 11: 1.9, 14: 3.8, 17: 12 }),
  primary: road('#FFE030', '#2B303A', { 5: 0.8, 8: 1.7, 11: 2.6, 14: 4.6, 17: 13 }),
  motorway: road('#6F9BFF', '#1D2C5C', { 5: 1, 8: 2.2, 11: 3.2, 14: 5.5, 17: 15 }),
} satisfies Record<string, LineStyle>;

export const CASING_WIDTH: Ramp = { 6: 0.35, 11: 0.6, 14: 0.8, 17: 1.2 };

export type AreaKind = keyof typeof COVER_TONES | 'water' | 'building';
export type LineKind = keyof (typeof WATERWAY_STYLES & typeof BORDER_STYLES & typeof WAY_STYLES);
export type ShapeKind = AreaKind | LineKind;
