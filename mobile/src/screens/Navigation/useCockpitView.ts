import { useCallback, useRef, useState } from 'react';
import { travel } from '@dustline/core/geo/point';
import { useSession } from '../../hooks/useSession';
import { metresPerPointIn, type SceneCamera } from '../../platform/mapScene';
import { withinZooms } from './cockpitCamera';

const PAN_POINTS = 120;

export interface CockpitView {
  following: boolean;
  /** Levels added to the zoom that the rider's speed asks for. */
  zoomBy: number;
  /** Where buttons have sent a map that is not following. */
  sent?: SceneCamera;
  follow: () => void;
  release: () => void;
  zoom: (levels: number) => void;
  /** Towards a direction on the screen, clockwise from its top. */
  pan: (screenDeg: number) => void;
  noteHeading: (headingDeg: number) => void;
}

export function useCockpitView(): CockpitView {
  const { map } = useSession();
  const [state, setState] = useState<Pick<CockpitView, 'following' | 'zoomBy' | 'sent'>>({
    following: true,
    zoomBy: 0,
  });
  const heading = useRef(0);
  const { following, zoomBy } = state;
  return {
    ...state,
    follow: () => setState({ zoomBy, following: true }),
    release: () => setState({ ...state, following: false }),
    zoom(levels) {
      const { viewport } = map.store.getState();
      const zoom = viewport && withinZooms(viewport.zoom + levels);
      if (!viewport || !zoom || Math.sign(zoom - viewport.zoom) !== Math.sign(levels)) return;
      if (following) setState({ following, zoomBy: zoomBy + zoom - viewport.zoom });
      else setState({ ...state, sent: { ...viewport, zoom, headingDeg: heading.current } });
    },
    pan(screenDeg) {
      const { viewport } = map.store.getState();
      if (!viewport) return;
      const headingDeg = heading.current;
      const centre = travel(
        viewport.centre,
        headingDeg + screenDeg,
        PAN_POINTS * metresPerPointIn(viewport),
      );
      setState({ zoomBy, following: false, sent: { ...viewport, centre, headingDeg } });
    },
    noteHeading: useCallback((headingDeg) => void (heading.current = headingDeg), []),
  };
}
