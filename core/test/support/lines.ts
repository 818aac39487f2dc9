import { travel, type LinePoint } from '../../src/geo/point';

export const ORIGIN = { lat: 42.5, lon: 1.5 };

/** A point so many metres east and north of the origin. */
export const at = (eastM: number, northM: number) => travel(travel(ORIGIN, 90, eastM), 0, northM);

/** A line due north, from `[distance, height]` pairs. */
export const northward = (...stations: [number, number?][]): LinePoint[] =>
  stations.map(([northM, ele]) => {
    const { lat, lon } = at(0, northM);
    return ele === undefined ? [lat, lon] : [lat, lon, ele];
  });
