import { format } from 'date-fns/format';
import { useMemo, type ReactElement } from 'react';
import { trackAscentM, trackProfile } from '@dustline/core/recording/track';
import { lineOf } from '@dustline/core/gpx/import';
import type { Trip } from '@dustline/core/schemas/trip';
import { distanceMeasure, heightMeasure, speedMeasure } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Figures } from '../../components/kit/Figures';
import { discMarker } from '../../components/map/discMarker';
import { MapPreview } from '../../components/map/MapPreview';
import { timeMeasure } from '../../components/recording/timeMeasure';
import { trackLines } from '../../components/recording/trackLines';
import { ElevationChart } from '../../components/route/ElevationChart';
import { markerLayers } from '../../config/theme';
import { useUnits } from '../../stores/sessionStore';

export function TripOverview({ trip }: { trip: Trip }): ReactElement {
  const units = useUnits();
  const { points, distanceM, movingTimeS, maxSpeedKmh, startedAt } = trip;
  const { profile, ascentM, ...scene } = useMemo(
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
      profile: trackProfile(points),
      ascentM: trackAscentM(points),
    }),
    [points],
  );
  const averageKmh = Math.min(maxSpeedKmh, movingTimeS && (distanceM / movingTimeS) * 3.6);
  return (
    <>
      {points.length > 0 && <MapPreview title="Your track" {...scene} />}
      <AppText color="secondary">{format(startedAt, "EEEE d MMMM yyyy 'at' HH:mm")}</AppText>
      <Figures
        figures={[
          { label: 'Distance', ...distanceMeasure(distanceM, units) },
          { label: 'Moving', ...timeMeasure(movingTimeS) },
          { label: 'Top speed', ...speedMeasure(maxSpeedKmh, units) },
        ]}
      />
      <Figures
        figures={[
          { label: 'Average', ...speedMeasure(averageKmh, units) },
          { label: 'Ascent', ...heightMeasure(ascentM, units) },
        ]}
      />
      <ElevationChart line={profile} />
    </>
  );
}
