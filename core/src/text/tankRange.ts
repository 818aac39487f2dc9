import { z } from 'zod';
import { TANK_RANGE_KM, type Units } from '../schemas/user';
import { METRES_PER_MILE } from './units';

const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: METRES_PER_MILE / 1000 };

function typedKm(text: string, units: Units): number {
  const plain = text.replace(/\s|[.,'](?=\d{3}(?!\d))/g, '').replace(',', '.');
  const [, amount, unit = units] = /^([\d.]+)(?:(km|mi)[a-z]*)?$/.exec(plain.toLowerCase()) ?? [];
  return Number(amount) * KM_PER_UNIT[unit as Units];
}

/** Reads a range as typed ("250", "1,200", "150 miles") into kilometres. Blank means none. */
export function tankRangeTextSchema(units: Units): z.ZodType<number | null, string> {
  const { min, max } = TANK_RANGE_KM;
  const from = Math.ceil(min / KM_PER_UNIT[units]);
  const to = Math.floor(max / KM_PER_UNIT[units]);
  return z
    .string()
    .trim()
    .transform((text) => (text ? typedKm(text, units) : null))
    .refine(
      (km) => km === null || (km >= min && km <= max),
      `Enter a distance from ${from} to ${to} ${units}`,
    );
}
