/** The mark on a 64-unit square: two peaks, and a line of switchbacks that climbs to a dot. */
export const BRAND_SHAPES = {
  size: 64,
  peaks: 'M3 55 21 23l6 9L39 9l22 46z',
  trail: 'M15 53c9-1 31-1 31-6s-20-4-20-8c0-3 8-4 13-9',
  trailWidth: 4.5,
  rider: { cx: 39, cy: 29, r: 4.5 },
} as const;
