import { useState, type ReactElement } from 'react';
import { CODE_TRIES, signInCodeSchema } from '@dustline/core/api/auth';
import { parseOrRefuse, Refusal } from '@dustline/core/api/errors';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Row } from '../../components/kit/Layout';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';

interface CodeStepProps {
  email: string;
  onChangeEmail?: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { signIn, requestCode } = useApp();
  const { showNotice } = useApp().notices;
  const [code, setCode] = useState('');
  const [wrongCodes, setWrongCodes] = useState<string[]>([]);
  const verify = useAction(async (typed: string) => {
    const digits = parseOrRefuse(signInCodeSchema, typed);
    // A full code is sent as it is typed, and pressing Sign in after that must not cost a try.
    if (wrongCodes.includes(digits))
      throw new Refusal('invalid_code', 'That code did not work. Check it, or ask for a new one.');
    try {
      await signIn(email, digits);
    } catch (error) {
      if (error instanceof Refusal && error.code === 'invalid_code')
        setWrongCodes((earlier) => [...earlier, digits]);
      throw error;
    }
    onSignedIn?.();
  });
  const resend = useAction(async () => {
    verify.clearError();
    await requestCode(email);
    setCode('');
    setWrongCodes([]);
    showNotice('A new code is on its way.', { tone: 'success' });
  });
  const submit = (typed: string): void => {
    resend.clearError();
    void verify.run(typed);
  };
  const onChangeText = (typed: string): void => {
    setCode(typed);
    verify.clearError();
    resend.clearError();
    if (signInCodeSchema.safeParse(typed).success) submit(typed);
  };
  if (wrongCodes.length >= CODE_TRIES) {
    return (
      <>
        <Banner tone="error" text="Five wrong tries used up that code. Ask for a new one." />
        {resend.error && <Banner tone="error" text={resend.error} />}
        <Button label="Send again" busy={resend.busy} onPress={resend.run} />
        {onChangeEmail && <Button tone="plain" label="Change email" onPress={onChangeEmail} />}
      </>
    );
  }
  return (
    <>
      <AppText color="secondary">
        We sent a code to {email}. It works for 10 minutes and five tries.
      </AppText>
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
      <Button label="Sign in" busy={verify.busy} onPress={() => submit(code)} />
      <Row>
        {onChangeEmail && <Button grow tone="plain" label="Change email" onPress={onChangeEmail} />}
        <Button grow tone="plain" label="Send again" busy={resend.busy} onPress={resend.run} />
      </Row>
    </>
  );
}
