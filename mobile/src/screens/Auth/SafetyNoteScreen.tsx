import type { ReactElement } from 'react';
import { SafetyPoints } from '../../components/account/SafetyPoints';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/kit/Screen';
import { useApp } from '../../hooks/useApp';
import { useSession } from '../../hooks/useSession';

export function SafetyNoteScreen(): ReactElement {
  const { updateProfile } = useSession().profile;
  const { showFailure } = useApp().notices;
  const accept = (): Promise<void> => updateProfile({ safetyAccepted: true }).catch(showFailure);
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
