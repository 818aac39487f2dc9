import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../time';

const MAX_AGE_S = (365 * DAY_MS) / SECOND_MS;

/**
 * How many seconds ago something happened. Phones send ages, since their clocks may be wrong, and
 * an age spoilt by a clock that was reset is clamped: it must not cost a rider their SOS.
 */
export const ageSchema = z
  .number()
  .nullish()
  .transform((seconds) => Math.min(Math.max(seconds ?? 0, 0), MAX_AGE_S));
