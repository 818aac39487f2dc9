import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { isHazard } from '@dustline/core/landmarks/kinds';
import { memoize } from '@dustline/core/memoize';
import type { Landmark } from '@dustline/core/schemas/route';
import { formatCount } from '@dustline/core/text/count';
import { markerLayers, sizes } from '../../config/theme';
import { foundLandmark, type FoundPlace } from '../../stores/placeStore';
import { titleOf } from '../places/placeKinds';
import { useOpenPlace } from '../places/useOpenPlace';
import { landmarkIcon } from '../route/landmarkIcon';
import { clustered, type MarkerGroup } from './clusters';
import { discMarker } from './discMarker';

export const landmarkMarkers = (
  landmarks: readonly Landmark[],
  onPress: (place: FoundPlace) => void,
): MarkerGroup =>
  clustered(landmarks, {
    markerOf: (landmark, index) =>
      discMarker(
        {
          id: `landmark-${index}`,
          at: landmark,
          label: titleOf(foundLandmark(landmark)),
          zIndex: markerLayers.landmark,
          onPress: () => onPress(foundLandmark(landmark)),
        },
        {
          icon: landmarkIcon(landmark),
          ground: isHazard(landmark) ? 'warning' : 'text',
          ink: 'ink',
          size: sizes.icon,
        },
      ),
    clusterOf: ({ id, count, ...cluster }) =>
      discMarker(
        {
          ...cluster,
          id: `landmarks-${id}`,
          label: formatCount(count, 'marked place'),
          zIndex: markerLayers.landmark,
        },
        { text: count > 99 ? '99+' : `+${count}`, ground: 'text', ink: 'ink' },
      ),
  });

/** Saved places have markers of their own, except in the cockpit. */
const withoutSavedPlaces = memoize((landmarks: readonly Landmark[]) =>
  landmarks.filter((landmark) => !('kind' in landmark)),
);

/** Marked places for a map, which open their cards when tapped. */
export function useLandmarkMarkers(landmarks: readonly Landmark[]): MarkerGroup {
  const openPlace = useOpenPlace();
  const shown = useRoute().name === 'Navigation' ? landmarks : withoutSavedPlaces(landmarks);
  return useMemo(() => landmarkMarkers(shown, openPlace), [shown, openPlace]);
}
