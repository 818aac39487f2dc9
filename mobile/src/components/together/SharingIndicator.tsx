import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listNames } from '@dustline/core/live/scopes';
import { colors, radius, sizes, space, surfaces } from '../../config/theme';
import { stopAllSharing } from '../../services/live/sharing.service';
import { canLocate } from '../../services/location.service';
import { useLiveStore } from '../../stores/liveStore';
import { useLocationStore } from '../../stores/locationStore';
import { useRider } from '../../stores/sessionStore';
import { useSharedScopes } from '../../stores/sharingStore';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Touchable } from '../kit/Touchable';

interface SharingIndicatorProps {
  /** One line with nothing to press, for the cockpit. */
  compact?: boolean;
}

/** Names who can see the rider, for as long as anyone can. The names lead to those riders. */
export function SharingIndicator({ compact }: SharingIndicatorProps): ReactElement | null {
  const navigation = useNavigation();
  const scopes = useSharedScopes();
  const { communityVisible } = useRider();
  const linked = useLiveStore((state) => state.linked);
  const located = useLocationStore(({ access }) => canLocate(access));
  const audience = listNames(
    scopes.map(({ name }) => name).concat(communityVisible ? 'nearby riders' : []),
  );
  if (!audience) return null;
  const sending = linked && located;
  const state = sending ? 'Sharing with ' : 'Waiting to share with ';
  const icon = (
    <Icon
      name={sending ? 'radio' : 'pause-circle'}
      size={sizes.smallIcon}
      color={sending ? 'live' : 'warning'}
    />
  );
  if (compact) {
    return (
      <Row
        accessible
        role="status"
        aria-label={state + audience}
        gap="sm"
        style={[styles.indicator, styles.compact]}
      >
        {icon}
        <AppText variant="ride" numberOfLines={1} style={styles.line}>
          {audience}
        </AppText>
      </Row>
    );
  }
  const showRiders = (): void =>
    scopes.length > 0
      ? navigation.navigate('LiveMap', { scopeId: scopes[0].id })
      : navigation.navigate(
          'Tabs',
          { screen: 'Riders', params: { section: 'community' } },
          { pop: true },
        );
  return (
    <Row role="status" gap="xs" style={styles.indicator}>
      <Touchable label={state + audience} onPress={showRiders} style={styles.audience}>
        {icon}
        <AppText variant="ride" color="secondary" numberOfLines={3} style={styles.text}>
          {state}
          <AppText variant="row">{audience}</AppText>
        </AppText>
      </Touchable>
      <Touchable label="Stop sharing" onPress={stopAllSharing} style={styles.stop}>
        <AppText variant="row" color="highlight">
          Stop
        </AppText>
      </Touchable>
    </Row>
  );
}

const target = { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  indicator: { ...surfaces.floating, borderRadius: radius.field },
  compact: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: space.sm },
  line: { flexShrink: 1, marginVertical: space.xs },
  audience: { ...target, flex: 1, gap: space.sm, paddingLeft: space.sm },
  text: { flex: 1, marginVertical: space.xs },
  stop: {
    ...target,
    minWidth: sizes.control,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
});
