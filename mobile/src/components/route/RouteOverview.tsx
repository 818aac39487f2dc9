import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import type { SceneMarker } from '../../platform/mapScene';
import { useRider } from '../../stores/sessionStore';
import { Figures } from '../kit/Figures';
import { MapPreview } from '../map/MapPreview';
import { useRouteScene } from '../map/useRouteScene';
import { ElevationChart } from './ElevationChart';
import { routeFigures } from './routeFigures';
import { SurfaceCard } from './SurfaceCard';

interface RouteOverviewProps {
  route: Route;
  /** More to show on the map, such as a meeting point. */
  markers?: SceneMarker[];
}

export function RouteOverview({ route, markers = [] }: RouteOverviewProps): ReactElement {
  const { units, gradeThresholdPct } = useRider();
  const scene = useRouteScene(route);
  return (
    <>
      <MapPreview
        fit={route.geometry}
        lines={scene.lines}
        markers={[...scene.markers, ...markers]}
      />
      <Figures figures={routeFigures(route, units)} />
      <ElevationChart
        line={route.hasElevation ? route.geometry : []}
        color={route.color}
        steepThresholdPct={gradeThresholdPct}
      />
      <SurfaceCard route={route} />
    </>
  );
}
