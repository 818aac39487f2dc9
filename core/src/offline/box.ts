import { boundsOf, type Bounds } from '../geo/bounds';
import { distanceM, wrapDegrees, type LatLon } from '../geo/point';

/** Clockwise from the north-west. */
export const cornersOf = ({ south, west, north, east }: Bounds): LatLon[] => [
  { lat: north, lon: west },
  { lat: north, lon: east },
  { lat: south, lon: east },
  { lat: south, lon: west },
];

/** Moves one corner of a box, or else the nearest, and leaves the opposite one where it is. */
export function withCornerAt(box: Bounds, to: LatLon, corner?: number): Bounds {
  const corners = cornersOf(box);
  const gaps = corners.map((each) => distanceM(each, to));
  const { lat, lon } = corners[((corner ?? gaps.indexOf(Math.min(...gaps))) + 2) % 4];
  return boundsOf([
    [lat, lon],
    [to.lat, lon + wrapDegrees(to.lon - lon)],
  ]);
}
