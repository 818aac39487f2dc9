import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  ink: '#0F1115',
  card: '#17191F',
  raised: '#23252F',
  glass: 'rgba(15, 17, 21, 0.9)',
  night: 'rgba(0, 0, 0, 0.55)',
  scrim: 'rgba(5, 6, 8, 0.72)',
  hairline: 'rgba(6, 182, 212, 0.16)',
  edge: 'rgba(6, 182, 212, 0.55)',
  divider: 'rgba(255, 255, 255, 0.08)',
  handle: '#475569',
  accent: '#06B6D4',
  accentWash: '#10303A',
  highlight: '#22D3EE',
  live: '#7FFF00',
  text: '#FFFFFF',
  secondary: '#CBD5E1',
  quiet: '#94A3B8',
  error: '#FCA5A5',
  errorWash: '#35191C',
  warning: '#F59E0B',
  sos: '#991B1B',
  steep: '#DC2626',
  mapBackdrop: '#E9E6DD',
} as const;

export type ColorName = keyof typeof colors;

export const surfaceColors = {
  paved: '#CBD5E1',
  gravel: '#FBBF24',
  rough: '#F97316',
  trail: '#4ADE80',
  unrated: '#B08968',
  ferry: '#38BDF8',
  unknown: '#64748B',
  'off-map': '#A78BFA',
} as const;

/** Avatar grounds, all light enough for ink initials. */
export const peopleColors = ['#67E8F9', '#A5B4FC', '#F9A8D4', '#FDBA74', '#86EFAC', '#D8B4FE'];

export const fonts = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

const digits: TextStyle = {
  fontFamily: fonts.heavy,
  fontVariant: ['tabular-nums'],
  letterSpacing: -0.8,
};

export const typography = {
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.heavy, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  cueFigure: { ...digits, fontSize: 44, lineHeight: 48 },
  rideFigure: { ...digits, fontSize: 32, lineHeight: 38 },
  rideWords: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  figure: { ...digits, fontSize: 26, lineHeight: 32 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  ride: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  credit: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

/** How far text may grow with the system's setting. */
export const textScale = { roomy: 1.4, tight: 1.15, none: 1 } as const;

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 32 } as const;

export const radius = {
  tag: 8,
  tile: 14,
  field: 16,
  chip: 20,
  card: 20,
  panel: 24,
  sheet: 32,
  round: 999,
} as const;

export const sizes = {
  smallIcon: 18,
  handle: 22,
  icon: 24,
  largeIcon: 36,
  avatar: 32,
  touch: 44,
  tile: 48,
  control: 56,
  tabBar: 64,
  emblem: 88,
  chart: 150,
  mapPreview: 240,
  cockpitColumn: 320,
  dialog: 420,
  /** With less height than this above or below SOS, a dialog stands beside it. */
  shortDialog: 260,
  /** The height under which the cockpit's panels fold. */
  shortCockpit: 700,
  shortCue: 113,
  /** Four lines of an alert in large text. */
  alert: 124,
  sheetHandle: { width: 40, height: 5 },
} as const;

export const mapLines = {
  route: { width: 6, outline: 10 },
  track: { width: 3, outline: 7 },
  dash: [12, 10],
  dirtStripe: { width: 2, dots: [4, 5] },
  arrowSpacing: 110,
} as const;

export const markerLayers = {
  landmark: 1,
  place: 2,
  handle: 3,
  waypoint: 4,
  rider: 5,
  crew: 6,
  self: 7,
  sos: 8,
} as const;

export const motion = {
  pressedScale: 0.96,
  spring: { damping: 18, stiffness: 420, mass: 0.6 },
  enterMs: 220,
  enterOffset: 12,
  pulseMs: 900,
  cameraMs: 500,
  sheetExitMs: 600,
  longPressMs: 500,
  doubleTapMs: 500,
  noticeMs: 4000,
  undoMs: 7000,
} as const;

export const opacity = { disabled: 0.45, faint: 0.22 } as const;

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  /** Holds the icon of a row. */
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  /** An opaque panel over the map. */
  floating: {
    backgroundColor: colors.ink,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.edge,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
} satisfies Record<string, ViewStyle>;
