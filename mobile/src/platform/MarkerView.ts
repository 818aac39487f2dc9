import { memo } from 'react';
import type { SceneMarker } from './mapScene';

/** What a canvas shows inside a marker. One that only moves is not drawn again. */
export const MarkerView = memo(
  function MarkerView({ marker }: { marker: SceneMarker }) {
    return marker.view;
  },
  (before, next) => before.marker.look === next.marker.look,
);
