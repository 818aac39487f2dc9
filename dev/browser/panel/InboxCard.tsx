import type { ReactElement } from 'react';
import { AppText } from '@dustline/mobile/src/components/kit/AppText';
import { Card } from '@dustline/mobile/src/components/kit/Layout';
import { ListRow } from '@dustline/mobile/src/components/kit/ListRow';
import { useMails } from './useMails';

export function InboxCard(): ReactElement {
  const mails = useMails();
  return (
    <Card>
      <AppText variant="section">Inbox</AppText>
      {mails.length === 0 && (
        <AppText color="quiet">Sign in with any address. Its code arrives here.</AppText>
      )}
      {mails.slice(0, 2).map(({ to, subject, text }) => {
        const link = /http\S+/.exec(text)?.[0];
        const onPress = link ? () => window.open(link) : undefined;
        return (
          <ListRow key={to + text} bare icon="mail" title={subject} detail={to} onPress={onPress} />
        );
      })}
    </Card>
  );
}
