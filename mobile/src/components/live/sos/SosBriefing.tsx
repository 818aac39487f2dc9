import type { ReactElement } from 'react';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import { AppText } from '../../kit/AppText';
import { Card } from '../../kit/Layout';
import { LocationBanner } from '../../map/LocationBanner';
import { CoordinatesCard } from './CoordinatesCard';
import { SosPage } from './SosPage';
import { TwoStepButton } from './TwoStepButton';
import { useSosAudience } from './useSosAudience';

/** Who an SOS would reach, and the way to send one for a rider who cannot hold the button. */
export function SosBriefing(): ReactElement {
  const session = useSession();
  const audience = useSosAudience();
  const { displayName } = useRider();
  const { fix } = useFeature('position');
  const close = (): void => session.sosPrompt.store.setState({ briefing: false });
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
            ? `It goes to ${audience}. A rider whose app is closed gets no alert until they open it.`
            : 'You are in no group or live event with other riders. Call the emergency number, and read out or share these coordinates.'}
        </AppText>
      </Card>
      <CoordinatesCard name={displayName} place={fix && { ...fix, t: fix.takenAt }} />
      <LocationBanner />
    </SosPage>
  );
}
