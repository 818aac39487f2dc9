import Svg, { Path } from 'react-native-svg';
import { distancesAlong, pointAt } from '@dustline/core/geo/line';
import { bearingDeg, distanceM, toLatLon, type LinePoint } from '@dustline/core/geo/point';
import { colors, mapLines, sizes } from '../../config/theme';
import { metresPerPointIn, type SceneMarker } from '../../platform/mapScene';
import type { MarkerGroup } from './clusters';

const REACH_POINTS = 600;
const MOST_ARROWS = 24;

/** Arrowheads along a line in its own colour, as far apart on the screen at any zoom. */
export function directionArrows(line: readonly LinePoint[], color: string): MarkerGroup {
  const size = sizes.handle;
  const view = (
    <Svg width={size} height={size} viewBox="0 0 22 22">
      <Path
        d="M11 3l8 14-8-3.5L3 17z"
        fill={color}
        stroke={colors.ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
  let shown = new Map<string, SceneMarker>();
  return {
    markersIn(viewport) {
      if (line.length < 2) return [];
      const distances = distancesAlong(line);
      const pointM = metresPerPointIn(viewport);
      // A power of two, so that arrows stay where they are as the map moves.
      const spacingM = 2 ** Math.ceil(Math.log2(mapLines.arrowSpacing * pointM));
      const placeAt = (atM: number) => toLatLon(pointAt(line, distances, atM));
      const before = shown;
      shown = new Map();
      for (
        let atM = spacingM / 2;
        atM < distances[line.length - 1] && shown.size < MOST_ARROWS;
        atM += spacingM
      ) {
        const at = placeAt(atM);
        const beyondM = distanceM(at, viewport.centre) - REACH_POINTS * pointM;
        if (beyondM > 0) {
          atM += Math.floor(beyondM / spacingM) * spacingM;
          continue;
        }
        const id = `arrow-${atM}`;
        const halfM = (size / 2) * pointM;
        const headingDeg = bearingDeg(placeAt(atM - halfM), placeAt(atM + halfM));
        const look = { view, look: color, width: size, height: size, zIndex: 0 };
        shown.set(
          id,
          before.get(id) ?? { id, at, headingDeg, label: 'Direction of the route', ...look },
        );
      }
      return [...shown.values()];
    },
  };
}
