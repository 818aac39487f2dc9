import { cumulativeM, pointAt } from '../geo/line';
import type { LinePoint } from '../geo/point';
import { GENTLE_GRADE } from '../route/grade';
import type { Station } from '../route/ownHeights';
import { mapInSteps, type Steps } from '../steps';
import { toTenths } from './path';

const STEP_M = 30;
const SHORTEST_GRADE_M = 10;
/** Heights that have strayed from the way's are brought back at this grade. */
const CATCH_UP_GRADE = 0.01;
/** How far the way may lie from an even slope between two points before that matters. */
const SAG_M = { steep: 0.15, gentle: 4 };

interface WayProfile {
  /** NaN where the way has none. */
  heights: number[];
  between: Station[];
}

/**
 * A way's heights at the places of a line that follows it. The line is shorter where it cuts
 * corners and longer where it jitters, so the heights keep to the way's grade, and make up the
 * difference where that is gentle.
 */
export function* wayProfile(
  way: readonly LinePoint[],
  placesM: Float64Array,
  toWayM: (lineM: number) => number,
): Steps<WayProfile> {
  yield;
  const distances = cumulativeM(way);
  const heightAt = (wayM: number): number => pointAt(way, distances, wayM)[2] ?? NaN;
  const between: Station[] = [];
  let [wayM, strayM, heightM] = [toWayM(placesM[0]), 0, NaN];

  /** Returns the way's grade over the step. */
  function stepTo(lineM: number, stepM: number): number {
    const fromM = wayM;
    wayM = toWayM(lineM);
    const wayStepM = wayM - fromM;
    const padM = Math.max(0, SHORTEST_GRADE_M - wayStepM) / 2;
    const grade = (heightAt(wayM + padM) - heightAt(fromM - padM)) / (wayStepM + 2 * padM) || 0;
    // A line that wanders at a stop climbs nothing.
    strayM += grade * (Math.min(stepM, 2 * wayStepM) - wayStepM);
    if (Math.abs(grade) < GENTLE_GRADE)
      strayM -= Math.sign(strayM) * Math.min(Math.abs(strayM), CATCH_UP_GRADE * stepM);
    heightM = heightAt(wayM) + strayM;
    return grade;
  }

  const heights = yield* mapInSteps(placesM, (endM, i) => {
    const [startM, startHeightM] = [placesM[i - 1] ?? endM, heightM];
    const steps = Math.max(1, Math.round((endM - startM) / STEP_M));
    const stations: Station[] = [];
    let sagM = SAG_M.gentle;
    for (let step = 1; step <= steps; step++) {
      const atM = startM + ((endM - startM) * step) / steps;
      if (Math.abs(stepTo(atM, (endM - startM) / steps)) > GENTLE_GRADE) sagM = SAG_M.steep;
      if (step < steps) stations.push([toTenths(atM), toTenths(heightM)]);
    }
    const riseM = (heightM - startHeightM) / steps;
    if (stations.some(([, ele], step) => Math.abs(ele - startHeightM - riseM * (step + 1)) > sagM))
      between.push(...stations);
    return heightM;
  });
  return { heights, between };
}
