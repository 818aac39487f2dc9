import type { Measure } from '@dustline/core/text/units';

/** Minutes and seconds in the first hour, and then hours and minutes, so that it stays short. */
export function timeMeasure(seconds: number): Measure {
  const inHours = seconds >= 3600;
  const count = Math.floor(inHours ? seconds / 60 : seconds);
  const value = `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
  return { value, unit: inHours ? 'h' : 'min' };
}
