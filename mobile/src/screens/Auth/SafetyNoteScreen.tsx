import type { ReactElement } from 'react';
import { SafetyPoints } from '../../components/account/SafetyPoints';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { updateProfile } from '../../services/profile.service';

export function SafetyNoteScreen(): ReactElement {
  const accept = useAction(() => updateProfile({ safetyAccepted: true }));
  return (
    <Screen
      kind="first"
      title="Before you ride"
      footer={<Button label="I understand" busy={accept.busy} onPress={accept.run} />}
    >
      <SafetyPoints />
      {accept.error && <Banner tone="error" text={accept.error} />}
    </Screen>
  );
}
