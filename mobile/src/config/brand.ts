/** The mark on a 64-unit square: two peaks, and a line of switchbacks that climbs to a dot. */
export const BRAND_MARK = {
  size: 64,
  peaks: 'M3 55 21 23l6 9L39 9l22 46z',
  trail: 'M17 55h25a5 5 0 0 0 1-10l-13-3a4 4 0 0 1 0-8l9-3',
  trailWidth: 4.5,
  rider: { cx: 40, cy: 30.5, r: 4.5 },
} as const;

export const SAFETY_NOTE =
  'Dustline assists navigation. It does not replace your judgement, your preparation, legal compliance or the emergency services.';
