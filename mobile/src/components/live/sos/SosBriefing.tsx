import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import { AppText } from '../../kit/AppText';
import { Card } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';
import { LocationBanner } from '../../map/LocationBanner';
import { CoordinatesCard } from './CoordinatesCard';
import { OutsideHelp } from './OutsideHelp';
import { SosPage } from './SosPage';
import { TwoStepButton } from './TwoStepButton';
import { useSosAudience, useSosRiders } from './useSosAudience';

/** Who an SOS would reach, and the way to send one for a rider who cannot hold the button. */
export function SosBriefing(): ReactElement {
  const session = useSession();
  const audience = useSosAudience();
  const caveat = useSosRiders()
    ? ' A rider whose app is closed gets no alert until they open it.'
    : '';
  const navigation = useNavigation();
  const { displayName } = useRider();
  const { fix } = useFeature('position');
  const close = (): void => session.sosPrompt.store.setState({ briefing: false });
  const place = fix && { ...fix, t: fix.takenAt };
  const openSafety = (): void => {
    close();
    navigation.navigate('Safety', undefined, { pop: true });
  };
  return (
    <SosPage
      title="Need help?"
      subtitle="No SOS has been sent"
      leave={{ icon: 'close', label: 'Close', onPress: close }}
      footer={
        <TwoStepButton
          icon="warning"
          label={audience ? 'Send SOS now' : 'Send SOS anyway'}
          confirmLabel="Yes, send"
          onConfirm={session.sos.raiseSos}
        />
      }
    >
      <Card gap="xs">
        <AppText variant="heading">
          {audience ? 'Hold SOS for 3 seconds' : 'Nobody would receive it'}
        </AppText>
        <AppText variant="ride" color="secondary">
          {audience
            ? `It goes to ${audience}.${caveat}`
            : 'You are in no group or live event with other riders, and have no confirmed contact. Call the emergency number, and read out or share these coordinates.'}
        </AppText>
      </Card>
      <OutsideHelp place={place} />
      <CoordinatesCard name={displayName} place={place} />
      <LocationBanner />
      <ListRow
        icon="shield-checkmark"
        title="Safety"
        detail="Contacts, a link to follow you, Back by"
        onPress={openSafety}
      />
    </SosPage>
  );
}
