import { useEffect, useState } from 'react';
import { SECOND_MS } from '@dustline/core/time';
import type { Mail } from '../../server/inbox';
import { TOOLS_URL } from '../deviceStore';

/** What the dev server has mailed, newest first. */
export function useMails(): Mail[] {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    const refresh = async (): Promise<void> =>
      setMails(await (await fetch(`${TOOLS_URL}/inbox`)).json());
    const timer = setInterval(() => refresh().catch(() => setMails([])), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return mails;
}
