import { isHazard, LANDMARK_KINDS, landmarkKind } from '@dustline/core/landmarks/kinds';
import { memoize } from '@dustline/core/memoize';
import type { Landmark } from '@dustline/core/schemas/route';
import { formatCount } from '@dustline/core/text/count';
import { markerLayers, sizes } from '../../config/theme';
import { useSession, type Session } from '../../hooks/useSession';
import { landmarkIcon } from '../route/landmarkIcon';
import { clustered, type MarkerGroup } from './clusters';
import { discMarker } from './discMarker';

export const landmarkTitle = (landmark: Landmark): string =>
  landmark.name ?? LANDMARK_KINDS[landmarkKind(landmark)].label;

export const landmarkMarkers = (
  landmarks: readonly Landmark[],
  onPress: (landmark: Landmark) => void,
): MarkerGroup =>
  clustered(landmarks, {
    markerOf: (landmark, index) =>
      discMarker(
        {
          id: `landmark-${index}`,
          at: landmark,
          label: landmarkTitle(landmark),
          zIndex: markerLayers.landmark,
          onPress: () => onPress(landmark),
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
        { text: count > 99 ? '99+' : String(count), ground: 'text', ink: 'ink', size: sizes.icon },
      ),
  });

const markersFor = memoize(({ notices }: Session) =>
  memoize((landmarks: readonly Landmark[]) =>
    landmarkMarkers(landmarks, (landmark) =>
      notices.showNotice([landmarkTitle(landmark), landmark.note].filter(Boolean).join(': ')),
    ),
  ),
);

/** Marked places for a map, which tell their notes when tapped. */
export const useLandmarkMarkers = (landmarks: readonly Landmark[]): MarkerGroup =>
  markersFor(useSession())(landmarks);
