import { z } from 'zod';
import type { Units } from '../schemas/user';
import { METRES_PER_MILE } from '../text/units';
import { countDays, SHORTEST_DAY_M, type DayLength } from './days';
import type { Trail } from './trail';

const MOST_PLANNED_DAYS = 100;
const USUAL = { distance: { km: 200, mi: 125 }, time: { km: 6, mi: 6 } };
const METRES = { km: 1000, mi: METRES_PER_MILE };

type Measure = keyof typeof USUAL;

/** A typed number of kilometres, miles or hours. */
export const dayAmountSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/,(?=\d{1,2}$)/, '.'))
  .regex(/^(?=.*[1-9])\d{0,5}(\.\d{1,2})?$/, 'Enter a number, such as 150 or 5.5');

export const lengthOf = (measure: Measure, amount: number, units: Units): DayLength =>
  measure === 'time' ? { durationS: amount * 3600 } : { distanceM: amount * METRES[units] };

export const amountOf = (length: DayLength, units: Units): number =>
  Number(
    ('durationS' in length ? length.durationS / 3600 : length.distanceM / METRES[units]).toFixed(2),
  );

/** The next round length, shorter (-1) or longer (1). */
export function steppedLength(length: DayLength, way: -1 | 1, units: Units): DayLength {
  const measure = 'durationS' in length ? 'time' : 'distance';
  const beyond = amountOf(length, units) + way / 1000;
  const step =
    measure === 'time' ? (beyond > 1 ? 0.5 : 0.1) : beyond > 100 ? 25 : beyond > 20 ? 10 : 1;
  const steps = way > 0 ? Math.ceil(beyond / step) : Math.floor(beyond / step);
  return lengthOf(measure, Math.max(1, steps) * step, units);
}

export function isWorkable(trail: Trail, length: DayLength): boolean {
  const count = countDays(trail, length);
  return (
    count === 1 || count <= Math.min(MOST_PLANNED_DAYS, trail.line.lengthM / (2 * SHORTEST_DAY_M))
  );
}

/** A usual day's ride, or the nearest length that makes at least two days and not too many. */
export function usualLength(trail: Trail, measure: Measure, units: Units): DayLength {
  let length = lengthOf(measure, USUAL[measure][units], units);
  while (countDays(trail, length) < 2) {
    const shorter = steppedLength(length, -1, units);
    if (amountOf(shorter, units) === amountOf(length, units)) break;
    length = shorter;
  }
  while (!isWorkable(trail, length)) length = steppedLength(length, 1, units);
  return length;
}
