import { hasLength, shortfallM, type PlannedLine } from '@dustline/core/planner/plannedLine';
import { EMPTY_GUIDE } from '@dustline/core/route/guide';
import type { Guide } from '@dustline/core/schemas/guide';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance, formatDuration } from '@dustline/core/text/units';
import { NO_LENGTH_MESSAGE } from '../../services/planner/planner.service';
import { LEG_MODES, PROFILE_CHOICES } from './choices';

/** A tap on a zoomed-out map misses its road by this much. */
const NEAR_ENOUGH_M = 200;

/** How the legs really run, such as "Road + Hard", since each may differ from the route. */
function legKinds({ waypoints, profile: routeProfile }: PlannedLine): string {
  const labels = waypoints.slice(1).map(({ exact, legMode, profile = routeProfile }) => {
    const kind = legMode === 'smart' ? profile : legMode;
    return exact
      ? 'Exact line'
      : [...PROFILE_CHOICES, ...LEG_MODES].find(({ value }) => value === kind)?.label;
  });
  return [...new Set(labels)].join(' + ');
}

export function cautionCounts({ cautions }: Guide = EMPTY_GUIDE): string[] {
  const otherCount = cautions.filter(({ kind }) => kind !== 'toll').length;
  return [
    cautions.length > otherCount && 'toll',
    otherCount > 0 && `${otherCount} ${otherCount === 1 ? 'caution' : 'cautions'}`,
  ].filter((part) => part !== false);
}

export const planSummary = (line: PlannedLine, durationS: number): string =>
  [legKinds(line), `about ${formatDuration(durationS)}`, ...cautionCounts(line.guide)].join(' · ');

export function planWarning(line: PlannedLine, units: Units): string | undefined {
  if (!hasLength(line)) return NO_LENGTH_MESSAGE;
  const shortfalls = line.waypoints.map((waypoint) => shortfallM(waypoint, line.geometry));
  const worstM = Math.max(...shortfalls);
  return worstM > NEAR_ENOUGH_M
    ? `The way stops ${formatDistance(worstM, units)} short of waypoint ${shortfalls.indexOf(worstM) + 1}`
    : undefined;
}
