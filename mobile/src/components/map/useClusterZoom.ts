import { useCallback, useEffect, useRef, useState } from 'react';
import type { MapViewport, SceneCamera } from '../../platform/mapScene';

/** Lets a tapped cluster move the map as a pan would, until the screen chooses another camera. */
export function useClusterZoom(
  chosen: SceneCamera,
  onPan?: () => void,
): { camera: SceneCamera; zoomTo: (view: MapViewport) => void } {
  const [zoomed, setZoomed] = useState<{ from: SceneCamera; to: SceneCamera }>();
  const latest = useRef({ chosen, onPan });
  useEffect(() => {
    latest.current = { chosen, onPan };
  });
  const zoomTo = useCallback((to: MapViewport) => {
    latest.current.onPan?.();
    setZoomed({ from: latest.current.chosen, to });
  }, []);
  return { camera: zoomed?.from === chosen ? zoomed.to : chosen, zoomTo };
}
