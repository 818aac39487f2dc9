import type { Fix } from '../../src/geo/fix';
import { at } from './lines';
import { seededRandom } from './random';

export const START_T = Date.UTC(2027, 4, 1, 9);

/** A fix a second going north, from `[seconds, km/h]` parts. */
export function fixesNorth(...parts: [number, number][]): Fix[] {
  let northM = 0;
  const speeds = [0, ...parts.flatMap(([seconds, kmh]) => Array(seconds).fill(kmh))];
  return speeds.map((speedKmh, i) => ({
    ...at(0, (northM += speedKmh / 3.6)),
    t: START_T + i * 1000,
    accuracyM: 5,
    speedKmh,
  }));
}

export const withoutSpeed = (fixes: Fix[]): Fix[] => fixes.map(({ speedKmh: _, ...fix }) => fix);

/** Adds a normal error of 5 m on each axis, which takes about `wanderS` to change. */
export function jittered(fixes: Fix[], seed: number, wanderS: number): Fix[] {
  const random = seededRandom(seed * 7919);
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-1 / wanderS);
  const origin = at(0, 0);
  let error = [5 * normal(), 5 * normal()];
  return fixes.map((fix) => {
    error = error.map((metres) => kept * metres + 5 * Math.sqrt(1 - kept ** 2) * normal());
    const { lat, lon } = at(error[0], error[1]);
    const speedKmh = Math.abs(fix.speedKmh! + normal());
    return { ...fix, lat: fix.lat + lat - origin.lat, lon: fix.lon + lon - origin.lon, speedKmh };
  });
}
