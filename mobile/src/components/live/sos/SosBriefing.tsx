import type { ReactElement } from 'react';
import { raiseSos } from '../../../services/live/sos.service';
import { useLocationStore } from '../../../stores/locationStore';
import { useRider } from '../../../stores/sessionStore';
import { useSosPromptStore } from '../../../stores/sosStore';
import { AppText } from '../../kit/AppText';
import { Card } from '../../kit/Layout';
import { LocationBanner } from '../../map/LocationBanner';
import { CoordinatesCard } from './CoordinatesCard';
import { SosPage } from './SosPage';
import { TwoStepButton } from './TwoStepButton';
import { useSosAudience } from './useSosAudience';

const close = (): void => useSosPromptStore.setState({ briefing: false });

/** Who an SOS would reach, and the way to send one for a rider who cannot hold the button. */
export function SosBriefing(): ReactElement {
  const audience = useSosAudience();
  const { displayName } = useRider();
  const { fix, fixAt } = useLocationStore();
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
          onConfirm={raiseSos}
        />
      }
    >
      <Card gap="xs">
        <AppText variant="heading">
          {audience ? 'Hold SOS for 3 seconds' : 'Nobody would receive it'}
        </AppText>
        <AppText variant="ride" color="secondary">
          {audience
            ? `It goes to ${audience}. A rider whose app is closed gets no alert until they open it.`
            : 'You are in no group or live event with other riders. Call the emergency number, and read out or share these coordinates.'}
        </AppText>
      </Card>
      <CoordinatesCard name={displayName} place={fix && { ...fix, t: fixAt ?? fix.t }} />
      <LocationBanner />
    </SosPage>
  );
}
