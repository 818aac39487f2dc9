import type { Fix } from '../geo/fix';
import { bearingDeg, distanceM } from '../geo/point';
import { SECOND_MS } from '../time';
import type { TimedPoint } from './guess';

const TRAIL_FIXES = 6;
const TRAIL_MS = 30 * SECOND_MS;
// Slower than this, a GPS's heading is noise.
const UNDER_WAY_KMH = 5;
const SHORTEST_BASELINE_M = 10;
const BEYOND_JITTER_M = 100;

export interface Motion {
  speedKmh: number;
  /** The last direction of real travel, held through a standstill so that the map does not spin. */
  headingDeg?: number;
  trail: TimedPoint[];
}

export const AT_REST: Motion = { speedKmh: 0, trail: [] };

export const isMoving = ({ speedKmh }: Pick<Motion, 'speedKmh'>): boolean =>
  speedKmh >= UNDER_WAY_KMH;

/** Jitter covers ground too, but gets nowhere: only a trail that leads away has a speed. */
function trailSpeedKmh(trail: TimedPoint[], wasMoving: boolean): number {
  const [first] = trail;
  const last = trail[trail.length - 1];
  const directM = distanceM(first, last);
  const stepsM = trail.slice(1).map((seen, i) => distanceM(trail[i], seen));
  const pathM = stepsM.reduce((sum, stepM) => sum + stepM, 0);
  const isStraight = wasMoving
    ? directM > pathM * 0.5
    : directM > pathM * 0.9 && Math.max(...stepsM) < pathM * 0.4;
  const leadsAway = directM > (isStraight ? SHORTEST_BASELINE_M : BEYOND_JITTER_M);
  return leadsAway ? (pathM / ((last.t - first.t) / SECOND_MS)) * 3.6 : 0;
}

function trailHeadingDeg(trail: TimedPoint[], fix: Fix): number | undefined {
  const behind = trail.filter((seen) => distanceM(seen, fix) >= SHORTEST_BASELINE_M).at(-1);
  return behind && bearingDeg(behind, fix);
}

/**
 * Speed and heading: the GPS's own where it gives them, and otherwise from the last few fixes. A fix
 * that already carries its motion keeps it, so that all who are handed that fix agree.
 */
export function trackMotion(before: Motion, fix: Fix & { motion?: Motion }): Motion {
  if (fix.motion) return fix.motion;
  const trail = before.trail
    .filter(({ t }) => t < fix.t && fix.t - t <= TRAIL_MS)
    .slice(1 - TRAIL_FIXES);
  trail.push({ lat: fix.lat, lon: fix.lon, t: fix.t });
  const speedKmh = fix.speedKmh ?? trailSpeedKmh(trail, before.speedKmh > 0);
  const headingDeg = isMoving({ speedKmh })
    ? (fix.headingDeg ?? trailHeadingDeg(trail, fix))
    : undefined;
  return { speedKmh, headingDeg: headingDeg ?? before.headingDeg, trail };
}
