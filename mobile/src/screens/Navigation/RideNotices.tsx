import type { ReactElement } from 'react';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { Banner } from '../../components/kit/Banner';
import { LocationBanner } from '../../components/map/LocationBanner';
import { NewRouteBanner } from '../../components/riders/NewRouteBanner';
import { startNavigation } from '../../services/guidance/guidance.service';
import type { AlertKind } from '../../stores/alertStore';
import { useGuidanceStore } from '../../stores/guidanceStore';

const SHOWN_APART: AlertKind[] = ['off-route', 'turn', 'gps'];
const SETTING_OFF_M = 500;

export function RideNotices(): ReactElement {
  const signalLost = useGuidanceStore((state) => state.signalLost);
  const routeId = useGuidanceStore(({ route }) => route?.id);
  const arrived = useGuidanceStore(({ journey }) => journey?.arrived);
  const lacksElevation = useGuidanceStore(
    ({ route, journey }) =>
      route?.hasElevation === false && (journey?.route?.state.riddenM ?? 0) < SETTING_OFF_M,
  );
  return (
    <>
      <LocationBanner />
      <NewRouteBanner routeId={routeId} onSwitch={startNavigation} />
      {/* Below whatever has a button, which it would otherwise move. */}
      <AlertBanner except={arrived ? [...SHOWN_APART, 'progress'] : SHOWN_APART} />
      {signalLost && <Banner icon="locate" text="No GPS signal" />}
      {lacksElevation && <Banner text="No elevation, so no steep warnings" />}
    </>
  );
}
