import { useMemo, useState } from 'react';
import { distanceM } from '@dustline/core/geo/point';
import { memoize } from '@dustline/core/memoize';
import { metresPerPoint, TILE_POINTS } from '@dustline/core/map/mercator';
import {
  metresPerPointIn,
  type MapScene,
  type MapViewport,
  type SceneCamera,
} from '../../platform/mapScene';
import type { MapMarker, MarkerGroup } from './clusters';
import {
  limitMarkers,
  limitMarks,
  linesAround,
  lineSimplifier,
  piecesOf,
  roughView,
  withoutFarRiders,
} from './sceneDetail';
import type { MapLine, Marks } from './sceneLines';

// Less than a line's own width at the closest zoom. Every map that can zoom shares its work.
const simplifyForAnyZoom = lineSimplifier(1.5);
// A map projects every point that it is handed at each move. Past this many, it gets only the lines
// near its view, and from afar only as finely as it can show them: each second zoom has its own.
const MANY_POINTS = 40_000;
const simplifyFromAfar = [5, 7, 9, 11].map((zoom) => ({
  zoom,
  simplify: lineSimplifier(metresPerPoint(zoom, 60)),
}));
const PREVIEW_TOLERANCE_POINTS = 0.25;
// From here no mark covers another, and a ride passes a minute between one choice and the next.
const MARKS_APART_ZOOM = 14;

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
  markers: readonly MapMarker[],
  camera: SceneCamera,
  zoomTo: (view: MapViewport) => void,
  preview = false,
): SceneDetail {
  const [view, followClosely] = useSteppedView(camera);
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
  const nearby = useMemo(
    () => memoize((group: MarkerGroup) => group.markersIn(view, zoomTo)),
    [view, zoomTo],
  );
  return {
    lines: useMemo(() => {
      const all = lines.flatMap((line) => ('marks' in line ? inView(line) : line));
      const pointCount = all.reduce((count, { points }) => count + points.length, 0);
      if (preview || pointCount < MANY_POINTS) return all.map(simplify);
      const fromAfar = simplifyFromAfar.find(({ zoom }) => wideView.zoom <= zoom);
      const near = linesAround(all, wideView).map(fromAfar?.simplify ?? simplify);
      return fromAfar ? near : linesAround(near.flatMap(piecesOf), wideView);
    }, [lines, inView, simplify, preview, wideView]),
    markers: useMemo(() => {
      const all = markers.flatMap((marker) => ('markersIn' in marker ? nearby(marker) : marker));
      return limitMarkers(withoutFarRiders(all, view), view.centre);
    }, [markers, nearby, view]),
    follow(shown) {
      followClosely(shown);
      followWidely(shown);
    },
  };
}
