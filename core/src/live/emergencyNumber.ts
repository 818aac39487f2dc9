import { iso1A2Code } from '@rapideditor/country-coder';
import type { LatLon } from '../geo/point';

/** Right in nearly all of Europe, and a mobile network anywhere takes it for an emergency call. */
const COMMON_NUMBER = '112';

/** Countries that publish another: their general number, or else that of their ambulances. */
const COUNTRIES_BY_NUMBER = {
  '911': 'AM AR BZ CA CR DO EC HN IQ JO MX PA PH PR PY SV US UY VE',
  '999': 'BD BH GB HK KE MO MY QA UG ZW',
  '000': 'AU',
  '111': 'NZ',
  '119': 'JP KH KR TW',
  '120': 'CN',
  '101': 'IL',
  '102': 'NP',
  '103': 'BY MN UZ',
  '104': 'CU',
  '105': 'PE',
  '113': 'NO',
  '115': 'IR VN',
  '117': 'MZ',
  '118': 'BO',
  '121': 'LS',
  '123': 'CO EG GT',
  '124': 'BA',
  '128': 'NI',
  '131': 'CL',
  '14': 'DZ',
  '150': 'MA',
  '190': 'TN',
  '192': 'BR MM',
  '194': 'RS',
  '991': 'ZM',
  '995': 'SG',
  '997': 'BW SA',
  '998': 'AE MW',
  '1122': 'PK',
  '1195': 'LA',
  '1669': 'TH',
  '1990': 'LK',
  '9999': 'OM',
  '10111': 'NA',
};

export function emergencyNumberAt(place: LatLon | undefined): string {
  // A territory, such as Hong Kong, need not have its state's number.
  const country = place && iso1A2Code([place.lon, place.lat], { level: 'territory' });
  const own = Object.entries(COUNTRIES_BY_NUMBER).find(
    ([, countries]) => country && countries.includes(country),
  );
  return own?.[0] ?? COMMON_NUMBER;
}
