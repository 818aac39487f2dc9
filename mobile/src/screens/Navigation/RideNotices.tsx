import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { localDate } from '@dustline/core/text/dates';
import { Banner } from '../../components/kit/Banner';
import { Column } from '../../components/kit/Layout';
import { LocationBanner } from '../../components/map/LocationBanner';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { NewRouteBanner } from '../../components/riders/NewRouteBanner';
import { formatRideDate } from '../../components/route/RoadChoices';
import { space } from '../../config/theme';
import { usePhone } from '../../hooks/useApp';
import { useFollowedRoute } from '../../hooks/useRoutes';
import { useFeature, useSession } from '../../hooks/useSession';
import { RideAlert } from './RideAlert';
import { RideOffers } from './RideOffers';

const SETTING_OFF_M = 500;

interface RideNoticesProps {
  locked: boolean;
  showsAlert: boolean;
  /** Of whatever has a button. */
  offersHeight: number;
  onOffersLayout: (event: LayoutChangeEvent) => void;
}

/** They scroll where the open map is too short for them, and so cover no control. */
export function RideNotices({
  locked,
  showsAlert,
  offersHeight,
  onOffersLayout,
}: RideNoticesProps): ReactElement {
  const { startNavigation } = useSession().guidance;
  const signalLost = useFeature('guidance', (state) => state.signalLost);
  const route = useFollowedRoute();
  const isSettingOff = useFeature(
    'guidance',
    ({ journey }) => (journey?.route?.state.riddenM ?? 0) < SETTING_OFF_M,
  );
  const lacksElevation = isSettingOff && route?.hasElevation === false;
  const today = localDate(usePhone().clock.now());
  const date = route?.options?.date ?? today;
  return (
    <ScrollView tabIndex={0} style={styles.notices}>
      <Column gap="xs" onLayout={onOffersLayout}>
        {!locked && <RideOffers />}
        <LocationBanner />
        <NewRouteBanner routeId={route?.id} onSwitch={startNavigation} />
      </Column>
      {/* Below whatever has a button, which it would otherwise move. */}
      <Column gap="xs" style={offersHeight > 0 && styles.below}>
        {showsAlert && <RideAlert />}
        {signalLost && <Banner icon="locate" text="No GPS signal" />}
        {isSettingOff && date !== today && (
          <Banner
            icon="calendar"
            text={`Closures were checked for ${formatRideDate(date)}, not today`}
          />
        )}
        {lacksElevation && <Banner text="No elevation, so no steep warnings" />}
        <OfflineIndicator />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ notices: { flexGrow: 0 }, below: { marginTop: space.xs } });
