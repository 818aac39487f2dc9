import { useNavigation } from '@react-navigation/native';
import type { Scope } from '@dustline/core/schemas/scope';

export type OpenScope = (scope: Pick<Scope, 'id' | 'type'>) => void;

export function useOpenScope(): OpenScope {
  const navigation = useNavigation();
  return ({ id, type }) =>
    type === 'group'
      ? navigation.navigate('Group', { groupId: id })
      : navigation.navigate('EventDetail', { eventId: id });
}
