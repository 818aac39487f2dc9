import { iso1A2Code } from '@rapideditor/country-coder';
import type { LatLon } from './point';

/** The two-letter code, in lower case. The open sea has none. */
export const countryOf = ({ lat, lon }: LatLon): string | undefined =>
  iso1A2Code([lon, lat])?.toLowerCase();
