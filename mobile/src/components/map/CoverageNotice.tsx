import type { ReactElement } from 'react';
import { contains } from '@dustline/core/geo/bounds';
import { covers, nearestCovered } from '@dustline/core/geo/coverage';
import { distanceM } from '@dustline/core/geo/point';
import { metresPerPoint } from '@dustline/core/map/mercator';
import { useFeature } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';

/** From farther out, a view centred just past a ragged border is still full of the region. */
const EXACT_FROM_ZOOM = 13;
const IN_SIGHT_POINTS = 400;

export function CoverageNotice(): ReactElement | null {
  const regionLeft = useFeature('map', ({ region, viewport }) => {
    if (!region || !viewport) return undefined;
    const { centre, zoom } = viewport;
    if (covers(region.coverage, centre)) return undefined;
    const isInSight =
      zoom < EXACT_FROM_ZOOM &&
      contains(region.bounds, centre) &&
      distanceM(centre, nearestCovered(region.coverage, centre)) <
        IN_SIGHT_POINTS * metresPerPoint(zoom, centre.lat);
    return isInSight ? undefined : region;
  });
  if (!regionLeft) return null;
  return <Banner icon="map" text={`No detailed map here, outside ${regionLeft.name}.`} />;
}
