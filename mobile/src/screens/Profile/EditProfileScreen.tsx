import type { ReactElement } from 'react';
import { useIdentityForm } from '../../components/account/useIdentityForm';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Column } from '../../components/kit/Layout';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../components/kit/useDiscardGuard';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { updateProfile } = useSession().profile;
  const form = useIdentityForm();
  const whileSaving = useDiscardGuard(form.changed);
  const save = useAction(async () => {
    const identity = form.submit();
    if (!identity) return;
    await whileSaving(updateProfile(identity));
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
