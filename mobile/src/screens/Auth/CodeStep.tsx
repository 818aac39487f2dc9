import { useState, type ReactElement } from 'react';
import { signInCodeSchema } from '@dustline/core/api/auth';
import { parseOrRefuse } from '@dustline/core/api/errors';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Row } from '../../components/kit/Layout';
import { useAction } from '../../hooks/useAction';
import { requestCode, signIn } from '../../services/account/session.service';
import { showNotice } from '../../stores/noticeStore';

interface CodeStepProps {
  email: string;
  onChangeEmail?: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const verify = useAction(async (typed: string) => {
    await signIn(email, parseOrRefuse(signInCodeSchema, typed));
    onSignedIn?.();
  });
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
        {onChangeEmail && <Button grow tone="plain" label="Change email" onPress={onChangeEmail} />}
        <Button grow tone="plain" label="Send again" busy={resend.busy} onPress={resend.run} />
      </Row>
    </>
  );
}
