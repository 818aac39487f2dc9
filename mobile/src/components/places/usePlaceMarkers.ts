import { useMemo } from 'react';
import { markerLayers, sizes } from '../../config/theme';
import { useFeature, useSession, type Session } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import { type FoundPlace } from '../../stores/placeStore';
import { discMarker } from '../map/discMarker';
import { PLACE_KINDS, titleOf } from './placeKinds';

const CHOSEN = { ground: 'accent', ink: 'ink', size: sizes.touch } as const;

const placeMarker = (session: Session, place: FoundPlace, position: number): SceneMarker =>
  discMarker(
    {
      id: `place-${place.id}`,
      at: place,
      label: titleOf(place),
      zIndex: position === 0 ? markerLayers.place : markerLayers.landmark,
      onPress: () =>
        session.notices.showNotice(titleOf(place), {
          action: { label: 'Clear places', onPress: session.places.clearPlaceMarks },
        }),
    },
    { icon: PLACE_KINDS[place.kind].icon, ...(position === 0 && CHOSEN) },
  );

export function usePlaceMarkers(): SceneMarker[] {
  const session = useSession();
  const marked = useFeature('places', (state) => state.marked);
  return useMemo(() => marked.map((place, i) => placeMarker(session, place, i)), [marked, session]);
}
