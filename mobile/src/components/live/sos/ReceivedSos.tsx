import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isCrew, isActive, listNames, memberOf } from '@dustline/core/live/scopes';
import type { SosCase } from '@dustline/core/live/sos';
import type { SosAlert } from '@dustline/core/schemas/sos';
import { SOS_REASONS, sosTitle } from '@dustline/core/live/sosWording';
import { formatAge, formatWayTo } from '@dustline/core/live/whereabouts';
import { useNow } from '../../../hooks/useNow';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import { AppText } from '../../kit/AppText';
import { Button } from '../../kit/Button';
import { Card, Column, Row } from '../../kit/Layout';
import { CoordinatesCard } from './CoordinatesCard';
import { SceneMap } from './SceneMap';
import { SosHoldButton } from './SosHoldButton';
import { SosPage } from './SosPage';
import { TwoStepButton } from './TwoStepButton';

function answerTo({ acknowledging, resolving }: SosCase, alert: SosAlert, riderId: string): string {
  if (resolving) return 'It is resolved as soon as the server is in reach.';
  if (acknowledging && !alert.acks.includes(riderId))
    return 'Your acknowledgement has not got through yet.';
  if (alert.acks.length === 0) return 'Nobody has acknowledged it yet.';
  const names = alert.acks.map((id, i) => (id === riderId ? 'you' : alert.ackNames[i]));
  return `Acknowledged by ${listNames(names, 6)}.`;
}

/** The sender's groups and events that this rider owns or crews. */
function useLedScopes({ senderId, scopeId }: SosAlert, riderId: string): string {
  return useFeature('scopes', ({ scopes }) => {
    const led = Object.values(scopes).filter(
      (scope) =>
        (isActive(scope) || scope.id === scopeId) &&
        memberOf(scope, senderId) &&
        (scope.type === 'group'
          ? scope.ownerId === riderId
          : isCrew(memberOf(scope, riderId)?.role)),
    );
    return listNames(led.map(({ name }) => name)) || 'your riders';
  });
}

export function ReceivedSos({ sos, alert }: { sos: SosCase; alert: SosAlert }): ReactElement {
  const session = useSession();
  const now = useNow();
  const navigation = useNavigation();
  const rider = useRider();
  const fix = useFeature('position', (state) => state.fix);
  const ledScopes = useLedScopes(alert, rider.id);
  const { id, place, reason } = sos;
  const acknowledged = sos.acknowledging || alert.acks.includes(rider.id);

  async function rideThere(): Promise<void> {
    await session.rescue.rideToSos(sos);
    navigation.navigate('Navigation');
  }

  return (
    <SosPage
      title={sosTitle(sos)}
      subtitle={`${reason ? SOS_REASONS[reason] : 'Needs help'} · ${formatAge(now - sos.heldAt)}`}
      leave={{
        icon: 'chevron-down',
        label: 'Put aside',
        onPress: () => session.sos.putSosAside(id),
      }}
      corner={<SosHoldButton holdOnly />}
      footer={
        <Row gap="sm">
          {!acknowledged && (
            <Column style={styles.answer}>
              <Button label="Acknowledge" onPress={() => session.sos.acknowledgeSos(id)} />
            </Column>
          )}
          <Button
            grow
            tone={acknowledged ? 'primary' : 'secondary'}
            icon={acknowledged ? 'navigate' : undefined}
            label="Navigate to"
            disabled={!place}
            onPress={() => rideThere().catch(session.notices.showFailure)}
          />
        </Row>
      }
    >
      <Card gap="xs">
        {fix && place && (
          <AppText variant="rideWords">{formatWayTo(fix, place, rider.units)}</AppText>
        )}
        <AppText role="status" variant="ride" color="secondary">
          {answerTo(sos, alert, rider.id)}
        </AppText>
      </Card>
      {place && <SceneMap sos={sos} place={place} />}
      <CoordinatesCard name={alert.senderName} place={place} />
      <TwoStepButton
        icon="eye-off"
        label="Put away on this phone"
        confirmLabel="Yes, put it away"
        onConfirm={() => session.sos.putSosAway(id)}
      />
      {alert.canResolve && !sos.resolving && (
        <TwoStepButton
          icon="checkmark"
          label={`Close for ${ledScopes}`}
          confirmLabel="Yes, close it"
          onConfirm={() => session.sos.resolveSos(id)}
        />
      )}
    </SosPage>
  );
}

// Beside the cockpit in landscape, half of the row would break the word.
const styles = StyleSheet.create({ answer: { minWidth: '50%' } });
