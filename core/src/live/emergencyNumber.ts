import { iso1A2Code } from '@rapideditor/country-coder';
import type { LatLon } from '../geo/point';

/** Right in nearly all of Europe, and a mobile network anywhere takes it for an emergency call. */
const COMMON_NUMBER = '112';

/** Countries that publish another: their general number, or else that of their ambulances. */
const COUNTRIES_BY_NUMBER = {
  '911': 'AR BZ CA CR DO EC ET HN JO MX PA PH PY SV US UY VE',
  '999': 'BD BH GB KE MY QA ZW',
  '000': 'AU',
  '111': 'NZ',
  '119': 'JP KH KR TW',
  '120': 'CN',
  '101': 'IL',
  '102': 'NP',
  '103': 'MN',
  '115': 'IR VN',
  '123': 'CO EG',
  '124': 'BA',
  '131': 'CL',
  '14': 'DZ',
  '15': 'MA',
  '190': 'TN',
  '192': 'BR',
  '194': 'RS',
  '995': 'SG',
  '997': 'BW',
  '998': 'AE',
  '1122': 'PK',
  '1669': 'TH',
  '1990': 'LK',
  '9999': 'OM',
};

export function emergencyNumberAt(place: LatLon | undefined): string {
  const country = place && iso1A2Code([place.lon, place.lat]);
  const own = Object.entries(COUNTRIES_BY_NUMBER).find(
    ([, countries]) => country && countries.includes(country),
  );
  return own?.[0] ?? COMMON_NUMBER;
}
