import { iso1A2Code } from '@rapideditor/country-coder';
import type { LatLon } from '../geo/point';

/** Right in nearly all of Europe, and a mobile network anywhere takes it for an emergency call. */
const COMMON_NUMBER = '112';

/** Countries that publish another: their general number, or else the ambulance's or the police's. */
const COUNTRIES_BY_NUMBER = {
  '911': `AG AI AM AR AS AW BM BS BZ CA CR DM DO EC FJ FM GD GU HN IQ JO KN KY LC LR MH MP MX PA
    PH PR PW PY SH SV TC TV US UY VC VE VG VI WS`,
  '999': 'BD BH CK FK GB HK KE MO MY NU QA SB SC SD SL SS SZ UG ZW',
  '000': 'AU',
  '111': 'NZ PG',
  '119': 'JP KH KR TW',
  '120': 'CN',
  '101': 'IL PS',
  '102': 'MV NP',
  '103': 'BY KG MN UZ',
  '104': 'CU',
  '105': 'PE',
  '113': 'GW NO',
  '114': 'MU',
  '115': 'IR SR VN',
  '116': 'GM',
  '117': 'CF MG MZ',
  '118': 'BO',
  '121': 'LS',
  '123': 'CO EG GT',
  '124': 'BA',
  '128': 'NI',
  '130': 'CV',
  '131': 'CL',
  '14': 'DZ',
  '15': 'ML NE',
  '150': 'EH MA',
  '18': 'BF DJ SN TD',
  '190': 'TN',
  '192': 'BR MM',
  '194': 'KI RS',
  '199': 'YE',
  '511': 'BB',
  '888': 'SO',
  '913': 'GY',
  '933': 'TO',
  '990': 'TT',
  '991': 'BN ET ZM',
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
