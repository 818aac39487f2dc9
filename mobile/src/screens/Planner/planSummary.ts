import { hasLength, shortfallM, type PlannedLine } from '@dustline/core/planner/plannedLine';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance, formatDuration } from '@dustline/core/text/units';
import { NO_LENGTH_MESSAGE } from '../../services/planner/planner.service';
import { LEG_MODES, PROFILES } from './choices';

/** A tap on a zoomed-out map misses its road by this much. */
const NEAR_ENOUGH_M = 200;

/** How the legs really run, such as "Road + Hard", since each may differ from the route. */
function legKinds({ waypoints, profile: routeProfile }: PlannedLine): string {
  const labels = waypoints.slice(1).map(({ exact, legMode, profile = routeProfile }) => {
    const kind = legMode === 'smart' ? profile : legMode;
    return exact
      ? 'Exact line'
      : [...PROFILES, ...LEG_MODES].find(({ value }) => value === kind)?.label;
  });
  return [...new Set(labels)].join(' + ');
}

export function planSummary(line: PlannedLine, durationS: number): string {
  const cautions = line.guide?.cautions ?? [];
  const otherCount = cautions.filter(({ kind }) => kind !== 'toll').length;
  return [
    legKinds(line),
    `about ${formatDuration(durationS)}`,
    cautions.length > otherCount && 'toll',
    otherCount && `${otherCount} ${otherCount === 1 ? 'caution' : 'cautions'}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function planWarning(line: PlannedLine, units: Units): string | undefined {
  if (!hasLength(line)) return NO_LENGTH_MESSAGE;
  const shortfalls = line.waypoints.map((waypoint) => shortfallM(waypoint, line.geometry));
  const worstM = Math.max(...shortfalls);
  return worstM > NEAR_ENOUGH_M
    ? `The way stops ${formatDistance(worstM, units)} short of waypoint ${shortfalls.indexOf(worstM) + 1}`
    : undefined;
}
