import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { nameFilter } from '@dustline/core/collection/listing';
import { memoize } from '@dustline/core/memoize';
import { distanceMeasure, formatDistance, formatDuration } from '@dustline/core/text/units';
import { SyncBadge } from '../../components/account/SyncBadge';
import { Button } from '../../components/kit/Button';
import { Figures } from '../../components/kit/Figures';
import { Column } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { pageContent, Screen } from '../../components/kit/Screen';
import { SearchField } from '../../components/kit/SearchField';
import { EmptyState } from '../../components/kit/States';
import { RecordingBar } from '../../components/recording/RecordingBar';
import { timeMeasure } from '../../components/recording/timeMeasure';
import { LineThumbnail } from '../../components/route/LineThumbnail';
import { colors } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';
import { type Listed } from '../../stores/libraryStore';

const withDate = memoize((trip: Listed<'trip'>) => ({
  trip,
  name: `${trip.name} ${format(trip.startedAt, 'd MMMM yyyy')}`,
}));

function TripRow({ trip }: { trip: Listed<'trip'> }): ReactElement {
  const navigation = useNavigation();
  const distance = formatDistance(trip.distanceM, useUnits());
  return (
    <ListRow
      title={trip.name}
      detail={`${format(trip.startedAt, 'd MMM yyyy')} · ${distance} · ${formatDuration(trip.movingTimeS)}`}
      leading={<LineThumbnail polyline={trip.thumbnail} color={colors.text} />}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <SyncBadge id={trip.id} />
    </ListRow>
  );
}

function Totals({ trips }: { trips: Listed<'trip'>[] }): ReactElement {
  const units = useUnits();
  const total = (figure: 'distanceM' | 'movingTimeS'): number =>
    trips.reduce((sum, trip) => sum + trip[figure], 0);
  return (
    <Figures
      figures={[
        { label: trips.length === 1 ? 'Trip' : 'Trips', value: String(trips.length) },
        { label: 'Ridden', ...distanceMeasure(total('distanceM'), units) },
        { label: 'Moving', ...timeMeasure(total('movingTimeS')) },
      ]}
    />
  );
}

function NoTrips(): ReactElement {
  const { startRecording } = useSession().recording;
  const { showFailure } = useApp().notices;
  const navigation = useNavigation();
  const idle = useFeature('recording', ({ recording }) => !recording);
  const record = (): Promise<void> =>
    startRecording().then(() => navigation.navigate('Tabs', { screen: 'Map' }), showFailure);
  return (
    <EmptyState
      icon="speedometer"
      title="No trips yet"
      detail="Record a ride to keep its track and figures. It works with no signal and the screen off."
    >
      {idle && <Button icon="radio-button-on" label="Record a trip" onPress={record} />}
    </EmptyState>
  );
}

export function TripsScreen(): ReactElement {
  const trips = useFeature('library', (state) => state.trips);
  const [query, setQuery] = useState('');
  const found = trips
    .map(withDate)
    .filter(nameFilter(query))
    .map(({ trip }) => trip);
  return (
    <Screen kind="tab" title="Trips" scrolls={false}>
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <TripRow trip={item} />}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <Column>
            <RecordingBar compact />
            {(trips.length > 1 || !!query) && (
              <SearchField label="Search trips" value={query} onChange={setQuery} />
            )}
            {found.length > 0 && <Totals trips={found} />}
          </Column>
        }
        ListEmptyComponent={
          trips.length > 0 ? (
            <EmptyState
              icon="search"
              title="No trip was found"
              detail="Search by name, month or year."
            />
          ) : (
            <NoTrips />
          )
        }
      />
    </Screen>
  );
}
