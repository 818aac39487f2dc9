import type { LatLon } from '@dustline/core/geo/point';
import { discMarker } from '../../../components/map/discMarker';
import { markerLayers, sizes } from '../../../config/theme';
import type { SceneMarker } from '../../../platform/mapScene';

export const meetingMarker = (at: LatLon): SceneMarker =>
  discMarker(
    { id: 'meeting-point', at, label: 'Meeting point', zIndex: markerLayers.rider },
    { icon: 'people', ground: 'live', ink: 'ink', size: sizes.largeIcon },
  );
