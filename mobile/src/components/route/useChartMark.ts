import { useMemo, useState } from 'react';
import type { LatLon } from '@dustline/core/geo/point';
import { markerLayers, sizes } from '../../config/theme';
import type { SceneMarker } from '../../platform/mapScene';
import { discMarker } from '../map/discMarker';

/** The map's marker for the place that was last touched on an elevation chart. */
export function useChartMark(): [SceneMarker[], (at: LatLon) => void] {
  const [at, mark] = useState<LatLon>();
  const markers = useMemo(() => {
    const marker = at && {
      id: 'chart',
      at,
      label: 'The place on the chart',
      zIndex: markerLayers.crew,
    };
    return marker
      ? [discMarker(marker, { ground: 'text', ink: 'ink', size: sizes.smallIcon })]
      : [];
  }, [at]);
  return [markers, mark];
}
