import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SEARCH_LENGTH } from '@dustline/core/api/places';
import { tidyText } from '@dustline/core/schemas/common';
import { parseCoordinates, unwrapLink } from '@dustline/core/text/coordinates';
import { parseDirections } from '@dustline/core/text/directions';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession } from '../../hooks/useSession';
import { foundLandmark, foundPosition } from '../../stores/placeStore';
import { Field } from '../kit/Field';
import { EmptyState, ErrorState, FailureBanner, Skeleton } from '../kit/States';
import { ClearMarksButton } from './ClearMarksButton';
import { DirectionsResult, isRouteLink } from './DirectionsResult';
import { SearchResult } from './SearchResult';
import { useOriginChoice } from './useOriginChoice';
import type { PlaceSheetProps } from './usePlaceSheet';

const TYPING_PAUSE_MS = 200;
const LEADING_LANDMARKS = 3;
const EXAMPLES = '\n42.5562, 1.5332\nN42° 33.372′ E1° 31.992′';

function useSheetHasOpened(): boolean {
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() >= 0,
    (isOpen) => {
      if (isOpen) scheduleOnRN(setHasOpened, true);
    },
  );
  return hasOpened;
}

function NameMatches({ name, ...sheet }: PlaceSheetProps & { name: string }): ReactElement {
  const { searchPlaces } = useSession().places;
  const { findLandmarks } = useSession().landmarkSearch;
  const [asked, setAsked] = useState(name);
  useEffect(() => {
    const pause = setTimeout(() => setAsked(name), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [name]);
  const key = `${sheet.origin?.isRider} ${asked}`;
  const marked = useLoaded(key, () => findLandmarks(asked, sheet.origin));
  const mapped = useLoaded(key, () => searchPlaces(asked, sheet.origin));
  const { error } = mapped;
  const own = marked.value?.map(foundLandmark) ?? [];
  // A trail has dozens of waypoints that mention a town, and they must not bury the town.
  const places = [
    ...own.slice(0, LEADING_LANDMARKS),
    ...(error ? [] : (mapped.value ?? [])),
    ...own.slice(LEADING_LANDMARKS),
  ];

  if (places.length > 0) {
    return (
      <>
        {places.map((place) => (
          <SearchResult key={place.id} place={place} {...sheet} />
        ))}
        <FailureBanner {...mapped} text={`These are only your marked places. ${error}`} />
      </>
    );
  }
  if (error) return <ErrorState {...mapped} error={`${error} Coordinates still work.`} />;
  if (!mapped.value || marked.loading) return <Skeleton />;
  return (
    <EmptyState
      icon="search"
      title="Nothing by that name"
      detail="Check the spelling, try the nearest town, or paste its coordinates."
    />
  );
}

function Matches({ text, ...sheet }: PlaceSheetProps & { text: string }): ReactElement {
  const { origin, chips } = useOriginChoice(sheet.origin);
  const directions = parseDirections(text);
  if (isRouteLink(directions))
    return <DirectionsResult directions={directions} close={sheet.close} />;
  const position = parseCoordinates(text);
  const name = tidyText(unwrapLink(text).trim().slice(0, SEARCH_LENGTH.max));
  if (position === 'invalid') {
    return (
      <EmptyState
        icon="location"
        title="No position found in that"
        detail={`Give latitude, then longitude, such as${EXAMPLES}`}
      />
    );
  }
  if (position) return <SearchResult place={foundPosition(position)} {...sheet} />;
  if (name.length >= SEARCH_LENGTH.min) {
    return (
      <>
        {chips}
        <NameMatches name={name} {...sheet} origin={origin} />
      </>
    );
  }
  return (
    <EmptyState
      icon="search"
      title="Find a place"
      detail={`Type a name, or paste coordinates such as${EXAMPLES}`}
    >
      <ClearMarksButton />
    </EmptyState>
  );
}

export function SearchForm({
  beforeTyping,
  ...sheet
}: PlaceSheetProps & { beforeTyping?: ReactElement }): ReactElement {
  const [text, setText] = useState('');
  // A field that takes the focus while its sheet is still sliding in is scrolled out of place.
  const isOpen = useSheetHasOpened();
  return (
    <>
      <Field
        inSheet
        key={String(isOpen)}
        autoFocus={isOpen}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        label="Name or coordinates"
        placeholder="Town, pass, camp or fuel"
        value={text}
        onChangeText={setText}
      />
      {(!text && beforeTyping) || <Matches text={text} {...sheet} />}
    </>
  );
}
