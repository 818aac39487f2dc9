import { bearingDeg, distanceM, RADIANS, wrapDegrees } from '../geo/point';
import { FRESH_MS } from '../live/oncoming';
import { isRiding } from '../live/standstill';
import { CRAWL_KMH, GAP_MS, type Sighting } from '../live/trail';
import type { Graph } from '../routing/graph';
import { MINUTE_MS, SECOND_MS } from '../time';
import { GRIP, isByRoad, TOP_SPEED } from './roadStep';

/** Over a shorter step, the slack that GPS errors need would excuse anything. */
const MIN_STEP_MS = 2 * SECOND_MS;
const SLACK_M = 20;
const SLACK_DEG = 45;
const MAX_SLEW_DEG = 120;
const DISTRUST_MS = MINUTE_MS;
/** One wild fix must cost little, so it is a run of such steps that adds up. */
const OFF_ROAD_MS = { eachStep: 15 * SECOND_MS, most: MINUTE_MS };

/** All that is held of a community rider's movement: one sighting, and whether it is believed. */
export interface TrackedRider {
  /** The latest at riding speed. Where they walk or park is never held. */
  sighting: Sighting;
  /** When it reached the server. Its own time is only the phone's word. */
  heardAt: number;
  /** They rode there from the sighting before, and have not slowed since. */
  isUnderWay: boolean;
  distrustedUntil: number;
  /** They lately left the mapped roads, or went faster than their bends allow. */
  offRoadUntil: number;
}

const metresPerSecond = (kmh: number): number => kmh / 3.6;

/** Whether a step agrees with the speeds and headings claimed at its ends. */
function isRideable(from: Sighting, to: Sighting): boolean {
  const seconds = (to.t - from.t) / SECOND_MS;
  const stepM = distanceM(from, to);
  // After a stop, or a stretch with no signal, all that can be told is that they did not walk.
  if (to.t - from.t > GAP_MS) return stepM >= metresPerSecond(CRAWL_KMH) * seconds;
  const slower = metresPerSecond(Math.min(from.speedKmh, to.speedKmh));
  const faster = metresPerSecond(Math.max(from.speedKmh, to.speedKmh));
  // A hairpin's chord is far shorter than its arc.
  if (stepM < (slower * seconds) / 3 || stepM > 1.5 * faster * seconds + SLACK_M) return false;
  if (faster - slower > GRIP * seconds) return false;
  const [offBefore, offAfter] = [from, to].map(({ headingDeg }) =>
    headingDeg === null ? 0 : Math.abs(wrapDegrees(headingDeg - bearingDeg(from, to))),
  );
  const mostTurnDeg = (GRIP * seconds) / slower / RADIANS + SLACK_DEG;
  return offAfter <= MAX_SLEW_DEG && offBefore + offAfter <= mostTurnDeg;
}

/**
 * Takes a rider's next report. Anyone can make positions up and listen for warnings, so only
 * movement that a motorcycle could have made counts, and a leap costs a minute of it.
 */
export function trackRider(
  roads: Graph,
  before: TrackedRider | undefined,
  sighting: Sighting,
  now: number,
): TrackedRider | undefined {
  if (!isRiding(sighting, now))
    return before?.isUnderWay ? { ...before, isUnderWay: false } : before;
  if (now - sighting.t >= FRESH_MS) return before;
  if (!before)
    return { sighting, heardAt: now, isUnderWay: false, distrustedUntil: 0, offRoadUntil: 0 };
  const stepMs = sighting.t - before.sighting.t;
  if (Math.min(stepMs, now - before.heardAt) < MIN_STEP_MS) return before;
  const hasLeapt = distanceM(before.sighting, sighting) > (TOP_SPEED * stepMs) / SECOND_MS;
  const distrustedUntil = hasLeapt ? now + DISTRUST_MS : before.distrustedUntil;
  const isUnderWay = now >= distrustedUntil && isRideable(before.sighting, sighting);
  const offRoadUntil = isByRoad(roads, before.sighting, sighting)
    ? before.offRoadUntil
    : Math.min(Math.max(now, before.offRoadUntil) + OFF_ROAD_MS.eachStep, now + OFF_ROAD_MS.most);
  return { sighting, heardAt: now, isUnderWay, distrustedUntil, offRoadUntil };
}
