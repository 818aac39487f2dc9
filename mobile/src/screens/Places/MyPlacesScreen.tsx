import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { searchLandmarks } from '@dustline/core/search/landmarkSearch';
import { finish } from '@dustline/core/steps';
import { RoundButton } from '../../components/kit/RoundButton';
import { pageContent, Screen } from '../../components/kit/Screen';
import { SearchField } from '../../components/kit/SearchField';
import { EmptyState } from '../../components/kit/States';
import { SearchResult } from '../../components/places/SearchResult';
import { useOpenPlace } from '../../components/places/useOpenPlace';
import { currentOrigin } from '../../components/places/usePlaceSheet';
import { useFeature, useSession } from '../../hooks/useSession';
import { foundLandmark } from '../../stores/placeStore';

export function MyPlacesScreen(): ReactElement {
  const session = useSession();
  const openPlace = useOpenPlace();
  const places = useFeature('library', (state) => state.places);
  const [origin] = useState(() => currentOrigin(session));
  const [text, setText] = useState('');
  const hasAny = places.length > 0;
  const exportPlaces = (): Promise<void> =>
    session.myPlaces.exportPlaces().catch(session.notices.showFailure);
  return (
    <Screen
      title="My places"
      scrolls={false}
      actions={
        hasAny && (
          <RoundButton small icon="share-outline" label="Export GPX" onPress={exportPlaces} />
        )
      }
    >
      <FlatList
        data={text.trim() ? finish(searchLandmarks(places, text, origin)) : places}
        contentContainerStyle={pageContent}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          places.length > 1 || text ? (
            <SearchField label="Search my places" value={text} onChange={setText} />
          ) : null
        }
        ListEmptyComponent={
          hasAny ? (
            <EmptyState
              icon="search"
              title="No place matches"
              detail="Try a name, a kind or a word from a note."
            />
          ) : (
            <EmptyState
              icon="bookmark"
              title="No places yet"
              detail="Hold a spot on the map, or mark one as you ride."
            />
          )
        }
        renderItem={({ item }) => (
          <SearchResult place={foundLandmark(item)} origin={origin} show={openPlace} />
        )}
      />
    </Screen>
  );
}
