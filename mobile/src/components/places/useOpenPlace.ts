import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../../hooks/useSession';
import type { FoundPlace } from '../../stores/placeStore';
import { titleOf } from './placeKinds';

/** A stray tap on a pin must not take the rider away from these. */
const BUSY_SCREENS = ['Navigation', 'Planner'];

/** Opens a place's card. */
export function useOpenPlace(): (place: FoundPlace) => void {
  const { showNotice } = useSession().notices;
  const navigation = useNavigation();
  const isBusy = BUSY_SCREENS.includes(useRoute().name);
  return useCallback(
    (place) =>
      isBusy
        ? showNotice([titleOf(place), place.note].filter(Boolean).join('\n'))
        : navigation.navigate('Place', { place }),
    [isBusy, navigation, showNotice],
  );
}
