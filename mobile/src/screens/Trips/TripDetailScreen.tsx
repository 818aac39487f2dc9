import type { ReactElement } from 'react';
import { SyncBadge } from '../../components/account/SyncBadge';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { EmptyState, ErrorState, Skeleton } from '../../components/kit/States';
import { useLoaded } from '../../hooks/useLoaded';
import type { ScreenProps } from '../../navigation/screenParams';
import { exportTrip } from '../../services/library/gpx.service';
import { loadTrip } from '../../services/library/library.service';
import { useLibraryStore } from '../../stores/libraryStore';
import { showFailure } from '../../utils/errors';
import { TripActions } from './TripActions';
import { TripOverview } from './TripOverview';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const summary = useLibraryStore(({ trips }) => trips.find(({ id }) => id === tripId));
  const loaded = useLoaded(`${tripId} ${summary?.updatedAt}`, () => loadTrip(tripId));
  const { value: trip, loading, error, retry } = loaded;

  if (!trip) {
    return (
      <Screen title={summary?.name ?? 'Trip'}>
        {loading && <Skeleton />}
        {error && <ErrorState error={error} onRetry={retry} />}
        {!loading && !error && <EmptyState icon="trash" title="This trip was deleted" />}
      </Screen>
    );
  }
  const onExport = (): Promise<void> => exportTrip(trip).catch(showFailure);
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
