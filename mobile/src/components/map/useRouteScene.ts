import { useMemo } from 'react';
import { toLatLon } from '@dustline/core/geo/point';
import { memoize } from '@dustline/core/memoize';
import type { Route } from '@dustline/core/schemas/route';
import { markerLayers, sizes } from '../../config/theme';
import { useLandmarks } from '../../hooks/useLandmarks';
import { useRider } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import type { MapMarker } from './clusters';
import { discMarker } from './discMarker';
import { routeLines, type MapLine } from './sceneLines';
import { useLandmarkMarkers } from './useLandmarkMarkers';
import { directionArrows } from './directionArrows';

function waypointMarkers({ waypoints, geometry }: Route): SceneMarker[] {
  return waypoints.map(({ index, name }, i) => {
    const isFinish = i === waypoints.length - 1;
    return discMarker(
      {
        id: `waypoint-${i}`,
        at: toLatLon(geometry[index]),
        label: name ?? (isFinish ? 'Finish' : `Waypoint ${i + 1}`),
        zIndex: markerLayers.waypoint,
      },
      isFinish ? { icon: 'flag' } : { text: String(i + 1), size: sizes.icon },
    );
  });
}

interface RouteScene {
  lines: MapLine[];
  markers: MapMarker[];
}

const NO_SCENE: RouteScene = { lines: [], markers: [] };

// A route passes from its page to the home map and the cockpit, which share one scene.
const scenesByThreshold = memoize<Route, Record<number, RouteScene | undefined>>(() => ({}));

const sceneOf = (route: Route, steepThresholdPct: number): RouteScene =>
  (scenesByThreshold(route)[steepThresholdPct] ??= {
    lines: routeLines(route, steepThresholdPct),
    markers: [directionArrows(route.geometry, route.color), ...waypointMarkers(route)],
  });

/** What a saved route puts on a map. */
export function useRouteScene(route: Route | undefined): RouteScene {
  const { gradeThresholdPct } = useRider();
  const scene = route ? sceneOf(route, gradeThresholdPct) : NO_SCENE;
  const landmarks = useLandmarkMarkers(useLandmarks(route));
  return useMemo(() => ({ ...scene, markers: [...scene.markers, landmarks] }), [scene, landmarks]);
}
