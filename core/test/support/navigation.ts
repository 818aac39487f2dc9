import type { Fix } from '../../src/geo/fix';
import { cumulativeM, pointAt } from '../../src/geo/line';
import { toLatLon, toLinePoint, travel, type LinePoint } from '../../src/geo/point';
import type { Course } from '../../src/navigation/course';
import { navigate, NAVIGATOR_START } from '../../src/navigation/navigator';
import { at } from './lines';

/** A position, with how far along its line it truly is. */
export interface Spot {
  lat: number;
  lon: number;
  trueM: number;
  /** Seconds since the spot before; one if absent. */
  afterS?: number;
}

export const SEEDS = Array.from({ length: 25 }, (_, i) => i + 1);

/** A line through `[east, north]` corners, in metres. */
export const path = (...corners: number[][]): LinePoint[] =>
  corners.map(([eastM, northM]) => toLinePoint(at(eastM, northM)));

/** Positions a second apart; backwards if `toM` is less than `fromM`. */
export function along(line: LinePoint[], { fromM = 0, toM = Infinity, mps = 14 } = {}): Spot[] {
  const distances = cumulativeM(line);
  const spanM = Math.min(toM, distances[line.length - 1]) - fromM;
  const steps = Math.max(1, Math.ceil(Math.abs(spanM) / mps));
  return Array.from({ length: steps + 1 }, (_, i) => {
    const trueM = fromM + (spanM * i) / steps;
    return { ...toLatLon(pointAt(line, distances, trueM)), trueM };
  });
}

export const parked = (spot: Spot, seconds: number): Spot[] => Array(seconds).fill(spot);

/** Adds an error of `rmsM`: fresh at each fix for odd seeds, and drifting as a real one for even. */
export function noisy(spots: Spot[], seed: number, rmsM = 15): Spot[] {
  let value = seed * 7919;
  const random = () => (value = (value * 48271) % 2147483647) / 2147483647;
  const normal = () => rmsM * Math.sqrt(-Math.log(random())) * Math.cos(2 * Math.PI * random());
  const memory = seed % 2 ? 0 : 0.95;
  let errors = [normal(), normal()];
  return spots.map((spot) => {
    errors = errors.map((errorM) => errorM * memory + normal() * Math.sqrt(1 - memory ** 2));
    return { ...spot, ...travel(travel(spot, 90, errors[0]), 0, errors[1]) };
  });
}

/** Fixes with no speed or heading. */
export function timed(spots: Spot[], startT = 0): Fix[] {
  let t = startT;
  return spots.map(({ lat, lon, afterS = 1 }) => ({
    lat,
    lon,
    accuracyM: 5,
    t: (t += afterS * 1000),
  }));
}

export function ride(course: Course, spots: Spot[], from = NAVIGATOR_START) {
  let state = from;
  const steps = timed(spots, from.fix?.t).map((fix) => {
    const step = navigate(course, state, fix);
    state = step.state;
    return step;
  });
  const events = steps.flatMap((step, i) =>
    step.events.map((event) => ({ ...event, fix: i, trueM: spots[i].trueM })),
  );
  return {
    state,
    states: steps.map((step) => step.state),
    events,
    kinds: events.map(({ kind }) => kind),
    errorsM: steps.map((step, i) => Math.abs(step.state.progressM - spots[i].trueM)),
  };
}
