import { useMemo } from 'react';
import { markerLayers, sizes } from '../../config/theme';
import { useFeature } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import { foundLandmark, isSameSpot, type FoundPlace } from '../../stores/placeStore';
import { discMarker } from '../map/discMarker';
import { PLACE_KINDS, titleOf } from './placeKinds';
import { useOpenPlace } from './useOpenPlace';

const LOOKS = {
  chosen: { ground: 'accent', ink: 'ink', size: sizes.touch },
  listed: {},
  saved: { ink: 'highlight' },
  hazard: { ground: 'warning', ink: 'ink' },
} as const;

/** The rider's own places, and those that they looked up. `chosen` stands out. */
export function usePlaceMarkers(chosen?: FoundPlace): SceneMarker[] {
  const openPlace = useOpenPlace();
  const marked = useFeature('places', (state) => state.marked);
  const saved = useFeature('library', (state) => state.places);
  return useMemo(() => {
    const marker = (place: FoundPlace, look: keyof typeof LOOKS): SceneMarker =>
      discMarker(
        {
          id: `place-${place.id}`,
          at: place,
          label: titleOf(place),
          zIndex: look === 'chosen' ? markerLayers.place : markerLayers.landmark,
          onPress: () => openPlace(place),
        },
        { icon: PLACE_KINDS[place.kind].icon, ...LOOKS[look] },
      );
    const first = chosen ?? marked.at(0);
    const isOther = (place: FoundPlace): boolean => !first || !isSameSpot(place, first);
    const own = saved.map(foundLandmark).filter(isOther);
    const listed = marked.filter(
      (place) => isOther(place) && !own.some((one) => isSameSpot(one, place)),
    );
    return [
      ...(first ? [marker(first, 'chosen')] : []),
      ...listed.map((place) => marker(place, 'listed')),
      ...own.map((place) => marker(place, place.kind === 'hazard' ? 'hazard' : 'saved')),
    ];
  }, [chosen, marked, saved, openPlace]);
}
