import type { Units } from '../schemas/user';

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

/** A figure and its unit, apart so that a screen can set them in different sizes. */
export interface Measure {
  value: string;
  unit: string;
}

const whole = (value: number): string => String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
const toNearestTen = (value: number): number => Math.round(value / 10) * 10;
const long = (value: number): string => (value < 99.95 ? value.toFixed(1) : whole(value));

export function distanceMeasure(metres: number, units: Units): Measure {
  const short = toNearestTen(units === 'km' ? metres : metres / METRES_PER_FOOT);
  if (short < 1000) return { value: whole(short), unit: units === 'km' ? 'm' : 'ft' };
  return { value: long(metres / (units === 'km' ? 1000 : METRES_PER_MILE)), unit: units };
}

export const heightMeasure = (metres: number, units: Units): Measure =>
  units === 'km'
    ? { value: whole(metres), unit: 'm' }
    : { value: whole(metres / METRES_PER_FOOT), unit: 'ft' };

export const speedMeasure = (kmh: number, units: Units): Measure =>
  units === 'km'
    ? { value: whole(kmh), unit: 'km/h' }
    : { value: whole((kmh * 1000) / METRES_PER_MILE), unit: 'mph' };

const joined = ({ value, unit }: Measure): string => `${value} ${unit}`;

export const formatDistance = (metres: number, units: Units): string =>
  joined(distanceMeasure(metres, units));
export const formatHeight = (metres: number, units: Units): string =>
  joined(heightMeasure(metres, units));
export const formatSpeed = (kmh: number, units: Units): string => joined(speedMeasure(kmh, units));

export function formatDuration(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
