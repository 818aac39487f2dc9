import type { ReactElement } from 'react';
import { contains } from '@dustline/core/geo/bounds';
import { covers } from '@dustline/core/geo/coverage';
import { useMapStore } from '../../stores/mapStore';
import { Banner } from '../kit/Banner';

/** From farther out, a view centred just past a ragged border is still full of the region. */
const EXACT_FROM_ZOOM = 13;

export function CoverageNotice(): ReactElement | null {
  const regionLeft = useMapStore(({ region, viewport }) => {
    if (!region || !viewport) return undefined;
    const { centre, zoom } = viewport;
    const isInSight = zoom < EXACT_FROM_ZOOM && contains(region.bounds, centre);
    return isInSight || covers(region.coverage, centre) ? undefined : region;
  });
  if (!regionLeft) return null;
  return <Banner icon="map" text={`No detailed map here, outside ${regionLeft.name}.`} />;
}
