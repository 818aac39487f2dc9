import { z } from 'zod';

export const SWATCH_NAMES = {
  '#06B6D4': 'Cyan',
  '#818CF8': 'Periwinkle',
  '#9333EA': 'Purple',
  '#F472B6': 'Pink',
  '#FF9900': 'Orange',
  '#FDE047': 'Yellow',
  '#4ADE80': 'Green',
  '#059669': 'Pine',
} as const;

export type Swatch = keyof typeof SWATCH_NAMES;

export const SWATCHES = Object.keys(SWATCH_NAMES) as [Swatch, ...Swatch[]];

export const swatchSchema = z
  .string()
  .toUpperCase()
  .pipe(z.enum(SWATCHES, 'Choose one of the eight route colours'));
