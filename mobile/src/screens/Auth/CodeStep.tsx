import { useState, type ReactElement } from 'react';
import {
  CODE_USED_UP,
  longCodeSchema,
  signInCodeSchema,
  TOO_MANY_CODES,
} from '@dustline/core/api/auth';
import { parseOrRefuse, Refusal } from '@dustline/core/api/errors';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Row } from '../../components/kit/Layout';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { CodeKind } from '../../services/session/app.service';

interface CodeStepProps {
  email: string;
  kind: CodeKind;
  onChangeEmail?: () => void;
  onSignedIn?: () => void;
}

const WHY_LONG = { short: undefined, long: TOO_MANY_CODES };

export function CodeStep({ email, kind, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { signIn, requestCode } = useApp();
  const { showNotice } = useApp().notices;
  const [code, setCode] = useState('');
  const [wrongCodes, setWrongCodes] = useState<string[]>([]);
  const [whyLong, setWhyLong] = useState(WHY_LONG[kind]);
  const schema = whyLong ? longCodeSchema : signInCodeSchema;
  function startAgain(why: string | undefined): void {
    setWhyLong(why);
    setCode('');
    setWrongCodes([]);
  }
  const verify = useAction(async (typed: string) => {
    const digits = parseOrRefuse(schema, typed);
    // A full code is sent as it is typed, and pressing Sign in after that must not cost a try.
    if (wrongCodes.includes(digits))
      throw new Refusal('invalid_code', 'That code did not work. Check it, or ask for a new one.');
    try {
      await signIn(email, digits);
    } catch (error) {
      if (error instanceof Refusal && error.message === CODE_USED_UP)
        return startAgain(CODE_USED_UP);
      if (error instanceof Refusal && error.code === 'invalid_code')
        setWrongCodes((earlier) => [...earlier, digits]);
      throw error;
    }
    onSignedIn?.();
  });
  const resend = useAction(async () => {
    verify.clearError();
    const sent = await requestCode(email);
    startAgain(WHY_LONG[sent]);
    if (sent === 'short') showNotice('A new code is on its way.', { tone: 'success' });
    else showNotice('The long code in your latest mail works.');
  });
  const submit = (typed: string): void => {
    resend.clearError();
    void verify.run(typed);
  };
  const onChangeText = (typed: string): void => {
    setCode(typed);
    verify.clearError();
    resend.clearError();
    if (schema.safeParse(typed).success) submit(typed);
  };
  return (
    <>
      {whyLong ? (
        <Banner icon="mail" text={whyLong} />
      ) : (
        <AppText color="secondary">
          We sent a code to {email}. It works for 10 minutes and five tries.
        </AppText>
      )}
      <Field
        code={!whyLong}
        label={whyLong ? 'Long code' : '6-digit code'}
        placeholder={whyLong && '16 digits'}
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
