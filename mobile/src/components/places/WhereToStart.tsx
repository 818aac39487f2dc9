import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PoiKind } from '@dustline/core/schemas/place';
import { useFeature, useIsRiding, useSession } from '../../hooks/useSession';
import { foundLandmark } from '../../stores/placeStore';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Screen';
import { MakeLoopRow } from '../route/MakeLoopRow';
import { ClearMarksButton } from './ClearMarksButton';
import { PoiKindTiles } from './PoiKindTiles';
import { SearchResult } from './SearchResult';
import type { PlaceSheetProps } from './usePlaceSheet';

const LATEST_SHOWN = 3;

/** What "Where to?" offers before anything is typed. */
export function WhereToStart({
  onKind,
  ...sheet
}: PlaceSheetProps & { onKind: (kind: PoiKind) => void }): ReactElement {
  const navigation = useNavigation();
  const places = useFeature('library', (state) => state.places);
  const { freeRide, notices } = useSession();
  const isRiding = useIsRiding();
  const justRide = (): Promise<void> =>
    freeRide.startRide().then(() => navigation.navigate('Navigation'), notices.showFailure);
  return (
    <>
      <MakeLoopRow />
      {!isRiding && (
        <ListRow
          icon="speedometer"
          title="Just ride"
          detail="The cockpit, with no route"
          onPress={justRide}
        />
      )}
      <PoiKindTiles onChange={onKind} />
      <Section title="My places">
        {places.slice(0, LATEST_SHOWN).map((place) => (
          <SearchResult key={place.id} place={foundLandmark(place)} {...sheet} />
        ))}
        {places.length > 0 ? (
          <Button
            tone="secondary"
            label={`All my places (${places.length})`}
            onPress={() => navigation.navigate('MyPlaces')}
          />
        ) : (
          <AppText color="quiet">Hold a spot on the map, or save a place that you find.</AppText>
        )}
      </Section>
      <ClearMarksButton />
    </>
  );
}
