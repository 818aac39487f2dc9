import type { ReactElement } from 'react';
import { MAX_CONTACTS } from '@dustline/core/schemas/contact';
import { AppText } from '../../components/kit/AppText';
import { Avatar } from '../../components/kit/Avatar';
import { Badge } from '../../components/kit/Badge';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/States';
import { sizes } from '../../config/theme';
import { useFeature } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { contactStatus } from './contactStatus';
import { NotLoaded } from './NotLoaded';

const PURPOSE =
  'Up to three people. Those who confirm their address are mailed if you raise an SOS or are overdue. The SOS screen can text those with a number.';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement {
  const { contacts, loaded } = useFeature('safety');
  const add = (
    <Button icon="add" label="Add a contact" onPress={() => navigation.navigate('Contact', {})} />
  );
  return (
    <Screen title="Emergency contacts" footer={contacts.length < MAX_CONTACTS && add}>
      {contacts.map((contact) => {
        const { label, icon, color } = contactStatus(contact);
        return (
          <ListRow
            key={contact.id}
            title={contact.name}
            detail={[contact.phone, contact.email].filter(Boolean).join('\n')}
            leading={<Avatar name={contact.name} size={sizes.touch} />}
            onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
          >
            <Row>
              <Badge {...{ label, icon, color }} />
            </Row>
          </ListRow>
        );
      })}
      {contacts.length > 0 ? (
        <AppText color="quiet">{PURPOSE}</AppText>
      ) : loaded ? (
        <EmptyState icon="heart" title="Who should know?" detail={PURPOSE} />
      ) : (
        <NotLoaded />
      )}
    </Screen>
  );
}
