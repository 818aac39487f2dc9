import type { ReactElement } from 'react';
import { SafetyPoints } from '../../components/account/SafetyPoints';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { updateProfile } from '../../services/account/profile.service';
import { showFailure } from '../../utils/errors';

const accept = (): Promise<void> => updateProfile({ safetyAccepted: true }).catch(showFailure);

export function SafetyNoteScreen(): ReactElement {
  return (
    <Screen
      kind="first"
      title="Before you ride"
      footer={<Button label="I understand" onPress={accept} />}
    >
      <SafetyPoints />
    </Screen>
  );
}
