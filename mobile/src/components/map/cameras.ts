import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { sizes, space } from '../../config/theme';
import type { Insets, SceneCamera } from '../../platform/mapScene';
import { boundsOfLine } from './sceneDetail';

export const CLOSE_ZOOM = 14;

const PREVIEW_PADDING: Insets = {
  top: space.section,
  right: space.section,
  bottom: space.section,
  left: space.section,
};

/** Keeps a line clear of the controls that float over a full-screen map. */
export const CONTROLS_PADDING: Insets = {
  top: 2.5 * sizes.control,
  right: sizes.control + space.section,
  bottom: 3.5 * sizes.control,
  left: space.section,
};

export const fitLine = (line: readonly LinePoint[], padding = PREVIEW_PADDING): SceneCamera => ({
  bounds: boundsOfLine(line),
  padding,
});

export const closeUp = ({ lat, lon }: LatLon): SceneCamera => ({
  centre: { lat, lon },
  zoom: CLOSE_ZOOM,
});
