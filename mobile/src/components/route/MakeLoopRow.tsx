import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../kit/ListRow';

export function MakeLoopRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="sync"
      title="Make a loop"
      detail="A round trip, on dirt or tarmac"
      onPress={() => navigation.navigate('LoopMaker')}
    />
  );
}
