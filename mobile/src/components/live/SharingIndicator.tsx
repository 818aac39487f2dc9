import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listNames } from '@dustline/core/live/scopes';
import { radius, sizes, space, surfaces } from '../../config/theme';
import { useSharedScopes } from '../../hooks/useScopes';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import { canLocate } from '../../platform/location';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Touchable } from '../kit/Touchable';

const LINE_LETTERS = 36;

const STATES = {
  sending: { state: 'Sharing with ', name: 'radio', color: 'live' },
  waiting: { state: 'Will share with ', name: 'pause-circle', color: 'warning' },
  visible: { state: 'Visible to ', name: 'eye', color: 'highlight' },
} as const;

interface SharingIndicatorProps {
  /** A `title` fills a map's capsule. The cockpit's `line`, or bare `names`, has nothing to press. */
  look?: 'card' | 'title' | 'line' | 'names';
  /** Shown while nobody can see the rider. */
  fallback?: ReactNode;
  /** Shown at its end while anyone can. */
  trailing?: ReactNode;
}

/** Names who can see the rider, for as long as anyone can. The names lead to those riders. */
export function SharingIndicator({
  look = 'card',
  fallback,
  trailing,
}: SharingIndicatorProps): ReactNode {
  const { currentScope, stopAllSharing } = useSession().sharing;
  const navigation = useNavigation();
  const scopes = useSharedScopes();
  const { communityVisible } = useRider();
  const linked = useFeature('net', (state) => state.linked);
  const located = useFeature('position', ({ access }) => canLocate(access));
  const tracking = useFeature('position', (state) => state.tracking);
  const audience = listNames(
    scopes.map(({ name }) => name).concat(communityVisible ? 'nearby riders' : []),
  );
  if (!audience) return fallback;
  const { state, ...symbol } =
    STATES[
      scopes.length === 0 && !tracking ? 'visible' : linked && located ? 'sending' : 'waiting'
    ];
  const icon = <Icon {...symbol} size={sizes.smallIcon} />;
  if (look === 'line' || look === 'names') {
    const sentence = state + audience;
    return (
      <Row accessible role="status" aria-label={sentence} gap="xs" style={styles.text}>
        {icon}
        <AppText
          variant="ride"
          numberOfLines={look === 'line' ? 2 : 1}
          allowFontScaling={false}
          style={styles.text}
        >
          {look === 'line' && sentence.length <= LINE_LETTERS ? sentence : audience}
        </AppText>
      </Row>
    );
  }

  const showRiders = (): void => {
    const scope = currentScope(scopes);
    if (scope) navigation.navigate('LiveMap', { scopeId: scope.id });
    else
      navigation.navigate(
        'Tabs',
        { screen: 'Riders', params: { section: 'community' } },
        { pop: true },
      );
  };
  return (
    <Row role="status" gap="hair" grow={look === 'title'} style={look === 'card' && styles.card}>
      <Touchable label={state + audience} onPress={showRiders} style={styles.audience}>
        <Row gap="xs">
          {icon}
          <AppText variant="ride" color="secondary" style={styles.text}>
            {state}
          </AppText>
        </Row>
        <AppText variant="row" numberOfLines={scopes.length > 1 || communityVisible ? 3 : 2}>
          {audience}
        </AppText>
      </Touchable>
      <Touchable label="Stop sharing" onPress={stopAllSharing} style={styles.stop}>
        <AppText variant="row" color="highlight">
          Stop
        </AppText>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.floating, borderRadius: radius.field, paddingHorizontal: space.md },
  text: { flexShrink: 1 },
  audience: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  stop: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
