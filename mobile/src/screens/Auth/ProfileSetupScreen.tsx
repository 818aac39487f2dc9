import { useState, type ReactElement } from 'react';
import { CommunitySwitch } from '../../components/account/CommunitySwitch';
import { useIdentityForm } from '../../components/account/useIdentityForm';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Column } from '../../components/kit/Layout';
import { Screen } from '../../components/kit/Screen';
import { useApp } from '../../hooks/useApp';
import { useSession } from '../../hooks/useSession';

export function ProfileSetupScreen(): ReactElement {
  const { updateProfile } = useSession().profile;
  const { showFailure } = useApp().notices;
  const { signOut } = useApp();
  const form = useIdentityForm();
  const [communityVisible, setCommunityVisible] = useState(false);
  const save = (): void => {
    const identity = form.submit();
    if (identity) updateProfile({ ...identity, communityVisible }).catch(showFailure);
  };
  return (
    <Screen kind="first" title="Who’s riding?" footer={<Button label="Continue" onPress={save} />}>
      <Column gap="gutter">
        <AppText color="secondary">This is how your groups and events will know you.</AppText>
        {form.fields}
        <CommunitySwitch value={communityVisible} onChange={setCommunityVisible} />
        <Button
          tone="plain"
          label="Use another email"
          onPress={() => signOut().catch(showFailure)}
        />
      </Column>
    </Screen>
  );
}
