import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Group } from '@dustline/core/schemas/scope';
import { AppText } from '../../../components/kit/AppText';
import { Button } from '../../../components/kit/Button';
import { Row } from '../../../components/kit/Layout';
import { Screen, Section } from '../../../components/kit/Screen';
import { AvatarPile } from '../../../components/riders/AvatarPile';
import { showInvite } from '../../../components/riders/InviteDialog';
import { SharingSwitch } from '../../../components/live/SharingSwitch';
import { PutAwayAlerts } from '../../../components/live/OpenAlerts';
import { SosReachNotice } from '../../../components/live/SosReachNotice';
import { useScope } from '../../../hooks/useScopes';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { MemberList } from '../shared/MemberList';
import { GoneScreen, LastSeenBanner, OUT_OF_GROUP } from '../shared/states';
import { GroupActions } from './GroupActions';
import { GroupRoutes } from './GroupRoutes';
import { useHeadcount } from './useHeadcount';

function GroupPage({ group }: { group: Group }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const { live, summary } = useHeadcount(group);
  return (
    <Screen
      title={group.name}
      footer={
        <Row gap="sm">
          <Button
            grow
            tone="secondary"
            icon="person-add"
            label="Invite"
            onPress={() => showInvite(session, group)}
          />
          <Button
            grow
            icon="map"
            label="Live map"
            onPress={() => navigation.navigate('LiveMap', { scopeId: group.id })}
          />
        </Row>
      }
    >
      <LastSeenBanner />
      <Row gap="lg" wrap>
        <AvatarPile members={group.members} live={live} />
        <AppText color="secondary">{summary}</AppText>
      </Row>
      <SharingSwitch scope={group} />
      <PutAwayAlerts scope={group} />
      <SosReachNotice scope={group} />
      <Section title="Members">
        <MemberList scope={group} />
      </Section>
      <Section title="Shared routes">
        <GroupRoutes group={group} />
      </Section>
      <Section title="Manage">
        <GroupActions group={group} />
      </Section>
    </Screen>
  );
}

export function GroupScreen({ route: { params } }: ScreenProps<'Group'>): ReactElement {
  const group = useScope(params.groupId);
  if (group?.type !== 'group') return <GoneScreen title="Group" why={OUT_OF_GROUP} />;
  return <GroupPage group={group} />;
}
