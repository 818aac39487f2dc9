import { useState, type ReactElement } from 'react';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { ActionButton } from '../../components/kit/ActionButton';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { ListRow } from '../../components/kit/ListRow';
import { ask } from '../../components/kit/prompts';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useRider, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import type { CodeKind } from '../../services/session/app.service';
import { CodeStep } from './CodeStep';

function AccountDeleted(): ReactElement {
  const session = useSession();
  const { deleteAccount } = useApp();
  const askToClearPhone = (): Promise<boolean> =>
    ask(session, {
      title: 'Remove its routes and trips?',
      message: 'This phone may hold the last copy. This cannot be undone.',
      confirmLabel: 'Remove',
      danger: true,
      onConfirm: deleteAccount,
    });
  return (
    <Screen
      title="Account deleted"
      footer={<Button tone="danger" label="Remove from this phone" onPress={askToClearPhone} />}
    >
      <AppText color="secondary">
        The server no longer has this account. Its routes and trips are still on this phone, and you
        can export them before you remove them.
      </AppText>
      <ExportDataRow />
    </Screen>
  );
}

export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>): ReactElement {
  const { accountExists } = useSession().account;
  const { requestCode } = useApp();
  const { displayName, email } = useRider();
  const [step, setStep] = useState<'start' | CodeKind | 'deleted'>('start');
  const send = useAction(async () => {
    if (!(await accountExists())) return setStep('deleted');
    setStep(await requestCode(email));
  });
  if (step === 'deleted') return <AccountDeleted />;
  return (
    <Screen title="Sign in again">
      {step !== 'start' ? (
        <CodeStep email={email} kind={step} onSignedIn={navigation.goBack} />
      ) : (
        <>
          <AppText color="secondary">
            Your routes, trips and recording keep working on this phone. Sync, sharing and SOS need
            a new code.
          </AppText>
          <ListRow icon="mail" title={displayName} detail={email} />
          <ActionButton label="Send code" action={send} />
        </>
      )}
    </Screen>
  );
}
