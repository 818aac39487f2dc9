import { useMemo, useState } from 'react';
import { distanceM } from '@dustline/core/geo/point';
import { memoize } from '@dustline/core/memoize';
import { TILE_POINTS } from '@dustline/core/map/mercator';
import {
  metresPerPointIn,
  type MapScene,
  type MapViewport,
  type SceneCamera,
} from '../../platform/mapScene';
import { limitMarkers, limitMarks, lineSimplifier, roughView } from './sceneDetail';
import type { MapLine, Marks } from './sceneLines';

// Less than a line's own width at the closest zoom. Every map that can zoom shares its work.
const simplifyForAnyZoom = lineSimplifier(1.5);
const PREVIEW_TOLERANCE_POINTS = 0.25;
// From here no mark covers another, and a ride passes minutes between one choice and the next.
const MARKS_APART_ZOOM = 13;

/** A view that follows the map's in steps, and goes no closer than `closestZoom`. */
function useSteppedView(
  camera: SceneCamera,
  closestZoom = Infinity,
): [MapViewport, (shown: MapViewport) => void] {
  const capped = ({ centre, zoom }: MapViewport): MapViewport => ({
    centre,
    zoom: Math.min(Math.ceil(zoom), closestZoom),
  });
  const [view, setView] = useState(() => capped(roughView(camera)));
  const follow = (shown: MapViewport): void => {
    const next = capped(shown);
    const movedPoints = distanceM(view.centre, next.centre) / metresPerPointIn(next);
    if (next.zoom !== view.zoom || movedPoints > TILE_POINTS / 2) setView(next);
  };
  return [view, follow];
}

interface SceneDetail extends Pick<MapScene, 'lines' | 'markers'> {
  follow: (shown: MapViewport) => void;
}

/** As much of a scene as is worth handing to a map, for what that map is showing. */
export function useSceneDetail(
  lines: readonly MapLine[],
  markers: MapScene['markers'],
  camera: SceneCamera,
  preview = false,
): SceneDetail {
  const [{ centre }, followClosely] = useSteppedView(camera);
  const [wideView, followWidely] = useSteppedView(camera, MARKS_APART_ZOOM);
  const toleranceM = preview && metresPerPointIn(roughView(camera)) * PREVIEW_TOLERANCE_POINTS;
  const simplify = useMemo(
    () => (toleranceM ? lineSimplifier(toleranceM) : simplifyForAnyZoom),
    [toleranceM],
  );
  const inView = useMemo(
    () => memoize(({ marks }: Marks) => limitMarks(marks, wideView)),
    [wideView],
  );
  return {
    lines: useMemo(
      () => lines.flatMap((line) => ('marks' in line ? inView(line) : line)).map(simplify),
      [lines, inView, simplify],
    ),
    markers: useMemo(() => limitMarkers(markers, centre), [markers, centre]),
    follow(shown) {
      followClosely(shown);
      followWidely(shown);
    },
  };
}
