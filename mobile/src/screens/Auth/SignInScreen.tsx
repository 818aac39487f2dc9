import { useState, type ReactElement } from 'react';
import { authApi, emailSchema, signInCodeSchema } from '@dustline/core/api/auth';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Row } from '../../components/kit/Layout';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { api } from '../../services/api.service';
import { signIn } from '../../services/session.service';
import { showNotice } from '../../stores/noticeStore';
import { Ridgeline } from './Ridgeline';

const requestCode = (email: string): Promise<unknown> =>
  api(authApi.requestCode, { body: { email } });

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const [code, setCode] = useState('');
  const verify = useAction(async (typed: string) =>
    signIn(email, parseOrRefuse(signInCodeSchema, typed)),
  );
  const resend = useAction(async () => {
    await requestCode(email);
    setCode('');
    showNotice('A new code is on its way.', { tone: 'success' });
  });
  const onChangeText = (typed: string): void => {
    setCode(typed);
    if (signInCodeSchema.safeParse(typed).success) void verify.run(typed);
  };
  return (
    <>
      <AppText color="secondary">We sent a code to {email}. It works for 10 minutes.</AppText>
      <Field
        code
        label="6-digit code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChangeText={onChangeText}
        error={resend.error ?? verify.error}
      />
      <Button label="Sign in" busy={verify.busy} onPress={() => verify.run(code)} />
      <Row>
        <Button grow tone="plain" label="Change email" onPress={onBack} />
        <Button grow tone="plain" label="Send again" busy={resend.busy} onPress={resend.run} />
      </Row>
    </>
  );
}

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
        <CodeStep email={sentTo} onBack={() => setSentTo(undefined)} />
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
