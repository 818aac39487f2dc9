import { useMemo, type ReactElement } from 'react';
import { toLinePoint } from '@dustline/core/geo/point';
import type { Route } from '@dustline/core/schemas/route';
import { useRider } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import { Figures } from '../kit/Figures';
import { MapPreview } from '../map/MapPreview';
import { useRouteScene } from '../map/useRouteScene';
import { ElevationChart } from './ElevationChart';
import { routeFigures } from './routeFigures';
import { SurfaceCard } from './SurfaceCard';
import { useChartMark } from './useChartMark';

interface RouteOverviewProps {
  route: Route;
  /** More to show on the map, such as a meeting point. */
  markers?: SceneMarker[];
}

const NO_MARKERS: SceneMarker[] = [];

export function RouteOverview({ route, markers = NO_MARKERS }: RouteOverviewProps): ReactElement {
  const { units, gradeThresholdPct } = useRider();
  const scene = useRouteScene(route);
  const [chartMark, markOnMap] = useChartMark();
  const fit = useMemo(
    () => [...route.geometry, ...markers.map(({ at }) => toLinePoint(at))],
    [route.geometry, markers],
  );
  return (
    <>
      <MapPreview
        title={route.name}
        fit={fit}
        lines={scene.lines}
        markers={[...scene.markers, ...markers, ...chartMark]}
      />
      <Figures figures={routeFigures(route, units)} />
      <ElevationChart
        line={route.hasElevation ? route.geometry : []}
        color={route.color}
        onTouch={markOnMap}
        steepThresholdPct={gradeThresholdPct}
      />
      <SurfaceCard route={route} />
    </>
  );
}
