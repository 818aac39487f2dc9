import type { ReactElement } from 'react';
import { distanceM } from '@dustline/core/geo/point';
import { prependStop } from '@dustline/core/planner/edits';
import { LINK_M } from '@dustline/core/planner/plannedLine';
import { Button } from '../../components/kit/Button';
import { useFeature, useSession } from '../../hooks/useSession';

/** Makes the rider's position the start, while it is known and is not the start already. */
export function StartHereButton(): ReactElement | null {
  const { planner, position, notices } = useSession();
  const first = useFeature('planner', ({ plan }) => plan.stops.at(0));
  const isElsewhere = useFeature(
    'position',
    ({ fix }) => !!fix && (!first || distanceM(first, fix) > LINK_M),
  );
  if (!isElsewhere) return null;
  function startHere(): void {
    const fix = position.freshFix();
    if (fix) planner.editStops((stops) => prependStop(stops, fix, planner.store.getState().mode));
    else notices.showNotice('Waiting for GPS. Try again under open sky.');
  }
  return <Button tone="secondary" icon="locate" label="Start from here" onPress={startHere} />;
}
