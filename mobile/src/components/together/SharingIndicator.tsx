import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listNames } from '@dustline/core/live/scopes';
import { radius, sizes, space, surfaces } from '../../config/theme';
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

/** Names who can see the rider, for as long as anyone can. */
export function SharingIndicator(): ReactElement | null {
  const names = useSharedScopes().map(({ name }) => name);
  const { communityVisible } = useRider();
  const linked = useLiveStore((state) => state.linked);
  const located = useLocationStore(({ access }) => canLocate(access));
  const audience = listNames(communityVisible ? [...names, 'nearby riders'] : names);
  if (!audience) return null;
  const sending = linked && located;
  return (
    <Row role="status" gap="sm" style={styles.indicator}>
      <Icon
        name={sending ? 'radio' : 'pause-circle'}
        size={sizes.smallIcon}
        color={sending ? 'live' : 'warning'}
      />
      <AppText variant="ride" color="secondary" numberOfLines={3} style={styles.text}>
        {sending ? 'Sharing with ' : 'Waiting to share with '}
        <AppText variant="row">{audience}</AppText>
      </AppText>
      <Touchable label="Stop sharing" onPress={stopAllSharing} style={styles.stop}>
        <AppText variant="row" color="highlight">
          Stop
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: {
    ...surfaces.floating,
    borderRadius: radius.field,
    paddingLeft: space.md,
    pointerEvents: 'auto',
  },
  text: { flex: 1, marginVertical: space.xs },
  stop: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
