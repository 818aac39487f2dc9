import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, motion, opacity, radius, sizes, space, surfaces } from '../../config/theme';
import { useOnline } from '../../stores/networkStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.empty}>
      <View style={styles.emblem}>
        <Icon name={icon} size={sizes.largeIcon} color="highlight" />
      </View>
      <AppText variant="section" centred>
        {title}
      </AppText>
      {detail ? (
        <AppText color="secondary" centred>
          {detail}
        </AppText>
      ) : null}
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: string;
  onRetry: () => void;
}): ReactElement {
  const online = useOnline();
  return (
    <EmptyState
      icon={online ? 'alert-circle' : 'cloud-offline'}
      title={online ? 'That did not load' : 'You are offline'}
      detail={error}
    >
      <Button tone="secondary" icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  return (
    <MotiView
      from={{ opacity: 1 }}
      animate={{ opacity: opacity.disabled }}
      transition={{ type: 'timing', duration: motion.pulseMs, loop: true }}
    >
      <Column role="progressbar" aria-label="Loading">
        {Array.from({ length: rows }, (_, row) => (
          <Row key={row} style={styles.boneRow}>
            <View style={styles.boneTile} />
            <Column grow gap="sm">
              <View style={styles.boneLine} />
              <View style={[styles.boneLine, styles.shortBone]} />
            </Column>
          </Row>
        ))}
      </Column>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.gutter },
  emblem: {
    alignSelf: 'center',
    width: sizes.emblem,
    height: sizes.emblem,
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: space.sm },
  boneRow: { ...surfaces.card, padding: space.md },
  boneTile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
  boneLine: {
    width: '70%',
    height: space.md,
    borderRadius: radius.tag,
    backgroundColor: colors.raised,
  },
  shortBone: { width: '40%' },
});
