import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { SymbolName } from './symbols';

const FONT_FILES = {
  MapMedium: require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  MapItalic:
    require.resolve('@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf'),
  MapSemiBold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  MapBold: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

for (const [family, path] of Object.entries(FONT_FILES)) {
  if (!GlobalFonts.has(family)) GlobalFonts.registerFromPath(path, family);
}

export const LINE_HEIGHT = 1.18;

export interface LabelStyle {
  font: keyof typeof FONT_FILES;
  size: number;
  color: string;
  /** Text stands upright, unless it follows its line or sits on a road sign. */
  form?: 'curved' | 'shield';
  /** How far above its line curved text runs, where it would hide a thin one. */
  lift?: number;
  symbol?: SymbolName;
}

const INK = '#22262E';
const SLATE = '#3B414B';
const BLUE = '#1B5885';

const styles = {
  country: { font: 'MapSemiBold', size: 12, color: '#6E5A82' },
  city: { font: 'MapBold', size: 15, color: INK },
  town: { font: 'MapBold', size: 13, color: INK },
  village: { font: 'MapSemiBold', size: 12, color: INK },
  distantCity: { font: 'MapBold', size: 13, color: INK, symbol: 'dot' },
  distantTown: { font: 'MapSemiBold', size: 11.5, color: INK, symbol: 'dot' },
  distantVillage: { font: 'MapMedium', size: 10.5, color: INK, symbol: 'dot' },
  hamlet: { font: 'MapMedium', size: 11, color: SLATE },
  locality: { font: 'MapItalic', size: 10, color: '#50555C' },
  peak: { font: 'MapMedium', size: 10, color: SLATE, symbol: 'peak' },
  saddle: { font: 'MapMedium', size: 10, color: SLATE, symbol: 'pass' },
  pass: { font: 'MapBold', size: 10.5, color: INK, symbol: 'pass' },
  lake: { font: 'MapItalic', size: 10.5, color: BLUE },
  fuel: { font: 'MapSemiBold', size: 10, color: '#22618F', symbol: 'fuel' },
  camp: { font: 'MapMedium', size: 10, color: '#33693A', symbol: 'camp' },
  hut: { font: 'MapMedium', size: 10, color: '#33693A', symbol: 'hut' },
  gate: { font: 'MapMedium', size: 10, color: SLATE, symbol: 'gate' },
  barrier: { font: 'MapMedium', size: 10, color: SLATE, symbol: 'barrier' },
  ford: { font: 'MapMedium', size: 10, color: BLUE, symbol: 'ford' },
  mainNumber: { font: 'MapBold', size: 9.5, color: INK, form: 'shield' },
  minorNumber: { font: 'MapSemiBold', size: 9.5, color: SLATE, form: 'shield' },
  roadName: { font: 'MapMedium', size: 10.5, color: INK, form: 'curved' },
  trackName: { font: 'MapMedium', size: 10, color: '#7A2800', form: 'curved', lift: 9 },
  riverName: { font: 'MapItalic', size: 10, color: BLUE, form: 'curved' },
  contour: { font: 'MapMedium', size: 8.5, color: '#4A574F', form: 'curved' },
} satisfies Record<string, LabelStyle>;

export type LabelKind = keyof typeof styles;

export const LABEL_STYLES: Record<LabelKind, LabelStyle> = styles;

export const fontOf = ({ font, size }: LabelStyle): string => `${size}px ${font}`;

const ruler = createCanvas(1, 1).getContext('2d');
const letterWidths = new Map<LabelKind, Map<number, number>>(
  Object.keys(styles).map((kind) => [kind as LabelKind, new Map()]),
);

/** Adds up letters, which is quick, and errs wide by the little that kerning takes off. */
export function textWidth(kind: LabelKind, text: string): number {
  const widths = letterWidths.get(kind);
  let total = 0;
  for (let i = 0; i < text.length; i++) {
    let width = widths?.get(text.charCodeAt(i));
    if (width === undefined) {
      ruler.font = fontOf(LABEL_STYLES[kind]);
      width = ruler.measureText(text[i]).width;
      widths?.set(text.charCodeAt(i), width);
    }
    total += width;
  }
  return total;
}
