import { useMemo } from 'react';
import { toLatLon } from '@dustline/core/geo/point';
import type { Landmark, Route } from '@dustline/core/schemas/route';
import { markerLayers, sizes } from '../../config/theme';
import type { SceneLine, SceneMarker } from '../../platform/mapScene';
import { showNotice } from '../../stores/noticeStore';
import { useRider } from '../../stores/sessionStore';
import { landmarkIcon } from '../route/landmarkIcon';
import { discMarker } from './discMarker';
import { routeLines } from './sceneLines';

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

function landmarkMarker(landmark: Landmark, position: number): SceneMarker {
  const label = landmark.name ?? 'Marked place';
  return discMarker(
    {
      id: `landmark-${position}`,
      at: landmark,
      label,
      zIndex: markerLayers.landmark,
      onPress: () => showNotice(landmark.note ? `${label}: ${landmark.note}` : label),
    },
    { icon: landmarkIcon(landmark), ground: 'text', ink: 'ink', size: sizes.icon },
  );
}

/** What a saved route puts on a map. */
export function useRouteScene(route: Route | undefined): {
  lines: SceneLine[];
  markers: SceneMarker[];
} {
  const { gradeThresholdPct } = useRider();
  return useMemo(
    () => ({
      lines: route ? routeLines(route, gradeThresholdPct) : [],
      markers: route ? [...waypointMarkers(route), ...route.landmarks.map(landmarkMarker)] : [],
    }),
    [route, gradeThresholdPct],
  );
}
