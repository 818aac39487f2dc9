import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CommunitySwitch } from '../../../components/account/CommunitySwitch';
import { Button } from '../../../components/kit/Button';
import { pageContent } from '../../../components/kit/Screen';
import { EmptyState } from '../../../components/kit/States';
import { useFeature, useRider, useSession, type Session } from '../../../hooks/useSession';
import { canLocate } from '../../../platform/location';
import { NearbyRiders } from './NearbyRiders';

const locate = (session: Session): void =>
  void session.position.askForLocation().catch(session.notices.showFailure);

function Neighbourhood(): ReactElement {
  const session = useSession();
  const allowed = useFeature('position', ({ access }) => canLocate(access));
  const hasFix = useFeature('position', ({ fix }) => fix !== undefined);
  if (allowed && hasFix) return <NearbyRiders />;
  return (
    <EmptyState
      icon="locate"
      title={allowed ? 'Waiting for a GPS fix' : 'Where are you?'}
      detail="Dustline needs your position to find the riders around you."
    >
      {!allowed && <Button label="Allow location" onPress={() => locate(session)} />}
    </EmptyState>
  );
}

/** No position leaves the phone until the rider opts in, or asks to look. */
export function CommunityList(): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const { communityVisible } = useRider();
  const stillListed = useFeature(
    'profile',
    ({ unsyncedProfile }) => unsyncedProfile.communityVisible === false,
  );
  const [looking, setLooking] = useState(false);
  const setVisible = (visible: boolean): void => {
    session.profile.updateProfile({ communityVisible: visible }).catch(session.notices.showFailure);
    if (visible) locate(session);
  };
  const look = (): void => {
    setLooking(true);
    locate(session);
  };
  return (
    <ScrollView contentContainerStyle={pageContent}>
      <CommunitySwitch value={communityVisible} onChange={setVisible} />
      {stillListed ? (
        <EmptyState
          icon="hourglass"
          title="Not hidden yet"
          detail="This phone sends nothing more. Nearby riders may see you listed until the server is in reach."
        />
      ) : communityVisible || looking ? (
        <Neighbourhood />
      ) : (
        <EmptyState
          icon="eye-off"
          title="You are hidden"
          detail="Switch on to be listed. Visible riders also get a nameless warning when they ride towards each other."
        >
          <Button tone="secondary" icon="search" label="Look without being seen" onPress={look} />
        </EmptyState>
      )}
      <Button
        tone="plain"
        icon="ban"
        label="Blocked riders"
        onPress={() => navigation.navigate('BlockedRiders')}
      />
    </ScrollView>
  );
}
