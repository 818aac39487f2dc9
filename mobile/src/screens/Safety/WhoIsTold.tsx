import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Scope } from '@dustline/core/schemas/scope';
import { Banner } from '../../components/kit/Banner';
import { ListRow } from '../../components/kit/ListRow';
import { useConfirmedNames } from '../../hooks/useSafety';

export function WhoIsTold({ scope }: { scope?: Scope }): ReactElement {
  const { navigate } = useNavigation();
  const contacts = useConfirmedNames();
  const riders = scope && scope.members.length > 1 && `The riders of ${scope.name}, in the app`;
  if (!contacts && !riders) {
    return (
      <Banner
        tone="warning"
        text="Nobody would be told. You need a contact who has confirmed their email address."
        action={{ label: 'Contacts', onPress: () => navigate('Contacts') }}
      />
    );
  }
  return (
    <ListRow
      icon="megaphone"
      title="Told if you are overdue"
      detail={[contacts && `${contacts}, by mail`, riders].filter(Boolean).join('\n')}
      onPress={() => navigate('Contacts')}
    />
  );
}
