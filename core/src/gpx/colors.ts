import { SWATCHES, type Swatch } from '../schemas/swatch';

const GARMIN_COLORS = new Map(
  Object.entries({
    Black: 0x000000,
    DarkRed: 0x8b0000,
    DarkGreen: 0x006400,
    DarkYellow: 0xb5b820,
    DarkBlue: 0x00008b,
    DarkMagenta: 0x8b008b,
    DarkCyan: 0x008b8b,
    LightGray: 0xd3d3d3,
    DarkGray: 0xa9a9a9,
    Red: 0xff0000,
    Green: 0x00ff00,
    Yellow: 0xffff00,
    Blue: 0x0000ff,
    Magenta: 0xff00ff,
    Cyan: 0x00ffff,
    White: 0xffffff,
  }),
);

/** Reads a Garmin colour name, RRGGBB or AARRGGBB. */
function rgbOf(color: string): number | undefined {
  const hex = /^#?(?:[\da-f]{2})?([\da-f]{6})$/i.exec(color)?.[1];
  return hex ? parseInt(hex, 16) : GARMIN_COLORS.get(color);
}

function nearest<Color extends string>(choices: readonly Color[], to: string): Color {
  const channel = (color: string, shift: number): number => ((rgbOf(color) ?? 0) >> shift) & 0xff;
  const difference = (color: Color): number =>
    Math.hypot(...[16, 8, 0].map((shift) => channel(color, shift) - channel(to, shift)));
  return choices.reduce((best, color) => (difference(color) < difference(best) ? color : best));
}

export const nearestSwatch = (color: string): Swatch | undefined =>
  rgbOf(color) === undefined ? undefined : nearest(SWATCHES, color);

export const nearestGarminColor = (swatch: Swatch): string =>
  nearest([...GARMIN_COLORS.keys()], swatch);
