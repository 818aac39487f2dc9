import type { ReactElement } from 'react';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { Banner } from '../../components/kit/Banner';
import { LocationBanner } from '../../components/map/LocationBanner';
import { NewRouteBanner } from '../../components/riders/NewRouteBanner';
import { useFollowedRoute } from '../../hooks/useRoutes';
import { useFeature, useSession } from '../../hooks/useSession';
import type { AlertKind } from '../../stores/alertStore';

const SHOWN_APART: AlertKind[] = ['off-route', 'turn', 'gps'];
const SETTING_OFF_M = 500;

export function RideNotices(): ReactElement {
  const { startNavigation } = useSession().guidance;
  const signalLost = useFeature('guidance', (state) => state.signalLost);
  const route = useFollowedRoute();
  const arrived = useFeature('guidance', ({ journey }) => journey?.arrived);
  const lacksElevation = useFeature(
    'guidance',
    ({ journey }) =>
      route?.hasElevation === false && (journey?.route?.state.riddenM ?? 0) < SETTING_OFF_M,
  );
  return (
    <>
      <LocationBanner />
      <NewRouteBanner routeId={route?.id} onSwitch={startNavigation} />
      {/* Below whatever has a button, which it would otherwise move. */}
      <AlertBanner except={arrived ? [...SHOWN_APART, 'progress'] : SHOWN_APART} />
      {signalLost && <Banner icon="locate" text="No GPS signal" />}
      {lacksElevation && <Banner text="No elevation, so no steep warnings" />}
    </>
  );
}
