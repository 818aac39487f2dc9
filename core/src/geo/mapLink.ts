import type { LatLon } from './point';

/** A link to a spot that opens in any browser, anywhere on earth, whether or not our server is up. */
export const mapLink = ({ lat, lon }: LatLon): string =>
  `https://osm.org/?mlat=${lat.toFixed(5)}&mlon=${lon.toFixed(5)}`;
