import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isUnheard } from '@dustline/core/live/backBy';
import { listNames } from '@dustline/core/live/scopes';
import { useNow } from '../../hooks/useNow';
import { useWatchLinks } from '../../hooks/useSafety';
import { useFeature } from '../../hooks/useSession';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import { Card } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { backByTitle } from './wording';

export function SafetyCard(): ReactElement {
  const { navigate } = useNavigation();
  const now = useNow();
  const { contacts, backBy } = useFeature('safety');
  const linkedUntil = Math.max(0, ...useWatchLinks().map(({ expiresAt }) => expiresAt));
  const hearing = backBy && `The server has ${isUnheard(backBy) ? 'not heard yet' : 'heard'}`;
  return (
    <Card gap="lg">
      <ListRow
        icon="checkmark-done"
        title="Ready to ride"
        detail="Check your phone before you set off"
        onPress={() => navigate('Ready')}
      />
      <ListRow
        icon="alarm"
        title={backBy ? backByTitle(backBy, now) : 'Back by'}
        detail={hearing ?? 'Raise the alarm if you are not back in time'}
        danger={backBy && (isUnheard(backBy) || now >= backBy.dueAt)}
        onPress={() => navigate('BackBy')}
      />
      <ListRow
        icon="eye"
        title="Let someone follow me"
        detail={
          linkedUntil
            ? `Link works until ${formatTimeOfDay(linkedUntil, now)}`
            : 'A link that needs no app or account'
        }
        onPress={() => navigate('WatchLink')}
      />
      <ListRow
        icon="heart"
        title="Emergency contacts"
        detail={listNames(contacts.map(({ name }) => name)) || 'Who should hear of your SOS'}
        onPress={() => navigate('Contacts')}
      />
    </Card>
  );
}
