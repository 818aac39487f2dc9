import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useActiveScopes } from '../../stores/ridersStore';
import { useSharedScopes } from '../../stores/sharingStore';
import { RoundButton } from '../kit/RoundButton';

export function GroupButton(): ReactElement {
  const navigation = useNavigation();
  const shared = useSharedScopes().at(0);
  const active = useActiveScopes().at(0);
  const scope = shared ?? active;
  const onPress = (): void =>
    scope
      ? navigation.navigate('LiveMap', { scopeId: scope.id })
      : navigation.navigate(
          'Tabs',
          { screen: 'Riders', params: { section: 'groups' } },
          { pop: true },
        );
  return <RoundButton icon="people" label="Group" active={!!shared} onPress={onPress} />;
}
