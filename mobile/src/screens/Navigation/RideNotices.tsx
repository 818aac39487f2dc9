import type { ReactElement } from 'react';
import { localDate } from '@dustline/core/text/dates';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { Banner } from '../../components/kit/Banner';
import { LocationBanner } from '../../components/map/LocationBanner';
import { NewRouteBanner } from '../../components/riders/NewRouteBanner';
import { formatRideDate } from '../../components/route/RoadChoices';
import { usePhone } from '../../hooks/useApp';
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
  const isSettingOff = useFeature(
    'guidance',
    ({ journey }) => (journey?.route?.state.riddenM ?? 0) < SETTING_OFF_M,
  );
  const lacksElevation = isSettingOff && route?.hasElevation === false;
  const today = localDate(usePhone().clock.now());
  const date = route?.options?.date ?? today;
  return (
    <>
      <LocationBanner />
      <NewRouteBanner routeId={route?.id} onSwitch={startNavigation} />
      {/* Below whatever has a button, which it would otherwise move. */}
      <AlertBanner except={arrived ? [...SHOWN_APART, 'progress'] : SHOWN_APART} />
      {signalLost && <Banner icon="locate" text="No GPS signal" />}
      {isSettingOff && date !== today && (
        <Banner
          icon="calendar"
          text={`Closures were checked for ${formatRideDate(date)}, not today`}
        />
      )}
      {lacksElevation && <Banner text="No elevation, so no steep warnings" />}
    </>
  );
}
