import { memo, type ReactElement } from 'react';
import { Polygon } from 'react-native-maps';
import type { LatLon } from '@dustline/core/geo/point';
import { colors } from '../../../config/theme';

const REACH_DEG = 4;
const CORNERS = [
  [-1, -1],
  [-1, 1],
  [1, 1],
  [1, -1],
];

/** Darkens the tiles round a place. It lies over them, and under every line. */
export const NightShade = memo(function NightShade({ lat, lon }: LatLon): ReactElement {
  const coordinates = CORNERS.map(([north, east]) => ({
    latitude: lat + north * REACH_DEG,
    longitude: lon + east * REACH_DEG,
  }));
  return <Polygon coordinates={coordinates} fillColor={colors.night} strokeWidth={0} zIndex={0} />;
});
