import { boundsAround, boundsOf, centreOf, overlaps } from '@dustline/core/geo/bounds';
import {
  distanceM,
  METRES_PER_DEGREE,
  toLatLon,
  type LatLon,
  type LinePoint,
} from '@dustline/core/geo/point';
import { simplifyLine } from '@dustline/core/geo/simplify';
import { tileAt, TILE_POINTS } from '@dustline/core/map/mercator';
import { memoize } from '@dustline/core/memoize';
import { markerLayers, sizes } from '../../config/theme';
import {
  CLOSEST_FIT_ZOOM,
  metresPerPointIn,
  type MapViewport,
  type SceneCamera,
  type SceneLine,
  type SceneMarker,
} from '../../platform/mapScene';

// Each marker and each line is a native view, and a long file may bring thousands of either.
const MOST_VIEWS = 150;
const CROWD = 60;
const PIECE_POINTS = 250;
const CLOSEST_SPACING_M = 40;
const MARKS_REACH_POINTS = 4 * TILE_POINTS;

/** Every rider, and as many of the other markers as fit, nearest first. */
export function limitMarkers(
  markers: readonly SceneMarker[],
  centre: LatLon,
): readonly SceneMarker[] {
  const fixed = markers.filter(({ zIndex = 0 }) => zIndex < markerLayers.rider);
  if (fixed.length <= MOST_VIEWS) return markers;
  const dropped = new Set(
    fixed
      .map((marker) => ({ marker, awayM: distanceM(marker.at, centre) }))
      .sort((a, b) => a.awayM - b.awayM)
      .slice(MOST_VIEWS)
      .map(({ marker }) => marker),
  );
  return markers.filter((marker) => !dropped.has(marker));
}

/** Leaves out the marks that are far off the screen, or that a longer one would cover. */
export function limitMarks(marks: SceneLine[], view: MapViewport): SceneLine[] {
  if (marks.length <= MOST_VIEWS) return marks;
  const reachM = MARKS_REACH_POINTS * metresPerPointIn(view);
  const bySpot = new Map<string, SceneLine>();
  for (const mark of marks) {
    const start = toLatLon(mark.points[0]);
    if (distanceM(start, view.centre) > reachM) continue;
    const { x, y } = tileAt(start, view.zoom + Math.log2(TILE_POINTS / mark.width));
    const spot = `${x} ${y}`;
    if (mark.points.length > (bySpot.get(spot)?.points.length ?? 0)) bySpot.set(spot, mark);
  }
  return [...bySpot.values()];
}

/** Leaves out the points that lie close to the last one kept, which is far quicker than simplifying. */
function spacedOut(points: readonly LinePoint[], spacingM: number): readonly LinePoint[] {
  if (spacingM < CLOSEST_SPACING_M) return points;
  const spacing = spacingM / METRES_PER_DEGREE;
  const kept = points.slice(0, 1);
  for (let i = 1, last = points[0]; i < points.length; i++) {
    const north = points[i][0] - last[0];
    const east = points[i][1] - last[1];
    if (north * north + east * east > spacing * spacing || i === points.length - 1)
      kept.push((last = points[i]));
  }
  return kept;
}

export const boundsOfLine = memoize(boundsOf);

/** A long line in pieces, so that those far from a view can be left out. */
export const piecesOf = memoize((line: SceneLine): SceneLine[] => {
  const length = Math.ceil((line.points.length - 1) / PIECE_POINTS);
  if (length <= 1) return [line];
  return Array.from({ length }, (_, i) => ({
    ...line,
    id: line.id.replace(/(-outline)?$/, `-${i}$1`),
    points: line.points.slice(i * PIECE_POINTS, (i + 1) * PIECE_POINTS + 1),
  }));
});

/** Of a crowd, the riders who are near a view. A map moves every marker that it has. */
export function withoutFarRiders(
  markers: readonly SceneMarker[],
  view: MapViewport,
): readonly SceneMarker[] {
  if (markers.length <= CROWD) return markers;
  const reachM = MARKS_REACH_POINTS * metresPerPointIn(view);
  return markers.filter(
    ({ at, zIndex }) => zIndex !== markerLayers.rider || distanceM(at, view.centre) <= reachM,
  );
}

/** The lines that come near a view. */
export function linesAround(lines: readonly SceneLine[], view: MapViewport): SceneLine[] {
  const near = boundsAround(view.centre, MARKS_REACH_POINTS * metresPerPointIn(view));
  return lines.filter(({ points }) => overlaps(boundsOfLine(points), near));
}

/** Simplifies each line once, and a stroke together with its outline. */
export function lineSimplifier(toleranceM: number): (line: SceneLine) => SceneLine {
  const simplify = memoize((points: readonly LinePoint[]) =>
    simplifyLine(spacedOut(points, 2 * toleranceM), toleranceM),
  );
  return memoize((line: SceneLine) => ({ ...line, points: simplify(line.points) }));
}

/** About what a camera will show, before its map has said. */
export function roughView(camera: SceneCamera): MapViewport {
  if ('centre' in camera) return { centre: camera.centre, zoom: camera.zoom ?? CLOSEST_FIT_ZOOM };
  const centre = centreOf(camera.bounds);
  const acrossM = 2 * distanceM(centre, { lat: camera.bounds.north, lon: camera.bounds.east });
  const zoom = Math.log2((metresPerPointIn({ centre, zoom: 0 }) * sizes.mapPreview) / acrossM);
  return { centre, zoom: Math.min(zoom, CLOSEST_FIT_ZOOM) };
}
