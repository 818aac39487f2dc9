import { useState, type ReactElement } from 'react';
import { emailSchema } from '@dustline/core/api/auth';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { requestCode } from '../../services/account/session.service';
import { CodeStep } from './CodeStep';
import { Ridgeline } from './Ridgeline';

export function SignInScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  const send = useAction(async () => {
    const email = parseOrRefuse(emailSchema, typed);
    await requestCode(email);
    setSentTo(email);
  });
  return (
    <Screen kind="first">
      <Ridgeline />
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
