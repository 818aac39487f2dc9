import type { ReactElement } from 'react';
import { lineUnderWheel, waypointToSkip, WAYS_ROUND_M } from '@dustline/core/navigation/bypasses';
import { distanceMeasure } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import type { IconName } from '../../components/kit/Icon';
import { Column, Row } from '../../components/kit/Layout';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';

interface BypassOptionsProps {
  option: (label: string, icon: IconName | undefined, act: () => unknown) => ReactElement;
}

/** Ride options' ways to leave out a part of the route: Blocked ahead and Skip waypoint. */
export function BypassOptions({ option }: BypassOptionsProps): ReactElement {
  const { markBlocked, skipWaypoint } = useSession().guidance;
  const units = useUnits();
  const riding = useFeature(
    'guidance',
    ({ journey }) => journey && lineUnderWheel(journey) && (journey.detour ? 'detour' : 'route'),
  );
  const waypoint = useFeature('guidance', ({ journey }) => journey && waypointToSkip(journey));
  return (
    <>
      {riding === 'detour' && (
        <Row>{option('Blocked ahead', 'remove-circle', () => markBlocked())}</Row>
      )}
      {riding === 'route' && (
        <Column gap="sm" role="group" aria-label="Blocked ahead">
          <AppText variant="row">Blocked ahead? Rejoin the route in</AppText>
          <Row gap="sm">
            {WAYS_ROUND_M.map((furtherM) => {
              const { value, unit } = distanceMeasure(furtherM, units);
              return (
                <Row key={furtherM} grow>
                  {option(`${Number(value)} ${unit}`, undefined, () => markBlocked(furtherM))}
                </Row>
              );
            })}
          </Row>
        </Column>
      )}
      {waypoint && (
        <Row>
          {option(
            `Skip waypoint ${waypoint.number}${waypoint.name ? `: ${waypoint.name}` : ''}`,
            'play-skip-forward',
            skipWaypoint,
          )}
        </Row>
      )}
    </>
  );
}
