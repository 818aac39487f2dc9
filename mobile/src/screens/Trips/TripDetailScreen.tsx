import type { ReactElement } from 'react';
import { SyncBadge } from '../../components/account/SyncBadge';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { AwaitedScreen } from '../../components/kit/States';
import { useLoaded } from '../../hooks/useLoaded';
import { useFeature, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { TripActions } from './TripActions';
import { TripOverview } from './TripOverview';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const session = useSession();
  const { tripId } = route.params;
  const summary = useFeature('library', ({ trips }) => trips.find(({ id }) => id === tripId));
  const { value: trip, ...load } = useLoaded(`${tripId} ${summary?.updatedAt}`, () =>
    session.library.loadItem('trip', tripId),
  );
  const gone = { icon: 'trash', title: 'This trip was deleted' } as const;
  if (!trip) return <AwaitedScreen title={summary?.name ?? 'Trip'} gone={gone} {...load} />;
  const onExport = (): Promise<void> =>
    session.gpx.exportTrip(trip).catch(session.notices.showFailure);
  return (
    <Screen
      title={trip.name}
      footer={<Button icon="share-outline" label="Export GPX" onPress={onExport} />}
    >
      <SyncBadge id={trip.id} />
      <TripOverview trip={trip} />
      <TripActions trip={trip} />
    </Screen>
  );
}
