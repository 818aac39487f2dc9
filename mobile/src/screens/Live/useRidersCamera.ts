import { useCallback, useState } from 'react';
import { boundsAround, boundsOf, contains, type Bounds } from '@dustline/core/geo/bounds';
import { distanceM, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { CONTROLS_PADDING } from '../../components/map/cameras';
import { useControlsPadding } from '../../components/map/useSidePanel';
import { sizes } from '../../config/theme';
import type { Insets, SceneCamera } from '../../platform/mapScene';

const ROOM_M = 400;
const PADDING: Insets = {
  ...CONTROLS_PADDING,
  top: 3 * sizes.control,
  bottom: 2.5 * sizes.control,
};

const diagonalM = ({ south, west, north, east }: Bounds): number =>
  distanceM({ lat: south, lon: west }, { lat: north, lon: east });

const withRoom = (places: readonly LatLon[]): Bounds =>
  boundsOf(
    places.flatMap((place): LinePoint[] => {
      const { south, west, north, east } = boundsAround(place, ROOM_M);
      return [
        [south, west],
        [north, east],
      ];
    }),
  );

/** Keeps places in view. It moves only when one leaves it or they have all drawn together. */
export function useRidersCamera(places: readonly LatLon[]): {
  camera?: SceneCamera;
  fitting: boolean;
  fit: () => void;
  release: () => void;
} {
  const [camera, setCamera] = useState<{ bounds: Bounds; padding: Insets }>();
  const padding = useControlsPadding(PADDING);
  const [mode, setMode] = useState<'due' | 'fitting' | 'free'>('due');
  if (mode !== 'free' && places.length > 0) {
    const bounds = withRoom(places);
    const serves =
      mode === 'fitting' &&
      camera?.padding === padding &&
      places.every((place) => contains(camera.bounds, place)) &&
      diagonalM(camera.bounds) <= 2 * diagonalM(bounds);
    if (!serves) {
      setCamera({ bounds, padding });
      setMode('fitting');
    }
  }
  return {
    camera,
    fitting: mode !== 'free',
    fit: useCallback(() => setMode('due'), []),
    release: () => setMode('free'),
  };
}
