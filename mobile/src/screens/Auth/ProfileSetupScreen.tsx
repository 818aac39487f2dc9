import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { profileSchema } from '@dustline/core/schemas/user';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Column } from '../../components/kit/Layout';
import { Screen } from '../../components/kit/Screen';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { updateProfile } from '../../services/profile.service';

const setupSchema = profileSchema.pick({
  displayName: true,
  vehicle: true,
  communityVisible: true,
});

export function ProfileSetupScreen(): ReactElement {
  const [form, setForm] = useState({ displayName: '', vehicle: '', communityVisible: false });
  const [submitted, setSubmitted] = useState(false);
  const { data, error } = setupSchema.safeParse(form);
  const problems = submitted && error ? z.flattenError(error).fieldErrors : {};
  const save = useAction(async () => {
    setSubmitted(true);
    if (data) await updateProfile({ ...data, vehicle: data.vehicle || null });
  });
  return (
    <Screen
      kind="first"
      title="Who’s riding?"
      footer={<Button label="Continue" busy={save.busy} onPress={save.run} />}
    >
      <Column gap="gutter">
        <AppText color="secondary">This is how your groups and events will know you.</AppText>
        <Field
          label="Display name"
          autoComplete="name"
          value={form.displayName}
          onChangeText={(displayName) => setForm({ ...form, displayName })}
          error={problems.displayName?.[0]}
        />
        <Field
          label="Vehicle (optional)"
          placeholder="Ténéré 700"
          value={form.vehicle}
          onChangeText={(vehicle) => setForm({ ...form, vehicle })}
          error={problems.vehicle?.[0]}
        />
        <SwitchRow
          title="Visible to nearby riders"
          detail="Riders within 25 km see your name, vehicle and rough distance, never your position."
          value={form.communityVisible}
          onChange={(communityVisible) => setForm({ ...form, communityVisible })}
        />
        {save.error && <Banner tone="error" text={save.error} />}
      </Column>
    </Screen>
  );
}
