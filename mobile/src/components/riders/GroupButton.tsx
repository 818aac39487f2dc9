import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSharedScopes } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';
import { RoundButton } from '../kit/RoundButton';

export function GroupButton(): ReactElement {
  const { currentScope } = useSession().sharing;
  const navigation = useNavigation();
  const sharing = useSharedScopes().length > 0;
  const onPress = (): void => {
    const scope = currentScope();
    if (scope) navigation.navigate('LiveMap', { scopeId: scope.id });
    else
      navigation.navigate(
        'Tabs',
        { screen: 'Riders', params: { section: 'groups' } },
        { pop: true },
      );
  };
  return <RoundButton icon="people" label="Group" active={sharing} onPress={onPress} />;
}
