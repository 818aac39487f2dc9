import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo, type ReactElement } from 'react';
import { lineOf } from '@dustline/core/geo/point';
import { followsLoss } from '@dustline/core/recording/loss';
import { trackHeights } from '@dustline/core/recording/track';
import type { Trip } from '@dustline/core/schemas/trip';
import { distanceMeasure, speedMeasure } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Figures } from '../../components/kit/Figures';
import { discMarker } from '../../components/map/discMarker';
import { MapPreview } from '../../components/map/MapPreview';
import { timeMeasure } from '../../components/recording/timeMeasure';
import { trackLines } from '../../components/recording/trackLines';
import { ElevationChart } from '../../components/route/ElevationChart';
import { ascentFigure } from '../../components/route/routeFigures';
import { markerLayers } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';
import { useChartMark } from '../../components/route/useChartMark';

function timeSpan(start: string, end: string | number): string {
  const until = format(end, isSameDay(start, end) ? 'HH:mm' : 'EEEE d MMMM, HH:mm');
  return `${format(start, 'EEEE d MMMM yyyy, HH:mm')} to ${until}`;
}

export function TripOverview({ trip }: { trip: Trip }): ReactElement {
  const units = useUnits();
  const { points, distanceM, movingTimeS, maxSpeedKmh, startedAt } = trip;
  const endedAt = trip.endedAt ?? points.at(-1)?.t ?? startedAt;
  const totalS = Math.max(movingTimeS, differenceInSeconds(endedAt, startedAt));
  const { heights, lostGps, ...scene } = useMemo(
    () => ({
      fit: lineOf(points),
      lines: trackLines(points),
      markers: points
        .slice(-1)
        .map((at) =>
          discMarker(
            { id: 'finish', at, label: 'Finish', zIndex: markerLayers.waypoint },
            { icon: 'flag' },
          ),
        ),
      heights: trackHeights(points),
      lostGps: points.some((_, i) => followsLoss(points, i)),
    }),
    [points],
  );
  const [chartMark, markOnMap] = useChartMark();
  const averageKmh = Math.min(maxSpeedKmh, movingTimeS && (distanceM / movingTimeS) * 3.6);
  return (
    <>
      {points.length > 0 && (
        <MapPreview title="Your track" {...scene} markers={[...scene.markers, ...chartMark]} />
      )}
      {lostGps && (
        <AppText variant="caption" color="quiet">
          Dashed where there was no GPS. That part counts as a straight line.
        </AppText>
      )}
      <AppText color="secondary">{timeSpan(startedAt, endedAt)}</AppText>
      <Figures
        figures={[
          { label: 'Distance', ...distanceMeasure(distanceM, units) },
          { label: 'Moving', ...timeMeasure(movingTimeS) },
          { label: 'Average', ...speedMeasure(averageKmh, units) },
        ]}
        below={[
          ascentFigure(heights, units),
          { label: 'Total time', ...timeMeasure(totalS) },
          { label: 'Top speed', ...speedMeasure(maxSpeedKmh, units) },
        ]}
      />
      <ElevationChart line={heights.hasElevation ? heights.profile : []} onTouch={markOnMap} />
    </>
  );
}
