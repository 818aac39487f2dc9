import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { emailSchema } from '@dustline/core/api/auth';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { CodeKind } from '../../services/session/app.service';
import { CodeStep } from './CodeStep';
import { Ridgeline } from './Ridgeline';

export function SignInScreen(): ReactElement {
  const { requestCode } = useApp();
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<{ email: string; kind: CodeKind }>();
  const heldName = useStore(useApp().store, (state) => state.heldFileName);
  const send = useAction(async () => {
    const email = parseOrRefuse(emailSchema, typed);
    setSent({ email, kind: await requestCode(email) });
  });
  return (
    <Screen kind="first">
      <Ridgeline />
      {heldName && <Banner icon="document" text={`Sign in to import “${heldName}”.`} />}
      {sent ? (
        <CodeStep {...sent} onChangeEmail={() => setSent(undefined)} />
      ) : (
        <>
          <Field
            label="Email"
            placeholder="name@example.com"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={send.run}
            error={send.error}
          />
          <Button label="Send code" busy={send.busy} onPress={send.run} />
          <AppText variant="caption" color="quiet" centred>
            No password. New here? The same code creates your account.
          </AppText>
        </>
      )}
    </Screen>
  );
}
