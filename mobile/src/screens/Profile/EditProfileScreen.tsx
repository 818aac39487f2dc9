import { usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useIdentityForm } from '../../components/account/useIdentityForm';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Column } from '../../components/kit/Layout';
import { ask } from '../../components/kit/prompts';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/screenParams';
import { updateProfile } from '../../services/profile.service';

const askToDiscard = (): Promise<boolean> =>
  ask({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const form = useIdentityForm();
  const saved = useRef(false);
  usePreventRemove(form.changed, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  const save = useAction(async () => {
    const identity = form.submit();
    if (!identity) return;
    await updateProfile(identity);
    saved.current = true;
    navigation.goBack();
  });
  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" busy={save.busy} onPress={save.run} />}
    >
      <Column gap="gutter">
        {form.fields}
        {save.error && <Banner tone="error" text={save.error} />}
      </Column>
    </Screen>
  );
}
