import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { memberOf } from '@dustline/core/live/scopes';
import type { Membership, Scope } from '@dustline/core/schemas/scope';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Row } from '../../../components/kit/Layout';
import { ask } from '../../../components/kit/prompts';
import { Sheet } from '../../../components/kit/Sheet';
import { CoordinatesCard } from '../../../components/live/sos/CoordinatesCard';
import { useAction } from '../../../hooks/useAction';
import { useFeature, useRider, useSession, type Session } from '../../../hooks/useSession';
import { CrewTools } from '../events/CrewTools';
import { useCockpit } from './useCockpit';

const AFTER_REMOVAL = {
  group:
    'They stop seeing the group at once, and its code no longer lets them in. If they might use another email address, replace the code and keep it from them.',
  event:
    'They stop seeing the event’s riders at once, and cannot join it again. If they might use another email address, close entries.',
};

const askToRemove = (
  session: Session,
  { scopeType, scopeId, userId, displayName }: Membership,
): Promise<boolean> =>
  ask(session, {
    title: `Remove ${displayName}?`,
    message: AFTER_REMOVAL[scopeType],
    confirmLabel: 'Remove',
    danger: true,
    onConfirm: () => session.scopeCalls.removeMember(scopeId, userId),
  });

function SweeperButton({
  member,
  onDone,
}: {
  member: Membership;
  onDone: () => void;
}): ReactElement {
  const { setSweeper } = useSession().scopeCalls;
  const sweeps = member.role === 'sweeper';
  const change = useAction(() => setSweeper(member.scopeId, member.userId, !sweeps).then(onDone));
  return (
    <>
      <Button
        tone="secondary"
        icon="shield"
        label={sweeps ? 'Stand down as sweeper' : 'Make sweeper'}
        busy={change.busy}
        onPress={change.run}
      />
      {change.error && <Banner tone="error" text={change.error} />}
    </>
  );
}

interface MemberSheetProps {
  scope: Scope;
  /** The sheet is open while this names a member. */
  userId?: string;
  onClose: () => void;
}

export function MemberSheet({
  scope,
  userId = '',
  onClose,
}: MemberSheetProps): ReactElement | null {
  const session = useSession();
  const navigation = useNavigation();
  const openCockpit = useCockpit();
  const riderId = useRider().id;
  const position = useFeature('live', ({ positions }) => positions[scope.id]?.[userId]);
  const member = memberOf(scope, userId);
  if (!member) return null;

  const name = member.displayName;
  const leads =
    scope.type === 'group'
      ? scope.ownerId === riderId
      : scope.organizerId === riderId && scope.state !== 'ended';
  const closingAnd = (action: () => unknown) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <AppText variant="ride" color="secondary">
        {member.vehicle || 'No vehicle given'}
      </AppText>
      {position && <CoordinatesCard name={name} place={{ ...position, t: position.ts }} />}
      {position && userId !== riderId && (
        <Row gap="sm">
          <Button
            grow
            tone="secondary"
            icon="map"
            label="Show on map"
            onPress={closingAnd(() =>
              navigation.navigate('LiveMap', { scopeId: scope.id, riderId: userId }, { pop: true }),
            )}
          />
          <Button
            grow
            icon="navigate"
            label="Navigate to"
            onPress={closingAnd(() =>
              openCockpit(
                session.guidance.navigateTo(
                  { ...position, name },
                  { purpose: 'rider', id: userId },
                ),
              ),
            )}
          />
        </Row>
      )}
      {scope.type === 'event' && <CrewTools eventId={scope.id} userId={userId} />}
      {leads && userId !== riderId && (
        <>
          {scope.type === 'event' && <SweeperButton member={member} onDone={onClose} />}
          <Button
            tone="plainDanger"
            icon="person-remove"
            label={`Remove from ${scope.type}`}
            onPress={closingAnd(() => askToRemove(session, member))}
          />
        </>
      )}
    </Sheet>
  );
}
