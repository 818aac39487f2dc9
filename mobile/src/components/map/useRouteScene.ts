import { toLatLon } from '@dustline/core/geo/point';
import { memoize } from '@dustline/core/memoize';
import type { Landmark, Route } from '@dustline/core/schemas/route';
import { markerLayers, sizes } from '../../config/theme';
import { useRider, useSession, type Session } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import { landmarkIcon } from '../route/landmarkIcon';
import { discMarker } from './discMarker';
import { routeLines, type MapLine } from './sceneLines';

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

function landmarkMarker(session: Session, landmark: Landmark, position: number): SceneMarker {
  const label = landmark.name ?? 'Marked place';
  return discMarker(
    {
      id: `landmark-${position}`,
      at: landmark,
      label,
      zIndex: markerLayers.landmark,
      onPress: () =>
        session.notices.showNotice(landmark.note ? `${label}: ${landmark.note}` : label),
    },
    { icon: landmarkIcon(landmark), ground: 'text', ink: 'ink', size: sizes.icon },
  );
}

interface RouteScene {
  lines: MapLine[];
  markers: SceneMarker[];
}

const NO_SCENE: RouteScene = { lines: [], markers: [] };

// A route passes from its page to the home map and the cockpit, which share one scene.
const scenesByThreshold = memoize<Route, Record<number, RouteScene | undefined>>(() => ({}));

const sceneOf = (session: Session, route: Route, steepThresholdPct: number): RouteScene =>
  (scenesByThreshold(route)[steepThresholdPct] ??= {
    lines: routeLines(route, steepThresholdPct),
    markers: [
      ...waypointMarkers(route),
      ...route.landmarks.map((landmark, i) => landmarkMarker(session, landmark, i)),
    ],
  });

/** What a saved route puts on a map. */
export function useRouteScene(route: Route | undefined): RouteScene {
  const session = useSession();
  const { gradeThresholdPct } = useRider();
  return route ? sceneOf(session, route, gradeThresholdPct) : NO_SCENE;
}
