import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '@dustline/core/text/count';
import type { Directions } from '@dustline/core/text/directions';
import { useSession } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';
import { ListRow } from '../kit/ListRow';
import { mayReplaceDraft } from '../route/draftQuestions';

interface DirectionsResultProps {
  directions: Directions;
  close: () => void;
}

/** Whether a link is a route, and not just the way to one place. */
export const isRouteLink = (directions?: Directions): directions is Directions =>
  !!directions && directions.stops.length + directions.unplaced.length > 1;

export function DirectionsResult({ directions, close }: DirectionsResultProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const { stops, unplaced } = directions;
  const plan = async (): Promise<void> => {
    if (!(await mayReplaceDraft(session))) return;
    session.planner.planThrough(stops, '');
    close();
    // The planner frames its plan as it opens.
    const isPlanning = navigation.getState()?.routes.at(-1)?.name === 'Planner';
    navigation.dispatch(StackActions[isPlanning ? 'replace' : 'push']('Planner'));
  };
  const names = stops.flatMap(({ name }) => name ?? []).join(' · ');
  return (
    <>
      {stops.length > 0 && (
        <ListRow
          icon="git-branch"
          title={`Plan a route through ${formatCount(stops.length, 'stop')}`}
          detail={names || 'From the directions link'}
          onPress={plan}
        />
      )}
      {unplaced.length > 0 && (
        <Banner
          tone="warning"
          text={`The link has no position for ${unplaced.map((name) => `“${name}”`).join(', ')}. Find ${unplaced.length > 1 ? 'them' : 'it'} by name in the planner.`}
        />
      )}
    </>
  );
}
