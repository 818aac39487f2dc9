import type { ReactElement } from 'react';
import { isInView } from '@dustline/core/map/regionView';
import { useFeature } from '../../hooks/useSession';
import { useAppFrame } from '../kit/AppFrame';
import { Banner } from '../kit/Banner';

/** Says why the map is bare, once none of the region is on the screen. */
export function CoverageNotice(): ReactElement | null {
  const screen = useAppFrame();
  const regionLeft = useFeature('map', ({ region, viewport }) =>
    region && viewport && !isInView(region.coverage, viewport, screen) ? region : undefined,
  );
  if (!regionLeft) return null;
  return <Banner icon="map" text={`No detailed map here, outside ${regionLeft.name}.`} />;
}
