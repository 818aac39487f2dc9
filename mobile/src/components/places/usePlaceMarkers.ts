import { useMemo } from 'react';
import { markerLayers, sizes } from '../../config/theme';
import type { SceneMarker } from '../../platform/mapScene';
import { showNotice } from '../../stores/noticeStore';
import { clearPlaceMarks, usePlaceStore, type FoundPlace } from '../../stores/placeStore';
import { discMarker } from '../map/discMarker';
import { PLACE_KINDS, titleOf } from './placeKinds';

const CHOSEN = { ground: 'accent', ink: 'ink', size: sizes.touch } as const;
const CLEAR = { label: 'Clear places', onPress: clearPlaceMarks };

const placeMarker = (place: FoundPlace, position: number): SceneMarker =>
  discMarker(
    {
      id: `place-${place.id}`,
      at: place,
      label: titleOf(place),
      zIndex: position === 0 ? markerLayers.place : markerLayers.landmark,
      onPress: () => showNotice(titleOf(place), { action: CLEAR }),
    },
    { icon: PLACE_KINDS[place.kind].icon, ...(position === 0 && CHOSEN) },
  );

export function usePlaceMarkers(): SceneMarker[] {
  const marked = usePlaceStore((state) => state.marked);
  return useMemo(() => marked.map(placeMarker), [marked]);
}
