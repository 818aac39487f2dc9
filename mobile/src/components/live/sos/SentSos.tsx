import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listNames } from '@dustline/core/live/scopes';
import type { SosCase } from '@dustline/core/live/sos';
import { sosReasonSchema, type SosReason } from '@dustline/core/schemas/sos';
import { SOS_REASONS, sosTitle } from '@dustline/core/live/sosWording';
import { formatAge } from '@dustline/core/live/whereabouts';
import { colors, radius, sizes, space } from '../../../config/theme';
import { useNow } from '../../../hooks/useNow';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import { AppText } from '../../kit/AppText';
import { Banner } from '../../kit/Banner';
import { Icon, type IconName } from '../../kit/Icon';
import { Card, Row } from '../../kit/Layout';
import { Touchable } from '../../kit/Touchable';
import { LocationBanner } from '../../map/LocationBanner';
import { CoordinatesCard } from './CoordinatesCard';
import { OutsideHelp } from './OutsideHelp';
import { SceneMap } from './SceneMap';
import { SosHoldButton } from './SosHoldButton';
import { SosPage } from './SosPage';
import { TwoStepButton } from './TwoStepButton';
import { useSosStatus } from './useSosStatus';

const REASON_ICONS: Record<SosReason, IconName> = {
  crash: 'warning',
  breakdown: 'construct',
  medical: 'medkit',
  lost: 'compass',
};

function ReasonPicker({ sos }: { sos: SosCase }): ReactElement {
  const { giveSosReason } = useSession().sos;
  return (
    <Row role="radiogroup" aria-label="What happened?" gap="sm" wrap>
      {sosReasonSchema.options.map((reason) => {
        const chosen = reason === sos.reason;
        const color = chosen ? 'ink' : 'text';
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={chosen}
            label={SOS_REASONS[reason]}
            onPress={() => giveSosReason(sos.id, reason)}
            style={[styles.reason, chosen && styles.chosen]}
          >
            <Icon name={chosen ? 'checkmark-circle' : REASON_ICONS[reason]} color={color} />
            <AppText variant="row" color={color}>
              {SOS_REASONS[reason]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function SentSos({ sos }: { sos: SosCase }): ReactElement {
  const { putSosAside, resolveSos } = useSession().sos;
  const now = useNow();
  const navigation = useNavigation();
  const { displayName } = useRider();
  const expired = useFeature('net', (state) => state.expired);
  const { icon, color, title, detail } = useSosStatus(sos);
  const closedFor = listNames(sos.alert?.closedFor ?? []);
  const signInAgain = (): void => {
    putSosAside(sos.id);
    navigation.navigate('SignInAgain');
  };
  return (
    <SosPage
      title={sosTitle(sos)}
      subtitle={`Raised ${formatAge(now - sos.heldAt)}`}
      leave={{ icon: 'chevron-down', label: 'Put aside', onPress: () => putSosAside(sos.id) }}
      corner={closedFor !== '' && <SosHoldButton holdOnly />}
      footer={
        !sos.resolving && (
          <TwoStepButton
            icon="checkmark"
            label="Resolve SOS"
            confirmLabel="Yes, I am safe"
            onConfirm={() => resolveSos(sos.id)}
          />
        )
      }
    >
      {expired && (
        <Banner
          tone="warning"
          text="Nothing can be sent until you sign in again."
          action={{ label: 'Sign in', onPress: signInAgain }}
        />
      )}
      <Card role="status" aria-live="assertive" gap="xs">
        <Row gap="sm">
          <Icon name={icon} color={color} />
          <AppText variant="heading" style={styles.status}>
            {title}
          </AppText>
        </Row>
        <AppText variant="ride" color="secondary">
          {detail}
        </AppText>
      </Card>
      {closedFor !== '' && (
        <Banner
          tone="warning"
          text={`It was closed for ${closedFor}. Hold SOS to call them again.`}
        />
      )}
      {!sos.resolving && <OutsideHelp sos={sos} place={sos.place} />}
      <CoordinatesCard name={displayName} place={sos.place} />
      <LocationBanner />
      {sos.heldHere && !sos.resolving && (
        <>
          <AppText variant="row">What happened? (optional)</AppText>
          <ReasonPicker sos={sos} />
        </>
      )}
      {sos.place && <SceneMap sos={sos} place={sos.place} />}
    </SosPage>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  reason: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.control,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  chosen: { backgroundColor: colors.text },
});
