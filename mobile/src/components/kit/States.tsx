import { useNavigation } from '@react-navigation/native';
import { MotiView } from 'moti';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, motion, opacity, radius, sizes, space, surfaces } from '../../config/theme';
import { useOnline } from '../../hooks/useApp';
import { useFeature } from '../../hooks/useSession';
import type { Remedy } from '../../utils/errors';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Screen } from './Screen';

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

/** As `useLoaded` gives it. */
interface Failure {
  error?: string;
  remedy?: Remedy;
  retry: () => void;
}

/** Offers only what can help. Once the rider has signed in again, that is a retry. */
function useRemedy({ remedy = 'retry', retry }: Failure) {
  const { navigate } = useNavigation();
  const expired = useFeature('net', (session) => session.expired);
  if (remedy === 'none') return undefined;
  return remedy === 'signIn' && expired
    ? ({ label: 'Sign in', icon: 'log-in', onPress: () => navigate('SignInAgain') } as const)
    : ({ label: 'Retry', icon: 'refresh', onPress: retry } as const);
}

/** Draws nothing until there is an error. `text` says it in other words. */
export function FailureBanner(
  props: Failure & Partial<Pick<ComponentProps<typeof Banner>, 'tone' | 'text'>>,
): ReactElement | null {
  const { error, text = error, tone } = props;
  const remedy = useRemedy(props);
  const action = remedy && { label: remedy.label, onPress: remedy.onPress };
  return error && text ? <Banner tone={tone} text={text} action={action} /> : null;
}

export function ErrorState(failure: Failure): ReactElement {
  const online = useOnline();
  const action = useRemedy(failure);
  return (
    <EmptyState
      icon={online ? 'alert-circle' : 'cloud-offline'}
      title={online ? 'That did not load' : 'You are offline'}
      detail={failure.error}
    >
      {action && <Button tone="secondary" {...action} />}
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

interface AwaitedProps extends Failure {
  loading: boolean;
  /** What to say if the load finds nothing. */
  gone?: EmptyStateProps;
}

/** Stands in for a value that is on its way, or that failed to come. */
export function Awaited({ loading, gone, ...failure }: AwaitedProps): ReactElement {
  if (failure.error) return <ErrorState {...failure} />;
  return gone && !loading ? <EmptyState {...gone} /> : <Skeleton />;
}

export const AwaitedScreen = ({
  title,
  ...load
}: AwaitedProps & { title: string }): ReactElement => (
  <Screen title={title}>
    <Awaited {...load} />
  </Screen>
);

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
