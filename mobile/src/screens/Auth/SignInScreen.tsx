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
import { CodeStep } from './CodeStep';
import { Ridgeline } from './Ridgeline';

export function SignInScreen(): ReactElement {
  const { requestCode } = useApp();
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  const heldName = useStore(useApp().store, (state) => state.heldFileName);
  const send = useAction(async () => {
    const email = parseOrRefuse(emailSchema, typed);
    await requestCode(email);
    setSentTo(email);
  });
  return (
    <Screen kind="first">
      <Ridgeline />
      {heldName && <Banner icon="document" text={`Sign in to import “${heldName}”.`} />}
      {sentTo ? (
        <CodeStep email={sentTo} onChangeEmail={() => setSentTo(undefined)} />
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
