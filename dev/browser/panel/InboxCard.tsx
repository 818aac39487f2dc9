import { useEffect, useState, type ReactElement } from 'react';
import { SECOND_MS } from '@dustline/core/time';
import { AppText } from '@dustline/mobile/src/components/kit/AppText';
import { Card } from '@dustline/mobile/src/components/kit/Layout';
import { ListRow } from '@dustline/mobile/src/components/kit/ListRow';
import type { Mail } from '../../server/inbox';
import { TOOLS_URL } from '../deviceStore';

export function InboxCard(): ReactElement {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    const refresh = async (): Promise<void> =>
      setMails(await (await fetch(`${TOOLS_URL}/inbox`)).json());
    const timer = setInterval(() => refresh().catch(() => setMails([])), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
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
