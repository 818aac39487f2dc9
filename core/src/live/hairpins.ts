import { bearingDeg, distanceM, RADIANS, wrapDegrees } from '../geo/point';
import { SPACING_M, type Sighting, type Sightings } from './trail';

const HAIRPIN_DEG = 135;
const HAIRPIN_M = 120;
const LONGEST_LEG_M = 800;
/** Half of what lies between the two legs of a tight bend. */
const SAME_LEG_M = 12;
const OPPOSED_DEG = 120;

/**
 * The way across the slope that a rider's latest hairpin took them: their heading at its apex.
 * A rider who has been seen for less than a leg may have rounded one before that.
 */
function slopeBearingDeg(trail: Sightings): number | 'open road' | 'unknown' {
  const later: { headingDeg: number; backM: number }[] = [];
  for (let i = trail.length - 1, backM = 0; backM < LONGEST_LEG_M; i--) {
    if (i === 0 || trail[i].afterGap) return 'unknown';
    const stepM = distanceM(trail[i - 1], trail[i]);
    if (stepM < SPACING_M) continue;
    // These run on past 360°, so that a half turn left differs from a half turn right.
    const nextDeg = later.at(-1)?.headingDeg ?? 0;
    const headingDeg = nextDeg + wrapDegrees(bearingDeg(trail[i - 1], trail[i]) - nextDeg);
    const exit = later.find(
      (step) =>
        backM - step.backM < HAIRPIN_M && Math.abs(step.headingDeg - headingDeg) >= HAIRPIN_DEG,
    );
    if (exit) return (exit.headingDeg + headingDeg) / 2;
    backM += stepM;
    later.push({ headingDeg, backM });
  }
  return 'open road';
}

/** On one straight or one curve, two riders' headings mirror each other about the line between. */
function areOnOneLeg(a: Sighting, b: Sighting): boolean {
  const offDeg = (from: Sighting, to: Sighting): number =>
    wrapDegrees((from.headingDeg ?? NaN) - bearingDeg(from, to));
  const asideM = distanceM(a, b) * Math.sin(((offDeg(a, b) + offDeg(b, a)) / 2) * RADIANS);
  return Math.abs(asideM) < SAME_LEG_M;
}

/** Whether one rider climbs hairpins that the other descends. Elsewhere it has no opinion. */
export function willMeetOnHairpins(mine: Sightings, theirs: Sightings): boolean | undefined {
  const [myWay, theirWay] = [slopeBearingDeg(mine), slopeBearingDeg(theirs)];
  if (myWay === 'open road' || theirWay === 'open road') return undefined;
  if (myWay === 'unknown' && theirWay === 'unknown') return undefined;
  const bothKnown = myWay !== 'unknown' && theirWay !== 'unknown';
  if (bothKnown && Math.abs(wrapDegrees(myWay - theirWay)) > OPPOSED_DEG) return true;
  return areOnOneLeg(mine[mine.length - 1], theirs[theirs.length - 1]) ? undefined : false;
}
