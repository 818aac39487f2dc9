import { getPosition } from 'suncalc';
import type { Fix } from '../geo/fix';

/** By the GPS's clock, so that no time zone is needed. */
export const isSunDown = ({ t, lat, lon }: Pick<Fix, 't' | 'lat' | 'lon'>): boolean =>
  getPosition(new Date(t), lat, lon).altitude < 0;
