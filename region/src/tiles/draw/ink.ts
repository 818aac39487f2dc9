export interface Ink {
  rgb: number;
  /** From 0 to 256. */
  share: number;
}

/** Reads `#RRGGBB` or `#RRGGBBAA`. */
export function inkOf(color: string, opacity = 1): Ink {
  const bytes = Buffer.from(color.slice(1), 'hex');
  return {
    rgb: bytes.readUIntLE(0, 3),
    share: Math.round((256 * opacity * (bytes[3] ?? 255)) / 255),
  };
}

/**
 * Lays a share of one colour over another, with red and blue in one sum. Loops over pixels take it
 * into a constant of their own, because under tsx each use of an import calls a getter.
 */
export const mix = (under: number, over: number, share: number): number =>
  (((Math.imul(over & 0xff00ff, share) + Math.imul(under & 0xff00ff, 256 - share) + 0x800080) >>>
    8) &
    0xff00ff) |
  (((Math.imul(over & 0xff00, share) + Math.imul(under & 0xff00, 256 - share) + 0x8000) >>> 8) &
    0xff00);
