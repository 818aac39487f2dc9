import type { Units } from '../schemas/user';
import { METRES_PER_FOOT, METRES_PER_MILE } from '../text/units';

const MEASURES = {
  km: [
    ['km', 1000],
    ['m', 1],
  ],
  mi: [
    ['mi', METRES_PER_MILE],
    ['ft', METRES_PER_FOOT],
  ],
} as const;

/** The longest round length that fits in `roomM`. */
export function scaleBar(roomM: number, units: Units): { lengthM: number; label: string } {
  const [large, small] = MEASURES[units];
  const [unit, unitM] = roomM >= large[1] ? large : small;
  const decade = 10 ** Math.max(0, Math.floor(Math.log10(roomM / unitM)));
  const count = decade * ([5, 2].find((step) => step * decade * unitM <= roomM) ?? 1);
  return { lengthM: count * unitM, label: `${count} ${unit}` };
}
